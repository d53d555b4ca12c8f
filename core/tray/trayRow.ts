import type {Card, Finish} from '../cards/card';
import type {CardRef} from '../cards/cardRef';
import {nearestFinish} from '../cards/money';
import type {Copies} from '../collection/edits';
import type {Condition} from '../collection/entry';
import type {Reading} from '../recognition/reading';

/** What is set once for a run of cards. */
export interface RunSettings {
  condition: Condition;
  finish: Finish;
  location: string;
  /** A set code, or empty. */
  setLock: string;
}

/**
 * `waiting` for a lookup, `unmatched` by it, found but `doubtful`, or `settled` because the
 * reader was sure or the user said so.
 */
export type Standing = 'waiting' | 'unmatched' | 'doubtful' | 'settled';

export interface Scan extends RunSettings {
  reading: Reading;
  card?: Card;
  standing: Standing;
  quantity: number;
}

/** A scan in a tray. It holds its own card data, so that the tray works offline. */
export interface TrayRow extends Scan {
  id: string;
  /** Each target has a tray of its own. */
  trayId: string;
  position: number;
}

export const scanOf = (reading: Reading, run: RunSettings): Scan => ({
  ...run,
  reading,
  standing: 'waiting',
  quantity: 1,
});

/** The card, or what was read of it while there is none. */
export const subjectOf = ({card, reading}: Scan): Card | CardRef =>
  card ?? {
    scryfallId: null,
    name: reading.names[0]?.name ?? reading.title,
    setCode: reading.setCodes[0]?.text ?? '',
    collectorNumber: reading.numbers[0]?.text ?? '',
  };

export const needsChecking = ({standing}: Scan) =>
  standing === 'doubtful' || standing === 'unmatched';

export const finishOf = ({card, finish}: Scan) => (card ? nearestFinish(card, finish) : finish);

export const copiesOf = (scan: Scan): Copies => ({
  card: subjectOf(scan),
  quantity: scan.quantity,
  finish: finishOf(scan),
  condition: scan.condition,
  location: scan.location,
  // An English title outweighs two small letters of the collector line.
  language: (scan.reading.nameSure ? undefined : scan.reading.language) ?? scan.card?.language,
});

declare module '../store/tables' {
  interface LocalTables {
    tray: TrayRow;
  }
}
