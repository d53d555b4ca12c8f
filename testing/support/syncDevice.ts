import {createBackend} from '@deckbuilder/core/api/backend';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {openRecords} from '@deckbuilder/core/records/tables';
import {syncedTablesOf} from '@deckbuilder/core/store/tables';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {MemoryDisk} from './memoryDisk';

/** A phone without its screens: the real store and sync client, talking to a server over HTTP. */
export async function openDevice(
  address: string,
  token: string,
  {disk = new MemoryDisk(), clock = Date.now} = {},
) {
  const store = await openRecords(disk, clock);
  const backend = createBackend(address, token);
  backend.defaults.proxy = false;
  const client = new SyncClient(store, backend);

  async function add(...names: string[]) {
    const copies = names.map(name => ({
      card: {scryfallId: null, name, setCode: '', collectorNumber: ''},
      quantity: 1,
    }));
    return (await store.transact(tx => addCopies(tx, copies))).result;
  }

  /** Every synced record, in a form that can be compared with another device's. */
  const records = () =>
    Object.fromEntries(
      syncedTablesOf(store.tables).flatMap(table =>
        Array.from(store.all(table), ([id, row]) => [`${table}/${id}`, JSON.stringify(row)]),
      ),
    );

  return {disk, store, backend, client, add, records};
}

export const numberedNames = (count: number, stem = 'Card') =>
  Array.from({length: count}, (_, index) => `${stem} ${index}`);
