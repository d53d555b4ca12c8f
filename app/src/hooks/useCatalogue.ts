import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {useBackgroundTask} from './useBackgroundTask';

/** Queries whose answers came from card data. */
const CARD_QUERIES = [['search'], ['printings'], ['sets'], ['reader', 'names']];

export function useCatalogueStatus() {
  const {catalogue} = useServices();
  return useSyncExternalStore(catalogue.subscribe, catalogue.status);
}

/** When the installed catalogue's cards were fetched. Undefined if there is none. */
export function useCatalogueDate() {
  const {catalogue} = useServices();
  return useSyncExternalStore(catalogue.subscribe, () => catalogue.status().installed?.fetchedAt);
}

/** Downloads the catalogue, keeps it current, and gives its cards to the records that name them. */
export function useCatalogueUpkeep() {
  const {catalogue, cardLoader} = useServices();
  const queries = useQueryClient();
  const task = useBackgroundTask(
    useCallback(
      signal => {
        signal.addEventListener('abort', () => catalogue.stopUpdating());
        return catalogue.update();
      },
      [catalogue],
    ),
  );
  useEffect(() => cardLoader.start(), [cardLoader]);

  useEffect(() => {
    let last = catalogue.status();
    return catalogue.subscribe(() => {
      const before = last;
      last = catalogue.status();
      if (last.problem === 'damaged' && before.problem !== 'damaged') void task.runNow();
      if (before.isOpen && last.installed?.fetchedAt !== before.installed?.fetchedAt) {
        // A list that is being chosen from must not change under the finger, so it waits.
        for (const queryKey of CARD_QUERIES)
          void queries.invalidateQueries({queryKey, refetchType: 'none'});
      }
    });
  }, [catalogue, queries, task]);
}
