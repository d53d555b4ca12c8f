import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useCatalogueStatus} from '@/hooks/useCatalogue';
import {useOnline} from '@/hooks/useOnline';
import {dateText} from '@/locale/dateText';
import {showError} from '@/services/toast';

const megabytes = (bytes: number) => Math.max(0.1, Math.round(bytes / 1e5) / 10);

/** The catalogue's date, size and download, with the button that removes or fetches it. */
export function CatalogueRow() {
  const {t} = useTranslation();
  const {catalogue, cardLoader} = useServices();
  const {isOpen, installed, progress, problem, isDeclined} = useCatalogueStatus();
  const isOnline = useOnline();
  const confirm = useConfirm();

  const remove = useMutation({
    async mutationFn() {
      const question = {
        title: t('cards.catalogue.removeTitle'),
        message: t('cards.catalogue.removeMessage'),
        confirmLabel: t('cards.catalogue.remove'),
        destructive: true,
      };
      if (await confirm(question)) await cardLoader.removeCatalogue();
    },
    onError: showError,
  });
  // The row itself says why a download failed.
  const download = useMutation({
    mutationFn: () => catalogue.accept().then(() => catalogue.update()),
  });

  function subtitle() {
    if (progress) {
      const sizes = {
        done: Math.floor(progress.doneBytes / 1e5) / 10,
        total: megabytes(progress.totalBytes),
      };
      return t('cards.catalogue.downloading', sizes);
    }
    if (installed) {
      const {printings: count, fetchedAt, bytes} = installed;
      return t('cards.catalogue.installed', {
        count,
        date: dateText(fetchedAt),
        size: megabytes(bytes),
      });
    }
    if (!isOpen || (problem && isOnline)) return undefined;
    return t(isOnline || isDeclined ? 'cards.catalogue.absent' : 'cards.catalogue.offline');
  }

  const action =
    installed || progress ? (
      <Button
        kind="plain"
        label={t('cards.catalogue.remove')}
        disabled={remove.isPending}
        onPress={() => remove.mutate()}
      />
    ) : (
      <Button
        kind="plain"
        label={t('cards.catalogue.download')}
        disabled={!isOpen || !isOnline || download.isPending}
        onPress={() => download.mutate()}
      />
    );
  return (
    <ListRow
      icon="cards-outline"
      title={t('cards.catalogue.title')}
      subtitle={subtitle()}
      trailing={action}>
      {progress && (
        <ProgressBar
          label={t('cards.catalogue.title')}
          share={progress.doneBytes / progress.totalBytes}
        />
      )}
      {problem && !progress && isOnline && (
        <AppText variant="small" tone="warning">
          {t(`cards.catalogue.problems.${problem}`)}
        </AppText>
      )}
    </ListRow>
  );
}
