import type {Reading} from '@deckbuilder/core/recognition/reading';
import type {CameraFrame} from '@deckbuilder/core/tracking/cameraFrame';
import {CardWatcher, type WatchState} from '@deckbuilder/core/tracking/cardWatcher';
import {zoomSlot} from '@deckbuilder/core/tray/scanSettings';
import type {Tray} from '@deckbuilder/core/tray/tray';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useSlot} from '@/hooks/useStore';
import {signalUnread} from '@/services/haptics';
import {showError} from '@/services/toast';
import type {Reads} from './useCardReader';

interface Options {
  reads: Reads;
  tray: Tray;
  isPaused: boolean;
  /** Returns whether the card is going to be put to the user, so that the next one must wait. */
  onCard(reading: Reading, isRepeat: boolean): boolean;
}

export function useCardWatcher({reads, tray, isPaused, onCard}: Options) {
  const [view, setView] = useState({state: 'searching' as WatchState, isBlurred: false});
  const [unreadCount, setUnreadCount] = useState(0);
  const listener = useRef(onCard);
  const [watcher] = useState(() => {
    const made: CardWatcher = new CardWatcher({
      read: reads.readFrame,
      onCard: (reading, isRepeat) => listener.current(reading, isRepeat) && made.setPaused(true),
      onBetterReading: (earlier, better) => tray.reread(earlier, better).catch(showError),
      onUnread() {
        signalUnread();
        setUnreadCount(count => count + 1);
      },
      onState: (state, isBlurred) => setView({state, isBlurred}),
      onError: showError,
    });
    return made;
  });
  useEffect(() => {
    listener.current = onCard;
  });
  useEffect(() => watcher.setPaused(isPaused), [watcher, isPaused]);
  const [zoom] = useSlot(zoomSlot);
  useEffect(() => watcher.addZoom(), [watcher, zoom]);

  return {
    ...view,
    watcher,
    unread: {count: unreadCount, clear: () => setUnreadCount(0)},
    onFrame: useCallback((frame: CameraFrame) => void watcher.watch(frame), [watcher]),
  };
}
