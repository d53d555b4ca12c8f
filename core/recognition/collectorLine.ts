import {SYMBOLS} from './alphabet';
import type {Guess} from './reading';
import type {Strip} from './strip';

/** Printed language codes, and Scryfall's for them. */
const LANGUAGES = Object.entries({
  en: 'en',
  de: 'de',
  fr: 'fr',
  it: 'it',
  sp: 'es',
  pt: 'pt',
  jp: 'ja',
  kr: 'ko',
  ru: 'ru',
  cs: 'zhs',
  ct: 'zht',
});
/** Characters that small print does not tell apart, and the price of taking one for the other. */
const LOOKALIKES: [string, number][] = [
  ['0o', 0],
  ['1il', 0.2],
  ['0dq', 2.5],
  ['odq', 2.5],
  ['5s', 1.5],
  ['8b', 2],
  ['2z', 2],
  ['6g', 2.5],
];
const GUESSES = 5;
const DIGITS = [...'0123456789'];

/** The price of reading one printed character as each of SYMBOLS. */
type Glyph = Record<string, number>;

function glyphAt({costs, steps}: Strip, character: number): Glyph {
  const row = steps[character]! * SYMBOLS.length;
  const seen: Glyph = {};
  for (let at = 1; at < SYMBOLS.length; at++) seen[SYMBOLS[at]!] = costs[row + at]!;
  // That a character stands here is settled; only which one is in question.
  const least = Math.min(...Object.values(seen));
  const glyph: Glyph = {};
  for (const symbol in seen) glyph[symbol] = seen[symbol]! - least;
  for (const [group, price] of LOOKALIKES) {
    const cheapest = Math.min(...[...group].map(symbol => seen[symbol]!)) - least + price;
    for (const symbol of group) glyph[symbol] = Math.min(glyph[symbol]!, cheapest);
  }
  return glyph;
}

const ranked = (costs: [string, number][]): Guess[] =>
  costs
    .sort((a, b) => a[1] - b[1])
    .slice(0, GUESSES)
    .map(([text, cost]) => ({text, confidence: Math.exp(-cost)}));

export interface SetLine {
  setCodes: Guess[];
  language: string;
}

/** Reads "M21 • EN": a known set code followed by a language. */
export function parseSetLine(strip: Strip, setCodes: readonly string[]): SetLine | undefined {
  const letters = [...strip.text.matchAll(/[A-Za-z0-9]/g)].slice(0, 8);
  const glyphs = letters.map(letter => glyphAt(strip, letter.index));
  let best = {cost: 6, start: -1, language: ''};
  for (let start = 0; start <= 2; start++) {
    // The dot or star between the two is sometimes read as a letter.
    for (let at = start + 3; at <= start + 4 && at + 1 < glyphs.length; at++) {
      const lowerCase = [0, 1, 2]
        .map(n => start + n)
        .concat(at, at + 1)
        .filter(n => /[abd-hjkmnqrty]/.test(letters[n]![0]));
      for (const [code, language] of LANGUAGES) {
        const cost =
          glyphs[at]![code[0]!]! +
          glyphs[at + 1]![code[1]!]! +
          0.7 * start +
          1.2 * (at - start - 3) +
          1.5 * lowerCase.length +
          (language === 'en' ? 0 : 2);
        if (cost < best.cost) best = {cost, start, language};
      }
    }
  }
  if (best.start < 0) return undefined;
  const [a, b, c] = glyphs.slice(best.start) as [Glyph, Glyph, Glyph];
  const costs: [string, number][] = [];
  for (const code of setCodes) {
    const cost = a[code[0]!]! + b[code[1]!]! + c[code[2]!]!;
    if (cost < 8) costs.push([code, cost]);
  }
  return costs.length > 0 ? {setCodes: ranked(costs), language: best.language} : undefined;
}

const AS_DIGIT: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  i: '1',
  S: '5',
  B: '8',
  Z: '2',
};

const asDigits = (text: string) => text.replace(/[OoDQIliSBZ]/g, letter => AS_DIGIT[letter]!);

/** The likeliest values of the digits at these places of the text. */
function numberGuesses(strip: Strip, from: number, count: number): Guess[] {
  let guesses: Guess[] = [{text: '', confidence: 1}];
  for (let at = from; at < from + count; at++) {
    const glyph = glyphAt(strip, at);
    const total = DIGITS.reduce((sum, digit) => sum + Math.exp(-glyph[digit]!), 0);
    guesses = guesses
      .flatMap(({text, confidence}) =>
        DIGITS.filter(digit => glyph[digit]! < 6).map(digit => ({
          text: text + digit,
          confidence: (confidence * Math.exp(-glyph[digit]!)) / Math.max(1, total),
        })),
      )
      .sort((a, b) => b.confidence - a.confidence)
      .slice(0, GUESSES);
  }
  return guesses.map(guess => ({...guess, text: String(Number(guess.text))}));
}

export interface NumberLine {
  numbers: Guess[];
  setSize?: number;
}

const NUMBER_FORMS = [
  /^(.{0,3}?)(\d{3}) ?[/17] ?(\d{3})/, // 141/269 R
  /^(.{0,3}?)(\d{2,3}) ?\/ ?(\d{2,3})?/,
  /^(.{0,3}?)(0\d{3})(?!\d)/, // R 0141
  /^(.{0,3}?)(\d{4})(?!\d)/,
  /^(\D{0,3}?)(\d{3})(?!\d)/, // 341 R
];

/** Reads the line above the set code. */
export function parseNumberLine(strip: Strip): NumberLine | undefined {
  const text = asDigits(strip.text);
  for (const form of NUMBER_FORMS) {
    const [, before = '', digits, size] = form.exec(text) ?? [];
    if (!digits || !/\d/.test(strip.text.slice(before.length, before.length + digits.length)))
      continue;
    return {
      numbers: numberGuesses(strip, before.length, digits.length),
      setSize: size ? Number(size) : undefined,
    };
  }
  return undefined;
}

export interface CopyrightLine extends NumberLine {
  year?: number;
}

/** Reads "™ & © 1993-2009 Wizards of the Coast LLC 141/249", the footer of cards before 2015. */
export function parseCopyrightLine(strip: Strip): CopyrightLine | undefined {
  const year = [...strip.text.matchAll(/199[3-9]|20[0-4]\d/g)].at(-1)?.[0];
  const number = /(\d{1,3})\/(\d{2,3})\D{0,2}$/.exec(strip.text);
  const isNumber = number && Number(number[2]) > 20;
  if (!year && !isNumber) return undefined;
  return {
    numbers: isNumber ? numberGuesses(strip, number.index, number[1]!.length) : [],
    setSize: isNumber ? Number(number[2]) : undefined,
    year: year && year !== '1993' ? Number(year) : undefined,
  };
}
