import {keepCard} from '../cards/cardCache';
import {refKey} from '../cards/cardRef';
import {recount, relabel} from '../collection/edits';
import {type CollectionEntry, purchaseOf, stackKey, traitsOf} from '../collection/entry';
import {describeChange} from '../collection/history';
import {changeEntry, ledgerOf, lotOf, requireEntry, takenBy} from '../collection/ledger';
import {ensure} from '../shared/collections';
import type {SyncedRecord} from '../shared/record';
import {editedParts, isSameVersion, stampsAfter} from '../store/fields';
import {mergeVersions, reconcile, recordRulesOf} from '../store/merge';
import {rulesOf, type SyncedTable, type Tables, type Versions} from '../store/tables';
import {lastDeletionSlot, type Transaction} from '../store/transaction';
import {isTradeFlow} from '../trades/trade';
import type {Backup} from './backup';

type Entry = CollectionEntry;

/** Bring back what is missing and keep later edits, or go back to the backup's state. */
export const RESTORE_CHOICES = ['missing', 'everything'] as const;
export type RestoreChoice = (typeof RESTORE_CHOICES)[number];

export interface RestoreEffect {
  cardsAdded: number;
  cardsRemoved: number;
  /** Copies that get another location, condition or other label. */
  cardsChanged: number;
  decksAdded: number;
  decksChanged: number;
  /** Trades, games and the like that come back or are brought up to date. */
  otherRecords: number;
  /** False if records come in that may live on other devices, which an undo would delete there. */
  isUndoable: boolean;
}

const rowsIn = <T extends SyncedTable>({records}: Backup, table: T) =>
  records.flatMap(record => (record.table === table ? [record.row as Tables[T]] : []));

function totalsBy(entries: Entry[], keyOf: (entry: Entry) => string) {
  const totals = new Map<string, number>();
  for (const entry of entries)
    totals.set(keyOf(entry), (totals.get(keyOf(entry)) ?? 0) + entry.quantity);
  return totals;
}

/** How many more copies `a` has than `b`, under each key where it has more. */
function excessOf(a: Entry[], b: Entry[], keyOf: (entry: Entry) => string) {
  const others = totalsBy(b, keyOf);
  const excess = new Map<string, number>();
  for (const [key, total] of totalsBy(a, keyOf)) {
    if (total > (others.get(key) ?? 0)) excess.set(key, total - (others.get(key) ?? 0));
  }
  return excess;
}

/** Uses up to `count` of what is left under `key`, and returns how much that was. */
function spend(allowances: Map<string, number>, key: string, count: number) {
  const spent = Math.max(0, Math.min(count, allowances.get(key) ?? 0));
  allowances.set(key, (allowances.get(key) ?? 0) - spent);
  return spent;
}

/** Takes the backup's records as if another device had sent them. Returns whether any was news. */
function mergeRecords(tx: Transaction, {records}: Backup): boolean {
  const merges = new Map<SyncedTable, Versions<SyncedRecord>[]>();
  let isNews = false;
  for (const {table, row} of records) {
    const held = tx.stored(table, row.id);
    if (!held) {
      // It outlives the deletions that this device knows of, and no other. Its fields keep their age.
      const updatedAt = tx.read(lastDeletionSlot) + 1;
      const isOlder = row.updatedAt < updatedAt;
      tx.send(table, isOlder ? {...row, updatedAt, stamps: stampsAfter(row, [], 0)} : row);
      isNews = true;
      continue;
    }
    const isSuperseded = !row.stamps && row.updatedAt <= held.updatedAt && !isWithheld(held);
    if (isSuperseded || isSameVersion(row, held)) continue;
    const versions = {ours: row, theirs: held};
    const merged = mergeVersions<SyncedRecord>(recordRulesOf(tx, table), versions);
    if (merged === held) continue;
    tx.send(table, merged);
    ensure(merges, table, () => []).push(versions);
    isNews = true;
  }
  reconcile(tx, merges);
  return isNews;
}

const isWithheld = (record: object) => Boolean((record as Partial<Entry>).ledger?.withheld);

