import {SCRYFALL_ID} from '../cards/cardQuery';
import type {Pacer} from '../shared/pace';
import type {Header} from './columns';
import {eachRecord, type RecordSink} from './csvRecords';
import {admitRow} from './limits';
import {type ImportRow, OWN_APP, problemAt, type Reading} from './reading';
import {unguardText} from './spreadsheetText';
import {
  readCondition,
  readCount,
  readFinish,
  readFlag,
  readLanguage,
  readSection,
} from './vocabulary';

const ETCHED_TAG = /\([^()]*etched[^()]*\)/i;
const TOTAL_ROW = /^(?:grand |sub)?(?:total|sum)s?:?$/i;
const WISH_LIST = /^(?:wish ?)?list$/i;

/** Files repeat a few words thousands of times, so each is worked out once. */
function remembering<T>(read: (text: string) => T): (cell?: string) => T {
  const known = new Map<string, T>();
  const blank = read('');
  return cell => {
    if (!cell) return blank;
    let meaning = known.get(cell);
    if (meaning === undefined) known.set(cell, (meaning = read(cell.trim())));
    return meaning;
  };
}

/** A negative index is slow to look up, and most fields have no column in any one file. */
const cellAt = (cells: string[], column: number) => (column < 0 ? '' : (cells[column] ?? ''));

function textAt(cells: string[], column: number) {
  const cell = column < 0 ? '' : cells[column];
  return cell ? unguardText(cell.trim()) : '';
}

const idAt = (cells: string[], column: number) =>
  column < 0 ? undefined : readCount(textAt(cells, column)) || undefined;

const withNote = (notes: string, note: string) => (notes ? `${notes}\n${note}` : note);

class TableReader implements RecordSink {
  private readonly isOwn: boolean;
  private readonly count = remembering(readCount);
  private readonly finish = remembering(readFinish);
  private readonly flag = remembering(readFlag);
  private readonly language = remembering(readLanguage);
  private readonly section = remembering(text => (text ? readSection(text) : 'main'));
  private readonly condition;

  constructor(
    private readonly header: Header,
    private readonly reading: Reading,
  ) {
    const hasSevenGrades = header.app?.hasSevenGrades ?? false;
    this.condition = remembering(text => readCondition(text, hasSevenGrades));
    this.isOwn = header.app?.name === OWN_APP;
  }

  reject(text: string, line: number) {
    this.reading.problems.push(problemAt(line, 'brokenQuote', '', text));
  }

  take(cells: string[], line: number) {
    const row = this.cardOf(cells, line);
    const isIdentified =
      row.name ||
      row.scryfallId ||
      row.tcgplayerId ||
      row.mtgoId ||
      (row.setCode && row.collectorNumber);
    if (!isIdentified && cells.join('').trim() === '') return;
    const {headings, columns, delimiter} = this.header;
    if (cells.length > headings.length && cells.slice(headings.length).join('').trim()) {
      this.reading.problems.push(problemAt(line, 'extraCells', row.name, cells.join(delimiter)));
    } else if (!isIdentified) {
      this.reading.problems.push(problemAt(line, 'noCard', '', cells.join(delimiter)));
    } else if (
      row.name.length <= 12 &&
      (TOTAL_ROW.test(row.name) || row.name === headings[columns.name])
    ) {
      this.reading.problems.push(problemAt(line, 'notACard', '', row.name));
    } else {
      this.addCopies(row, cells);
    }
  }

  private cardOf(cells: string[], line: number): ImportRow {
    const at = this.header.columns;
    const id = textAt(cells, at.scryfallId);
    return {
      line,
      scryfallId: id && SCRYFALL_ID.test(id) ? id.toLowerCase() : null,
      name: textAt(cells, at.name),
      setCode: textAt(cells, at.setCode),
      setName: textAt(cells, at.setName),
      collectorNumber: textAt(cells, at.collectorNumber),
      mtgoId: idAt(cells, at.mtgoId),
      tcgplayerId: idAt(cells, at.tcgplayerId),
      quantity: 1,
      finish: 'plain',
      condition: 'NM',
      language: 'en',
      proxy: false,
      tradeQuantity: 0,
      location: textAt(cells, at.location),
      notes: this.isOwn ? unguardText(cellAt(cells, at.notes)) : textAt(cells, at.notes),
      section: 'main',
      isWished: at.listType >= 0 && WISH_LIST.test(textAt(cells, at.listType)),
    };
  }

  /** A word that means nothing to us is reported and kept in the notes. */
  private unknown(row: ImportRow, cells: string[], column: number): undefined {
    const note = `${this.header.headings[column]?.trim()}: ${textAt(cells, column)}`;
    this.reading.problems.push(problemAt(row.line, 'unknownWord', row.name, note));
    row.notes = withNote(row.notes, note);
  }

  private word<T>(row: ImportRow, cells: string[], column: number, read: (cell?: string) => T) {
    return column < 0 ? undefined : (read(cells[column]) ?? this.unknown(row, cells, column));
  }

  private describe(row: ImportRow, cells: string[]) {
    const at = this.header.columns;
    row.finish = this.word(row, cells, at.finish, this.finish) ?? 'plain';
    row.condition = this.word(row, cells, at.condition, this.condition) ?? 'NM';
    row.language = this.word(row, cells, at.language, this.language) ?? 'en';
    row.proxy = this.word(row, cells, at.proxy, this.flag) ?? false;
    row.section = this.word(row, cells, at.section, this.section) ?? 'main';
    if (at.sideboarded >= 0 && this.flag(cells[at.sideboarded])) row.section = 'sideboard';
    if (row.name.endsWith(')') && !this.isOwn && ETCHED_TAG.test(row.name)) row.finish = 'etched';
    if (this.word(row, cells, at.tradeable, this.flag)) row.tradeQuantity = row.quantity;
    else if (at.tradeQuantity >= 0) {
      row.tradeQuantity = Math.min(this.count(cells[at.tradeQuantity]) ?? 0, row.quantity);
    }
    const tags = textAt(cells, at.tags);
    if (tags) row.notes = withNote(row.notes, tags);
  }

  private addCopies(row: ImportRow, cells: string[]) {
    const at = this.header.columns;
    const written = textAt(cells, at.quantity);
    const writtenFoils = textAt(cells, at.foilQuantity);
    const foils = writtenFoils ? (this.count(writtenFoils) ?? NaN) : 0;
    row.quantity = written ? (this.count(written) ?? NaN) : Number(foils === 0);
    if (!written && at.quantity >= 0 && row.quantity > 0) {
      this.reading.problems.push(problemAt(row.line, 'blankQuantity', row.name));
    }
    this.describe(row, cells);
    if (row.quantity !== 0 || foils === 0) admitRow(this.reading, row, written);
    if (foils !== 0) {
      admitRow(
        this.reading,
        {...row, quantity: foils, finish: 'foil', tradeQuantity: 0},
        writtenFoils,
      );
    }
  }
}

export async function readTable(text: string, header: Header, pacer: Pacer): Promise<Reading> {
  const used = Object.values(header.columns);
  const reading: Reading = {
    app: header.app?.name,
    kind: header.columns.section >= 0 ? 'deck' : 'collection',
    rows: [],
    problems: [],
    unusedColumns: header.headings.filter((heading, at) => heading.trim() && !used.includes(at)),
  };
  await eachRecord(text, header, pacer, new TableReader(header, reading));
  if (reading.rows.some(row => row.section !== 'main')) reading.kind = 'deck';
  return reading;
}
