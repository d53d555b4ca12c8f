import {frontName} from '@deckbuilder/core/cards/names';
import {COLOR_TURN, LAST_TURN} from '@deckbuilder/core/decks/openings/playOpening';
import type {HowItRuns} from '@deckbuilder/core/decks/openings/simulate';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {ErrorState, LoadingState} from '@/components/shared/States';
import {useHowItRuns} from '@/hooks/useDeckAdvice';
import {defineLook} from '@/theme/look';
import {colorText, percentText} from './deckText';

const BAR_HEIGHT_PT = 48;
/** Rarer trouble than this is chance, and no colour is to blame. */
const NOTABLE_TROUBLE = 0.05;

function Finding({label, value, hint}: Record<'label' | 'value' | 'hint', string>) {
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`} style={styles.finding}>
      <Column grow gap={0}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption">{hint}</AppText>
      </Column>
      <AppText variant="heading">{value}</AppText>
    </Row>
  );
}

function LandDrops({shares}: {shares: number[]}) {
  const {t} = useTranslation();
  const look = useLook();
  return (
    <Column gap={4}>
      <AppText variant="label">{t('decks.runs.landDrops')}</AppText>
      <Row gap={6} style={styles.bars}>
        {shares.map((share, at) => (
          <Column
            key={at}
            grow
            gap={2}
            accessible
            role="img"
            aria-label={t('decks.runs.landDrop', {turn: at + 1, percent: percentText(share)})}>
            <AppText variant="caption" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {percentText(share)}
            </AppText>
            <View style={[look.bar, {height: Math.max(share * BAR_HEIGHT_PT, 1)}]} />
            <AppText variant="caption" centered>
              {at + 1}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

function Findings({runs}: {runs: HowItRuns}) {
  const {t} = useTranslation();
  const {keepable, shortHanded, colorTrouble, scarcest} = runs;
  return (
    <>
      <Finding
        label={t('decks.runs.keepable')}
        value={percentText(keepable)}
        hint={t('decks.runs.keepableHint', {percent: percentText(shortHanded)})}
      />
      {runs.commanders.map(({name, usualTurn, castBy}) => {
        const turn = usualTurn ?? LAST_TURN;
        return (
          <Finding
            key={name}
            label={frontName(name)}
            value={t(usualTurn ? 'decks.runs.turn' : 'decks.runs.late', {turn})}
            hint={t('decks.runs.castHint', {turn, percent: percentText(castBy[turn - 1] ?? 0)})}
          />
        );
      })}
      <Finding
        label={t('decks.runs.trouble')}
        value={percentText(colorTrouble)}
        hint={
          scarcest && colorTrouble >= NOTABLE_TROUBLE
            ? t('decks.runs.troubleColor', {turn: COLOR_TURN, color: colorText(scarcest)})
            : t('decks.runs.troubleHint', {turn: COLOR_TURN})
        }
      />
      <LandDrops shares={runs.landDrops} />
      <AppText variant="caption">{t('decks.runs.note', {games: runs.games})}</AppText>
    </>
  );
}

/** What the opening turns look like, over many games played alone. */
export function HowItRunsPanel({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  const {data: runs, error, refetch} = useHowItRuns(survey);
  return (
    <Panel title={t('decks.runs.title')}>
      {runs && <Findings runs={runs} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!runs && !error && <LoadingState label={t('decks.runs.playing')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  finding: {alignItems: 'flex-start'},
  bars: {alignItems: 'flex-end'},
});

const useLook = defineLook(palette => ({bar: {borderRadius: 4, backgroundColor: palette.accent}}));
