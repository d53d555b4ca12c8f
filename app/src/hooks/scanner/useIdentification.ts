import {lookUpReading} from '@deckbuilder/core/tray/lookUp';
import {type AddTarget, expectedPrintings} from '@deckbuilder/core/tray/target';
import type {Scan} from '@deckbuilder/core/tray/trayRow';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useServices} from '@/context/services';
import {useOnline} from '@/hooks/useOnline';
import {useTray} from './useTray';

/** A quick answer is not worth a sheet that would only flash. */
const SLOW_MS = 800;

/** Looks a scan up for the user to confirm, and again when the network returns. */
export function useIdentification({reading, setLock}: Scan, target: AddTarget) {
  const {cards, store} = useServices();
  const tray = useTray(target);
  const isOnline = useOnline();
  const [isSlow, setSlow] = useState(false);
  const {data, error, refetch} = useQuery({
    queryKey: ['identification', reading, setLock, isOnline],
    queryFn: ({signal}) =>
      lookUpReading(reading, cards, {
        setLock: setLock || undefined,
        runSets: tray.setsAround(tray.rows().findIndex(row => row.reading === reading)),
        deckPrintings: expectedPrintings(store, target),
        signal,
      }),
    placeholderData: earlier => earlier,
    gcTime: 0,
  });
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return {found: data, error, isSlow, retry: () => void refetch()};
}
