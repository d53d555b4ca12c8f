import {type Footer, NO_FOOTER, readFooter} from './footer';
import type {Box} from './geometry';
import {cardRegions, titleCandidates} from './layout';
import type {Lens} from './lens';
import type {Lexicon} from './lexicon';
import type {Reading} from './reading';
import {readTitle, type Title} from './title';

// Pixels given to the detector.
const GLANCE = 256 * 352;
const CLOSE_UP = 288 * 512;
const SURVEY = 576 * 768;

const LINES_TRIED = 4;
/** From here up, a line sits where a title does. */
const TITLE_LIKE = 1.5;

interface Find {
  title: Title;
  likeness: number;
  lines: Box[];
}

const worthOf = ({title, likeness}: Find) => Math.min(title.evidence, 12) + 1.5 * likeness;

const isSettled = ({title, likeness}: Find) =>
  title.clear && (likeness >= TITLE_LIKE || title.evidence > 10);

export function readingOf(title: Title, nameSure: boolean, footer: Footer): Reading {
  return {names: title.names, nameSure, title: title.text, place: title.place, ...footer};
}

/** The text found by ever closer and costlier looks. The caller stops when it has a title. */
function viewsOf(lens: Lens): (() => Promise<Box[]>)[] {
  let overview: Box[] = [];
  const look = (pixels: number) => async () =>
    (overview = await lens.findLines(lens.whole, pixels));
  const zoom = (rank: number) => async () => {
    const region = cardRegions(overview, rank + 1)[rank];
    return region ? lens.findLines(region, CLOSE_UP) : [];
  };
  return [look(GLANCE), zoom(0), look(SURVEY), zoom(0), zoom(1)];
}

/** Reads the one card that a picture shows. */
export async function readOneCard(lens: Lens, lexicon: Lexicon): Promise<Reading | null> {
  let best: Find | undefined;
  for (const view of viewsOf(lens)) {
    const lines = await view();
    for (const {line, likeness} of titleCandidates(lines).slice(0, LINES_TRIED)) {
      const find = {title: await readTitle(lens, line, lexicon.names), likeness, lines};
      if (isSettled(find)) {
        return readingOf(find.title, true, await readFooter(lens, lexicon, find.title, lines));
      }
      if (!best || worthOf(find) > worthOf(best)) best = find;
    }
  }
  if (!best) return null;
  const footer =
    best.likeness >= TITLE_LIKE || best.title.evidence > 0
      ? await readFooter(lens, lexicon, best.title, best.lines)
      : NO_FOOTER;
  const hasCodes = footer.setCodes.length > 0 && footer.numbers.length > 0;
  return hasCodes || best.title.evidence > 0 ? readingOf(best.title, false, footer) : null;
}
