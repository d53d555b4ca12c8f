import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import {framingIn, type Rect, type Size} from '@deckbuilder/core/tracking/guide';
import {zoomSlot} from '@deckbuilder/core/tray/scanSettings';
import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {useSlot} from '@/hooks/useStore';
import {CameraPreview} from '@/services/camera/CameraPreview';
import type {CameraFault, CameraStatus} from '@/services/camera/cameraTypes';
import {CAMERA} from '@/theme/palette';
import {CameraHelp} from './CameraHelp';
import {ZoomControl} from './ZoomControl';

interface Props {
  /** The guide's width over its height. */
  shape: number;
  color: string;
  status: string;
  /** Advice under the status. */
  hint?: string;
  pause?: {isPaused: boolean; onChange(isPaused: boolean): void};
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
export function Viewfinder(props: Props) {
  const {shape, color, status, hint, pause, isOff, onFrame, fallback, children} = props;
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [size, setSize] = useState<Size>();
  const [camera, setCamera] = useState<CameraStatus>('starting');
  const [zoom, setZoom] = useSlot(zoomSlot);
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
            <CameraPreview
              {...{framing, torch, onFrame}}
              zoom={zoom ?? undefined}
              onStatus={setCamera}
              onFail={setFault}
            />
          )}
          <View style={[styles.guide, placeOf(framing.guide), {borderColor: color}]} />
        </View>
      )}
      <View role="status" aria-live="polite" style={styles.words}>
        <AppText variant="label" centered style={[styles.plate, {color}]}>
          {typeof camera === 'string' ? t(`scanner.camera.${camera}`) : status}
        </AppText>
        {hint ? (
          <AppText variant="label" centered style={[styles.plate, styles.hint]}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {typeof camera === 'object' && (
        <>
          <View style={[styles.controls, styles.left]}>
            {pause && (
              <IconButton
                icon={pause.isPaused ? 'play' : 'pause'}
                color={CAMERA.searching}
                label={t(pause.isPaused ? 'scanner.camera.resume' : 'scanner.camera.pause')}
                onPress={() => pause.onChange(!pause.isPaused)}
              />
            )}
            {camera.hasTorch && (
              <IconButton
                role="switch"
                aria-checked={torch}
                icon={torch ? 'flashlight' : 'flashlight-off'}
                color={CAMERA.searching}
                label={t('scanner.camera.torch')}
                onPress={() => setTorch(!torch)}
              />
            )}
          </View>
          <View style={[styles.controls, styles.right]}>
            <ZoomControl
              zoom={zoom ?? camera.focusZoom}
              maxZoom={camera.maxZoom}
              onChange={setZoom}
            />
          </View>
        </>
      )}
      <View style={styles.foot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: CAMERA.backdrop},
  preview: {overflow: 'hidden', borderRadius: 20},
  guide: {position: 'absolute', borderWidth: 2.5, borderRadius: 14, pointerEvents: 'none'},
  words: {
    position: 'absolute',
    top: 6,
    left: 56,
    right: 56,
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  plate: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 14,
    backgroundColor: CAMERA.plate,
  },
  hint: {color: CAMERA.reading},
  controls: {position: 'absolute', top: 6, borderRadius: 12, backgroundColor: CAMERA.plate},
  left: {left: 6},
  right: {right: 6},
  foot: {position: 'absolute', left: 12, right: 12, bottom: 8, gap: 8, pointerEvents: 'box-none'},
});
