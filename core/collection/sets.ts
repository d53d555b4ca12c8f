import type {CardSet} from '../cards/cardSource';
import {foldText} from '../cards/names';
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

/** In whole per cent. Only a complete set is 100, and only an untouched one is 0. */
export const completionOf = (owned: number, size: number) =>
  Math.min(100, Math.max(Math.min(owned, 1), Math.floor((100 * owned) / size)));

/** Keeps the sets that have each typed word in their name or code. */
export function findSets(sets: readonly SetProgress[], text: string): SetProgress[] {
  const words = foldText(text).split(/\s+/);
  return sets.filter(({name, code}) =>
    words.every(word => `${foldText(name)} ${code}`.includes(word)),
  );
}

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
