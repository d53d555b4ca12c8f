import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import {addWishes, isGranted, type Wanted, wishesFor} from '@deckbuilder/core/collection/wishes';
import {sumBy} from 'es-toolkit/math';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/context/services';
import {showToast} from '@/services/toast';
import {useSave, useStoreValue} from './useStore';

/** The wish that a copy of this printing would answer, unless it has been granted. */
export function useOpenWish(card: CardRef) {
  const {store, stacks} = useServices();
  return useStoreValue(() =>
    wishesFor(store.list('wishes'), card).find(wish => !isGranted(wish, stacks.all())),
  );
}

export function useAddWishes() {
  const {t} = useTranslation();
  const {stacks} = useServices();
  const save = useSave();
  return async (wanted: Wanted[]) => {
    const cards = t('cards.count', {count: sumBy(wanted, ({quantity = 1}) => quantity)});
    const done = t('wishlist.added', {cards});
    const saved = await save(tx => addWishes(tx, wanted, stacks.all()), {done, undoable: true});
    if (saved && !saved.changes.wishes) showToast({text: t('wishlist.already')});
    return saved;
  };
}