/** Leaves out merged copies whose like the collection already has, under other ids. */
function withholdSurplus(tx: Transaction, before: Entry[], saved: Entry[]) {
  const merged = tx.storedRows('entries');
  const surplus = excessOf(merged, before, refKey);
  for (const [key, count] of excessOf(saved, before, refKey)) spend(surplus, key, count);
  const lotGrowth = excessOf(merged, before, ({id}) => lotOf(id));
  for (const {id} of saved) {
    const entry = requireEntry(tx, id);
    const grown = Math.min(entry.quantity, lotGrowth.get(lotOf(id)) ?? 0);
    const count = entry.undone ? 0 : spend(surplus, refKey(entry), grown);
    if (count === 0) continue;
    spend(lotGrowth, lotOf(id), count);
    const ledger = ledgerOf(entry);
    const held = {...ledger, withheld: (ledger.withheld ?? 0) + count};
    tx.asUpkeep(() => changeEntry(tx, id, {ledger: held}));
  }
}

/** Refills emptied entries, unless their copies were moved, traded or replaced by their like. */
function bringBackEntries(tx: Transaction, saved: Entry[]) {
  const now = tx.storedRows('entries');
  const savedById = new Map(saved.map(entry => [entry.id, entry]));
  const goneFromLot = excessOf(saved, now, ({id}) => lotOf(id));
  const room = excessOf(saved, now, refKey);
  for (const entry of now) {
    for (const key of Object.keys(entry.ledger?.flows ?? {}).filter(isTradeFlow)) {
      spend(
        goneFromLot,
        lotOf(entry.id),
        takenBy(entry, key) - takenBy(savedById.get(entry.id), key),
      );
    }
  }
  for (const then of saved) {
    const entry = requireEntry(tx, then.id);
    if (entry.quantity > 0 || isWithheld(entry)) continue;
    const count = spend(room, refKey(then), spend(goneFromLot, lotOf(then.id), then.quantity));
    if (count > 0) recount(tx, entry, count);
  }
}

/** Recounts and relabels every entry as the backup has it. Decks made since then stay. */
function goBack(tx: Transaction, backup: Backup, saved: Entry[]) {
  const savedById = new Map(saved.map(entry => [entry.id, entry]));
  for (const entry of tx.storedRows('entries')) {
    const then = savedById.get(entry.id);
    if ((then?.quantity ?? 0) !== entry.quantity) recount(tx, entry, then?.quantity ?? 0);
    if (!then?.quantity) continue;
    // A row that was unresolved then keeps the card that has been found for it.
    relabel(tx, requireEntry(tx, entry.id), traitsOf(then.scryfallId ? then : entry, then));
    const purchase = purchaseOf(then);
    if (editedParts({}, entry, {...entry, ...purchase}).size > 0)
      changeEntry(tx, entry.id, purchase);
  }
  for (const deck of rowsIn(backup, 'decks')) {
    const held = tx.get('decks', deck.id);
    if (held && editedParts(rulesOf(tx.tables, 'decks'), held, deck).size > 0)
      tx.put('decks', deck);
  }
}

const sum = (counts: Map<string, number>) => [...counts.values()].reduce((a, b) => a + b, 0);

/** Restores a backup and says what that changed. `LocalStore.rehearse` gives a preview. */
export function restoreBackup(
  tx: Transaction,
  backup: Backup,
  choice: RestoreChoice = 'missing',
): RestoreEffect {
  const [before, saved] = [tx.storedRows('entries'), rowsIn(backup, 'entries')];
  const others = backup.records.filter(({table}) => table !== 'entries' && table !== 'imports');
  const heldBefore = others.map(({table, row}) => tx.stored(table, row.id));

  for (const card of backup.cards) keepCard(tx, card);
  const isNews = mergeRecords(tx, backup);
  describeChange(tx, {kind: 'restore'});
  if (choice === 'everything') goBack(tx, backup, saved);
  else {
    withholdSurplus(tx, before, saved);
    bringBackEntries(tx, saved);
  }

  const after = tx.storedRows('entries');
  const cardsAdded = sum(excessOf(after, before, refKey));
  const effect = {
    cardsAdded,
    cardsRemoved: sum(excessOf(before, after, refKey)),
    cardsChanged: sum(excessOf(after, before, stackKey)) - cardsAdded,
    decksAdded: 0,
    decksChanged: 0,
    otherRecords: 0,
    isUndoable: !isNews,
  };
  others.forEach(({table, row}, at) => {
    if (tx.stored(table, row.id) === heldBefore[at]) return;
    if (table !== 'decks') effect.otherRecords++;
    else if (heldBefore[at]) effect.decksChanged++;
    else effect.decksAdded++;
  });
  return effect;
}
