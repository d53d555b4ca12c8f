import type {CardPlane} from './cardPlane';
import {type Box, facing, moved, offsetFrom, type Pose, startOf} from './geometry';
import {neighboursOf} from './layout';
import type {Title} from './title';

/** Where a card's collector lines should start, and the card's width there. */
export interface Corner extends Pose {
  cardWidth: number;
  slant?: number;
}

// Distances on a card, in card widths.
export const TITLE_TO_TYPE_WIDTHS = 0.715;
export const TITLE_TO_FOOTER_WIDTHS = 1.225;
/** From the number line down to the set line. */
export const LINE_PITCH_WIDTHS = 0.027;
const FOOTER = {left: 0.06, length: 0.3, y: 1.325, height: 0.03};

export function cornerOf(plane: CardPlane): Corner {
  const line = plane.box(FOOTER.left, FOOTER.left + FOOTER.length, FOOTER.y, FOOTER.height);
  return {...startOf(line), cardWidth: line.length / FOOTER.length, slant: line.slant};
}

/** The type line gives the card's scale and, under perspective, the direction of its left edge. */
export function cornerBelow({place, line}: Title, lines: readonly Box[]): Corner {
  const {cardWidth} = place;
  const starts = neighboursOf(line, lines)
    .map(other => startOf(facing(other.line, line.angle)))
    .map(start => ({angle: start.angle, ...offsetFrom(place, start)}))
    .filter(
      ({along, down}) =>
        down > 0.45 * cardWidth && down < cardWidth && Math.abs(along) < 0.35 * down,
    )
    .sort((a, b) => a.down - b.down);
  const [typeLine] = starts;
  if (!typeLine)
    return {...place, ...moved(place, -0.03 * cardWidth, TITLE_TO_FOOTER_WIDTHS * cardWidth)};
  // The type line may have been found in pieces, so the left edge is the straightest of all starts.
  const [lean] = starts
    .map(({along, down}) => along / down)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  const down = (typeLine.down * TITLE_TO_FOOTER_WIDTHS) / TITLE_TO_TYPE_WIDTHS;
  return {
    ...moved(place, lean! * down, down),
    angle: typeLine.angle,
    cardWidth: typeLine.down / TITLE_TO_TYPE_WIDTHS,
  };
}
