import {
  keepCardsCurrent,
  needsUpkeep,
  type UpkeepProgress,
} from '@deckbuilder/core/upkeep/cardUpkeep';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useServices} from '@/context/services';
import {useBackgroundTask} from './useBackgroundTask';

const PROGRESS_KEY = ['upkeepProgress'];

export const useUpkeepProgress = () =>
  useQuery<UpkeepProgress | null>({queryKey: PROGRESS_KEY, queryFn: skipToken}).data;

/** Keeps card data current, and fetches it at once for new rows. */
export function useCardUpkeep() {
  const {store, cards} = useServices();
  const queries = useQueryClient();
  const task = useBackgroundTask(
    useCallback(
      signal =>
        keepCardsCurrent(store, cards, signal, progress =>
          queries.setQueryData(PROGRESS_KEY, progress),
        ),
      [store, cards, queries],
    ),
  );
  useEffect(
    () => store.subscribe(changes => needsUpkeep(store, changes) && task.restart()),
    [store, task],
  );
}
