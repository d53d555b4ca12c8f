import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDebounce} from 'use-debounce';
import {useServices} from '@/context/services';
import {useCatalogueDate} from './useCatalogue';

/** Scryfall takes two searches a second, and the catalogue one for each keystroke. */
const TYPING_PAUSE_MS = {scryfall: 350, catalogue: 40};

/** Pages of the answer to a query, asked once typing pauses. An empty query asks nothing. */
export function useCardSearch(query: string) {
  const {cards: gateway} = useServices();
  const source = useCatalogueDate() ? 'catalogue' : 'scryfall';
  const [settled] = useDebounce(query.trim(), TYPING_PAUSE_MS[source]);
  const search = useInfiniteQuery({
    queryKey: ['search', settled],
    queryFn: ({pageParam, signal}) => gateway.search(settled, pageParam, {signal}),
    initialPageParam: 1,
    getNextPageParam: (last, pages) => (last.hasMore ? pages.length + 1 : undefined),
    enabled: settled !== '',
    staleTime: Infinity,
    // The catalogue answers within a few frames, in which an empty list would only flicker.
    placeholderData: source === 'catalogue' ? keepPreviousData : undefined,
  });
  const cards = useMemo(() => search.data?.pages.flatMap(page => page.cards) ?? [], [search.data]);
  return {
    cards,
    isIdle: query.trim() === '',
    isLoading: search.isFetching || settled !== query.trim(),
    error: search.error,
    retry: () => void (search.isFetchNextPageError ? search.fetchNextPage() : search.refetch()),
    loadMore() {
      if (search.hasNextPage && !search.isFetching && !search.isError) void search.fetchNextPage();
    },
  };
}
