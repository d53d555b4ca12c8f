import {
  readBackup,
  recordsToRestore,
  restoreBackup,
  writeBackup,
} from '@deckbuilder/core/formats/backup';
import {MAX_BACKUP_MEGABYTES} from '@deckbuilder/core/formats/limits';
import {useMutation} from '@tanstack/react-query';
import {formatISO} from 'date-fns/formatISO';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useSave} from '@/hooks/useStore';
import {dateText} from '@/locale/dateText';
import {describeError} from '@/locale/describeError';
import {pickTextFile} from '@/services/filePicker';
import {shareFile} from '@/services/sharing';
import {showToast} from '@/services/toast';

export function BackupPage() {
  const {t} = useTranslation();
  const {store} = useServices();
  const confirm = useConfirm();
  const save = useSave();

  async function exportAll() {
    const now = Date.now();
    const name = `deck-builder-${formatISO(now, {representation: 'date'})}.jsonl`;
    await shareFile({name, text: await writeBackup(store, now)});
  }

  async function restore() {
    const file = await pickTextFile(MAX_BACKUP_MEGABYTES);
    if (!file) return;
    const backup = await readBackup(store.tables, file.text);
    const count = recordsToRestore(store, backup).length;
    if (count === 0) return showToast({text: t('formats.backup.nothingNew')});
    const agreed = await confirm({
      title: t('formats.backup.confirmTitle', {date: dateText(backup.createdAt)}),
      message: t('formats.backup.confirmMessage', {count}),
      confirmLabel: t('formats.backup.restore'),
    });
    const announcement = {done: t('formats.backup.restored'), undoable: true};
    if (agreed) await save(tx => restoreBackup(tx, backup), announcement);
  }

  const exporting = useMutation({mutationFn: exportAll, networkMode: 'always'});
  const restoring = useMutation({mutationFn: restore, networkMode: 'always'});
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
    </Page>
  );
}
