import {formatISO} from 'date-fns/formatISO';
import {nameOf, refOf} from '../cards/cardRef';
import {drawCopies, putLots} from '../collection/edits';
import {stackKey} from '../collection/entry';
import {takeFrom} from '../collection/ledger';
import type {StackIndex} from '../collection/stack';
import {digestOf} from '../shared/digest';
import {Refusal} from '../shared/refusal';
import type {Transaction} from '../store/transaction';
import {putTrade, requireOpenTrade} from './edits';
import {planGiving} from './giving';
import {flowKeyOf} from './trade';
import {atCurrentPrices, costOf} from './value';

/** Removes what is given and adds what is got, or refuses and changes nothing. */
export function completeTrade(tx: Transaction, stacks: StackIndex, tradeId: string) {
  const trade = atCurrentPrices(tx, requireOpenTrade(tx, tradeId));
  const {taken, short} = planGiving(tx, trade.items, stacks.all());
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
  const acquired = formatISO(tx.now, {representation: 'date'});
  const got = trade.items
    .filter(item => item.side === 'get')
    .map(item => ({
      ...item,
      card: refOf(item),
      quantity: item.qty,
      acquired,
      ...costOf(item.unitValue, trade.currency),
    }));
  const lots = putLots(tx, got, lot => {
    let id = digestOf(tradeId + stackKey(lot) + lot.quantity);
    // A trade that was deleted and received again has made entries before.
    while (tx.stored('entries', id)) id = digestOf(id);
    return id;
  });
  for (const {id, quantity} of lots) moved[id] = quantity;
  return putTrade(tx, {...trade, status: 'completed', completedAt: tx.now, moved});
}
