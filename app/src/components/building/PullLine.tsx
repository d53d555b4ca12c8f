import type {Portion} from '@deckbuilder/core/decks/building';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {countedName} from '@/components/cards/countedName';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {useRow} from '@/hooks/useStore';

type Props = Portion & Omit<ComponentProps<typeof CardLine>, 'card' | 'name' | 'detail'>;

/** Some copies, with what tells them from the others in their box. */
export function PullLine({stack, count, ...rest}: Props) {
  const {t} = useTranslation();
  const detail = detailText(
    printingText(stack),
    stack.finish !== 'plain' && t(`cards.finishes.${stack.finish}`),
    languageText(stack),
    stack.condition,
    stack.proxy && t('building.pullList.proxy'),
  );
  const card = useRow('cards', stack.scryfallId);
  return <CardLine card={card} name={countedName(stack, count)} detail={detail} {...rest} />;
}
