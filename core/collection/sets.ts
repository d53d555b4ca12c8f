import type {CardSet} from '../cards/cardSource';
import {groupBy} from '../shared/collections';
import {type Holding, type Tally, tallyOf} from './holdings';

export interface SetProgress extends Tally {
  code: string;
  name: string;
  /** Different collector numbers owned. Proxies do not count. */
  owned: number;
  /** Undefined until Scryfall's set list has loaded. */
  size: number | undefined;
}

export const ownedNumbers = (holdings: readonly Holding[]) =>
  new Set(holdings.filter(({stack}) => !stack.proxy).map(({stack}) => stack.collectorNumber));

const shareOf = ({owned, size}: SetProgress) => (size ? owned / size : 0);

/** The sets that the collection has cards from, the most complete first. */
export function setProgressOf(
  holdings: readonly Holding[],
  sets: readonly CardSet[] = [],
): SetProgress[] {
  const sizes = new Map(sets.map(set => [set.code, set.cardCount]));
  const bySet = groupBy(
    holdings.filter(({card}) => card),
    ({stack}) => stack.setCode,
  );
  return Array.from(bySet, ([code, group]) => ({
    ...tallyOf(group),
    code,
    name: group[0]?.card?.setName ?? code,
    owned: ownedNumbers(group).size,
    size: sizes.get(code),
  })).sort((a, b) => shareOf(b) - shareOf(a) || b.owned - a.owned);
}
