import {sumBy} from 'es-toolkit/math';
import {type Box, boxAround, flipped, offsetFrom, skew, startOf} from './geometry';

/** Perspective turns the lines of one card against each other by up to about this much. */
const PARALLEL_RADIANS = 0.3;
const MOST_LINES = 40;

/** Long enough for its direction to be trusted; mana symbols and specks of art are not. */
const isLine = (box: Box) => box.length > 2.2 * box.height;

export interface Neighbour {
  line: Box;
  /** From the start of the other line to the start of this one, in heights of the other line. */
  indent: number;
  drop: number;
}

/** The lines that run parallel to `line`, above and below it, within a card's width. */
export function neighboursOf(line: Box, lines: readonly Box[]): Neighbour[] {
  const start = startOf(line);
  const neighbours = [];
  for (const other of lines) {
    if (!isLine(other) || Math.abs(skew(line.angle, other.angle)) > PARALLEL_RADIANS) continue;
    const {along, down} = offsetFrom(start, other);
    const indent = (along - other.length / 2) / line.height;
    const drop = down / line.height;
    const endsBefore = along + other.length / 2 < -line.height;
    if (Math.abs(drop) > 0.5 && indent < 10 && !endsBefore)
      neighbours.push({line: other, indent, drop});
  }
  return neighbours;
}

/** Rules text has another line right above or below it; titles, even in a tight fan, do not. */
export const isInParagraph = (line: Box, lines: readonly Box[]) =>
  neighboursOf(line, lines).some(
    other =>
      Math.abs(other.drop) < 1.4 &&
      other.indent < line.length / line.height &&
      other.line.length > 4 * line.height,
  );

/** A title has nothing above it, the picture below it, and then lines that start where it does. */
function layoutScoreOf(line: Box, lines: readonly Box[]): number {
  const neighbours = neighboursOf(line, lines);
  const below = Math.min(...neighbours.filter(({drop}) => drop > 0).map(({drop}) => drop));
  const above = Math.min(...neighbours.filter(({drop}) => drop < 0).map(({drop}) => -drop));
  const body = neighbours.filter(
    ({drop, indent}) => drop > 5 && drop < 26 && Math.abs(indent) < 3.5,
  );
  return (
    0.5 * Math.min(body.length, 4) +
    (below < 2.5 ? -1.5 : below > 5 && below < 20 ? 2 : 0) +
    (above < 2.5 ? -2 : above < 20 ? -0.5 : 1) +
    (isLine(line) ? 0 : -2.5) +
    0.6 * Math.cos(line.angle)
  );
}

export interface TitleCandidate {
  line: Box;
  layoutScore: number;
}

/** Each line in both reading directions, the likeliest title first. */
export function titleCandidates(lines: readonly Box[]): TitleCandidate[] {
  const longest = lines.slice(0, MOST_LINES);
  return longest
    .filter(line => line.length > 1.5 * line.height)
    .flatMap(line => [line, flipped(line)])
    .map(line => ({line, layoutScore: layoutScoreOf(line, longest)}))
    .sort((a, b) => b.layoutScore - a.layoutScore);
}

/** Regions that would each hold the whole card around a block of text, the largest block first. */
export function cardRegions(lines: readonly Box[], limit: number): Box[] {
  const regions = [];
  let left = lines.slice(0, MOST_LINES).filter(isLine);
  while (left.length > 0 && regions.length < limit) {
    const pool = left;
    const blocks = pool.map(line => [
      line,
      ...neighboursOf(line, pool)
        .filter(({drop}) => Math.abs(drop) < 5)
        .map(other => other.line),
    ]);
    const weight = (block: Box[]) => sumBy(block, line => line.length / line.height);
    const block = blocks.reduce((a, b) => (weight(b) > weight(a) ? b : a));
    const text = boxAround(block, block[0]!.angle);
    const cardWidth = Math.max(1.2 * text.length, 13 * block[0]!.height);
    regions.push({...text, length: 1.4 * cardWidth, height: 2.5 * cardWidth});
    left = pool.filter(line => !block.includes(line));
  }
  return regions;
}
