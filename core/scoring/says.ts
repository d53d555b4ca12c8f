import type {Card} from '../cards/card';
import {rulesText} from '../cards/rulesText';
import {ensure} from '../shared/collections';

export interface CardTest {
  (card: Card): boolean;
  /** Literals of which every card that passes holds one. Absent if there are none such. */
  cues?: string[];
}

const cued = (test: (card: Card) => boolean, cues?: string[]): CardTest =>
  Object.assign(test, {cues});

/**
 * Tests a card's rules text. `cue` is a literal that every match holds: without a JIT, looking
 * for it first is many times cheaper than running the pattern over every card.
 */
export const says = (cue: string, pattern?: RegExp) =>
  cued(
    card => {
      const text = rulesText(card);
      return text.includes(cue) && (pattern?.test(text) ?? true);
    },
    [cue],
  );

export const anyOf = (...tests: CardTest[]) =>
  cued(
    card => tests.some(test => test(card)),
    tests.every(test => test.cues) ? tests.flatMap(test => test.cues ?? []) : undefined,
  );

export const allOf = (...tests: CardTest[]) =>
  cued(card => tests.every(test => test(card)), tests.find(test => test.cues)?.cues);

export const not =
  (test: CardTest): CardTest =>
  card =>
    !test(card);

/** Many cues share their longest word, so one search for it rules them all out. */
const stemOf = (cue: string) =>
  cue.split(' ').reduce((longest, word) => (word.length > longest.length ? word : longest));

/** Like filtering `items` by their tests, but runs only the tests whose cue the card may hold. */
export function sieve<T>(items: readonly T[], testOf: (item: T) => CardTest): (card: Card) => T[] {
  const placesByCue = new Map<string, number[]>();
  items.forEach((item, at) => {
    for (const cue of testOf(item).cues ?? ['']) ensure(placesByCue, cue, () => []).push(at);
  });
  const cuesByStem = new Map<string, string[]>();
  for (const cue of placesByCue.keys()) ensure(cuesByStem, stemOf(cue), () => []).push(cue);
  const stems = [...cuesByStem.keys()];
  return card => {
    const text = rulesText(card);
    const places: number[] = [];
    // Indexed, because without a JIT an iterator costs more than the search.
    for (let at = 0; at < stems.length; at++) {
      const stem = stems[at] as string;
      if (!text.includes(stem)) continue;
      for (const cue of cuesByStem.get(stem) ?? [])
        if (text.includes(cue)) places.push(...(placesByCue.get(cue) ?? []));
    }
    if (places.length === 0) return [];
    return places
      .sort((a, b) => a - b)
      .filter((place, at) => place !== places[at - 1] && testOf(items[place] as T)(card))
      .map(place => items[place] as T);
  };
}
