import {readBackup, writeBackup} from '@deckbuilder/core/formats/backup';
import {MAX_BACKUP_MEGABYTES} from '@deckbuilder/core/formats/limits';
import {useMutation} from '@tanstack/react-query';
import {formatISO} from 'date-fns/formatISO';
import {useTranslation} from 'react-i18next';
import {RestoreSheet} from '@/components/formats/RestoreSheet';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {useServices} from '@/context/services';
import {describeError} from '@/locale/describeError';
import {pickTextFile} from '@/services/filePicker';
import {shareFile} from '@/services/sharing';

export function BackupPage() {
  const {t} = useTranslation();
  const {store} = useServices();

  async function exportAll() {
    const now = Date.now();
    const name = `deck-builder-${formatISO(now, {representation: 'date'})}.jsonl`;
    await shareFile({name, text: await writeBackup(store, now)});
  }

  async function chooseBackup() {
    const file = await pickTextFile(MAX_BACKUP_MEGABYTES);
    return file && readBackup(store.tables, file.text);
  }

  const exporting = useMutation({mutationFn: exportAll, networkMode: 'always'});
  const restoring = useMutation({mutationFn: chooseBackup, networkMode: 'always'});
  return (
    <Page>
      <Panel title={t('formats.backup.exportTitle')}>
        <AppText variant="small" tone="muted">
          {t('formats.backup.exportHint')}
        </AppText>
        {exporting.error && <Notice tone="danger" text={describeError(exporting.error)} />}
        <Button
          icon="share-variant"
          label={t('formats.backup.export')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Panel>
      <Panel title={t('formats.backup.restoreTitle')}>
        <AppText variant="small" tone="muted">
          {t('formats.backup.restoreHint')}
        </AppText>
        {restoring.error && <Notice tone="danger" text={describeError(restoring.error)} />}
        <Button
          kind="outlined"
          icon="backup-restore"
          label={t('formats.backup.choose')}
          busy={restoring.isPending}
          onPress={() => restoring.mutate()}
        />
      </Panel>
      {restoring.data && <RestoreSheet backup={restoring.data} onClose={restoring.reset} />}
    </Page>
  );
}
