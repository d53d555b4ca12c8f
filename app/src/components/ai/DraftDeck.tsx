import {closeJob, saveDraft} from '@deckbuilder/core/ai/edits';
import {sizeOf} from '@deckbuilder/core/deckRules/deck';
import {typeGroupsOf} from '@deckbuilder/core/deckRules/typeGroups';
import type {DeckDetails} from '@deckbuilder/core/decks/edits';
import {billOf} from '@deckbuilder/core/decks/ownership';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {Figures} from '@/components/decks/Figures';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useSave} from '@/hooks/useStore';
import {AnswerNotes} from './AnswerNotes';
import type {AnswerProps} from './LookedUpAnswer';
import {SuggestedCard} from './SuggestedCard';

interface Props extends AnswerProps {
  details: DeckDetails;
  onSaved(deckId: string): void;
}

export function DraftDeck({job, result, cardOf, details, onSaved}: Props) {
  const {t} = useTranslation();
  const {store} = useServices();
  const save = useSave();
  const {currency, money} = useMoney();
  const [isSaving, setSaving] = useState(false);
  const items = result.cards.map(row => ({row, card: cardOf(row)}));
  const commanders = items.filter(({row}) => row.section === 'commander');
  const lines = items.flatMap(({row, card}) =>
    card ? {card, qty: row.qty, isCommander: row.section === 'commander'} : [],
  );
  const {crispi, bracket} = scoreDeck(lines, {intent: details.intent, ratings: ratingsOf(store)});
  const sections = [
    {title: t('ai.build.commander'), data: commanders},
    ...typeGroupsOf(items).map(({kind, count, items: data}) => ({
      title: `${t(`decks.groups.${kind}`)} · ${count}`,
      data,
    })),
  ];

  async function keep() {
    setSaving(true);
    const deck = (await save(tx => saveDraft(tx, job.id, cardOf)))?.result;
    if (deck) onSaved(deck.id);
    else setSaving(false);
  }

  const discard = () =>
    save(tx => closeJob(tx, job.id), {done: t('ai.build.discarded'), undoable: true});

  const footer = (
    <>
      <Button grow kind="outlined" label={t('common.discard')} onPress={discard} />
      <Button grow label={t('ai.build.save')} busy={isSaving} onPress={keep} />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <Figures
        figures={[
          {label: t('ai.build.cards'), value: sizeOf(result)},
          {label: t('decks.figures.crispi'), value: crispi.score.toFixed(1)},
          {label: t('decks.figures.bracket'), value: bracket},
          {label: t('ai.build.value'), value: money(billOf(items, currency).cents), tone: 'money'},
        ]}
      />
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={({row}) => row.name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column>
            <AppText variant="heading" role="heading">
              {details.name}
            </AppText>
            <AnswerNotes result={result} />
          </Column>
        }
        renderSectionHeader={({section}) => (
          <AppText variant="overline" role="heading" style={styles.title}>
            {section.title}
          </AppText>
        )}
        renderItem={({item: {row, card}}) => (
          <SuggestedCard
            card={card}
            name={row.qty > 1 ? t('ai.build.copies', {qty: row.qty, name: row.name}) : row.name}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, padding: 16},
  title: {marginTop: 8},
});
