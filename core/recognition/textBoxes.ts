import {type Box, boxAround, offsetFrom, skew} from './geometry';

const LEAST_AREA_PX = 8;
/** The detector marks a line's core. This much of its thickness is added on each side. */
const CORE_MARGIN_SHARE = 0.8;
/** Wider than a space, narrower than the gap between neighbouring cards. */
const WORD_GAP_HEIGHTS = 0.8;

/** The sums from which a blob's position, direction and size follow. */
interface Blob {
  area: number;
  x: number;
  y: number;
  xx: number;
  xy: number;
  yy: number;
}

/** For each run of pixels, the first run of the blob that it belongs to. */
function labelRuns(edges: Int32Array): Int32Array {
  const runs = edges.length / 4;
  const columns = edges.subarray(2 * runs);
  const parents = new Int32Array(runs);
  const rootOf = (run: number) => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]!]!;
    return run;
  };
  let above = 0;
  for (let run = 0; run < runs; run++) {
    parents[run] = run;
    const rowAbove = edges[2 * run]! - 1;
    const start = columns[2 * run]!;
    const stop = columns[2 * run + 1]!;
    while (
      edges[2 * above]! < rowAbove ||
      (edges[2 * above] === rowAbove && columns[2 * above + 1]! <= start)
    ) {
      above++;
    }
    for (let other = above; edges[2 * other] === rowAbove && columns[2 * other]! < stop; other++) {
      parents[rootOf(run)] = rootOf(other);
    }
  }
  return parents.map((_, run) => rootOf(run));
}

function blobsIn(edges: Int32Array): Blob[] {
  const columns = edges.subarray(edges.length / 2);
  const blobs = new Map<number, Blob>();
  labelRuns(edges).forEach((label, run) => {
    let blob = blobs.get(label);
    if (!blob) blobs.set(label, (blob = {area: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0}));
    const width = columns[2 * run + 1]! - columns[2 * run]!;
    const x = columns[2 * run]! + width / 2;
    const y = edges[2 * run]! + 0.5;
    blob.area += width;
    blob.x += width * x;
    blob.y += width * y;
    blob.xx += width * (x * x + (width * width) / 12);
    blob.xy += width * x * y;
    blob.yy += width * (y * y + 1 / 12);
  });
  return [...blobs.values()];
}

/** The rectangle with the blob's second moments, grown to hold whole letters. */
function boxOf(blob: Blob): Box {
  const x = blob.x / blob.area;
  const y = blob.y / blob.area;
  const xx = blob.xx / blob.area - x * x;
  const xy = blob.xy / blob.area - x * y;
  const yy = blob.yy / blob.area - y * y;
  const spread = Math.hypot(xx - yy, 2 * xy);
  const length = Math.sqrt(6 * (xx + yy + spread));
  const thickness = blob.area / length;
  const margins = (2 * CORE_MARGIN_SHARE * blob.area) / (length + thickness);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return {x, y, angle, length: length + margins, height: thickness + margins};
}

/** `piece` continues `line`, which is the longer of the two. */
function continues(line: Box, piece: Box): boolean {
  const reach = (line.length + piece.length) / 2 + WORD_GAP_HEIGHTS * line.height;
  if (Math.abs(line.x - piece.x) > reach || Math.abs(line.y - piece.y) > reach) return false;
  if (piece.height > 1.6 * line.height || line.height > 1.8 * piece.height) return false;
  if (piece.length > 2.5 * piece.height && Math.abs(skew(line.angle, piece.angle)) > 0.2)
    return false;
  const {along, down} = offsetFrom(line, piece);
  return Math.abs(along) < reach && Math.abs(down) < 0.35 * line.height;
}

function joinWords(boxes: Box[]): Box[] {
  const lines: Box[] = [];
  for (const piece of boxes.sort((a, b) => b.length - a.length)) {
    const line = lines.find(candidate => continues(candidate, piece));
    if (line) Object.assign(line, boxAround([line, piece], line.angle), {height: line.height});
    else lines.push(piece);
  }
  return lines.length < boxes.length ? joinWords(lines) : lines;
}

/** The lines of text in the detector's `edges`, longest first, in the detector's pixels. */
export const textBoxesIn = (edges: Int32Array): Box[] =>
  joinWords(
    blobsIn(edges)
      .filter(blob => blob.area >= LEAST_AREA_PX)
      .map(boxOf),
  );
