import {ensure} from '@deckbuilder/core/shared/collections';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {SyncScheduler} from '@deckbuilder/core/sync/syncScheduler';
import {useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {useStoreValue} from './useStore';

const schedulers = new WeakMap<LocalStore, SyncScheduler>();

export function useSyncScheduler() {
  const {store, backend} = useServices();
  return ensure(schedulers, store, () => new SyncScheduler(store, new SyncClient(store, backend)));
}

export function useSyncStatus() {
  const scheduler = useSyncScheduler();
  return useSyncExternalStore(scheduler.subscribe, () => scheduler.status);
}

/** How many changes the server has not yet acknowledged. */
export function useUnsentCount() {
  const {store} = useServices();
  return useStoreValue(() => store.all('outbox').size);
}
