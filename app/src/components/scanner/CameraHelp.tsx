import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, ScrollView} from 'react-native';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {EmptyState} from '@/components/shared/States';
import {openCameraSettings} from '@/services/camera/cameraSettings';
import type {CameraFault} from '@/services/camera/cameraTypes';
import {showError} from '@/services/toast';
import {defineLook} from '@/theme/look';

interface Props {
  fault: CameraFault;
  onRetry(): void;
  /** Buttons for getting on without a camera. */
  children?: ReactNode;
}

/** Why there is no preview, and what to do about it. */
export function CameraHelp({fault, onRetry, children}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const [hasLeft, setLeft] = useState(false);
  const [showsSteps, setShowsSteps] = useState(false);

  useEffect(() => {
    // On Android, asking for permission itself leaves the app, so a refusal would ask for ever.
    if (fault === 'denied' && !hasLeft) return;
    const listener = AppState.addEventListener('change', state => state === 'active' && onRetry());
    return () => listener.remove();
  }, [fault, hasLeft, onRetry]);

  function openSettings() {
    if (!openCameraSettings) return setShowsSteps(true);
    setLeft(true);
    openCameraSettings().catch(showError);
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-off"
        title={t(`scanner.camera.${fault}`)}
        hint={t(`scanner.camera.${fault}Hint`)}>
        {fault === 'denied' && (
          <Button icon="cog" label={t('scanner.camera.settings')} onPress={openSettings} />
        )}
        {showsSteps && <Notice text={t('scanner.camera.browserSteps')} />}
        {children}
        <Button kind="plain" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useLook = defineLook(palette => ({
  page: {backgroundColor: palette.page},
  content: {flexGrow: 1},
}));
