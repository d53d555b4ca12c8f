import type {Currency} from '@deckbuilder/core/cards/card';
import {moneyText} from '@/hooks/useMoney';

const signOf = (change: number) => (change < 0 ? '−' : change > 0 ? '+' : '');

/** "+$1.20", or "+$1.20 (+12%)" given the amount that it changed from. */
export function changeText(cents: number, currency: Currency, from = 0): string {
  const amount = signOf(cents) + moneyText(Math.abs(cents), currency);
  if (from <= 0 || cents === 0) return amount;
  const percent = (100 * Math.abs(cents)) / from;
  return `${amount} (${signOf(cents)}${percent.toFixed(percent < 10 ? 1 : 0)}%)`;
}

export const changeTone = (cents: number) => (cents < 0 ? 'danger' : cents > 0 ? 'money' : 'muted');
