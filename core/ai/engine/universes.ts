import {foldText} from '../../cards/names';
import type {CardPool, PoolCard} from './cardPool';

/** A world that a deck is themed on, whose cards are preferred and never cut. */
export interface Universe {
  name: string;
  /** Whether the card's printing in this set is part of it. */
  hasSet(set: string, entry: PoolCard): boolean;
}

/** A name, how themes refer to it, and how its sets are named. */
const FRANCHISES: [string, RegExp, RegExp][] = [
  [
    'The Lord of the Rings',
    /lord of the rings|\blotr\b|middle.earth|tolkien|hobbit/,
    /Middle-earth|Hobbit/,
  ],
  ['Doctor Who', /\b(?:doctor|dr\.?) who\b|tardis|dalek/, /Doctor Who/],
  ['Warhammer 40,000', /warhammer|\b40k\b/, /Warhammer/],
  ['Fallout', /\bfallout\b/, /Fallout/],
  ['Final Fantasy', /final fantasy|\bff ?(?:\d+|[ivx]+)\b/, /Final Fantasy/i],
  ['Marvel', /\bmarvel\b|spider.?man|avengers|x-men/, /Marvel/],
  ["Assassin's Creed", /assassin'?s creed/, /Assassin's Creed/],
  ['Avatar: The Last Airbender', /airbender|\batla\b/, /Airbender/],
  ['Teenage Mutant Ninja Turtles', /ninja turtles|\btmnt\b/, /Ninja Turtles/],
  ['Transformers', /transformers/, /Transformers/],
  ['Jurassic World', /jurassic/, /Jurassic/],
  ['Star Trek', /star trek/, /Star Trek/],
  [
    'Dungeons & Dragons',
    /dungeons (?:&|and) dragons|\bd ?[&n] ?d\b|baldur/,
    /Forgotten Realms|Baldur's Gate/,
  ],
];

/** Crossovers that were sold as Secret Lairs share one set, so their cards cannot be told apart. */
const SECRET_LAIRS =
  /secret lair|walking dead|stranger things|street fighter|\bsonic\b|tomb raider|spongebob|monty python|princess bride|playstation|ghostbusters/;

const CROSSOVERS = /universes beyond|crossovers?/;

export const isFrom = (entry: PoolCard, {hasSet}: Universe) =>
  entry.sets.some(set => hasSet(set, entry));

/** A card that an ordinary set has too is no trace of the universe. */
export const isOnlyFrom = (entry: PoolCard, {hasSet}: Universe) =>
  entry.sets.length > 0 && entry.sets.every(set => hasSet(set, entry));

const spaced = (text: string) => ` ${foldText(text).replace(/[^a-z0-9]+/g, ' ')} `;

/** One-word set names such as "Legends" or "Invasion" are also ordinary themes. */
function setNamedIn(text: string, pool: CardPool): string | undefined {
  const words = spaced(text);
  const isNamed = (set: string) =>
    words.includes(set.includes(' ') ? spaced(set) : `${spaced(set)}set `);
  return pool.setNames.filter(isNamed).sort((a, b) => b.length - a.length)[0];
}

const without = (text: string, words: RegExp) =>
  text.replace(new RegExp(`(?:${words.source})\\w*`, 'g'), ',');

/** The universe that a folded text names, if any, and the text without those words. */
export function universeIn(text: string, pool: CardPool): {universe?: Universe; rest: string} {
  const named = setNamedIn(text, pool);
  const rest = [
    ...(named ? [new RegExp(spaced(named).trim().replace(/ /g, '\\W+'))] : []),
    ...FRANCHISES.map(([, words]) => words),
    SECRET_LAIRS,
    CROSSOVERS,
  ].reduce(without, text);
  const found = (name: string, hasSet: Universe['hasSet']) => ({universe: {name, hasSet}, rest});
  const isCrossover: Universe['hasSet'] = (set, entry) => entry.crossoverSets.includes(set);

  const franchises = FRANCHISES.filter(([, words]) => words.test(text));
  if (franchises.length > 0) {
    const name = franchises.map(([title]) => title).join(', ');
    return found(name, set => franchises.some(([, , sets]) => sets.test(set)));
  }
  if (SECRET_LAIRS.test(text)) {
    return found(
      'Secret Lair',
      (set, entry) => set.includes('Secret Lair') && isCrossover(set, entry),
    );
  }
  if (named) return found(named, set => set.includes(named));
  return CROSSOVERS.test(text) ? found('Universes Beyond', isCrossover) : {rest};
}
