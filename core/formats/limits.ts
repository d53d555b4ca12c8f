import {cardRefSchema} from '../cards/cardRef';
import {MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY} from '../collection/entry';
import {Refusal} from '../shared/refusal';
import {type ImportRow, type Problem, problemAt, type Reading} from './reading';

export const MAX_IMPORT_MEGABYTES = 50;
const MAX_IMPORT_ROWS = 250_000;
/** A backup also holds card data, about 1.2 kB for each printing. */
export const MAX_BACKUP_MEGABYTES = 300;

export function checkFileSize(bytes: number, megabytes: number) {
  if (bytes <= megabytes * 1024 * 1024) return;
  throw new Refusal('fileTooLarge', `The file is larger than ${megabytes} MB.`, {megabytes});
}

/** Counts the lines that hold something, which is quick enough to do before any parsing. */
export function checkRowCount(text: string, from: number) {
  const limit = MAX_IMPORT_ROWS;
  if (text.length - from <= limit) return;
  let rows = 0;
  for (let start = from; start < text.length;) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    if (end - start > '\r\n'.length && ++rows > limit) {
      throw new Refusal('tooManyRows', `The file has more than ${limit} rows.`, {limit});
    }
    start = end;
  }
}

const longest = (text: {maxLength: number | null}) => text.maxLength ?? Infinity;
const {name, setCode, collectorNumber} = cardRefSchema.shape;
const MAX_NAME = longest(name);
const MAX_SET = longest(setCode);
const MAX_NUMBER = longest(collectorNumber);

/** Whether the store would refuse one of the row's texts. */
const isTooLong = (row: ImportRow) =>
  row.name.length > MAX_NAME ||
  row.setCode.length > MAX_SET ||
  (row.setName?.length ?? 0) > MAX_SET ||
  row.collectorNumber.length > MAX_NUMBER ||
  row.location.length > MAX_LOCATION_LENGTH ||
  row.notes.length > MAX_NOTES_LENGTH;

/** An unread count is NaN. */
function faultOf(row: ImportRow): Problem['cause'] | undefined {
  if (row.quantity === 0) return 'noCopies';
  if (!(row.quantity <= MAX_QUANTITY)) return 'badQuantity';
  return isTooLong(row) ? 'tooLong' : undefined;
}

/** Adds a row to the reading, or else the reason why it cannot be stored. */
export function admitRow({rows, problems}: Reading, row: ImportRow, writtenCount: string): boolean {
  const fault = faultOf(row);
  if (!fault) rows.push(row);
  else
    problems.push(
      problemAt(row.line, fault, row.name, fault === 'badQuantity' ? writtenCount : ''),
    );
  return !fault;
}
