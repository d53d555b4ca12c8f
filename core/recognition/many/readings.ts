import {readFooter} from '../footer';
import {type Box, holds} from '../geometry';
import type {Lexicon} from '../lexicon';
import {readOneCard} from '../oneCard';
import type {PictureOcr} from '../pictureOcr';
import {hasCodes, NO_FOOTER, type Reading, type TitlePlace} from '../reading';
import {readingOf, type Title} from '../title';
import {completed} from './cutShort';
import {boxOf, isIn, PICTURE, readsAlike, TITLE_START, WHOLE_CARD, type Zone} from './places';
import {barContrast} from './surroundings';
import type {Table} from './table';
import {type FoundTitle, LEAST_BAR_CONTRAST} from './titleRules';

/** On a narrower card the collector line is under 6 pixels high. */
const LEAST_FOOTER_WIDTH_PX = 280;
const AROUND_CARD: Zone = {left: -0.3, right: 1.1, top: -0.3, bottom: 1.55};
/** A card whose title starts here lies on the collector line. */
const OVER_FOOTER: Zone = {left: -0.75, right: 0.25, top: 0.04, bottom: 1.25};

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
  const showsFooter = (place: TitlePlace) =>
    place.cardWidth >= LEAST_FOOTER_WIDTH_PX &&
    !titles.some(other => readsAlike(place, other.place) && isIn(OVER_FOOTER, place, other.place));
  const footerOf = (title: Title) =>
    showsFooter(title.place) ? readFooter(ocr, lexicon, table.cornerOf(title)) : NO_FOOTER;

  /** The single-card reader finds the corner by the card's edges, where the text alone fails. */
  async function readAlone(heading: Title): Promise<Reading | undefined> {
    const footer = await footerOf(heading);
    if (hasCodes(footer)) return readingOf({...heading, names: []}, false, footer);
    const reading = await readOneCard(ocr.within(boxOf(AROUND_CARD, heading.place)), lexicon, true);
    const isHere = reading && isIn(TITLE_START, heading.place, reading.place);
    return isHere && (reading.nameSure || hasCodes(reading)) ? reading : undefined;
  }

  const seenWhole = new Set(titles.filter(title => title.clear).map(title => title.names[0]!.name));
  const headings = table.reads.filter(
    ({kind, text, place}) =>
      kind === 'heading' &&
      /^[A-Z][a-z]/.test(text) &&
      showsFooter(place) &&
      !table.lines.some(line => line.length > 5 * line.height && isIn(PICTURE, place, line)),
  );
  const readings: Reading[] = [];
  const count = titles.length + headings.length;

  for (const [at, title] of titles.entries()) {
    const {names, nameSure} = namesOf(title, [expected, seenWhole]);
    const footer = await footerOf(title);
    if (names.length > 0 || hasCodes(footer))
      readings.push(readingOf({...title, names}, nameSure, footer));
    await onCard((at + 1) / count);
  }
  const tried: Box[] = [];
  // A title in another language is no known name, but its collector line tells the card.
  for (const [at, heading] of headings.entries()) {
    const isTaken = readings.some(({place}) => isIn(WHOLE_CARD, place, heading.line));
    const isTried = tried.some(line => holds(line, heading.line) || holds(heading.line, line));
    if (!isTaken && !isTried && (await barContrast(ocr, heading.line)) >= LEAST_BAR_CONTRAST) {
      tried.push(heading.line);
      const reading = await readAlone(heading);
      if (reading) readings.push(reading);
    }
    await onCard((titles.length + at + 1) / count);
  }
  return readings;
}
