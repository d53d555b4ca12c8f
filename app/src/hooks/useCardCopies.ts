import {cardCopies} from '@deckbuilder/core/insights/cardCopies';
import {useMemo} from 'react';
import {useServices} from '@/context/services';
import {useRows, useStacks} from './useStore';

export function useCardCopies(name: string) {
  const {store} = useServices();
  const stacks = useStacks();
  const decks = useRows('decks');
  return useMemo(() => cardCopies(store, stacks, decks, name), [store, stacks, decks, name]);
}
