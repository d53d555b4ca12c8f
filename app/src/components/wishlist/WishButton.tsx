import type {Card} from '@deckbuilder/core/cards/card';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {useAddWishes, useOpenWish} from '@/hooks/useWishes';
import {WishSheet} from './WishSheet';

/** Adds a card to the wishlist, and once it is there opens its wish. */
export function WishButton({card, grow}: {card: Card; grow?: boolean}) {
  const {t} = useTranslation();
  const wish = useOpenWish(card);
  const addWishes = useAddWishes();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={grow}
        kind="outlined"
        icon={wish ? 'heart' : 'heart-outline'}
        label={t(wish ? 'wishlist.edit' : 'wishlist.add')}
        onPress={() => (wish ? setOpen(true) : addWishes([{card}]))}
      />
      {isOpen && wish && <WishSheet wish={wish} onClose={() => setOpen(false)} />}
    </>
  );
}
