import {identifierKey} from '../cards/batchLookup';
import type {Card, Currency} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, refOf} from '../cards/cardRef';
import type {Transaction} from '../store/transaction';
import {startTrade} from './edits';
import type {TradeItem} from './trade';
import {tradeValue} from './value';

/** A received trade, valued at the receiver's own prices. */
export interface Proposal {
  items: TradeItem[];
  cards: Card[];
}

export const printingOf = ({setCode, collectorNumber}: CardRef) => ({setCode, collectorNumber});

const keyOf = (ref: CardRef) => identifierKey(printingOf(ref));

/**
 * Matches received lines to `known` cards, of which later ones win. A matched line takes the card's
 * own name, so a code cannot pass one card off as another.
 */
export function proposalOf(
  received: readonly TradeItem[],
  known: readonly Card[],
  currency: Currency,
): Proposal {
  const printings = new Map(known.map(card => [keyOf(card), card]));
  const cards: Card[] = [];
  const items = received.map(item => {
    const card = printings.get(keyOf(item));
    if (!card) return item;
    cards.push(card);
    return {...item, ...refOf(card), unitValue: tradeValue(card, item, currency)};
  });
  return {items, cards};
}

export function acceptProposal(tx: Transaction, {items, cards}: Proposal) {
  for (const card of cards) keepCard(tx, card);
  return startTrade(tx, items);
}
