import {type Holding, holdingsOf} from '@deckbuilder/core/collection/holdings';
import {useIsFocused} from '@react-navigation/native';
import {useServices} from '../context/services';
import {useMoney} from './useMoney';
import {useStoreValue} from './useStore';

/** The last answer for each store, shared by the pages that show the collection. */
const latest = new WeakMap<object, {stamp: string; holdings: readonly Holding[]}>();

/** The priced collection. A page that is out of sight keeps what it has, so saves stay cheap. */
export function useHoldings(): readonly Holding[] {
  const {store, stacks} = useServices();
  const {currency} = useMoney();
  const isFocused = useIsFocused();
  return useStoreValue(() => {
    const stamp = `${currency} ${store.versionOf('entries')} ${store.versionOf('cards')}`;
    const known = latest.get(store);
    if (known && (known.stamp === stamp || !isFocused)) return known.holdings;
    const holdings = holdingsOf(stacks.all(), store, currency);
    latest.set(store, {stamp, holdings});
    return holdings;
  });
}
