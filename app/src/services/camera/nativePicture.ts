import type {Picture} from '@deckbuilder/core/recognition/reading';
import {shrunkTo} from '@deckbuilder/core/tracking/guide';
import type {Image, RawPixelData} from 'react-native-nitro-image';

export function toPicture({buffer, width, height, pixelFormat}: RawPixelData): Picture {
  // In ARGB and ABGR the colours start one byte in, so the same bytes are read from there.
  const startsWithAlpha = /^[AX]/.test(pixelFormat);
  const data = new Uint8Array(buffer);
  if (startsWithAlpha) data.copyWithin(0, 1);
  return {data, width, height, order: pixelFormat.includes('BGR') ? 'bgra' : 'rgba'};
}

/** Resizes even when the size is right, since only that applies the orientation on iOS. */
export function pictureOf(image: Image, longSide: number): Picture {
  const {width, height} = shrunkTo(longSide, image);
  return toPicture(image.resize(width, height).toRawPixelData());
}
