import {MemoryDisk} from '../../testing/support/memoryDisk';
import {SavedList} from './savedList';

const NAMES = Array.from({length: 120_000}, (_, at) => `A Card With Number ${at}`);
const offline = () => Promise.reject(new Error('offline'));

afterEach(() => jest.restoreAllMocks());

test('a list larger than one stored value comes back after a restart, unasked', async () => {
  const disk = new MemoryDisk();
  await new SavedList(disk, 'names', async () => NAMES).get();
  const download = jest.fn();
  expect(await new SavedList(disk, 'names', download).get()).toEqual(NAMES);
  expect(download).not.toHaveBeenCalled();
  expect(Math.max(...[...disk.values.values()].map(text => text.length))).toBeLessThan(250_000);
});

test('a day-old list answers at once, offline too, and is renewed behind it', async () => {
  const disk = new MemoryDisk();
  await new SavedList(disk, 'names', async () => ['old']).get();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
  expect(await new SavedList(disk, 'names', offline).get()).toEqual(['old']);
  const list = new SavedList(disk, 'names', async () => ['new']);
  expect(await list.get()).toEqual(['old']);
  expect(await list.get()).toEqual(['new']);
});

test('a damaged or full disk costs only a download', async () => {
  const disk = new MemoryDisk(new Map([['names', '{"fetch']]));
  disk.failure = new Error('full');
  expect(await new SavedList(disk, 'names', async () => ['fresh']).get()).toEqual(['fresh']);
});
