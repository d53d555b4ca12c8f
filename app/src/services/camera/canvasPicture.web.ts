import type {Picture} from '@deckbuilder/core/recognition/reading';
import type {Rect, Size} from '@deckbuilder/core/tracking/guide';

/** The part `from` of a video or image, scaled to `width` by `height`. */
export function drawPicture(source: CanvasImageSource, from: Rect, {width, height}: Size): Picture {
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true})!;
  context.drawImage(source, from.x, from.y, from.width, from.height, 0, 0, width, height);
  const {buffer} = context.getImageData(0, 0, width, height).data;
  return {data: new Uint8Array(buffer), width, height, order: 'rgba'};
}
