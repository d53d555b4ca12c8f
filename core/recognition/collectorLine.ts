import {SYMBOLS} from './alphabet';
import type {Box} from './geometry';
import type {Guess} from './reading';
import {distanceTo, type Strip} from './strip';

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
  box: Box;
  /** From the start of the box to the code's first letter, and to the dot or star after the code. */
  codeAt: number;
  markAt: number;
  /** From one letter to the next. */
  pitch: number;
}

/** From the first letter of "EMN • EN" to its last. */
const SET_LINE_PITCHES = 5.3;
const PLAIN_LANGUAGE_COST = 2.2;
const WORST_LANGUAGE_COST = 6;
const WORST_CODE_COST = 8;
/** For a code that the lexicon lacks: it may be a new set, or a misreading. */
const UNKNOWN_CODE_COST = 4;
/** The line is in capitals, though the model takes an O or an S for a small one now and then. */
const MOST_SMALL_LETTERS = 2;

/** Where the code and the language stand among a line's first characters. */
function findLanguage(characters: string[], glyphs: Glyph[], steps: number[]) {
  let best;
  for (let start = 0; start <= 2; start++) {
    // The dot or star between the two is sometimes read as a letter.
    for (let at = start + 3; at <= start + 4 && at + 1 < glyphs.length; at++) {
      const smallLetters = characters
        .slice(start, at + 2)
        .filter(character => /[a-z]/.test(character));
      if (smallLetters.length > MOST_SMALL_LETTERS) continue;
      // In a word such as LEGENDARY no gap sets the language apart.
      const isJoined = steps[at]! - steps[start + 2]! < 0.7 * (steps[start + 2]! - steps[start]!);
      // In "DE NILS" the E and the N are a word apart.
      const isSplit = steps[at + 1]! - steps[at]! > steps[start + 2]! - steps[start]!;
      const oddness =
        (isJoined || isSplit ? 4 : 0) +
        0.7 * start +
        1.2 * (at - start - 3) +
        0.5 * smallLetters.length;
      for (const [code, language] of LANGUAGES) {
        const cost =
          oddness +
          glyphs[at]![code[0]!]! +
          glyphs[at + 1]![code[1]!]! +
          (language === 'en' ? 0 : 2);
        if (cost < (best?.cost ?? WORST_LANGUAGE_COST)) best = {cost, start, end: at + 1, language};
      }
    }
  }
  return best;
}

/** Reads "M21 • EN": a set code followed by a language. */
export function parseSetLine(strip: Strip, setCodes: readonly string[]): SetLine | undefined {
  const places = [...strip.text.matchAll(/[A-Za-z0-9]/g)].slice(0, 8).map(match => match.index);
  const characters = places.map(place => strip.text[place]!);
  const glyphs = places.map(place => glyphAt(strip, place));
  const found = findLanguage(
    characters,
    glyphs,
    places.map(place => strip.steps[place]!),
  );
  if (!found) return undefined;
  const {start, end, language} = found;
  const [a, b, c] = glyphs.slice(start) as [Glyph, Glyph, Glyph];
  const doubt = Math.max(0, found.cost - PLAIN_LANGUAGE_COST);
  const costs: [string, number][] = [];
  for (const code of setCodes) {
    const cost = a[code[0]!]! + b[code[1]!]! + c[code[2]!]!;
    if (cost < WORST_CODE_COST) costs.push([code, cost + doubt]);
  }
  const asRead = characters
    .slice(start, start + 3)
    .join('')
    .toLowerCase();
  if (found.cost < 1 && !setCodes.includes(asRead)) costs.push([asRead, UNKNOWN_CODE_COST]);
  if (costs.length === 0) return undefined;
  const [from, codeEnd, languageStart, to] = [start, start + 2, end - 1, end].map(at =>
    distanceTo(strip, places[at]!),
  ) as [number, number, number, number];
  return {
    setCodes: ranked(costs),
    language,
    box: strip.box,
    codeAt: from,
    markAt: (codeEnd + languageStart) / 2,
    pitch: (to - from) / SET_LINE_PITCHES,
  };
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

/** Hardly any set counts to 3,000, and the leading 0 of "0141" is easily taken for an 8. */
const USUAL_THOUSANDS = DIGITS.slice(0, 3);
const USUAL_THOUSANDS_BONUS = 3;

/** The likeliest values of the digits at these places of the text. */
function numberGuesses(strip: Strip, from: number, count: number, trust: number): Guess[] {
  let guesses: Guess[] = [{text: '', confidence: trust}];
  for (let at = from; at < from + count; at++) {
    const glyph = glyphAt(strip, at);
    if (at === from && count === 4)
      for (const digit of USUAL_THOUSANDS) glyph[digit]! -= USUAL_THOUSANDS_BONUS;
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
  /** Shaped like nothing else on a card, so it counts even without a set code below it. */
  isDistinct: boolean;
  rarity?: string;
}

/** The groups are what precedes the number, and the number. `trust` allows for a lost digit. */
const NUMBER_FORMS = [
  {pattern: /^(.{0,3}?)(\d{3}) ?\/ ?\d{2}/, trust: 1, isDistinct: true}, // 141/269 R
  {pattern: /^(\W?[CURMLPT] ?)([0-2]\d{3})/, trust: 1, isDistinct: true}, // R 0141
  {pattern: /^(.{0,2}?)(\d{3})[17]?[0-4]\d{2}(?!\d)/, trust: 0.9, isDistinct: false},
  {pattern: /^(.{0,3}?)(0\d{3})(?!\d)/, trust: 0.9, isDistinct: false},
  {pattern: /^(\W?)(\d{3})(?!\d)/, trust: 0.9, isDistinct: false}, // 341 R
  {pattern: /^(\D{0,3}?)(\d{1,4})(?!\d)/, trust: 0.4, isDistinct: false},
];

/** The rarity letter stands before a number of four digits, and after any other. */
function rarityIn(text: string): string | undefined {
  const [, before, after] = /^\W?([CURMLPT]) ?[0-2O][\dO]{3}|\d{3} ?([CURMLPT])/.exec(text) ?? [];
  return before ?? after;
}

/** Reads the line above the set code. */
export function parseNumberLine(strip: Strip): NumberLine | undefined {
  const text = asDigits(strip.text);
  for (const {pattern, trust, isDistinct} of NUMBER_FORMS) {
    const [, before = '', digits] = pattern.exec(text) ?? [];
    if (!digits || !/\d/.test(strip.text.slice(before.length, before.length + digits.length)))
      continue;
    return {
      numbers: numberGuesses(strip, before.length, digits.length, trust),
      isDistinct,
      rarity: rarityIn(strip.text),
    };
  }
  return undefined;
}

/** Reads any part of "™ & © 1993-2009 Wizards of the Coast LLC 141/249". */
export function parseCopyrightLine(strip: Strip): {numbers: Guess[]; year?: number} {
  const year = [...strip.text.matchAll(/199[4-9]|20[0-3]\d/g)].at(-1)?.[0];
  const number =
    /(\d{1,3})\/\d{2,3}\D{0,2}$/.exec(strip.text) ?? /(?<=Coa\D{1,3})(\d{3})$/.exec(strip.text);
  return {
    numbers: number ? numberGuesses(strip, number.index, number[1]!.length, 0.9) : [],
    year: year ? Number(year) : undefined,
  };
}
