import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {useUpkeepProgress} from '@/hooks/useCardUpkeep';
import {useCatalogueStatus} from '@/hooks/useCatalogue';
import {useSyncStatus} from '@/hooks/useSync';
import {defineLook} from '@/theme/look';

/** Shows while many records are moving, and while their cards or the catalogue first arrive. */
export function ProgressStrip() {
  const {t} = useTranslation();
  const styles = useLook();
  const {progress: syncing} = useSyncStatus();
  const fetching = useUpkeepProgress();
  const {installed, progress: bytes} = useCatalogueStatus();
  const downloading = bytes && !installed && {done: bytes.doneBytes, total: bytes.totalBytes};
  const progress = syncing ?? fetching ?? downloading;
  if (!progress) return null;
  const cardWork = fetching ? 'cards.fetchingPrices' : 'cards.catalogue.firstDownload';
  const label = t(syncing ? `account.sync.${syncing.direction}` : cardWork);
  return (
    <Column gap={4} style={styles.strip}>
      <AppText variant="caption" tone="accent" centered>
        {label}
      </AppText>
      <ProgressBar label={label} share={progress.done / progress.total} />
    </Column>
  );
}

const useLook = defineLook(palette => ({
  strip: {paddingHorizontal: 16, paddingVertical: 6, backgroundColor: palette.accentWash},
}));
