import {planesIn} from './cardPlane';
import {type Corner, cornerBelow, cornerOf} from './corner';
import type {Box} from './geometry';
import {titleCandidates} from './layout';
import type {PictureOcr} from './pictureOcr';
import type {Title} from './title';
import {findTitleBar, titleLineIn} from './titleBar';

/** A place where a title may be. */
export interface TitleProposal {
  /** From TITLE_LAYOUT_SCORE up, the place is where a card has its title. */
  layoutScore: number;
  line(): Promise<Box>;
  /** Where the card's collector lines are, once its title is read. */
  corner(title: Title): Corner;
}

export const TITLE_LAYOUT_SCORE = 1.5;

/** Title bars of the card outlines in a region, the likeliest first. Cheap, and blind to language. */
export async function proposalsByOutline(
  ocr: PictureOcr,
  region: Box,
  limit: number,
  leastContrast: number,
  {isSideways = false} = {},
): Promise<TitleProposal[]> {
  const outlines = await ocr.findOutlines(region, limit);
  const proposals = [];
  for (const outline of outlines) {
    const standing = outline.score / outlines[0]!.score;
    for (const plane of planesIn(outline)) {
      const bar = await findTitleBar(ocr, isSideways ? plane.sideways() : plane);
      if (bar.contrast < leastContrast) continue;
      const corner = cornerOf(plane);
      proposals.push({
        layoutScore: 4 * bar.contrast + 2 * standing + 0.6 * Math.cos(corner.angle) - 2.1,
        line: () => titleLineIn(ocr, bar),
        corner: () => corner,
      });
    }
  }
  return proposals.sort((a, b) => b.layoutScore - a.layoutScore);
}

/** Detected lines, the likeliest title first. Works where the card's edges are hidden or cut off. */
export const proposalsByLayout = (lines: readonly Box[]): TitleProposal[] =>
  titleCandidates(lines).map(({line, layoutScore}) => ({
    layoutScore,
    line: async () => line,
    corner: title => cornerBelow(title, lines),
  }));
