import {countLineEnds} from '@deckbuilder/core/formats/csvRecords';
import {headingRows} from '@deckbuilder/core/formats/headingRows';
import Papa from 'papaparse';

const NAME_COLUMN = /^(?:card)?(?:name)?$/;
const SALT_COLUMN = /^(?:edhrec)?salt(?:iness|score)?$/;
const NUMBER = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;

function findHeader(text: string) {
  for (const row of headingRows(text)) {
    const titles = row.headings.map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
    const name = titles.findIndex(title => title && NAME_COLUMN.test(title));
    const salt = titles.findIndex(title => SALT_COLUMN.test(title));
    if (name >= 0 && salt >= 0) return {...row, name, salt};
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
  const header = findHeader(text);
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({data: cells, errors: [error], meta}) {
      if (at.line > header.line) {
        const [name = '', salt = ''] = [cells[header.name]?.trim(), cells[header.salt]?.trim()];
        if (error) throw new Error(`${error.message}.`);
        if (cells.slice(header.headings.length).some(cell => cell.trim())) {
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
