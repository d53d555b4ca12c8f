import type {Card} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';

/** One expression that matches wherever any of the given ones does. `^` starts an ability. */
export const union = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(pattern => pattern.source).join('|'), 'm');

/** A test of whether a card's rules text matches any of the patterns. */
export function mentions(...patterns: RegExp[]): (card: Card) => boolean {
  const pattern = union(...patterns);
  return card => pattern.test(rulesText(card));
}
