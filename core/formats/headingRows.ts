import Papa from 'papaparse';

/** One way to read a line as a table's headings. */
export interface HeadingRow {
  headings: string[];
  delimiter: string;
  line: number;
  /** Where the next line starts in the text. */
  end: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down, in lines that hold something, the headings may stand. */
const MAX_PREAMBLE_LINES = 20;
const MAX_PREAMBLE_LENGTH = 20_000;

/** Each line that may hold the headings, since titles may stand above them, split at each separator. */
export function* headingRows(text: string): Generator<HeadingRow> {
  let end = 0;
  let tried = 0;
  for (const [index, content] of text.slice(0, MAX_PREAMBLE_LENGTH).split('\n').entries()) {
    end += content.length + 1;
    if (!/\w/.test(content)) continue;
    for (const delimiter of DELIMITERS.filter(mark => mark === ',' || content.includes(mark))) {
      const [headings = []] = Papa.parse<string[]>(content.trimEnd(), {
        delimiter,
        newline: '\n',
      }).data;
      yield {headings, delimiter, line: index + 1, end};
    }
    if (++tried === MAX_PREAMBLE_LINES) return;
  }
}
