import type {AxiosInstance} from 'axios';
import {MAX_PAGE_BYTES, MAX_PAGE_CHANGES, MAX_RECORD_BYTES, type SyncChange} from '../api/sync';
import type {LocalStore} from '../store/localStore';
import type {Unsent} from '../store/tables';
import {clockOffsetSlot, type Transaction} from '../store/transaction';
import {mergeInbox, takeChanges} from './inbox';
import {bringStampsBack, changeFor, markSlot, mendDamage, settle, startOver} from './outbox';
import {SyncGateway} from './syncGateway';

/** Smaller differences are the network's delay, not the clock's error. */
const CLOCK_NOISE_MS = 1_000;

/** A page ends a little early, to leave room for the records that belong with its last. */
const PAGE_SHARE = 0.9;

export interface Progress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

export interface Refused extends Unsent {
  problem: string;
}

type OnProgress = (progress: Progress) => void;

/** Brings one device and the server into line. Only one `sync` may run at a time. */
export class SyncClient {
  private readonly gateway: SyncGateway;
  private readonly refusals = new Map<string, Refused>();

  constructor(
    private readonly store: LocalStore,
    backend: AxiosInstance,
  ) {
    this.gateway = new SyncGateway(backend);
  }

  /** Changes that the server turned down. They stay queued, and are sent again once edited. */
  get refused(): Refused[] {
    return [...this.refusals.values()].filter(
      ({id, updatedAt}) => this.store.get('outbox', id)?.updatedAt === updatedAt,
    );
  }

  retryRefused() {
    this.refusals.clear();
  }

  /** If it fails part-way, what was exchanged is kept and the next call carries on from there. */
  async sync(onProgress: OnProgress = () => {}) {
    await this.save(tx => {
      mendDamage(tx, this.store);
      // After an upgrade, the inbox may hold records that the app has only now learned to read.
      takeChanges(tx, this.store.list('inbox'));
    });
    await this.pull(onProgress);
    await this.save(bringStampsBack);
    await this.save(mergeInbox);
    while (await this.push(onProgress)) {
      await this.pull(onProgress);
      await this.save(mergeInbox);
    }
  }

  private save(action: (tx: Transaction) => void) {
    return this.store.transact(tx => {
      tx.isFromSync = true;
      action(tx);
    });
  }

  private async pull(onProgress: OnProgress) {
    let mark = this.store.read(markSlot);
    let unsaved: SyncChange[] = [];
    let done = 0;
    const save = async () => {
      await this.save(tx => {
        takeChanges(tx, unsaved);
        if (mark !== tx.read(markSlot)) tx.write(markSlot, mark);
      });
      unsaved = [];
    };

    try {
      for (let remaining = 1; remaining > 0;) {
        const page = await this.gateway.pull(mark);
        await this.setClock(page.serverTime);
        if (page.restarted) {
          unsaved = [];
          await this.save(startOver);
        }
        ({mark, remaining} = page);
        unsaved = unsaved.concat(page.changes);
        done += page.changes.length;
        if (remaining > 0) onProgress({direction: 'down', done, total: done + remaining});
        // A large save rewrites most buckets, so saving at each doubling keeps the work linear.
        if (unsaved.length * 2 >= done) await save();
      }
    } finally {
      await save();
    }
  }

  private setClock(serverTime: number) {
    return this.store.transact(tx => {
      const error = serverTime - tx.now;
      if (Math.abs(error) < CLOCK_NOISE_MS) return;
      tx.write(clockOffsetSlot, tx.read(clockOffsetSlot) + error);
    });
  }

  /** Returns whether another round is needed. */
  private async push(onProgress: OnProgress): Promise<boolean> {
    const unrefused = this.store.list('outbox').filter(unsent => !this.isRefused(unsent));
    const queue = unrefused.map(({id}) => id).sort();
    if (queue.length === 0) return false;
    const answered: Unsent[] = [];
    let mark = this.store.read(markSlot);
    let isBehind = false;
    try {
      for (const {sent, texts, isFull} of this.pagesOf(queue)) {
        if (isFull) onProgress({direction: 'up', done: answered.length, total: queue.length});
        const reply = await this.gateway.push(mark, texts, isFull);
        ({mark, isBehind} = reply);
        if (!reply.isStored) break;
        const problems = new Map(reply.refused.map(({key, problem}) => [key, problem]));
        for (const unsent of sent) {
          const problem = problems.get(unsent.id);
          if (problem) this.refusals.set(unsent.id, {...unsent, problem});
          else answered.push(unsent);
        }
      }
    } finally {
      // One write for all pages. If the app dies first, the next pull shows what arrived.
      await this.save(tx => {
        for (const unsent of answered) settle(tx, unsent);
        if (mark !== tx.read(markSlot)) tx.write(markSlot, mark);
      });
    }
    return isBehind;
  }

  /** Records whose ids differ only after a dot belong together, and go in one page. */
  private *pagesOf(queue: string[]) {
    let page = {sent: [] as Unsent[], texts: [] as string[], size: 0};
    for (const [at, id] of queue.entries()) {
      // Read again, since the user may have edited the record while earlier pages were sent.
      const unsent = this.store.get('outbox', id);
      if (!unsent) continue;
      const text = JSON.stringify(changeFor(this.store, unsent));
      if (text.length > MAX_RECORD_BYTES) {
        this.refusals.set(id, {...unsent, problem: 'The record is too large.'});
        continue;
      }
      page.sent.push(unsent);
      page.texts.push(text);
      page.size += text.length;
      const isAtLimit = page.size >= MAX_PAGE_BYTES || page.sent.length === MAX_PAGE_CHANGES;
      const isLongEnough =
        page.size >= this.gateway.pageBytes * PAGE_SHARE ||
        page.sent.length >= MAX_PAGE_CHANGES * PAGE_SHARE;
      if (isAtLimit || (isLongEnough && id.split('.')[0] !== queue[at + 1]?.split('.')[0])) {
        yield {...page, isFull: true};
        page = {sent: [], texts: [], size: 0};
      }
    }
    if (page.sent.length > 0) yield {...page, isFull: false};
  }

  private isRefused({id, updatedAt}: Unsent) {
    return this.refusals.get(id)?.updatedAt === updatedAt;
  }
}
