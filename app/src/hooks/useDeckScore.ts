import {type Deck, type DeckLine, linesOf} from '@deckbuilder/core/decks/deck';
import type {Ratings} from '@deckbuilder/core/scoring/ratings/ratings';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {type DeckScore, scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import {useMemo} from 'react';
import {useServices} from '../context/services';
import {useStoreValue, useVersion} from './useStore';

export interface ScoredDeck {
  deck: Deck;
  lines: DeckLine[];
  ratings: Ratings;
  score: DeckScore;
}

/** A deck's scores by the newest card data and ratings on the device. */
export function useDeckScore(deck: Deck): ScoredDeck {
  const {store} = useServices();
  const ratings = useStoreValue(() => ratingsOf(store));
  const cardsVersion = useVersion('cards');
  return useMemo(() => {
    const lines = linesOf(deck.cards, id => store.get('cards', id));
    return {deck, lines, ratings, score: scoreDeck(lines, {intent: deck.intent, ratings})};
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the version stands for the cards read
  }, [store, deck, ratings, cardsVersion]);
}
