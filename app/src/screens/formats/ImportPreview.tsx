import type {Card} from '@deckbuilder/core/cards/card';
import {type ImportPlan, type PlannedRow, totalsOf} from '@deckbuilder/core/formats/importPlan';
import type {Problem} from '@deckbuilder/core/formats/reading';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItem, StyleSheet} from 'react-native';
import {CommanderSheet} from '@/components/formats/CommanderSheet';
import {ImportAgainPanel} from '@/components/formats/ImportAgainPanel';
import {ImportNotices} from '@/components/formats/ImportNotices';
import {ImportSummary} from '@/components/formats/ImportSummary';
import {PlannedLine, ProblemLine} from '@/components/formats/PreviewLines';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Segments} from '@/components/shared/Segments';
import {useMoney} from '@/hooks/useMoney';
import {useSave} from '@/hooks/useStore';
import {ImportOptions} from './ImportOptions';
import type {FormatRoutes} from './routes';
import {useImportChoices} from './useImportChoices';

interface Props {
  plan: ImportPlan;
  /** Empty for pasted text. */
  fileName: string;
  target: FormatRoutes['Import'];
  onRetry(): void;
  onBack(): void;
  onDone(newDeckId?: string): void;
}

const TABS = ['problems', 'cards'] as const;

const renderLine: ListRenderItem<Problem | PlannedRow> = ({item}) =>
  'cause' in item ? <ProblemLine problem={item} /> : <PlannedLine row={item} />;

export function ImportPreview({plan, fileName, target, onRetry, onBack, onDone}: Props) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const save = useSave();
  const choices = useImportChoices(plan, fileName, target);
  const totals = useMemo(() => totalsOf(choices.rows, currency), [choices.rows, currency]);
  const hasProblems = plan.problems.length > 0;
  const [tab, setTab] = useState<(typeof TABS)[number]>(hasProblems ? 'problems' : 'cards');
  const [offered, setOffered] = useState<Card[]>([]);
  const [isSaving, setSaving] = useState(false);

  const {added, removed, filled} = choices.counts;
  const isOnlyAdding = removed === 0 && (added > 0 || filled === 0);

  async function commit(commanders: Card[]) {
    setOffered([]);
    if (!(await choices.isAllowed())) return;
    setSaving(true);
    const done = isOnlyAdding ? t('formats.preview.done', {count: added}) : t('formats.again.done');
    const startsDeck = choices.destination === 'deck' && !target.deckId;
    const saved = await save(tx => choices.apply(tx, commanders), {
      done,
      undoable: !startsDeck && added + removed > 0,
    });
    if (saved) onDone(saved.result);
    else setSaving(false);
  }

  function confirm() {
    const candidates = choices.commandersToOffer();
    if (candidates.length > 0) setOffered(candidates);
    else void commit([]);
  }

  const header = (
    <Column gap={12} style={styles.header}>
      <ImportSummary plan={plan} fileName={fileName} totals={totals} />
      <ImportOptions choices={choices} />
      {choices.ownedCards !== undefined && (
        <ImportAgainPanel
          ownedCards={choices.ownedCards}
          choice={choices.choice}
          counts={choices.counts}
          onChange={choices.setChoice}
        />
      )}
      <ImportNotices plan={plan} destination={choices.destination} onRetry={onRetry} />
      {hasProblems && (
        <Segments<(typeof TABS)[number]>
          label={t('formats.preview.show')}
          options={TABS}
          value={tab}
          labelOf={option => t(`formats.preview.tabs.${option}`, {count: plan.problems.length})}
          onChange={setTab}
        />
      )}
    </Column>
  );
  const footer = (
    <>
      <Button
        kind="outlined"
        label={t('formats.preview.back')}
        disabled={isSaving}
        onPress={onBack}
      />
      <Button
        grow
        label={
          isOnlyAdding ? t('formats.preview.confirm', {count: added}) : t('formats.again.confirm')
        }
        busy={isSaving}
        disabled={added + removed + filled === 0 || isSaving}
        onPress={confirm}
      />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <FlatList<Problem | PlannedRow>
        data={tab === 'problems' ? plan.problems : choices.rows}
        renderItem={renderLine}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        tabIndex={0}
      />
      {offered.length > 0 && (
        <CommanderSheet candidates={offered} onChoose={commit} onClose={() => setOffered([])} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {padding: 16, gap: 8},
  header: {marginBottom: 4},
});
