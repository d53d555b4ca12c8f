import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {useAddWishes} from '@/hooks/useWishes';
import {AllCardsSearch} from '@/screens/search/SearchPage';

/** Finds a card to wish for, and the printing that gives its price. */
export function WishSearchPage() {
  const {t} = useTranslation();
  const addWishes = useAddWishes();
  const [picked, setPicked] = useState<{name: string; card?: Card}>();
  const close = () => setPicked(undefined);
  const wish = async (card: Card, finish: Finish) => (await addWishes([{card, finish}])) && close();
  return (
    <AllCardsSearch onPick={(name, card) => setPicked({name, card})}>
      {picked && (
        <PrintingSheet
          name={picked.name}
          preselected={picked.card?.digital ? undefined : picked.card}
          confirmLabel={t('wishlist.add')}
          onConfirm={wish}
          onClose={close}
        />
      )}
    </AllCardsSearch>
  );
}
