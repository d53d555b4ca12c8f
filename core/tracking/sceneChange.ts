import {changedCells, hasDrifted, medianOf, NO_SHIFT, shiftBetween} from './difference';
import {CELLS, COLUMNS, type FrameSignature} from './frameSignature';
import {Landmarks} from './landmarks';

/** A change in this share of the view, or less, is noise. */
export const NEGLIGIBLE_SHARE = 0.05;
/** With more of its landmarks replaced, a card may be arriving. It may be only a hand's outline. */
export const DISTURBED_SHARE = 0.3;
const HUE_TOLERANCE_SHARE = 0.025;
const SHADE_TOLERANCE_SHARE = 0.3;
const BARE_SHARE = 0.85;

const EDGE = Array.from({length: CELLS}, (_, cell) => cell).filter(
  cell => cell < COLUMNS || cell >= CELLS - COLUMNS || (cell + 1) % COLUMNS < 2,
);

/** The share of the view that differs, after allowing for a camera shaken by up to `reach` cells. */
export const sceneChange = (before: FrameSignature, after: FrameSignature, reach?: number) =>
  changedCells(before, after, shiftBetween(before, after, reach)).length / CELLS;

/** Whether `after` shows only what lay around the card. */
export function isBareTable(before: FrameSignature, after: FrameSignature) {
  const usual = (levels: Float32Array) => medianOf(EDGE.map(cell => levels[cell]!));
  const [light, red, green] = [usual(before.light), usual(before.red), usual(before.green)];
  const bare = after.light.filter(
    (level, cell) =>
      Math.abs(level - light) < SHADE_TOLERANCE_SHARE * light &&
      Math.abs(after.red[cell]! - red) < HUE_TOLERANCE_SHARE &&
      Math.abs(after.green[cell]! - green) < HUE_TOLERANCE_SHARE,
  );
  return bare.length > BARE_SHARE * CELLS;
}

/**
 * Whether a card lies where it did while another reaches over it. A different picture in the very
 * same place, as with two Forests in a scanning stand, changes the art and leaves the edge alone.
 */
export function isPartlyCovered(before: FrameSignature, after: FrameSignature) {
  if (hasDrifted(before, after)) return false;
  if (new Landmarks(before).follow(after).replaced <= DISTURBED_SHARE) return false;
  const changed = changedCells(before, after, NO_SHIFT);
  const crossesEdge = changed.filter(cell => EDGE.includes(cell)).length >= COLUMNS / 3;
  const sparesArt = changed.filter(cell => cell < 0.4 * CELLS).length < 0.02 * CELLS;
  return crossesEdge || sparesArt;
}
