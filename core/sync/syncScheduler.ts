import type {LocalStore} from '../store/localStore';
import type {Progress, Refused, SyncClient} from './syncClient';

/** Lets a burst of edits go in one request. */
const AFTER_EDIT_MS = 1_000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LAST_RETRY_MS = 300_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** Set while more than one page is moving. */
  progress?: Progress;
  /** Why the last attempt failed, if it did. */
  error?: unknown;
  syncedAt?: number;
  refused: Refused[];
}

/** Decides when to sync: after edits, now and then, and with backoff after a failure. */
export class SyncScheduler {
  status: SyncStatus = {isSyncing: false, refused: []};
  private readonly listeners = new Set<() => void>();
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running?: Promise<void>;
  private isWantedAgain = false;
  private failures = 0;
  private isStarted = false;

  constructor(
    private readonly store: LocalStore,
    private readonly client: Pick<SyncClient, 'sync' | 'refused' | 'retryRefused'>,
  ) {}

  /** Returns the function that stops it. */
  start() {
    this.isStarted = true;
    const unsubscribe = this.store.subscribe(({outbox}) => {
      if (!outbox?.some(({after}) => after)) return;
      if (this.running) this.isWantedAgain = true;
      else if (this.failures === 0) this.runIn(AFTER_EDIT_MS);
    });
    this.runIn(AFTER_EDIT_MS);
    return () => {
      this.isStarted = false;
      unsubscribe();
      this.cancelTimer();
    };
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Syncs without waiting out a backoff. A failure goes to `status`, and is not thrown. */
  syncNow = async () => {
    await this.running;
    this.client.retryRefused();
    await this.run();
  };

  private async run() {
    if (!this.isStarted) return;
    this.running ??= this.attempt();
    await this.running;
  }

  private async attempt() {
    this.cancelTimer();
    this.isWantedAgain = false;
    this.report({isSyncing: true});
    try {
      await this.client.sync(progress => this.report({progress}));
      this.failures = 0;
      this.report({error: undefined, syncedAt: Date.now()});
    } catch (error) {
      this.failures++;
      this.report({error});
    }
    this.running = undefined;
    this.report({isSyncing: false, progress: undefined, refused: this.client.refused});
    this.runIn(this.nextDelay());
  }

  private nextDelay() {
    if (this.failures === 0) return this.isWantedAgain ? AFTER_EDIT_MS : POLL_MS;
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LAST_RETRY_MS);
    // Spread out, so that devices do not all return at once after an outage.
    return backoff * (1 - Math.random() / 4);
  }

  private runIn(delay: number) {
    if (!this.isStarted || Date.now() + delay >= this.dueAt) return;
    this.cancelTimer();
    this.dueAt = Date.now() + delay;
    this.timer = setTimeout(() => this.run(), delay);
  }

  private cancelTimer() {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }

  private report(change: Partial<SyncStatus>) {
    this.status = {...this.status, ...change};
    for (const listener of this.listeners) listener();
  }
}
