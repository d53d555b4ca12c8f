import {sumBy} from 'es-toolkit/math';
import type {Currency} from '../cards/card';
import {foldText} from '../cards/names';
import {purchaseOf} from '../collection/entry';
import type {Stack} from '../collection/stack';
import type {Deck} from '../deckRules/deck';
import {groupBy} from '../shared/collections';
import {
  type CardLookup,
  type OwnedRow,
  writeCollectionCsv,
  writeDeckCsv,
  writeMoxfieldCsv,
} from './writeCsv';
import {namesNotOnArena, writeArenaList, writeMoxfieldDeck} from './writeDeckText';

export const EXPORT_FORMATS = ['csv', 'moxfield', 'arena'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface TextFile {
  name: string;
  text: string;
}

export interface CardExport extends TextFile {
  notOnArena?: string[];
}

/** ASCII only, since the share sheet takes the file's path as a URL. */
const safeStem = (name: string) =>
  foldText(name).replace(/\W+/g, '-').replace(/^-|-$/g, '') || 'deck';

export async function exportDeck(
  {name, cards}: Pick<Deck, 'name' | 'cards'>,
  format: ExportFormat,
  cardOf: CardLookup,
): Promise<CardExport> {
  const stem = safeStem(name);
  if (format === 'csv') return {name: `${stem}.csv`, text: await writeDeckCsv(cards, cardOf)};
  if (format === 'moxfield') return {name: `${stem}-moxfield.txt`, text: writeMoxfieldDeck(cards)};
  const notOnArena = namesNotOnArena(cards, cardOf);
  return {name: `${stem}-arena.txt`, text: writeArenaList(cards, cardOf), notOnArena};
}

/** One row for each cost and date that a stack's copies have. */
function purchasesIn(stack: Stack): readonly OwnedRow[] {
  if (stack.entries.length === 1) return stack.entries;
  const groups = groupBy(stack.entries, entry => JSON.stringify(purchaseOf(entry)));
  return Array.from(groups.values(), entries => ({
    ...stack,
    ...purchaseOf(entries[0] ?? {}),
    quantity: sumBy(entries, entry => entry.quantity),
  }));
}

export async function exportCollection(
  stacks: readonly Stack[],
  format: ExportFormat,
  cardOf: CardLookup,
  currency: Currency = 'usd',
  locationOf = (row: OwnedRow) => row.location,
): Promise<CardExport> {
  const rows = stacks
    .flatMap(purchasesIn)
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
  if (format === 'csv') {
    const placed = rows.map(row => (row.heldBy ? {...row, location: locationOf(row)} : row));
    return {name: 'collection.csv', text: await writeCollectionCsv(placed, cardOf)};
  }
  if (format === 'moxfield')
    return {name: 'collection-moxfield.csv', text: await writeMoxfieldCsv(rows, currency)};
  const cards = rows.map(row => ({...row, qty: row.quantity, section: 'main' as const}));
  return exportDeck({name: 'collection', cards}, format, cardOf);
}
