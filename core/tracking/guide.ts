export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export const CARD_SHAPE = 63 / 88;
const GUIDE_SHARE = 0.96;

export interface Framing {
  preview: Size;
  /** Within the preview. It is both what is drawn and what is read. */
  guide: Rect;
}

/**
 * The largest preview of the guide's shape (width over height) that fits in `room`. Having that
 * shape, it spends the camera's pixels on the guide, and the same ones on every screen.
 */
export function framingIn(room: Size, shape: number): Framing {
  const width = Math.min(room.width, room.height * shape);
  const height = width / shape;
  const margin = (1 - GUIDE_SHARE) / 2;
  return {
    preview: {width, height},
    guide: {
      x: margin * width,
      y: margin * height,
      width: GUIDE_SHARE * width,
      height: GUIDE_SHARE * height,
    },
  };
}

/**
 * The pixels under the guide, in a camera frame that is centred on the preview and covers it, and
 * is then shown `zoom` times as large.
 */
export function cropUnder({guide, preview}: Framing, frame: Size, zoom = 1): Rect {
  'worklet';
  const scale = Math.min(frame.width / preview.width, frame.height / preview.height) / zoom;
  return {
    x: Math.round(frame.width / 2 + (guide.x - preview.width / 2) * scale),
    y: Math.round(frame.height / 2 + (guide.y - preview.height / 2) * scale),
    width: Math.floor(guide.width * scale),
    height: Math.floor(guide.height * scale),
  };
}

/** The largest size of the same shape whose longer side is at most `limit`. */
export function shrunkTo(limit: number, {width, height}: Size): Size {
  const scale = Math.min(1, limit / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Unzoomed, a card fills the guide about 7 cm from a phone, whose lens focuses from 10 to 20 cm.
 * At this zoom it does so from about 20 cm.
 */
export const PHONE_FOCUS_ZOOM = 2.5;
