import {allOf, type CardTest} from '../says';

/** One half of a combo: the cards named, and any other card that `fits`. */
export interface Part {
  names: string[];
  fits?: CardTest;
}

export interface ComboRule {
  parts: [Part, Part];
  /** One line for the player on what the two cards do together. */
  does: string;
  /** Mana that starts it, beyond casting the two cards. */
  mana?: number;
  /** It takes setting up, so it is never early. */
  needsHelp?: true;
}

/** Card names hold commas, so lists of them are written with semicolons. */
export const namesIn = (list: string) => list.split(';').map(name => name.trim());

/** The names are its best-known cards, which a deck that is one card short is pointed to. */
export const part = (names: string, ...tests: CardTest[]): Part => ({
  names: namesIn(names),
  fits: tests.length > 0 ? allOf(...tests) : undefined,
});

type Half = Part | string;
const asPart = (half: Half) => (typeof half === 'string' ? part(half) : half);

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
