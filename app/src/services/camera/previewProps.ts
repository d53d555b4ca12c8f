import type {CameraFrame} from '@deckbuilder/core/scanning/cameraFrame';
import type {Rect, Size} from '@deckbuilder/core/scanning/guide';

export interface PreviewProps {
  /** The preview's own size, and the part of it that frames are cut from. */
  size: Size;
  guide: Rect;
  torch: boolean;
  onFrame(frame: CameraFrame): void;
  onStart(camera: {hasTorch: boolean}): void;
  onFail(cause: CameraFault): void;
}

export type CameraFault = 'denied' | 'unavailable';
