import {Refusal} from '../shared/refusal';
import {editedParts} from './fields';
import type {Change, Changes} from './localStore';
import {isSynced, rulesOf, type SyncedTable, type TableName} from './tables';
import type {Transaction} from './transaction';

export const changedSince = () =>
  new Refusal('changedSince', 'This has changed since, so it cannot be undone.');

function putBack(tx: Transaction, table: SyncedTable, {id, before, after}: Change<SyncedTable>) {
  const current = tx.get(table, id);
  const isAsLeft =
    current && after
      ? editedParts(rulesOf(tx.tables, table), after, current).size === 0
      : current === after;
  if (!isAsLeft) throw changedSince();
  if (before) tx.put(table, before);
  else tx.remove(table, id);
}

/** Puts the user's records back as they were before `changes`, unless one has changed again. */
export function undoChanges(tx: Transaction, changes: Changes) {
  for (const table of Object.keys(changes) as TableName[]) {
    const {undo} = rulesOf(tx.tables, table);
    for (const change of changes[table] ?? []) {
      if (undo) undo(tx, change);
      else if (isSynced(tx.tables, table)) putBack(tx, table, change as Change<SyncedTable>);
    }
  }
}
