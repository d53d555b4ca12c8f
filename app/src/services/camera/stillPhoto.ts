import {Refusal} from '@deckbuilder/core/shared/refusal';
import {shrunkTo} from '@deckbuilder/core/tracking/guide';
import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {type Image, Images} from 'react-native-nitro-image';
import {VisionCamera} from 'react-native-vision-camera';
import {corruptPhoto, type Photo, type PhotoSource, PREVIEW_LONG_SIDE_PX} from './cameraTypes';
import {pictureOf} from './nativePicture';

const PICKERS = {camera: launchCamera, library: launchImageLibrary};
const PREVIEW_QUALITY_PERCENT = 85;

const noCamera = () => new Refusal('noCamera', 'The camera cannot be opened.');

/** The picker's own file would be shown turned by its EXIF tag, which the pixels may not be. */
async function previewOf(image: Image) {
  const {width, height} = shrunkTo(PREVIEW_LONG_SIDE_PX, image);
  const small = await image.resizeAsync(width, height);
  const path = await small.saveToTemporaryFileAsync('jpg', PREVIEW_QUALITY_PERCENT);
  // The system clears a temporary file that could not be deleted.
  return {previewUri: `file://${path}`, release: () => void unlink(path).catch(() => {})};
}

/**
 * Null when the user backs out. The picker shrinks a photo of any size itself. On Android it may
 * arrive on its side, which the reader allows for.
 */
export async function takePhoto(source: PhotoSource, longSidePx: number): Promise<Photo | null> {
  // On iOS the picker does not check, and opens black when the camera is refused.
  if (source === 'camera' && !(await VisionCamera.requestCameraPermission())) throw noCamera();
  const {assets, didCancel, errorCode} = await PICKERS[source]({
    mediaType: 'photo',
    maxWidth: longSidePx,
    maxHeight: longSidePx,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  if (errorCode && source === 'camera') throw noCamera();
  const uri = assets?.[0]?.uri;
  if (!uri) throw corruptPhoto();
  try {
    const image = await Images.loadFromFileAsync(uri);
    return {picture: pictureOf(image, longSidePx), ...(await previewOf(image))};
  } catch {
    throw corruptPhoto();
  }
}
