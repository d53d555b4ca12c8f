import {groupBy, sortBy, uniq, uniqBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import {distance} from 'fastest-levenshtein';
import {type Box, moved, stretchOf} from './geometry';
import {ACCURATE_HEIGHT_PX, type PictureOcr} from './pictureOcr';
import type {NameIndex} from './nameIndex';
import type {Footer, NameGuess, Reading, TitlePlace} from './reading';
import {distanceTo, firstPhrase, spellingCosts, type Strip} from './strip';

export interface Title {
  text: string;
  line: Box;
  place: TitlePlace;
  names: NameGuess[];
  /** How far the best name beats "this is other text". Above 0 it is the likelier of the two. */
  evidence: number;
  /** The text fits one name closely and no other. */
  clear: boolean;
}

const MOST_CANDIDATES = 6;
/** A longer name is less likely to fit by chance, so each letter buys tolerance for misreading. */
const TOLERANCE_PER_LETTER = 1.5;
const CHANCE_FIT_COST = 4;
const CLEAR_COST_PER_LETTER = 0.5;
const CLEAR_COST_MARGIN = 4;
/** Names that fit worse than this are not even offered. */
const LEAST_EVIDENCE = -4;
const NAMESAKE_SHARE = 0.05;
const LETTER_PITCH_WIDTHS = 0.026;
const TITLE_HEIGHT_WIDTHS = 0.066;

function placeOf(line: Box, strip: Strip): TitlePlace {
  const {text, box} = strip;
  const first = text.search(/[A-Za-z]/);
  const last = text.search(/[a-z][^a-z]*$/);
  const start = moved(
    box,
    (first < 0 ? line.height : distanceTo(strip, first)) - box.length / 2,
    0,
  );
  const cardWidth =
    last - first >= 3 && first >= 0
      ? (distanceTo(strip, last) - distanceTo(strip, first)) / (last - first) / LETTER_PITCH_WIDTHS
      : line.height / TITLE_HEIGHT_WIDTHS;
  return {...start, angle: line.angle, cardWidth};
}

/** Weighs one or more readings of the same line against the card names. */
export function matchNames(line: Box, strips: Strip[], index: NameIndex): Title {
  const texts = uniq(strips.map(strip => strip.text.replace(/[^A-Za-z]+$/, '')));
  const matches = texts.flatMap(text => index.nearest(text, MOST_CANDIDATES));
  // Names such as Wasteland and "Waste Land" have one key, and the spaces that were read order them.
  const spellings = Object.values(groupBy(matches, ({key}) => key)).map(group =>
    sortBy(
      uniqBy(
        group.filter((match, at) => at === 0 || match.face === match.name),
        ({name}) => name,
      ),
      [({face}) => (group.length > 1 ? distance(face, texts[0]!) : 0)],
    ),
  );
  const pricers = strips.map(spellingCosts);
  const fits = spellings
    .map(([first, ...namesakes]) => {
      const match = first!;
      const costs = pricers.map(costOf => costOf(match.key));
      // A good reading is not undone by a poor one, which more often means a badly placed strip.
      const cost = (Math.min(...costs) + sumBy(costs, Number) / costs.length) / 2;
      const letters = match.key.replace(/_/g, '').length;
      const evidence = TOLERANCE_PER_LETTER * letters - CHANCE_FIT_COST - cost;
      return {
        ...match,
        namesakes,
        cost,
        letters,
        evidence,
        strip: strips[costs.indexOf(Math.min(...costs))]!,
      };
    })
    .filter(fit => fit.evidence > LEAST_EVIDENCE)
    .sort((a, b) => a.cost - b.cost);

  const [best, second] = fits;
  const strip = best?.strip ?? strips.at(-1)!;
  const title = {
    text: strip.text.replace(/^[^A-Za-z0-9]+/, '').trim(),
    line,
    place: placeOf(line, strip),
  };
  if (!best) return {...title, names: [], evidence: LEAST_EVIDENCE, clear: false};
  const total = sumBy(fits, fit => Math.exp(best.cost - fit.cost)) + Math.exp(-best.evidence);
  return {
    ...title,
    names: fits.flatMap(fit =>
      [fit, ...fit.namesakes].map(({name, face}, at) => ({
        name,
        text: face,
        confidence: ((at === 0 ? 1 : NAMESAKE_SHARE) * Math.exp(best.cost - fit.cost)) / total,
      })),
    ),
    evidence: best.evidence,
    clear:
      best.evidence > 0 &&
      best.cost <= CLEAR_COST_PER_LETTER * best.letters &&
      (second?.cost ?? Infinity) - best.cost >= CLEAR_COST_MARGIN,
  };
}

/** Worth offering unasked. A short name needs a closer fit, since stray text often spells one. */
export const isPlausible = ({clear, evidence, text}: Title) =>
  clear || evidence > (text.length >= 12 ? 0 : 3);

export function readingOf({names, text, place}: Title, nameSure: boolean, footer: Footer): Reading {
  return {names, nameSure, title: text, place, ...footer};
}

/** The detector often clips a first or last letter, so strips reach past the line's ends. */
const withMargins = (line: Box, before: number, after: number) =>
  stretchOf(line, -before * line.height, line.length + after * line.height);

/** Reads on when the text runs up to the strip's end: "Dead" may be "Dead Reveler". */
async function readToEnd(ocr: PictureOcr, line: Box): Promise<Strip> {
  const strip = await ocr.read(withMargins(line, 0.5, 0.8));
  const phrase = firstPhrase(strip);
  const isCut =
    phrase === strip &&
    strip.box.length - distanceTo(strip, strip.text.length - 1) < 0.55 * line.height;
  return isCut && line.length < 14 * line.height
    ? firstPhrase(await ocr.read(withMargins(line, 0.5, 4)))
    : phrase;
}

/** Reads a line as a title, and takes a second, closer look at a near miss. */
export async function readTitle(
  ocr: PictureOcr,
  line: Box,
  index: NameIndex,
  alwaysTwice = false,
): Promise<Title> {
  const quick = await readToEnd(ocr, line);
  const title = matchNames(line, [quick], index);
  if (title.clear || (title.names.length === 0 && !alwaysTwice)) return title;
  const isBlurred = title.names.length === 0;
  const text = isBlurred ? line : stretchOf(quick.box, 0, distanceTo(quick, quick.text.length - 1));
  const careful = firstPhrase(await ocr.read(withMargins(text, 0.6, 1), ACCURATE_HEIGHT_PX, 1.1));
  return matchNames(line, [quick, careful], index);
}
