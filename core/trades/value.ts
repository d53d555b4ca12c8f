import {sumBy} from 'es-toolkit/math';
import type {Card, Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {currencySlot, priceOf} from '../cards/money';
import type {Condition, Purchase, Traits} from '../collection/entry';
import type {StoreReader} from '../store/transaction';
import type {Side, Trade} from './trade';

const CONDITION_PERCENT: Record<Condition, number> = {NM: 100, LP: 90, MP: 75, HP: 50, DMG: 30};
const FAIR_PERCENT = 10;
const SLIGHTLY_UNEVEN_PERCENT = 25;

export type Verdict = 'empty' | 'fair' | 'slightlyUneven' | 'uneven';

/** Each side's sum in cents. */
export interface Fairness extends Record<Side, number> {
  verdict: Verdict;
  /** Copies that count as 0 for want of a price, which leaves the verdict incomplete. */
  unpriced: number;
}

export function tradeValue(
  card: Card | undefined,
  {finish, condition}: Pick<Traits, 'finish' | 'condition'>,
  currency: Currency,
) {
  const price = priceOf(card, finish, currency);
  return price === null ? null : Math.round((price * CONDITION_PERCENT[condition]) / 100);
}

/** The trade at the prices that this device has now, in the user's currency. */
export function atCurrentPrices<T extends Pick<Trade, 'items'>>(reader: StoreReader, trade: T) {
  const currency = reader.read(currencySlot);
  const items = trade.items.map(item => ({
    ...item,
    unitValue: tradeValue(cardFor(reader, item), item, currency),
  }));
  return {...trade, currency, items};
}

/** Compared in whole numbers, so that the boundaries are exact. */
function verdictOf(give: number, get: number): Verdict {
  const larger = Math.max(give, get);
  const gap = Math.abs(get - give) * 100;
  if (larger === 0) return 'empty';
  if (gap <= larger * FAIR_PERCENT) return 'fair';
  return gap <= larger * SLIGHTLY_UNEVEN_PERCENT ? 'slightlyUneven' : 'uneven';
}

/** A card that is got in a trade cost what it was counted as. */
export const costOf = (unitValue: number | null, currency: Currency): Purchase =>
  unitValue === null ? {} : {cost: unitValue, costCurrency: currency};

/** Cash counts only in the currency that the cards are valued in. */
export function fairnessOf({
  items,
  cash,
  currency,
}: Pick<Trade, 'items' | 'cash' | 'currency'>): Fairness {
  const counted = cash?.currency === currency ? cash : undefined;
  const sum = (side: Side) =>
    sumBy(items, item => (item.side === side ? item.qty * (item.unitValue ?? 0) : 0)) +
    (counted?.side === side ? counted.cents : 0);
  const [give, get] = [sum('give'), sum('get')];
  const unpriced = sumBy(items, item => (item.unitValue === null ? item.qty : 0));
  return {give, get, verdict: verdictOf(give, get), unpriced};
}
