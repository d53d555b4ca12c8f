import type {CardPlane} from './cardPlane';
import type {Box} from './geometry';
import type {PictureOcr} from './pictureOcr';

// In card widths. Sleeves and frames of different years move the title about in this band.
const BAND = {left: 0.11, right: 0.45, top: 0.01, height: 0.2};
const USUAL_Y_WIDTHS = 0.1;
const ROWS = 40;
const COLUMNS = 64;
/** Rows on each side of the middle that letters fill, and the quiet rows beyond them. */
const LETTER_ROWS = 2;
const QUIET_ROW = 5;

export interface TitleBar {
  plane: CardPlane;
  /** The height of the title's middle on the card. */
  y: number;
  /** From 0 to 1: how much busier the line is than the bar around it. */
  contrast: number;
}

/** How much each row changes from left to right. Letters do; the frame's lines do not. */
function rowActivity(patch: Float32Array): number[] {
  const activity = [];
  for (let row = 0; row < ROWS; row++) {
    let sum = 0;
    for (let at = row * COLUMNS + 1, end = at + COLUMNS - 1; at < end; at++) {
      const change = patch[at]! - patch[at - 1]!;
      sum += change < 0 ? -change : change;
    }
    activity.push(sum / COLUMNS);
  }
  return activity;
}

/** Finds the title by its texture, which survives blur that blinds the text detector. */
export async function findTitleBar(ocr: PictureOcr, plane: CardPlane): Promise<TitleBar> {
  const band = plane.box(BAND.left, BAND.right, BAND.top + BAND.height / 2, BAND.height);
  const activity = rowActivity(await ocr.patch(band, COLUMNS, ROWS));
  let best = {y: USUAL_Y_WIDTHS, strength: 0, contrast: 0};
  for (let row = QUIET_ROW; row < ROWS - QUIET_ROW - 1; row++) {
    const letters = activity.slice(row - LETTER_ROWS, row + LETTER_ROWS + 1);
    const busy = letters.reduce((sum, value) => sum + value) / letters.length;
    const quiet =
      (activity[row - QUIET_ROW]! +
        Math.min(activity[row + QUIET_ROW]!, activity[row + QUIET_ROW + 1]!)) /
      2;
    const y = BAND.top + ((row + 0.5) / ROWS) * BAND.height;
    const strength = (busy - quiet) / (1 + ((y - USUAL_Y_WIDTHS) / 0.06) ** 2);
    if (strength > best.strength) best = {y, strength, contrast: strength / (busy + 0.03)};
  }
  return {plane, y: best.y - 0.004, contrast: best.contrast};
}

const BAR = {left: 0.08, right: 0.88, height: 0.062};
const BAR_COLUMNS = 128;
const BAR_ROWS = 4;
/** More than a space; the mana cost or the end of the bar follows. */
const QUIET_COLUMNS = 7;

/** The title's line, cut where its letters end. The recogniser misreads a strip that is mostly empty. */
export async function titleLineIn(ocr: PictureOcr, {plane, y}: TitleBar): Promise<Box> {
  const patch = await ocr.patch(
    plane.box(BAR.left, BAR.right, y + 0.004, 0.4 * BAR.height),
    BAR_COLUMNS,
    BAR_ROWS,
  );
  const activity = new Float32Array(BAR_COLUMNS);
  for (let at = 1; at < patch.length; at++) {
    if (at % BAR_COLUMNS > 0) activity[at % BAR_COLUMNS]! += Math.abs(patch[at]! - patch[at - 1]!);
  }
  const threshold = 0.3 * activity.slice(4, 28).sort()[16]!;
  let end = 16;
  for (let column = end; column < BAR_COLUMNS && column - end <= QUIET_COLUMNS; column++) {
    if (activity[column]! > threshold) end = column;
  }
  return plane.box(
    BAR.left,
    BAR.left + (end / BAR_COLUMNS) * (BAR.right - BAR.left),
    y,
    BAR.height,
  );
}
