import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {SyncScheduler} from './syncScheduler';

let store, scheduler, sync, stop;
const edit = () => store.transact(tx => tx.put('games', {id: 'game'}));
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  jest.useFakeTimers();
  store = await openRecords(new MemoryDisk());
  sync = jest.fn(async () => {});
  scheduler = new SyncScheduler(store, {sync, refused: [], retryRefused() {}});
  stop = scheduler.start();
  await pass(1);
  sync.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a burst of edits is one sync, and an idle device polls each minute', async () => {
  await Promise.all([edit(), edit(), edit()]);
  await pass(2);
  expect(sync).toHaveBeenCalledTimes(1);
  await pass(120);
  expect(sync).toHaveBeenCalledTimes(3);
});

test('failures back off to five minutes, edits do not hurry them, and syncNow does', async () => {
  const times = [];
  sync.mockImplementation(async () => {
    times.push(Date.now());
    throw new Error('down');
  });
  for (let second = 0; second < 1_500; second++) await edit().then(() => pass(1));
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2_000);
  expect(gaps[3]).toBeGreaterThan(10_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(300_000);
  expect(scheduler.status.error.message).toBe('down');

  sync.mockResolvedValue();
  await scheduler.syncNow();
  expect(scheduler.status).toMatchObject({
    error: undefined,
    isSyncing: false,
    syncedAt: Date.now(),
  });
});

test('syncs never overlap, and an edit during one gets its own', async () => {
  sync.mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 10_000)));
  void scheduler.syncNow();
  await pass(1);
  await edit();
  await pass(5);
  expect(sync).toHaveBeenCalledTimes(1);
  await pass(6);
  expect(sync).toHaveBeenCalledTimes(2);
});

test('nothing runs after it is stopped', async () => {
  stop();
  await edit();
  await scheduler.syncNow();
  await pass(600);
  expect(sync).not.toHaveBeenCalled();
});
