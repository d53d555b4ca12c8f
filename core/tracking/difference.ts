import {CELLS, COLUMNS, type FrameSignature, ROWS} from './frameSignature';

/** How many cells a shaking hand may move the view between two comparisons. */
const MAX_SHAKE_CELLS = 3;
const NOISE_LEVELS = 6;
const CONTRAST_SHARE = 0.2;
/** The most that exposure, or a torch, is believed to change the light. */
const MAX_GAIN = 1.8;
/** No second card is laid this exactly on the first. */
const TREMBLE_CELLS = 0.25;
const HUE_STEP_SHARE = 0.03;
const MIN_LEVEL_FOR_HUE = 40;

export interface Shift {
  x: number;
  y: number;
}

export const NO_SHIFT: Shift = {x: 0, y: 0};

const offsetOf = ({x, y}: Shift) => y * COLUMNS + x;

/** Every other cell of every other row, away from the edges. */
const SAMPLES = Array.from({length: CELLS}, (_, cell) => cell).filter(cell => {
  const [x, y] = [cell % COLUMNS, Math.floor(cell / COLUMNS)];
  const inside =
    x >= MAX_SHAKE_CELLS &&
    x < COLUMNS - MAX_SHAKE_CELLS &&
    y >= MAX_SHAKE_CELLS &&
    y < ROWS - MAX_SHAKE_CELLS;
  return inside && y % 2 === 0 && (x + y / 2) % 2 === 0;
});

export const medianOf = (values: number[]) =>
  Float32Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;

function gainBetween(before: FrameSignature, after: FrameSignature, offset: number) {
  const gain = medianOf(SAMPLES.map(cell => after.light[cell + offset]! / before.light[cell]!));
  return Math.min(MAX_GAIN, Math.max(1 / MAX_GAIN, gain));
}

/** How far the view has moved as a whole. A part that changed altogether does not pull on it. */
export function shiftBetween(
  before: FrameSignature,
  after: FrameSignature,
  reach = MAX_SHAKE_CELLS,
): Shift {
  const gain = gainBetween(before, after, 0);
  const expected = SAMPLES.map(cell => before.light[cell]! * gain);
  const ceiling = before.contrast;
  const {light} = after;
  let best = NO_SHIFT;
  let lowest = Infinity;
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      const offset = y * COLUMNS + x;
      let cost = x * x + y * y;
      for (let index = 0; index < SAMPLES.length && cost < lowest; index++) {
        const gap = light[SAMPLES[index]! + offset]! - expected[index]!;
        const size = gap < 0 ? -gap : gap;
        cost += size < ceiling ? size : ceiling;
      }
      if (cost < lowest) [best, lowest] = [{x, y}, cost];
    }
  }
  return best;
}

/** The cells of `before` that look different in `after`, once shift and exposure are allowed for. */
export function changedCells(
  before: FrameSignature,
  after: FrameSignature,
  shift: Shift,
): number[] {
  const offset = offsetOf(shift);
  const gain = gainBetween(before, after, offset);
  const allowed = Math.max(
    NOISE_LEVELS,
    CONTRAST_SHARE * Math.max(before.contrast, after.contrast),
  );
  const changed = [];
  const [left, right] = [Math.max(0, -shift.x), Math.min(COLUMNS, COLUMNS - shift.x)];
  for (let y = Math.max(0, -shift.y); y < Math.min(ROWS, ROWS - shift.y); y++) {
    for (let cell = y * COLUMNS + left; cell < y * COLUMNS + right; cell++) {
      const moved = cell + offset;
      const darker = before.darkest[cell]! * gain - after.lightest[moved]!;
      const lighter = after.darkest[moved]! - before.lightest[cell]! * gain;
      if (darker > allowed || lighter > allowed) changed.push(cell);
    }
  }
  return changed;
}

/** The share of the view that differs where it lies. */
export const changeInPlace = (before: FrameSignature, after: FrameSignature) =>
  changedCells(before, after, NO_SHIFT).length / CELLS;

/**
 * Whether the edges have moved further than a trembling hand moves them. It sees shifts far smaller
 * than a cell, and leaves out what has changed altogether.
 */
export function hasDrifted(before: FrameSignature, after: FrameSignature): boolean {
  const gain = gainBetween(before, after, 0);
  const changed = new Set(changedCells(before, after, NO_SHIFT));
  const drifts = [];
  for (let cell = 0; cell < CELLS; cell++) {
    const edge = before.lightest[cell]! - before.darkest[cell]!;
    if (edge < before.contrast / 2 || changed.has(cell)) continue;
    drifts.push(Math.abs(after.light[cell]! / gain - before.light[cell]!) / edge);
  }
  return drifts.length === 0 || medianOf(drifts) > TREMBLE_CELLS;
}

/** The share of the view whose colour differs, which light alone does not show. */
export function changeOfHue(before: FrameSignature, after: FrameSignature): number {
  let changed = 0;
  for (let cell = 0; cell < CELLS; cell++) {
    const isFlat = before.lightest[cell]! - before.darkest[cell]! < before.contrast / 2;
    const red = after.red[cell]! - before.red[cell]!;
    const green = after.green[cell]! - before.green[cell]!;
    const isLit = before.light[cell]! > MIN_LEVEL_FOR_HUE;
    if (isFlat && isLit && red * red + green * green > HUE_STEP_SHARE * HUE_STEP_SHARE) changed++;
  }
  return changed / CELLS;
}
