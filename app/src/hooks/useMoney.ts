import type {Currency} from '@deckbuilder/core/cards/card';
import {currencySlot} from '@deckbuilder/core/cards/money';
import {ensure} from '@deckbuilder/core/shared/collections';
import {t} from 'i18next';
import {useServices} from '@/context/services';
import {useStoreValue} from './useStore';

const formats = new Map<Currency, Intl.NumberFormat>();

/** Null reads "No price", never zero. */
export function moneyText(cents: number | null, currency: Currency): string {
  if (cents === null) return t('cards.noPrice');
  const style = {style: 'currency', currency: currency.toUpperCase()} as const;
  return ensure(formats, currency, () => new Intl.NumberFormat(undefined, style)).format(
    cents / 100,
  );
}

/** The user's currency, and a way to write amounts in it. */
export function useMoney() {
  const {store} = useServices();
  const currency = useStoreValue(() => store.read(currencySlot));
  return {currency, money: (cents: number | null) => moneyText(cents, currency)};
}
