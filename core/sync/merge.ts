import type {SyncChange} from '../api/sync';
import type {LocalStore} from '../store/localStore';
import {
  defineSlot,
  isSynced,
  outboxId,
  type SyncedTable,
  syncedTablesOf,
  type Tables,
  type TableSet,
  type Unsent,
} from '../store/tables';
import type {StoreReader, Transaction} from '../store/transaction';

/** How much of the server's history this device has. */
export const markSlot = defineSlot('syncMark', '');
const mendedKeysSlot = defineSlot<string[]>('syncMendedKeys', []);

export function changeFor(store: StoreReader, {id: key, updatedAt}: Unsent): SyncChange {
  const place = splitKey(store.tables, key);
  return {key, updatedAt, record: (place && store.get(...place)) ?? null};
}

/** Takes the server's versions, except where this device has a later one still to send. */
export function takeChanges(tx: Transaction, changes: Iterable<SyncChange>) {
  for (const {key, updatedAt, record} of changes) {
    const place = splitKey(tx.tables, key);
    const unsent = tx.get('outbox', key);
    if (!place || (unsent && unsent.updatedAt > updatedAt)) continue;
    if (unsent) tx.set('outbox', key, undefined);
    const held = tx.get(...place);
    const isSame = held
      ? held.updatedAt === updatedAt && JSON.stringify(held) === JSON.stringify(record)
      : !record;
    if (!isSame) tx.set(...place, (record ?? undefined) as Tables[SyncedTable] | undefined);
  }
}

/**
 * Takes a sent change off the queue, or gives it the time that the server asked for.
 * A record that was edited while its request was under way stays queued as it is.
 */
export function settle(tx: Transaction, sent: Unsent, newTime?: number) {
  const place = splitKey(tx.tables, sent.id);
  if (!place || tx.get('outbox', sent.id)?.updatedAt !== sent.updatedAt) return;
  if (newTime === undefined) return tx.set('outbox', sent.id, undefined);
  tx.set('outbox', sent.id, {id: sent.id, updatedAt: newTime});
  const record = tx.get(...place);
  if (record) tx.set(...place, {...record, updatedAt: newTime});
}

/** Queues every record and forgets the mark. The next pull unqueues what the server has. */
export function startOver(tx: Transaction, store: LocalStore) {
  for (const table of syncedTablesOf(store.tables)) {
    for (const {id, updatedAt} of store.all(table).values()) {
      const key = outboxId(table, id);
      tx.set('outbox', key, {id: key, updatedAt});
    }
  }
  tx.write(markSlot, '');
}

/** After damage on disk, has the server restore what was lost. */
export function mendDamage(tx: Transaction, store: LocalStore) {
  const mended = tx.read(mendedKeysSlot);
  const damaged = store.damagedKeys.filter(key => !mended.includes(key));
  if (damaged.length === 0) return;
  // A queued record that the damage took would otherwise be sent as a deletion.
  for (const key of store.all('outbox').keys()) {
    const place = splitKey(tx.tables, key);
    const mayBeLost = place && damaged.some(bucket => bucket.includes(`/${place[0]}:`));
    if (mayBeLost && !tx.get(...place)) tx.set('outbox', key, undefined);
  }
  startOver(tx, store);
  tx.write(mendedKeysSlot, [...store.damagedKeys]);
}

/** The inverse of `outboxId`. Undefined for a table that this version does not have. */
export function splitKey(
  tables: TableSet,
  key: string,
): [table: SyncedTable, id: string] | undefined {
  const slash = key.indexOf('/');
  const table = key.slice(0, slash);
  return slash > 0 && isSynced(tables, table) ? [table, key.slice(slash + 1)] : undefined;
}
