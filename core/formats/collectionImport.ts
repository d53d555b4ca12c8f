import {sumBy} from 'es-toolkit/math';
import {z} from 'zod';
import {putLots} from '../collection/edits';
import {type CollectionEntry, purchaseOf, type Purchase} from '../collection/entry';
import {
  addFlow,
  changeEntry,
  ledgerOf,
  lotOf,
  splitEntry,
  takeFrom,
  takenBy,
  undoLots,
} from '../collection/ledger';
import {digestOf} from '../shared/digest';
import {instantSchema, recordSchema} from '../shared/record';
import {outboxId, type TableRules} from '../store/tables';
import type {RecordReader, Transaction} from '../store/transaction';
import {changedSince} from '../store/undo';
import {compareImport, type ImportChoice, usualChoice} from './importComparison';
import type {PlannedRow} from './importPlan';

/** The ids of its entries begin with its own, and what it removed has left under that id. */
export const pastImportSchema = recordSchema.extend({
  at: instantSchema,
  /** The file's name. Empty for pasted text. */
  label: z.string().max(1_000),
  /** For an import by the first release, whose entries have nothing in common but `addedAt`. */
  isByTime: z.boolean().optional(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

declare module '../store/tables' {
  interface SyncedTables {
    imports: PastImport;
  }
  interface Unsent {
    /** For an import, the others that its file has been compared with. */
    comparedImports?: string[];
  }
}

/** Equal for two files that list the same copies, in any order. */
const fingerprintOf = (rows: readonly PlannedRow[]) =>
  digestOf(
    rows
      .map(row => JSON.stringify({...row, line: undefined, card: undefined}))
      .sort()
      .join(),
  );

/** Two devices that import one file without hearing of each other get one id, and so one import. */
function nextImportId(reader: RecordReader, rows: readonly PlannedRow[]) {
  const stem = `i${fingerprintOf(rows)}_`;
  return stem + reader.storedRows('imports').filter(({id}) => id.startsWith(stem)).length;
}

/** Gives `count` of an entry's copies a cost and a date. */
function fillIn(tx: Transaction, by: string, id: string, count: number, purchase: Purchase) {
  const entry = tx.get('entries', id);
  if (!entry) return;
  if (count < entry.quantity) splitEntry(tx, entry, by, count, purchase);
  else changeEntry(tx, id, purchase);
}

/** Returns the import's id, unless it neither added nor removed a card. */
export function importToCollection(
  tx: Transaction,
  rows: readonly PlannedRow[],
  {label, choice}: {label: string; choice?: ImportChoice},
): string | undefined {
  const effects = compareImport(tx.storedRows('entries'), rows, tx);
  const {added, removed, filled} = effects[choice ?? usualChoice(effects)]();
  const id = nextImportId(tx, rows);
  for (const [entry, count] of removed) takeFrom(tx, entry.id, id, count);
  for (const {entry, count, copies} of filled) {
    const purchase = {...purchaseOf(copies), ...purchaseOf(entry)};
    fillIn(tx, `${id}+`, entry.id, count, purchase);
  }
  if (added.length === 0 && removed.size === 0) return undefined;
  putLots(tx, added, (_, key) => `${id}-${digestOf(key)}`);
  tx.put('imports', {id, at: tx.now, label});
  noteCompared(tx, id);
  return id;
}

function noteCompared(tx: Transaction, importId: string) {
  const unsent = tx.get('outbox', outboxId('imports', importId));
  const comparedImports = tx.storedRows('imports').map(({id}) => id);
  if (unsent) tx.set('outbox', unsent.id, {...unsent, comparedImports});
}

export interface StandingImport extends PastImport {
  /** The entries that it added, wherever they are now. */
  entries: CollectionEntry[];
  /** The copies that undoing it would remove. */
  cards: number;
  /** The copies that undoing it would bring back, by entry. */
  removed: Map<string, number>;
}

function standingsOf(reader: RecordReader, imports: PastImport[]): StandingImport[] {
  const standings = imports.map((past): StandingImport => ({
    ...past,
    entries: [],
    cards: 0,
    removed: new Map(),
  }));
  const byId = new Map(standings.map(past => [past.id, past]));
  const byTime = new Map(standings.filter(past => past.isByTime).map(past => [past.at, past]));
  for (const entry of imports.length > 0 ? reader.storedRows('entries') : []) {
    if (entry.undone) continue;
    const source = byId.get(entry.id.split('-')[0] ?? '') ?? byTime.get(entry.addedAt);
    source?.entries.push(entry);
    for (const key in entry.ledger?.flows) {
      if (takenBy(entry, key) > 0) byId.get(key)?.removed.set(entry.id, takenBy(entry, key));
    }
  }
  for (const past of standings) {
    past.cards = sumBy(past.entries, ({quantity, recount = 0}) =>
      Math.max(0, quantity - Math.max(0, recount)),
    );
  }
  return standings;
}

const isStanding = ({cards, removed}: StandingImport) => cards > 0 || removed.size > 0;

/** The imports, from any device, of which something is left to undo. Newest first. */
export const standingImports = (reader: RecordReader) =>
  standingsOf(reader, reader.storedRows('imports'))
    .filter(isStanding)
    .sort((a, b) => b.at - a.at);

/** Removes what is left of an import, and brings back what it removed. Other copies stay. */
export function takeBackImport(tx: Transaction, {id}: Pick<PastImport, 'id'>) {
  const past = tx.get('imports', id);
  const [standing] = standingsOf(tx, past ? [past] : []);
  if (!standing || !isStanding(standing)) throw changedSince();
  undoLots(
    tx,
    standing.entries.map(entry => entry.id),
  );
  for (const [entryId, count] of standing.removed) addFlow(tx, entryId, id, count);
}

/** The lots that an import began with, by their traits and number. */
const lotsOf = ({entries}: StandingImport) =>
  new Map(
    entries
      .filter(({id}) => id === lotOf(id))
      .map(entry => [`${entry.id.split('-')[1]} ${ledgerOf(entry).opening}`, entry]),
  );

const copiesIn = (lots: Iterable<CollectionEntry>) =>
  sumBy([...lots], lot => ledgerOf(lot).opening);

/**
 * An import that is still unsent may meet one that this device had not heard of. If each is mostly
 * the other, row for row, they are one collection, and this device's repeats are taken back.
 */
function dropRepeats(tx: Transaction) {
  const imports = tx.storedRows('imports');
  for (const own of imports) {
    const compared = tx.get('outbox', outboxId('imports', own.id))?.comparedImports;
    const unheard = compared ? imports.filter(({id}) => !compared.includes(id)) : [];
    if (unheard.length === 0) continue;
    noteCompared(tx, own.id);
    // This device's own later imports were compared with this one when they were made.
    const others = unheard.filter(
      ({id}) => !tx.get('outbox', outboxId('imports', id))?.comparedImports,
    );
    const [ours = new Map<string, CollectionEntry>(), ...theirs] = standingsOf(tx, [
      own,
      ...others,
    ]).map(lotsOf);
    for (const lots of theirs) {
      const repeats = [...ours].flatMap(([key, lot]) => (lots.has(key) ? lot : []));
      const larger = Math.max(copiesIn(ours.values()), copiesIn(lots.values()));
      if (2 * copiesIn(repeats) > larger)
        undoLots(
          tx,
          repeats.map(({id}) => id),
        );
    }
  }
}

export const IMPORT_RULES: TableRules<PastImport> = {undo: takeBackImport, reconcile: dropRepeats};
