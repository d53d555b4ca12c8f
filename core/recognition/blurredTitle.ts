import {uniqBy} from 'es-toolkit/array';
import {meanBy, sumBy} from 'es-toolkit/math';
import {SYMBOLS} from './alphabet';
import {type Box, moved, stretchOf} from './geometry';
import type {NameIndex} from './nameIndex';
import {searchNames} from './nameSearch';
import {FAST_HEIGHT_PX, LOW_CONTRAST, type PictureOcr} from './pictureOcr';
import type {NameGuess} from './reading';
import {spellingCosts, type Strip} from './strip';

/** Crops of the title's line, in its heights. The model errs differently on each. */
const CROPS = [
  {height: 0.8, down: 0, widen: 1},
  {height: 0.92, down: 0.06, widen: 1},
  {height: 0.92, down: -0.06, widen: 1},
  {height: 0.8, down: 0, widen: 0.8},
];
const CANDIDATES = 40;
const LETTER_BONUS = 2.7;
/** A letter of average width. */
const LETTER_WIDTHS = 0.029;
/** For a name that is too long or too short for the line, by the logarithm of the ratio. */
const LENGTH_COST = 18;
const MOST_LENGTH_ERROR = 0.3;
/** What "this is no card's name" costs. */
const NO_NAME_COST = 0.5;
const GUESSES = 4;

const lettersWide = (text: string) =>
  sumBy([...text], letter =>
    /[ilj'., tfrI-]/.test(letter)
      ? 0.65
      : /[mwMW]/.test(letter)
        ? 1.55
        : /[A-Z]/.test(letter)
          ? 1.25
          : 1,
  );

/** The letters that the model is certain of. A name has to explain these, to be more than chance. */
function certainLetters({costs, steps}: Strip): number {
  const rowOf = (step: number) =>
    costs.subarray(step * SYMBOLS.length + 1, (step + 1) * SYMBOLS.length);
  return steps.filter(step => Math.min(...rowOf(step)) < 0.1).length;
}

/**
 * Guesses at a title whose letters run together, from the shape of the whole line. Costs as much
 * as several ordinary cards, and is never certain.
 */
export async function guessBlurredTitle(
  ocr: PictureOcr,
  line: Box,
  cardWidth: number,
  index: NameIndex,
): Promise<NameGuess[]> {
  const strips = [];
  const whole = stretchOf(line, 0, line.length + 0.3 * line.height);
  for (const {height, down, widen} of CROPS) {
    const crop = {...whole, ...moved(whole, 0, down * line.height), height: height * line.height};
    strips.push(await ocr.read(crop, FAST_HEIGHT_PX, widen, LOW_CONTRAST));
  }
  if (strips.every(({text}) => !/[a-z]/i.test(text))) return [];
  const pricers = strips.map(spellingCosts);
  const matches = strips
    .slice(0, 2)
    .flatMap(strip => searchNames(strip, index, LETTER_BONUS, CANDIDATES));
  const noName = NO_NAME_COST - LETTER_BONUS * meanBy(strips, certainLetters);
  const fits = uniqBy(matches, ({key}) => key)
    .map(({name, face, key}) => {
      const misfit = Math.abs(
        Math.log(line.length / (lettersWide(face) * LETTER_WIDTHS * cardWidth)),
      );
      const cost =
        meanBy(pricers, costOf => costOf(key)) -
        LETTER_BONUS * key.length +
        LENGTH_COST * Math.min(misfit, MOST_LENGTH_ERROR);
      return {name, text: face, odds: Math.exp(noName - cost)};
    })
    .sort((a, b) => b.odds - a.odds);
  const total = 1 + sumBy(fits, ({odds}) => odds);
  return fits
    .slice(0, GUESSES)
    .map(({name, text, odds}) => ({name, text, confidence: odds / total}));
}
