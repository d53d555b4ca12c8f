import {filterCount, filterHoldings, NO_FILTER} from '@deckbuilder/core/collection/filter';
import {gainsOf} from '@deckbuilder/core/collection/gain';
import {type Holding, tallyOf} from '@deckbuilder/core/collection/holdings';
import {followRenames} from '@deckbuilder/core/collection/locations';
import {naturalOrder, type SortKey} from '@deckbuilder/core/collection/order';
import type {Query} from '@deckbuilder/core/collection/savedSearches';
import {searchHoldings} from '@deckbuilder/core/insights/collectionSearch';
import {defineSlot} from '@deckbuilder/core/store/tables';
import {useCallback, useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useServices} from '@/context/services';
import {useMoney} from './useMoney';
import {useSearch} from './useSearch';
import {useSteppedOrder} from './useSteppedOrder';
import {useSlot} from './useStore';

const viewSlot = defineSlot('collectionView', {order: naturalOrder('added'), isGrid: false});

/** Search, filters, order and layout for a list of holdings. The last two are remembered. */
export function useBrowsing(holdings: readonly Holding[]) {
  const [view, setView] = useSlot(viewSlot);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const {store, stacks} = useServices();
  const {currency} = useMoney();
  useEffect(
    () =>
      store.subscribe(({entries}) => {
        const locations =
          entries &&
          filter.locations.length > 0 &&
          followRenames(filter.locations, entries, stacks.all());
        if (locations && locations !== filter.locations) setFilter({...filter, locations});
      }),
    [store, stacks, filter],
  );
  // The controls answer first, and the list follows.
  const listText = useDeferredValue(text);
  const listFilter = useDeferredValue(filter);
  const listView = useDeferredValue(view);

  const {sorted, step} = useSteppedOrder(holdings, listView.order);
  const filtered = useMemo(() => filterHoldings(sorted, listFilter), [sorted, listFilter]);
  const {found: shown, problem} = useSearch(
    useCallback((query: string) => searchHoldings(filtered, query), [filtered]),
    listText,
  );
  const tally = useMemo(() => tallyOf(shown), [shown]);
  const gains = useMemo(() => gainsOf(shown, currency), [shown, currency]);
  /** Changes when the list should go back to its top. */
  const listKey = JSON.stringify([listText, listFilter, listView.order]);

  return {
    shown,
    problem,
    tally,
    gains,
    listKey,
    step,
    text,
    setText,
    filter,
    setFilter,
    isNarrowed: text.trim() !== '' || filterCount(filter) > 0,
    setQuery(query: Query) {
      setText(query.text);
      setFilter(query.filter);
    },
    order: view.order,
    isGrid: listView.isGrid,
    toggleGrid: () => setView({...view, isGrid: !view.isGrid}),
    /** Choosing the current key again reverses it. */
    sortBy(key: SortKey) {
      const order =
        key === view.order.key ? {key, descending: !view.order.descending} : naturalOrder(key);
      return setView({...view, order});
    },
  };
}

export type Browsing = ReturnType<typeof useBrowsing>;
