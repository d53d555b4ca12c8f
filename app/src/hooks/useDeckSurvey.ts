import type {Deck} from '@deckbuilder/core/decks/deck';
import {holdingFinder} from '@deckbuilder/core/decks/ownership';
import {type DeckSurvey, surveyDeck} from '@deckbuilder/core/decks/survey';
import {useMemo} from 'react';
import {useServices} from '../context/services';
import {useRows, useStacks, useVersion} from './useStore';

/** The editor stays mounted under the pages that it opens, and they share one survey. */
const surveys = new WeakMap<Deck, {version: number; survey: DeckSurvey}>();

export function useDeckSurvey(deck: Deck): DeckSurvey {
  const {store} = useServices();
  // Slots hold the operator's ratings.
  const version = useVersion('cards', 'slots');
  const known = surveys.get(deck);
  if (known?.version === version) return known.survey;
  const survey = surveyDeck(store, deck);
  surveys.set(deck, {version, survey});
  return survey;
}

/** Tells what the collection holds of a card, and what other decks than this one leave free. */
export function useHoldings(deckId: string) {
  const stacks = useStacks();
  const decks = useRows('decks');
  return useMemo(
    () =>
      holdingFinder(
        stacks,
        decks.filter(deck => deck.id !== deckId),
      ),
    [stacks, decks, deckId],
  );
}
