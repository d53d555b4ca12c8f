import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import {framingIn, type Rect, type Size} from '@deckbuilder/core/tracking/guide';
import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {CameraPreview} from '@/services/camera/CameraPreview';
import type {CameraFault} from '@/services/camera/cameraTypes';
import {CAMERA} from '@/theme/palette';
import {CameraHelp} from './CameraHelp';

interface Props {
  /** The guide's width over its height. */
  shape: number;
  color: string;
  status: string;
  /** Lets go of the camera, so that something else can have it. */
  isOff?: boolean;
  /** Gets exactly what is inside the guide. Memoise it. */
  onFrame(frame: CameraFrame): void;
  /** Buttons to offer when there is no camera. */
  fallback?: ReactNode;
  /** Drawn over the foot of the preview. */
  children?: ReactNode;
}

const placeOf = ({x, y, width, height}: Rect) => ({left: x, top: y, width, height});

/** The camera's preview with a guide on it, or help when the camera cannot be had. */
export function Viewfinder({shape, color, status, isOff, onFrame, fallback, children}: Props) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [size, setSize] = useState<Size>();
  const [camera, setCamera] = useState<{hasTorch: boolean}>();
  const [fault, setFault] = useState<CameraFault>();
  const [torch, setTorch] = useState(false);
  const framing = useMemo(() => size && framingIn(size, shape), [size, shape]);
  const retry = useCallback(() => setFault(undefined), []);

  function measure({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  if (fault) {
    return (
      <CameraHelp fault={fault} onRetry={retry}>
        {fallback}
      </CameraHelp>
    );
  }
  return (
    <View style={styles.room} onLayout={measure}>
      {framing && (
        <View style={[styles.preview, framing.preview]}>
          {isFocused && !isOff && (
            <CameraPreview {...{framing, torch, onFrame}} onStart={setCamera} onFail={setFault} />
          )}
          <View style={[styles.guide, placeOf(framing.guide), {borderColor: color}]} />
        </View>
      )}
      <AppText role="status" aria-live="polite" variant="label" style={[styles.status, {color}]}>
        {camera ? status : t('scanner.camera.starting')}
      </AppText>
      {camera?.hasTorch && (
        <IconButton
          role="switch"
          aria-checked={torch}
          icon={torch ? 'flashlight' : 'flashlight-off'}
          color={CAMERA.searching}
          label={t('scanner.camera.torch')}
          onPress={() => setTorch(!torch)}
          style={styles.torch}
        />
      )}
      <View style={styles.foot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: CAMERA.backdrop},
  preview: {overflow: 'hidden', borderRadius: 20},
  guide: {position: 'absolute', borderWidth: 2.5, borderRadius: 14, pointerEvents: 'none'},
  status: {
    position: 'absolute',
    top: 6,
    overflow: 'hidden',
    maxWidth: '72%',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 14,
    backgroundColor: CAMERA.plate,
    textAlign: 'center',
  },
  torch: {position: 'absolute', top: 6, right: 6, borderRadius: 12, backgroundColor: CAMERA.plate},
  foot: {position: 'absolute', left: 12, right: 12, bottom: 8, gap: 8, pointerEvents: 'box-none'},
});
