import type {Picture} from '../recognition/reading';
import {medianOf} from './difference';

const SCAN_LINES = 16;
/** Finer detail than this many samples along the picture's long side is not needed. */
const SAMPLES = 600;
const EDGE_WIDTH_SAMPLES = 6;
const MIN_EDGE_LEVELS = 30;
/** Below this sharpness the collector line is seldom legible. */
const SOFT_SHARE = 0.42;

/** The steepest single step of a line, as a share of its highest edge. Undefined without an edge. */
function steepnessOf(data: Uint8Array, start: number, stride: number, count: number) {
  const wide = EDGE_WIDTH_SAMPLES * stride;
  let [step, edge] = [0, 0];
  for (let at = start; at < start + count * stride - wide; at += stride) {
    step = Math.max(step, Math.abs(data[at + stride]! - data[at]!));
    edge = Math.max(edge, Math.abs(data[at + wide]! - data[at]!));
  }
  return edge >= MIN_EDGE_LEVELS ? step / edge : undefined;
}

/** From 1/6 for a blur to 1 for crisp edges, whatever the light. A picture with few edges gets 1. */
export function sharpnessOf({data, width, height}: Picture): number {
  const gap = Math.max(1, Math.round(Math.max(width, height) / SAMPLES));
  const found = [];
  for (let line = 0; line < SCAN_LINES; line++) {
    const share = (line + 0.5) / SCAN_LINES;
    const [row, column] = [Math.floor(share * height), Math.floor(share * width)];
    // Green is the second byte in either order.
    found.push(
      steepnessOf(data, row * width * 4 + 1, gap * 4, Math.floor(width / gap)),
      steepnessOf(data, column * 4 + 1, gap * width * 4, Math.floor(height / gap)),
    );
  }
  const edges = found.filter(steepness => steepness !== undefined);
  return edges.length < SCAN_LINES ? 1 : medianOf(edges);
}

export const isSoft = (picture: Picture) => sharpnessOf(picture) < SOFT_SHARE;
