import {type Box, type Point, skew} from './geometry';
import {CARD_ASPECT, lengthOf, type Outline} from './outlines';

/** Where the inner rim of the border runs, in card widths from the top left corner. */
const INNER = {left: 0.045, top: 0.045, width: 0.91, height: 1.275};
const OUTER = {left: 0, top: 0, width: 1, height: CARD_ASPECT};

/** Maps places on a card, in card widths from its top left corner, into the picture. */
export class CardPlane {
  private readonly tiltX: number;
  private readonly tiltY: number;

  /** `corners` run clockwise from the top left. */
  constructor(
    private readonly corners: [Point, Point, Point, Point],
    private readonly isOuter: boolean,
    private readonly isSideways = false,
  ) {
    const [a, b, c, d] = corners;
    const bend = {x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y};
    const right = {x: b.x - c.x, y: b.y - c.y};
    const bottom = {x: d.x - c.x, y: d.y - c.y};
    const area = right.x * bottom.y - bottom.x * right.y;
    this.tiltX = (bend.x * bottom.y - bottom.x * bend.y) / area;
    this.tiltY = (right.x * bend.y - bend.x * right.y) / area;
  }

  /** The same card turned a quarter clockwise, as split cards, rooms and battles are read. */
  sideways = () => new CardPlane(this.corners, this.isOuter, true);

  at(along: number, down: number): Point {
    const [x, y] = this.isSideways ? [down, CARD_ASPECT - along] : [along, down];
    const rim = this.isOuter ? OUTER : INNER;
    const u = (x - rim.left) / rim.width;
    const v = (y - rim.top) / rim.height;
    const [a, b, , d] = this.corners;
    const [wa, wb, wd] = [1 - u - v, u * (1 + this.tiltX), v * (1 + this.tiltY)];
    const total = wa + wb + wd;
    return {
      x: (wa * a.x + wb * b.x + wd * d.x) / total,
      y: (wa * a.y + wb * b.y + wd * d.y) / total,
    };
  }

  /** The part of the card between `left` and `right` and around the height `y`. */
  box(left: number, right: number, y: number, height: number): Box {
    const [start, end] = [this.at(left, y), this.at(right, y)];
    const [top, bottom] = [-0.5, 0.5].map(side =>
      this.at((left + right) / 2, y + side * height),
    ) as [Point, Point];
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    const slant = skew(angle + Math.PI / 2, Math.atan2(bottom.y - top.y, bottom.x - top.x));
    return {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      angle,
      slant,
      length: lengthOf(start, end),
      height: lengthOf(top, bottom) * Math.cos(slant),
    };
  }
}

/** The ways in which a card can lie in an outline: two, or four when perspective squares it. */
export function planesIn({corners, isOuter}: Outline): CardPlane[] {
  return [0, 1, 2, 3].flatMap(turn => {
    const [a, b, c, d] = [...corners.slice(turn), ...corners.slice(0, turn)] as [
      Point,
      Point,
      Point,
      Point,
    ];
    const aspect = (lengthOf(b, c) + lengthOf(d, a)) / (lengthOf(a, b) + lengthOf(c, d));
    return aspect > 0.75 ? [new CardPlane([a, b, c, d], isOuter)] : [];
  });
}
