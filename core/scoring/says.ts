import type {Card} from '../cards/card';
import {rulesText} from './rulesText';

export type CardTest = (card: Card) => boolean;

/**
 * Tests a card's rules text. `cue` is a literal that every match holds: without a JIT, looking
 * for it first is many times cheaper than running the pattern over every card.
 */
export const says =
  (cue: string, pattern?: RegExp): CardTest =>
  card => {
    const text = rulesText(card);
    return text.includes(cue) && (pattern?.test(text) ?? true);
  };

export const anyOf =
  (...tests: CardTest[]): CardTest =>
  card =>
    tests.some(test => test(card));

export const allOf =
  (...tests: CardTest[]): CardTest =>
  card =>
    tests.every(test => test(card));
