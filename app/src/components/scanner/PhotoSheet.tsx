import {useTranslation} from 'react-i18next';
import {PHOTO_SOURCES, type PhotoSource} from '../../services/camera/photoSource';
import {AppText} from '../shared/AppText';
import {Button} from '../shared/Button';
import {Sheet} from '../shared/Sheet';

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
