import {nameKey} from '../cards/names';
import {readFooter} from './footer';
import type {Box} from './geometry';
import {cardRegions} from './layout';
import {type Lead, leadsByLayout, leadsByOutline, TITLE_LIKE} from './leads';
import {type Lens, tilesOf} from './lens';
import type {Lexicon} from './lexicon';
import {type Footer, hasCodes, isBlank, NO_FOOTER, type Reading} from './reading';
import {isPlausible, readingOf, readTitle, type Title} from './title';

// Pixels given to the detector.
const GLANCE = 288 * 384;
const CLOSE_UP = 320 * 576;
const SURVEY = 576 * 768;

const LEADS_TRIED = 4;
const LEADS_WORTH_EFFORT = 2;
/** The views that suit a card which fills most of the picture. */
const QUICK_VIEWS = 2;
/** A name with less evidence is short enough to be a word of the rules, such as "Flash". */
const LONG_NAME = 9;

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

/**
 * Reads the one card that a picture shows. A quick search gives up after the views that suit a
 * card in the scanner's guide, because the next frame is a better bet than a longer look.
 */
export async function readOneCard(
  lens: Lens,
  lexicon: Lexicon,
  isQuick: boolean,
): Promise<Reading | null> {
  const footerOf = async (find: Find) =>
    (find.footer ??= await readFooter(lens, lexicon, find.corner(find.title)));
  const isConfirmed = async (find: Find) =>
    find.title.evidence > LONG_NAME ||
    find.likeness >= 2 * TITLE_LIKE ||
    !isBlank(await footerOf(find));

  let best: Find | undefined;
  for (const [viewsTried, view] of viewsOf(lens).entries()) {
    const hasAnswer = best && (isNamed(best) || !isBlank(best.footer ?? NO_FOOTER));
    if (viewsTried >= QUICK_VIEWS && (isQuick || (hasAnswer && viewsTried > QUICK_VIEWS))) break;
    for (const [rank, lead] of (await view()).slice(0, LEADS_TRIED).entries()) {
      const isWorthEffort = rank < LEADS_WORTH_EFFORT && lead.likeness >= TITLE_LIKE;
      const find = {
        ...lead,
        title: await readTitle(lens, await lead.line(), lexicon.names, isWorthEffort),
      };
      if (isNamed(find) && (await isConfirmed(find)))
        return readingOf(find.title, true, await footerOf(find));
      if (!best || worthOf(find) > worthOf(best)) best = find;
      if (isNamed(find)) break;
    }
    // A title in another language matches no name, but its collector line still tells the card.
    const isLegible =
      best &&
      best.likeness >= TITLE_LIKE &&
      (best.title.text.length >= 4 || best.likeness > 2 * TITLE_LIKE);
    if (best && isLegible && hasCodes(await footerOf(best))) break;
  }
  if (!best) return null;
  const footer = best.title.evidence > 0 ? await footerOf(best) : (best.footer ?? NO_FOOTER);
  const isCard =
    isNamed(best) ||
    isPlausible(best.title) ||
    (!isBlank(footer) && (best.title.text !== '' || hasCodes(footer)));
  return isCard ? readingOf(best.title, isNamed(best), footer) : null;
}
