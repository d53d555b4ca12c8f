import type {Reading} from '@deckbuilder/core/recognition/reading';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {useState} from 'react';
import type {PhotoSource} from '@/services/camera/cameraTypes';
import {takePhoto} from '@/services/camera/stillPhoto';
import {showError} from '@/services/toast';
import type {Reads} from './useCardReader';

/** Reads a still photo. `stage` is its source while it is being taken. */
export function usePhotoScan({readOne, readMany}: Reads) {
  const [stage, setStage] = useState<PhotoSource | 'reading'>();

  /** Empty when the user backed out, or after a failure has been shown. */
  async function scan(source: PhotoSource, wantsMany: boolean): Promise<Reading[]> {
    try {
      setStage(source);
      const picture = await takePhoto(source);
      if (!picture) return [];
      setStage('reading');
      const many = wantsMany ? await readMany(picture) : [];
      if (many.length > 1) return many;
      const only = (await readOne(picture)) ?? many[0];
      if (!only) throw new Refusal('noCardInPicture', 'The picture shows no card.');
      return [only];
    } catch (error) {
      showError(error);
      return [];
    } finally {
      setStage(undefined);
    }
  }

  return {stage, scan};
}
