import {checkPictureSize} from '@deckbuilder/core/recognition/cardReader';
import {MANY_LONG_SIDE_PX} from '@deckbuilder/core/recognition/many/manyCards';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import sharp from 'sharp';

/** Larger photos are scaled down, as the app scales its captures. */
const LONGEST_SIDE = 2600;

/** Decodes a photo, upright by its EXIF tag. The size is checked before any pixel is decoded. */
export async function decodePhoto(file: string | Buffer, many = false): Promise<Picture> {
  const image = sharp(file, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await image.metadata();
  checkPictureSize(width, height);
  const side = many ? MANY_LONG_SIDE_PX : LONGEST_SIDE;
  const {data, info} = await image
    .rotate()
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height, order: 'rgba'};
}
