import {redeem} from '@deckbuilder/core/account/billing';
import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {sessionKeeper} from '@/context/session';
import {useBackgroundTask} from './useBackgroundTask';
import {useBilling} from './useBilling';
import {useSyncScheduler} from './useSync';

/** Keeps records, the plan and late purchases in step with the server. */
export function useAccountUpkeep() {
  const scheduler = useSyncScheduler();
  const billing = useBilling();

  useEffect(() => scheduler.start(), [scheduler]);

  useEffect(() => {
    let {syncedAt} = scheduler.status;
    return scheduler.subscribe(() => {
      if (scheduler.status.syncedAt === syncedAt) return;
      ({syncedAt} = scheduler.status);
      void sessionKeeper.currentPlan();
    });
  }, [scheduler]);

  useEffect(() => {
    const leaving = AppState.addEventListener(
      'change',
      state => state !== 'active' && scheduler.syncNow(),
    );
    return () => leaving.remove();
  }, [scheduler]);

  useBackgroundTask(
    useCallback(async () => {
      void scheduler.syncNow();
      await sessionKeeper.refresh();
      // A receipt that fails stays with the store, and is offered again next time.
      await billing
        ?.unfinished()
        .then(receipts => redeem(sessionKeeper, billing, receipts))
        .catch(() => {});
    }, [scheduler, billing]),
  );
}
