import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Sheet} from '@/components/shared/Sheet';
import {PHOTO_SOURCES, type PhotoSource} from '@/services/camera/cameraTypes';

const ICONS = {camera: 'camera', library: 'image-multiple'} as const;

interface Props {
  isBulk: boolean;
  onChoose(source: PhotoSource): void;
  onClose(): void;
}

export function PhotoSheet({isBulk, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('scanner.photo.title')} onClose={onClose}>
      <AppText tone="muted">{t(isBulk ? 'scanner.photo.bulk' : 'scanner.photo.single')}</AppText>
      {PHOTO_SOURCES.map(source => (
        <Button
          key={source}
          kind={source === 'camera' ? 'filled' : 'outlined'}
          icon={ICONS[source]}
          label={t(`scanner.photo.${source}`)}
          onPress={() => {
            onClose();
            onChoose(source);
          }}
        />
      ))}
    </Sheet>
  );
}
