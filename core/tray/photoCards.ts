import {sameCard} from '../recognition/combine';
import type {Reading} from '../recognition/reading';
import type {TrayRow} from './trayRow';

/**
 * A photo's readings, less one for each card that the camera counted while it was `aimedAt` them
 * and that is still among the tray's newest `rows`.
 */
export function notYetInTray(
  readings: readonly Reading[],
  aimedAt: readonly Reading[],
  rows: readonly TrayRow[],
): Reading[] {
  const left = [...readings];
  for (const {reading} of rows.slice(0, aimedAt.length)) {
    const index = left.findIndex(each => sameCard(each, reading));
    if (index >= 0 && aimedAt.some(each => sameCard(each, reading))) left.splice(index, 1);
  }
  return left;
}
