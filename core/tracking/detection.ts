import {sameCard} from '../recognition/combine';
import {moved} from '../recognition/geometry';
import {type Guess, LEGIBLE, type Reading} from '../recognition/reading';
import {showsCardOutline} from './cardOutline';
import type {FrameSignature} from './frameSignature';
import type {Track} from './frameTracker';
import {CARD_SHAPE, type Size} from './guide';

/** Where a title's first letter is, in card widths from the card's top left corner. */
const TITLE_START_WIDTHS = {x: 0.09, y: 0.1};
const LIKELY_NAME_CONFIDENCE = 0.3;
const GRID_POINTS = 10;
/** With less of it in the guide, a card is on its way in or out. */
const WHOLE_SHARE = 0.8;
/** Two cards that are each laid in the guide lie closer together than this share of it. */
const MOVED_SHARE = 0.15;

/** Two copies on one pile differ in size by less than this. */
const RESIZED_RATIO = 1.15;

/** A card that was read during a track, and the frame that it was read from. */
export interface Detection {
  track: Track;
  reading: Reading;
  view: FrameSignature;
  /** Of the picture that the reading's `place` refers to. */
  size: Size;
  isBlurred: boolean;
}

const isLegible = ([best]: Guess[]) => (best?.confidence ?? 0) >= LEGIBLE;

const hasLegibleCodes = ({setCodes, numbers}: Reading) => isLegible(setCodes) && isLegible(numbers);

export const isComplete = (reading: Reading) => reading.nameSure && hasLegibleCodes(reading);

/** Otherwise what was taken for the title may be any text of the card. */
const isIdentified = (reading: Reading) => reading.nameSure || hasLegibleCodes(reading);

const hasLikelyName = ({names}: Reading) => (names[0]?.confidence ?? 0) >= LIKELY_NAME_CONFIDENCE;

function shareInGuide({reading: {place}, size}: Detection): number {
  let inside = 0;
  for (let point = 0; point < GRID_POINTS ** 2; point++) {
    const across = ((point % GRID_POINTS) + 0.5) / GRID_POINTS;
    const down = (Math.floor(point / GRID_POINTS) + 0.5) / GRID_POINTS / CARD_SHAPE;
    const {x, y} = moved(
      place,
      (across - TITLE_START_WIDTHS.x) * place.cardWidth,
      (down - TITLE_START_WIDTHS.y) * place.cardWidth,
    );
    if (x >= 0 && y >= 0 && x <= size.width && y <= size.height) inside++;
  }
  return inside / GRID_POINTS ** 2;
}

export const isWhole = (detection: Detection) =>
  shareInGuide(detection) >= WHOLE_SHARE &&
  (isIdentified(detection.reading) || showsCardOutline(detection.view));

export function hasMoved(
  {reading: {place: from}, size}: Detection,
  {reading: {place: to}}: Detection,
) {
  return Math.hypot((to.x - from.x) / size.width, (to.y - from.y) / size.height) >= MOVED_SHARE;
}

export const hasReceded = (
  {reading: {place: from}}: Detection,
  {reading: {place: to}}: Detection,
) => from.cardWidth >= RESIZED_RATIO * to.cardWidth;

/** Whether `part` can be what showed of the `other` card from another place. */
export function isPartOf(part: Detection, other: Detection): boolean {
  const {reading} = part;
  if (!isIdentified(reading)) return !hasLikelyName(reading) || hasMoved(part, other);
  // A title that the guide cuts short can spell another name.
  const isCutShort = other.reading.title.includes(reading.title.slice(1, -1));
  return (
    hasMoved(part, other) && (sameCard(reading, other.reading) || (reading.nameSure && isCutShort))
  );
}

/** Whether `reading` tells more about a card than an `earlier` one of it. */
export function isBetter(reading: Reading, earlier: Reading): boolean {
  const rankOf = (each: Reading) => Number(isIdentified(each)) + Number(isComplete(each));
  const isLonger = !sameCard(reading, earlier) && reading.title.length > earlier.title.length;
  return rankOf(reading) > rankOf(earlier) || (reading.nameSure && isLonger);
}
