import {groupBy} from '../shared/collections';
import type {Holding} from './holdings';

export const SORT_KEYS = ['name', 'price', 'added'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Order {
  key: SortKey;
  descending: boolean;
}

/** The direction that people want first: A to Z, dearest, newest. */
export const naturalOrder = (key: SortKey): Order => ({key, descending: key !== 'name'});

// Both sorts run without a comparator, which an engine with no JIT would have to interpret.

function inNameOrder(holdings: readonly Holding[]): Holding[] {
  const labels = holdings.map(({names, stack}, at) => [names, stack.id, at].join('\0')).sort();
  return labels.map(label => holdings[Number(label.slice(label.lastIndexOf('\0') + 1))] as Holding);
}

/** Lowest value first. Equal values keep their order. */
function inValueOrder(holdings: Holding[], valueOf: (holding: Holding) => number): Holding[] {
  const groups = groupBy(holdings, valueOf);
  return Array.from(Float64Array.from(groups.keys()).sort()).flatMap(value => groups.get(value) ?? []);
}

/** Ties go by name. Cards with no price come last in either direction. */
export function sortHoldings(holdings: readonly Holding[], {key, descending}: Order): Holding[] {
  const byName = inNameOrder(holdings);
  const sign = descending ? -1 : 1;
  switch (key) {
    case 'name':
      return descending ? byName.reverse() : byName;
    case 'price':
      return inValueOrder(byName, ({unitPrice}) => (unitPrice === null ? Infinity : sign * unitPrice));
    case 'added':
      return inValueOrder(byName, ({stack}) => sign * stack.addedAt);
  }
}

export const mostValuable = (holdings: readonly Holding[], count: number) =>
  sortHoldings(
    holdings.filter(({unitPrice}) => unitPrice),
    naturalOrder('price'),
  ).slice(0, count);
