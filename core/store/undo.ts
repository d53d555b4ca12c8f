import {Refusal} from '../shared/refusal';
import type {Change, Changes} from './localStore';
import {isSynced, type SyncedTable} from './tables';
import type {Transaction} from './transaction';

const contentOf = (row?: object) => JSON.stringify({...row, updatedAt: undefined});

/** Puts the user's records back as they were before `changes`, unless one has changed again. */
export function undoChanges(tx: Transaction, changes: Changes) {
  for (const table of Object.keys(changes).filter(name => isSynced(tx.tables, name))) {
    for (const {id, before, after} of changes[table] as Change<SyncedTable>[]) {
      const current = tx.get(table, id);
      if (current !== after && contentOf(current) !== contentOf(after)) {
        throw new Refusal('changedSince', 'This has changed since, so it cannot be undone.');
      }
      if (before) tx.put(table, before);
      else tx.remove(table, id);
    }
  }
}
