import type {z} from 'zod';
import type {FieldRules} from './fields';
import type {Transaction} from './transaction';

/**
 * The user's own records, by table. Sync and "export all" cover them. Each feature adds its own
 * with `declare module`, so the store knows none.
 */
export interface SyncedTables {}

/** What stays on this device. Features add to it in the same way. */
export interface LocalTables {
  outbox: Unsent;
  /** The server's changes that have yet to be merged, or that need a newer version of the app. */
  inbox: {key: string; updatedAt: number; record: object | null};
  slots: {id: string; value: unknown};
}

export type SyncedTable = keyof SyncedTables;
export type Tables = SyncedTables & LocalTables;
export type TableName = keyof Tables;

/** A record as this device had it, and as it arrived from the server or a backup. */
export interface Versions<Row> {
  ours: Row;
  theirs: Row;
}

/** Where a table differs from the default, which is that the last edit of each field wins. */
export interface TableRules<Row> extends FieldRules<Row> {
  /** A hidden row is stored and synced, but only `stored` and `storedRows` answer with it. */
  isHidden?(row: Row): boolean;
  /** Such a row is held in memory and not saved. Whoever keeps it puts it back after each start. */
  isKeptElsewhere?(row: Row): boolean;
  /** Corrects the result of merging field by field. */
  finishMerge?(merged: Row, versions: Versions<Row>): Row;
  /** What is left of a record that another device deleted. By default the later of the two wins. */
  afterDeletion?(row: Row): Row;
  /** Changes other records in the light of these merges, which are already stored. */
  reconcile?(tx: Transaction, merges: Versions<Row>[]): void;
  /** Takes back one change. By default a synced record is put back as it was. */
  undo?(tx: Transaction, change: {id: string; before?: Row; after?: Row}): void;
}

/** What a store is opened with. A table that is declared but left out here does not compile. */
export interface TableSet {
  synced: {[T in SyncedTable]: z.ZodType<SyncedTables[T]>};
  /** The field that identifies each table's rows. A synced record's is always `id`. */
  local: {[T in keyof LocalTables]: keyof LocalTables[T] & string};
  rules: {[T in TableName]?: TableRules<Tables[T]>};
  /** Brings an older store's rows up to the present format. */
  upgrade(tx: Transaction, format: number): void;
}

const NO_RULES = {};

export const rulesOf = <T extends TableName>({rules}: TableSet, table: T): TableRules<Tables[T]> =>
  rules[table] ?? NO_RULES;

export const isSynced = ({synced}: TableSet, table: string): table is SyncedTable =>
  Object.hasOwn(synced, table);

export const syncedTablesOf = ({synced}: TableSet) => Object.keys(synced) as SyncedTable[];

export const tableNamesOf = ({synced, local}: TableSet) =>
  Object.keys({...synced, ...local}) as TableName[];

export const idFieldOf = (tables: TableSet, table: TableName): string =>
  isSynced(tables, table) ? 'id' : tables.local[table];

/** A change that the server has not acknowledged. The record's absence makes it a deletion. */
export interface Unsent {
  /** `table/recordId`. */
  id: string;
  updatedAt: number;
}

/** One value kept on this device only, such as a preference or the game in progress. */
export interface Slot<T> {
  id: string;
  initial: T;
}

export const defineSlot = <T>(id: string, initial: T): Slot<T> => ({id, initial});

export const outboxId = (table: SyncedTable, recordId: string) => `${table}/${recordId}`;

/** The inverse of `outboxId`. Undefined for a table that this version does not have. */
export function splitKey(
  tables: TableSet,
  key: string,
): [table: SyncedTable, id: string] | undefined {
  const slash = key.indexOf('/');
  const table = key.slice(0, slash);
  return slash > 0 && isSynced(tables, table) ? [table, key.slice(slash + 1)] : undefined;
}
