import {COMMANDER_DECK_CARDS, type Deck} from '@deckbuilder/core/deckRules/deck';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {CARDS_TO_JUDGE} from '@deckbuilder/core/scoring/crispi';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ColorPie} from '@/components/decks/ColorPie';
import {CrispiPanel} from '@/components/decks/CrispiPanel';
import {DeckCardList} from '@/components/decks/DeckCardList';
import {DeckMenuSheet} from '@/components/decks/DeckMenuSheet';
import {sizeTone} from '@/components/decks/deckText';
import {Figures} from '@/components/decks/Figures';
import {HowItRunsPanel} from '@/components/decks/HowItRunsPanel';
import {LandPanel} from '@/components/decks/LandPanel';
import {ManaPanel} from '@/components/decks/ManaPanel';
import {SuggestionsPanel} from '@/components/decks/SuggestionsPanel';
import {WithDeck} from '@/components/decks/WithDeck';
import {ScoreCodeButton} from '@/components/play/ScoreCodeButton';
import {PowerPanel} from '@/components/power/PowerPanel';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Segments} from '@/components/shared/Segments';
import {EmptyState} from '@/components/shared/States';
import {useDeckHistory} from '@/hooks/useDeckHistory';
import {useDeckSurvey} from '@/hooks/useDeckSurvey';
import {useHeader} from '@/hooks/useHeader';
import {bracketFigure, saltText} from '@/locale/powerText';
import type {PageProps} from '@/navigation/pages';

const VIEWS = ['cards', 'colors', 'power', 'advice'] as const;
type ViewName = (typeof VIEWS)[number];

function ColorsView({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  if (survey.pie.length === 0) {
    return (
      <EmptyState
        icon="chart-pie"
        title={t('decks.colors.emptyTitle')}
        hint={t('decks.colors.emptyHint')}
      />
    );
  }
  return (
    <>
      <ColorPie slices={survey.pie} />
      {survey.balance.length > 0 && <ManaPanel balance={survey.balance} />}
      <LandPanel survey={survey} />
    </>
  );
}

function AdviceView({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  if (!survey.score.crispi.isComplete || !survey.identity) {
    return (
      <EmptyState
        icon="lightbulb-on-outline"
        title={t('decks.advice.emptyTitle')}
        hint={t('decks.advice.emptyHint', {count: CARDS_TO_JUDGE})}
      />
    );
  }
  return (
    <>
      <HowItRunsPanel survey={survey} />
      <SuggestionsPanel survey={survey} />
    </>
  );
}

const DeckView = memo(({view, survey}: {view: ViewName; survey: DeckSurvey}) =>
  view === 'cards' ? (
    <DeckCardList survey={survey} />
  ) : (
    <ScrollView key={view} tabIndex={0} contentContainerStyle={styles.panels}>
      {view === 'colors' && <ColorsView survey={survey} />}
      {view === 'power' && <CrispiPanel scores={survey.score} />}
      {view === 'power' && <PowerPanel deck={survey.deck} />}
      {view === 'power' && <ScoreCodeButton deck={survey.deck} />}
      {view === 'advice' && <AdviceView survey={survey} />}
    </ScrollView>
  ),
);

function Editor({
  deck,
  navigation,
}: {
  deck: Deck;
  navigation: PageProps<'DeckEditor'>['navigation'];
}) {
  const {t} = useTranslation();
  const survey = useDeckSurvey(deck);
  const {canUndo, undo} = useDeckHistory(deck.id);
  const [chosenView, setView] = useState<ViewName>('cards');
  const view = useDeferredValue(chosenView);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const buttons = useMemo(
    () => (
      <Row gap={0}>
        <IconButton icon="undo" label={t('decks.editor.undo')} disabled={!canUndo} onPress={undo} />
        <IconButton
          icon="dots-vertical"
          label={t('decks.editor.menu')}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
    ),
    [t, canUndo, undo],
  );
  useHeader({title: deck.name, buttons});

  const deckId = deck.id;
  const {
    size,
    warnings,
    score: {crispi, salt, gameChangers},
  } = survey;
  const footer = (
    <>
      <Button
        grow
        kind="outlined"
        label={t('decks.editor.playtest')}
        onPress={() => navigation.navigate('Playtest', {deckId})}
      />
      <Button
        grow
        kind="outlined"
        label={t('decks.editor.scan')}
        onPress={() => navigation.navigate('Scanner', {target: {kind: 'deck', deckId}})}
      />
      <Button
        grow
        icon="plus"
        label={t('decks.editor.addCards')}
        onPress={() => navigation.navigate('AddCards', {deckId})}
      />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <Figures
        figures={[
          {
            label: t('decks.figures.cards'),
            value: `${size}/${COMMANDER_DECK_CARDS}`,
            tone: sizeTone(size, warnings.length),
          },
          {
            label: t('decks.figures.crispi'),
            value: crispi.score.toFixed(1),
            tone: crispi.isComplete ? undefined : 'muted',
          },
          {label: t('decks.figures.bracket'), value: bracketFigure(survey.score)},
          {label: t('decks.figures.salt'), value: saltText(salt.total)},
          {label: t('decks.figures.gameChangers'), value: gameChangers.length},
        ]}>
        <Segments
          label={t('decks.editor.view')}
          options={VIEWS}
          value={chosenView}
          labelOf={option => t(`decks.editor.views.${option}`)}
          onChange={setView}
        />
      </Figures>
      <DeckView view={view} survey={survey} />
      {isMenuOpen && (
        <DeckMenuSheet deck={deck} navigation={navigation} onClose={() => setMenuOpen(false)} />
      )}
    </Page>
  );
}

export function DeckEditorPage({route, navigation}: PageProps<'DeckEditor'>) {
  return (
    <WithDeck deckId={route.params.deckId}>
      {deck => <Editor deck={deck} navigation={navigation} />}
    </WithDeck>
  );
}

const styles = StyleSheet.create({panels: {flexGrow: 1, gap: 12, padding: 16}});
