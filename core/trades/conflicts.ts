import {addFlow, takenBy, undoLots} from '../collection/ledger';
import type {TableRules, Versions} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {flowKeyOf, isOpen, itemKey, type Trade} from './trade';

const FINALITY = {draft: 0, shared: 0, cancelled: 1, completed: 2};

/** The version whose outcome stands. One from the first release cannot be reversed, so it does. */
function moreFinal({ours, theirs}: Versions<Trade>): Trade {
  const lead = FINALITY[ours.status] - FINALITY[theirs.status];
  return lead > 0 || (lead === 0 && !ours.moved && theirs.moved) ? ours : theirs;
}

/** A closed trade is as its closer saw it. Only the partner's name can still come from elsewhere. */
function finishMerge(merged: Trade, versions: Versions<Trade>): Trade {
  const standing = moreFinal(versions);
  if (isOpen(standing)) return merged;
  const {partnerLabel, stamps, updatedAt} = merged;
  return {...standing, partnerLabel, stamps, updatedAt};
}

/** Where two devices completed one trade, takes back whatever only the other completion moved. */
function reconcile(tx: Transaction, merges: Versions<Trade>[]) {
  for (const versions of merges) {
    const standing = moreFinal(versions);
    const {moved} = standing === versions.ours ? versions.theirs : versions.ours;
    const key = flowKeyOf(standing.id);
    for (const [id, copies] of Object.entries(moved ?? {})) {
      const kept = standing.moved?.[id] ?? 0;
      if (copies === kept) continue;
      const surplus = takenBy(tx.stored('entries', id), key) + kept;
      if (copies > 0) undoLots(tx, [id]);
      else if (surplus > 0) addFlow(tx, id, key, surplus);
    }
  }
}

export const TRADE_RULES: TableRules<Trade> = {
  lists: {items: {keyOf: itemKey, derived: ['unitValue']}},
  derived: ['currency'],
  finishMerge,
  reconcile,
};
