import {ensure} from '../shared/collections';
import {
  defineSlot,
  idFieldOf,
  isSynced,
  outboxId,
  type Slot,
  type SyncedTable,
  type TableName,
  type Tables,
  type TableSet,
} from './tables';

/** The server's clock less this device's, in milliseconds, as of the last sync. */
export const clockOffsetSlot = defineSlot('clockOffset', 0);

/** What both the store and a transaction can answer. */
export interface StoreReader {
  readonly tables: TableSet;
  get<T extends TableName>(table: T, id: string): Tables[T] | undefined;
  read<T>(slot: Slot<T>): T;
}

export type Draft<T extends TableName> = Omit<Tables[T], 'updatedAt'>;

/** Collects one action's changes. It sees its own writes; nothing else does until it commits. */
export class Transaction implements StoreReader {
  readonly pending = new Map<TableName, Map<string, unknown>>();
  /** The time by the server's clock, as near as this device knows it. */
  readonly now: number;
  readonly tables: TableSet;
  private isUpkeep = false;

  constructor(
    private readonly committed: StoreReader,
    deviceTime: number,
  ) {
    this.tables = committed.tables;
    this.now = deviceTime + committed.read(clockOffsetSlot);
  }

  get<T extends TableName>(table: T, id: string): Tables[T] | undefined {
    const rows = this.pending.get(table);
    return rows?.has(id) ? (rows.get(id) as Tables[T] | undefined) : this.committed.get(table, id);
  }

  read<T>(slot: Slot<T>): T {
    return (this.get('slots', slot.id)?.value as T | undefined) ?? slot.initial;
  }

  write<T>(slot: Slot<T>, value: T) {
    this.set('slots', slot.id, {id: slot.id, value});
  }

  /** Stores a row. A synced record gets its `updatedAt` and a place in the outbox. */
  put<T extends TableName>(table: T, draft: Draft<T>): Tables[T] {
    const id = (draft as Record<string, unknown>)[idFieldOf(this.tables, table)] as string;
    const row = (
      isSynced(this.tables, table) ? {...draft, updatedAt: this.enqueue(table, id)} : draft
    ) as Tables[T];
    this.set(table, id, row);
    return row;
  }

  remove(table: TableName, id: string) {
    if (!this.get(table, id)) return;
    if (isSynced(this.tables, table)) this.enqueue(table, id);
    this.set(table, id, undefined);
  }

  /** Stores or removes a row exactly as given, with no stamp and nothing to send. */
  set<T extends TableName>(table: T, id: string, row: Tables[T] | undefined) {
    ensure(this.pending, table, () => new Map<string, unknown>()).set(id, row);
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

  /** An edit is always stamped later than the version that it replaces, whatever the clock says. */
  private enqueue(table: SyncedTable, recordId: string): number {
    const id = outboxId(table, recordId);
    const replaced = this.get(table, recordId) ?? this.get('outbox', id);
    const updatedAt = Math.max(this.isUpkeep ? 0 : this.now, (replaced?.updatedAt ?? 0) + 1);
    this.set('outbox', id, {id, updatedAt});
    return updatedAt;
  }
}
