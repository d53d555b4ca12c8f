import {readFooter} from '../footer';
import {type Box, holds, type Point} from '../geometry';
import {cardRegions, isInParagraph} from '../layout';
import type {Lexicon} from '../lexicon';
import {readOneCard} from '../oneCard';
import type {PictureOcr} from '../pictureOcr';
import {hasCodes, type Reading} from '../reading';
import {readingOf} from '../title';
import {boxOf, isIn, PICTURE, WHOLE_CARD, type Zone} from './places';
import {barContrast} from './surroundings';
import type {Table} from './table';
import {areHalves, LEAST_BAR_CONTRAST} from './titleRules';
import {isInSentenceCase, isMention} from './wording';

const AROUND_CARD: Zone = {left: -0.3, right: 1.1, top: -0.3, bottom: 1.55};
const TALLEST_RULES_WIDTHS = 0.075;
const MOST_PARAGRAPHS = 6;
/** A name that is not certain is still worth offering from this confidence up. */
const LIKELY_NAME = 0.9;

/** Text that belongs to no card so far, and the region that would hold its card. */
interface Leftover {
  at: Point;
  region: Box;
  /** A quicker way than a search of the region. */
  shortcut?(): Promise<Reading | undefined>;
}

/** The single-card reader offers its best guess, which here may be a line of some card's rules. */
function isCredible(reading: Reading): boolean {
  const {names, nameSure, title} = reading;
  const [best] = names;
  if (hasCodes(reading)) return true;
  if (!best || isInSentenceCase(title, best.text) || isMention(title, best.text)) return false;
  return nameSure || (best.confidence >= LIKELY_NAME && best.text.includes(' '));
}

/**
 * Hands what no title accounts for to the reader of single cards: titles in other languages, which
 * only the collector line can name, and the type lines and rules of cards whose title was not read.
 */
export async function readLeftovers(
  table: Table,
  ocr: PictureOcr,
  lexicon: Lexicon,
  found: readonly Reading[],
  onStep: (share: number) => Promise<void>,
): Promise<Reading[]> {
  const places = found.map(({place}) => place);
  const isTaken = (point: Point) => places.some(place => isIn(WHOLE_CARD, place, point));
  const leftovers: Leftover[] = [];

  for (const heading of table.reads) {
    const {kind, text, place, line} = heading;
    const isTitleLike =
      kind === 'heading' &&
      /^[A-Z][a-z]/.test(text) &&
      table.showsFooter(place) &&
      !isTaken(line) &&
      !(place.cardWidth < 0.7 * table.cardWidth) &&
      !table.lines.some(other => other.length > 5 * other.height && isIn(PICTURE, place, other));
    if (!isTitleLike || (await barContrast(ocr, line)) < LEAST_BAR_CONTRAST) continue;
    leftovers.push({
      at: place,
      region: boxOf(AROUND_CARD, place),
      async shortcut() {
        const footer = await readFooter(ocr, lexicon, table.cornerOf(heading));
        return hasCodes(footer) ? readingOf({...heading, names: []}, false, footer) : undefined;
      },
    });
  }
  if (!table.isDeck) {
    for (const place of table.missingTitles)
      leftovers.push({at: place, region: boxOf(AROUND_CARD, place)});
    const rules = table.lines.filter(
      line =>
        line.length > 8 * line.height &&
        !(line.height > TALLEST_RULES_WIDTHS * table.cardWidth) &&
        !places.some(place => isIn(AROUND_CARD, place, line)) &&
        isInParagraph(line, table.lines),
    );
    for (const region of cardRegions(rules, MOST_PARAGRAPHS)) leftovers.push({at: region, region});
  }

  const readings: Reading[] = [];
  const namedOf = ({names, place}: Reading) => ({...names[0], place});
  const isOtherHalf = (reading: Reading) =>
    [...found, ...readings].some(other => areHalves(namedOf(other), namedOf(reading)));
  const searched: Box[] = [];
  for (const [step, {at, region, shortcut}] of leftovers.entries()) {
    const isSearched = searched.some(({length, height, ...middle}) =>
      holds({...middle, length: 0.7 * length, height: 0.8 * height}, at),
    );
    if (isTaken(at) || isSearched) continue;
    searched.push(region);
    const reading = (await shortcut?.()) ?? (await readOneCard(ocr.within(region), lexicon, true));
    if (reading && !isTaken(reading.place) && isCredible(reading) && !isOtherHalf(reading)) {
      readings.push(reading);
      places.push(reading.place);
    }
    await onStep((step + 1) / leftovers.length);
  }
  return readings;
}
