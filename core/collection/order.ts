import {FIELDS, type Value} from '../cards/search/fields';
import {stackGain} from './gain';
import type {Holding} from './holdings';

export const SORT_KEYS = ['name', 'price', 'added', 'set', 'manaValue', 'gain'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Order {
  key: SortKey;
  descending: boolean;
}

const HIGHEST_FIRST: SortKey[] = ['price', 'added', 'gain'];

/** The direction that people want first: A to Z, dearest, newest. */
export const naturalOrder = (key: SortKey): Order => ({
  key,
  descending: HIGHEST_FIRST.includes(key),
});

type ValueOf = (holding: Holding) => Value;

/**
 * Equal values keep their order, and null comes last in either direction. Only the distinct values
 * are sorted, and without a comparator, which an engine with no JIT would have to interpret.
 */
function inValueOrder(holdings: readonly Holding[], valueOf: ValueOf, descending: boolean) {
  const groups = new Map<Value, Holding[]>();
  const valueless: Holding[] = [];
  holdings.forEach(holding => {
    const value = valueOf(holding);
    const group = value === null ? valueless : groups.get(value);
    if (group) group.push(holding);
    else groups.set(value, [holding]);
  });
  const distinct = [...groups.keys()];
  const values =
    typeof distinct[0] === 'number'
      ? new Float64Array(distinct as number[]).sort()
      : distinct.sort();
  if (descending) values.reverse();
  const sorted: Holding[] = [];
  const append = (holding: Holding) => sorted.push(holding);
  values.forEach(value => groups.get(value)?.forEach(append));
  return sorted.concat(valueless);
}

/** Sorts by the first value, then its ties by the second, and so on. */
export const sortByValues = (
  holdings: readonly Holding[],
  values: ValueOf[],
  descending: boolean,
) => values.reduceRight((sorted, valueOf) => inValueOrder(sorted, valueOf, descending), holdings);

const SORT_VALUES: Record<SortKey, ValueOf[]> = {
  name: [({names}) => names],
  price: [({unitPrice}) => unitPrice],
  added: [({stack}) => stack.addedAt],
  set: [({stack}) => stack.setCode || null, ({card}) => (card ? FIELDS.numberValue(card) : null)],
  manaValue: [({card}) => card?.manaValue ?? null],
  gain: [holding => stackGain(holding, holding.currency)],
};

/** Ties go by name. Cards that lack the value, such as a price, come last in either direction. */
export function sortHoldings(holdings: readonly Holding[], {key, descending}: Order) {
  const start = key === 'name' ? holdings : sortByValues(holdings, SORT_VALUES.name, false);
  return sortByValues(start, SORT_VALUES[key], descending);
}

export const mostValuable = (holdings: readonly Holding[], count: number) =>
  sortHoldings(
    holdings.filter(({unitPrice}) => unitPrice),
    naturalOrder('price'),
  ).slice(0, count);
