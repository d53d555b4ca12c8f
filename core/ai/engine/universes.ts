import {foldText} from '../../cards/names';
import type {CardPool, PoolCard} from './cardPool';

/** A world that a deck is themed on, whose cards are preferred and never cut. */
export interface Universe {
  name: string;
  includes(entry: PoolCard): boolean;
}

/** A name, how themes refer to it, and how its sets are named. */
const FRANCHISES: [string, RegExp, RegExp][] = [
  ['The Lord of the Rings', /lord of the rings|\blotr\b|middle.earth|tolkien|hobbit/, /Middle-earth|Hobbit/],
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
  ['Dungeons & Dragons', /dungeons (?:&|and) dragons|\bd ?[&n] ?d\b|baldur/, /Forgotten Realms|Baldur's Gate/],
];

/** Crossovers that were sold as Secret Lairs share one set, so their cards cannot be told apart. */
const SECRET_LAIRS =
  /secret lair|walking dead|stranger things|street fighter|\bsonic\b|tomb raider|spongebob|monty python|princess bride|playstation|ghostbusters/;

const printedIn = (sets: Set<string>, isWanted: (set: string) => boolean) =>
  [...sets].some(isWanted);

const spaced = (text: string) => ` ${foldText(text).replace(/[^a-z0-9]+/g, ' ')} `;

/** One-word set names such as "Legends" or "Invasion" are also ordinary themes. */
function setNamedIn(theme: string, pool: CardPool): string | undefined {
  const words = spaced(theme);
  const isNamed = (set: string) =>
    words.includes(set.includes(' ') ? spaced(set) : `${spaced(set)}set `);
  return [...pool.setNames].filter(isNamed).sort((a, b) => b.length - a.length)[0];
}

export function universeOf(theme: string, pool: CardPool): Universe | undefined {
  const text = foldText(theme);
  const franchises = FRANCHISES.filter(([, spoken]) => spoken.test(text));
  if (franchises.length > 0) {
    const isTheirs = (set: string) => franchises.some(([, , sets]) => sets.test(set));
    const name = franchises.map(([title]) => title).join(', ');
    return {name: name.slice(0, 200), includes: entry => printedIn(entry.sets, isTheirs)};
  }
  if (SECRET_LAIRS.test(text)) {
    const isLair = (set: string) => set.includes('Secret Lair');
    return {name: 'Secret Lair', includes: entry => printedIn(entry.crossoverSets, isLair)};
  }
  const set = setNamedIn(theme, pool);
  if (set) return {name: set, includes: entry => printedIn(entry.sets, name => name.includes(set))};
  return /universes beyond|crossover/.test(text)
    ? {name: 'Universes Beyond', includes: entry => entry.crossoverSets.size > 0}
    : undefined;
}
