import type {Changes} from '@deckbuilder/core/store/localStore';
import {undoChanges} from '@deckbuilder/core/store/undo';
import {keepUnresolved} from '@deckbuilder/core/tray/keptScans';
import {endRun} from '@deckbuilder/core/tray/scanSettings';
import {type AddTarget, addToTarget} from '@deckbuilder/core/tray/target';
import {totalsOf, type Tray} from '@deckbuilder/core/tray/tray';
import {copiesOf, type Scan} from '@deckbuilder/core/tray/trayRow';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/context/confirm';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useMoney} from '@/hooks/useMoney';
import {useSave} from '@/hooks/useStore';
import {signalValuable, tick} from '@/services/haptics';
import {showError, showToast} from '@/services/toast';
import {useIsValuable} from './usePriceSignal';

/** The ways that a scan is kept. Each shows its own failure, and resolves to whether it saved. */
export function useScanSaving(target: AddTarget, tray: Tray) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const save = useSave();
  const confirm = useConfirm();
  const allow = useBracketGuard();
  const isValuable = useIsValuable();
  const isSavingTray = useRef(false);
  const [lastSaved, setLastSaved] = useState<{scan: Scan; changes: Changes}>();

  async function fitsTarget(scans: readonly Scan[]) {
    const cards = scans.flatMap(({card}) => card ?? []);
    return target.kind !== 'deck' || allow(target.deckId, cards, target.section);
  }

  async function acceptsDoubts(unreadCount: number) {
    const {toCheck, waiting} = totalsOf(tray.rows(), currency);
    const message = [
      toCheck > 0 && t('scanner.tray.unsureToCheck', {count: toCheck}),
      waiting > 0 && t('scanner.tray.unsureWaiting', {count: waiting}),
      unreadCount > 0 && t('scanner.tray.unsureUnread', {count: unreadCount}),
    ]
      .filter(Boolean)
      .join(' ');
    const title = t('scanner.tray.unsureTitle');
    return !message || confirm({title, message, confirmLabel: t('common.save')});
  }

  const shown = (saving: Promise<unknown>) =>
    saving.then(
      () => true,
      error => {
        showError(error);
        return false;
      },
    );

  return {
    lastSaved: lastSaved?.scan,

    /** `done` is a toast, for a page that shows neither the tray nor the last card. */
    async addToTray(scans: Scan[], done?: string) {
      const isAdded = await shown(tray.add(scans).then(tick));
      if (isAdded && done) showToast({text: done, tone: 'money'});
      return isAdded;
    },

    async saveOne(scan: Scan, done?: string) {
      if (!(await fitsTarget([scan]))) return false;
      const receipt = await save(
        tx => {
          addToTarget(tx, target, [copiesOf(scan)]);
          keepUnresolved(tx, [scan]);
        },
        {done, undoable: true},
      );
      if (!receipt) return false;
      tick();
      if (isValuable(scan)) signalValuable();
      setLastSaved({scan, changes: receipt.changes});
      return true;
    },

    async undoLastSaved() {
      if (!lastSaved || !(await save(tx => undoChanges(tx, lastSaved.changes)))) return false;
      setLastSaved(undefined);
      return true;
    },

    async saveTray(unreadCount: number) {
      if (isSavingTray.current || tray.rows().length === 0) return false;
      isSavingTray.current = true;
      try {
        if (!(await acceptsDoubts(unreadCount)) || !(await fitsTarget(tray.rows()))) return false;
        const saving = tray.save((tx, copies) => {
          addToTarget(tx, target, copies);
          endRun(tx);
        });
        return await shown(
          saving.then(count => showToast({text: t('scanner.tray.saved', {count}), tone: 'money'})),
        );
      } finally {
        isSavingTray.current = false;
      }
    },
  };
}
