import type {SyncChange} from '../api/sync';
import {ensure} from '../shared/collections';
import type {SyncedRecord} from '../shared/record';
import {mergeVersions, reconcile, recordRulesOf} from '../store/merge';
import {splitKey, type SyncedTable, type Tables, type Versions} from '../store/tables';
import type {Transaction} from '../store/transaction';

type Place = [table: SyncedTable, id: string];

const isHeld = (tx: Transaction, place: Place, {record}: SyncChange) =>
  JSON.stringify(tx.stored(...place) ?? null) === JSON.stringify(record);

/** Makes the server's version this device's, with nothing left to send. */
function adopt(tx: Transaction, place: Place, change: SyncChange) {
  const {key, record, updatedAt} = change;
  if (!tx.stored(...place) || !isHeld(tx, place, change)) {
    tx.set(...place, (record ?? undefined) as Tables[SyncedTable] | undefined);
  }
  if (!record) tx.noteDeletion(updatedAt);
  if (tx.get('outbox', key)) tx.set('outbox', key, undefined);
  if (tx.get('inbox', key)) tx.set('inbox', key, undefined);
}

/**
 * Takes the server's changes. One to a record that has changed here too waits in the inbox until
 * the pull is complete, and one of an unknown kind waits there until the app is upgraded.
 */
export function takeChanges(tx: Transaction, changes: Iterable<SyncChange>) {
  for (const change of changes) {
    const {key} = change;
    const place = splitKey(tx.tables, key);
    if (place && (!tx.get('outbox', key) || isHeld(tx, place, change))) adopt(tx, place, change);
    else if (tx.get('inbox', key) !== change) tx.put('inbox', change);
  }
}

/** Merges what waits in the inbox with this device's unsent changes. */
export function mergeInbox(tx: Transaction) {
  const merges = new Map<SyncedTable, Versions<SyncedRecord>[]>();
  for (const change of tx.storedRows('inbox')) {
    const place = splitKey(tx.tables, change.key);
    if (!place) continue;
    const [table] = place;
    const rules = recordRulesOf(tx, table);
    const unsent = tx.get('outbox', change.key);
    const held = tx.stored(...place) as SyncedRecord | undefined;
    const arrived = (change.record ?? undefined) as SyncedRecord | undefined;
    const ours = held ?? (arrived && rules.afterDeletion?.(arrived));
    const theirs = arrived ?? (held && rules.afterDeletion?.(held));
    tx.set('inbox', change.key, undefined);

    if (!unsent || !ours || !theirs) {
      if (!unsent || unsent.updatedAt <= change.updatedAt) adopt(tx, place, change);
      continue;
    }
    const merged = mergeVersions(rules, {ours, theirs});
    if (merged === arrived) adopt(tx, place, change);
    else tx.send(table, {...merged, updatedAt: Math.max(merged.updatedAt, change.updatedAt + 1)});
    ensure(merges, table, () => []).push({ours, theirs});
  }
  reconcile(tx, merges);
}
