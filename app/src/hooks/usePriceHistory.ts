import type {HistoryRequest} from '@deckbuilder/core/api/catalogue';
import {fetchPriceHistory} from '@deckbuilder/core/catalogue/catalogueGateway';
import {DAY_MS, dayOf} from '@deckbuilder/core/shared/days';
import {hashOf} from '@deckbuilder/core/store/bucketTable';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import {useCatalogueDate} from './useCatalogue';
import {useMoney} from './useMoney';

const HISTORY_DAYS = 366;
const FRESH_FOR_MS = 3_600_000;

/** A year's prices of some printings, in the user's currency. Memoise `printings`. */
export function usePriceHistory(printings: HistoryRequest['printings']) {
  const {backend} = useServices();
  const {currency} = useMoney();
  const listHash = useMemo(() => hashOf(printings.join()), [printings]);
  return useQuery({
    queryKey: ['priceHistory', currency, useCatalogueDate(), printings.length, listHash],
    queryFn({signal}) {
      const since = dayOf(Date.now() - HISTORY_DAYS * DAY_MS);
      return fetchPriceHistory(backend, {currency, printings, since}, signal);
    },
    staleTime: FRESH_FOR_MS,
  });
}
