import {identifierKey} from '../cards/batchLookup';
import type {Card, Currency} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, refOf} from '../cards/cardRef';
import {Refusal} from '../shared/refusal';
import type {Transaction} from '../store/transaction';
import {putTrade, startTrade} from './edits';
import {type Cash, isOpen, type TradeItem} from './trade';
import {tradeValue} from './value';

/** A received trade, valued at the receiver's own prices. */
export interface Proposal {
  items: TradeItem[];
  cards: Card[];
  cash?: Cash;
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

/** Stores a received trade. If it is here already and still open, it takes the partner's new lines. */
export function acceptProposal(tx: Transaction, {items, cards, cash}: Proposal, tradeId?: string) {
  const known = tradeId ? tx.get('trades', tradeId) : undefined;
  if (known && !isOpen(known)) throw new Refusal('tradeKnown', 'You already have this trade.');
  for (const card of cards) keepCard(tx, card);
  return putTrade(tx, {...(known ?? startTrade(tx, [], tradeId)), status: 'draft', items, cash});
}
