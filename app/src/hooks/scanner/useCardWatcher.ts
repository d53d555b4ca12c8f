import type {Reading} from '@deckbuilder/core/recognition/reading';
import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import {CardWatcher, type WatchState} from '@deckbuilder/core/tracking/cardWatcher';
import type {Tray} from '@deckbuilder/core/tray/tray';
import {useCallback, useEffect, useRef, useState} from 'react';
import {showError} from '@/services/toast';
import type {Reads} from './useCardReader';

interface Options {
  reads: Reads;
  tray: Tray;
  isPaused: boolean;
  /** Returns whether the card is going to be put to the user, so that the next one must wait. */
  onCard(reading: Reading): boolean;
}

export function useCardWatcher({reads, tray, isPaused, onCard}: Options) {
  const [state, setState] = useState<WatchState>('searching');
  const listener = useRef(onCard);
  const [watcher] = useState(() => {
    const made: CardWatcher = new CardWatcher({
      read: reads.readFrame,
      onCard: reading => listener.current(reading) && made.setPaused(true),
      onBetterReading: (earlier, better) => tray.reread(earlier, better).catch(showError),
      onState: setState,
      onError: showError,
    });
    return made;
  });
  useEffect(() => {
    listener.current = onCard;
  });
  useEffect(() => watcher.setPaused(isPaused), [watcher, isPaused]);

  return {
    state,
    onFrame: useCallback((frame: CameraFrame) => watcher.watch(frame), [watcher]),
    readAgain: () => watcher.readAgain(),
  };
}
