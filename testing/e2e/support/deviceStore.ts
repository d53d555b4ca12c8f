import {openRecords} from '@deckbuilder/core/records/tables';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import type {Page} from '@playwright/test';
import {chunk} from 'es-toolkit/array';
import {MemoryDisk} from '../../support/memoryDisk';

type Pairs = [string, string][];

/** Runs in the page: writes `pairs` to the account's database or, given none, reads all of it. */
async function exchange(pairs: Pairs): Promise<Pairs> {
  const name = (await indexedDB.databases()).find(found =>
    found.name?.startsWith('account-'),
  )?.name;
  if (!name) throw new Error('Nobody has signed in on this page.');
  const opening = indexedDB.open(name);
  await new Promise(resolve => (opening.onsuccess = resolve));
  const transaction = opening.result.transaction('entries', 'readwrite');
  const entries = transaction.objectStore('entries');
  for (const [key, value] of pairs) entries.put(value, key);
  const read = pairs.length === 0 && {keys: entries.getAllKeys(), values: entries.getAll()};
  await new Promise(resolve => (transaction.oncomplete = resolve));
  opening.result.close();
  return read ? read.keys.result.map((key, at) => [String(key), read.values.result[at]]) : [];
}

const diskOf = async (page: Page) => new MemoryDisk(new Map(await page.evaluate(exchange, [])));

/** A copy of what the app has saved on this page's device. */
export const savedStore = async (page: Page) => openRecords(await diskOf(page));

const PAIRS_AT_ONCE = 500;

/** Changes the device's stored text while the app is closed, then starts it again. */
export async function alterDisk<R>(page: Page, alter: (disk: MemoryDisk) => R | Promise<R>) {
  await page.goto('/health');
  const disk = await diskOf(page);
  const result = await alter(disk);
  for (const pairs of chunk([...disk.values], PAIRS_AT_ONCE)) await page.evaluate(exchange, pairs);
  await page.goto('/');
  return result;
}

/** Changes the device's data with the app's own rules. */
export const seed = <R>(page: Page, action: (tx: Transaction) => R) =>
  alterDisk(page, async disk => (await (await openRecords(disk)).transact(action)).result);
