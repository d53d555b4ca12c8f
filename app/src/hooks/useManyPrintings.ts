import type {Card} from '@deckbuilder/core/cards/card';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '@/context/services';

const KEPT_MS = 10 * 60_000;

/** The printings of each of many cards, by name. `share` runs from 0 to 1 while they load. */
export function useManyPrintings(names: readonly string[], isWanted: boolean) {
  const {cards} = useServices();
  const queries = useQueryClient();
  const [share, setShare] = useState(0);
  const query = useQuery({
    queryKey: ['printings', names],
    enabled: isWanted,
    async queryFn({signal}) {
      const printings = new Map<string, Card[]>();
      for (const name of names) {
        if (signal.aborted) break;
        // Each is kept by itself, so that a retry carries on where it stopped.
        const found = await queries.fetchQuery({
          queryKey: ['printings', name],
          queryFn: () => cards.printings(name),
          staleTime: KEPT_MS,
        });
        printings.set(name, found);
        setShare(Math.round((20 * printings.size) / names.length) / 20);
      }
      return printings;
    },
  });
  return {query, share};
}
