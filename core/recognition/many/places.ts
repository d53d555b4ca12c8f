import {TITLE_TO_TYPE_WIDTHS} from '../corner';
import {type Box, moved, offsetFrom, type Point, type Pose} from '../geometry';
import {CARD_ASPECT} from '../outlines';
import type {TitlePlace} from '../reading';

/** From a card's top left corner to the middle of its title's first letter. */
const TITLE_INSET_WIDTHS = 0.1;

/** Where a point lies on a card, in card widths from the title's first letter. */
export function placeOnCard(place: TitlePlace, point: Point) {
  const {along, down} = offsetFrom(place, point);
  return {along: along / place.cardWidth, down: down / place.cardWidth};
}

/** Part of a card, in card widths from the title's first letter. */
export interface Zone {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const WHOLE_CARD: Zone = {
  left: -TITLE_INSET_WIDTHS,
  right: 1 - TITLE_INSET_WIDTHS,
  top: -TITLE_INSET_WIDTHS,
  bottom: CARD_ASPECT - TITLE_INSET_WIDTHS,
};

export const TITLE_START: Zone = {left: -0.25, right: 0.25, top: -0.15, bottom: 0.15};
export const TITLE_BAR: Zone = {left: -0.04, right: 0.84, top: -0.045, bottom: 0.045};
export const PICTURE: Zone = {left: -0.1, right: 0.4, top: 0.08, bottom: 0.55};

/** Where the type line starts. */
export const TYPE_LINE: Zone = {
  left: -0.2,
  right: 0.15,
  top: TITLE_TO_TYPE_WIDTHS - 0.15,
  bottom: TITLE_TO_TYPE_WIDTHS + 0.15,
};

export function isIn(zone: Zone, place: TitlePlace, point: Point): boolean {
  const {along, down} = placeOnCard(place, point);
  return along > zone.left && along < zone.right && down > zone.top && down < zone.bottom;
}

export const readsAlike = (a: Pose, b: Pose) => Math.cos(a.angle - b.angle) > 0.95;

export function boxOf({left, right, top, bottom}: Zone, place: TitlePlace): Box {
  const {angle, cardWidth} = place;
  return {
    ...moved(place, ((left + right) / 2) * cardWidth, ((top + bottom) / 2) * cardWidth),
    angle,
    length: (right - left) * cardWidth,
    height: (bottom - top) * cardWidth,
  };
}

/** The part of each card that the others leave in view. A card whose title shows lies on top there. */
export function visibleParts(places: readonly TitlePlace[]): Box[] {
  return places.map(place => {
    const zone = {...WHOLE_CARD};
    for (const other of places) {
      if (other === place || !readsAlike(place, other)) continue;
      const {along, down} = placeOnCard(place, other);
      if (down > 0.06 && Math.abs(along) < 0.3)
        zone.bottom = Math.min(zone.bottom, down - TITLE_INSET_WIDTHS);
      else if (along >= 0.3 && Math.abs(down) < 0.3)
        zone.right = Math.min(zone.right, along - TITLE_INSET_WIDTHS);
    }
    return boxOf({...zone, bottom: Math.max(zone.bottom, 0.04)}, place);
  });
}
