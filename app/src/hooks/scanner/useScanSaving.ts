import type {Changes} from '@deckbuilder/core/store/localStore';
import {undoChanges} from '@deckbuilder/core/store/undo';
import {endRun} from '@deckbuilder/core/tray/scanSettings';
import {type AddTarget, addToTarget} from '@deckbuilder/core/tray/target';
import {totalsOf, type Tray} from '@deckbuilder/core/tray/tray';
import {copiesOf, type Scan} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '@/context/confirm';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useMoney} from '@/hooks/useMoney';
import {useSave} from '@/hooks/useStore';
import {tick} from '@/services/haptics';
import {showError, showToast} from '@/services/toast';

/** The ways that a scan is kept. Each shows its own failure, and resolves to whether it saved. */
export function useScanSaving(target: AddTarget, tray: Tray) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const save = useSave();
  const confirm = useConfirm();
  const allow = useBracketGuard();
  const [lastSaved, setLastSaved] = useState<{scan: Scan; changes: Changes}>();

  async function fitsTarget(scans: readonly Scan[]) {
    const cards = scans.flatMap(({card}) => card ?? []);
    return target.kind !== 'deck' || allow(target.deckId, cards, target.section);
  }

  async function acceptsDoubts() {
    const {toCheck, waiting} = totalsOf(tray.rows(), currency);
    const message = [
      toCheck > 0 && t('scanner.tray.unsureToCheck', {count: toCheck}),
      waiting > 0 && t('scanner.tray.unsureWaiting', {count: waiting}),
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

    addToTray: (scans: Scan[]) => shown(tray.add(scans).then(tick)),

    async saveOne(scan: Scan) {
      if (!(await fitsTarget([scan]))) return false;
      const receipt = await save(tx => addToTarget(tx, target, [copiesOf(scan)]));
      if (!receipt) return false;
      tick();
      setLastSaved({scan, changes: receipt.changes});
      return true;
    },

    async undoLastSaved() {
      if (lastSaved && (await save(tx => undoChanges(tx, lastSaved.changes)))) {
        setLastSaved(undefined);
      }
    },

    async saveTray() {
      if (!(await acceptsDoubts()) || !(await fitsTarget(tray.rows()))) return false;
      const saving = tray.save((tx, copies) => {
        addToTarget(tx, target, copies);
        endRun(tx);
      });
      return shown(
        saving.then(count => showToast({text: t('scanner.tray.saved', {count}), tone: 'money'})),
      );
    },
  };
}
