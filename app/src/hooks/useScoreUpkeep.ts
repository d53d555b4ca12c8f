import {updateRatings} from '@deckbuilder/core/scoring/ratings/ratingsGateway';
import {startRescoring} from '@deckbuilder/core/scoring/rescoring';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {showError} from '../components/shared/ToastHost';
import {useServices} from '../context/services';
import {useOnline} from './useOnline';

const RATINGS_CHECK_MS = 60 * 60_000;

/** Picks up the operator's ratings, and rescores decks when they or the cards change. */
export function useScoreUpkeep() {
  const {store, backend, accountId} = useServices();
  useEffect(() => startRescoring(store, showError).stop, [store]);

  // A failed check is not shown: the ratings on the device stay in use until the next one.
  useQuery({
    queryKey: ['ratings', accountId],
    queryFn: () => updateRatings(backend, store).then(() => null),
    enabled: useOnline(),
    refetchInterval: RATINGS_CHECK_MS,
    staleTime: 0,
  });
}
