import type {Tally} from '@deckbuilder/core/collection/holdings';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {useMoney} from '@/hooks/useMoney';

/** What the cards on show are worth, how many they are, and how many have no price. */
export function TallyText({tally}: {tally: Tally}) {
  const {t} = useTranslation();
  const {money} = useMoney();
  return (
    <View
      accessible
      role="status"
      accessibilityHint={t('collection.total')}
      testID="collection-total"
      style={styles.tally}>
      <AppText variant="figure" tone="money">
        {money(tally.cents)}
      </AppText>
      <AppText variant="caption">
        {detailText(
          t('cards.count', {count: tally.cards}),
          tally.unpriced > 0 && t('collection.unpriced', {count: tally.unpriced}),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({tally: {flexGrow: 1, flexShrink: 1, flexBasis: 130}});
