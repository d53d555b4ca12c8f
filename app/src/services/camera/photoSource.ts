import {Refusal} from '@deckbuilder/core/shared/refusal';

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** Enough for the collector lines of a binder page. */
export const PHOTO_LONG_SIDE = 2_600;

export const corruptPhoto = () => new Refusal('pictureCorrupt', 'The file is not a picture.');
