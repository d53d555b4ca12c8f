import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {useDeckSurvey} from './useDeckSurvey';

/** A deck's scores, with the cards and the ratings that they were worked out from. */
export function useDeckScore(deck: Deck) {
  const {played, lines, score, ratings} = useDeckSurvey(deck);
  return {deck, played, lines, score, ratings};
}

export type ScoredDeck = ReturnType<typeof useDeckScore>;
