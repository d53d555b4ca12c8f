export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export const CARD_SHAPE = 63 / 88;
const GUIDE_SHARE = 0.94;

/** The guide that is drawn on a preview. `shape` is its width over its height. */
export function guideIn(preview: Size, shape: number): Rect {
  const width = GUIDE_SHARE * Math.min(preview.width, preview.height * shape);
  const height = width / shape;
  return {x: (preview.width - width) / 2, y: (preview.height - height) / 2, width, height};
}

/** The pixels under the guide, in a camera frame that is centred on the preview and covers it. */
export function cropUnder(guide: Rect, preview: Size, frame: Size): Rect {
  'worklet';
  const scale = Math.min(frame.width / preview.width, frame.height / preview.height);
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
