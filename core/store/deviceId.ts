import {nanoid} from 'nanoid';
import {defineSlot} from './tables';
import type {Transaction} from './transaction';

export const deviceIdSlot = defineSlot('deviceId', '');

/** Tells this store from the account's others. It is short, since records hold it. */
export function deviceIdOf(tx: Transaction): string {
  if (!tx.read(deviceIdSlot)) tx.write(deviceIdSlot, nanoid(6));
  return tx.read(deviceIdSlot);
}
