import {MANY_LONG_SIDE_PX, type ManyOptions} from '@deckbuilder/core/recognition/many/manyCards';
import type {Picture, Reading} from '@deckbuilder/core/recognition/reading';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {Size} from '@deckbuilder/core/tracking/guide';
import {useEffect, useRef, useState} from 'react';
import {type Photo, PHOTO_LONG_SIDE, type PhotoSource} from '@/services/camera/cameraTypes';
import {takePhoto} from '@/services/camera/stillPhoto';
import {showError} from '@/services/toast';
import type {Reads} from './useCardReader';

/** A photo of many cards while it is read, and then while the user looks at what was found. */
export interface PhotoReview extends Size {
  uri: string;
  /** From 0 to 1. */
  share: number;
  readings?: Reading[];
  /** Takes the cards, or with false stops and drops them. */
  end(isAccepted: boolean): void;
}

/** Of the photo's shorter side. Beside a narrower card there is room for others that were missed. */
const CLOSE_UP_SHARE = 0.3;

const isCloseUp = ([only, other]: Reading[], {width, height}: Picture) =>
  !other && only!.place.cardWidth > CLOSE_UP_SHARE * Math.min(width, height);

function atLeastOne(reading: Reading | null | undefined): Reading[] {
  if (!reading) throw new Refusal('noCardInPicture', 'The picture shows no card.');
  return [reading];
}

/** Reads a still photo. `stage` is its source while it is being taken. */
export function usePhotoScan({readOne, readMany}: Reads) {
  const [stage, setStage] = useState<PhotoSource | 'reading'>();
  const [review, setReview] = useState<PhotoReview>();
  const endReview = useRef<PhotoReview['end']>(undefined);
  useEffect(() => () => endReview.current?.(false), []);

  async function reviewMany({picture, previewUri}: Photo, options: ManyOptions) {
    let isOpen = true;
    const answer = new Promise<boolean>(resolve => (endReview.current = resolve));
    const base = {uri: previewUri, width: picture.width, height: picture.height};
    const end = endReview.current!;
    /** Tells whether the user still waits. */
    const show = (share: number, readings?: Reading[]) => {
      if (isOpen) setReview({...base, end, share, readings});
      return isOpen;
    };

    async function read(): Promise<Reading[]> {
      show(0);
      const many = await readMany(picture, options, show);
      if (!isOpen) return [];
      const readings = many.length > 1 ? many : atLeastOne((await readOne(picture)) ?? many[0]);
      if (isCloseUp(readings, picture)) return readings;
      show(1, readings);
      return (await answer) ? readings : [];
    }

    const reading = read();
    try {
      // Cancelling does not wait for the reader, which stops at its next report.
      return await Promise.race([reading, answer.then(isAccepted => (isAccepted ? reading : []))]);
    } finally {
      isOpen = false;
      setReview(undefined);
    }
  }

  /** Empty when the user backed out, or after a failure has been shown. */
  async function scan(source: PhotoSource, wantsMany: boolean, options: ManyOptions = {}) {
    let photo;
    try {
      setStage(source);
      photo = await takePhoto(source, wantsMany ? MANY_LONG_SIDE_PX : PHOTO_LONG_SIDE);
      if (!photo) return [];
      setStage('reading');
      return wantsMany
        ? await reviewMany(photo, options)
        : atLeastOne(await readOne(photo.picture));
    } catch (error) {
      showError(error);
      return [];
    } finally {
      photo?.release();
      setStage(undefined);
    }
  }

  return {stage, review, scan};
}
