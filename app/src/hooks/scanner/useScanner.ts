import type {Reading} from '@deckbuilder/core/recognition/reading';
import {newId} from '@deckbuilder/core/shared/record';
import {handsFreeSlot, runSlot, scanModeSlot} from '@deckbuilder/core/tray/scanSettings';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import {type Scan, scanOf} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSlot} from '@/hooks/useStore';
import type {PhotoSource} from '@/services/camera/cameraTypes';
import {showToast} from '@/services/toast';
import {useCardReader} from './useCardReader';
import {useCardWatcher} from './useCardWatcher';
import {usePhotoScan} from './usePhotoScan';
import {useScanSaving} from './useScanSaving';
import {useTray} from './useTray';

/** Routes each card that is read: to the user for confirming, or straight into the tray. */
export function useScanner(target: AddTarget, isCovered: boolean) {
  const {t} = useTranslation();
  const isBulk = useSlot(scanModeSlot)[0] === 'bulk';
  const [handsFree] = useSlot(handsFreeSlot);
  const [run] = useSlot(runSlot);
  const tray = useTray(target);
  const saving = useScanSaving(target, tray);
  const reader = useCardReader();
  const photo = usePhotoScan(reader.reads);
  /** Cards that wait for the user, oldest first. */
  const [offers, setOffers] = useState<{key: string; scan: Scan}[]>([]);
  const offer = (scans: Scan[]) =>
    setOffers(waiting => [...waiting, ...scans.map(scan => ({key: newId(), scan}))]);
  const [offered] = offers;
  const dismiss = () => setOffers(waiting => waiting.filter(each => each !== offered));

  /** Scans that cannot be saved are put to the user, so that a full disk loses none. */
  async function addUnasked(scans: Scan[]) {
    const isAdded = await saving.addToTray(scans);
    if (!isAdded) offer(scans);
    return isAdded;
  }

  const watcher = useCardWatcher({
    reads: reader.reads,
    tray,
    isPaused: isCovered || offers.length > 0 || photo.stage !== undefined || !!reader.error,
    onCard(reading: Reading) {
      const asks = !(isBulk && handsFree);
      if (asks) offer([scanOf(reading, run)]);
      else void addUnasked([scanOf(reading, run)]);
      return asks;
    },
  });

  return {
    ...saving,
    isBulk,
    tray,
    reader,
    offered,
    onFrame: watcher.onFrame,
    photoReview: photo.review,
    isCameraLent: photo.stage === 'camera',
    state: photo.stage === 'reading' ? 'photo' : reader.isLoading ? 'loading' : watcher.state,
    dismiss,

    async accept(scan: Scan) {
      if (await (isBulk ? saving.addToTray([scan]) : saving.saveOne(scan))) dismiss();
    },

    scanAgain() {
      watcher.readAgain();
      dismiss();
    },

    async scanPhoto(source: PhotoSource) {
      const scans = (await photo.scan(source, isBulk)).map(reading => scanOf(reading, run));
      if (!isBulk) return offer(scans);
      if (scans.length > 0 && (await addUnasked(scans))) {
        showToast({text: t('scanner.photo.added', {count: scans.length}), tone: 'money'});
      }
    },
  } as const;
}
