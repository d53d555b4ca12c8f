import {namesIn} from '../ratings/ratings';
import {allOf, type CardTest} from '../says';

/** One half of a combo: any card whose text `fits`, and the cards named. */
export interface Part {
  fits?: CardTest;
  names: string[];
}

/** A kind of combo, for cards too new to be in the published list. One part or both are a family. */
export interface ComboRule {
  parts: [Part, Part];
  /** One line for the player on what the two cards do together. */
  does: string;
  /** Mana that starts it, beyond casting the two cards. */
  mana?: number;
  /** It takes setting up, so it is never early. */
  needsHelp?: true;
}

export const named = (names: string): Part => ({names: namesIn(names)});

/** The cards that pass every test. `and` adds cards that do the same job in other words. */
export function family(...tests: CardTest[]) {
  const fits = allOf(...tests);
  return {fits, names: [], and: (names: string): Part => ({fits, names: namesIn(names)})};
}

type Half = Part | string;
const asPart = (half: Half) => (typeof half === 'string' ? named(half) : half);

/** Two cards that win or go infinite by themselves. */
export const unaided = (first: Half, second: Half, does: string, mana?: number): ComboRule => ({
  parts: [asPart(first), asPart(second)],
  does,
  mana,
});

/** Two cards that do so only on a certain board, or with some help from the rest of the deck. */
export const aided = (first: Half, second: Half, does: string): ComboRule => ({
  ...unaided(first, second, does),
  needsHelp: true,
});
