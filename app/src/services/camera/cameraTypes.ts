import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import type {Framing} from '@deckbuilder/core/tracking/guide';

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** Enough for the collector lines of a binder page. */
export const PHOTO_LONG_SIDE = 2_600;

export const corruptPhoto = () => new Refusal('pictureCorrupt', 'The file is not a picture.');

export interface PreviewProps {
  framing: Framing;
  torch: boolean;
  onFrame(frame: CameraFrame): void;
  onStart(camera: {hasTorch: boolean}): void;
  onFail(cause: CameraFault): void;
}

export type CameraFault = 'denied' | 'unavailable';
