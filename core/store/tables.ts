import type {z} from 'zod';

/**
 * The user's own records, by table. Sync and "export all" cover them. Each feature adds its own
 * with `declare module`, so the store knows none.
 */
export interface SyncedTables {}

/** What stays on this device. Features add to it in the same way. */
export interface LocalTables {
  outbox: Unsent;
  slots: {id: string; value: unknown};
}

export type SyncedTable = keyof SyncedTables;
export type Tables = SyncedTables & LocalTables;
export type TableName = keyof Tables;

/** What a store is opened with. A table that is declared but left out here does not compile. */
export interface TableSet {
  synced: {[T in SyncedTable]: z.ZodType<SyncedTables[T]>};
  /** The field that identifies each table's rows. A synced record's is always `id`. */
  local: {[T in keyof LocalTables]: keyof LocalTables[T] & string};
}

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
