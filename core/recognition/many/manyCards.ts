import type {Lexicon} from '../lexicon';
import {NameIndex} from '../nameIndex';
import type {PictureOcr} from '../pictureOcr';
import type {Reading} from '../reading';
import {readLeftovers} from './leftovers';
import {LineReader} from './lineReader';
import {readsAlike} from './places';
import {readingsOn} from './readings';
import {secondLooks} from './secondLook';
import {
  CARD_WIDTH_PX,
  DECK_CARD_WIDTH_PX,
  firstView,
  narrowedTo,
  probeView,
  surveyLines,
  type View,
  viewOfCards,
} from './survey';
import {Table} from './table';

/** A 12 megapixel photo whole, which shows the collector lines of about 30 cards. */
export const MANY_LONG_SIDE_PX = 4096;

export interface ManyOptions {
  /**
   * Full names of cards that should be in the photo, such as a deck's list. They only choose among
   * the names that a title cut short could be, and never make a card sure.
   */
  expected?: readonly string[];
}

/** Gets the share of the work that is done, from 0 to 1. Answering false stops the work. */
export type OnProgress = (share: number) => boolean | Promise<boolean>;

/** Each stage's usual part of the time, as the shares at which it starts and ends. */
const STAGES = {
  first: [0, 0.05],
  closer: [0.05, 0.55],
  closest: [0.55, 0.85],
  secondLooks: [0.85, 0.9],
  footers: [0.9, 0.96],
  leftovers: [0.96, 1],
} as const;
const LEAST_STEP_SHARE = 0.01;
/** A search is repeated only for this much more zoom. */
const WORTH_ZOOMING = 1.3;

class Stopped extends Error {}

/** Reads every card of a fan, a spread, a binder page or a deck. Empty if it is stopped. */
export async function readManyCards(
  ocr: PictureOcr,
  lexicon: Lexicon,
  {expected = []}: ManyOptions = {},
  onProgress: OnProgress = () => true,
): Promise<Reading[]> {
  const table = new Table(ocr, new LineReader(ocr, lexicon.names, new NameIndex(expected)));
  let reported = 0;
  const reporter = (stage: keyof typeof STAGES) => async (part: number) => {
    const [from, to] = STAGES[stage];
    const share = from + (to - from) * part;
    if (share < reported + LEAST_STEP_SHARE) return;
    if (!(await onProgress((reported = share)))) throw new Stopped();
  };

  async function search(view: View, stage: keyof typeof STAGES) {
    const report = reporter(stage);
    const lines = await surveyLines(ocr, view, part => report(part / 2));
    await table.readLines(lines, part => report((1 + part) / 2));
  }

  try {
    let view = firstView(ocr.whole);
    await search(view, 'first');
    const viewAt = (cardWidthPx: number) =>
      viewOfCards(ocr.whole, table.guides, cardWidthPx / table.cardWidth);
    // One large word may be on the playmat or a box, and says nothing of the cards' size.
    const closer =
      table.guides.length > 1 && table.cardWidth ? viewAt(CARD_WIDTH_PX) : await probeView(ocr);
    // The detector does best on upright text.
    const isTurned = !readsAlike(closer.page, view.page);
    if (isTurned || closer.zoom > WORTH_ZOOMING * view.zoom) {
      view = {...closer, zoom: Math.max(closer.zoom, view.zoom)};
      await search(view, 'closer');
    }
    const {isDeck} = table;
    if (isDeck || table.cardWidth * view.zoom * WORTH_ZOOMING < CARD_WIDTH_PX) {
      const closest = viewAt(isDeck ? DECK_CARD_WIDTH_PX : CARD_WIDTH_PX);
      if (isDeck) await search(narrowedTo(closest, table.lines, table.cardWidth), 'closest');
      else if (closest.zoom > view.zoom) await search(closest, 'closest');
    }
    const looks = secondLooks(ocr, table);
    for (const [at, look] of looks.entries()) {
      await look();
      await reporter('secondLooks')((at + 1) / looks.length);
    }
    const readings = await readingsOn(table, ocr, lexicon, new Set(expected), reporter('footers'));
    readings.push(...(await readLeftovers(table, ocr, lexicon, readings, reporter('leftovers'))));
    return readings.sort((a, b) => a.place.y - b.place.y);
  } catch (error) {
    if (error instanceof Stopped) return [];
    throw error;
  }
}
