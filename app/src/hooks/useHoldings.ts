import {type Holding, holdingsOf} from '@deckbuilder/core/collection/holdings';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {useMoney} from './useMoney';

const SOURCES = ['entries', 'cards', 'decks'] as const;

/** The last answer for each store, shared by the pages that show the collection. */
const latest = new WeakMap<object, {stamp: string; holdings: readonly Holding[]}>();

/** The priced collection. A page that is out of sight keeps what it has, so saves stay cheap. */
export function useHoldings(): readonly Holding[] {
  const {store, stacks} = useServices();
  const {currency} = useMoney();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [store.subscribe(notify), navigation.addListener('focus', notify)];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const stamp = `${currency} ${SOURCES.map(table => store.versionOf(table))}`;
    const known = latest.get(store);
    if (known && (known.stamp === stamp || !navigation.isFocused())) return known.holdings;
    const holdings = holdingsOf(stacks.all(), store, currency);
    latest.set(store, {stamp, holdings});
    return holdings;
  });
}
