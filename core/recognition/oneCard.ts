import {nameKey} from '../cards/names';
import {type CardPlane, planesIn} from './cardPlane';
import {cornerOf} from './corner';
import {readFooter} from './footer';
import type {Box} from './geometry';
import {cardRegions} from './layout';
import {type Lead, leadsByLayout, leadsByOutline, TITLE_LIKE} from './leads';
import {type Lens, tilesOf} from './lens';
import type {Lexicon} from './lexicon';
import {type Footer, hasCodes, isBlank, NO_FOOTER, type Reading} from './reading';
import {isPlausible, readingOf, readTitle, type Title} from './title';
import {showsTypeLine} from './typeLine';

// Pixels given to the detector.
const GLANCE = 288 * 384;
const CLOSE_UP = 320 * 576;
const SURVEY = 448 * 608;

const LEADS_TRIED = 4;
const LEADS_WORTH_EFFORT = 2;
/** The views that suit a card which fills most of the picture. */
const QUICK_VIEWS = 3;
/** A name with less evidence is short enough to turn up in other text. */
const LONG_NAME = 9;
const FAIR_NAME = 3;

/** Ever costlier ways to find a title. */
function viewsOf(lens: Lens): (() => Promise<Lead[]>)[] {
  let overview: Box[] = [];
  const look = (pixels: number) => async () =>
    leadsByLayout((overview = await lens.findLines(lens.whole, pixels)));
  const aroundText = (rank: number, leadsIn: (region: Box) => Promise<Lead[]>) => async () => {
    const region = cardRegions(overview, rank + 1)[rank];
    return region ? leadsIn(region) : [];
  };
  const trace = (region: Box) => leadsByOutline(lens, region, 5, 0.4);
  const zoom = async (region: Box) => leadsByLayout(await lens.findLines(region, CLOSE_UP));
  return [
    () => leadsByOutline(lens, lens.whole, 5, 0.2),
    () => leadsByOutline(lens, lens.whole, 5, 0.55, {isSideways: true}),
    look(GLANCE),
    aroundText(0, zoom),
    ...tilesOf(lens.whole, 0.5, 3).map(tile => () => leadsByOutline(lens, tile, 4, 0.6)),
    look(SURVEY),
    ...[0, 1].flatMap(rank => [aroundText(rank, trace), aroundText(rank, zoom)]),
  ];
}

interface Find extends Lead {
  title: Title;
  footer?: Footer;
}

const worthOf = ({title, likeness}: Find) =>
  Math.min(title.evidence, 12) + 1.5 * likeness + Math.min(nameKey(title.text).length, 6) / 2;

const isNamed = ({title, likeness}: Find) =>
  title.clear && (likeness >= TITLE_LIKE || title.evidence > LONG_NAME);

class Search {
  /** The likeliest title so far that is not certainly a name. */
  private best?: Find;
  /** A name with no card around it, such as the keyword "Flash" or the speaker of a flavour text. */
  private stray?: Title;

  constructor(
    private readonly lens: Lens,
    private readonly lexicon: Lexicon,
  ) {}

  get hasSomething() {
    return this.stray !== undefined || !isBlank(this.best?.footer ?? NO_FOOTER);
  }

  /** A reading, as soon as one of the leads settles the card. */
  async follow(leads: Lead[]): Promise<Reading | undefined> {
    for (const [rank, lead] of leads.slice(0, LEADS_TRIED).entries()) {
      const isWorthEffort = rank < LEADS_WORTH_EFFORT && lead.likeness >= TITLE_LIKE;
      const title = await readTitle(
        this.lens,
        await lead.line(),
        this.lexicon.names,
        isWorthEffort,
      );
      const find = {...lead, title};
      if (isNamed(find)) {
        if (await this.isOnCard(find)) return readingOf(title, true, await this.footerOf(find));
        this.stray ??= title;
      } else if (!this.best || worthOf(find) > worthOf(this.best)) {
        this.best = find;
        const isForeign =
          title.names.length === 0 &&
          /^[A-Z][a-z]{2}/.test(title.text) &&
          lead.likeness >= 2 * TITLE_LIKE;
        if (isForeign && ((await this.footerOf(find)).language ?? 'en') !== 'en') break;
      }
    }
    // A title that is hidden or in another language matches no name, but the collector line tells the card.
    const {best} = this;
    if (!best || best.likeness < (best.title.text.length >= 4 ? 1 : 2) * TITLE_LIKE)
      return undefined;
    const footer = await this.footerOf(best);
    return hasCodes(footer) ? readingOf(best.title, false, footer) : undefined;
  }

  /** Glare or a finger can hide the title entirely and leave the collector line. */
  private async footOfOutline(): Promise<Reading | undefined> {
    const [outline] = await this.lens.findOutlines(this.lens.whole, 1);
    const uprightness = (plane: CardPlane) => Math.cos(cornerOf(plane).angle);
    const [plane] = outline
      ? planesIn(outline).sort((a, b) => uprightness(b) - uprightness(a))
      : [];
    if (!plane) return undefined;
    const corner = cornerOf(plane);
    const footer = await readFooter(this.lens, this.lexicon, corner);
    const place = {...plane.at(0.1, 0.1), angle: corner.angle, cardWidth: corner.cardWidth};
    return hasCodes(footer) ? {names: [], nameSure: false, title: '', place, ...footer} : undefined;
  }

  /** What there is to show for a search that settled nothing. */
  async bestGuess(): Promise<Reading | null> {
    const {best, stray} = this;
    if (
      best &&
      isPlausible(best.title) &&
      (!stray || (best.likeness >= TITLE_LIKE && best.title.evidence > FAIR_NAME))
    ) {
      return readingOf(best.title, false, await this.footerOf(best));
    }
    const byFooter = await this.footOfOutline();
    if (byFooter) return byFooter;
    if (stray) return readingOf(stray, false, NO_FOOTER);
    return best?.title.text && best.footer && !isBlank(best.footer)
      ? readingOf(best.title, false, best.footer)
      : null;
  }

  private async isOnCard(find: Find): Promise<boolean> {
    const {title} = find;
    const isDistinct = title.evidence > LONG_NAME && title.names[0]!.text.includes(' ');
    if (isDistinct && find.likeness >= TITLE_LIKE) return true;
    return (
      !isBlank(await this.footerOf(find)) ||
      showsTypeLine(this.lens, title.place, find.corner(title))
    );
  }

  private async footerOf(find: Find): Promise<Footer> {
    return (find.footer ??= await readFooter(this.lens, this.lexicon, find.corner(find.title)));
  }
}

/**
 * Reads the one card that a picture shows. A quick search gives up after the views that suit a
 * card in the scanner's guide, because the next frame is a better bet than a longer look.
 */
export async function readOneCard(
  lens: Lens,
  lexicon: Lexicon,
  isQuick: boolean,
): Promise<Reading | null> {
  const search = new Search(lens, lexicon);
  for (const [at, view] of viewsOf(lens)
    .slice(0, isQuick ? QUICK_VIEWS : undefined)
    .entries()) {
    if (at > QUICK_VIEWS && search.hasSomething) break;
    const reading = await search.follow(await view());
    if (reading) return reading;
  }
  return search.bestGuess();
}
