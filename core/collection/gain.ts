import {type Card, CURRENCIES, type Currency} from '../cards/card';
import {priceOf} from '../cards/money';
import type {CollectionEntry} from './entry';
import type {Holding} from './holdings';

/** What some copies cost and what they are worth now, in cents of one currency. */
export interface Gain {
  currency: Currency;
  /** The copies that have both a cost and a price in this currency. No others are counted. */
  copies: number;
  cost: number;
  worth: number;
  /** `worth` less `cost`. */
  cents: number;
}

type Priced = Pick<Holding, 'stack' | 'card'>;

/** Cents gained on each copy of an entry. Null for a proxy, or with no cost or price in `currency`. */
export function copyGain(entry: CollectionEntry, card: Card | undefined, currency: Currency) {
  if (entry.cost === undefined || entry.costCurrency !== currency || entry.proxy) return null;
  const price = priceOf(card, entry.finish, currency);
  return price === null ? null : price - entry.cost;
}

/** Cents gained on a whole stack, or null if none of its copies has a gain in `currency`. */
export function stackGain({stack, card}: Priced, currency: Currency): number | null {
  let total = null;
  for (const entry of stack.entries) {
    const each = copyGain(entry, card, currency);
    if (each !== null) total = (total ?? 0) + each * entry.quantity;
  }
  return total;
}

/** In one pass and without iterators, since it runs at each keystroke and phones have no JIT. */
function gainsByCurrency(holdings: readonly Priced[]): Record<Currency, Gain> {
  const none = (currency: Currency): Gain => ({currency, copies: 0, cost: 0, worth: 0, cents: 0});
  const gains = {usd: none('usd'), eur: none('eur')};
  holdings.forEach(({stack: {entries}, card}) => {
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at] as CollectionEntry;
      const {costCurrency, quantity, cost = 0} = entry;
      if (costCurrency !== 'usd' && costCurrency !== 'eur') continue;
      const each = copyGain(entry, card, costCurrency);
      if (each === null) continue;
      const gain = gains[costCurrency];
      gain.copies += quantity;
      gain.cost += cost * quantity;
      gain.cents += each * quantity;
    }
  });
  for (const gain of Object.values(gains)) gain.worth = gain.cost + gain.cents;
  return gains;
}

/** A gain for each currency that copies were bought in, `first` first. They are never added up. */
export function gainsOf(holdings: readonly Priced[], first: Currency): Gain[] {
  const gains = gainsByCurrency(holdings);
  return [first, ...CURRENCIES.filter(currency => currency !== first)]
    .map(currency => gains[currency])
    .filter(gain => gain.copies > 0);
}
