import {planesIn} from './cardPlane';
import {type Corner, cornerBelow, cornerOf} from './corner';
import type {Box} from './geometry';
import {titleCandidates} from './layout';
import type {Lens} from './lens';
import type {Title} from './title';
import {findTitleBar, titleLineIn} from './titleBar';

/** A place where a title may be. */
export interface Lead {
  /** From TITLE_LIKE up, the place is where a card has its title. */
  likeness: number;
  line(): Promise<Box>;
  /** Where the card's collector lines are, once its title is read. */
  corner(title: Title): Corner;
}

export const TITLE_LIKE = 1.5;

/** Title bars of the card outlines in a region, the likeliest first. Cheap, and blind to language. */
export async function leadsByOutline(
  lens: Lens,
  region: Box,
  limit: number,
  leastContrast: number,
  {isSideways = false} = {},
): Promise<Lead[]> {
  const outlines = await lens.findOutlines(region, limit);
  const leads = [];
  for (const outline of outlines) {
    const standing = outline.score / outlines[0]!.score;
    for (const plane of planesIn(outline)) {
      const bar = await findTitleBar(lens, isSideways ? plane.sideways() : plane);
      if (bar.contrast < leastContrast) continue;
      const corner = cornerOf(plane);
      leads.push({
        likeness: 4 * bar.contrast + 2 * standing + 0.6 * Math.cos(corner.angle) - 2.1,
        line: () => titleLineIn(lens, bar),
        corner: () => corner,
      });
    }
  }
  return leads.sort((a, b) => b.likeness - a.likeness);
}

/** Detected lines, the likeliest title first. Works where the card's edges are hidden or cut off. */
export const leadsByLayout = (lines: readonly Box[]): Lead[] =>
  titleCandidates(lines).map(({line, likeness}) => ({
    likeness,
    line: async () => line,
    corner: title => cornerBelow(title, lines),
  }));
