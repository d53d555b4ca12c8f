import {NO_SHIFT, type Shift} from './difference';
import {COLUMNS, type FrameSignature, ROWS} from './frameSignature';

/** A landmark is a square of this many cells a side. */
const SIDE_CELLS = 4;
const SPACING_CELLS = 3;
const AREA_CELLS = SIDE_CELLS * SIDE_CELLS;
const PLACES = Array.from({length: AREA_CELLS}, (_, at) => ({
  x: at % SIDE_CELLS,
  y: Math.floor(at / SIDE_CELLS),
}));
const OFFSETS = PLACES.map(({x, y}) => y * COLUMNS + x);
const ACROSS = PLACES.map(({x}) => x - (SIDE_CELLS - 1) / 2);
const DOWN = PLACES.map(({y}) => y - (SIDE_CELLS - 1) / 2);
/** The sum of the squares of `ACROSS`, and of `DOWN`. */
const SPREAD = (AREA_CELLS * (AREA_CELLS - 1)) / 12;

const MIN_DETAIL_LEVELS = 8;
/** The correlation from which a landmark counts as seen again. */
const MATCH_CORRELATION = 0.45;
/** A place left with less than this share of its detail is hidden by something plain. */
const PLAIN_SHARE = 0.4;
/** With this share of the landmarks where they were, the camera has not moved. */
const IN_PLACE_SHARE = 0.8;

const HALF_STEPS = [-0.5, 0, 0.5];
const NEIGHBOURS = HALF_STEPS.flatMap(y => HALF_STEPS.map(x => ({x, y}))).filter(
  ({x, y}) => x !== 0 || y !== 0,
);

/** Shares of the landmarks. The rest are hidden. */
export interface LandmarkMatch {
  kept: number;
  /** Other detail stands in their place. */
  replaced: number;
}

interface Landmark extends Shift {
  pattern: Float32Array;
  detail: number;
}

/**
 * Fills `pattern` with the square at `x` and `y`, which may be halves, and returns its strength.
 * The square's level and slope are taken out, so exposure, shadows and haloes leave it alone.
 */
function readPattern(light: Float32Array, x: number, y: number, pattern: Float32Array): number {
  const corner = Math.floor(y) * COLUMNS + Math.floor(x);
  const right = x % 1 ? 1 : 0;
  const below = y % 1 ? COLUMNS : 0;
  let sum = 0;
  let across = 0;
  let down = 0;
  for (let at = 0; at < AREA_CELLS; at++) {
    const upper = corner + OFFSETS[at]!;
    const lower = upper + below;
    const level =
      (light[upper]! + light[upper + right]! + light[lower]! + light[lower + right]!) / 4;
    pattern[at] = level;
    sum += level;
    across += level * ACROSS[at]!;
    down += level * DOWN[at]!;
  }
  let squares = 0;
  for (let at = 0; at < AREA_CELLS; at++) {
    const rest =
      pattern[at]! - sum / AREA_CELLS - (across * ACROSS[at]! + down * DOWN[at]!) / SPREAD;
    pattern[at] = rest;
    squares += rest * rest;
  }
  return Math.sqrt(squares);
}

/**
 * The detailed spots of one view, followed through later frames. A hand or glare is plain and only
 * hides them, whatever its colour. A moving card puts other detail in their place, however dark it is.
 */
export class Landmarks {
  private readonly marks: Landmark[] = [];
  private shift = NO_SHIFT;

  constructor({light}: FrameSignature) {
    for (let y = 1; y + SIDE_CELLS < ROWS; y += SPACING_CELLS) {
      for (let x = 1; x + SIDE_CELLS < COLUMNS; x += SPACING_CELLS) {
        const pattern = new Float32Array(AREA_CELLS);
        const detail = readPattern(light, x, y, pattern);
        if (detail >= MIN_DETAIL_LEVELS) this.marks.push({x, y, pattern, detail});
      }
    }
  }

  /** Keeps up with a wandering camera, half a cell a frame, but not with a sliding card. */
  follow(view: FrameSignature): LandmarkMatch {
    const from = this.shift;
    let best = this.matchAt(view, from);
    if (best.kept >= IN_PLACE_SHARE) return best;
    for (const step of NEIGHBOURS) {
      const shift = {x: from.x + step.x, y: from.y + step.y};
      const match = this.matchAt(view, shift);
      if (match.fit > best.fit) [best, this.shift] = [match, shift];
    }
    return best;
  }

  private matchAt({light}: FrameSignature, shift: Shift): LandmarkMatch & {fit: number} {
    const seen = new Float32Array(AREA_CELLS);
    let [kept, replaced, fit] = [0, 0, 0];
    for (const mark of this.marks) {
      const x = mark.x + shift.x;
      const y = mark.y + shift.y;
      if (x < 0 || y < 0 || x + SIDE_CELLS > COLUMNS || y + SIDE_CELLS > ROWS) continue;
      const detail = readPattern(light, x, y, seen);
      let overlap = 0;
      for (let at = 0; at < AREA_CELLS; at++) overlap += seen[at]! * mark.pattern[at]!;
      const likeness = overlap / (detail * mark.detail);
      if (likeness > MATCH_CORRELATION) {
        kept++;
        fit += likeness - MATCH_CORRELATION;
      } else if (detail > PLAIN_SHARE * mark.detail) {
        replaced++;
      }
    }
    const all = this.marks.length || 1;
    return {kept: kept / all, replaced: replaced / all, fit};
  }
}
