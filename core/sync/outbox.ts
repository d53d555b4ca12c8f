import {mapValues} from 'es-toolkit/object';
import type {SyncChange} from '../api/sync';
import {deviceIdSlot} from '../store/deviceId';
import type {LocalStore} from '../store/localStore';
import {defineSlot, outboxId, splitKey, syncedTablesOf, type Unsent} from '../store/tables';
import type {RecordReader, Transaction} from '../store/transaction';

/** How far ahead of the server's clock a change may be stamped. */
const CLOCK_TOLERANCE_MS = 5_000;

/** How much of the server's history this device has. Empty until it has first heard from it. */
export const markSlot = defineSlot('syncMark', '');
const mendedKeysSlot = defineSlot<string[]>('syncMendedKeys', []);

export function changeFor(store: RecordReader, {id: key, updatedAt}: Unsent): SyncChange {
  const place = splitKey(store.tables, key);
  return {key, updatedAt, record: (place && store.stored(...place)) ?? null};
}

/** Takes a sent change off the queue, unless its record was edited while the request was away. */
export function settle(tx: Transaction, sent: Unsent) {
  if (tx.get('outbox', sent.id)?.updatedAt === sent.updatedAt) tx.set('outbox', sent.id, undefined);
}

/** Dates what a fast clock stamped to the present, so that it does not win until that day comes. */
export function bringStampsBack(tx: Transaction) {
  const upToNow = (time: number) => Math.min(time, tx.now);
  for (const unsent of tx.storedRows('outbox')) {
    const place = unsent.updatedAt > tx.now + CLOCK_TOLERANCE_MS && splitKey(tx.tables, unsent.id);
    if (!place) continue;
    const record = tx.stored(...place);
    const stamps = record?.stamps && {stamps: mapValues(record.stamps, upToNow)};
    if (record) tx.send(place[0], {...record, ...stamps, updatedAt: tx.now});
    else tx.set('outbox', unsent.id, {...unsent, updatedAt: tx.now});
  }
}

/** Queues every record and forgets the mark. The next pull unqueues what the server has. */
export function startOver(tx: Transaction) {
  for (const table of syncedTablesOf(tx.tables)) {
    for (const {id, updatedAt} of tx.storedRows(table)) {
      const key = outboxId(table, id);
      if (!tx.get('outbox', key)) tx.set('outbox', key, {id: key, updatedAt});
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
    if (mayBeLost && !tx.stored(...place)) tx.set('outbox', key, undefined);
  }
  startOver(tx);
  // Its running totals may have been lost too, so the device goes on under a new name.
  tx.remove('slots', deviceIdSlot.id);
  tx.write(mendedKeysSlot, [...store.damagedKeys]);
}
