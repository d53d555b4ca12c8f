import {DEFAULT_TRAITS} from '../collection/entry';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';
import type {RunSettings} from './trayRow';

export const SCAN_MODES = ['single', 'bulk'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const scanModeSlot = defineSlot<ScanMode>('scanMode', 'single');

export const handsFreeSlot = defineSlot('handsFree', false);

/** Null until the user chooses. */
export const zoomSlot = defineSlot<number | null>('cameraZoom', null);

/** In cents of the user's currency. A card worth this much gets a stronger signal. */
export const priceSignalSlot = defineSlot<number | null>('priceSignal', null);

interface StoredRun extends RunSettings {
  /** Absent from a run that 1.0.0 stored, whose `plain` was the default and so no choice. */
  offersAuto?: true;
}

const {condition, location} = DEFAULT_TRAITS;

export const runSlot = defineSlot<StoredRun>('scanRun', {
  condition,
  finish: 'auto',
  location,
  setLock: '',
});

export const runOf = ({offersAuto, ...run}: StoredRun): RunSettings =>
  !offersAuto && run.finish === 'plain' ? {...run, finish: 'auto'} : run;

export const storedRunOf = (run: RunSettings): StoredRun => ({...run, offersAuto: true});

/** The next pile must not inherit this one's condition or place. Only the set lock is remembered. */
export const endRun = (tx: Transaction) =>
  tx.write(runSlot, {...runSlot.initial, setLock: tx.read(runSlot).setLock});
