import fc from 'fast-check';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {defineSlot} from './tables';
import {undoChanges} from './undo';

const game = (id, label = 'A') => ({
  id,
  startedAt: 1,
  endedAt: 2,
  startingLife: 40,
  players: [{label, finalLife: 1, winner: true}],
});
const putGames = (store, count, label?) =>
  store.transact(tx => {
    for (let index = 0; index < count; index++) tx.put('games', game(`g${index}`, label));
  });

test('any run of writes and removals reads back the same after a restart', async () => {
  const step = fc.array(fc.tuple(fc.nat(400), fc.option(fc.string())), {
    maxLength: 150,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(step, fc.boolean())), async steps => {
      const disk = new MemoryDisk();
      const expected = new Map();
      let store = await openRecords(disk);
      for (const [writes, restart] of steps) {
        await store.transact(tx => {
          for (const [number, label] of writes) {
            const id = `g${number}`;
            if (label === null) {
              tx.remove('games', id);
              expected.delete(id);
            } else {
              expected.set(id, tx.put('games', game(id, label)));
            }
          }
        });
        if (restart) store = await openRecords(disk);
      }
      expect((await openRecords(disk)).all('games')).toEqual(expected);
    }),
    {seed: 2, numRuns: 25},
  );
});

test('a failed write is reported and changes nothing', async () => {
  const disk = new MemoryDisk();
  const store = await openRecords(disk);
  await putGames(store, 40);
  disk.failure = new Error('disk full');
  await expect(putGames(store, 500, 'B')).rejects.toThrow('disk full');
  expect(store.all('games').size).toBe(40);
  disk.failure = undefined;
  await store.transact(tx => tx.put('games', game('later')));
  const reopened = await openRecords(disk);
  expect(reopened.all('games').size).toBe(41);
  expect(reopened.get('games', 'g1').players[0].label).toBe('A');
});

test('large rows are spread so that no value nears the Android limit', async () => {
  const disk = new MemoryDisk();
  await putGames(await openRecords(disk), 40, 'x'.repeat(90_000));
  expect(Math.max(...[...disk.values.values()].map(text => text.length))).toBeLessThan(200_001);
});

test('a damaged bucket is reported and kept, and the rest opens', async () => {
  const disk = new MemoryDisk();
  await putGames(await openRecords(disk), 300);
  const [key, text] = [...disk.values].find(([name]) => name.startsWith('games:'));
  disk.values.set(key, text.slice(0, -9));

  const store = await openRecords(disk);
  expect(store.all('games').size).toBe(300 - JSON.parse(text).length);
  await putGames(store, 300);
  const reopened = await openRecords(disk);
  expect(reopened.all('games').size).toBe(300);
  expect(Object.values(await reopened.readDamaged())).toEqual([text.slice(0, -9)]);
});

test('data from a newer version is refused and left alone', async () => {
  const disk = new MemoryDisk(new Map([['format', '3']]));
  await expect(openRecords(disk)).rejects.toMatchObject({code: 'newerFormat'});
  expect(disk.values.size).toBe(1);
});

test('an edit is stamped after the version it replaces, also when the clock steps back', async () => {
  let now = 1000;
  const store = await openRecords(new MemoryDisk(), () => now);
  await putGames(store, 1);
  now = 5;
  await putGames(store, 1, 'B');
  expect(store.get('games', 'g0').updatedAt).toBe(1001);
  expect(store.get('outbox', 'games/g0').updatedAt).toBe(1001);
});

test('transactions run in turn, each seeing the one before', async () => {
  const store = await openRecords(new MemoryDisk());
  const count = defineSlot('count', 0);
  await Promise.all([1, 2, 3].map(() => store.transact(tx => tx.write(count, tx.read(count) + 1))));
  expect(store.read(count)).toBe(3);
});

test('undo restores records, and refuses once one has changed again', async () => {
  const store = await openRecords(new MemoryDisk());
  await putGames(store, 2);
  const removal = await store.transact(tx => tx.remove('games', 'g0'));
  await store.transact(tx => undoChanges(tx, removal.changes));
  expect(store.all('games').size).toBe(2);

  const rename = await putGames(store, 2, 'B');
  await putGames(store, 1, 'C');
  await expect(store.transact(tx => undoChanges(tx, rename.changes))).rejects.toThrow('changed');
  expect(store.get('games', 'g1').players[0].label).toBe('B');
});
