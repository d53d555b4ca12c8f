import {BASIC_LANDS} from '@deckbuilder/core/deckRules/manaSources';
import {identityScope, ownedCards, searchQuery} from '@deckbuilder/core/decks/cardChoices';
import {simulateOpenings} from '@deckbuilder/core/decks/openings/simulate';
import {suggestChanges} from '@deckbuilder/core/decks/suggestions';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {Pacer} from '@deckbuilder/core/shared/pace';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '@/context/services';
import {useOwnership} from './useDeckSurvey';
import {useStacks, useVersion} from './useStore';

/** Worked out on the device, so also offline, and dropped when the deck changes. */
const LOCAL = {networkMode: 'always', gcTime: 0, staleTime: Infinity, retry: false} as const;

/** The simulated opening turns of a deck, played in the background after each edit. */
export function useHowItRuns({deck, lines, size}: DeckSurvey) {
  return useQuery({
    ...LOCAL,
    queryKey: ['howItRuns', deck.id, useVersion('decks', 'cards')],
    queryFn: ({signal}) => simulateOpenings(lines, {size, signal}),
  });
}

/** The most played cards and the basic lands in some colours, to fall back on. */
function useStaples({identity}: DeckSurvey) {
  const {cards} = useServices();
  const colors = identity?.colors ?? [];
  return useQuery({
    queryKey: ['staples', colors],
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    async queryFn({signal}) {
      const basics = colors.map(color => ({name: BASIC_LANDS[color]}));
      const played = await cards.search(searchQuery(identityScope(colors), ''), 1, {signal});
      return [
        ...played.cards,
        ...(await cards.lookUp(basics, {signal})).flatMap(card => card ?? []),
      ];
    },
  });
}

/** The changes that would help a deck most. Owned cards are offered without waiting for the rest. */
export function useSuggestions(survey: DeckSurvey) {
  const {deck, lines} = survey;
  const {store} = useServices();
  const stacks = useStacks();
  const holdingOf = useOwnership(deck.id);
  const staples = useStaples(survey);
  const query = useQuery({
    ...LOCAL,
    queryKey: [
      'suggestions',
      deck.id,
      useVersion('decks', 'cards', 'entries'),
      staples.dataUpdatedAt,
    ],
    async queryFn({signal}) {
      const held = ownedCards(store, stacks);
      const isFree = await new Pacer(signal).map(held, card => holdingOf(card).free > 0);
      const candidates = {owned: held.filter((_, at) => isFree[at]), others: staples.data ?? []};
      return suggestChanges(lines, candidates, {
        intent: deck.intent,
        ratings: ratingsOf(store),
        signal,
      });
    },
  });
  return {
    suggestions: query.data,
    error: query.error,
    retry: () => void query.refetch(),
    isLoading: query.isPending || (staples.isPending && query.data?.length === 0),
    isOwnedOnly: staples.isError,
  };
}
