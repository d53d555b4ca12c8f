import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {useServices} from '@/context/services';
import {useDeckSurvey} from './useDeckSurvey';

/** A deck's scores, with the cards and the ratings that they were worked out from. */
export function useDeckScore(deck: Deck) {
  const {store} = useServices();
  const {played, lines, score} = useDeckSurvey(deck);
  return {deck, played, lines, score, ratings: ratingsOf(store)};
}

export type ScoredDeck = ReturnType<typeof useDeckScore>;
