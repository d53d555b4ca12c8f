import type {DeckItem} from '@deckbuilder/core/deckRules/deck';
import {billOf, missingFrom} from '@deckbuilder/core/decks/ownership';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Column} from '@/components/shared/Layout';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {useStacks} from '@/hooks/useStore';

/** What the deck is worth, and what its missing cards would cost. Tapping lists those. */
export function DeckCost({deckId, played}: {deckId: string; played: DeckItem[]}) {
  const {t} = useTranslation();
  const {currency, money} = useMoney();
  const navigation = useNavigation();
  const missing = missingFrom(played, useStacks());
  const [value, toBuy] = [billOf(played, currency), billOf(missing, currency)];
  return (
    <Touchable onPress={() => navigation.navigate('DeckMissing', {deckId})} style={styles.row}>
      <Column gap={0}>
        <AppText variant="overline">{t('decks.summary.value')}</AppText>
        <Amount variant="strong" cents={value.cents} />
      </Column>
      <Column grow gap={0}>
        <AppText variant="small" style={styles.end}>
          {toBuy.copies > 0
            ? t('decks.summary.missing', {count: toBuy.copies, cost: money(toBuy.cents)})
            : t('decks.summary.allOwned')}
        </AppText>
        {value.unpriced > 0 && (
          <AppText variant="caption" style={styles.end}>
            {t('decks.summary.unpriced', {count: value.unpriced})}
          </AppText>
        )}
      </Column>
      <Glyph name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  end: {textAlign: 'right'},
});
