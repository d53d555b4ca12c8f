import {defineSlot} from '../store/tables';
import {type Card, CURRENCIES, type Currency, type Finish, FINISHES} from './card';

/** Scryfall's decimal strings as whole cents. */
export const toCents = (decimal: string) => Math.round(Number(decimal) * 100);

/** Whole units, plain or in groups of three, then up to two decimals after another separator. */
const AMOUNT =
  /^[$€]? ?(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*(?!\2\d))(?:[.,](\d{1,2}))? ?[$€]?$/;

/** An amount as people type it: "50", "$49.99", "49,99" or "1,000". Undefined for anything less clear. */
export function typedCents(text: string): number | undefined {
  const [, whole, , decimals = '0'] = AMOUNT.exec(text.trim()) ?? [];
  return whole ? toCents(`${whole.replace(/\D/g, '')}.${decimals}`) : undefined;
}

/** Null is "no price". Another finish or currency never stands in. */
export const priceOf = (card: Card | undefined, finish: Finish, currency: Currency) =>
  card?.prices[currency][finish] ?? null;

export const isPriced = (card: Card) =>
  CURRENCIES.some(currency => FINISHES.some(finish => priceOf(card, finish, currency) !== null));

/** The wanted finish if the printing exists in it, else one that it does exist in. */
export function nearestFinish(card: Card, wanted: Finish): Finish {
  const [first] = card.finishes;
  if (!first || card.finishes.includes(wanted)) return wanted;
  const otherFoil = wanted !== 'plain' && card.finishes.find(finish => finish !== 'plain');
  return otherFoil || first;
}

export const currencySlot = defineSlot<Currency>('currency', 'usd');
