import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import {useTranslation} from 'react-i18next';
import {Tag} from '@/components/shared/Tag';
import {moneyText} from '@/hooks/useMoney';
import {useOpenWish} from '@/hooks/useWishes';

/** Points out a card that is on the wishlist, with its target price. It draws nothing for any other. */
export function WishTag({card}: {card: CardRef}) {
  const {t} = useTranslation();
  const wish = useOpenWish(card);
  if (!wish) return null;
  const target = wish.target && moneyText(wish.target.cents, wish.target.currency);
  return <Tag tone="accent" label={t(`wishlist.${target ? 'tagWithTarget' : 'tag'}`, {target})} />;
}
