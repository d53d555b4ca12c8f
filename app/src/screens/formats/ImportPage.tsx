import {MAX_IMPORT_MEGABYTES} from '@deckbuilder/core/formats/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PauseNotice} from '@/components/cards/CardLoading';
import {PastImports} from '@/components/formats/PastImports';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {describeError} from '@/locale/describeError';
import type {PageProps} from '@/navigation/pages';
import {pastedText} from '@/services/clipboard';
import {pickTextFile} from '@/services/filePicker';
import {ImportPreview} from './ImportPreview';
import {type Progress, useImportPlan} from './useImportPlan';

function Working({progress, onCancel}: {progress?: Progress; onCancel(): void}) {
  const {t} = useTranslation();
  const label = progress
    ? t('formats.import.lookingUp', {...progress})
    : t('formats.import.reading');
  return (
    <Page>
      <Panel>
        <AppText variant="strong">{label}</AppText>
        <ProgressBar label={label} share={progress ? progress.done / progress.total : 0} />
        <AppText variant="small" tone="muted">
          {t('formats.import.lookupHint')}
        </AppText>
        <PauseNotice />
        <Button kind="outlined" label={t('common.cancel')} onPress={onCancel} />
      </Panel>
    </Page>
  );
}

export function ImportPage({route, navigation}: PageProps<'Import'>) {
  const {deckId, newDeck} = route.params;
  const {t} = useTranslation();
  const {stage, start, reset} = useImportPlan();
  const [typed, setTyped] = useState('');
  const hasTyped = typed.trim() !== '';
  const isForDeck = Boolean(deckId ?? newDeck);
  const allowLeaving = useLeaveGuard(
    hasTyped || Boolean(newDeck?.name || newDeck?.theme) || stage.name !== 'choosing',
  );

  function leave(newDeckId?: string) {
    allowLeaving();
    if (newDeckId) navigation.replace('DeckEditor', {deckId: newDeckId});
    else navigation.goBack();
  }

  if (stage.name === 'working') return <Working progress={stage.progress} onCancel={reset} />;
  if (stage.name === 'ready') {
    return (
      <ImportPreview
        plan={stage.plan}
        fileName={stage.file.name}
        target={route.params}
        onRetry={() => start(async () => stage.file)}
        onBack={reset}
        onDone={leave}
      />
    );
  }
  const previewButton = (
    <Button
      label={t('formats.import.preview')}
      onPress={() => start(async () => ({name: '', text: typed}))}
    />
  );
  return (
    <Page footer={hasTyped ? previewButton : undefined}>
      {stage.error !== undefined && <Notice tone="danger" text={describeError(stage.error)} />}
      <Panel title={t('formats.import.fileTitle')}>
        <AppText variant="small" tone="muted">
          {t(isForDeck ? 'formats.import.deckFileHint' : 'formats.import.fileHint')}
        </AppText>
        <Button
          kind={hasTyped ? 'outlined' : 'filled'}
          icon="file-import-outline"
          label={t('formats.import.chooseFile')}
          onPress={() => start(() => pickTextFile(MAX_IMPORT_MEGABYTES))}
        />
        <Button
          kind="outlined"
          icon="content-paste"
          label={t('formats.import.paste')}
          onPress={() => start(async () => ({name: '', text: await pastedText()}))}
        />
        <Field
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          label={t('formats.import.listField')}
          placeholder={t('formats.import.listExample')}
          style={styles.list}
          value={typed}
          onChangeText={setTyped}
        />
      </Panel>
      {!isForDeck && <PastImports />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {height: 132, textAlignVertical: 'top'},
});
