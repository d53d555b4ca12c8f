import {median} from 'es-toolkit/math';
import {range} from 'es-toolkit/math';
import {type Box, moved} from '../geometry';
import type {PictureOcr} from '../pictureOcr';

const SAMPLES_PER_HEIGHT = 8;
const COLUMNS = 24;

/** The brightness of the paper behind some letters, and how far their ink differs from it. */
function paperAndInk(samples: Float32Array) {
  const sorted = Float32Array.from(samples).sort();
  const at = (share: number) => sorted[Math.floor(share * sorted.length)]!;
  const [dark, middle, light] = [at(0.05), at(0.5), at(0.95)];
  return {paper: at(middle - dark > light - middle ? 0.7 : 0.3), contrast: light - dark + 0.05};
}

/**
 * How plainly a line stands on a bar, in shares of its ink's contrast. A title has the border above
 * it and the picture below. Rules text has more of the same paper on at least one side.
 */
export async function barContrast(ocr: PictureOcr, line: Box): Promise<number> {
  const rows = 3 * SAMPLES_PER_HEIGHT + 1;
  const box = {
    ...line,
    length: 0.9 * line.length,
    height: (rows / SAMPLES_PER_HEIGHT) * line.height,
  };
  const patch = await ocr.patch(box, COLUMNS, rows);
  const rowsAt = (from: number, count: number) =>
    patch.subarray(from * COLUMNS, (from + count) * COLUMNS);
  const middle = (rows - 1) / 2;
  const {paper, contrast} = paperAndInk(rowsAt(middle - 3, 7));
  // Letters cover less than three quarters of a row, so they leave its nearest quarter unmoved.
  const departureOf = (row: number) =>
    rowsAt(row, 1)
      .map(level => Math.abs(level - paper))
      .sort()[COLUMNS / 4]! / contrast;
  const side = (direction: number) =>
    range(4, middle + 1)
      .map(step => departureOf(middle + direction * step))
      .sort((a, b) => b - a)[1]!;
  return Math.min(side(-1), side(1));
}

const CUT_CONTRAST = 0.45;

/** Whether the bar stops within a letter or two of the line's end, under a card or out of the photo. */
export async function isCutOff(ocr: PictureOcr, line: Box): Promise<boolean> {
  const end = {...moved(line, line.length / 2, 0), angle: line.angle};
  if (!ocr.shows(moved(end, 0.7 * line.height, 0))) return true;
  // A quarter turn makes each row of the patch an upright slice of the bar, the last slice first.
  const [rows, columns] = [3 * SAMPLES_PER_HEIGHT, 6];
  const patch = await ocr.patch(
    {
      ...moved(end, -0.6 * line.height, 0),
      angle: line.angle + Math.PI / 2,
      length: 0.7 * line.height,
      height: 3 * line.height,
    },
    columns,
    rows,
  );
  const {paper, contrast} = paperAndInk(patch.subarray((rows / 2 - 2) * columns));
  return range(rows / 2 - 3).some(row => {
    const level = median(Array.from(patch.subarray(row * columns, (row + 2) * columns)));
    return Math.abs(level - paper) > CUT_CONTRAST * contrast;
  });
}
