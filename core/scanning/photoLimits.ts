import {Refusal} from '../shared/refusal';

export const MAX_PHOTO_MEGABYTES = 50;
export const MAX_PHOTO_MEGAPIXELS = 110;
/** Enough for the collector lines of a binder page. */
export const PHOTO_LONG_SIDE = 2_600;

export function refuseHugePhoto({bytes = 0, width = 0, height = 0}) {
  if (bytes > MAX_PHOTO_MEGABYTES * 1e6 || width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('pictureTooLarge', 'The picture is too large.');
  }
}

export const corruptPhoto = () => new Refusal('pictureCorrupt', 'The file is not a picture.');
