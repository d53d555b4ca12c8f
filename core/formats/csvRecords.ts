import Papa from 'papaparse';
import type {Pacer} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import type {Header} from './columns';

/** Parsed in one go. A quoted cell that runs on for longer has lost its closing quote. */
const SLICE_LENGTH = 32_000;
const MAX_BROKEN_ROWS = 200;

interface Parsed {
  data: string[][];
  errors: Papa.ParseError[];
  meta: {cursor: number};
}

export interface RecordSink {
  take(cells: string[], line: number): void;
  reject(text: string, line: number): void;
}

export function countLineEnds(text: string, from = 0, to = text.length): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1))
    count++;
  return count;
}

const endOfLine = (text: string, from: number) => text.indexOf('\n', from) + 1 || text.length;

/**
 * Hands over each record with its line, a slice at a time. A stray quote costs only its own line:
 * parsing starts afresh on the next, where a parser left to itself would swallow what follows.
 */
export async function eachRecord(text: string, header: Header, pacer: Pacer, sink: RecordSink) {
  const parser = new Papa.Parser({delimiter: header.delimiter, newline: '\n'});
  let start = header.end;
  let line = header.line + 1;
  let brokenRows = 0;
  while (start < text.length) {
    const end = endOfLine(text, start + SLICE_LENGTH);
    const slice = end < text.length ? text.slice(start, end) : `${text.slice(start)}\n`;
    const {data, errors, meta}: Parsed = parser.parse(slice, 0, true);
    const records = data.slice(0, errors[0]?.row);
    const isOneLineEach = countLineEnds(slice, 0, meta.cursor) === records.length;
    const firstLine = line;
    for (const cells of records) {
      sink.take(cells, line);
      line += isOneLineEach ? 1 : 1 + countLineEnds(cells.join(''));
    }

    if (errors.length === 0 && records.length > 0) {
      start += meta.cursor;
    } else {
      if (++brokenRows > MAX_BROKEN_ROWS) {
        const message = `Many rows have a stray quote mark, such as line ${line}.`;
        throw new Refusal('brokenQuotes', message, {line});
      }
      for (let passed = firstLine; passed < line; passed++) start = endOfLine(text, start);
      const next = endOfLine(text, start);
      sink.reject(text.slice(start, next).trim(), line++);
      start = next;
    }
    await pacer.rest();
  }
}
