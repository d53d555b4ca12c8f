import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {type PullList, pullListOf} from '@deckbuilder/core/decks/pullList';
import {useServices} from '@/context/services';
import {useStacks, useVersion} from './useStore';

/** What to pull and put back for a deck, kept current as the collection and any deck change. */
export function usePullList(deck: Deck): PullList {
  useVersion('decks');
  return pullListOf(useServices().store, useStacks(), deck);
}
