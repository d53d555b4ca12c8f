import type {Card, Currency} from '../cards/card';
import type {Match} from '../cards/cardQuery';
import type {CardRef} from '../cards/cardRef';
import type {CardSource} from '../cards/cardSource';
import {nearestFinish, priceOf} from '../cards/money';
import {type ResolveOptions, resolveRefs} from '../cards/resolveRefs';
import {Pacer} from '../shared/pace';
import {type ImportRow, OWN_APP, type Problem, problemAt, type Reading} from './reading';

export interface PlannedRow extends ImportRow {
  /** Absent while the row is unresolved. */
  card?: Card;
}

export interface ImportPlan extends Reading {
  rows: PlannedRow[];
  /** Rows that could not be looked up for want of a connection. */
  waitingRows: number;
}

const printingOf = (card: Card) => `${card.setCode.toUpperCase()} ${card.collectorNumber}`;

const labelOf = (row: ImportRow) =>
  row.name || `${row.setCode} ${row.collectorNumber}`.trim() || (row.scryfallId ?? '');

/** Takes on the card's facts, and says where they differ from the row's. */
function settle(
  row: PlannedRow,
  {card, differs}: Match,
  keepsFinish: boolean,
): Problem | undefined {
  row.card = card;
  if (differs === 'printing')
    return problemAt(row.line, 'otherPrinting', card.name, printingOf(card));
  if (differs === 'name') return problemAt(row.line, 'otherName', row.name, card.name);
  const namesPrinting = row.scryfallId ?? row.collectorNumber;
  const finish = keepsFinish || !namesPrinting ? row.finish : nearestFinish(card, row.finish);
  if (finish === row.finish) return undefined;
  row.finish = finish;
  return problemAt(row.line, 'otherFinish', card.name, finish);
}

interface PlanOptions extends ResolveOptions {
  /** The user's own, for costs whose file names no currency. */
  currency?: Currency;
}

/** Looks up a reading's cards. A row whose card is not found stays, unresolved. */
export async function planImport(
  reading: Reading,
  source: CardSource,
  {currency = 'usd', ...options}: PlanOptions = {},
): Promise<ImportPlan> {
  const {matches} = await resolveRefs(source, reading.rows, options);
  // Deck lists seldom state a finish, and our own file states what the owner chose.
  const keepsFinish = reading.kind === 'deck' || reading.app === OWN_APP;
  const rows: PlannedRow[] = [];
  const problems = [...reading.problems];
  let waitingRows = 0;
  await new Pacer(options.signal).map(reading.rows, (written, index) => {
    const match = matches[index];
    if (match === null && written.isBare) {
      problems.push(problemAt(written.line, 'notACard', '', written.name));
      return;
    }
    const row: PlannedRow = {...written};
    if (row.cost !== undefined) row.costCurrency ??= currency;
    const problem = match && settle(row, match, keepsFinish);
    if (problem) problems.push(problem);
    if (match === null) problems.push(problemAt(row.line, 'notFound', labelOf(row)));
    if (match === undefined) waitingRows++;
    rows.push(row);
  });
  problems.sort((a, b) => a.line - b.line);
  return {...reading, rows, problems, waitingRows};
}

/** The row's card, or else what a later lookup needs to find it. */
export function cardOrRef(row: PlannedRow): Card | CardRef {
  if (row.card) return row.card;
  const isCode = /^[a-z0-9]{3,5}$/i.test(row.setCode);
  const setCode = isCode ? row.setCode.toLowerCase() : row.setName || row.setCode;
  return {
    scryfallId: row.scryfallId,
    name: row.name,
    setCode,
    collectorNumber: row.collectorNumber,
  };
}

export function totalsOf(rows: readonly PlannedRow[], currency: Currency) {
  const totals = {cards: 0, cents: 0, proxies: 0};
  for (const {card, finish, quantity, proxy} of rows) {
    totals.cards += quantity;
    if (proxy) totals.proxies += quantity;
    else totals.cents += quantity * (priceOf(card, finish, currency) ?? 0);
  }
  return totals;
}

/** Arena lists a companion twice: under its own heading, and in the sideboard. */
export function withoutRepeats(rows: readonly PlannedRow[]): PlannedRow[] {
  const aside = new Set(rows.filter(row => row.section === 'sideboard').map(row => row.name));
  return rows.filter(row => row.section !== 'companion' || !aside.has(row.name));
}

/** Away from any deck, only a file whose cards stand in a deck's sections is taken for a deck. */
export const usualDestination = ({rows}: ImportPlan, fileName: string): Reading['kind'] =>
  fileName && rows.some(row => row.section !== 'main') ? 'deck' : 'collection';

/** Such a row goes to the collection only if the user says so. */
export const mayNotBeOwned = (row: PlannedRow) => row.isWished || row.section === 'maybe';
