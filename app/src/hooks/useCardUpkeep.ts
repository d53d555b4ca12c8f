import {
  keepCardsCurrent,
  needsUpkeep,
  type UpkeepProgress,
} from '@deckbuilder/core/upkeep/cardUpkeep';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {useBackgroundTask} from './useBackgroundTask';

const PROGRESS_KEY = ['upkeepProgress'];

/** How far a long wait for the user's cards has come, be it for the catalogue or for Scryfall. */
export function useUpkeepProgress() {
  const {cardLoader} = useServices();
  const loading = useSyncExternalStore(cardLoader.subscribe, cardLoader.progress);
  const fetching = useQuery<UpkeepProgress | null>({queryKey: PROGRESS_KEY, queryFn: skipToken});
  return loading ?? fetching.data;
}

/** Keeps card data current, and fetches it at once for new rows. */
export function useCardUpkeep() {
  const {store, cards, cardLoader} = useServices();
  const queries = useQueryClient();
  const task = useBackgroundTask(
    useCallback(
      signal =>
        keepCardsCurrent(
          store,
          cards,
          signal,
          progress => queries.setQueryData(PROGRESS_KEY, progress),
          cardLoader,
        ),
      [store, cards, cardLoader, queries],
    ),
  );
  useEffect(
    () => store.subscribe(changes => needsUpkeep(store, changes) && task.restart()),
    [store, task],
  );
}
