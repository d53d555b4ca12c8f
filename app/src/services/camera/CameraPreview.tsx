import {FRAME_GAP_MS, THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {cropUnder, PHONE_FOCUS_ZOOM} from '@deckbuilder/core/tracking/guide';
import {noop} from 'es-toolkit/function';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import type {Image, RawPixelData} from 'react-native-nitro-image';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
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
const MAX_WAITING_FRAMES = 6;
/** The list of cameras loads in the background and gives no sign of being empty. */
const DEVICE_WAIT_MS = 8_000;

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
        // The clock may have been set back.
        if (Math.abs(at - lastAt.getBlocking()) < FRAME_GAP_MS) return;
        if (waiting.getBlocking() >= MAX_WAITING_FRAMES) return;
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
    onFrameDropped: noop,
  });
}

/** Android leaves the camera, and so the torch, running behind other apps. */
function useIsInFront() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const listener = AppState.addEventListener('change', setState);
    return () => listener.remove();
  }, []);
  return state !== 'background';
}

function RunningCamera({device, ...props}: PreviewProps & {device: CameraDevice}) {
  const {torch, zoom = PHONE_FOCUS_ZOOM, onStatus, onFail} = props;
  const frames = useGuideFrames(props);
  const isInFront = useIsInFront();
  const camera = useRef<CameraRef>(null);
  const [isStarted, setStarted] = useState(false);
  const [isInterrupted, setInterrupted] = useState(false);
  const isRunning = isStarted && !isInterrupted;

  useEffect(() => {
    const {hasTorch, maxZoom} = device;
    const abilities = {hasTorch, maxZoom, focusZoom: PHONE_FOCUS_ZOOM};
    onStatus(isRunning ? abilities : isInterrupted ? 'busy' : 'starting');
  }, [device, isInterrupted, isRunning, onStatus]);

  // As props, these two would be set before the camera opens, which Android refuses. It also
  // forgets them whenever the camera closes. Scanning works without either.
  useEffect(() => {
    const controller = isRunning && camera.current?.controller;
    if (controller) controller.setZoom(Math.min(zoom, controller.maxZoom)).catch(noop);
  }, [isRunning, zoom]);
  useEffect(() => {
    const controller = isRunning && device.hasTorch && camera.current?.controller;
    if (controller) controller.setTorchMode(torch ? 'on' : 'off').catch(noop);
  }, [device, isRunning, torch]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isInFront}
      outputs={[frames]}
      resizeMode="cover"
      // A phone held flat over a table has no orientation of its own.
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      onStarted={() => {
        setStarted(true);
        setInterrupted(false);
      }}
      onStopped={() => setStarted(false)}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
      // A start that was under way can still fail after unmounting.
      onError={() => camera.current && isInFront && onFail('unavailable')}
    />
  );
}

/** The back camera, running while it is mounted and the app is in front. Asks for permission first. */
export function CameraPreview(props: PreviewProps) {
  const {onFail} = props;
  const {hasPermission, requestPermission} = useCameraPermission();
  const device = useCameraDevice('back');

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(
      granted => granted || onFail('denied'),
      () => onFail('denied'),
    );
  }, [hasPermission, onFail, requestPermission]);

  useEffect(() => {
    if (device || !hasPermission) return;
    const timer = setTimeout(() => onFail('unavailable'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, hasPermission, onFail]);

  return hasPermission && device ? <RunningCamera {...props} device={device} /> : null;
}
