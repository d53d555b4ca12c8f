import type {Picture} from '@deckbuilder/core/recognition/reading';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {corruptPhoto, PHOTO_LONG_SIDE, type PhotoSource} from './cameraTypes';
import {pictureOf} from './nativePicture';

const PICKERS = {camera: launchCamera, library: launchImageLibrary};

/**
 * Null when the user backs out. The picker shrinks a photo of any size itself. On Android it may
 * arrive on its side, which the reader allows for.
 */
export async function takePhoto(source: PhotoSource): Promise<Picture | null> {
  const {assets, didCancel, errorCode} = await PICKERS[source]({
    mediaType: 'photo',
    maxWidth: PHOTO_LONG_SIDE,
    maxHeight: PHOTO_LONG_SIDE,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  if (errorCode && source === 'camera') {
    throw new Refusal('noCamera', 'The camera cannot be opened.');
  }
  const uri = assets?.[0]?.uri;
  if (!uri) throw corruptPhoto();
  try {
    return pictureOf(await Images.loadFromFileAsync(uri), PHOTO_LONG_SIDE);
  } catch {
    throw corruptPhoto();
  }
}
