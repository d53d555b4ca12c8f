import type {Card, Currency, Finish} from '../cards/card';
import type {CardRef} from '../cards/cardRef';
import {nearestFinish, priceOf} from '../cards/money';
import type {Copies} from '../collection/edits';
import type {Condition, Purchase} from '../collection/entry';
import {copyTraitsOf} from '../recognition/copyTraits';
import {NO_FOOTER, type Reading} from '../recognition/reading';

/** What is set once for a run of cards. */
export interface RunSettings extends Purchase {
  condition: Condition;
  /** `auto` takes each card's finish from what is printed on it. */
  finish: Finish | 'auto';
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
  /** While waiting: it was settled, and only a printing of the locked set may replace its card. */
  wasSettled?: boolean;
  /** Scryfall's code, where the user has set one. */
  language?: string;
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

/** For a card that the user named, of which nothing else is known. */
export const readingOfName = (name: string): Reading => ({
  ...NO_FOOTER,
  names: [{name, text: name, confidence: 1}],
  nameSure: true,
  title: name,
  place: {x: 0, y: 0, angle: 0, cardWidth: 0},
});

/** The card, or what was read of it while there is none. */
export const subjectOf = ({card, reading, setLock}: Scan): Card | CardRef =>
  card ?? {
    scryfallId: null,
    name: reading.names[0]?.name ?? reading.title,
    setCode: reading.setCodes[0]?.text ?? setLock,
    collectorNumber: reading.numbers[0]?.text ?? '',
  };

export const needsChecking = ({standing}: Scan) =>
  standing === 'doubtful' || standing === 'unmatched';

export function finishOf({card, finish, reading}: Scan): Finish {
  if (finish === 'auto') return copyTraitsOf(reading, card).finish;
  return card ? nearestFinish(card, finish) : finish;
}

/** Foil for a plain card and plain for a foil one. Undefined if the printing has no such finish. */
export function flippedFinishOf(scan: Scan): Finish | undefined {
  const isPlain = finishOf(scan) === 'plain';
  const flipped = finishOf({...scan, finish: isPlain ? 'foil' : 'plain'});
  return isPlain === (flipped === 'plain') ? undefined : flipped;
}

export const languageOf = ({language, reading, card}: Scan) =>
  language ?? copyTraitsOf(reading, card).language;

export const priceOfScan = (scan: Scan, currency: Currency) =>
  priceOf(scan.card, finishOf(scan), currency);

export const copiesOf = (scan: Scan): Copies => ({
  card: subjectOf(scan),
  quantity: scan.quantity,
  finish: finishOf(scan),
  condition: scan.condition,
  location: scan.location,
  language: languageOf(scan),
  ...(scan.cost !== undefined && {cost: scan.cost, costCurrency: scan.costCurrency}),
  ...(scan.acquired && {acquired: scan.acquired}),
});

declare module '../store/tables' {
  interface LocalTables {
    tray: TrayRow;
  }
}
