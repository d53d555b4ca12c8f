import {checkPictureSize} from '@deckbuilder/core/recognition/cardReader';
import {shrunkTo} from '@deckbuilder/core/tracking/guide';
import {corruptPhoto, type Photo, type PhotoSource, PREVIEW_LONG_SIDE_PX} from './cameraTypes';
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

async function previewOf(bitmap: ImageBitmap) {
  const {width, height} = shrunkTo(PREVIEW_LONG_SIDE_PX, bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
  const previewUri = URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'}));
  return {previewUri, release: () => URL.revokeObjectURL(previewUri)};
}

export async function takePhoto(source: PhotoSource, longSidePx: number): Promise<Photo | null> {
  const file = await chooseFile(source);
  if (!file) return null;
  const url = URL.createObjectURL(file);
  try {
    const image = await loadImage(url);
    checkPictureSize(image.width, image.height);
    const {width, height} = shrunkTo(longSidePx, image);
    const bitmap = await createImageBitmap(image, {
      resizeWidth: width,
      resizeHeight: height,
      resizeQuality: 'high',
    }).catch(() => Promise.reject(corruptPhoto()));
    const picture = drawPicture(bitmap, {x: 0, y: 0, width, height}, bitmap);
    return {picture, ...(await previewOf(bitmap))};
  } finally {
    URL.revokeObjectURL(url);
  }
}
