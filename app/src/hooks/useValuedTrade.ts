import {isOpen, type Trade} from '@deckbuilder/core/trades/trade';
import {atCurrentPrices} from '@deckbuilder/core/trades/value';
import {useServices} from '@/context/services';
import {useMoney} from './useMoney';
import {useVersion} from './useStore';

/** An open trade follows prices and the currency setting. A past one keeps its values. */
export function useValuedTrade(trade: Trade): Trade {
  const {store} = useServices();
  useVersion('cards');
  useMoney();
  return isOpen(trade) ? atCurrentPrices(store, trade) : trade;
}
