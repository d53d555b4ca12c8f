import {countLineEnds} from '@deckbuilder/core/formats/csvRecords';
import Papa from 'papaparse';

const NAME_COLUMN = /^(?:card)?(?:name)?$/;
const SALT_COLUMN = /^(?:edhrec)?salt(?:iness|score)?$/;
const NUMBER = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const DELIMITERS = [',', ';', '\t', '|'];
/** A title or a few notes may stand above the header. */
const HEADER_WITHIN_LINES = 20;

function findHeader(lines: string[]) {
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = Papa.parse<string[]>(line, {delimiter}).data[0] ?? [];
      const titles = cells.map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
      const name = titles.findIndex(title => title && NAME_COLUMN.test(title));
      const salt = titles.findIndex(title => SALT_COLUMN.test(title));
      if (name >= 0 && salt >= 0)
        return {line: index + 1, delimiter, name, salt, width: cells.length};
    }
  }
  throw new Error('no header with a "name" and a "salt" column.');
}

/** Hands over each rating of a CSV table. An empty salt cell means that the card was not surveyed. */
export function readSaltTable(
  raw: string,
  at: {line: number},
  take: (name: string, salt: number) => void,
) {
  const text = raw.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(text.split('\n', HEADER_WITHIN_LINES));
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({data: cells, errors: [error], meta}) {
      if (at.line > header.line) {
        const [name = '', salt = ''] = [cells[header.name]?.trim(), cells[header.salt]?.trim()];
        if (error) throw new Error(`${error.message}.`);
        if (cells.slice(header.width).some(cell => cell.trim())) {
          throw new Error(
            `more cells than the header has. Put quotes around a cell that holds "${header.delimiter}".`,
          );
        }
        if (name && cells.length <= header.salt) throw new Error(`no salt cell for ${name}.`);
        if (salt && !NUMBER.test(salt))
          throw new Error(`the salt of ${name} is "${salt}", not a number.`);
        if (salt) take(name, Number(salt.replace(',', '.')));
      }
      at.line += countLineEnds(text, start, meta.cursor);
      start = meta.cursor;
    },
  });
}
