import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {useServices} from '@/context/services';
import {useOnline} from '@/hooks/useOnline';
import {defineLook} from '@/theme/look';

/** Says when the device is offline, and when cards do not come from Scryfall itself. */
export function StatusStrip() {
  const {t} = useTranslation();
  const styles = useLook();
  const {kind} = useServices().config.cards;
  const lines = [
    !useOnline() && t('common.offlineBanner'),
    kind !== 'live' && t(`common.sourceBanner.${kind}`),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <AppText aria-live="polite" variant="caption" tone="warning" centered style={styles.strip}>
      {lines.join('\n')}
    </AppText>
  );
}

const useLook = defineLook(palette => ({
  strip: {paddingHorizontal: 16, paddingVertical: 3, backgroundColor: palette.warningWash},
}));
