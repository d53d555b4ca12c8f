import {median, sumBy} from 'es-toolkit/math';
import {type Box, boxAround, clamp, moved, offsetFrom, type Pose, skew} from '../geometry';
import {type PictureOcr, tilesOf} from '../pictureOcr';

// The detector sees nothing at all of lines under about 10 px high, and its cost grows with the
// area. So a photo is searched at the zoom that gives a card this width, and at no more.
export const CARD_WIDTH_PX = 260;
/** A deck is searched once more, since each search misses a few pale titles, and not the same ones. */
export const DECK_CARD_WIDTH_PX = 350;
const LINE_HEIGHT_PX = 12.3;
/** Specks of art and collector lines, which no title is as low as. */
const LEAST_HEIGHT_PX = 6;

/** Sides of a square with the photo's area, as the detector gets it. */
const FIRST_SIDE_PX = 512;
const PROBE_SIDE_PX = 1800;
const BLIND_SIDE_PX = 1100;
const LONGEST_SIDE_PX = 3200;
const MOST_ZOOM = 2;

const PROBE_WINDOW_PX = 320;
const LINES_TO_MEASURE = 4;
/** Bounds the detector's memory, and the wait between two reports of progress. */
const BAND_PIXELS = 700_000;
const BAND_OVERLAP_PX = 48;

/** The part of a photo to search, turned with its text, and the detector's pixels for each of its own. */
export interface View {
  page: Box;
  zoom: number;
}

export const sideOf = (region: Box) => Math.sqrt(region.length * region.height);

const isLong = (line: Box) => line.length > 4 * line.height;

const QUARTER_TURN = Math.PI / 2;

function turned(region: Box, quarters: number): Box {
  const {length, height} = region;
  const size = quarters % 2 === 0 ? {} : {length: height, height: length};
  return {...region, ...size, angle: region.angle + quarters * QUARTER_TURN};
}

const viewOf = (page: Box, zoom: number): View => ({
  page,
  zoom: Math.min(zoom, MOST_ZOOM, LONGEST_SIDE_PX / sideOf(page)),
});

/** Enough for a fan. */
export const firstView = (whole: Box) => viewOf(whole, FIRST_SIDE_PX / sideOf(whole));

/** The whole photo, turned by quarters so that most of the lines that were read are upright. */
export function viewOfCards(whole: Box, lines: readonly Pose[], zoom: number): View {
  const angle = Math.atan2(
    sumBy(lines, line => Math.sin(line.angle)),
    sumBy(lines, line => Math.cos(line.angle)),
  );
  return viewOf(turned(whole, Math.round(angle / QUARTER_TURN)), zoom);
}

/** Leaves out the empty table further than `margin` from any of the lines. */
export function narrowedTo({page, zoom}: View, lines: readonly Box[], margin: number): View {
  const text = boxAround(lines.filter(isLong), page.angle);
  const {along, down} = offsetFrom(page, text);
  const spanOf = (middle: number, size: number, limit: number) => {
    const [from, to] = [-1, 1].map(side =>
      clamp(middle + side * (size / 2 + margin), -limit / 2, limit / 2),
    ) as [number, number];
    return {middle: (from + to) / 2, size: to - from};
  };
  const [x, y] = [spanOf(along, text.length, page.length), spanOf(down, text.height, page.height)];
  return {
    page: {...page, ...moved(page, x.middle, y.middle), length: x.size, height: y.size},
    zoom,
  };
}

/** Measures the print in a few small close-ups, from the middle outwards. */
export async function probeView(ocr: PictureOcr): Promise<View> {
  const {whole} = ocr;
  const zoom = Math.min(MOST_ZOOM, PROBE_SIDE_PX / sideOf(whole));
  const side = PROBE_WINDOW_PX / zoom;
  const lines: Box[] = [];
  for (const middle of tilesOf(whole, 0.5, 3)) {
    const found = await ocr.findLines(
      {...middle, length: side, height: side},
      PROBE_WINDOW_PX ** 2,
    );
    if (lines.push(...found.filter(isLong)) >= LINES_TO_MEASURE) break;
  }
  const height = median(lines.map(line => line.height));
  const isSideways = sumBy(lines, line => line.length * Math.cos(2 * line.angle)) < 0;
  return viewOf(
    turned(whole, Number(isSideways)),
    height ? LINE_HEIGHT_PX / height : BLIND_SIDE_PX / sideOf(whole),
  );
}

/** Overlapping strips that run with the text, so that few lines are cut. */
function bandsOf({page, zoom}: View): Box[] {
  const count = Math.ceil((zoom * sideOf(page)) ** 2 / BAND_PIXELS);
  const overlap = BAND_OVERLAP_PX / zoom;
  const step = (page.height - overlap) / count;
  return Array.from({length: count}, (_, at) => ({
    ...page,
    ...moved(page, 0, (at - (count - 1) / 2) * step),
    height: step + overlap,
  }));
}

function overlaps(line: Box, other: Box): boolean {
  const reach = (line.length + other.length) / 2;
  if (Math.abs(line.x - other.x) > reach || Math.abs(line.y - other.y) > reach) return false;
  const {along, down} = offsetFrom(line, other);
  return (
    Math.abs(along) < reach &&
    Math.abs(down) < 0.4 * line.height &&
    Math.abs(skew(line.angle, other.angle)) < 0.25
  );
}

/** Every line of text in the photo. `onBand` gets the share that has been searched. */
export async function surveyLines(
  ocr: PictureOcr,
  view: View,
  onBand: (share: number) => Promise<void>,
): Promise<Box[]> {
  const bands = bandsOf(view);
  const lines: Box[] = [];
  for (const [at, band] of bands.entries()) {
    const earlier = [...lines];
    const rim = band.height / 2 - (0.25 * BAND_OVERLAP_PX) / view.zoom;
    for (const line of await ocr.findLines(band, (view.zoom * sideOf(band)) ** 2)) {
      const {down} = offsetFrom(band, line);
      // The next band has the whole height of a line that lies on the rim.
      if ((down > rim && at < bands.length - 1) || (down < -rim && at > 0)) continue;
      const twin = earlier.find(other => overlaps(other, line));
      if (!twin) lines.push(line);
      else {
        const {angle, height} = twin.length > line.length ? twin : line;
        Object.assign(twin, boxAround([twin, line], angle), {height});
      }
    }
    await onBand((at + 1) / bands.length);
  }
  return lines.filter(line => line.height * view.zoom >= LEAST_HEIGHT_PX);
}
