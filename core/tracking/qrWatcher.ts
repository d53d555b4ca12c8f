import jsQR from 'jsqr';
import type {CameraFrame} from './cameraFrame';

const LONG_SIDE_PX = 720;
const SHORTEST_GAP_MS = 100;
const FORGET_MS = 3_000;

/** Finds QR codes in camera frames. */
export class QrWatcher {
  private nextAt = -Infinity;
  private last?: {text: string; at: number};

  /** The text of a code that has just come into sight, or null. */
  watch({at, capture}: CameraFrame): string | null {
    if (at < this.nextAt) return null;
    const started = Date.now();
    const {data, width, height} = capture(LONG_SIDE_PX);
    // Only brightness matters, so either byte order will do.
    const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
    const text = jsQR(pixels, width, height, {inversionAttempts: 'dontInvert'})?.data;
    // Decoding is slow without a JIT, and half of the time must track free for touches.
    this.nextAt = at + Math.max(SHORTEST_GAP_MS, 2 * (Date.now() - started));
    if (!text) return null;
    const isNew = text !== this.last?.text || at - this.last.at > FORGET_MS;
    this.last = {text, at};
    return isNew ? text : null;
  }
}
