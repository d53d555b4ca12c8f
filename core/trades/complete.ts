import {nameOf, refKey, refOf} from '../cards/cardRef';
import {drawCopies, putLots} from '../collection/edits';
import {takeFrom} from '../collection/ledger';
import type {Stack, StackIndex} from '../collection/stack';
import {groupBy} from '../shared/collections';
import {digestOf} from '../shared/digest';
import {Refusal} from '../shared/refusal';
import type {Transaction} from '../store/transaction';
import {putTrade, requireOpenTrade} from './edits';
import {flowKeyOf, type TradeItem} from './trade';

const stockKey = (copies: TradeItem | Stack) =>
  `${refKey(copies)}\0${copies.finish}${copies.condition}`;

/** The stack that the line was picked from, then those in its language, the binder's first. */
const preference = (stack: Stack, item: TradeItem) =>
  Number(stack.id === item.stackId) * 4 +
  Number(stack.language === item.language) * 2 +
  Number(stack.tradeable);

/** Which copies the "give" side would take, and how many of each line the collection lacks. */
export function planGiving(items: readonly TradeItem[], stacks: readonly Stack[]) {
  const given = items.filter(item => item.side === 'give');
  const wanted = new Set(given.map(refKey));
  const stock = groupBy(
    stacks.filter(stack => !stack.proxy && wanted.has(refKey(stack))),
    stockKey,
  );
  const taken = new Map<Stack, number>();
  const short = new Map<TradeItem, number>();
  // Lines that name a stack choose first, so that no other line takes their copies.
  for (const item of given.sort((a, b) => Number(!a.stackId) - Number(!b.stackId))) {
    let needed = item.qty;
    const candidates = stock.get(stockKey(item)) ?? [];
    for (const stack of candidates.sort((a, b) => preference(b, item) - preference(a, item))) {
      const count = Math.min(needed, stack.quantity - (taken.get(stack) ?? 0));
      taken.set(stack, (taken.get(stack) ?? 0) + count);
      needed -= count;
    }
    if (needed > 0) short.set(item, needed);
  }
  return {taken, short};
}

/** Removes what is given and adds what is got, or refuses and changes nothing. */
export function completeTrade(tx: Transaction, stacks: StackIndex, tradeId: string) {
  const trade = requireOpenTrade(tx, tradeId);
  const {taken, short} = planGiving(trade.items, stacks.all());
  for (const [item, missing] of short) {
    const name = nameOf(item);
    const details = {name, condition: item.condition, needed: item.qty, owned: item.qty - missing};
    throw new Refusal('stockShort', `The collection is short of ${name}.`, details);
  }
  // Two devices that both complete the trade write the same flows and entries, not two sets.
  const moved: Record<string, number> = {};
  for (const [stack, count] of taken) {
    drawCopies(tx, stack, count, ({id}, copies) => {
      takeFrom(tx, id, flowKeyOf(tradeId), copies);
      moved[id] = -copies;
    });
  }
  const got = trade.items
    .filter(item => item.side === 'get')
    .map(item => ({...item, card: refOf(item), quantity: item.qty}));
  const lots = putLots(tx, got, ({quantity}, key) => {
    let id = digestOf(tradeId + key + quantity);
    // A trade that was deleted and received again has made entries before.
    while (tx.stored('entries', id)) id = digestOf(id);
    return id;
  });
  for (const {id, quantity} of lots) moved[id] = quantity;
  return putTrade(tx, {...trade, status: 'completed', completedAt: tx.now, moved});
}
