export interface Point {
  x: number;
  y: number;
}

/** A position with a reading direction: clockwise radians from "left to right". */
export interface Pose extends Point {
  angle: number;
}

/** A turned rectangle around its middle. `length` runs in the reading direction. */
export interface Box extends Pose {
  length: number;
  height: number;
  /** How far perspective leans the upright strokes, clockwise. */
  slant?: number;
}

/** The point that lies `along` the reading direction and `down` across it. */
export function moved({x, y, angle}: Pose, along: number, down: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {x: x + along * cos - down * sin, y: y + along * sin + down * cos};
}

/** The inverse of `moved`. */
export function offsetFrom({x, y, angle}: Pose, point: Point) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    along: (point.x - x) * cos + (point.y - y) * sin,
    down: (point.y - y) * cos - (point.x - x) * sin,
  };
}

export const startOf = (box: Box): Pose => ({...moved(box, -box.length / 2, 0), angle: box.angle});

export const flipped = (box: Box): Box => ({...box, angle: box.angle + Math.PI});

/** The smallest turn from one line to another, whichever way they are read. */
export function skew(from: number, to: number): number {
  const turn = to - from;
  return turn - Math.PI * Math.round(turn / Math.PI);
}

/** The same box, read in the direction nearest to `angle`. */
export const facing = (box: Box, angle: number): Box => ({
  ...box,
  angle: angle + skew(angle, box.angle),
});

/** The stretch of a box's line between two distances from its start. */
export function stretchOf(box: Box, from: number, to: number): Box {
  return {...box, ...moved(box, (from + to - box.length) / 2, 0), length: to - from};
}

/** The smallest box at this angle that holds the lines. */
export function boxAround(lines: readonly Box[], angle: number): Box {
  const origin = {x: 0, y: 0, angle};
  const ends = lines.flatMap(line =>
    [-0.5, 0.5].map(side => offsetFrom(origin, moved(line, side * line.length, 0))),
  );
  const alongs = ends.map(end => end.along);
  const downs = ends.map(end => end.down);
  const [left, right] = [Math.min(...alongs), Math.max(...alongs)];
  const [top, bottom] = [Math.min(...downs), Math.max(...downs)];
  const middle = moved(origin, (left + right) / 2, (top + bottom) / 2);
  return {...middle, angle, length: right - left, height: bottom - top};
}

export function holds(box: Box, point: Point): boolean {
  const {along, down} = offsetFrom(box, point);
  return Math.abs(along) < box.length / 2 && Math.abs(down) < box.height / 2;
}

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));
