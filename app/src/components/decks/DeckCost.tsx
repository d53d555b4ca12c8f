import type {DeckItem} from '@deckbuilder/core/deckRules/deck';
import {billOf, missingFrom} from '@deckbuilder/core/decks/ownership';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Column} from '@/components/shared/Layout';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {useStacks} from '@/hooks/useStore';
import {CardListSheet} from './CardListSheet';

/** What the deck is worth, and what its missing cards would cost. Tapping lists those. */
export function DeckCost({played}: {played: DeckItem[]}) {
  const {t} = useTranslation();
  const {currency, money} = useMoney();
  const [isOpen, setOpen] = useState(false);
  const missing = missingFrom(played, useStacks());
  const [value, toBuy] = [billOf(played, currency), billOf(missing, currency)];
  const listed = () =>
    missing
      .map(item => ({item, bill: billOf([item], currency)}))
      .sort((a, b) => b.bill.cents - a.bill.cents)
      .map(({item: {row, card}, bill}) => ({
        card,
        name: row.name,
        qty: row.qty,
        aside: <Amount cents={bill.unpriced > 0 ? null : bill.cents} />,
      }));
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.row}>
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
      {isOpen && (
        <CardListSheet
          title={t('decks.summary.missingTitle')}
          cards={listed()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  end: {textAlign: 'right'},
});
