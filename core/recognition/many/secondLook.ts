import {type Box, facing, type Point, skew, startOf, stretchOf} from '../geometry';
import {type PictureOcr, tilesOf} from '../pictureOcr';
import {proposalsByOutline} from '../titleProposals';
import {boxOf, isIn, TITLE_START, TYPE_LINE, WHOLE_CARD, type Zone} from './places';
import {sideOf} from './survey';
import type {Table} from './table';

type Look = () => Promise<unknown>;

const AROUND_TITLE: Zone = {left: -0.15, right: 0.8, top: -0.18, bottom: 0.18};
const BELOW_PICTURE: Zone = {...WHOLE_CARD, top: TYPE_LINE.top};
/** A card whose middle is here would lie largely on the found one. */
const OVERLAPS_CARD: Zone = {left: -0.35, right: 1.15, top: -0.4, bottom: 1.6};
const CLOSE_UP_PIXELS = 352 * 128;
const TITLE_HEIGHT_WIDTHS = 0.062;
const LONGEST_TITLE_HEIGHTS = 14;
/** Cards narrower than this share of the photo have too short a side for the edge finder. */
const LEAST_OUTLINED_SHARE = 0.14;
/** Wider cards are in a fan, where no outline is whole. */
const MOST_OUTLINED_SHARE = 0.42;

const placesOn = (table: Table) => table.titles.map(title => title.place);

const isOnFoundCard = (table: Table, point: Point) =>
  placesOn(table).some(place => isIn(WHOLE_CARD, place, point));

/** The detector may mark only a part of a pale or blurred title. */
const aroundFragments = (table: Table): Look[] =>
  table.reads.flatMap(({kind, line, text}) => {
    const lacksStart = /^[a-z]{4,}( ?[A-Z].*)?$/.test(text);
    const lacksEnd =
      (kind === 'heading' || kind === 'illegible') &&
      /^[A-Z][a-z]{2}/.test(text) &&
      line.length < 8 * line.height;
    if (!lacksStart && !lacksEnd) return [];
    const start = lacksStart ? -3 * line.height : 0;
    return async () => {
      if (placesOn(table).some(place => isIn(BELOW_PICTURE, place, line))) return;
      await table.readAt(stretchOf(line, start, start + LONGEST_TITLE_HEIGHTS * line.height));
    };
  });

/** A type line with no title above it tells where the title is, and which way up. */
const aboveTypeLines = (ocr: PictureOcr, table: Table): Look[] =>
  table.missingTitles.map(place => async () => {
    const lines = await ocr.findLines(boxOf(AROUND_TITLE, place), CLOSE_UP_PIXELS);
    const line = lines
      .filter(found => Math.abs(skew(place.angle, found.angle)) < 0.2)
      .map(found => facing(found, place.angle))
      .find(found => found.length > 2 * found.height && isIn(TITLE_START, place, startOf(found)));
    if (line) await table.readAt(line);
  });

/** Whether a card could lie in a region beside those that are found, going by a grid of points. */
function hasRoomForCard(table: Table, region: Box): boolean {
  const {cardWidth} = table;
  if (!cardWidth) return true;
  const inner = {
    ...region,
    length: region.length - 0.8 * cardWidth,
    height: region.height - 0.8 * cardWidth,
  };
  return tilesOf(inner, 0, 6).some(
    point => !placesOn(table).some(place => isIn(OVERLAPS_CARD, place, point)),
  );
}

/** A card's edges lead to a title that is too blurred or too turned for the detector. */
function insideOutlines(ocr: PictureOcr, table: Table): Look[] {
  const {whole} = ocr;
  const {cardWidth} = table;
  const share = cardWidth / sideOf(whole);
  if (share < LEAST_OUTLINED_SHARE || share > MOST_OUTLINED_SHARE) return [];
  return [whole, ...tilesOf(whole, 0.5, 3)].map(tile => async () => {
    if (!hasRoomForCard(table, tile)) return;
    for (const proposal of await proposalsByOutline(ocr, tile, 8, 0.55)) {
      const line = await proposal.line();
      const misfit = Math.abs(Math.log(line.height / TITLE_HEIGHT_WIDTHS / cardWidth));
      const isCardSized = !cardWidth || misfit < 0.35;
      if (isCardSized && !isOnFoundCard(table, line)) await table.readAt(line, proposal.corner);
    }
  });
}

/** Closer looks at the places where a card seems to have been missed. */
export const secondLooks = (ocr: PictureOcr, table: Table): Look[] => [
  ...aroundFragments(table),
  ...aboveTypeLines(ocr, table),
  ...insideOutlines(ocr, table),
];
