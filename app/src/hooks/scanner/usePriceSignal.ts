import {priceSignalSlot} from '@deckbuilder/core/tray/scanSettings';
import type {Tray} from '@deckbuilder/core/tray/tray';
import {priceOfScan, type Scan} from '@deckbuilder/core/tray/trayRow';
import {useCallback, useEffect} from 'react';
import {useMoney} from '@/hooks/useMoney';
import {useSlot} from '@/hooks/useStore';
import {signalValuable} from '@/services/haptics';

/** Tells whether a scan is worth the price that the user has set, or more. */
export function useIsValuable() {
  const {currency} = useMoney();
  const [leastCents] = useSlot(priceSignalSlot);
  return useCallback(
    (scan: Scan) => leastCents !== null && (priceOfScan(scan, currency) ?? -1) >= leastCents,
    [currency, leastCents],
  );
}

/** Signals each valuable card of a tray once, as soon as its price is known. */
export function usePriceSignal(tray: Tray) {
  const isValuable = useIsValuable();
  useEffect(() => {
    const valuableIds = () => tray.rows().flatMap(row => (isValuable(row) ? row.id : []));
    const signalled = new Set(valuableIds());
    return tray.subscribe(() => {
      const fresh = valuableIds().filter(id => !signalled.has(id));
      fresh.forEach(id => signalled.add(id));
      if (fresh.length > 0) signalValuable();
    });
  }, [isValuable, tray]);
}
