import {ensure} from '../shared/collections';
import type {Header} from './columns';
import {type ImportRow, problemAt, type Reading} from './reading';
import {isUnreadable, type TwoReadings, TwoWayColumn} from './twoWayColumn';
import {addNote, isBlank} from './vocabulary';
import {readAmount, readCurrency} from './writtenAmount';
import {readDay, withoutTime} from './writtenDay';

const MANA_COST = /^(?:\{\w|[\dX]?[WUBRG]{1,5}$)/;

interface Cell<T> {
  readings: TwoReadings<T>;
  rows: ImportRow[];
}

/** What was paid and when. How a file writes amounts and dates shows only once all of it is read. */
export class PurchaseColumns {
  private readonly costs = new Map<string, Cell<number> & {text: string; sign: string}>();
  private readonly days = new Map<string, Cell<string> & {text: string}>();
  private readonly pricedTogether = new Map<ImportRow, number>();

  constructor(
    private readonly header: Header,
    private readonly reading: Reading,
  ) {}

  /** `currency` is the cell that may say which one the cost is in. The cost is for `copies` copies. */
  take(row: ImportRow, cost: string, currency: string, date: string, copies = 1) {
    if (copies > 1) this.pricedTogether.set(row, copies);
    if (cost) {
      const read = () => {
        const {cents, sign} = readAmount(cost);
        const stated = readCurrency(currency) ? currency : currency.replace(/[\d\s.,]/g, '');
        // `$` alone may be any dollar.
        const isVague = !sign || (sign === '$' && stated);
        return {text: cost, readings: cents, sign: isVague ? stated : sign, rows: []};
      };
      ensure(this.costs, currency ? `${cost}\t${currency}` : cost, read).rows.push(row);
    }
    if (date) {
      const text = withoutTime(date);
      ensure(this.days, text, () => ({text, readings: readDay(text), rows: []})).rows.push(row);
    }
  }

  finish() {
    const {app, columns, currency} = this.header;
    // A column headed "Cost" may hold mana costs.
    if ([...this.costs.keys()].some(text => MANA_COST.test(text))) {
      this.costs.clear();
      this.reading.unusedColumns.push(this.header.headings[columns.cost] ?? '');
    }
    this.settle(this.costs, 'Cost', (row, cents, {text, sign}) => {
      if (cents === 0 && app?.writesZeroForNoCost) return;
      const costCurrency = sign ? readCurrency(sign) : currency;
      if (sign && !costCurrency) {
        const amount = text.includes(sign) ? text : `${text} ${sign}`;
        this.reading.problems.push(problemAt(row.line, 'otherCurrency', row.name, amount));
        addNote(row, `${this.header.headings[columns.cost]?.trim()}: ${amount}`);
      } else {
        row.cost = Math.round(cents / (this.pricedTogether.get(row) ?? 1));
        row.costCurrency = costCurrency;
      }
    });
    this.settle(this.days, 'Date', (row, day) => (row.acquired = day));
  }

  private settle<T, Written extends Cell<T> & {text: string}>(
    written: Map<string, Written & Cell<T>>,
    kind: 'Cost' | 'Date',
    apply: (row: ImportRow, value: T, cell: Written) => void,
  ) {
    const cells = [...written.values()].filter(({text}) => !isBlank(text));
    const column = new TwoWayColumn<T>();
    for (const {readings} of cells) column.observe(readings);
    for (const cell of cells) {
      const value = column.meaningOf(cell.readings);
      const cause = `${isUnreadable(cell.readings) ? 'bad' : 'ambiguous'}${kind}` as const;
      for (const row of cell.rows) {
        if (value !== undefined) apply(row, value, cell);
        else this.reading.problems.push(problemAt(row.line, cause, row.name, cell.text));
      }
    }
  }
}
