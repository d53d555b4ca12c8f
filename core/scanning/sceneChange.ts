import {changedCells, hasDrifted, middleOf, NO_SHIFT, offsetOf, shiftBetween} from './difference';
import {CELLS, COLUMNS, type Glimpse} from './glimpse';

/** A change in this share of the view, or less, is noise. */
export const NEGLIGIBLE = 0.05;
const HUE_TOLERANCE = 0.025;
const SHADE_TOLERANCE = 0.3;
const BARE_SHARE = 0.85;
const GLARE = 248;

/** Each figure is a share of the view. */
export interface SceneChange {
  /** All that differs, after allowing for a shaking camera. */
  total: number;
  /** What neither glare nor one hand arriving, leaving or moving explains. */
  unexplained: number;
}

interface Colour {
  light: number;
  red: number;
  green: number;
}

type Spot = [glimpse: Glimpse, cell: number];

/** Skin of every tone is redder than green and greener than blue; only its lightness varies much. */
function couldBeSkin([glimpse, cell]: Spot) {
  const [red, green] = [glimpse.red[cell]!, glimpse.green[cell]!];
  return red > 0.36 && red < 0.56 && green > 0.27 && green < 0.35 && green > 1 - red - green;
}

const usualColour = (spots: Spot[]): Colour => ({
  light: middleOf(spots.map(([glimpse, cell]) => glimpse.light[cell]!)),
  red: middleOf(spots.map(([glimpse, cell]) => glimpse.red[cell]!)),
  green: middleOf(spots.map(([glimpse, cell]) => glimpse.green[cell]!)),
});

const hasColour = (glimpse: Glimpse, cell: number, {light, red, green}: Colour) =>
  Math.abs(glimpse.red[cell]! - red) < HUE_TOLERANCE &&
  Math.abs(glimpse.green[cell]! - green) < HUE_TOLERANCE &&
  Math.abs(glimpse.light[cell]! - light) < SHADE_TOLERANCE * light;

/** A hand's outline mixes its colour with what is behind it, so the cells beside it count too. */
const touches = (glimpse: Glimpse, cell: number, colour: Colour) =>
  hasColour(glimpse, cell, colour) ||
  hasColour(glimpse, cell - 1, colour) ||
  hasColour(glimpse, cell + 1, colour) ||
  hasColour(glimpse, cell - COLUMNS, colour) ||
  hasColour(glimpse, cell + COLUMNS, colour);

const EDGE = Array.from({length: CELLS}, (_, cell) => cell).filter(
  cell => cell < COLUMNS || cell >= CELLS - COLUMNS || (cell + 1) % COLUMNS < 2,
);

/** Whether `after` shows only what lay around the card. A wooden table has the colour of a hand. */
function isBareTable(before: Glimpse, after: Glimpse) {
  const table = usualColour(EDGE.map(cell => [before, cell]));
  return after.light.filter((_, cell) => hasColour(after, cell, table)).length > BARE_SHARE * CELLS;
}

export function sceneChange(before: Glimpse, after: Glimpse): SceneChange {
  const shift = shiftBetween(before, after);
  const offset = offsetOf(shift);
  const changed = changedCells(before, after, shift);
  const total = changed.length / CELLS;
  if (total <= NEGLIGIBLE || isBareTable(before, after)) return {total, unexplained: total};
  const unlit = changed.filter(
    cell => before.light[cell]! < GLARE && after.light[cell + offset]! < GLARE,
  );
  const leftBy = (spots: Spot[]) => {
    const hand = usualColour(spots.filter(couldBeSkin));
    return unlit.filter(
      cell => !touches(before, cell, hand) && !touches(after, cell + offset, hand),
    ).length;
  };
  const arriving = leftBy(changed.map(cell => [after, cell + offset]));
  const leaving = leftBy(changed.map(cell => [before, cell]));
  return {total, unexplained: Math.min(arriving, leaving) / CELLS};
}

/**
 * Whether a card lies where it did while another reaches over it. A different picture in the very
 * same place, as with two Forests in a scanning stand, changes the art and leaves the edge alone.
 */
export function isPartlyCovered(before: Glimpse, after: Glimpse) {
  if (hasDrifted(before, after) || sceneChange(before, after).unexplained < 0.12) return false;
  const changed = changedCells(before, after, NO_SHIFT);
  const crossesEdge = changed.filter(cell => EDGE.includes(cell)).length >= COLUMNS / 3;
  const sparesArt = changed.filter(cell => cell < 0.4 * CELLS).length < 0.02 * CELLS;
  return crossesEdge || sparesArt;
}
