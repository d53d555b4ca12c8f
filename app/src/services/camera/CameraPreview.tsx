import {FRAME_GAP_MS, THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {cropUnder} from '@deckbuilder/core/tracking/guide';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Image, RawPixelData} from 'react-native-nitro-image';
import {
  Camera,
  CommonResolutions,
  type Frame,
  HybridFrameConverter,
  useCameraDevice,
  useCameraPermission,
  useFrameOutput,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import type {PreviewProps} from './cameraTypes';
import {pictureOf, toPicture} from './nativePicture';

/** Frames that may wait for a busy JavaScript thread. Each holds a few megabytes. */
const MAX_WAITING = 6;
/** The list of cameras loads in the background and gives no sign of being empty. */
const DEVICE_WAIT_MS = 3_000;

const ignoreDroppedFrame = () => {};

function useGuideFrames({framing, onFrame}: PreviewProps) {
  const [waiting] = useState(() => createSynchronizable(0));
  const [lastAt] = useState(() => createSynchronizable(0));

  const deliver = useCallback(
    (at: number, crop: Image, thumbnail: RawPixelData) => {
      try {
        onFrame({at, thumbnail: toPicture(thumbnail), capture: side => pictureOf(crop, side)});
      } finally {
        crop.dispose();
        waiting.setBlocking(count => count - 1);
      }
    },
    [onFrame, waiting],
  );

  const cut = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const at = Date.now();
        if (at - lastAt.getBlocking() < FRAME_GAP_MS) return;
        if (waiting.getBlocking() >= MAX_WAITING) return;
        lastAt.setBlocking(at);
        const whole = HybridFrameConverter.convertFrameToImage(frame);
        const {x, y, width, height} = cropUnder(framing, whole);
        const crop = whole.crop(x, y, x + width, y + height);
        const small = crop.resize(THUMBNAIL_SIZE.width, THUMBNAIL_SIZE.height);
        const thumbnail = small.toRawPixelData();
        small.dispose();
        whole.dispose();
        waiting.setBlocking(count => count + 1);
        scheduleOnRN(deliver, at, crop, thumbnail);
      } finally {
        frame.dispose();
      }
    },
    [deliver, framing, lastAt, waiting],
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    pixelFormat: 'rgb',
    // On iOS a crop ignores the orientation flag, so the pixels themselves must be upright.
    enablePhysicalBufferRotation: true,
    onFrame: cut,
    onFrameDropped: ignoreDroppedFrame,
  });
}

function RunningCamera(props: PreviewProps) {
  const {torch, onStart, onFail} = props;
  const device = useCameraDevice('back');
  const frames = useGuideFrames(props);

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => onFail('unavailable'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, onFail]);

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive
      outputs={[frames]}
      resizeMode="cover"
      // A phone held flat over a table has no orientation of its own.
      orientationSource="interface"
      torchMode={device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onStart({hasTorch: device.hasTorch})}
      onError={() => onFail('unavailable')}
    />
  );
}

/** The back camera, running for as long as it is mounted. Asks for permission first. */
export function CameraPreview(props: PreviewProps) {
  const {onFail} = props;
  const {hasPermission, requestPermission} = useCameraPermission();

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(
      granted => granted || onFail('denied'),
      () => onFail('denied'),
    );
  }, [hasPermission, onFail, requestPermission]);

  return hasPermission ? <RunningCamera {...props} /> : null;
}
