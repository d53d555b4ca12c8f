import {useTranslation} from 'react-i18next';
import {useSyncStatus} from '../../hooks/useSync';
import {defineLook} from '../../theme/look';
import {AppText} from '../shared/AppText';
import {Column} from '../shared/Layout';
import {ProgressBar} from '../shared/ProgressBar';

/** A strip that shows while many records are moving, as on a new device. */
export function SyncProgress() {
  const {t} = useTranslation();
  const styles = useLook();
  const {progress} = useSyncStatus();
  if (!progress) return null;
  const label = t(`account.sync.${progress.direction}`);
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
