import {ensure} from '../shared/collections';
import type {SyncedRecord} from '../shared/record';
import {editedParts, stampsAfter} from './fields';
import {
  defineSlot,
  idFieldOf,
  isSynced,
  outboxId,
  rulesOf,
  type Slot,
  type SyncedTable,
  type TableName,
  type Tables,
  type TableSet,
} from './tables';

/** The server's clock less this device's, in milliseconds, as of the last sync. */
export const clockOffsetSlot = defineSlot('clockOffset', 0);

/** The time of the latest deletion that this device has made or heard of. */
export const lastDeletionSlot = defineSlot('lastDeletion', 0);

/** What both the store and a transaction can answer. */
export interface StoreReader {
  readonly tables: TableSet;
  get<T extends TableName>(table: T, id: string): Tables[T] | undefined;
  read<T>(slot: Slot<T>): T;
}

/** Also answers with hidden rows, such as an entry whose copies have all gone. */
export interface RecordReader extends StoreReader {
  stored<T extends TableName>(table: T, id: string): Tables[T] | undefined;
  storedRows<T extends TableName>(table: T): Tables[T][];
}

export type Draft<T extends TableName> = Omit<Tables[T], 'updatedAt'>;

/** Collects one action's changes. It sees its own writes; nothing else does until it commits. */
export class Transaction implements RecordReader {
  readonly pending = new Map<TableName, Map<string, unknown>>();
  /** The time by the server's clock, as near as this device knows it. */
  readonly now: number;
  readonly tables: TableSet;
  /** Set by sync, so that listeners can tell another device's changes from the user's here. */
  isFromSync = false;
  private isUpkeep = false;

  constructor(
    private readonly committed: RecordReader,
    deviceTime: number,
  ) {
    this.tables = committed.tables;
    this.now = deviceTime + committed.read(clockOffsetSlot);
  }

  get<T extends TableName>(table: T, id: string): Tables[T] | undefined {
    if (!this.pending.get(table)?.has(id)) return this.committed.get(table, id);
    const row = this.stored(table, id);
    return row && rulesOf(this.tables, table).isHidden?.(row) ? undefined : row;
  }

  stored<T extends TableName>(table: T, id: string): Tables[T] | undefined {
    const rows = this.pending.get(table);
    return rows?.has(id)
      ? (rows.get(id) as Tables[T] | undefined)
      : this.committed.stored(table, id);
  }

  storedRows<T extends TableName>(table: T): Tables[T][] {
    const committed = this.committed.storedRows(table);
    const changed = this.pending.get(table);
    if (!changed) return committed;
    const idField = idFieldOf(this.tables, table) as keyof Tables[T];
    const kept = committed.filter(row => !changed.has(row[idField] as string));
    return kept.concat([...changed.values()].filter(Boolean) as Tables[T][]);
  }

  read<T>(slot: Slot<T>): T {
    return (this.get('slots', slot.id)?.value as T | undefined) ?? slot.initial;
  }

  write<T>(slot: Slot<T>, value: T) {
    this.set('slots', slot.id, {id: slot.id, value});
  }

  /**
   * Stores a row. A synced record gets its `updatedAt`, a stamp on each field that changed, and a
   * place in the outbox. Fields in `confirmed` are stamped even if they keep their values.
   */
  put<T extends TableName>(table: T, draft: Draft<T>, confirmed: string[] = []): Tables[T] {
    const id = (draft as Record<string, unknown>)[idFieldOf(this.tables, table)] as string;
    if (!isSynced(this.tables, table)) {
      this.set(table, id, draft as Tables[T]);
      return draft as Tables[T];
    }
    const before = this.stored(table, id) as SyncedRecord | undefined;
    const row = {...draft, id, updatedAt: this.nextUpdateOf(table, id)} as SyncedRecord;
    if (before) {
      const rules = rulesOf(this.tables, table as SyncedTable);
      const parts = editedParts<object>(rules as object, before, row);
      row.stamps = stampsAfter(before, [...parts, ...confirmed], this.editedAt);
    } else if (row.stamps) delete row.stamps;
    this.send(table, row);
    return row as Tables[T];
  }

  remove(table: TableName, id: string) {
    if (!this.stored(table, id)) return;
    if (isSynced(this.tables, table)) {
      const updatedAt = this.nextUpdateOf(table, id);
      this.enqueue(table, id, updatedAt);
      this.noteDeletion(updatedAt);
    }
    this.set(table, id, undefined);
  }

  /** Stores or removes a row exactly as given, with no stamp and nothing to send. */
  set<T extends TableName>(table: T, id: string, row: Tables[T] | undefined) {
    ensure(this.pending, table, () => new Map<string, unknown>()).set(id, row);
  }

  /** Stores a record exactly as given, and queues it for the server. */
  send(table: SyncedTable, record: SyncedRecord) {
    this.set(table, record.id, record as Tables[SyncedTable]);
    this.enqueue(table, record.id, record.updatedAt);
  }

  noteDeletion(time: number) {
    if (time > this.read(lastDeletionSlot)) this.write(lastDeletionSlot, time);
  }

  /**
   * For changes that the user did not make. They are stamped just after the version that they
   * replace, so they never win over a real edit that has yet to arrive from another device.
   */
  asUpkeep(work: () => void) {
    this.isUpkeep = true;
    work();
    this.isUpkeep = false;
  }

  private get editedAt() {
    return this.isUpkeep ? 0 : this.now;
  }

  /** A version is always later than the one that it replaces, whatever the clock says. */
  private nextUpdateOf(table: SyncedTable, id: string): number {
    const replaced = this.stored(table, id) ?? this.get('outbox', outboxId(table, id));
    return Math.max(this.editedAt, (replaced?.updatedAt ?? 0) + 1);
  }

  private enqueue(table: SyncedTable, recordId: string, updatedAt: number) {
    const id = outboxId(table, recordId);
    this.set('outbox', id, {...this.stored('outbox', id), id, updatedAt});
  }
}
