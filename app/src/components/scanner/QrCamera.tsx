import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import {QrWatcher} from '@deckbuilder/core/tracking/qrWatcher';
import {type ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {tick} from '@/services/haptics';
import {CAMERA} from '@/theme/palette';
import {Viewfinder} from './Viewfinder';

interface Props {
  /** Called once for a code, and again only after it has been out of sight. */
  onCode(text: string): void;
  /** Replaces "Fit the QR code in the frame". */
  status?: string;
  /** Buttons to offer when there is no camera. */
  fallback?: ReactNode;
}

/** A camera that reads QR codes. It fills its parent, which must be a page and not a sheet. */
export function QrCamera({onCode, status, fallback}: Props) {
  const {t} = useTranslation();
  const [watcher] = useState(() => new QrWatcher());
  const listener = useRef(onCode);
  useEffect(() => {
    listener.current = onCode;
  });
  const onFrame = useCallback(
    (frame: CameraFrame) => {
      const text = watcher.watch(frame);
      if (text === null) return;
      tick();
      listener.current(text);
    },
    [watcher],
  );
  return (
    <Viewfinder
      shape={1}
      color={CAMERA.searching}
      status={status ?? t('scanner.camera.qrHint')}
      onFrame={onFrame}
      fallback={fallback}
    />
  );
}
