import {CHARACTERS, SYMBOLS} from './alphabet';
import {type Box, stretchOf} from './geometry';

/** One line of text as the recogniser saw it, in steps from left to right. */
export interface Strip {
  box: Box;
  text: string;
  /** For each character of `text`, the step at which it was seen. */
  steps: number[];
  /** For each step, the negative log probability of each of SYMBOLS. */
  costs: Float32Array;
}

export function decodeStrip(box: Box, best: Int32Array, costs: Float32Array): Strip {
  let text = '';
  const steps: number[] = [];
  best.forEach((character, step) => {
    if (character === 0 || character === best[step - 1]) return;
    text += CHARACTERS[character];
    steps.push(step);
  });
  return {box, text, steps, costs};
}

const stepCount = (strip: Strip) => strip.costs.length / SYMBOLS.length;

/** How far from the strip's start a character of its text lies. */
export const distanceTo = (strip: Strip, character: number) =>
  ((strip.steps[character]! + 0.5) / stepCount(strip)) * strip.box.length;

/** The strip without what follows its first wide gap, such as the mana cost after a title. */
export function firstPhrase(strip: Strip): Strip {
  const {box, text, steps, costs} = strip;
  const stepLength = box.length / stepCount(strip);
  const marks = steps.filter((_, at) => text[at] !== ' ');
  const last = marks.find(
    (step, at) => at >= 2 && ((marks[at + 1] ?? 0) - step) * stepLength > 1.5 * box.height,
  );
  if (last === undefined) return strip;
  const kept = steps.filter(step => step <= last);
  return {
    box: stretchOf(box, 0, (last + 3) * stepLength),
    text: text.slice(0, kept.length),
    steps: kept,
    costs: costs.subarray(0, (last + 3) * SYMBOLS.length),
  };
}

/** The price of skipping a step before or after the name: a set symbol, a mana cost, a border. */
const STRAY_LETTER_COST = 3;
const STRAY_DIGIT_COST = 0.3;
const FIRST_DIGIT = SYMBOLS.indexOf('0');

export function skipCosts({costs}: Strip): number[] {
  const skips = [];
  for (let row = 0; row < costs.length; row += SYMBOLS.length) {
    const digits = costs.subarray(row + FIRST_DIGIT, row + SYMBOLS.length);
    skips.push(Math.min(costs[row]!, STRAY_LETTER_COST, Math.min(...digits) + STRAY_DIGIT_COST));
  }
  return skips;
}

/**
 * Prices spellings against the model's probabilities instead of its best guess: the cost of the
 * cheapest way to lay the letters of `key` over the steps (CTC alignment). 0 is a perfect fit.
 */
export function spellingCosts(strip: Strip): (key: string) => number {
  const {costs} = strip;
  const skips = skipCosts(strip);
  return key => {
    const symbols = [...key].map(letter => SYMBOLS.indexOf(letter)).filter(symbol => symbol > 0);
    const count = symbols.length;
    // The cheapest paths that are on each letter, and in the gap before each letter or the end.
    const on = new Array<number>(count).fill(Infinity);
    const before = new Array<number>(count + 1).fill(Infinity);
    before[0] = 0;
    for (let step = 0, row = 0; step < skips.length; step++, row += SYMBOLS.length) {
      const blank = costs[row]!;
      before[count] = Math.min(before[count]!, on[count - 1]!) + skips[step]!;
      const first = Math.max(0, count - skips.length + step);
      for (let at = Math.min(step, count - 1); at >= first; at--) {
        const gap = before[at]!;
        const previous = at > 0 ? on[at - 1]! : Infinity;
        let from = on[at]! < gap ? on[at]! : gap;
        if (previous < from && symbols[at] !== symbols[at - 1]) from = previous;
        on[at] = from + costs[row + symbols[at]!]!;
        before[at] = (previous < gap ? previous : gap) + (at > 0 ? blank : skips[step]!);
      }
    }
    return Math.min(before[count]!, on[count - 1]!);
  };
}
