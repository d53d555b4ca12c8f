import {FRAME_GAP_MS, THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {cropUnder, shrunkTo} from '@deckbuilder/core/tracking/guide';
import {useEffect, useRef, useState} from 'react';
import type {PreviewProps} from './cameraTypes';
import {drawPicture} from './canvasPicture.web';

const BACK_CAMERA = {
  facingMode: 'environment',
  width: {ideal: 1920},
  height: {ideal: 1440},
  // Otherwise the browser reaches the ideal size by cutting the edges off the picture.
  resizeMode: {exact: 'none'},
};

function useCameraStream({onStart, onFail}: PreviewProps) {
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
        onStart({hasTorch: 'torch' in (track?.getCapabilities() ?? {})});
      },
      (error: Error) =>
        isWanted && onFail(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      isWanted = false;
      opening.then(
        opened => opened.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [onFail, onStart]);
  return stream;
}

export function CameraPreview(props: PreviewProps) {
  const {framing, torch, onFrame} = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const stream = useCameraStream(props);

  useEffect(() => {
    if (stream && videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const [track] = stream?.getVideoTracks() ?? [];
    if (!track || !('torch' in track.getCapabilities())) return;
    void track.applyConstraints({advanced: [{torch} as MediaTrackConstraintSet]});
  }, [stream, torch]);

  useEffect(() => {
    const video = videoRef.current!;
    let lastAt = 0;
    const deliver = (now: number, {captureTime: at = now}: VideoFrameCallbackMetadata) => {
      request = video.requestVideoFrameCallback(deliver);
      if (at - lastAt < FRAME_GAP_MS) return;
      lastAt = at;
      const crop = cropUnder(framing, {width: video.videoWidth, height: video.videoHeight});
      onFrame({
        at,
        thumbnail: drawPicture(video, crop, THUMBNAIL_SIZE),
        capture: longSide => drawPicture(video, crop, shrunkTo(longSide, crop)),
      });
    };
    let request = video.requestVideoFrameCallback(deliver);
    return () => video.cancelVideoFrameCallback(request);
  }, [framing, onFrame]);

  return <video ref={videoRef} style={COVER} autoPlay muted playsInline aria-hidden />;
}

const COVER = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;
