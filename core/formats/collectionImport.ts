import {sumBy} from 'es-toolkit/math';
import {addCopies, type Copies} from '../collection/edits';
import type {CollectionEntry} from '../collection/entry';
import type {LocalStore} from '../store/localStore';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {cardOrRef, type PlannedRow} from './importPlan';

export interface PastImport {
  /** The `addedAt` of all its entries, which is how they are found again. */
  at: number;
  fingerprint: string;
  /** The file's name. Empty for pasted text. */
  label: string;
}

/** Newest first. */
export const pastImportsSlot = defineSlot<PastImport[]>('pastImports', []);
const REMEMBERED_IMPORTS = 30;

function* copiesOf(rows: readonly PlannedRow[]): Generator<Copies> {
  for (const row of rows) {
    const {finish, condition, language, proxy, location, notes, tradeQuantity} = row;
    const quantity = row.quantity - tradeQuantity;
    const copies = {
      card: cardOrRef(row),
      quantity,
      finish,
      condition,
      language,
      proxy,
      location,
      notes,
    };
    if (quantity > 0) yield copies;
    if (tradeQuantity > 0) yield {...copies, quantity: tradeQuantity, tradeable: true};
  }
}

export function importToCollection(
  tx: Transaction,
  rows: readonly PlannedRow[],
  origin: Omit<PastImport, 'at'>,
) {
  addCopies(tx, copiesOf(rows));
  const past = [{...origin, at: tx.now}, ...tx.read(pastImportsSlot)];
  tx.write(pastImportsSlot, past.slice(0, REMEMBERED_IMPORTS));
}

export interface StandingImport extends PastImport {
  entries: CollectionEntry[];
  cards: number;
}

/** The past imports that still have cards in the collection. */
export function standingImports(store: LocalStore): StandingImport[] {
  const past = store.read(pastImportsSlot);
  const added = new Map(past.map(({at}) => [at, [] as CollectionEntry[]]));
  for (const entry of store.all('entries').values()) added.get(entry.addedAt)?.push(entry);
  return past.flatMap(item => {
    const entries = added.get(item.at) ?? [];
    const cards = sumBy(entries, entry => entry.quantity);
    return cards > 0 ? [{...item, entries, cards}] : [];
  });
}

/** Removes what is left of an import. Copies added before or since are separate entries, and stay. */
export function takeBackImport(tx: Transaction, {entries}: StandingImport) {
  for (const {id} of entries) tx.remove('entries', id);
}
