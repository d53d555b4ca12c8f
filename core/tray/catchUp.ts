import {lookUpReading, type ScanSource} from './lookUp';
import type {Tray} from './tray';
import type {TrayRow} from './trayRow';

const RETRY_MS = 10_000;

/** Looks up a tray's waiting rows behind the scanning, oldest first, until it is stopped. */
export class CatchUp {
  private readonly stopped = new AbortController();
  private readonly unsubscribe: () => void;
  /** Rows whose lookup failed since the last retry. They must not hold up the others. */
  private readonly failed = new Set<string>();
  private isBusy = false;
  private timer?: ReturnType<typeof setTimeout>;

  /** `onFailure` gets the reason that rows are waiting, and null once they no longer are. */
  constructor(
    private readonly tray: Tray,
    private readonly source: ScanSource,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.unsubscribe = tray.subscribe(() => void this.work());
    void this.work();
  }

  retry() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failed.clear();
    void this.work();
  }

  stop() {
    this.stopped.abort();
    this.unsubscribe();
    clearTimeout(this.timer);
  }

  private next() {
    if (this.stopped.signal.aborted) return undefined;
    const waiting = this.tray.rows().filter(row => row.standing === 'waiting');
    return waiting.filter(row => !this.failed.has(row.id)).at(-1);
  }

  private async work() {
    if (this.isBusy) return;
    this.isBusy = true;
    for (let row = this.next(); row; row = this.next()) await this.resolve(row);
    this.isBusy = false;
  }

  private async resolve(row: TrayRow) {
    const {id, reading, setLock} = row;
    const {signal} = this.stopped;
    try {
      const options = {setLock: setLock || undefined, signal, background: true};
      const found = await lookUpReading(reading, this.source, options);
      const standing = !found ? 'unmatched' : found.sure ? 'settled' : 'doubtful';
      await this.tray.answer(row, {card: found?.card, standing});
      if (this.failed.size === 0) this.onFailure(null);
    } catch (error) {
      if (signal.aborted) return;
      this.failed.add(id);
      this.timer ??= setTimeout(() => this.retry(), RETRY_MS);
      this.onFailure(error);
    }
  }
}
