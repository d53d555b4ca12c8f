import Papa from 'papaparse';
import {SCRYFALL_ID} from '../cards/cardQuery';
import type {Pacer} from '../shared/pace';
import {type Header, usedColumns} from './columns';
import {eachRecord, type RecordSink} from './csvRecords';
import {FoilCounts} from './foilCounts';
import {admitRow} from './limits';
import {applyPackedTraits, isPacked} from './packedTraits';
import {PurchaseColumns} from './purchases';
import {type ImportRow, OWN_APP, type Problem, problemAt, type Reading} from './reading';
import {unguardText} from './spreadsheetText';
import {
  addNote,
  readCardName,
  readCondition,
  readCount,
  readFinish,
  readFlag,
  readLanguage,
  readSection,
  REMARKS,
  wordKey,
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

const PLAYSET = 4;

class TableReader implements RecordSink {
  private readonly isOwn: boolean;
  private readonly count = remembering(readCount);
  private readonly finish = remembering(text => (isPacked(text) ? undefined : readFinish(text)));
  private readonly flag = remembering(readFlag);
  private readonly section = remembering(text => (text ? readSection(text) : 'main'));
  private readonly condition;
  private readonly language;
  private readonly purchases;
  private readonly foilCounts;

  constructor(
    private readonly header: Header,
    private readonly reading: Reading,
  ) {
    const {hasSevenGrades = false, numbered} = header.app ?? {};
    const spelled = (text: string, words?: string[]) => words?.[Number(text) - 1] ?? text;
    this.condition = remembering(text =>
      readCondition(spelled(text, numbered?.conditions), hasSevenGrades),
    );
    this.language = remembering(text => readLanguage(spelled(text, numbered?.languages)));
    this.purchases = new PurchaseColumns(header, reading);
    this.foilCounts = new FoilCounts(header, reading);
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
      row.cardmarketId ||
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

  complete() {
    this.purchases.finish();
    this.foilCounts.finish();
  }

  private cardOf(cells: string[], line: number): ImportRow {
    const at = this.header.columns;
    const id = textAt(cells, at.scryfallId);
    return {
      line,
      scryfallId: id && SCRYFALL_ID.test(id) ? id.toLowerCase() : null,
      name: this.isOwn ? textAt(cells, at.name) : readCardName(textAt(cells, at.name)),
      setCode: textAt(cells, at.setCode),
      setName: textAt(cells, at.setName),
      collectorNumber: textAt(cells, at.collectorNumber),
      mtgoId: idAt(cells, at.mtgoId),
      tcgplayerId: idAt(cells, at.tcgplayerId),
      cardmarketId: idAt(cells, at.cardmarketId),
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
  private unknown(row: ImportRow, column: number, text: string): undefined {
    const note = `${this.header.headings[column]?.trim()}: ${text}`;
    this.reading.problems.push(problemAt(row.line, 'unknownWord', row.name, note));
    addNote(row, note);
  }

  private word<T>(row: ImportRow, cells: string[], column: number, read: (cell?: string) => T) {
    if (column < 0) return undefined;
    return read(cells[column]) ?? this.unknown(row, column, textAt(cells, column));
  }

  private unpack(row: ImportRow, cells: string[], column: number) {
    const text = textAt(cells, column);
    const left = text ? applyPackedTraits(row, text, this.header.app?.hasSevenGrades) : [];
    if (left.length > 0) this.unknown(row, column, left.join(', '));
  }

  private describe(row: ImportRow, cells: string[]) {
    const at = this.header.columns;
    const finish = this.finish(cellAt(cells, at.finish));
    const condition = this.condition(cellAt(cells, at.condition));
    row.finish = finish ?? 'plain';
    row.condition = condition ?? 'NM';
    row.language = this.word(row, cells, at.language, this.language) ?? 'en';
    row.proxy = this.word(row, cells, at.proxy, this.flag) ?? false;
    if (!finish) this.unpack(row, cells, at.finish);
    if (!condition) this.unpack(row, cells, at.condition);
    if (at.traits >= 0) this.unpack(row, cells, at.traits);
    for (const [column, note] of this.header.remarks) {
      const flag = this.flag(cells[column]);
      if (flag === false) continue;
      const text = textAt(cells, column);
      addNote(row, flag || REMARKS.has(wordKey(text)) ? note : `${note}: ${text}`);
    }
    row.section = this.word(row, cells, at.section, this.section) ?? 'main';
    if (at.sideboarded >= 0 && this.flag(cells[at.sideboarded])) row.section = 'sideboard';
    if (row.name.endsWith(')') && !this.isOwn && ETCHED_TAG.test(row.name)) row.finish = 'etched';
    if (this.word(row, cells, at.tradeable, this.flag)) row.tradeQuantity = row.quantity;
    else if (at.tradeQuantity >= 0) {
      row.tradeQuantity = Math.min(this.count(cells[at.tradeQuantity]) ?? 0, row.quantity);
    }
    const tags = textAt(cells, at.tags);
    if (tags) addNote(row, tags);
  }

  private copiesAt(cells: string[], column: number, whenBlank = 0) {
    const written = textAt(cells, column);
    return written ? (this.count(written) ?? NaN) : whenBlank;
  }

  /** Cardmarket counts and prices a playset as one item. */
  private copiesPerItem(cells: string[]) {
    const {playset} = this.header.columns;
    return playset >= 0 && this.flag(cells[playset]) ? PLAYSET : 1;
  }

  private addCopies(row: ImportRow, cells: string[]) {
    const at = this.header.columns;
    const foils = this.copiesAt(cells, at.foilQuantity);
    const etched = this.copiesAt(cells, at.etchedQuantity);
    const hasFoils = foils !== 0 || etched !== 0;
    row.quantity = this.copiesAt(cells, at.quantity, hasFoils ? 0 : 1);
    row.quantity *= this.copiesPerItem(cells);
    if (at.quantity >= 0 && !hasFoils && !textAt(cells, at.quantity)) {
      this.reading.problems.push(problemAt(row.line, 'blankQuantity', row.name));
    }
    this.describe(row, cells);
    if (row.quantity !== 0 || !hasFoils) this.admit(row, cells, at.quantity);
    if (!hasFoils) return;
    const foilRows: ImportRow[] = [];
    for (const [finish, quantity, column] of [
      ['foil', foils, at.foilQuantity],
      ['etched', etched, at.etchedQuantity],
    ] as const) {
      if (quantity === 0) continue;
      const foilRow = {...row, quantity, finish, tradeQuantity: 0};
      if (this.admit(foilRow, cells, column)) foilRows.push(foilRow);
    }
    this.foilCounts.take(row, foilRows);
  }

  private admit(row: ImportRow, cells: string[], quantityColumn: number) {
    if (!admitRow(this.reading, row, textAt(cells, quantityColumn))) return false;
    const {cost, costCurrency, acquired} = this.header.columns;
    if (cost < 0 && acquired < 0) return true;
    this.purchases.take(
      row,
      textAt(cells, cost),
      textAt(cells, costCurrency),
      textAt(cells, acquired),
      this.copiesPerItem(cells),
    );
    return true;
  }
}

/** Sorting a sheet can carry its headings down among the cards. */
function cardsAbove(text: string, {line, delimiter, columns}: Header): Problem[] {
  return text.split('\n', Math.max(line - 1, 0)).flatMap((content, at) => {
    const [cells = []] = Papa.parse<string[]>(content.trim(), {delimiter}).data;
    const name = textAt(cells, columns.name);
    const isCard = name && readCount(textAt(cells, columns.quantity));
    return isCard ? problemAt(at + 1, 'aboveHeadings', name) : [];
  });
}

export async function readTable(text: string, header: Header, pacer: Pacer): Promise<Reading> {
  const used = usedColumns(header);
  const reading: Reading = {
    app: header.app?.name,
    kind: header.columns.section >= 0 ? 'deck' : 'collection',
    rows: [],
    problems: cardsAbove(text, header),
    unusedColumns: header.headings.filter((heading, at) => heading.trim() && !used.includes(at)),
  };
  const reader = new TableReader(header, reading);
  await eachRecord(text, header, pacer, reader);
  reader.complete();
  if (reading.rows.some(row => row.section !== 'main')) reading.kind = 'deck';
  return reading;
}
