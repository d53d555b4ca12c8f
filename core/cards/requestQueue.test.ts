import {Lockout, RequestQueue} from './requestQueue';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));

/** A queue whose requests note when they reach the server, `delay` after being sent. */
function setUp() {
  const queue = new RequestQueue();
  const arrivals = [];
  const ask = (key, {tier = 'slow', delay = 0, answer = () => key, ...options} = {}) =>
    queue.run(
      key,
      tier,
      async () => {
        await wait(delay);
        arrivals.push([key, Date.now()]);
        return answer();
      },
      options,
    );
  return {queue, arrivals, ask, order: () => arrivals.map(([key]) => key)};
}

test.each([
  ['slow', 500],
  ['fast', 100],
])('%s requests arrive %d ms apart whatever the network delay', async (tier, spacing) => {
  const {ask, arrivals} = setUp();
  [900, 0, 450, 0, 20, 700, 0].forEach((delay, at) => ask(`${at}`, {tier, delay}));
  await jest.runAllTimersAsync();
  expect(arrivals).toHaveLength(7);
  arrivals
    .slice(1)
    .forEach(([, at], index) => expect(at - arrivals[index][1]).toBeGreaterThanOrEqual(spacing));
});

test('a request that hangs does not hold the line', async () => {
  const {ask, order} = setUp();
  ask('hung', {delay: 15_000, background: true});
  ask('scan');
  await jest.advanceTimersByTimeAsync(1_600);
  expect(order()).toEqual(['scan']);
});

test('background work waits for the user, and for a lull', async () => {
  const {ask, order} = setUp();
  ask('first');
  ask('prices', {background: true});
  await jest.advanceTimersByTimeAsync(1_500);
  ask('second');
  await jest.runAllTimersAsync();
  expect(order()).toEqual(['first', 'second', 'prices']);
});

test('callers share a request, and a user who joins one promotes it', async () => {
  const {ask, order} = setUp();
  const answers = Promise.all(
    ['a', 'b', 'c'].map(key => ask(key, {background: true})).concat(ask('c')),
  );
  await jest.runAllTimersAsync();
  expect(await answers).toEqual(['a', 'b', 'c', 'c']);
  expect(order()).toEqual(['a', 'c', 'b']);
});

test('a request is dropped only when every caller has left', async () => {
  const {ask, order} = setUp();
  const leaving = new AbortController();
  const outcomes = Promise.allSettled([
    ask('a'),
    ask('b', {signal: leaving.signal}),
    ask('c', {signal: leaving.signal}),
    ask('c'),
  ]);
  leaving.abort();
  await jest.runAllTimersAsync();
  expect((await outcomes).map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(order()).toEqual(['a', 'c']);
});

test('a 429 pauses both tiers, tells listeners, and loses no request', async () => {
  const {ask, queue, order} = setUp();
  const pauses = [];
  queue.onPause(() => pauses.push(queue.pausedUntil));
  const answer = jest
    .fn(() => 'card')
    .mockImplementationOnce(() => {
      throw new Lockout(60);
    });
  const scan = ask('scan', {answer});
  await jest.advanceTimersByTimeAsync(10);
  ask('number', {tier: 'fast'});
  await jest.advanceTimersByTimeAsync(59_900);
  expect(order()).toEqual(['scan']);
  await jest.runAllTimersAsync();
  expect(await scan).toBe('card');
  expect(order()).toEqual(['scan', 'scan', 'number']);
  expect(pauses).toEqual([60_000, null]);
});

test('a request that is locked out three times is refused', async () => {
  const {ask, arrivals} = setUp();
  const outcome = ask('scan', {answer: () => Promise.reject(new Lockout(30))}).catch(
    error => error,
  );
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({code: 'rateLimited'});
  expect(arrivals).toHaveLength(3);
});
