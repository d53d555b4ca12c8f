import {isBasicLand} from '@deckbuilder/core/cards/card';
import {faultOf} from '@deckbuilder/core/scoring/cardWorth';
import {CARDS_TO_JUDGE} from '@deckbuilder/core/scoring/crispi';
import {AXES, type Axis} from '@deckbuilder/core/scoring/jobs';
import type {DeckScore} from '@deckbuilder/core/scoring/scoreDeck';
import {standingOf} from '@deckbuilder/core/scoring/standing';
import {sumBy} from 'es-toolkit/math';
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
import {standingText} from '@/locale/powerText';
import {CardListSheet} from './CardListSheet';
import {percentText} from './deckText';

const NAMED_CARDS = 3;

/** A card's part of an axis. Points themselves mean nothing to a player. */
function shareText(points: number, earners: readonly {points: number}[]) {
  const share = points / sumBy(earners, earner => earner.points);
  return share < 0.01 ? `<${percentText(0.01)}` : percentText(share);
}

/** The score, its four axes, and the cards behind each. */
export function CrispiPanel({scores}: {scores: DeckScore}) {
  const {score, axes, worths, isComplete} = scores.crispi;
  const standing = standingOf(scores);
  const heldBack = worths.flatMap(worth => {
    const fault = faultOf(worth);
    return fault ? [{card: worth.card, fault}] : [];
  });
  const {t} = useTranslation();
  const [opened, setOpened] = useState<Axis | 'heldBack'>();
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
      {standing && <AppText>{standingText(standing)}</AppText>}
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
      {heldBack.length > 0 && (
        <Notice
          tone="warning"
          text={t('decks.crispi.heldBack', {count: heldBack.length})}
          action={{label: t('decks.crispi.show'), onPress: () => setOpened('heldBack')}}
        />
      )}
      <AppText variant="caption">{t('decks.crispi.note')}</AppText>
      {opened === 'heldBack' && (
        <CardListSheet
          title={t('decks.crispi.heldBackTitle')}
          cards={heldBack.map(({card, fault}) => ({
            card,
            name: card.name,
            detail: t(`decks.faults.${fault}`),
          }))}
          onClose={() => setOpened(undefined)}
        />
      )}
      {opened && opened !== 'heldBack' && (
        <CardListSheet
          title={`${t(`decks.crispi.axes.${opened}`)} ${axes[opened].score.toFixed(1)}`}
          cards={axes[opened].cards.map(({card, job, points}) => ({
            card,
            name: card.name,
            detail: t(`decks.jobs.${job}`),
            aside: <AppText variant="label">{shareText(points, axes[opened].cards)}</AppText>,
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
