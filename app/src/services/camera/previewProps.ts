import type {CameraFrame} from '@deckbuilder/core/scanning/cameraFrame';
import type {Framing} from '@deckbuilder/core/scanning/guide';

export interface PreviewProps {
  framing: Framing;
  torch: boolean;
  onFrame(frame: CameraFrame): void;
  onStart(camera: {hasTorch: boolean}): void;
  onFail(cause: CameraFault): void;
}

export type CameraFault = 'denied' | 'unavailable';
