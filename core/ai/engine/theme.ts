import {type Card, type Color, COLORS, isLand} from '../../cards/card';
import {foldText} from '../../cards/names';
import {rulesText} from '../../cards/rulesText';
import {hasRole, type Role} from '../../scoring/roles';
import {readThemeText, type ThemeText} from '../themeText';
import {type CardPool, isWithin, type PoolCard} from './cardPool';
import {hasTypeWord, singularsOf} from './creatureTypes';
import {COLOR_WORDS} from './popularity';
import {STRATEGIES} from './strategies';
import {isFrom, isOnlyFrom, type Universe, universeIn} from './universes';

/** How well a card answers one thing that a theme names, from 0 to 1. */
export type Topic = (card: Card) => number;

/** What the engine makes of a theme in the user's words. */
export interface ParsedTheme {
  topics: Topic[];
  colors: Color[];
  universe: Universe | undefined;
  price: ThemeText['price'];
  rulesOut(entry: PoolCard): boolean;
  rulesOutCombos: boolean;
  /** Words that could only be looked for in card names. */
  unknownWords: string[];
}

/** A card that matches less than `clear` is not ruled out: "no artifacts" keeps artifact removal. */
const MATCH = {full: 1, clear: 0.8, loose: 0.5};

const ROLE_WORDS: [RegExp, Role][] = [
  [/\bramp\b|\bmana (?:rocks?|dorks?)\b|\bacceleration\b/, 'ramp'],
  [/\b(?:mass )?land (?:destruction|denial)\b|\bmld\b/, 'mass-land-denial'],
  [/\b(?:card )?draw\b|\bcard advantage\b|\bcantrips?\b/, 'draw'],
  [/\btutors?\b/, 'tutor'],
  [/\b(?:board ?)?wipes?\b|\bsweepers?\b|\bwraths?\b|\bmass removal\b/, 'sweeper'],
  [/\b(?:spot )?removal\b|\binteraction\b/, 'removal'],
  [/\bcounter ?(?:spells?|magic)\b/, 'counterspell'],
  [/\bprotection\b/, 'protection'],
  [/\bgraveyard hate\b/, 'graveyard-hate'],
  [/\brecursion\b/, 'recursion'],
  [/\bstax\b|\bhatebears?\b/, 'stax'],
  [/\bextra turns?\b/, 'extra-turn'],
  [/\bwin ?con\w*/, 'win-condition'],
];

const when = (isMatch: boolean, match = MATCH.full) => (isMatch ? match : 0);

/** Players' words, and the cards that they mean. */
const VOCABULARY: [RegExp, Topic][] = [
  ...ROLE_WORDS.map(([words, role]): [RegExp, Topic] => [words, card => when(hasRole(card, role))]),
  [/\bgame ?changers?\b/, card => when(card.gameChanger)],
  [/\bmana ?base\b|\bfixing\b/, card => when(isLand(card))],
  ...STRATEGIES.flatMap(({words, isPayoff, isEnabler, isBroad}): [RegExp, Topic][] => {
    const topic: Topic = card =>
      when(isPayoff(card)) || when(isEnabler(card), isBroad ? MATCH.loose : MATCH.full);
    return words ? [[words, topic]] : [];
  }),
];

const COMBOS = /\b(?:two.card )?(?:infinite )?combos?\b|\binfinites?\b/;

const FILLER = new Set(
  (
    'a an the of to and or you your it its that this if is are on in for from as at by be has have ' +
    "more i i'd me my we want wants like need please give make build use include add do some any all " +
    'lots plenty many too much very really card cards deck decks stuff things tribal typal package ' +
    'theme themed based around about good best matter matters synergy set under over'
  ).split(' '),
);

/**
 * A type, or else a word of the rules. Undefined if no card's text has the word. A type that
 * qualifies something, as in "artifact removal", may be the card's own or its target's.
 */
