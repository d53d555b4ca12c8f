import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {t} from 'i18next';
import {memo} from 'react';
import {Amount} from '@/components/cards/Amount';
import {AppText} from '@/components/shared/AppText';
import {CardTile} from './CardTile';
import type {HoldingProps} from './HoldingLine';

export const HoldingTile = memo(
  ({holding: {stack, card, unitPrice}, selected, onPress, onLongPress}: HoldingProps) => {
    const copies = t('collection.copies', {count: stack.quantity});
    return (
      <CardTile
        card={card}
        name={nameOf(stack)}
        selected={selected}
        onPress={() => onPress(stack.id)}
        onLongPress={() => onLongPress?.(stack.id)}>
        <Amount variant="caption" cents={unitPrice} />
        <AppText variant="caption" numberOfLines={1}>
          {stack.finish === 'plain' ? copies : `${t(`cards.finishes.${stack.finish}`)} ${copies}`}
        </AppText>
      </CardTile>
    );
  },
);
