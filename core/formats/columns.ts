import {distance} from 'fastest-levenshtein';
import type {Currency} from '../cards/card';
import {type App, appOf} from './apps';
import {type Field, FIELD_WORDS} from './fields';
import {type HeadingRow, headingRows} from './headingRows';
import {REMARKS, wordKey} from './vocabulary';
import {readCurrency} from './writtenAmount';

const CURRENCY_SUFFIX = /(?:in)?(usd|eur|euro|\$|€)$/;
/** Shorter words are a letter away from other words, as "owned" is from "owner". */
const MIN_LETTERS_TO_MISSPELL = 6;

const KNOWN_HEADINGS = new Set(FIELD_WORDS.flatMap(([, words]) => words));

export interface Header extends HeadingRow {
  app?: App;
  /** Each field's column, or -1. */
  columns: Record<Field, number>;
  /** Columns such as Signed, with the note that each stands for. */
  remarks: [column: number, note: string][];
  /** The currency of costs that name none, where the heading or the app shows it. */
  currency?: Currency;
}

const sortedLetters = (word: string) => [...word].sort().join('');

/** One letter is wrong, missing or extra, or two are swapped. */
function isMisspelling(key: string, word: string) {
  if (Math.abs(key.length - word.length) > 1 || word.length < 4) return false;
  const edits = distance(key, word);
  if (edits === 1) return word.length >= MIN_LETTERS_TO_MISSPELL;
  return edits === 2 && sortedLetters(key) === sortedLetters(word);
}

function placeFields(keys: string[], app?: App) {
  const columns = Object.fromEntries(
    FIELD_WORDS.map(([field]) => [field, -1]),
  ) as Header['columns'];
  const free = new Map(keys.entries());
  for (const [key, field] of Object.entries(app?.meanings ?? {})) {
    if (free.delete(keys.indexOf(key)) && field) columns[field] = keys.indexOf(key);
  }
  function place(columnFor: (word: string) => number | undefined) {
    for (const [field, words] of FIELD_WORDS) {
      for (const word of words) {
        const column = columns[field] < 0 ? columnFor(word) : undefined;
        if (column !== undefined && free.delete(column)) columns[field] = column;
      }
    }
  }
  place(word => keys.indexOf(word));
  // A row with no exact heading may be a card, as "Tithe" is.
  if (free.size < keys.length) {
    const unknown = [...free].filter(([, key]) => !KNOWN_HEADINGS.has(key));
    place(word => unknown.find(([, key]) => isMisspelling(key, word))?.[0]);
  }
  return columns;
}

/** What the columns under these headings hold. Undefined if none of them names a card. */
export function headerOf(row: HeadingRow): Header | undefined {
  const written = row.headings.map(heading => wordKey(heading.replace(/["[\]]/g, '')));
  const app = appOf(written);
  const keys = written.map(key => key.replace(CURRENCY_SUFFIX, ''));
  const columns = placeFields(keys, app);
  // A collector number means nothing without a set, so a lone "Number" is a number of copies.
  if (
    Math.max(columns.quantity, columns.setCode, columns.setName) < 0 &&
    keys[columns.collectorNumber] === 'number'
  ) {
    [columns.quantity, columns.collectorNumber] = [columns.collectorNumber, -1];
  }
  const {name, tcgplayerId, mtgoId, cardmarketId, setCode, collectorNumber} = columns;
  const namesCard =
    Math.max(name, tcgplayerId, mtgoId, cardmarketId, keys.indexOf('scryfallid')) >= 0 ||
    Math.min(setCode, collectorNumber) >= 0;
  if (!namesCard) return undefined;
  const remarks = keys.flatMap((key, column): Header['remarks'] => {
    const note = REMARKS.get(key);
    return note ? [[column, note]] : [];
  });
  const sign = CURRENCY_SUFFIX.exec(written[columns.cost] ?? '')?.[1] ?? '';
  return {...row, app, columns, remarks, currency: readCurrency(sign) ?? app?.currency};
}

export const usedColumns = ({columns, remarks}: Header) => [
  ...Object.values(columns).filter(column => column >= 0),
  ...remarks.map(([column]) => column),
];

/** The line and separator that give the most known headings. Lines above it are titles. */
export function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  let bestScore = 0;
  for (const row of headingRows(text)) {
    if (bestScore >= 3 && row.line !== best?.line) break;
    const header = headerOf(row);
    const score = header ? usedColumns(header).length : 0;
    if (score > bestScore) [best, bestScore] = [header, score];
  }
  return best;
}
