import type {CardSource} from '@deckbuilder/core/cards/cardSource';
import {CardReader} from '@deckbuilder/core/recognition/cardReader';
import {Lexicon} from '@deckbuilder/core/recognition/lexicon';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '../../context/services';
import {loadModel} from '../../services/inference/loadModel';

const LEXICON_FRESH_MS = 6 * 60 * 60 * 1000;
const LEXICON_RETRY_MS = 10_000;

const readerQuery = queryOptions({
  queryKey: ['cardReader'],
  queryFn: () => CardReader.load(loadModel),
  staleTime: Infinity,
  gcTime: Infinity,
});

const lexiconQuery = (cards: CardSource) =>
  queryOptions({
    queryKey: ['lexicon'],
    queryFn: async () => new Lexicon(...(await Promise.all([cards.names(), cards.sets()]))),
    staleTime: LEXICON_FRESH_MS,
    gcTime: LEXICON_FRESH_MS,
  });

/** Starts the text model. Pictures may be handed over at once: they wait until it is ready. */
export function useCardReader() {
  const {cards} = useServices();
  const client = useQueryClient();
  const model = useQuery(readerQuery);
  const names = useQuery({
    ...lexiconQuery(cards),
    refetchInterval: query => (query.state.data ? false : LEXICON_RETRY_MS),
  });

  const reads = useMemo(() => {
    /** Until the names have been fetched once, titles are kept as read and looked up later. */
    async function lexicon() {
      const query = lexiconQuery(cards);
      const {data, errorUpdateCount} = client.getQueryState(query.queryKey) ?? {};
      const known = errorUpdateCount ? data : await client.ensureQueryData(query).catch(() => null);
      return known ?? new Lexicon([], []);
    }
    const reader = () => client.ensureQueryData(readerQuery);
    return {
      readFrame: async (picture: Picture) =>
        (await reader()).readOne(picture, await lexicon(), {quick: true}),
      readOne: async (picture: Picture) => (await reader()).readOne(picture, await lexicon()),
      readMany: async (picture: Picture) => (await reader()).readMany(picture, await lexicon()),
    };
  }, [cards, client]);

  return {
    reads,
    isLoading: model.isPending || !names.isFetched,
    error: model.error,
    retry: () => void model.refetch(),
  };
}

export type Reads = ReturnType<typeof useCardReader>['reads'];
