import type {Picture} from '../recognition/reading';
import {THUMBNAIL_SIZE} from './cameraFrame';

const CELL_PX = 4;
export const COLUMNS = THUMBNAIL_SIZE.width / CELL_PX;
export const ROWS = THUMBNAIL_SIZE.height / CELL_PX;
export const CELLS = COLUMNS * ROWS;

/** A frame as a grid of cells: coarse enough to ignore focus and noise, and to compare without a JIT. */
export interface FrameSignature {
  /** What it was made from. */
  thumbnail: Picture;
  light: Float32Array;
  /** The range of `light` within half a cell, so that a slight shift changes nothing. */
  darkest: Float32Array;
  lightest: Float32Array;
  /** Each cell's share of red and of green, which shading leaves alone. */
  red: Float32Array;
  green: Float32Array;
  /** The standard deviation of `light`. */
  contrast: number;
}

function widen({light, darkest, lightest}: FrameSignature, cell: number, neighbour: number) {
  const between = (light[cell]! + light[neighbour]!) / 2;
  if (between < darkest[cell]!) darkest[cell] = between;
  if (between > lightest[cell]!) lightest[cell] = between;
  if (between < darkest[neighbour]!) darkest[neighbour] = between;
  if (between > lightest[neighbour]!) lightest[neighbour] = between;
}

export function signatureOf(thumbnail: Picture): FrameSignature {
  const {data, width, order} = thumbnail;
  const redAt = order === 'rgba' ? 0 : 2;
  const blueAt = 2 - redAt;
  const light = new Float32Array(CELLS);
  const red = new Float32Array(CELLS);
  const green = new Float32Array(CELLS);
  let sum = 0;
  let squares = 0;
  for (let cell = 0; cell < CELLS; cell++) {
    const corner = (Math.floor(cell / COLUMNS) * width + (cell % COLUMNS)) * CELL_PX * 4;
    let r = 1;
    let g = 1;
    let b = 1;
    for (let row = 0; row < CELL_PX; row++) {
      const start = corner + row * width * 4;
      for (let at = start; at < start + CELL_PX * 4; at += 4) {
        r += data[at + redAt]!;
        g += data[at + 1]!;
        b += data[at + blueAt]!;
      }
    }
    const total = r + g + b;
    const mean = total / (3 * CELL_PX * CELL_PX);
    light[cell] = mean;
    red[cell] = r / total;
    green[cell] = g / total;
    sum += mean;
    squares += mean * mean;
  }
  const contrast = Math.sqrt(Math.max(0, squares / CELLS - (sum / CELLS) ** 2));
  const signature = {
    thumbnail,
    light,
    darkest: light.slice(),
    lightest: light.slice(),
    red,
    green,
    contrast,
  };
  for (let cell = 0; cell < CELLS; cell++) {
    if (cell % COLUMNS > 0) widen(signature, cell, cell - 1);
    if (cell >= COLUMNS) widen(signature, cell, cell - COLUMNS);
  }
  return signature;
}
