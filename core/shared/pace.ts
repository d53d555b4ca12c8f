const SLICE_MS = 20;
/** For work that runs unasked, while the user is free to tap and scroll. */
export const SHORT_SLICE_MS = 6;
const ITEMS_BETWEEN_CHECKS = 64;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new Error('Cancelled.');
}

/** Lets long work share the thread with the screen, and stops it when it is cancelled. */
export class Pacer {
  private restedAt = Date.now();

  constructor(
    private readonly signal?: AbortSignal,
    private readonly sliceMs = SLICE_MS,
  ) {}

  /** Waits a turn of the event loop if the work has held the thread for long enough. */
  async rest() {
    if (Date.now() - this.restedAt >= this.sliceMs) {
      await new Promise<void>(resume => setTimeout(resume, 0));
      this.restedAt = Date.now();
    }
    stopIfCancelled(this.signal);
  }

  async map<T, R>(items: readonly T[], convert: (item: T, index: number) => R): Promise<R[]> {
    const results: R[] = [];
    for (let index = 0; index < items.length; index++) {
      if (index % ITEMS_BETWEEN_CHECKS === 0) await this.rest();
      results.push(convert(items[index] as T, index));
    }
    return results;
  }
}
