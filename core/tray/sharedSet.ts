import {countBy, maxBy, uniq, uniqBy} from 'es-toolkit/array';
import type {Card} from '../cards/card';
import {THE_LIST} from '../recognition/printingFit';

const MIN_NAMES = 3;
const MIN_SHARE = 0.7;

/**
 * The set that most of some cards were printed in, if there is one, given each card's printings.
 * Cards of one deck or box share a set, and that shows though no collector line is legible.
 * Of sets that hold as many, the first released is the original product.
 */
export function sharedSetOf(cards: readonly (readonly Card[])[]): string | undefined {
  const distinct = uniqBy(cards, ([card]) => card?.name);
  const counts = countBy(
    distinct.flatMap(printings => uniq(printings.map(card => card.setCode))),
    code => code,
  );
  const oldestFirst = distinct
    .flat()
    .filter(card => card.setCode !== THE_LIST)
    .sort((a, b) => a.releasedAt.localeCompare(b.releasedAt));
  const best = maxBy(oldestFirst, card => counts[card.setCode]!)?.setCode;
  return best && counts[best]! >= Math.max(MIN_NAMES, MIN_SHARE * distinct.length)
    ? best
    : undefined;
}
