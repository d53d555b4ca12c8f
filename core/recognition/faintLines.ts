import {maxBy} from 'es-toolkit/array';
import {mean, range, sum} from 'es-toolkit/math';
import {type Corner, LINE_PITCH_WIDTHS} from './corner';
import {type Box, moved} from './geometry';
import type {PictureOcr} from './pictureOcr';
import type {Era} from './reading';

// A patch around the corner, in cells that are an eighth of the lines' pitch high.
const PITCH_ROWS = 8;
const ROWS = 56;
const COLUMNS = 64;
/** Left of the corner. */
const MARGIN_COLUMNS = 12;
const ROW_WIDTHS = LINE_PITCH_WIDTHS / PITCH_ROWS;
const COLUMN_WIDTHS = 0.006;
/** How far the set code and language reach. */
const LINE_COLUMNS = 18;
/** From the middle of a line to the dark gap beside it. */
const GAP_ROWS = PITCH_ROWS / 2;

/** Fainter stripes are the grain of a table or a frame. */
const LEAST_INK = 0.04;
/** "141/269 R" is longer than this, and "R 0141" shorter. */
const SHORT_NUMBER_COLUMNS = 20;
const LONG_NUMBER_COLUMNS = 30;

export interface FaintLines {
  number: Box;
  set: Box;
  /** Told by the lines' lengths, which show even when no letter does. */
  era?: Era;
}

/** How much brighter each cell is than both the cell above it and the one below, a gap away. */
function ridgesIn(patch: Float32Array): Float32Array {
  const ridges = new Float32Array(patch.length);
  const gap = GAP_ROWS * COLUMNS;
  for (let at = gap; at < patch.length - gap; at++) {
    const [above, below] = [patch[at - gap]!, patch[at + gap]!];
    const ridge = patch[at]! - (above > below ? above : below);
    if (ridge > 0) ridges[at] = ridge;
  }
  return ridges;
}

/** Since 2015 a short number line stands over a line that runs on into the artist's name. */
function eraOf(upper: number[], lower: number[]): Era | undefined {
  const inkIn = (line: number[], from: number, to: number) =>
    mean(line.slice(from, to)) / mean(line.slice(0, LINE_COLUMNS - 4));
  const beyond = [LONG_NUMBER_COLUMNS, LONG_NUMBER_COLUMNS + 10] as const;
  if (inkIn(upper, ...beyond) > 0.15 || inkIn(lower, ...beyond) < 0.4) return undefined;
  const rest = inkIn(upper, SHORT_NUMBER_COLUMNS - 2, LONG_NUMBER_COLUMNS - 4);
  return rest > 0.3 ? '2015' : rest < 0.12 ? '2023' : undefined;
}

/**
 * The number line and the set line, found as two bright stripes a line apart. This works on print
 * that is too dim or soft for the text detector, but needs a corner that is nearly right.
 */
export async function findFaintLines(
  ocr: PictureOcr,
  corner: Corner,
): Promise<FaintLines | undefined> {
  const {cardWidth, angle, slant} = corner;
  const [rowHeight, columnWidth] = [ROW_WIDTHS * cardWidth, COLUMN_WIDTHS * cardWidth];
  const placeOf = (column: number, row: number) => {
    const down = (row + 0.5 - ROWS / 2) * rowHeight;
    const along = (column - MARGIN_COLUMNS) * columnWidth - Math.tan(slant ?? 0) * down;
    return {...moved(corner, along, down), angle, slant};
  };
  const region = {
    ...placeOf(COLUMNS / 2, (ROWS - 1) / 2),
    length: COLUMNS * columnWidth,
    height: ROWS * rowHeight,
  };
  const patch = await ocr.patch(region, COLUMNS, ROWS);
  const ridges = ridgesIn(patch);
  const cellsOf = (row: number) => [...ridges.subarray(row * COLUMNS, (row + 1) * COLUMNS)];
  const strengths = range(ROWS).map(row =>
    sum(cellsOf(row).slice(0, 2 * MARGIN_COLUMNS + LINE_COLUMNS)),
  );
  const pairs = range(GAP_ROWS, ROWS - PITCH_ROWS - GAP_ROWS - 1).flatMap(top =>
    [-1, 0, 1].map(slack => [top, top + PITCH_ROWS + slack] as const),
  );
  const rows = maxBy(pairs, ([top, bottom]) => strengths[top]! * strengths[bottom]!)!;

  // Both lines start where the blank border ends.
  const [upper, lower] = rows.map(cellsOf) as [number[], number[]];
  const ink = upper.map((level, at) => Math.sqrt(level * lower[at]!));
  const ahead = range(2 * MARGIN_COLUMNS).map(at => sum(ink.slice(at, at + 4)));
  const least = 0.35 * Math.max(...ahead);
  const start = ahead.findIndex(
    (level, at) =>
      level >= least && ink[at]! >= least / 6 && sum(ink.slice(at + 4, at + 8)) >= least / 2,
  );
  if (start < 0 || mean(ink.slice(start, start + LINE_COLUMNS)) < LEAST_INK) return undefined;
  const pitch = (rows[1] - rows[0]) * rowHeight;
  const lineAt = (row: number) => ({
    ...placeOf(start + LINE_COLUMNS / 2, row),
    length: LINE_COLUMNS * columnWidth,
    height: 1.1 * pitch,
  });
  return {
    number: lineAt(rows[0]),
    set: lineAt(rows[1]),
    era: eraOf(upper.slice(start), lower.slice(start)),
  };
}
