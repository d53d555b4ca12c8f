import type {Card} from '../cards/card';
import {refKey} from '../cards/cardRef';
import type {LookupOptions} from '../cards/cardSource';
import {newId} from '../shared/record';
import type {LocalStore} from '../store/localStore';
import type {Transaction} from '../store/transaction';
import {lookUpReading, type ScanSource} from './lookUp';
import {type Scan, subjectOf} from './trayRow';

/** The tray that nobody sees. It holds the readings behind rows that were saved unresolved. */
const KEPT = 'kept';

/** A saved row has only a name, set and number. The rest of its reading is kept for the lookup. */
export function keepUnresolved(tx: Transaction, scans: readonly Scan[]) {
  for (const scan of scans) {
    if (!scan.card && scan.standing === 'waiting') {
      tx.put('tray', {...scan, id: newId(), trayId: KEPT, position: 0});
    }
  }
}

/**
 * Looks up the kept readings as the scanner would have. `repoint` gets the cards by their rows'
 * `refKey`, in the transaction that drops the readings.
 */
export async function resolveKeptScans(
  store: LocalStore,
  source: ScanSource,
  options: LookupOptions,
  repoint: (tx: Transaction, found: Map<string, Card>) => void,
) {
  const kept = store.list('tray').filter(({trayId}) => trayId === KEPT);
  if (kept.length === 0) return;
  const found = new Map<string, Card>();
  for (const row of kept) {
    const setLock = row.setLock || undefined;
    const answer = await lookUpReading(row.reading, source, {...options, setLock});
    if (answer) found.set(refKey(subjectOf(row)), answer.card);
  }
  await store.transact(tx => {
    repoint(tx, found);
    for (const {id} of kept) tx.remove('tray', id);
  });
}
