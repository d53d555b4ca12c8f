import {hashOf} from '../store/bucketTable';
import type {Draft, RecordReader, Transaction} from '../store/transaction';
import {
  type CollectionEntry,
  type Ledger,
  NO_PURCHASE,
  type Purchase,
  purchaseOf,
  stackKey,
  type Traits,
  traitsOf,
} from './entry';

type Entry = Draft<'entries'>;

export const ledgerOf = (entry: Entry): Ledger =>
  entry.ledger ?? {opening: entry.quantity, flows: {}};

/** The copies that came in less those that went out. It is negative if two devices took the same. */
export function balanceOf(entry: Entry): number {
  const {opening, flows, withheld = 0} = ledgerOf(entry);
  let balance = opening - withheld + (entry.recount ?? 0);
  for (const [copiesIn, copiesOut] of Object.values(flows)) balance += copiesIn - copiesOut;
  return balance;
}

/** Of a lot that was undone, only what a recount found beyond it is left. */
export function withQuantity<T extends Entry>(entry: T): T {
  const most = entry.undone ? (entry.recount ?? 0) : Infinity;
  return {...entry, quantity: Math.max(0, Math.min(balanceOf(entry), most))};
}

/** The one way to change an entry, so that its quantity always follows from its ledger. */
export function changeEntry(
  tx: Transaction,
  id: string,
  change: Partial<Entry>,
  confirmed?: (keyof Entry)[],
) {
  const entry = requireEntry(tx, id);
  const isCounted = change.recount !== undefined || change.undone !== undefined;
  const ledger = isCounted && {ledger: ledgerOf(entry)};
  return tx.put('entries', withQuantity({...entry, ...ledger, ...change}), confirmed);
}

export const requireEntry = (reader: RecordReader, id: string) =>
  reader.stored('entries', id) as CollectionEntry;

/** Adds `copies`, or takes them if the number is negative, to the running total under `key`. */
export function addFlow(tx: Transaction, id: string, key: string, copies: number) {
  const entry = requireEntry(tx, id);
  const ledger = ledgerOf(entry);
  const [copiesIn, copiesOut] = ledger.flows[key] ?? [0, 0];
  const flow: [number, number] =
    copies > 0 ? [copiesIn + copies, copiesOut] : [copiesIn, copiesOut - copies];
  const outAt = copies < 0 && {outAt: Math.max(tx.now, ledger.outAt ?? 0)};
  changeEntry(tx, id, {ledger: {...ledger, flows: {...ledger.flows, [key]: flow}, ...outAt}});
}

/** The copies that have left an entry under `key`, less those that came back. */
export function takenBy(entry: Entry | undefined, key: string): number {
  const [copiesIn, copiesOut] = entry?.ledger?.flows[key] ?? [0, 0];
  return copiesOut - copiesIn;
}

/** Takes copies from an entry. What is left of an undone lot first becomes its true count. */
export function takeFrom(tx: Transaction, id: string, key: string, count: number) {
  const entry = requireEntry(tx, id);
  if (entry.undone) recountEntry(tx, id, entry.quantity);
  addFlow(tx, id, key, -count);
}

/** Says how many copies an entry has. Flows that this device has not seen will apply on top. */
export function recountEntry(tx: Transaction, id: string, quantity: number) {
  const entry = requireEntry(tx, id);
  const recount = (entry.recount ?? 0) + quantity - balanceOf(entry);
  changeEntry(tx, id, {recount, ...(entry.undone && {undone: false})}, ['recount']);
}

export const lotOf = (id: string) => id.split('.')[0] as string;

/** Empty for the entry that its lot began as. */
export const partOf = (id: string) => id.split('.')[1] ?? '';

/** The entry that a flow's key names as where copies went, if it names one. */
export function destinationOf(entryId: string, key: string): string | undefined {
  const [, part] = key.split('>');
  if (part === undefined) return undefined;
  return part ? `${lotOf(entryId)}.${part}` : lotOf(entryId);
}

/** The entries that copies have been moved to since an entry's flows were `earlier`. */
export const movesSince = (entry: Entry, earlier: Ledger['flows']) =>
  Object.entries(ledgerOf(entry).flows).flatMap(([key, [, copiesOut]]) =>
    copiesOut > (earlier[key]?.[1] ?? 0) ? (destinationOf(entry.id, key) ?? []) : [],
  );

/** Moves copies between two entries of one lot. */
export function moveBetween(tx: Transaction, from: string, to: string, by: string, count: number) {
  takeFrom(tx, from, `${by}>${partOf(to)}`, count);
  addFlow(tx, to, by, count);
}

const partKey = (entry: Traits & Purchase) => stackKey(entry) + JSON.stringify(purchaseOf(entry));

/**
 * Gives some of an entry's copies other traits, and returns the entry that then holds them. Its id
 * follows from those traits, so that moving copies to one place again makes no further entry.
 */
export function splitEntry(
  tx: Transaction,
  from: CollectionEntry,
  by: string,
  count: number,
  change: Partial<Traits & Purchase>,
): string {
  const changed = {...from, ...change};
  const wanted = {...traitsOf(changed, changed), ...purchaseOf(changed)};
  const key = partKey(wanted);
  for (let attempt = 0; ; attempt++) {
    const id = `${lotOf(from.id)}.${Math.abs(hashOf(`${attempt}${key}`)).toString(36)}`;
    const found = tx.stored('entries', id);
    if (found && (found.undone || balanceOf(found) < 0 || id === from.id)) continue;
    if (!found) tx.put('entries', {...wanted, id, quantity: 0, addedAt: from.addedAt});
    else if (found.quantity === 0) changeEntry(tx, id, {...NO_PURCHASE, ...wanted});
    else if (partKey(found) !== key) continue;
    moveBetween(tx, from.id, id, by, count);
    return id;
  }
}

/** These entries, and every entry that their copies have been moved to since. */
export function withDestinations(reader: RecordReader, ids: Iterable<string>): CollectionEntry[] {
  const found = new Set(ids);
  const entries = [];
  // A set visits what is added to it, but nothing twice.
  for (const id of found) {
    const entry = reader.stored('entries', id);
    if (!entry) continue;
    entries.push(entry);
    for (const key in entry.ledger?.flows) found.add(destinationOf(id, key) ?? id);
  }
  return entries;
}

/** Takes back the adding of some lots, wherever their copies are now. Returns how many left. */
export function undoLots(tx: Transaction, ids: Iterable<string>): number {
  let removed = 0;
  for (const entry of withDestinations(tx, ids)) {
    if (!entry.undone)
      removed += entry.quantity - changeEntry(tx, entry.id, {undone: true}).quantity;
  }
  return removed;
}
