import {foldText} from '../cards/names';
import {type Budget, budgetFrom, type RequestOf} from './request';

export const DEFAULT_BRACKET = 3;

/** A theme taken apart, as far as that can be done without knowing any card. */
export interface ThemeText {
  /** What is asked for, with commas between its parts. */
  wanted: string;
  /** Each thing that is ruled out: "no goblins or elves" gives two. */
  unwanted: string[];
  bracket?: number;
  /** Without a scope, the job decides whether the price is for each card or for all. */
  price?: Budget & {scope?: 'card' | 'total'};
}

const NUMBER = String.raw`\d(?:[\d.,]*\d)?`;
const PRICE = new RegExp(
  String.raw`(?:\b(cards?|nothing|anything) (?:\w+ )??)?` +
    String.raw`(?:\b(?:under|below|over|above|less than|more than|cheaper than|at most|up to|max(?:imum)?) )?` +
    String.raw`(?:[$€] ?(${NUMBER})|(${NUMBER}) ?(?:[$€]|(?:dollars?|bucks?|usd|euros?|eur)\b)|(\d+) cents\b)` +
    String.raw`(?: or (?:less|under))?(?: (each|apiece|(?:per|a) card)\b| (?:in )?(total)\b)?`,
);

function priceIn(text: string): ThemeText['price'] {
  const [words = '', cards, before, after, cents, each, total] = PRICE.exec(text) ?? [];
  const amount = cents ? (Number(cents) / 100).toFixed(2) : (before ?? after ?? '');
  const budget = budgetFrom(amount, /€|eur/.test(words) ? 'eur' : 'usd');
  const isEach = Boolean(cards ?? each);
  return budget && {...budget, scope: total ? 'total' : isEach ? 'card' : undefined};
}

const NEGATION =
  /\b(?:no|not|never|without|avoid(?:ing)?|except|exclud(?:e|ing)|don'?t|hate(?<!\b(?:graveyard|artifact) hate)|zero)\b/;
const NEGATED_WORD = /\bnon-? ?(\w+)|\b(\w+)-free\b/g;
/** Where what is ruled out ends, and the theme goes on. */
const TURN = /[.;!?\n](?!\d)|\b(?:but|just|only|with|instead)\b|\band (?=lots|plenty|many|more)/;

/** A comma ends what is ruled out, unless it is part of a list, as in "no elves, orcs or rats". */
function splitSentence(sentence: string): Pick<ThemeText, 'wanted' | 'unwanted'> {
  const negation = NEGATION.exec(sentence);
  if (!negation) return {wanted: sentence, unwanted: []};
  const rest = sentence.slice(negation.index + negation[0].length);
  const [upToNext = ''] = rest.split(NEGATION);
  const [list = ''] = /^.*\bn?or\b[^,]*|^[^,]*/.exec(upToNext) ?? [];
  const later = splitSentence(rest.slice(list.length));
  return {
    wanted: `${sentence.slice(0, negation.index)},${later.wanted}`,
    unwanted: [...list.split(/,|\b(?:n?or|and)\b/), ...later.unwanted],
  };
}

const BRACKET_NUMBER = /\b(?:bracket ?|b)([1-5])\b/;
const BRACKET_WORDS: [RegExp, number][] = [
  [/\bcedh\b|\bcompetitive\b/, 5],
  [/\bhigh.power(?:ed)?\b|\boptimi[sz]ed\b/, 4],
  [/\bcasual\b|\bprecon(?:.level)?\b|\blow.power(?:ed)?\b/, 2],
];

export function readThemeText(theme: string): ThemeText {
  const text = foldText(theme);
  const price = priceIn(text);
  const rest = price ? text.replace(PRICE, ',') : text;
  const sentences = rest.replace(NEGATED_WORD, ',').split(TURN).map(splitSentence);
  const wanted = sentences.map(sentence => sentence.wanted).join(',');
  const unwanted = [
    ...sentences.flatMap(sentence => sentence.unwanted),
    ...Array.from(rest.matchAll(NEGATED_WORD), ([, after, before]) => after ?? before ?? ''),
  ];
  const bracket =
    Number(BRACKET_NUMBER.exec(wanted)?.[1]) ||
    BRACKET_WORDS.find(([words]) => words.test(wanted))?.[1];
  const withoutBracket = (part: string) =>
    BRACKET_WORDS.reduce(
      (left, [words]) => left.replace(words, ','),
      part.replace(BRACKET_NUMBER, ','),
    );
  return {
    wanted: withoutBracket(wanted),
    unwanted: unwanted.map(part => withoutBracket(part).trim()).filter(Boolean),
    bracket,
    price,
  };
}

export const targetBracketOf = ({
  bracket,
  theme,
}: Pick<RequestOf<'build'>['input'], 'bracket' | 'theme'>) =>
  bracket ?? readThemeText(theme).bracket ?? DEFAULT_BRACKET;
