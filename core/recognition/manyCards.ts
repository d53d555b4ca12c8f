import {type Corner, cornerBelow, TITLE_TO_TYPE_WIDTHS} from './corner';
import {readFooter} from './footer';
import {type Box, facing, flipped, holds, offsetFrom, type Point, startOf} from './geometry';
import {isInParagraph} from './layout';
import {proposalsByOutline} from './titleProposals';
import {type PictureOcr, tilesOf} from './pictureOcr';
import type {Lexicon} from './lexicon';
import {NO_FOOTER, type Reading} from './reading';
import {readingOf, readTitle, type Title} from './title';
import {isTypeLine} from './typeLine';

// Pixels given to the detector.
const GLANCE = 512 * 512;
const TILE = 640 * 640;
/** Cards narrower than this share of the picture have titles that a glance can miss. */
const SMALL_CARD = 0.42;
const LEAST_EVIDENCE = 3;

/** The end of a sentence, a word from its middle, or a copyright line. */
const NO_TITLE = /[a-z]{3}\.$|^[a-z]+\W*$|(19|20)\d\d\W*[wW]/;

interface Find {
  title: Title;
  corner: Corner;
}

/** Where a point lies on a title's card, in card widths from the title's first letter. */
function placeOnCard({place}: Title, point: Point) {
  const {along, down} = offsetFrom(place, point);
  return {along: along / place.cardWidth, down: down / place.cardWidth};
}

function isOnCard(
  title: Title,
  point: Point,
  top: number,
  bottom: number,
  right = 0.8,
  left = -0.15,
): boolean {
  const {along, down} = placeOnCard(title, point);
  return along > left && along < right && down > top && down < bottom;
}

const isRepeat = (a: Box, b: Box) =>
  Math.hypot(a.x - b.x, a.y - b.y) < 0.15 * a.height && Math.cos(a.angle - b.angle) > 0.99;

class Table {
  finds: Find[] = [];
  private readonly tried: Box[] = [];
  private readonly typeLines: Box[] = [];

  constructor(
    private readonly ocr: PictureOcr,
    private readonly lexicon: Lexicon,
  ) {}

  async searchText(region: Box, pixels: number) {
    const lines = await this.ocr.findLines(region, pixels);
    for (const found of lines) {
      if (found.length < 1.5 * found.height || isInParagraph(found, lines)) continue;
      // The first title tells which way up the picture is.
      const known = this.finds[0]?.title.line.angle;
      for (const line of known === undefined ? [found, flipped(found)] : [facing(found, known)]) {
        if (await this.tryLine(line, title => cornerBelow(title, lines))) break;
      }
    }
  }

  async searchOutlines(region: Box) {
    for (const proposal of await proposalsByOutline(this.ocr, region, 8, 0.55)) {
      await this.tryLine(await proposal.line(), proposal.corner);
    }
  }

  /** The finds that are titles, and not rules text or the second half of a split card. */
  cards(): Find[] {
    const titles = this.finds.filter(({title}) => !this.isRulesText(title));
    return titles.filter(
      ({title}, at) => !titles.slice(0, at).some(other => areHalves(other.title, title)),
    );
  }

  /** Tells whether the line is accounted for. */
  private async tryLine(line: Box, cornerOf: (title: Title) => Corner): Promise<boolean> {
    const isAt = ({title}: Find) => holds(title.line, line) || holds(line, title.line);
    if (this.tried.some(other => isRepeat(other, line))) return false;
    this.tried.push(line);
    if (
      this.finds.some(
        find => isAt(find) && find.title.clear && find.title.line.length > 0.7 * line.length,
      )
    )
      return true;
    const title = await readTitle(this.ocr, line, this.lexicon.names);
    if (isTypeLine(title.text) && !title.clear) return this.typeLines.push(line) > 0;
    if (!title.clear && title.evidence < LEAST_EVIDENCE) return false;
    if (NO_TITLE.test(title.text)) return true;
    if (!this.finds.some(find => isAt(find) && find.title.evidence >= title.evidence)) {
      this.finds = [...this.finds.filter(find => !isAt(find)), {title, corner: cornerOf(title)}];
    }
    return true;
  }

  /** Under a type line, a lone word is a keyword and the card's own name is its rules. */
  private isRulesText(title: Title): boolean {
    const hasTypeLine = (top: number, bottom: number) =>
      this.typeLines.some(line => isOnCard(title, startOf(line), top, bottom, 0.15));
    if (this.typeLines.some(line => isOnCard(title, startOf(line), -0.03, 0.03, 0.05, -0.5)))
      return true;
    if (hasTypeLine(TITLE_TO_TYPE_WIDTHS - 0.15, TITLE_TO_TYPE_WIDTHS + 0.15)) return false;
    const [{name, text}] = title.names as [Title['names'][number]];
    const isUnder = (other: Title) => isOnCard(other, title.place, TITLE_TO_TYPE_WIDTHS - 0.1, 1.3);
    const above = this.finds.map(find => find.title).filter(isUnder);
    if (above.some(other => other.names[0]!.name === name && other.names[0]!.text !== text))
      return true;
    if (!hasTypeLine(-0.55, 0.03)) return !title.clear && above.length > 0 && !text.includes(' ');
    return (
      !text.includes(' ') || !title.clear || above.some(other => other.names[0]!.name === name)
    );
  }
}

function areHalves(a: Title, b: Title): boolean {
  const {along, down} = placeOnCard(a, b.place);
  return (
    a.names[0]!.name === b.names[0]!.name &&
    a.names[0]!.text !== b.names[0]!.text &&
    Math.hypot(along, down) < 1.2
  );
}

/** Reads every title of a fan, a spread or a binder page, and the foot of each uncovered card. */
export async function readManyCards(ocr: PictureOcr, lexicon: Lexicon): Promise<Reading[]> {
  const {whole} = ocr;
  const table = new Table(ocr, lexicon);
  await table.searchText(whole, GLANCE);
  const widest = Math.max(0, ...table.finds.map(find => find.title.place.cardWidth));
  if (widest < SMALL_CARD * Math.sqrt(whole.length * whole.height)) {
    for (const tile of [whole, ...tilesOf(whole, 0.5, 3)]) await table.searchOutlines(tile);
    for (const tile of tilesOf(whole, 0.6, 2)) await table.searchText(tile, TILE);
  }

  const cards = table.cards().sort((a, b) => a.title.place.y - b.title.place.y);
  const readings = [];
  for (const {title, corner} of cards) {
    const isCovered = cards.some(
      other => other.title !== title && isOnCard(title, other.title.place, 0, 1.2, 0.6),
    );
    readings.push(
      readingOf(title, title.clear, isCovered ? NO_FOOTER : await readFooter(ocr, lexicon, corner)),
    );
  }
  return readings;
}
