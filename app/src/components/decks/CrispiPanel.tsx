import {isBasicLand} from '@deckbuilder/core/cards/card';
import {CARDS_TO_JUDGE, type Crispi} from '@deckbuilder/core/scoring/crispi';
import {AXES, type Axis} from '@deckbuilder/core/scoring/crispiWeight';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {Touchable} from '@/components/shared/Touchable';
import {CardListSheet} from './CardListSheet';
import {signedText} from './deckText';

const NAMED_CARDS = 3;

/** The score, its four axes, and the cards behind each. */
export function CrispiPanel({crispi: {score, axes, isComplete}}: {crispi: Crispi}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<Axis>();
  const total = (
    <AppText variant="figure" tone={isComplete ? 'accent' : 'muted'}>
      {score.toFixed(1)}{' '}
      <AppText variant="caption" style={styles.regular}>
        {t('decks.crispi.outOf')}
      </AppText>
    </AppText>
  );
  return (
    <Panel title={t('decks.crispi.title')} aside={total}>
      {!isComplete && (
        <Notice tone="warning" text={t('decks.crispi.incomplete', {count: CARDS_TO_JUDGE})} />
      )}
      {AXES.map(axis => (
        <Touchable key={axis} onPress={() => setOpened(axis)} style={styles.axis}>
          <Column grow gap={4}>
            <Row>
              <AppText variant="label">{t(`decks.crispi.axes.${axis}`)}</AppText>
              <AppText variant="caption" numberOfLines={1} style={styles.hint}>
                {t(`decks.crispi.hints.${axis}`)}
              </AppText>
              <AppText variant="strong">{axes[axis].score.toFixed(1)}</AppText>
            </Row>
            <View aria-hidden>
              <ProgressBar label={t(`decks.crispi.axes.${axis}`)} share={axes[axis].score / 10} />
            </View>
            <AppText variant="caption" numberOfLines={1}>
              {axes[axis].cards
                .filter(({card}) => !isBasicLand(card))
                .slice(0, NAMED_CARDS)
                .map(({card}) => card.name)
                .join(' · ') || t('decks.noCards')}
            </AppText>
          </Column>
          <Glyph name="chevron-right" size={20} />
        </Touchable>
      ))}
      <AppText variant="caption">{t('decks.crispi.note')}</AppText>
      {opened && (
        <CardListSheet
          title={`${t(`decks.crispi.axes.${opened}`)} ${axes[opened].score.toFixed(1)}`}
          cards={axes[opened].cards.map(({card, points}) => ({
            card,
            name: card.name,
            aside: <AppText variant="label">{signedText(points)}</AppText>,
          }))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', alignItems: 'center', gap: 4},
  hint: {flex: 1},
  regular: {fontWeight: '400'},
});
