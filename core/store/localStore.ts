import {createNanoEvents} from 'nanoevents';
import {ensure} from '../shared/collections';
import {Pacer} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {type BucketPlan, BucketTable, EMPTY_BUCKET} from './bucketTable';
import type {KeyValue} from './keyValue';
import {
  idFieldOf,
  rulesOf,
  type Slot,
  type TableName,
  tableNamesOf,
  type Tables,
  type TableSet,
} from './tables';
import {type RecordReader, Transaction} from './transaction';

export const STORE_FORMAT = 2;
const FORMAT_KEY = 'format';
const DAMAGED_PREFIX = 'damaged/';
const BUCKET_KEY = /^(\w+):([01]*)$/;

export interface Change<T extends TableName> {
  id: string;
  before?: Tables[T];
  after?: Tables[T];
}
export type Changes = {[T in TableName]?: Change<T>[]};

export interface Receipt<R = unknown> {
  result: R;
  changes: Changes;
}

type Listener = (changes: Changes, isFromSync: boolean) => void;

type Buckets = {[T in TableName]: BucketTable<Tables[T]>};

/**
 * One account's records: all in memory, and on disk in hashed buckets. A transaction is one
 * `setMany`, and memory changes only after it succeeds. Rows are immutable.
 */
export class LocalStore implements RecordReader {
  /** Keys of buckets that could not be read. Their text is kept under these keys for recovery. */
  readonly damagedKeys: string[] = [];
  private readonly buckets: Buckets;
  private readonly versions = new Map<TableName, number>();
  private readonly lists = new Map<TableName, unknown[]>();
  private readonly events = createNanoEvents<{change: Listener}>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly disk: KeyValue,
    readonly tables: TableSet,
    private readonly clock: () => number,
  ) {
    this.buckets = Object.fromEntries(
      tableNamesOf(tables).map(table => [
        table,
        new BucketTable(idFieldOf(tables, table), rulesOf(tables, table)),
      ]),
    ) as Buckets;
  }

  static async open(disk: KeyValue, tables: TableSet, clock = Date.now): Promise<LocalStore> {
    const store = new LocalStore(disk, tables, clock);
    await store.load();
    return store;
  }

  all<T extends TableName>(table: T): ReadonlyMap<string, Tables[T]> {
    return this.buckets[table].rows;
  }

  /** The same array until the table changes. */
  list<T extends TableName>(table: T): readonly Tables[T][] {
    return ensure(this.lists, table, () => [...this.all(table).values()]) as Tables[T][];
  }

  get<T extends TableName>(table: T, id: string): Tables[T] | undefined {
    return this.buckets[table].rows.get(id);
  }

  stored<T extends TableName>(table: T, id: string): Tables[T] | undefined {
    const {rows, hiddenRows} = this.buckets[table];
    return rows.get(id) ?? hiddenRows.get(id);
  }

  storedRows<T extends TableName>(table: T): Tables[T][] {
    const {rows, hiddenRows} = this.buckets[table];
    return [...rows.values(), ...hiddenRows.values()];
  }

  read<T>(slot: Slot<T>): T {
    return (this.get('slots', slot.id)?.value as T | undefined) ?? slot.initial;
  }

  /** A number that grows whenever the table changes. */
  versionOf(table: TableName): number {
    return this.versions.get(table) ?? 0;
  }

  subscribe(listener: Listener): () => void {
    return this.events.on('change', listener);
  }

  /** Runs `action` after all earlier transactions. If it throws or the write fails, nothing changes. */
  transact<R>(action: (tx: Transaction) => R): Promise<Receipt<R>> {
    const run = this.lastWrite.then(async () => {
      const tx = new Transaction(this, this.clock());
      const result = action(tx);
      return {result, changes: await this.commit(tx)};
    });
    this.lastWrite = run.catch(() => {});
    return run;
  }

  /** What `action` would return, with nothing saved. */
  rehearse<R>(action: (tx: Transaction) => R): R {
    return action(new Transaction(this, this.clock()));
  }

  async readDamaged() {
    return this.disk.getMany(this.damagedKeys);
  }

  private async commit(tx: Transaction, writes: Record<string, string> = {}): Promise<Changes> {
    if (tx.pending.size === 0 && Object.keys(writes).length === 0) return {};
    const changes: Record<string, Change<TableName>[]> = {};
    const plans: BucketPlan[] = [];
    // A large import would otherwise freeze the screen. No other transaction can start meanwhile.
    const pacer = new Pacer();
    for (const [table, rows] of tx.pending) {
      const plan = await (this.buckets[table] as BucketTable<unknown>).plan(rows, pacer);
      for (const [path, text] of plan.writes) writes[`${table}:${path}`] = text;
      plans.push(plan);
      changes[table] = await pacer.map([...rows.keys()], id => ({
        id,
        before: this.get(table, id),
        after: tx.get(table, id),
      }));
    }
    if (Object.keys(writes).length > 0) await this.save(writes);
    for (const plan of plans) plan.apply();
    for (const table of tx.pending.keys()) {
      this.versions.set(table, this.versionOf(table) + 1);
      this.lists.delete(table);
    }
    this.events.emit('change', changes, tx.isFromSync);
    return changes;
  }

  private async save(writes: Record<string, string>) {
    try {
      await this.disk.setMany(writes);
    } catch (error) {
      const cause = error instanceof Error ? error.message || error.name : String(error);
      throw new Refusal('writeFailed', `The device could not save: ${cause}`, {cause});
    }
  }

  private async load() {
    const keys = await this.disk.getAllKeys();
    this.damagedKeys.push(...keys.filter(key => key.startsWith(DAMAGED_PREFIX)));
    const stored = await this.disk.getMany(keys.filter(key => !key.startsWith(DAMAGED_PREFIX)));
    const format = Number(stored[FORMAT_KEY] ?? 0);
    if (format > STORE_FORMAT) {
      throw new Refusal('newerFormat', `The data is in format ${format}, from a newer version.`);
    }
    const repairs: Record<string, string> = {};
    for (const [key, text] of Object.entries(stored)) {
      const [, table, path = ''] = BUCKET_KEY.exec(key) ?? [];
      const buckets = this.buckets[table as TableName];
      if (!buckets || buckets.load(path, text ?? '')) continue;
      // The damaged text moves aside in the same write that frees its key.
      const refuge = `${DAMAGED_PREFIX}${this.clock()}/${key}`;
      repairs[refuge] = text ?? '';
      repairs[key] = EMPTY_BUCKET;
      this.damagedKeys.push(refuge);
    }
    // An upgrade and its format number are one write, so a kill leaves the old store or the new.
    const tx = new Transaction(this, this.clock());
    if (format !== STORE_FORMAT) {
      this.tables.upgrade(tx, format);
      repairs[FORMAT_KEY] = String(STORE_FORMAT);
    }
    await this.commit(tx, repairs);
  }
}
