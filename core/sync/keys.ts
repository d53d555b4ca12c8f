import {isSynced, type SyncedTable} from '../store/tables';

/** The inverse of `outboxId`. Undefined for a table that this version does not have. */
export function splitKey(key: string): [table: SyncedTable, id: string] | undefined {
  const slash = key.indexOf('/');
  const table = key.slice(0, slash);
  return slash > 0 && isSynced(table) ? [table, key.slice(slash + 1)] : undefined;
}
