import {crossing, type Crossings, crossingsOf, type Edge} from './edges';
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
const OPPOSITE_SIDES_COSINE = 0.9;
/** The cosine of the sharpest corner. */
const CORNER_COSINE = 0.45;
const SHORTEST_SIDE_PX = 18;
const LEAST_SUPPORTED_SHARE = 0.45;
export const CARD_ASPECT = 88 / 63;

const MOST_CANDIDATES = 150;

/** Two edges that face each other, by their places in the list. (x, y) points from second to first. */
interface Pair extends Point {
  first: number;
  second: number;
  gap: number;
}

interface Candidate {
  narrow: Pair;
  wide: Pair;
  isOuter: boolean;
  score: number;
}

export const lengthOf = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** The pairs that are both darker, or both brighter, on the inside; narrowest first. */
function pairsOf(edges: Edge[], isOuter: boolean): Pair[] {
  const sign = isOuter ? 1 : -1;
  const pairs: Pair[] = [];
  edges.forEach(({x, y, distance}, first) => {
    for (let second = 0; second < first; second++) {
      const other = edges[second]!;
      const gap = sign * (distance + other.distance);
      if (gap < SHORTEST_SIDE_PX || x * other.x + y * other.y > -OPPOSITE_SIDES_COSINE) continue;
      pairs.push({
        first,
        second,
        gap,
        x: (sign * (x - other.x)) / 2,
        y: (sign * (y - other.y)) / 2,
      });
    }
  });
  return pairs.sort((a, b) => a.gap - b.gap);
}

/** Rewards a side for the length that is on an edge and punishes it for the rest. */
function sideScore({count, places, supports}: Crossings, side: number, ends: Pair): number {
  const from = side * count + ends.first;
  const to = side * count + ends.second;
  const length = Math.abs(places[to]! - places[from]!);
  const support = Math.abs(supports[to]! - supports[from]!);
  return length < SHORTEST_SIDE_PX || support < LEAST_SUPPORTED_SHARE * length
    ? -Infinity
    : 2 * support - length;
}

function sideLength({count, places}: Crossings, side: number, ends: Pair): number {
  return Math.abs(places[side * count + ends.first]! - places[side * count + ends.second]!);
}

/** 1 for a card's shape. Perspective squares a card more often than it stretches one. */
function shapeFit(crossings: Crossings, narrow: Pair, wide: Pair): number {
  const aspect =
    (sideLength(crossings, narrow.first, wide) + sideLength(crossings, narrow.second, wide)) /
    (sideLength(crossings, wide.first, narrow) + sideLength(crossings, wide.second, narrow));
  const oddness = Math.abs(Math.log(aspect)) - Math.log(CARD_ASPECT);
  return 1 / (1 + (oddness / (oddness < 0 ? 0.6 : 0.25)) ** 2);
}

function candidatesOf(pairs: Pair[], crossings: Crossings, isOuter: boolean): Candidate[] {
  const candidates: Candidate[] = [];
  pairs.forEach((narrow, at) => {
    const {x, y, gap, first, second} = narrow;
    for (let other = at + 1; other < pairs.length; other++) {
      const wide = pairs[other]!;
      if (wide.gap > 2 * gap) break;
      const cosine = x * wide.x + y * wide.y;
      if (cosine > CORNER_COSINE || cosine < -CORNER_COSINE) continue;
      let score = sideScore(crossings, first, wide);
      if (score > -Infinity) score += sideScore(crossings, second, wide);
      if (score > -Infinity) score += sideScore(crossings, wide.first, narrow);
      if (score > -Infinity) score += sideScore(crossings, wide.second, narrow);
      if (score > 0)
        candidates.push({narrow, wide, isOuter, score: score * shapeFit(crossings, narrow, wide)});
    }
  });
  return candidates;
}

function outlineOf({narrow, wide, isOuter, score}: Candidate, edges: Edge[]): Outline {
  const sides =
    narrow.x * wide.y > narrow.y * wide.x
      ? [narrow.first, wide.first, narrow.second, wide.second]
      : [narrow.first, wide.second, narrow.second, wide.first];
  const corners = sides.map((side, at) => crossing(edges[sides.at(at - 1)!]!, edges[side]!));
  return {corners, isOuter, score};
}

/** The likeliest card outlines among the edges that differ by more than a border's width. */
export function outlinesAmong(edges: Edge[], limit: number): Outline[] {
  const crossings = crossingsOf(edges);
  const candidates = [true, false]
    .flatMap(isOuter => candidatesOf(pairsOf(edges, isOuter), crossings, isOuter))
    .sort((a, b) => b.score - a.score);
  const kept: Outline[] = [];
  for (const candidate of candidates.slice(0, MOST_CANDIDATES)) {
    const outline = outlineOf(candidate, edges);
    const near = 0.055 * lengthOf(outline.corners[0]!, outline.corners[2]!);
    const repeats = (other: Outline) =>
      outline.corners.every(corner => other.corners.some(twin => lengthOf(corner, twin) < near));
    if (!kept.some(repeats) && kept.push(outline) === limit) break;
  }
  return kept;
}
