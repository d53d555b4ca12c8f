import {nameOf} from '@deckbuilder/core/cards/cardRef';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {t} from 'i18next';
import {memo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {LookupTag} from '@/components/cards/cardTags';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Tag} from '@/components/shared/Tag';

export interface HoldingProps {
  holding: Holding;
  /** Given only while rows are being selected. */
  selected?: boolean;
  onPress(stackId: string): void;
  onLongPress?(stackId: string): void;
}

export const HoldingLine = memo(
  ({
    holding: {stack, card, unitPrice},
    selected,
    onPress,
    onLongPress,
    style,
  }: HoldingProps & {style: StyleProp<ViewStyle>}) => {
    return (
      <CardLine
        card={card}
        name={nameOf(stack)}
        detail={detailText(
          printingText(stack),
          stack.condition,
          languageText(stack),
          stack.location,
        )}
        selected={selected}
        style={style}
        onPress={() => onPress(stack.id)}
        onLongPress={() => onLongPress?.(stack.id)}
        aside={
          <View style={styles.figures}>
            <Amount cents={unitPrice} />
            <AppText variant="caption">{t('collection.copies', {count: stack.quantity})}</AppText>
          </View>
        }>
        <LookupTag row={stack} />
        {stack.finish !== 'plain' && (
          <Tag tone="warning" label={t(`cards.finishes.${stack.finish}`)} />
        )}
        {stack.proxy && <Tag label={t('collection.proxy')} />}
        {stack.tradeable && <Tag tone="accent" label={t('collection.forTrade')} />}
      </CardLine>
    );
  },
);

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-end', gap: 2},
});
