import type {Picture} from '@deckbuilder/core/recognition/reading';
import {THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import sharp from 'sharp';
import {drawShot, type Shot} from './cameraClip';

const DRAFT_SIZE = {width: 210, height: 294};

/** The thumbnail that a camera would deliver for a shot that fills the guide. */
export async function thumbnailOf(shot: Shot): Promise<Picture> {
  const data = await sharp(await drawShot(shot, DRAFT_SIZE))
    .resize({...THUMBNAIL_SIZE, fit: 'fill'})
    .ensureAlpha()
    .raw()
    .toBuffer();
  return {data, ...THUMBNAIL_SIZE, order: 'rgba'};
}
