import {chunk} from 'es-toolkit/array';
import Papa from 'papaparse';
import type {Card, Currency} from '../cards/card';
import type {CardRef} from '../cards/cardRef';
import type {Condition, Labels, Purchase, Traits} from '../collection/entry';
import type {DeckCard} from '../deckRules/deck';
import {Pacer} from '../shared/pace';
import {guardText} from './spreadsheetText';
import {LANGUAGES} from './vocabulary';

export type OwnedRow = Traits & Purchase & {quantity: number};
export type CardLookup = (ref: CardRef) => Card | undefined;
type Columns<Row> = Record<string, (row: Row) => string | number>;

const ROWS_AT_ONCE = 200;
/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

async function writeTable<Row>(rows: readonly Row[], columns: Columns<Row>, quotes: boolean) {
  const pacer = new Pacer();
  // A spreadsheet may split at semicolons or tabs, where the rest of a cell could start a formula.
  const isQuoted = (cell: string) => quotes || /[;\t]/.test(cell);
  const cellWriters = Object.values(columns);
  const parts = [Papa.unparse([Object.keys(columns)], {quotes: isQuoted})];
  for (const batch of chunk(rows, ROWS_AT_ONCE)) {
    const cells = batch.map(row => cellWriters.map(write => String(write(row))));
    parts.push(Papa.unparse(cells, {quotes: isQuoted}));
    await pacer.rest();
  }
  return `${parts.join('\r\n')}\r\n`;
}

const printingColumns = (cardOf: CardLookup): Columns<CardRef> => ({
  Name: row => guardText(row.name),
  'Set Code': row => guardText(row.setCode),
  'Set Name': row => guardText(cardOf(row)?.setName ?? ''),
  'Collector Number': row => guardText(row.collectorNumber),
  'Scryfall ID': row => guardText(row.scryfallId ?? ''),
});

const amountText = (cents?: number) => (cents === undefined ? '' : (cents / 100).toFixed(2));

/** A deck's id means nothing in another account, so the deck is written into the location. */
type Field = Exclude<keyof Labels, 'heldBy'> | keyof Purchase;

/** The heading and the text of each field, so that a new field cannot be left out of the file. */
const FIELD_COLUMNS: Record<Field, [string, (row: OwnedRow) => string]> = {
  finish: ['Finish', row => row.finish],
  condition: ['Condition', row => row.condition],
  language: ['Language', row => guardText(row.language)],
  location: ['Location', row => guardText(row.location)],
  notes: ['Notes', row => guardText(row.notes)],
  proxy: ['Proxy', row => (row.proxy ? 'yes' : 'no')],
  tradeable: ['Tradeable', row => (row.tradeable ? 'yes' : 'no')],
  cost: ['Cost', row => amountText(row.cost)],
  costCurrency: ['Cost Currency', row => guardText(row.costCurrency?.toUpperCase() ?? '')],
  acquired: ['Acquired', row => row.acquired ?? ''],
};

/** Our own CSV, which holds everything about a stack and is read back unchanged. */
export async function writeCollectionCsv(rows: readonly OwnedRow[], cardOf: CardLookup) {
  const columns: Columns<OwnedRow> = {
    Quantity: row => row.quantity,
    ...printingColumns(cardOf),
    ...Object.fromEntries(Object.values(FIELD_COLUMNS)),
  };
  return BYTE_ORDER_MARK + (await writeTable(rows, columns, false));
}

export async function writeDeckCsv(rows: readonly DeckCard[], cardOf: CardLookup) {
  const columns: Columns<DeckCard> = {
    Quantity: row => row.qty,
    ...printingColumns(cardOf),
    'Deck Section': row => row.section,
    Finish: row => row.finish ?? '',
  };
  return BYTE_ORDER_MARK + (await writeTable(rows, columns, false));
}

const MOXFIELD_CONDITIONS: Record<Condition, string> = {
  NM: 'Near Mint',
  LP: 'Good (Lightly Played)',
  MP: 'Played',
  HP: 'Heavily Played',
  DMG: 'Damaged',
};

/** Moxfield would not find `'+2 Mace`, and a number and a word are no formula. */
const moxfieldName = (name: string) => (/^\+\d+ [a-z]+$/i.test(name) ? name : guardText(name));

/** Moxfield's own 13 columns in its own order, since other apps' presets go by position. */
const moxfieldColumns = (currency: Currency): Columns<OwnedRow> => ({
  Count: row => row.quantity,
  'Tradelist Count': row => (row.tradeable ? row.quantity : 0),
  Name: row => moxfieldName(row.name),
  Edition: row => guardText(row.setCode),
  Condition: row => MOXFIELD_CONDITIONS[row.condition],
  Language: row => LANGUAGES[row.language]?.[0] ?? 'English',
  Foil: row => (row.finish === 'plain' ? '' : row.finish),
  Tags: () => '',
  'Last Modified': () => '',
  'Collector Number': row => guardText(row.collectorNumber),
  Alter: () => 'False',
  Proxy: row => (row.proxy ? 'True' : 'False'),
  // It has no column for the currency, so a cost in another would be taken for the wrong sum.
  'Purchase Price': row => (row.costCurrency === currency ? amountText(row.cost) : ''),
});

export const writeMoxfieldCsv = (rows: readonly OwnedRow[], currency: Currency) =>
  writeTable(rows, moxfieldColumns(currency), true);
