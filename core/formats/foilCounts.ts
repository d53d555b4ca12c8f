import {sumBy} from 'es-toolkit/math';
import type {Header} from './columns';
import {type ImportRow, problemAt, type Reading} from './reading';
import {wordKey} from './vocabulary';

/**
 * A table that counts foils in a column of their own. Its other count is either of the plain
 * copies or of all copies, which its heading or a row with more foils than that count shows.
 */
export class FoilCounts {
  private readonly counts: {row: ImportRow; foilRows: ImportRow[]; foils: number}[] = [];

  constructor(
    private readonly header: Header,
    private readonly reading: Reading,
  ) {}

  take(row: ImportRow, foilRows: ImportRow[]) {
    this.counts.push({row, foilRows, foils: sumBy(foilRows, ({quantity}) => quantity)});
  }

  finish() {
    const {headings, columns} = this.header;
    const heading = wordKey(headings[columns.quantity] ?? '');
    const isOfPlainCopies =
      /^(?:reg|nonfoil)/.test(heading) || this.counts.some(({row, foils}) => foils > row.quantity);
    if (this.counts.length === 0 || isOfPlainCopies) return;

    const isCertain = heading.startsWith('total') || columns.etchedQuantity >= 0;
    for (const {row, foilRows, foils} of this.counts) {
      if (!isCertain) {
        this.reading.problems.push(problemAt(row.line, 'foilsIncluded', row.name, `${foils}`));
      }
      row.quantity -= foils;
      let offered = row.tradeQuantity;
      for (const part of [row, ...foilRows]) {
        part.tradeQuantity = Math.min(offered, part.quantity);
        offered -= part.tradeQuantity;
      }
    }
    this.reading.rows = this.reading.rows.filter(row => row.quantity > 0);
  }
}
