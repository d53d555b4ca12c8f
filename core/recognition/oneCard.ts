import {nameKey} from '../cards/names';
import {readFooter} from './footer';
import type {Box} from './geometry';
import {cardRegions} from './layout';
import {
  type TitleProposal,
  proposalsByLayout,
  proposalsByOutline,
  TITLE_LAYOUT_SCORE,
} from './titleProposals';
import {type PictureOcr, tilesOf} from './pictureOcr';
import type {Lexicon} from './lexicon';
import {type Footer, hasLikelyCodes, isBlank, NO_FOOTER, type Reading} from './reading';
import {isPlausible, readingOf, readTitle, type Title} from './title';
import {showsTypeLine} from './typeLine';
import {findCardPlanes, readByBlurredTitle, readByFooter} from './wholeCard';

// The detector scales each region to about this many pixels.
const OVERVIEW_AREA_PX = 288 * 384;
const CLOSE_UP_AREA_PX = 320 * 576;
const FINE_OVERVIEW_AREA_PX = 448 * 608;

const PROPOSALS_TRIED = 4;
const PROPOSALS_READ_TWICE = 2;
/** The passes that suit a card which fills most of the picture. */
const QUICK_PASSES = 3;
/** A name with less evidence is short enough to turn up in other text. */
const LONG_NAME_EVIDENCE = 9;
const FAIR_NAME_EVIDENCE = 3;
/** A mana cost may be read as this many. */
const MOST_STRAY_LETTERS = 3;

/** Ever costlier ways to find a title. */
function passesOver(ocr: PictureOcr): (() => Promise<TitleProposal[]>)[] {
  let overview: Box[] = [];
  const detectAll = (pixels: number) => async () =>
    proposalsByLayout((overview = await ocr.findLines(ocr.whole, pixels)));
  const aroundText =
    (rank: number, proposalsIn: (region: Box) => Promise<TitleProposal[]>) => async () => {
      const region = cardRegions(overview, rank + 1)[rank];
      return region ? proposalsIn(region) : [];
    };
  const byOutline = (region: Box) => proposalsByOutline(ocr, region, 5, 0.4);
  const zoom = async (region: Box) =>
    proposalsByLayout(await ocr.findLines(region, CLOSE_UP_AREA_PX));
  return [
    () => proposalsByOutline(ocr, ocr.whole, 5, 0.2),
    () => proposalsByOutline(ocr, ocr.whole, 5, 0.55, {isSideways: true}),
    detectAll(OVERVIEW_AREA_PX),
    aroundText(0, zoom),
    ...tilesOf(ocr.whole, 0.5, 3).map(tile => () => proposalsByOutline(ocr, tile, 4, 0.6)),
    detectAll(FINE_OVERVIEW_AREA_PX),
    ...[0, 1].flatMap(rank => [aroundText(rank, byOutline), aroundText(rank, zoom)]),
  ];
}

interface Candidate extends TitleProposal {
  title: Title;
  footer?: Footer;
}

const scoreOf = ({title, layoutScore}: Candidate) =>
  Math.min(title.evidence, 12) + 1.5 * layoutScore + Math.min(nameKey(title.text).length, 6) / 2;

const isNamed = ({title, layoutScore}: Candidate) =>
  title.clear && (layoutScore >= TITLE_LAYOUT_SCORE || title.evidence > LONG_NAME_EVIDENCE);

class TitleSearch {
  /** The likeliest title so far that is not certainly a name. */
  private best?: Candidate;
  /** A name with no card around it, such as the keyword "Flash" or the speaker of a flavour text. */
  private stray?: Title;

  constructor(
    private readonly ocr: PictureOcr,
    private readonly lexicon: Lexicon,
  ) {}

  get hasSomething() {
    return this.stray !== undefined || !isBlank(this.best?.footer ?? NO_FOOTER);
  }

