import {createBackend} from '@deckbuilder/core/api/backend';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {TABLES} from '@deckbuilder/core/records/tables';
import {LocalStore} from '@deckbuilder/core/store/localStore';
import {syncedTablesOf} from '@deckbuilder/core/store/tables';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {MemoryDisk} from './memoryDisk';

/** A phone without its screens: the real store and sync client, talking to a server over HTTP. */
export async function openDevice(
  address: string,
  token: string,
  {disk = new MemoryDisk(), clock = Date.now, tables = TABLES} = {},
) {
  const store = await LocalStore.open(disk, tables, clock);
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
        store.storedRows(table).map(row => [`${table}/${row.id}`, JSON.stringify(row)]),
      ),
    );

  return {disk, store, backend, client, add, records};
}

export const numberedNames = (count: number, stem = 'Card') =>
  Array.from({length: count}, (_, index) => `${stem} ${index}`);
