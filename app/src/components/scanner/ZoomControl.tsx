import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {CAMERA} from '@/theme/palette';

const ZOOM_STEPS = [1, 1.5, 2, 2.5, 3, 4];

interface Props {
  zoom: number;
  maxZoom: number;
  onChange(zoom: number): void;
}

export function ZoomControl({zoom: wanted, maxZoom, onChange}: Props) {
  const {t} = useTranslation();
  const zoom = Math.min(wanted, maxZoom);
  const steps = ZOOM_STEPS.filter(step => step <= maxZoom);
  if (steps.length < 2) return null;
  const button = (icon: 'plus' | 'minus', label: string, step: number | undefined) => (
    <IconButton
      icon={icon}
      color={CAMERA.searching}
      label={label}
      repeats
      disabled={!step}
      onPress={() => step && onChange(step)}
    />
  );
  return (
    <>
      {button(
        'plus',
        t('scanner.camera.zoomIn'),
        steps.find(step => step > zoom),
      )}
      <AppText variant="caption" centered style={styles.factor}>
        {t('scanner.camera.zoom', {zoom})}
      </AppText>
      {button('minus', t('scanner.camera.zoomOut'), steps.filter(step => step < zoom).at(-1))}
    </>
  );
}

const styles = StyleSheet.create({factor: {color: CAMERA.searching, fontWeight: '700'}});
