import {addCopies, type Copies} from '../collection/edits';
import type {Section} from '../deckRules/deck';
import {addToDeck} from '../decks/edits';
import type {LocalStore} from '../store/localStore';
import type {Transaction} from '../store/transaction';
import {addToTrade} from '../trades/edits';
import type {Side} from '../trades/trade';

/** Where scanned or searched cards go. */
export type AddTarget =
  | {kind: 'collection'}
  | {kind: 'deck'; deckId: string; section?: Section}
  | {kind: 'trade'; tradeId: string; side: Side};

export function addToTarget(tx: Transaction, target: AddTarget, additions: readonly Copies[]) {
  switch (target.kind) {
    case 'collection':
      addCopies(tx, additions);
      break;
    case 'deck': {
      const {deckId, section = 'main'} = target;
      addToDeck(
        tx,
        deckId,
        additions.map(({card, quantity, finish}) => ({card, qty: quantity, section, finish})),
      );
      break;
    }
    case 'trade':
      addToTrade(tx, target.tradeId, target.side, additions);
      break;
  }
}

export function trayIdOf(target: AddTarget): string {
  switch (target.kind) {
    case 'collection':
      return target.kind;
    case 'deck':
      return `deck/${target.deckId}/${target.section ?? 'main'}`;
    case 'trade':
      return `trade/${target.tradeId}/${target.side}`;
  }
}

/** The printings that cards scanned for a target are likely to be. */
export function expectedPrintings(store: LocalStore, target: AddTarget): string[] {
  const deck = 'deckId' in target ? store.get('decks', target.deckId) : undefined;
  return deck?.cards.flatMap(({scryfallId}) => scryfallId ?? []) ?? [];
}
