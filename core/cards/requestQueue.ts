import {CanceledError} from 'axios';
import {createNanoEvents} from 'nanoevents';
import {Refusal} from '../shared/refusal';
import type {LookupOptions} from './cardSource';

/** Scryfall allows two searches, name lookups or batches a second, and ten of anything else. */
const SPACING_MS = {slow: 500, fast: 100};
export type Tier = keyof typeof SPACING_MS;

/**
 * The server measures spacing on arrival, and one delayed request lands too near the next. Only a
 * reply proves arrival, so spacing counts from the reply, or from this long after sending.
 */
const ASSUMED_ARRIVAL_MS = 1_000;
/** A user who asked once usually asks again, so background work keeps off the line this long. */
const QUIET_MS = 2_000;
const MAX_ATTEMPTS = 3;

/** Thrown by a request that was answered with 429. */
export class Lockout extends Error {
  constructor(readonly seconds: number) {
    super(`Locked out for ${seconds} seconds.`);
  }
}

interface Waiter {
  background: boolean;
  resolve(value: unknown): void;
  reject(reason: unknown): void;
}

interface Job {
  key: string;
  tier: Tier;
  send(): Promise<unknown>;
  waiters: Set<Waiter>;
  attempts: number;
  isSent: boolean;
}

const isUrgent = (job: Job) => [...job.waiters].some(waiter => !waiter.background);

/** Sends requests within Scryfall's limits, those that a user waits for first. */
export class RequestQueue {
  /** While a 429 holds the queue, the time at which it will go on. */
  pausedUntil: number | null = null;
  private readonly jobs = new Map<string, Job>();
  private readonly holds = {slow: 0, fast: 0, quiet: 0};
  private readonly events = createNanoEvents<{change(): void}>();

  /** Calls `listener` when a pause begins or ends. */
  onPause(listener: () => void): () => void {
    return this.events.on('change', listener);
  }

  /** Callers that give the same `key` share one request, which is dropped if they all abort. */
  run<T>(key: string, tier: Tier, send: () => Promise<T>, options: LookupOptions = {}): Promise<T> {
    const {signal, background = false} = options;
    if (signal?.aborted) return Promise.reject(new CanceledError());
    const job: Job = this.jobs.get(key) ?? {
      key,
      tier,
      send,
      waiters: new Set(),
      attempts: 0,
      isSent: false,
    };
    this.jobs.set(key, job);
    let leave = () => {};
    return new Promise<T>((resolve, reject) => {
      const waiter: Waiter = {background, resolve, reject};
      leave = () => {
        job.waiters.delete(waiter);
        reject(new CanceledError());
      };
      signal?.addEventListener('abort', leave);
      job.waiters.add(waiter);
      this.advance();
    }).finally(() => signal?.removeEventListener('abort', leave));
  }

  private advance() {
    if (this.pausedUntil !== null) return;
    const unsent = [...this.jobs.values()].filter(job => !job.isSent);
    const urgent = unsent.filter(isUrgent);
    for (const job of urgent.length > 0 || this.holds.quiet > 0 ? urgent : unsent) {
      if (job.waiters.size === 0) this.jobs.delete(job.key);
      else if (this.holds[job.tier] === 0) void this.dispatch(job);
    }
  }

  /** Keeps a line busy until `ms` after `start` settles. */
  private hold(line: Tier | 'quiet', start: Promise<unknown>, ms: number) {
    this.holds[line]++;
    void start.then(() =>
      setTimeout(() => {
        this.holds[line]--;
        this.advance();
      }, ms),
    );
  }

  private async dispatch(job: Job) {
    let markArrived = () => {};
    const arrived = new Promise<void>(resolve => (markArrived = resolve));
    const arrivalTimer = setTimeout(markArrived, ASSUMED_ARRIVAL_MS);
    this.hold(job.tier, arrived, SPACING_MS[job.tier]);
    if (isUrgent(job)) this.hold('quiet', arrived, QUIET_MS);
    job.isSent = true;
    job.attempts++;
    try {
      const value = await job.send();
      this.jobs.delete(job.key);
      for (const waiter of job.waiters) waiter.resolve(value);
    } catch (error) {
      this.fail(job, error);
    }
    clearTimeout(arrivalTimer);
    markArrived();
  }

  private fail(job: Job, error: unknown) {
    let reason = error;
    if (error instanceof Lockout) {
      this.pause(error.seconds * 1000);
      job.isSent = false;
      if (job.attempts < MAX_ATTEMPTS) return;
      reason = new Refusal('rateLimited', error.message, {seconds: error.seconds});
    }
    this.jobs.delete(job.key);
    for (const waiter of job.waiters) waiter.reject(reason);
  }

  private pause(ms: number) {
    const until = Date.now() + ms;
    if (until <= (this.pausedUntil ?? 0)) return;
    this.setPausedUntil(until);
    setTimeout(() => {
      if (this.pausedUntil !== until) return;
      this.setPausedUntil(null);
      this.advance();
    }, ms);
  }

  private setPausedUntil(time: number | null) {
    this.pausedUntil = time;
    this.events.emit('change');
  }
}
