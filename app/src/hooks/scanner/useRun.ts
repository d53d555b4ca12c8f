import {runOf, runSlot, storedRunOf} from '@deckbuilder/core/tray/scanSettings';
import type {RunSettings} from '@deckbuilder/core/tray/trayRow';
import {useSlot} from '@/hooks/useStore';

/** What is set for the cards that are scanned next. */
export function useRun() {
  const [stored, save] = useSlot(runSlot);
  return [runOf(stored), (run: RunSettings) => save(storedRunOf(run))] as const;
}
