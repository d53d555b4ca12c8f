import {keepCardsCurrent, needsUpkeep, type UpkeepProgress} from '@deckbuilder/core/cards/upkeep';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/services';
import {useOnline} from './useOnline';

const HOUR_MS = 3_600_000;
const FIRST_RETRY_MS = 5_000;
const PROGRESS_KEY = ['upkeepProgress'];

export const useUpkeepProgress = () =>
  useQuery<UpkeepProgress | null>({queryKey: PROGRESS_KEY, queryFn: skipToken}).data;

/** Keeps card data current: at launch, on reconnecting or returning, hourly, and for new rows. */
export function useCardUpkeep() {
  const {store, cards} = useServices();
  const isOnline = useOnline();
  const {refetch} = useQuery({
    queryKey: ['upkeep'],
    queryFn: ({signal, client}) =>
      keepCardsCurrent(store, cards, signal, progress =>
        client.setQueryData(PROGRESS_KEY, progress),
      ).then(() => null),
    enabled: isOnline,
    refetchInterval: HOUR_MS,
    retry: true,
    retryDelay: failures => Math.min(FIRST_RETRY_MS * 2 ** failures, HOUR_MS),
    // Left unset, a first run cannot be restarted, and would miss rows that arrive during it.
    initialData: null,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (!isOnline) return;
    const restart = () => void refetch();
    restart();
    const unsubscribe = store.subscribe(changes => needsUpkeep(store, changes) && restart());
    const returning = AppState.addEventListener('change', state => state === 'active' && restart());
    return () => {
      unsubscribe();
      returning.remove();
    };
  }, [store, isOnline, refetch]);
}
