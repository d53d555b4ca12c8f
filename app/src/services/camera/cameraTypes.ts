import type {Picture} from '@deckbuilder/core/recognition/reading';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import type {Framing} from '@deckbuilder/core/tracking/guide';

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** Enough for the collector line of one card that is small in its photo. */
export const PHOTO_LONG_SIDE = 2_600;

export const PREVIEW_LONG_SIDE_PX = 1_600;

export interface Photo {
  picture: Picture;
  /** A small copy of the very pixels in `picture`, to show. It lasts until `release`. */
  previewUri: string;
  release(): void;
}

export const corruptPhoto = () => new Refusal('pictureCorrupt', 'The file is not a picture.');

export interface CameraAbilities {
  hasTorch: boolean;
  maxZoom: number;
  /** The zoom at which a card fills the guide from a distance that this lens can focus on. */
  focusZoom: number;
}

/** `busy` means that another app has the camera for now. */
export type CameraStatus = 'starting' | 'busy' | CameraAbilities;

export interface PreviewProps {
  framing: Framing;
  torch: boolean;
  /** 1 is the main lens's whole view. Left out, it is the camera's `focusZoom`. */
  zoom?: number;
  onFrame(frame: CameraFrame): void;
  onStatus(status: CameraStatus): void;
  onFail(cause: CameraFault): void;
}

export type CameraFault = 'denied' | 'unavailable';
