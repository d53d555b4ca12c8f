import {FRAME_GAP_MS, THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {cropUnder, PHONE_FOCUS_ZOOM, shrunkTo} from '@deckbuilder/core/tracking/guide';
import {noop} from 'es-toolkit/function';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {PreviewProps} from './cameraTypes';
import {drawPicture} from './canvasPicture.web';

const BACK_CAMERA = {
  facingMode: 'environment',
  width: {ideal: 1920},
  height: {ideal: 1440},
  // Otherwise the browser reaches the ideal size by cutting the edges off the picture.
  resizeMode: {exact: 'none'},
};

/** Beyond this, cutting the picture leaves too few pixels for the small print. */
const MAX_CROP_ZOOM = 2;

/** Only a phone's back camera is zoomed at the start. A webcam's distance is already right. */
function abilitiesOf(track: MediaStreamTrack) {
  const offered: MediaTrackCapabilities & {torch?: unknown; zoom?: {max: number}} =
    track.getCapabilities?.() ?? {};
  const lensZoom = track.getSettings().facingMode === 'environment' ? offered.zoom : undefined;
  return {
    hasTorch: !!offered.torch,
    hasLensZoom: !!lensZoom,
    maxZoom: lensZoom?.max ?? MAX_CROP_ZOOM,
    focusZoom: lensZoom ? PHONE_FOCUS_ZOOM : 1,
  };
}

function useCameraStream({onFail}: PreviewProps) {
  const [stream, setStream] = useState<MediaStream>();
  useEffect(() => {
    let isWanted = true;
    // Pages that are not served over HTTPS or from localhost have no mediaDevices.
    const opening = (async () => navigator.mediaDevices.getUserMedia({video: BACK_CAMERA}))();
    opening.then(
      opened => {
        if (!isWanted) return;
        const [track] = opened.getVideoTracks();
        track?.addEventListener('ended', () => onFail('unavailable'));
        setStream(opened);
      },
      (error: Error) =>
        isWanted && onFail(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      isWanted = false;
      opening.then(opened => opened.getTracks().forEach(track => track.stop()), noop);
    };
  }, [onFail]);
  return stream;
}

export function CameraPreview(props: PreviewProps) {
  const {framing, torch, onFrame, onStatus} = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const stream = useCameraStream(props);
  const track = stream?.getVideoTracks()[0];
  const abilities = useMemo(() => track && abilitiesOf(track), [track]);
  const zoom = abilities ? Math.min(props.zoom ?? abilities.focusZoom, abilities.maxZoom) : 1;
  const cropZoom = abilities?.hasLensZoom ? 1 : zoom;

  useEffect(() => onStatus(abilities ?? 'starting'), [abilities, onStatus]);

  useEffect(() => {
    if (stream && videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const wanted = [abilities?.hasTorch && {torch}, abilities?.hasLensZoom && {zoom}];
    const advanced = wanted.filter(Boolean) as MediaTrackConstraintSet[];
    // Scanning works without either.
    if (advanced.length > 0) track?.applyConstraints({...BACK_CAMERA, advanced}).catch(noop);
  }, [abilities, torch, track, zoom]);

  useEffect(() => {
    const video = videoRef.current!;
    let lastAt = 0;
    const deliver = (now: number, {captureTime: at = now}: VideoFrameCallbackMetadata) => {
      request = video.requestVideoFrameCallback(deliver);
      if (at - lastAt < FRAME_GAP_MS) return;
      lastAt = at;
      const crop = cropUnder(
        framing,
        {width: video.videoWidth, height: video.videoHeight},
        cropZoom,
      );
      onFrame({
        at,
        thumbnail: drawPicture(video, crop, THUMBNAIL_SIZE),
        capture: longSide => drawPicture(video, crop, shrunkTo(longSide, crop)),
      });
    };
    let request = video.requestVideoFrameCallback(deliver);
    return () => video.cancelVideoFrameCallback(request);
  }, [cropZoom, framing, onFrame]);

  const style = {...COVER, scale: cropZoom};
  return <video ref={videoRef} style={style} autoPlay muted playsInline aria-hidden />;
}

const COVER = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;
