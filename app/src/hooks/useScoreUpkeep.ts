import {updateRatings} from '@deckbuilder/core/scoring/ratings/ratingsGateway';
import {startRescoring} from '@deckbuilder/core/upkeep/rescoring';
import {useCallback, useEffect} from 'react';
import {useServices} from '@/context/services';
import {showError} from '@/services/toast';
import {useBackgroundTask} from './useBackgroundTask';

/** Picks up the operator's ratings, and rescores decks when they or the cards change. */
export function useScoreUpkeep() {
  const {store, backend} = useServices();
  useEffect(() => startRescoring(store, showError).stop, [store]);

  // A failed check is not shown: the ratings on the device stay in use until the next one.
  useBackgroundTask(useCallback(() => updateRatings(backend, store), [backend, store]));
}
