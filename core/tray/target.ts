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
  /** An audit's cards stay in their tray, to be compared with the deck's list. */
  | {kind: 'deck'; deckId: string; section?: Section; isAudit?: boolean}
  | {kind: 'trade'; tradeId: string; side: Side};

export const isAudit = (target: AddTarget) => target.kind === 'deck' && target.isAudit === true;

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
      return `deck/${target.deckId}/${target.isAudit ? 'audit' : (target.section ?? 'main')}`;
    case 'trade':
      return `trade/${target.tradeId}/${target.side}`;
  }
}

/** The printings that cards scanned for a target are likely to be. */
export function expectedPrintings(store: LocalStore, target: AddTarget): string[] {
  const deck = 'deckId' in target ? store.get('decks', target.deckId) : undefined;
  return deck?.cards.flatMap(({scryfallId}) => scryfallId ?? []) ?? [];
}

/** The names that a photo of a deck is likely to show, when the deck is being audited. */
export function expectedNames(store: LocalStore, target: AddTarget): string[] {
  const deck = target.kind === 'deck' && target.isAudit && store.get('decks', target.deckId);
  return deck ? deck.cards.flatMap(row => (row.section === 'maybe' ? [] : row.name)) : [];
}
