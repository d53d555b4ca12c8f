import {defineSlot} from '../store/tables';
import type {StoreReader, Transaction} from '../store/transaction';
import {type CardRef, refKey} from './cardRef';

const ASK_AGAIN_AFTER_MS = 7 * 24 * 60 * 60 * 1000;
/** With keys cut to this length, the slot stays below 1 MB. */
const KEY_LENGTH = 80;
const MAX_REMEMBERED = 10_000;

/** When Scryfall last said that it has no such card, for each row that it said so of. */
export const missingCardsSlot = defineSlot<Record<string, number>>('missingCards', {});

const keyOf = (ref: CardRef) => `#${refKey(ref).slice(-KEY_LENGTH)}`;

/** Scryfall withdrew the row's printing or never had it, so only the user can say what it is. */
export const isMissingCard = (reader: StoreReader, ref: CardRef) =>
  keyOf(ref) in reader.read(missingCardsSlot);

export const wasMissingLately = (reader: StoreReader, ref: CardRef) =>
  Date.now() - (reader.read(missingCardsSlot)[keyOf(ref)] ?? 0) < ASK_AGAIN_AFTER_MS;

/** Flags `missing`, and keeps earlier flags only for the `unasked` rows. */
export function flagMissing(tx: Transaction, missing: CardRef[], unasked: CardRef[]) {
  const before = tx.read(missingCardsSlot);
  if (missing.length === 0 && unasked.length === Object.keys(before).length) return;
  const flags = [
    ...missing.map(ref => [keyOf(ref), Date.now()]),
    ...unasked.map(ref => [keyOf(ref), before[keyOf(ref)]]),
  ];
  tx.write(missingCardsSlot, Object.fromEntries(flags.slice(0, MAX_REMEMBERED)));
}
