import type {SyncChange} from '../api/sync';
import type {LocalStore} from '../store/localStore';
import {
  defineSlot,
  isSynced,
  outboxId,
  type SyncedTable,
  TABLE_NAMES,
  type Tables,
  type Unsent,
} from '../store/tables';
import type {StoreReader, Transaction} from '../store/transaction';
import {splitKey} from './keys';

/** How much of the server's history this device has. */
export const markSlot = defineSlot('syncMark', '');
const mendedKeysSlot = defineSlot<string[]>('syncMendedKeys', []);

export function changeFor(store: StoreReader, {id: key, updatedAt}: Unsent): SyncChange {
  const place = splitKey(key);
  return {key, updatedAt, record: (place && store.get(...place)) ?? null};
}

/** Takes the server's versions, except where this device has a later one still to send. */
export function takeChanges(tx: Transaction, changes: Iterable<SyncChange>) {
  for (const {key, updatedAt, record} of changes) {
    const place = splitKey(key);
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
  const place = splitKey(sent.id);
  if (!place || tx.get('outbox', sent.id)?.updatedAt !== sent.updatedAt) return;
  if (newTime === undefined) return tx.set('outbox', sent.id, undefined);
  tx.set('outbox', sent.id, {id: sent.id, updatedAt: newTime});
  const record = tx.get(...place);
  if (record) tx.set(...place, {...record, updatedAt: newTime});
}

/** Queues every record and forgets the mark. The next pull unqueues what the server has. */
export function startOver(tx: Transaction, store: LocalStore) {
  for (const table of TABLE_NAMES.filter(isSynced)) {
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
    const place = splitKey(key);
    const mayBeLost = place && damaged.some(bucket => bucket.includes(`/${place[0]}:`));
    if (mayBeLost && !tx.get(...place)) tx.set('outbox', key, undefined);
  }
  startOver(tx, store);
  tx.write(mendedKeysSlot, [...store.damagedKeys]);
}
