import type {SetLine} from './collectorLine';
import {moved, startOf} from './geometry';
import type {PictureOcr} from './pictureOcr';

// In letters of the set code, from the middle of its first one.
const LEFT_LETTERS = -3.5;
const COLUMNS_PER_LETTER = 6;
const COLUMNS = 7 * COLUMNS_PER_LETTER;
const ROWS = 10;

const columnAt = (letters: number) => Math.round((letters - LEFT_LETTERS) * COLUMNS_PER_LETTER);

/**
 * The List prints a white planeswalker symbol in the border, left of the collector lines. Tells
 * whether it is there, or undefined when that spot is out of the picture or lit unevenly.
 */
export async function hasListMark(
  ocr: PictureOcr,
  {box, codeAt, pitch: letter}: SetLine,
): Promise<boolean | undefined> {
  const first = {...moved(startOf(box), codeAt, -0.6 * letter), angle: box.angle};
  if (!ocr.shows(moved(first, -1.9 * letter, 0))) return undefined;
  const patch = await ocr.patch(
    {...first, slant: box.slant, length: -2 * LEFT_LETTERS * letter, height: 1.5 * letter},
    COLUMNS,
    ROWS,
  );
  const brightest = new Float32Array(COLUMNS).fill(-Infinity);
  patch.forEach((level, at) => {
    brightest[at % COLUMNS] = Math.max(brightest[at % COLUMNS]!, level);
  });
  const between = (left: number, right: number) =>
    brightest.subarray(columnAt(left), columnAt(right));
  const border = Math.min(...between(LEFT_LETTERS, 0));
  const ink = Math.max(...between(0, -LEFT_LETTERS)) - border;
  const mark = (Math.max(...between(-2.2, -1.3)) - border) / ink;
  if (mark < 0.3) return false;
  const beyond = (Math.min(...between(LEFT_LETTERS, -2.2)) - border) / ink;
  return mark > 0.7 && beyond < 0.3 ? true : undefined;
}
