import type {Card} from '../cards/card';

/** Remembers `compute`'s answer for as long as the card lives. Cards never change, so it holds. */
export function perCard<T>(compute: (card: Card) => T): (card: Card) => T {
  const answers = new WeakMap<Card, T>();
  return card => {
    if (!answers.has(card)) answers.set(card, compute(card));
    return answers.get(card) as T;
  };
}
