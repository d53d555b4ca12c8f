import Papa from 'papaparse';
import {type Header, headerOf} from './columns';
import {readCondition, readCount, readFinish, readLanguage} from './vocabulary';

const SAMPLE_ROWS = 50;
/** A name and a count alone are read as a typed list. */
const MIN_COLUMNS = 3;

const isCount = (cell: string) => readCount(cell) !== undefined;

/** Tried in this order. Each heading is given once. */
const CONTENTS: [heading: string, fits: (cell: string, previous?: string) => unknown][] = [
  ['Number', (cell, previous) => previous === 'Set code' && /^\d+\D?$/.test(cell)],
  ['Quantity', isCount],
  ['Condition', cell => readCondition(cell, false)],
  ['Language', readLanguage],
  ['Finish', readFinish],
  ['Set code', cell => /^(?:[A-Z\d]{3,5}|[a-z\d]{3,4})$/.test(cell) && !isCount(cell)],
  ['Name', cell => /[a-z]/i.test(cell)],
  ['Set name', (cell, previous) => previous !== undefined && /^[A-Z]/.test(cell)],
];

/** Headings for a table that has none, if what each column holds is beyond doubt. */
export function guessHeader(sample: string): Header | undefined {
  const {data, meta} = Papa.parse<string[]>(sample, {
    skipEmptyLines: 'greedy',
    preview: SAMPLE_ROWS,
  });
  const width = data[0]?.length ?? 0;
  const rows = data.filter(cells => cells.length === width);
  if (width < MIN_COLUMNS || rows.length * 2 <= data.length) return undefined;

  const headings: string[] = [];
  for (let column = 0; column < width; column++) {
    const cells = rows.map(row => row[column]?.trim() ?? '').filter(Boolean);
    const fitting = CONTENTS.find(
      ([heading, fits]) =>
        !headings.includes(heading) && cells.every(cell => fits(cell, headings.at(-1))),
    );
    if (!fitting) return undefined;
    headings.push(cells.length > 0 ? fitting[0] : '');
  }
  // In `Opt,DOM,4`, the 4 may be a count or a collector number.
  if (headings.includes('Number') && !headings.includes('Quantity')) return undefined;
  return headerOf({headings, delimiter: meta.delimiter, line: 0, end: 0});
}
