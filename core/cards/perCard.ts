import type {Card} from './card';

/** Remembers `compute`'s answer for as long as the card lives. Cards never change, so it holds. */
export function perCard<T>(compute: (card: Card) => T): (card: Card) => T {
  const answers = new WeakMap<Card, T>();
  return card => {
    const known = answers.get(card);
    if (known !== undefined || answers.has(card)) return known as T;
    const answer = compute(card);
    answers.set(card, answer);
    return answer;
  };
}
