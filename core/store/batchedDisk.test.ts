import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {BatchedDisk} from './batchedDisk';

const MAX_KEYS = 12;
const ROWS = 1_500;

/** Refuses long key lists as SQLite does, and all writes once `writesLeft` is spent. */
class LimitedDatabase extends MemoryDisk {
  writesLeft = Infinity;

  check(keys) {
    if (keys.length > MAX_KEYS) throw new Error('too many SQL variables');
  }

  spend(keys) {
    this.check(keys);
    if (this.writesLeft-- <= 0) throw new Error('disk is full');
  }

  async getMany(keys) {
    this.check(keys);
    return super.getMany(keys);
  }

  async setMany(entries) {
    this.spend(Object.keys(entries));
    return super.setMany(entries);
  }

  async removeMany(keys) {
    this.spend(keys);
    for (const key of keys) this.values.delete(key);
  }
}

const open = database => openRecords(new BatchedDisk(database, MAX_KEYS));

const label = (store, value, count = ROWS) =>
  store.transact(tx => {
    for (let at = 0; at < count; at++) tx.write({id: `row${at}`}, value.repeat(200));
  });

function labelCounts(store) {
  const counts = {};
  for (const {value} of store.list('slots')) counts[value[0]] = (counts[value[0]] ?? 0) + 1;
  return counts;
}

const journalKeys = database => [...database.values.keys()].filter(key => /^journal/.test(key));

test('a store with more keys than one call may name is written and read whole', async () => {
  await expect(label(await openRecords(new LimitedDatabase()), 'a')).rejects.toThrow(
    'too many SQL variables',
  );

  const database = new LimitedDatabase();
  await label(await open(database), 'a');
  expect(labelCounts(await open(database))).toEqual({a: ROWS});
  expect(journalKeys(database)).toEqual([]);
});

test('a large write that stops at any step is kept whole or not at all', async () => {
  const outcomes = new Set();
  for (let steps = 0; !outcomes.has('finished'); steps++) {
    const database = new LimitedDatabase();
    const store = await open(database);
    await label(store, 'a', ROWS / 3);
    database.writesLeft = steps;
    const isSaved = await label(store, 'b').then(Boolean, () => false);
    const unfinished = journalKeys(database).length > 0;
    outcomes.add(!isSaved ? 'refused' : unfinished ? 'journalled' : 'finished');

    const expected = isSaved ? {b: ROWS} : {a: ROWS / 3};
    database.writesLeft = 0;
    const restarted = await open(database);
    expect([labelCounts(store), labelCounts(restarted)]).toEqual([expected, expected]);

    database.writesLeft = Infinity;
    await label(restarted, 'c', 1);
    expect(labelCounts(await open(database))).toEqual(
      isSaved ? {b: ROWS - 1, c: 1} : {a: ROWS / 3 - 1, c: 1},
    );
    expect(journalKeys(database)).toEqual([]);
  }
  expect([...outcomes]).toEqual(['refused', 'journalled', 'finished']);
});
