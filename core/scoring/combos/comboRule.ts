import type {CardTest} from '../says';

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
  /** It needs a certain board, or a further card to turn it into a win, so it is never early. */
  needsHelp?: true;
}

/** Card names hold commas, so lists of them are written with semicolons. */
export const namesIn = (list: string) => list.split(';').map(name => name.trim());

export const part = (names: string, fits?: CardTest): Part => ({names: namesIn(names), fits});

type Half = Part | string;
const asPart = (half: Half) => (typeof half === 'string' ? part(half) : half);

/** Two cards that end the game by themselves. */
export const wins = (first: Half, second: Half, does: string, mana?: number): ComboRule => ({
  parts: [asPart(first), asPart(second)],
  does,
  mana,
});

/** Two cards that go infinite, or win, only with some help from the rest of the deck. */
export const loops = (first: Half, second: Half, does: string): ComboRule => ({
  ...wins(first, second, does),
  needsHelp: true,
});