function topicOfWord(word: string, pool: CardPool, isQualifier: boolean): Topic | undefined {
  const forms = singularsOf(word);
  const type = forms.map(form => pool.typeWords.get(form)).find(Boolean);
  const stem = type ? foldText(type) : word.replace(/(?<=\w{3})s$/, '');
  const pattern = new RegExp(`(?<!non-)\\b(?:${word}|${stem}s?)\\b`);
  const says = (card: Card) => pattern.test(rulesText(card));
  if (type) {
    const mention = pool.creatureTypes.has(type) ? MATCH.clear : MATCH.loose;
    return card =>
      when(hasTypeWord(card, type)) || when(says(card), isQualifier ? MATCH.full : mention);
  }
  const isKnown = /^[a-z]/.test(word) && pool.playable.some(({card}) => says(card));
  return isKnown ? card => when(says(card)) : undefined;
}

/** What one part of a theme names. */
function readPart(part: string, pool: CardPool) {
  const named = part.trim().includes(' ') ? pool.named(part) : undefined;
  if (named)
    return {topics: [(card: Card) => when(card === named.card)], colors: [], unknownWords: []};

  // An earlier entry takes its words from the later ones, but "voltron" means two of them.
  const topics: Topic[] = [];
  const taken: string[] = [];
  let rest = part;
  for (const [words, topic] of VOCABULARY) {
    const found = words.exec(rest)?.[0] ?? taken.find(text => words.exec(text)?.[0] === text);
    if (!found) continue;
    topics.push(topic);
    taken.push(found);
    rest = rest.replace(words, ' ');
  }
  const words = [...new Set(rest.match(/[\p{L}\d]+(?:'\w+)?/gu))].filter(word => !FILLER.has(word));
  const colors = COLORS.filter(color => words.includes(COLOR_WORDS[color]));
  const unknownWords: string[] = [];
  for (const word of words.filter(
    one => one !== 'mono' && !Object.values(COLOR_WORDS).includes(one),
  )) {
    const topic = topicOfWord(word, pool, taken.length > 0);
    if (topic) topics.push(topic);
    else unknownWords.push(word);
  }
  return {topics, colors, unknownWords};
}

const isNamedWith = (card: Card, words: readonly string[]) =>
  words.length > 0 &&
  foldText(card.name)
    .split(/[ ,-]/)
    .some(word => words.includes(word));

/** "No red dragons" rules out the cards that are both red and dragons. */
function readUnwanted(text: string, pool: CardPool) {
  const {universe, rest} = universeIn(text.replace(COMBOS, ''), pool);
  const {topics, colors, unknownWords} = readPart(rest, pool);
  const tests = [
    ...topics.map(topic => (entry: PoolCard) => topic(entry.card) >= MATCH.clear),
    ...colors.map(color => (entry: PoolCard) => entry.card.colorIdentity.includes(color)),
    ...(universe ? [(entry: PoolCard) => isOnlyFrom(entry, universe)] : []),
  ];
  const rulesOut = (entry: PoolCard) =>
    tests.length > 0 ? tests.every(test => test(entry)) : isNamedWith(entry.card, unknownWords);
  return {rulesOut, unknownWords};
}

export function readTheme(theme: string, pool: CardPool): ParsedTheme {
  const text = readThemeText(theme);
  const {universe, rest} = universeIn(text.wanted, pool);
  const wanted = rest.split(',').map(part => readPart(part, pool));
  const unwanted = text.unwanted.map(part => readUnwanted(part, pool));
  const names = wanted.flatMap(part => part.unknownWords);
  const topics = wanted.flatMap(part => part.topics);
  const byName: Topic = card => when(isNamedWith(card, names), MATCH.loose);
  return {
    topics: topics.length === 0 && names.length > 0 ? [byName] : topics,
    colors: wanted.flatMap(part => part.colors),
    universe,
    price: text.price,
    rulesOut: entry =>
      (text.price?.scope === 'card' && !isWithin(entry, text.price)) ||
      unwanted.some(part => part.rulesOut(entry)),
    rulesOutCombos: text.unwanted.some(part => COMBOS.test(part)),
    unknownWords: [...new Set([...names, ...unwanted.flatMap(part => part.unknownWords)])],
  };
}

/** The share of the theme's topics that a card answers, with 1 more if it is from its universe. */
export function themeMatchOf({topics, universe}: ParsedTheme, entry: PoolCard): number {
  const matched = topics.reduce((sum, topic) => sum + topic(entry.card), 0);
  return (
    matched / Math.max(topics.length, 1) + when(universe !== undefined && isFrom(entry, universe))
  );
}
