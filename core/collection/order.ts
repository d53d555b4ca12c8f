import type {Holding} from './holdings';

export const SORT_KEYS = ['name', 'price', 'added'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Order {
  key: SortKey;
  descending: boolean;
}

/** The direction that people want first: A to Z, dearest, newest. */
export const naturalOrder = (key: SortKey): Order => ({key, descending: key !== 'name'});

type Compare = (a: Holding, b: Holding) => number;

const byName: Compare = (a, b) => {
  if (a.names !== b.names) return a.names < b.names ? -1 : 1;
  return a.stack.id < b.stack.id ? -1 : 1;
};

/** Ties go by name. Cards with no price come last in either direction. */
export function sortHoldings(holdings: readonly Holding[], {key, descending}: Order): Holding[] {
  const sign = descending ? -1 : 1;
  const last = sign * Number.MAX_SAFE_INTEGER;
  const compare: Record<SortKey, Compare> = {
    name: descending ? (a, b) => byName(b, a) : byName,
    price: (a, b) => sign * ((a.unitPrice ?? last) - (b.unitPrice ?? last)) || byName(a, b),
    added: (a, b) => sign * (a.stack.addedAt - b.stack.addedAt) || byName(a, b),
  };
  return [...holdings].sort(compare[key]);
}

export const mostValuable = (holdings: readonly Holding[], count: number) =>
  sortHoldings(
    holdings.filter(({unitPrice}) => unitPrice),
    naturalOrder('price'),
  ).slice(0, count);
