import {checkPictureSize} from '@deckbuilder/core/recognition/cardReader';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import {shrunkTo} from '@deckbuilder/core/tracking/guide';
import {corruptPhoto, PHOTO_LONG_SIDE, type PhotoSource} from './cameraTypes';
import {drawPicture} from './canvasPicture.web';

const chooseFile = (source: PhotoSource) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** Loading reads only the header, so the size is known before any pixel is decoded. */
const loadImage = (src: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = Object.assign(new Image(), {src});
    image.onload = () => resolve(image);
    image.onerror = () => reject(corruptPhoto());
  });

export async function takePhoto(source: PhotoSource): Promise<Picture | null> {
  const file = await chooseFile(source);
  if (!file) return null;
  const url = URL.createObjectURL(file);
  try {
    const image = await loadImage(url);
    checkPictureSize(image.width, image.height);
    const {width, height} = shrunkTo(PHOTO_LONG_SIDE, image);
    const bitmap = await createImageBitmap(image, {
      resizeWidth: width,
      resizeHeight: height,
      resizeQuality: 'high',
    }).catch(() => Promise.reject(corruptPhoto()));
    return drawPicture(bitmap, {x: 0, y: 0, width, height}, bitmap);
  } finally {
    URL.revokeObjectURL(url);
  }
}
