import {createNanoEvents} from 'nanoevents';
import {BackgroundTask} from '../shared/backgroundTask';
import type {LocalStore} from '../store/localStore';
import type {Progress, Refused, SyncClient} from './syncClient';

/** Lets a burst of edits go in one request. */
const AFTER_EDIT_MS = 1_000;
const SCHEDULE = {everyMs: 60_000, firstRetryMs: 2_000, lastRetryMs: 300_000};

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
  private readonly events = createNanoEvents<{change(): void}>();
  private readonly task = new BackgroundTask(() => this.attempt(), SCHEDULE);

  constructor(
    private readonly store: LocalStore,
    private readonly client: Pick<SyncClient, 'sync' | 'refused' | 'retryRefused'>,
  ) {}

  /** Returns the function that stops it. */
  start() {
    const stop = this.task.start(AFTER_EDIT_MS);
    const unsubscribe = this.store.subscribe(({outbox}) => {
      if (outbox?.some(({after}) => after)) this.task.runSoon(AFTER_EDIT_MS);
    });
    return () => {
      unsubscribe();
      stop();
    };
  }

  subscribe = (listener: () => void) => this.events.on('change', listener);

  /** Syncs without waiting out a backoff. A failure goes to `status`, and is not thrown. */
  syncNow = async () => {
    await this.task.idle();
    this.client.retryRefused();
    await this.task.runNow();
  };

  private async attempt() {
    this.report({isSyncing: true});
    try {
      await this.client.sync(progress => this.report({progress}));
      this.report({error: undefined, syncedAt: Date.now()});
    } catch (error) {
      this.report({error});
      throw error;
    } finally {
      this.report({isSyncing: false, progress: undefined, refused: this.client.refused});
    }
  }

  private report(change: Partial<SyncStatus>) {
    this.status = {...this.status, ...change};
    this.events.emit('change');
  }
}
