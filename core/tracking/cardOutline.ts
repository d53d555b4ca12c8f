import type {Picture} from '../recognition/reading';
import {THUMBNAIL_SIZE} from './cameraFrame';
import type {FrameSignature} from './frameSignature';

const WIDTH_PX = THUMBNAIL_SIZE.width / 2;
const HEIGHT_PX = THUMBNAIL_SIZE.height / 2;
/** Up to 14 degrees either way. */
const SLOPES = Array.from({length: 13}, (_, step) => (step - 6) / 24);
const MIN_EDGE_LEVELS = 12;
/** A straight edge runs unbroken along this share of the picture, which a pattern's does not. */
const MIN_LINE_SHARE = 0.35;
const MIN_WIDTH_SHARE = 0.4;
const MIN_HEIGHT_SHARE = 0.5;
/** A card has lines at its title, art and text box. A zone drawn on a playmat has only its ends. */
const MIN_CROSS_LINES = 5;

function halvedGrey({data, width}: Picture) {
  const grey = new Float32Array(WIDTH_PX * HEIGHT_PX);
  for (let at = 0; at < grey.length; at++) {
    const upper = (Math.floor(at / WIDTH_PX) * width + (at % WIDTH_PX)) * 8 + 1;
    const lower = upper + width * 4;
    grey[at] = (data[upper]! + data[upper + 4]! + data[lower]! + data[lower + 4]!) / 4;
  }
  return grey;
}

interface Axis {
  length: number;
  stride: number;
}

const ACROSS: Axis = {length: WIDTH_PX, stride: 1};
const DOWN: Axis = {length: HEIGHT_PX, stride: WIDTH_PX};

/** The longest run of steps in one direction, rising or falling, along a straight line. */
function longestRun(steps: Int8Array, along: Axis, across: Axis, place: number, offsets: number[]) {
  let [run, longest] = [0, 0];
  for (let at = 0; at < along.length; at++) {
    const crossing = place + offsets[at]!;
    const step =
      crossing > 0 && crossing < across.length
        ? steps[at * along.stride + crossing * across.stride]!
        : 0;
    run = step * run > 0 ? run + step : step;
    if (run * run > longest * longest) longest = run;
  }
  return longest;
}

/** Where the straight edges that run `along` one axis cross the middle of the other, from 0 to 1. */
function linesIn(grey: Float32Array, along: Axis, across: Axis): number[] {
  const steps = new Int8Array(grey.length);
  for (let at = across.stride; at < grey.length - across.stride; at++) {
    const rise = grey[at + across.stride]! - grey[at - across.stride]!;
    steps[at] = rise >= MIN_EDGE_LEVELS ? 1 : rise <= -MIN_EDGE_LEVELS ? -1 : 0;
  }
  const slants = SLOPES.map(slope =>
    Array.from({length: along.length}, (_, at) => Math.round(slope * (at - along.length / 2))),
  );
  const lines = [];
  let before: number[] = [];
  for (let place = 1; place < across.length - 1; place++) {
    const signs = slants
      .map(offsets => longestRun(steps, along, across, place, offsets))
      .filter(run => Math.abs(run) >= MIN_LINE_SHARE * along.length)
      .map(Math.sign);
    if (signs.some(sign => !before.includes(sign))) lines.push(place / across.length);
    before = signs;
  }
  return lines;
}

const spanOf = (lines: number[]) => Math.max(...lines) - Math.min(...lines);

/** Whether a frame shows a whole card by its straight lines, legible or not. */
export function showsCardOutline({thumbnail}: FrameSignature): boolean {
  const grey = halvedGrey(thumbnail);
  const crossLines = linesIn(grey, ACROSS, DOWN);
  return (
    crossLines.length >= MIN_CROSS_LINES &&
    spanOf(crossLines) >= MIN_HEIGHT_SHARE &&
    spanOf(linesIn(grey, DOWN, ACROSS)) >= MIN_WIDTH_SHARE
  );
}
