import type {Reading} from '@deckbuilder/core/recognition/reading';
import {newId} from '@deckbuilder/core/shared/record';
import {notYetInTray} from '@deckbuilder/core/tray/photoCards';
import {handsFreeSlot} from '@deckbuilder/core/tray/scanSettings';
import {type AddTarget, expectedNames} from '@deckbuilder/core/tray/target';
import {type Scan, scanOf} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/context/services';
import {useSlot} from '@/hooks/useStore';
import type {PhotoSource} from '@/services/camera/cameraTypes';
import {showError, showToast} from '@/services/toast';
import {useCardReader} from './useCardReader';
import {useCardWatcher} from './useCardWatcher';
import {usePhotoScan} from './usePhotoScan';
import {usePriceSignal} from './usePriceSignal';
import {useIsBulk, useRun} from './useRun';
import {useScanSaving} from './useScanSaving';
import {useTray} from './useTray';

/** Time to reach another control, before a card that was turned down is offered again. */
const OFFER_AGAIN_MS = 2_000;

/** Routes each card that is read: to the user for confirming, or straight into the tray. */
export function useScanner(target: AddTarget, isCovered: boolean) {
  const {t} = useTranslation();
  const isBulk = useIsBulk(target);
  const {store} = useServices();
  const [handsFree] = useSlot(handsFreeSlot);
  const [run] = useRun();
  const [isPaused, setPaused] = useState(false);
  const tray = useTray(target);
  usePriceSignal(tray);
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

  const {watcher, state, isBlurred, unread, onFrame} = useCardWatcher({
    reads: reader.reads,
    tray,
    isPaused:
      isPaused || isCovered || offers.length > 0 || photo.stage !== undefined || !!reader.error,
    onCard(reading: Reading, isRepeat: boolean) {
      const asks = isRepeat || !(isBulk && handsFree);
      if (asks) offer([scanOf(reading, run)]);
      else void addUnasked([scanOf(reading, run)]);
      return asks;
    },
  });

  function turnDown(afterMs: number) {
    if (offered) watcher.takeBack(offered.scan.reading, afterMs);
    dismiss();
  }

  async function addPhotoCards(readings: Reading[], source: PhotoSource) {
    const fresh = notYetInTray(
      readings,
      watcher.addPhoto(readings, source === 'camera'),
      tray.rows(),
    );
    if (fresh.length > 0 && !(await addUnasked(fresh.map(reading => scanOf(reading, run))))) return;
    const known = readings.length - fresh.length;
    const found = t('scanner.photo.added', {count: readings.length});
    const text = known > 0 ? t('scanner.photo.known', {found, count: known}) : found;
    showToast({text, tone: 'money'});
  }

  const liveState = isPaused ? 'paused' : reader.isLoading ? 'loading' : state;
  return {
    isBulk,
    tray,
    reader,
    offered,
    onFrame,
    unread,
    lastSaved: saving.lastSaved,
    pause: {isPaused, onChange: setPaused},
    photoReview: photo.review,
    isCameraLent: photo.stage === 'camera',
    state: photo.stage === 'reading' ? 'photo' : liveState,
    isBlurred: isBlurred && !isPaused,
    closeOffer: () => turnDown(OFFER_AGAIN_MS),
    scanAgain: () => turnDown(0),

    async accept(scan: Scan) {
      if (await (isBulk ? saving.addToTray([scan]) : saving.saveOne(scan))) dismiss();
    },

    async saveTray() {
      // Cards that were shown before Done, and still wait for the reader, belong to this run.
      if (isBulk && handsFree) await watcher.finish();
      return saving.saveTray(unread.count);
    },

    async undoLastSaved() {
      const scan = saving.lastSaved;
      if (scan && (await saving.undoLastSaved())) watcher.takeBack(scan.reading, OFFER_AGAIN_MS);
    },

    undoInTray: () =>
      tray.undo().then(([row]) => row && watcher.takeBack(row.reading, OFFER_AGAIN_MS), showError),

    async scanPhoto(source: PhotoSource) {
      const readings = await photo.scan(source, isBulk, {expected: expectedNames(store, target)});
      if (!isBulk) offer(readings.map(reading => scanOf(reading, run)));
      else if (readings.length > 0) await addPhotoCards(readings, source);
    },
  } as const;
}
