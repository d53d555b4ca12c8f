export interface Schedule {
  /** The wait after a run that succeeded. */
  everyMs: number;
  /** The wait after a failure, which doubles with each further one up to `lastRetryMs`. */
  firstRetryMs: number;
  lastRetryMs: number;
}

/** Work that repeats in the background. Runs never overlap, and failures back off. */
export class BackgroundTask {
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running?: {done: Promise<void>; controller: AbortController};
  /** The wait that was asked for during the present run. */
  private wantedInMs = Infinity;
  private failures = 0;
  private isStarted = false;

  /** `work` reports its own failure, if anyone is to know. Throwing asks for a retry. */
  constructor(
    private readonly work: (signal: AbortSignal) => Promise<unknown>,
    private readonly schedule: Schedule,
  ) {}

  /** Returns the function that stops it. */
  start(firstRunInMs = 0) {
    this.isStarted = true;
    this.failures = 0;
    this.runSoon(firstRunInMs);
    return () => {
      this.isStarted = false;
      this.running?.controller.abort();
      this.cancelTimer();
    };
  }

  /** Brings the next run forward, unless a backoff is being waited out. */
  runSoon(delayMs: number) {
    if (this.running) this.wantedInMs = Math.min(this.wantedInMs, delayMs);
    else if (this.failures === 0) this.runIn(delayMs);
  }

  /** Resolves when the present run, if there is one, has ended. */
  async idle() {
    await this.running?.done;
  }

  /** Runs once the present run has ended, whatever the backoff. It never throws. */
  async runNow() {
    await this.idle();
    await this.run();
  }

  /** As `runNow`, for when the present run is out of date and may be cut short. */
  restart() {
    this.running?.controller.abort();
    return this.runNow();
  }

  private async run() {
    if (!this.isStarted) return;
    if (!this.running) {
      const controller = new AbortController();
      this.running = {controller, done: this.attempt(controller.signal)};
    }
    await this.running.done;
  }

  private async attempt(signal: AbortSignal) {
    this.cancelTimer();
    this.wantedInMs = Infinity;
    await this.work(signal).then(
      () => (this.failures = 0),
      () => (this.failures += Number(!signal.aborted)),
    );
    this.running = undefined;
    this.runIn(this.nextDelayMs());
  }

  private nextDelayMs() {
    const {everyMs, firstRetryMs, lastRetryMs} = this.schedule;
    if (this.failures === 0) return Math.min(this.wantedInMs, everyMs);
    const backoff = Math.min(firstRetryMs * 2 ** (this.failures - 1), lastRetryMs);
    // Spread out, so that devices do not all return at once after an outage.
    return backoff * (1 - Math.random() / 4);
  }

  private runIn(delayMs: number) {
    if (!this.isStarted || Date.now() + delayMs >= this.dueAt) return;
    this.cancelTimer();
    this.dueAt = Date.now() + delayMs;
    this.timer = setTimeout(() => this.run(), delayMs);
  }

  private cancelTimer() {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }
}
