import {COMMANDER_DECK_CARDS, type DeckItem} from '@deckbuilder/core/deckRules/deck';
import {rowKey} from '@deckbuilder/core/decks/edits';
import {type DeckGroup, deckLayoutSlot, groupsOf} from '@deckbuilder/core/decks/grouping';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {ensure} from '@deckbuilder/core/shared/collections';
import {useNavigation} from '@react-navigation/native';
import {commandersOf} from '@deckbuilder/core/deckRules/commanders';
import {chunk} from 'es-toolkit/array';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {BuildStatus} from '@/components/building/BuildStatus';
import {DeckNewsNotice} from '@/components/power/DeckNewsNotice';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {EmptyState} from '@/components/shared/States';
import {useDeckEdits} from '@/hooks/useDeckEdits';
import {useOwnership} from '@/hooks/useDeckSurvey';
import {useSlot} from '@/hooks/useStore';
import {CommanderArt} from './CommanderArt';
import {CommanderSlots} from './CommanderSlots';
import {CurvePanel} from './CurvePanel';
import {DeckCardSheet} from './DeckCardSheet';
import {DeckCost} from './DeckCost';
import {DeckGridRow, gridFor} from './DeckGridRow';
import {DeckLineItem} from './DeckLineItem';
import {holdingText, sizeTone} from './deckText';
import {LayoutBar} from './LayoutBar';
import {RolesPanel} from './RolesPanel';
import {WarningList} from './WarningList';

/** A heading, a card, or a row of the picture grid. */
type Entry = DeckGroup | DeckItem | DeckItem[];

function keyOf(entry: Entry): string {
  if (Array.isArray(entry)) return `grid/${entry.map(keyOf).join()}`;
  return 'row' in entry ? rowKey(entry.row) : entry.kind;
}

/** The editor's main view: the commander, the state of the deck, its curve, and its cards in groups. */
export function DeckCardList({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deck, items, warnings, played} = survey;
  const [{grouping, isGrid}] = useSlot(deckLayoutSlot);
  const {columns, width} = gridFor(useWindowDimensions().width);
  const groups = groupsOf(items, grouping);
  const edits = useDeckEdits(deck.id);
  const holdingOf = useOwnership(deck.id);
  const [opened, setOpened] = useState<DeckItem>();

  function faultOf({row, card}: DeckItem) {
    const warning = warnings.find(({card: name}) => name === (card ?? row).name);
    if (
      !warning ||
      warning.rule === 'size' ||
      warning.rule === 'unknown' ||
      row.section === 'maybe'
    )
      return undefined;
    return t(`decks.flags.${warning.banned ? 'banned' : warning.rule}`);
  }

  // The list asks for every row again each time that it draws a few more.
  const drawn = new Map<Entry, ReactElement>();
  const renderEntry = (entry: Entry) =>
    Array.isArray(entry) ? (
      <DeckGridRow items={entry} width={width} faultOf={faultOf} onOpen={setOpened} />
    ) : 'row' in entry ? (
      <DeckLineItem
        {...entry}
        holding={holdingText(holdingOf(entry.row))}
        fault={faultOf(entry)}
        edits={edits}
        onOpen={setOpened}
      />
    ) : (
      <AppText role="heading" variant="overline" style={styles.heading}>
        {t(`decks.groups.${entry.kind}`)} · {entry.count}
      </AppText>
    );

  return (
    <>
      <FlatList
        data={groups.flatMap((group): Entry[] => [
          group,
          ...(isGrid ? chunk(group.items, columns) : group.items),
        ])}
        keyExtractor={keyOf}
        renderItem={({item}) => ensure(drawn, item, () => renderEntry(item))}
        initialNumToRender={2}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={12}>
            <DeckNewsNotice deckId={deck.id} />
            <Panel>
              <CommanderArt cards={commandersOf(survey.lines)} />
              <CommanderSlots survey={survey} onOpen={setOpened} />
              {deck.theme ? (
                <AppText variant="small" tone="muted" numberOfLines={2}>
                  {deck.theme}
                </AppText>
              ) : null}
              <ProgressBar
                label={t('decks.summary.progress')}
                share={survey.size / COMMANDER_DECK_CARDS}
                tone={sizeTone(survey.size, warnings.length)}
              />
              <WarningList warnings={warnings} />
              {played.length > 0 && <DeckCost deckId={deck.id} played={played} />}
              <BuildStatus deck={deck} />
            </Panel>
            {survey.curve.average !== null && <CurvePanel curve={survey.curve} />}
            {survey.curve.average !== null && <RolesPanel counts={survey.roleCounts} />}
            {groups.length > 0 && <LayoutBar />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cards-outline"
            title={t('decks.editor.emptyTitle')}
            hint={t('decks.editor.emptyHint')}>
            <Button
              kind="outlined"
              icon="content-paste"
              label={t('decks.details.import')}
              onPress={() => navigation.navigate('Import', {deckId: deck.id})}
            />
          </EmptyState>
        }
      />
      {opened && (
        <DeckCardSheet
          item={opened}
          survey={survey}
          holding={holdingOf(opened.row)}
          edits={edits}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, padding: 16},
  heading: {marginTop: 12},
});
