import {readFile, stat} from 'node:fs/promises';
import {decodeText} from '@deckbuilder/core/formats/decodeText';
import {cardOrRef, type ImportPlan, planImport} from '@deckbuilder/core/formats/importPlan';
import {checkFileSize, MAX_IMPORT_MEGABYTES} from '@deckbuilder/core/formats/limits';
import {readCards} from '@deckbuilder/core/formats/readCards';
import {LEAVES_OUT, type Problem} from '@deckbuilder/core/formats/reading';
import {groupBy} from '@deckbuilder/core/shared/collections';
import {userPath} from '@deckbuilder/server/userPath';
import {catalogFor, defineVerb, printLine} from './verb';

const WORDING: Record<Problem['cause'], string> = {
  brokenQuote: 'a quote mark is not closed',
  extraCells: 'more cells than headings',
  noCard: 'names no card',
  badQuantity: 'not a whole quantity',
  noCopies: 'the quantity is 0',
  tooLong: 'a text is too long',
  notACard: 'not a card',
  aboveHeadings: 'stands above the headings',
  heading: 'read as a heading',
  foilsIncluded: 'the count is taken to include the foils',
  badCost: 'not an amount of money',
  ambiguousCost: 'the mark may stand before cents or thousands; write two decimals',
  otherCurrency: 'not in dollars or euros, kept in the notes',
  badDate: 'not a date',
  ambiguousDate: 'the day or the month may come first; write YYYY-MM-DD',
  blankQuantity: 'no quantity, counted as 1',
  unknownWord: 'not understood, kept in the notes',
  notFound: 'no such card',
  otherPrinting: 'printing not found, used',
  otherName: 'read as',
  otherFinish: 'not printed in that finish, used',
};

const describe = (problems: Problem[] = []) =>
  problems.map(({cause, value}) => WORDING[cause] + (value && `: ${value}`)).join('; ') ||
  undefined;

/** One item for each stack, and one with no copies for each row that was left out. */
function stacksOf({rows, problems}: ImportPlan) {
  const remarks = groupBy(
    problems.filter(({cause}) => !LEAVES_OUT[cause]),
    ({line}) => line,
  );
  const read = rows.map(row => {
    const {line, quantity, finish, condition, location, section, language, proxy, notes} = row;
    const {name, setCode: set, collectorNumber: number, scryfallId} = cardOrRef(row);
    const traits = {quantity, finish, condition, location, section, language, proxy, notes};
    const problem = describe(remarks.get(line));
    const wished = row.isWished || undefined;
    const purchase = {cost: row.cost, costCurrency: row.costCurrency, acquired: row.acquired};
    return {
      line,
      name,
      set,
      number,
      ...traits,
      ...purchase,
      scryfallId,
      wished,
      resolved: !!row.card,
      problem,
    };
  });
  const leftOut = problems
    .filter(({cause}) => LEAVES_OUT[cause] || cause === 'heading')
    .map(item => ({
      line: item.line,
      name: item.name,
      quantity: 0,
      resolved: false,
      problem: describe([item]),
    }));
  return [...read, ...leftOut].sort((a, b) => a.line - b.line);
}

export async function readTextFile(path: string) {
  checkFileSize((await stat(path)).size, MAX_IMPORT_MEGABYTES);
  return decodeText(await readFile(path));
}

/** What importing a file would bring. A file without one readable row is an error. */
export async function planFile(path: string, options: {cards: string}) {
  const reading = await readCards(await readTextFile(userPath(path)));
  const plan = await planImport(reading, await catalogFor(options));
  if (plan.rows.length === 0) {
    const [first] = plan.problems;
    throw new Error(
      `No row of ${path} could be read. Line ${first?.line}: ${describe(plan.problems.slice(0, 1))}`,
    );
  }
  return plan;
}

export const readVerb = defineVerb('read', 'Reads a collection or deck file as an import would.')
  .argument('<export>', 'a file from this app or another')
  .action(async (path: string, options: {cards: string}) => {
    stacksOf(await planFile(path, options)).forEach(printLine);
  });
