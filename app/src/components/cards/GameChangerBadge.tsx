import type {Card} from '@deckbuilder/core/cards/card';
import {useTranslation} from 'react-i18next';
import {Tag} from '../shared/Tag';

/** Draws nothing for any other card. */
export function GameChangerBadge({card}: {card: Card | undefined}) {
  const {t} = useTranslation();
  return card?.gameChanger ? <Tag tone="warning" label={t('cards.gameChanger')} /> : null;
}