  /** A reading, as soon as one of the proposals settles the card. */
  async tryProposals(proposals: TitleProposal[]): Promise<Reading | undefined> {
    for (const [rank, proposal] of proposals.slice(0, PROPOSALS_TRIED).entries()) {
      const alwaysTwice = rank < PROPOSALS_READ_TWICE && proposal.layoutScore >= TITLE_LAYOUT_SCORE;
      const title = await readTitle(
        this.ocr,
        await proposal.line(),
        this.lexicon.names,
        alwaysTwice,
      );
      const candidate = {...proposal, title};
      if (isNamed(candidate)) {
        if (await this.isOnCard(candidate))
          return readingOf(title, true, await this.footerOf(candidate));
        this.stray ??= title;
      } else if (!this.best || scoreOf(candidate) > scoreOf(this.best)) {
        this.best = candidate;
        const isForeign =
          title.names.length === 0 &&
          /^[A-Z][a-z]{2}/.test(title.text) &&
          proposal.layoutScore >= 2 * TITLE_LAYOUT_SCORE;
        if (isForeign && ((await this.footerOf(candidate)).language ?? 'en') !== 'en') break;
      }
    }
    // A title that is hidden or in another language matches no name, but the collector line tells the card.
    const {best} = this;
    if (!best || best.layoutScore < (best.title.text.length >= 4 ? 1 : 2) * TITLE_LAYOUT_SCORE)
      return undefined;
    const footer = await this.footerOf(best);
    return hasLikelyCodes(footer) ? readingOf(best.title, false, footer) : undefined;
  }

  /** A title that is probably a name, if one stands where a card has its title. */
  async nearMiss(): Promise<Reading | undefined> {
    const {best, stray} = this;
    if (!best || !isPlausible(best.title)) return undefined;
    // A sentence that mentions a name has other words around it.
    const {text, names} = best.title;
    if (nameKey(text).length > nameKey(names[0]!.text).length + MOST_STRAY_LETTERS)
      return undefined;
    const isPlaced = best.layoutScore >= TITLE_LAYOUT_SCORE;
    if (stray && !(isPlaced && best.title.evidence > FAIR_NAME_EVIDENCE)) return undefined;
    if (!isPlaced && !(await this.isOnCard(best))) return undefined;
    return readingOf(best.title, false, await this.footerOf(best));
  }

  /** A title that is no name, over a footer that shows it to be a card's. */
  unknownTitle(): Reading | undefined {
    const {best} = this;
    return best?.title.text && best.footer && !isBlank(best.footer)
      ? readingOf(best.title, false, best.footer)
      : undefined;
  }

  private async isOnCard(candidate: Candidate): Promise<boolean> {
    const {title} = candidate;
    const isDistinct = title.evidence > LONG_NAME_EVIDENCE && title.names[0]!.text.includes(' ');
    if (isDistinct && candidate.layoutScore >= TITLE_LAYOUT_SCORE) return true;
    return (
      !isBlank(await this.footerOf(candidate)) ||
      showsTypeLine(this.ocr, title.place, candidate.corner(title))
    );
  }

  private async footerOf(candidate: Candidate): Promise<Footer> {
    return (candidate.footer ??= await readFooter(
      this.ocr,
      this.lexicon,
      candidate.corner(candidate.title),
      isPlausible(candidate.title) ? candidate.title.names[0]!.name : undefined,
    ));
  }
}

/**
 * Reads the one card that a picture shows. A quick search gives up after the passes that suit a
 * card in the scanner's guide, because the next frame is a better bet than a longer search.
 */
export async function readOneCard(
  ocr: PictureOcr,
  lexicon: Lexicon,
  isQuick: boolean,
): Promise<Reading | null> {
  const search = new TitleSearch(ocr, lexicon);
  const passes = passesOver(ocr);
  for (const pass of passes.slice(0, QUICK_PASSES)) {
    const reading = await search.tryProposals(await pass());
    if (reading) return reading;
  }

  const planes = await findCardPlanes(ocr);
  const byFooter = await readByFooter(ocr, lexicon, isQuick ? planes.slice(0, 1) : planes);
  if (byFooter && (byFooter.nameSure || byFooter.language !== 'en')) return byFooter;

  for (const [at, pass] of (isQuick ? [] : passes.slice(QUICK_PASSES)).entries()) {
    if (at > 0 && (byFooter || search.hasSomething)) break;
    const reading = await search.tryProposals(await pass());
    if (reading) return reading;
  }
  return (
    (await search.nearMiss()) ??
    byFooter ??
    (isQuick ? undefined : await readByBlurredTitle(ocr, lexicon, planes)) ??
    search.unknownTitle() ??
    null
  );
}
