import type {CardSource} from '@deckbuilder/core/cards/cardSource';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import type {ScanReader} from '@deckbuilder/core/tracking/scanReader';
import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import {startReader} from '@/services/inference/startReader';

const NAMES_FRESH_MS = 6 * 60 * 60 * 1000;
const NAMES_RETRY_MS = 10_000;

const readerQuery = queryOptions({
  queryKey: ['reader'],
  queryFn: startReader,
  staleTime: Infinity,
  gcTime: Infinity,
});

/** Teaches the reader the names of all cards and sets. */
const namesQuery = (cards: CardSource) =>
  queryOptions({
    queryKey: ['reader', 'names'],
    async queryFn({client}) {
      const [reader, names, sets] = await Promise.all([
        client.ensureQueryData(readerQuery),
        cards.names(),
        cards.sets(),
      ]);
      await reader.learn(names, sets);
      return names.length;
    },
    staleTime: NAMES_FRESH_MS,
    gcTime: Infinity,
  });

/** Starts the text model. Pictures may be handed over at once: they wait until it is ready. */
export function useCardReader() {
  const {cards} = useServices();
  const client = useQueryClient();
  const model = useQuery(readerQuery);
  const names = useQuery({
    ...namesQuery(cards),
    refetchInterval: query => query.state.status === 'error' && NAMES_RETRY_MS,
  });

  const reads = useMemo(() => {
    /** Waits for the first attempt at the names and no later one, so that it works offline. */
    async function ready() {
      const query = namesQuery(cards);
      const hasFailed = client.getQueryState(query.queryKey)?.errorUpdateCount;
      if (!hasFailed) await client.ensureQueryData(query).catch(() => {});
      return client.ensureQueryData(readerQuery);
    }
    return {
      readFrame: async (picture: Picture) => (await ready()).readFrame(picture),
      readOne: async (picture: Picture) => (await ready()).readOne(picture),
      readMany: async (...call: Parameters<ScanReader['readMany']>) =>
        (await ready()).readMany(...call),
    };
  }, [cards, client]);

  return {
    reads,
    isLoading: model.isPending || !names.isFetched,
    error: model.error,
    retry: () => void client.resetQueries({queryKey: readerQuery.queryKey}),
  };
}

export type Reads = ReturnType<typeof useCardReader>['reads'];
