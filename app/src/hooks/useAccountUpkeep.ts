import {redeem} from '@deckbuilder/core/account/billing';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {sessionKeeper} from '../context/session';
import {useBilling} from './useBilling';
import {useOnline} from './useOnline';
import {useSyncScheduler} from './useSync';

/** Keeps records, the plan and late purchases in step with the server. */
export function useAccountUpkeep() {
  const scheduler = useSyncScheduler();
  const billing = useBilling();
  const isOnline = useOnline();

  useEffect(() => scheduler.start(), [scheduler]);

  useEffect(() => {
    if (!isOnline) return;
    async function catchUp() {
      void scheduler.syncNow();
      await sessionKeeper.refresh();
      // A receipt that fails stays with the store, and is offered again next time.
      await billing
        ?.unfinished()
        .then(receipts => redeem(sessionKeeper, billing, receipts))
        .catch(() => {});
    }
    void catchUp();
    const watch = AppState.addEventListener('change', state =>
      state === 'active' ? catchUp() : scheduler.syncNow(),
    );
    return () => watch.remove();
  }, [scheduler, billing, isOnline]);
}
