import {maxBy} from 'es-toolkit/array';
import {mean, range} from 'es-toolkit/math';
import type {SetLine} from './collectorLine';
import {moved, startOf} from './geometry';
import type {PictureOcr} from './pictureOcr';

// The patch has square cells, this many to a letter, and the mark near its middle.
const CELLS_PER_LETTER = 8;
const COLUMNS = 7 * CELLS_PER_LETTER;
const ROWS = 18;
const TEXT_ROWS = 9;
const MARK_DOUBT_COLUMNS = 4;

// The mark's ink as a share of a letter's. A dot has about a third and a star about as much.
const MOST_DOT_INK = 0.58;
const LEAST_STAR_INK = 0.7;
/** Unlike a letter, a star has most of its ink at half height. */
const LEAST_STAR_WAIST = 1.15;

/** The mean level of each column over some rows. */
function profileOf(patch: Float32Array, top: number, rows: number): number[] {
  const levels = new Array<number>(COLUMNS).fill(0);
  for (let at = top * COLUMNS; at < (top + rows) * COLUMNS; at++) {
    levels[at % COLUMNS]! += patch[at]! / rows;
  }
  return levels;
}

/** The first of the bright rows that have a dark row above and below them. */
function textTopIn(patch: Float32Array): number {
  const rows = range(ROWS).map(row =>
    mean([...patch.subarray(row * COLUMNS, (row + 1) * COLUMNS)]),
  );
  return maxBy(
    range(1, ROWS - TEXT_ROWS),
    top =>
      mean(rows.slice(top + 1, top + TEXT_ROWS - 1)) -
      (rows[top - 1]! + rows[top + TEXT_ROWS]!) / 2,
  )!;
}

/**
 * Since 2015 a foil prints a star between the set code and the language, where other cards print a
 * dot. The text model mostly takes one for the other, so the mark's ink is weighed against that
 * of the letters beside it, which blur does not change. Undefined when it is neither.
 */
export async function hasFoilMark(
  ocr: PictureOcr,
  {box, markAt, pitch}: SetLine,
): Promise<boolean | undefined> {
  const cell = pitch / CELLS_PER_LETTER;
  const patch = await ocr.patch(
    {...box, ...moved(startOf(box), markAt, 0), length: COLUMNS * cell, height: ROWS * cell},
    COLUMNS,
    ROWS,
  );
  const top = textTopIn(patch);
  const [whole, waist] = [profileOf(patch, top, TEXT_ROWS), profileOf(patch, top + 3, 3)];
  const border = patch.slice(top * COLUMNS, (top + TEXT_ROWS) * COLUMNS).sort()[COLUMNS]!;

  // The mark is the column that is bright at half height and has a gap on each side.
  const middle = maxBy(
    range(COLUMNS / 2 - MARK_DOUBT_COLUMNS, COLUMNS / 2 + MARK_DOUBT_COLUMNS + 1),
    at =>
      mean(waist.slice(at - 1, at + 2)) -
      whole[at]! / 2 -
      mean([-5, -4, 4, 5].map(side => whole[at + side]!)),
  )!;
  const shareIn = (profile: number[]) => {
    const ink = (from: number, to: number) =>
      mean(profile.slice(middle + from, middle + to)) - border;
    return ink(-3, 4) / mean([ink(-21, -6), ink(7, 20)]);
  };
  const share = shareIn(whole);
  if (share <= MOST_DOT_INK) return false;
  return share >= LEAST_STAR_INK && shareIn(waist) >= LEAST_STAR_WAIST * share ? true : undefined;
}
