import type {Card} from '@deckbuilder/core/cards/card';
import {t} from 'i18next';
import {StyleSheet, Text} from 'react-native';
import {INK, RARITY_FILLS} from '@/theme/palette';

/** The letter that a card prints for its rarity, on the colour of its set symbol. */
export function RarityMark({card}: {card: Card | undefined}) {
  if (!card || !Object.hasOwn(RARITY_FILLS, card.rarity)) return null;
  const rarity = card.rarity as keyof typeof RARITY_FILLS;
  return (
    <Text
      role="img"
      aria-label={t(`browsing.rarities.${rarity}`)}
      style={[styles.mark, {backgroundColor: RARITY_FILLS[rarity]}]}>
      {rarity.charAt(0).toUpperCase()}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: {
    overflow: 'hidden',
    minWidth: 16,
    borderRadius: 4,
    color: INK,
    fontSize: 11,
    fontWeight: '700',
    textAlign: 'center',
  },
});
