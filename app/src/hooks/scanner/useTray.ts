import {ensure} from '@deckbuilder/core/shared/collections';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import {CatchUp} from '@deckbuilder/core/tray/catchUp';
import {type AddTarget, expectedPrintings, trayIdOf} from '@deckbuilder/core/tray/target';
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

/** Every page gets the same tray for a target, and so the same undo history. */
const trays = new WeakMap<LocalStore, Map<string, Tray>>();

export function useTray(target: AddTarget): Tray {
  const {store} = useServices();
  const trayId = trayIdOf(target);
  if (!trays.has(store)) trays.set(store, new Map());
  return ensure(trays.get(store)!, trayId, () => new Tray(store, trayId));
}

/** Looks up the tray's waiting rows while the scanner is open. `holdUp` says why they wait. */
export function useCatchUp(target: AddTarget) {
  const {t} = useTranslation();
  const {cards, store} = useServices();
  const tray = useTray(target);
  const isOnline = useOnline();
  const isPaused = useSyncExternalStore(cards.onPause, cards.pausedUntil) !== null;
  const [failure, setFailure] = useState<unknown>(null);
  const catchUp = useRef<CatchUp>(null);

  useEffect(() => {
    const expected = expectedPrintings(store, target);
    const started = (catchUp.current = new CatchUp(tray, cards, setFailure, expected));
    return () => started.stop();
  }, [tray, cards, store, target]);
  useEffect(() => {
    if (isOnline) catchUp.current?.retry();
  }, [isOnline]);

  const cause = failure ? describeError(failure) : undefined;
  return {
    holdUp: isPaused ? t('scanner.tray.paused') : cause,
    retry: isPaused ? undefined : () => catchUp.current?.retry(),
  };
}
