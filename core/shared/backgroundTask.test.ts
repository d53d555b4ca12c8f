import {BackgroundTask} from './backgroundTask';

const SCHEDULE = {everyMs: 60_000, firstRetryMs: 5_000, lastRetryMs: 60_000};
const untilAborted = signal =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restarts cut the present run short, share one new run, and count as no failure', async () => {
  const work = jest.fn(async () => {}).mockImplementationOnce(untilAborted);
  const task = new BackgroundTask(work, SCHEDULE);
  task.start();
  await jest.advanceTimersByTimeAsync(1);
  await Promise.all([task.restart(), task.restart()]);
  expect(work.mock.calls.map(([signal]) => signal.aborted)).toEqual([true, false]);
  await jest.advanceTimersByTimeAsync(59_000);
  expect(work).toHaveBeenCalledTimes(2);
});

test('a task that is started again while its stopped run winds down runs at once', async () => {
  const work = jest.fn(async () => {}).mockImplementationOnce(untilAborted);
  const task = new BackgroundTask(work, SCHEDULE);
  const stop = task.start();
  await jest.advanceTimersByTimeAsync(1);
  stop();
  task.start();
  await jest.advanceTimersByTimeAsync(10);
  expect(work).toHaveBeenCalledTimes(2);
});
