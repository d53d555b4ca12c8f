import {nameOf, refOf} from '@deckbuilder/core/cards/cardRef';
import {addCopies, takeCopies} from '@deckbuilder/core/collection/edits';
import {traitsOf} from '@deckbuilder/core/collection/entry';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {type Order, sortHoldings} from '@deckbuilder/core/collection/order';
import {useFocusEffect} from '@react-navigation/native';
import {t} from 'i18next';
import {useCallback, useMemo, useState} from 'react';
import {useServices} from '@/context/services';
import {useSave} from './useStore';

/**
 * Sorted holdings, and the action behind a row's − and +. A step changes a row's date and gain, so
 * the row is sorted as it was before, and stays under the finger until the order or page changes.
 */
export function useSteppedOrder(holdings: readonly Holding[], {key, descending}: Order) {
  const {stacks} = useServices();
  const save = useSave();
  const [before] = useState(() => new Map<string, Holding>());
  useFocusEffect(useCallback(() => () => before.clear(), [before]));
  const order = useMemo(() => {
    before.clear();
    return {key, descending};
  }, [before, key, descending]);

  const sorted = useMemo(() => {
    if (before.size === 0) return sortHoldings(holdings, order);
    const current = new Map<Holding, Holding>();
    const asBefore = holdings.map(holding => {
      const earlier = before.get(holding.stack.id);
      if (earlier) current.set(earlier, holding);
      return earlier ?? holding;
    });
    return sortHoldings(asBefore, order).map(holding => current.get(holding) ?? holding);
  }, [holdings, order, before]);

  const step = useCallback(
    (holding: Holding, isMore: boolean) => {
      const {stack, deckName} = holding;
      if (!before.has(stack.id)) before.set(stack.id, holding);
      const name = nameOf(stack);
      const isInDeck = deckName !== undefined;
      if (isMore) {
        const copy = {...traitsOf(stack, stack), card: refOf(stack), quantity: 1, heldBy: ''};
        const done = isInDeck ? t('browsing.addedFreeCopy', {name}) : undefined;
        return save(tx => addCopies(tx, [copy]), {done, undoable: true});
      }
      const done = isInDeck || stack.quantity === 1 ? t('browsing.tookCopy', {name}) : undefined;
      // A quick second tap comes before the row has been drawn again.
      return save(tx => takeCopies(tx, stacks.matching(stack) ?? stack, 1), {done, undoable: true});
    },
    [before, save, stacks],
  );
  return {sorted, step};
}
