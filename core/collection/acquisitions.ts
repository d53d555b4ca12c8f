import {sumBy} from 'es-toolkit/math';
import {isEqual} from 'es-toolkit/predicate';
import {groupBy} from '../shared/collections';
import {deviceIdOf} from '../store/deviceId';
import type {Transaction} from '../store/transaction';
import {drawCopies} from './edits';
import {NO_PURCHASE, type Purchase, purchaseOf} from './entry';
import {describeChange, noteStep} from './history';
import {changeEntry, splitEntry} from './ledger';
import type {Stack} from './stack';

/** The part of a stack that has one cost and date. Undated copies go by the day of their adding. */
export type Acquisition = Stack & Purchase;

/** In the order in which they were added. */
export function acquisitionsOf(stack: Stack): Acquisition[] {
  const groups = groupBy(
    stack.entries,
    ({cost, costCurrency, acquired, addedAt}) =>
      `${cost} ${costCurrency} ${acquired ?? new Date(addedAt).toDateString()}`,
  );
  return Array.from(groups.values(), entries => {
    const {id, addedAt, ...first} = entries[0]!;
    const quantity = sumBy(entries, entry => entry.quantity);
    return {...stack, ...purchaseOf(first), id, addedAt, quantity, entries};
  });
}

/** Gives `count` of an acquisition's copies a cost and a date. What `purchase` lacks is cleared. */
export function setPurchase(
  tx: Transaction,
  copies: Acquisition,
  count: number,
  purchase: Purchase,
) {
  const to = purchaseOf(purchase.cost === undefined ? {acquired: purchase.acquired} : purchase);
  if (isEqual(to, purchaseOf(copies))) return;
  drawCopies(tx, copies, count, (entry, changed) => {
    describeChange(tx, {kind: 'purchase'});
    if (changed < entry.quantity) {
      const part = splitEntry(tx, entry, deviceIdOf(tx), changed, {...NO_PURCHASE, ...to});
      noteStep(tx, entry, changed, {did: 'move', count: changed, to: part});
    } else {
      changeEntry(tx, entry.id, {...NO_PURCHASE, ...to});
      noteStep(tx, entry, changed, {did: 'purchase', from: purchaseOf(entry), to});
    }
  });
}
