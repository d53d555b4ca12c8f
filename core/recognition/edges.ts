import {clamp, type Point} from './geometry';

/** Steps of a full turn in which the edge finder tries directions. */
export const EDGE_ANGLES = 288;
/** In pixels. The edge finder's picture must have a shorter diagonal. */
export const EDGE_SPAN = 352;

/** The points p, from the picture's middle, with p · (x, y) = distance. (x, y) is the brighter side. */
export interface Edge extends Point {
  distance: number;
  /** Running total of the pixels that are really on an edge. The picture's own sides have none. */
  support?: Float32Array;
}

/** A side of the picture counts as this much of an edge, since it may cut the card off. */
const SIDE_SUPPORT = 0.62;

export function edgesFrom(
  angles: Float32Array,
  distances: Float32Array,
  support: Float32Array,
): Edge[] {
  return Array.from(angles, (angle, at) => ({
    x: Math.cos(angle),
    y: Math.sin(angle),
    distance: distances[at]!,
    support: support.subarray(at * EDGE_SPAN, (at + 1) * EDGE_SPAN),
  }));
}

/** The sides of a picture, each as an edge of either brightness. */
export const sidesOf = (width: number, height: number): Edge[] =>
  [-0.5, 0.5].flatMap(side =>
    [-1, 1].flatMap(sign => [
      {x: sign, y: 0, distance: side * width},
      {x: 0, y: sign, distance: side * height},
    ]),
  );

export function crossing(a: Edge, b: Edge): Point {
  const sine = a.x * b.y - a.y * b.x;
  return {
    x: (a.distance * b.y - b.distance * a.y) / sine,
    y: (b.distance * a.x - a.distance * b.x) / sine,
  };
}

/** How far along an edge a point on it lies. */
export const placeOn = (edge: Edge, point: Point) => edge.x * point.y - edge.y * point.x;

const stepAt = (place: number) => clamp(Math.round(place + EDGE_SPAN / 2), 0, EDGE_SPAN - 1);

/** The number of pixels between two places that are really on the edge. */
export const supportBetween = ({support}: Edge, from: number, to: number) =>
  support
    ? Math.abs(support[stepAt(to)]! - support[stepAt(from)]!)
    : SIDE_SUPPORT * Math.abs(to - from);
