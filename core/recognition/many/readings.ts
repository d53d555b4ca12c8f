import {readFooter} from '../footer';
import type {Lexicon} from '../lexicon';
import type {PictureOcr} from '../pictureOcr';
import {hasCodes, isBlank, NO_FOOTER, type Reading} from '../reading';
import {readingOf} from '../title';
import {completed} from './cutShort';
import type {Table} from './table';
import type {FoundTitle} from './titleRules';

/** If this many show nothing before any is read, the photo is too soft for small print. */
const MOST_BLANK_FOOTERS = 4;

/** The names that a title may stand for. Empty when it is cut too short to tell. */
function namesOf(
  {names, clear, beginning, isPlaceSure}: FoundTitle,
  hints: ReadonlySet<string>[],
): Pick<Reading, 'names' | 'nameSure'> {
  if (!beginning) return {names, nameSure: clear && isPlaceSure};
  const name = completed(beginning, hints);
  const isWhole = clear && beginning.names.length === 1 && name?.name === names[0]!.name;
  if (isWhole) return {names, nameSure: isPlaceSure};
  return {names: name ? [name] : clear ? names : [], nameSure: false};
}

/** Turns the titles on a table into readings, with the collector line of each card that shows it. */
export async function readingsOn(
  table: Table,
  ocr: PictureOcr,
  lexicon: Lexicon,
  expected: ReadonlySet<string>,
  onCard: (share: number) => Promise<void>,
): Promise<Reading[]> {
  const {titles} = table;
  const seenWhole = new Set(titles.filter(title => title.clear).map(title => title.names[0]!.name));
  const readings = [];
  let blanksLeft = MOST_BLANK_FOOTERS;
  for (const [at, title] of titles.entries()) {
    const {names, nameSure} = namesOf(title, [expected, seenWhole]);
    let footer = NO_FOOTER;
    if (blanksLeft > 0 && table.showsFooter(title.place)) {
      footer = await readFooter(ocr, lexicon, table.cornerOf(title), names[0]?.name);
      blanksLeft = isBlank(footer) ? blanksLeft - 1 : Infinity;
    }
    if (names.length > 0 || hasCodes(footer))
      readings.push(readingOf({...title, names}, nameSure, footer));
    await onCard((at + 1) / titles.length);
  }
  return readings;
}
