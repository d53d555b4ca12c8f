import type {Picture} from '../recognition/reading';
import type {Size} from './guide';

export const THUMBNAIL_SIZE: Size = {width: 96, height: 128};

/** Cameras deliver frames no closer together than this. */
export const FRAME_GAP_MS = 50;

/** What is under the guide at one moment. */
export interface CameraFrame {
  /** Milliseconds on any steady clock. */
  at: number;
  /** Always of `THUMBNAIL_SIZE`. */
  thumbnail: Picture;
  /** Copies the pixels out, shrunk to `longSide`. Works only while the frame is being delivered. */
  capture(longSide: number): Picture;
}
