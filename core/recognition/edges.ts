import type {Point} from './geometry';

/** The edge finder's picture must have a shorter diagonal. */
export const EDGE_SPAN_PX = 352;

/** The points p, from the picture's middle, with p · (x, y) = distance. (x, y) is the brighter side. */
export interface Edge extends Point {
  distance: number;
  /** Running total of the pixels that are really on an edge. The picture's own sides have none. */
  support?: Float32Array;
}

/** A side of the picture counts as this much of an edge, since it may cut the card off. */
const SIDE_SUPPORTED_SHARE = 0.62;

export function edgesFrom(
  angles: Float32Array,
  distances: Float32Array,
  support: Float32Array,
): Edge[] {
  return Array.from(angles, (angle, at) => ({
    x: Math.cos(angle),
    y: Math.sin(angle),
    distance: distances[at]!,
    support: support.subarray(at * EDGE_SPAN_PX, (at + 1) * EDGE_SPAN_PX),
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

/**
 * For each edge `a` and each edge `b` across it, at `a * edges.length + b`: how far along `a` they
 * cross, and the support of `a` up to there. Thousands of outlines are then scored by subtraction.
 */
export interface Crossings {
  count: number;
  places: Float32Array;
  supports: Float32Array;
}

export function crossingsOf(edges: Edge[]): Crossings {
  const count = edges.length;
  const places = new Float32Array(count * count);
  const supports = new Float32Array(count * count);
  edges.forEach(({x, y, distance, support}, a) => {
    for (let b = 0; b < count; b++) {
      const other = edges[b]!;
      const sine = x * other.y - y * other.x;
      if (sine * sine < 0.25) continue;
      const place = (other.distance - distance * (x * other.x + y * other.y)) / sine;
      const step = Math.round(place + EDGE_SPAN_PX / 2);
      places[a * count + b] = place;
      supports[a * count + b] = support
        ? support[step < 0 ? 0 : step < EDGE_SPAN_PX ? step : EDGE_SPAN_PX - 1]!
        : SIDE_SUPPORTED_SHARE * place;
    }
  });
  return {count, places, supports};
}
