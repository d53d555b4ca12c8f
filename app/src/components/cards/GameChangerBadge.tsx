import type {Card} from '@deckbuilder/core/cards/card';
import {t} from 'i18next';
import {Tag} from '../shared/Tag';

/** Draws nothing for any other card. */
export function GameChangerBadge({card}: {card: Card | undefined}) {
  return card?.gameChanger ? <Tag tone="warning" label={t('cards.gameChanger')} /> : null;
}
