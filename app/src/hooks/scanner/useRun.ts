import {runOf, runSlot, scanModeSlot, storedRunOf} from '@deckbuilder/core/tray/scanSettings';
import {type AddTarget, isAudit} from '@deckbuilder/core/tray/target';
import type {RunSettings} from '@deckbuilder/core/tray/trayRow';
import {useSlot} from '@/hooks/useStore';

/** Whether cards go to the tray, as those of an audit always do. */
export const useIsBulk = (target: AddTarget) =>
  useSlot(scanModeSlot)[0] === 'bulk' || isAudit(target);

/** What is set for the cards that are scanned next. */
export function useRun() {
  const [stored, save] = useSlot(runSlot);
  return [runOf(stored), (run: RunSettings) => save(storedRunOf(run))] as const;
}
