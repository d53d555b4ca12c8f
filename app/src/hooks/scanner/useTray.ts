import {CatchUp} from '@deckbuilder/core/tray/catchUp';
import {trayIdOf} from '@deckbuilder/core/tray/scanSettings';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import {totalsOf, Tray} from '@deckbuilder/core/tray/tray';
import {useEffect, useMemo, useRef, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useOnline} from '@/hooks/useOnline';
import {describeError} from '@/locale/describeError';

export function useTrayContents(tray: Tray) {
  const {currency} = useMoney();
  const rows = useSyncExternalStore(tray.subscribe, tray.rows);
  return {rows, totals: useMemo(() => totalsOf(rows, currency), [rows, currency])};
}

export function useTray(target: AddTarget): Tray {
  const {store} = useServices();
  const trayId = trayIdOf(target);
  return useMemo(() => new Tray(store, trayId), [store, trayId]);
}

/** Looks up the tray's waiting rows while the scanner is open. `holdUp` says why they wait. */
export function useCatchUp(tray: Tray) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const isOnline = useOnline();
  const isPaused = useSyncExternalStore(cards.onPause, cards.pausedUntil) !== null;
  const [failure, setFailure] = useState<unknown>(null);
  const catchUp = useRef<CatchUp>(null);

  useEffect(() => {
    const started = (catchUp.current = new CatchUp(tray, cards, setFailure));
    return () => started.stop();
  }, [tray, cards]);
  useEffect(() => {
    if (isOnline) catchUp.current?.retry();
  }, [isOnline]);

  const cause = failure ? describeError(failure) : undefined;
  return {
    holdUp: isPaused ? t('scanner.tray.paused') : cause,
    retry: isPaused ? undefined : () => catchUp.current?.retry(),
  };
}
