import type {SyncedRecord} from '../shared/record';
import {isSameVersion, mergeFields} from './fields';
import {rulesOf, type SyncedTable, type TableRules, type Versions} from './tables';
import type {Transaction} from './transaction';

/** One record, from what two devices each made of it. */
export function mergeVersions<Row extends SyncedRecord>(
  rules: TableRules<Row>,
  {ours, theirs}: Versions<Row>,
): Row {
  const byField = mergeFields(rules, ours, theirs);
  const merged = rules.finishMerge?.(byField, {ours, theirs}) ?? byField;
  return isSameVersion(merged, theirs)
    ? theirs
    : {...merged, updatedAt: Math.max(ours.updatedAt, theirs.updatedAt) + 1};
}

/** Settles what merges mean for other records, table by table in the order of `tables.rules`. */
export function reconcile(tx: Transaction, merges: Map<SyncedTable, Versions<SyncedRecord>[]>) {
  for (const table of Object.keys(tx.tables.rules) as SyncedTable[]) {
    recordRulesOf(tx, table).reconcile?.(tx, merges.get(table) ?? []);
  }
}

export const recordRulesOf = (tx: Transaction, table: SyncedTable) =>
  rulesOf(tx.tables, table) as unknown as TableRules<SyncedRecord>;
