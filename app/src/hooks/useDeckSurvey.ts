import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {holdingFinder} from '@deckbuilder/core/decks/ownership';
import {type DeckSurvey, surveyDeck} from '@deckbuilder/core/decks/survey';
import type {Ratings} from '@deckbuilder/core/scoring/ratings/ratings';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import {useRows, useStacks, useStoreValue, useVersion} from './useStore';

/** The editor stays mounted under the pages that it opens, and they share one survey. */
const surveys = new WeakMap<Deck, {version: number; ratings: Ratings; survey: DeckSurvey}>();

export function useDeckSurvey(deck: Deck): DeckSurvey {
  const {store} = useServices();
  const version = useVersion('cards');
  const ratings = useStoreValue(() => ratingsOf(store));
  const known = surveys.get(deck);
  if (known?.version === version && known.ratings === ratings) return known.survey;
  const survey = surveyDeck(store, deck);
  surveys.set(deck, {version, ratings, survey});
  return survey;
}

/** Tells what the collection holds of a card, and what other decks than this one leave free. */
export function useOwnership(deckId: string) {
  const stacks = useStacks();
  const decks = useRows('decks');
  return useMemo(
    () =>
      holdingFinder(
        stacks,
        decks.filter(deck => deck.id !== deckId),
        decks.find(deck => deck.id === deckId),
      ),
    [stacks, decks, deckId],
  );
}
