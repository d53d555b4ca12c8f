import type {Slot, TableName} from '@deckbuilder/core/store/tables';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {undoChanges} from '@deckbuilder/core/store/undo';
import {t} from 'i18next';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '@/context/services';
import {showError, showToast} from '@/services/toast';

/** Re-renders when `read` gives another value. It must give the same value until the store changes. */
export function useStoreValue<T>(read: () => T): T {
  const {store} = useServices();
  const subscribe = useCallback((notify: () => void) => store.subscribe(notify), [store]);
  return useSyncExternalStore(subscribe, read);
}

/** A number that changes whenever one of the tables does, for use as a dependency. */
export function useVersion(...tables: TableName[]): number {
  const {store} = useServices();
  return useStoreValue(() => tables.reduce((sum, table) => sum + store.versionOf(table), 0));
}

/** A table's rows: the same array until the table changes. */
export function useRows<T extends TableName>(table: T) {
  const {store} = useServices();
  return useStoreValue(() => store.list(table));
}

export function useRow<T extends TableName>(table: T, id: string | null | undefined) {
  const {store} = useServices();
  return useStoreValue(() => (id ? store.get(table, id) : undefined));
}

export function useStacks() {
  const {stacks} = useServices();
  return useStoreValue(() => stacks.all());
}

interface Announcement<R> {
  /** A toast to show once the change is saved, which may be worded from the action's result. */
  done?: string | ((result: R) => string);
  undoable?: boolean;
}

/** Runs one user action as a transaction. A failure is shown, and gives `undefined`. */
export function useSave() {
  const {store} = useServices();
  return useCallback(
    async <R>(action: (tx: Transaction) => R, {done, undoable}: Announcement<R> = {}) => {
      try {
        const receipt = await store.transact(action);
        const undo = () => store.transact(tx => undoChanges(tx, receipt.changes)).catch(showError);
        const offer = undoable ? {label: t('common.undo'), onPress: undo} : undefined;
        const text = typeof done === 'function' ? done(receipt.result) : done;
        // A repeated action changes nothing, and must not take the first one's Undo away.
        const isRepeat = undoable && Object.keys(receipt.changes).length === 0;
        if (text && !isRepeat) showToast({text, tone: 'money', action: offer});
        return receipt;
      } catch (error) {
        showError(error);
        return undefined;
      }
    },
    [store],
  );
}

export function useSlot<T>(slot: Slot<T>) {
  const {store} = useServices();
  const save = useSave();
  const write = useCallback((value: T) => save(tx => tx.write(slot, value)), [save, slot]);
  return [useStoreValue(() => store.read(slot)), write] as const;
}
