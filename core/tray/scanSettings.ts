import {DEFAULT_TRAITS} from '../collection/entry';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';
import type {AddTarget} from './target';
import type {RunSettings} from './trayRow';

export const SCAN_MODES = ['single', 'bulk'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const scanModeSlot = defineSlot<ScanMode>('scanMode', 'single');

export const handsFreeSlot = defineSlot('handsFree', false);

/** Null until the user chooses. */
export const zoomSlot = defineSlot<number | null>('cameraZoom', null);

const {condition, finish, location} = DEFAULT_TRAITS;

export const runSlot = defineSlot<RunSettings>('scanRun', {
  condition,
  finish,
  location,
  setLock: '',
});

/** The next pile must not inherit this one's condition or place. Only the set lock is remembered. */
export const endRun = (tx: Transaction) =>
  tx.write(runSlot, {...runSlot.initial, setLock: tx.read(runSlot).setLock});

export function trayIdOf(target: AddTarget): string {
  switch (target.kind) {
    case 'collection':
      return target.kind;
    case 'deck':
      return `deck/${target.deckId}/${target.section ?? 'main'}`;
    case 'trade':
      return `trade/${target.tradeId}/${target.side}`;
  }
}
