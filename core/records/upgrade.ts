import {defineSlot} from '../store/tables';
import {lastDeletionSlot, type Transaction} from '../store/transaction';
import {markSlot} from '../sync/outbox';

const pastImportsSlot = defineSlot<{at: number; label: string}[]>('pastImports', []);

/**
 * A record of format 1 is a record of format 2 that has no stamps yet, so none is rewritten, and
 * devices can upgrade in any order.
 */
export function upgrade(tx: Transaction, format: number) {
  if (format !== 1) return;
  for (const {at, label} of tx.read(pastImportsSlot)) {
    tx.put('imports', {id: `i${at}`, at, label, isByTime: true});
  }
  tx.remove('slots', pastImportsSlot.id);
  // Format 1 kept no note of deletions, which a restore has to outlive.
  if (tx.read(markSlot) || tx.storedRows('outbox').length > 0) tx.write(lastDeletionSlot, tx.now);
}
