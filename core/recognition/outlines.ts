import {crossing, type Edge, placeOn, supportBetween} from './edges';
import type {Point} from './geometry';

/** Four edges that may be a card's. */
export interface Outline {
  /** Clockwise. */
  corners: Point[];
  /** Darker inside, as the outer rim of a black border is. The inner rim is the reverse. */
  isOuter: boolean;
  score: number;
}

/** The cosine of the widest angle that perspective opens between opposite sides. */
const OPPOSITE = 0.9;
/** The cosine of the sharpest corner. */
const SQUARE = 0.45;
const SHORTEST_SIDE = 18;
const LEAST_SUPPORT = 0.45;
export const CARD_ASPECT = 88 / 63;

/** Two edges that face each other. (x, y) points from the second to the first. */
interface Pair extends Point {
  first: Edge;
  second: Edge;
  gap: number;
}

export const lengthOf = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

function pairsOf(edges: Edge[], sign: number): Pair[] {
  const pairs = [];
  for (let at = 0; at < edges.length; at++) {
    const first = edges[at]!;
    for (let other = 0; other < at; other++) {
      const second = edges[other]!;
      if (first.x * second.x + first.y * second.y > -OPPOSITE) continue;
      const gap = sign * (first.distance + second.distance);
      if (gap < SHORTEST_SIDE) continue;
      pairs.push({
        first,
        second,
        gap,
        x: (sign * (first.x - second.x)) / 2,
        y: (sign * (first.y - second.y)) / 2,
      });
    }
  }
  return pairs;
}

/** Rewards the length that is on an edge and punishes the rest, as well as an unlikely shape. */
function outlineOf(sides: Edge[], isOuter: boolean): Outline | undefined {
  const corners = [crossing(sides[3]!, sides[0]!)];
  const lengths = [];
  let score = 0;
  for (let at = 0; at < 4; at++) {
    const side = sides[at]!;
    const end = crossing(side, sides[(at + 1) % 4]!);
    const from = placeOn(side, corners[at]!);
    const to = placeOn(side, end);
    const length = Math.abs(to - from);
    const support = supportBetween(side, from, to);
    if (length < SHORTEST_SIDE || support < LEAST_SUPPORT * length) return undefined;
    if (at < 3) corners.push(end);
    lengths.push(length);
    score += support - (length - support);
  }
  const aspect = (lengths[0]! + lengths[2]!) / (lengths[1]! + lengths[3]!);
  const oddness = Math.abs(Math.log(aspect)) - Math.log(CARD_ASPECT);
  return {corners, isOuter, score: score / (1 + (oddness / (oddness < 0 ? 0.6 : 0.25)) ** 2)};
}

/** Every plausible card outline among the edges, the best first. */
export function outlinesAmong(edges: Edge[]): Outline[] {
  const outlines = [];
  for (const isOuter of [true, false]) {
    const pairs = pairsOf(edges, isOuter ? 1 : -1).sort((a, b) => a.gap - b.gap);
    for (let at = 0; at < pairs.length; at++) {
      const narrow = pairs[at]!;
      for (let other = at + 1; other < pairs.length; other++) {
        const wide = pairs[other]!;
        if (wide.gap > 2 * narrow.gap) break;
        if (Math.abs(narrow.x * wide.x + narrow.y * wide.y) > SQUARE) continue;
        const sides =
          narrow.x * wide.y > narrow.y * wide.x
            ? [narrow.first, wide.first, narrow.second, wide.second]
            : [narrow.first, wide.second, narrow.second, wide.first];
        const outline = outlineOf(sides, isOuter);
        if (outline) outlines.push(outline);
      }
    }
  }
  return outlines.sort((a, b) => b.score - a.score);
}

/** The best outlines that differ by more than a border's width. */
export function distinctOutlines(outlines: Outline[], limit: number): Outline[] {
  const kept: Outline[] = [];
  for (const outline of outlines.slice(0, 150)) {
    const near = 0.055 * lengthOf(outline.corners[0]!, outline.corners[2]!);
    const repeats = (other: Outline) =>
      outline.corners.every(corner => other.corners.some(twin => lengthOf(corner, twin) < near));
    if (!kept.some(repeats) && kept.push(outline) === limit) break;
  }
  return kept;
}
