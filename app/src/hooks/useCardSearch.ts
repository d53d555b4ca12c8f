import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDebounce} from 'use-debounce';
import {useServices} from '@/context/services';

const TYPING_PAUSE_MS = 350;

/** Pages of Scryfall's answer to a query, asked once typing pauses. An empty query asks nothing. */
export function useCardSearch(query: string) {
  const {cards: gateway} = useServices();
  const [settled] = useDebounce(query.trim(), TYPING_PAUSE_MS);
  const search = useInfiniteQuery({
    queryKey: ['search', settled],
    queryFn: ({pageParam, signal}) => gateway.search(settled, pageParam, {signal}),
    initialPageParam: 1,
    getNextPageParam: (last, pages) => (last.hasMore ? pages.length + 1 : undefined),
    enabled: settled !== '',
    staleTime: Infinity,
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
