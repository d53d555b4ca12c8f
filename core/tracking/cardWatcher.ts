import type {Picture, Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {CardCounter, type CountListener} from './cardCounter';
import {signatureOf} from './frameSignature';
import {FrameTracker, type Track} from './frameTracker';
import {PassingCard} from './passingCard';
import {TrackReader} from './trackReader';

const STRUGGLE_MS = 5_000;
const RESTART_GAP_MS = 1_500;
const WARM_UP_MS = 500;
/** Nothing with less contrast than this has text on it. */
const BLANK_CONTRAST_LEVELS = 3;
/** With this many cards waiting for the reader, each gets one frame and one reading. */
const HURRY_FROM_CARDS = 6;
/** A waiting frame holds 4 MB. */
const MAX_BACKLOG_CARDS = 32;

/** `struggling` is `searching` for too long, and `behind` means that cards must wait. */
export type WatchState = 'searching' | 'struggling' | 'reading' | 'counted' | 'behind';

export interface WatcherOptions extends CountListener {
  read(picture: Picture): Promise<Reading | null>;
  /** `isBlurred` says that cards are out of focus. */
  onState(state: WatchState, isBlurred: boolean): void;
  onError(error: unknown): void;
}

/**
 * Turns camera frames into cards, each reported once and in order. Frames are watched as they
 * arrive and read afterwards, so a card that leaves before the reader is free still counts.
 */
export class CardWatcher {
  private readonly tracker = new FrameTracker();
  private readonly passing = new PassingCard();
  private readonly counter: CardCounter;
  /** Oldest first. The one in the guide, if any, is last. */
  private readers: TrackReader[] = [];
  private reading?: Promise<void>;
  private hasRead = false;
  private isPaused = false;
  /** Of the last frame that was read, since focus carries over from card to card. */
  private isBlurred = false;
  /** No text had been found when the view last rested. */
  private wasEmpty = false;
  private searchingSince?: number;
  private lastFrameAt?: number;
  private lastUnpausedAt = 0;
  private warmAt = 0;
  private readAgainAt = 0;
  private reported?: {state: WatchState; isBlurred: boolean};

  constructor(private readonly options: WatcherOptions) {
    this.counter = new CardCounter({
      ...options,
      onCard: (reading, isRepeat) => {
        this.searchingSince = undefined;
        this.report('counted');
        options.onCard(reading, isRepeat);
      },
    });
  }

  /** Resolves once all that can be read so far has been. A live camera does not wait for that. */
  async watch(frame: CameraFrame) {
    const {at, thumbnail} = frame;
    if (this.isWarmingUp(at)) return;
    const view = signatureOf(thumbnail);
    const {track, isSteady} = this.tracker.observe(view, at);
    const reader = this.follow(track);
    const hasPassed = this.passing.observe(view, isSteady);
    if (this.isPaused) return;
    this.lastUnpausedAt = at;
    if (hasPassed && this.wasEmpty) this.options.onUnread();
    const isBehind = this.readers.length > MAX_BACKLOG_CARDS;
    if (isSteady && !isBehind && view.contrast >= BLANK_CONTRAST_LEVELS && at >= this.readAgainAt)
      reader?.offer(frame, view, this.isHurried);
    const state = isBehind ? 'behind' : this.stateOf(reader, at);
    if (isSteady) this.wasEmpty = state === 'searching' || state === 'struggling';
    if (this.wasEmpty && view.contrast < BLANK_CONTRAST_LEVELS) this.isBlurred = false;
    this.report(state);
    await this.readBacklog();
  }

  /** Reports whatever is still being weighed, as when the camera closes. */
  async finish() {
    this.follow(null);
    await this.readBacklog();
    this.counter.finish();
  }

  /** While paused, frames are followed but not read, so a counted card stays counted. */
  setPaused(isPaused: boolean) {
    this.isPaused = isPaused;
    this.searchingSince = undefined;
  }

  /** Uncounts the last card, if `reading` is of it. While it is in the guide, it is read again. */
  takeBack(reading: Reading, afterMs = 0) {
    const latest = this.readers.at(-1);
    if (!this.counter.takeBack(reading) || !latest?.isCounted || latest.isOver) return;
    this.readers[this.readers.length - 1] = new TrackReader(latest.track);
    this.readAgainAt = (this.lastFrameAt ?? 0) + afterMs;
  }

  /** The camera's zoom is changing, so the card in the guide is about to look different. */
  addZoom() {
    this.counter.addZoom(this.lastFrameAt ?? 0);
  }

  /** See `CardCounter.addPhoto`. `isOfGuide` is false for a photo that may have been taken elsewhere. */
  addPhoto(readings: readonly Reading[], isOfGuide: boolean): Reading[] {
    return this.counter.addPhoto(readings, this.lastUnpausedAt, isOfGuide);
  }

  private get isHurried() {
    return this.readers.length > HURRY_FROM_CARDS;
  }

  /** A restarted camera fades in, which would look like the counted card leaving and returning. */
  private isWarmingUp(at: number) {
    if (at - (this.lastFrameAt ?? at) > RESTART_GAP_MS) this.warmAt = at + WARM_UP_MS;
    this.lastFrameAt = at;
    return at < this.warmAt;
  }

  private follow(track: Track | null): TrackReader | undefined {
    const latest = this.readers.at(-1);
    if (latest?.track === track) return latest;
    if (latest) latest.isOver = true;
    this.readers = this.readers.filter(each => !each.isFinished || each.isUnreadCard);
    this.readAgainAt = 0;
    if (!track) return undefined;
    const reader = new TrackReader(track);
    this.readers.push(reader);
    return reader;
  }

  private readBacklog() {
    const read = async () => {
      while (!this.isPaused && (await this.advance()));
    };
    return (this.reading ??= read()
      .catch(this.options.onError)
      .finally(() => (this.reading = undefined)));
  }

  /** Does the next thing for the oldest track. False when it must wait for another frame. */
  private async advance(): Promise<boolean> {
    const [reader] = this.readers;
    if (reader?.isFinished) {
      this.readers.shift();
      if (reader.isUnreadCard) this.counter.addUnread(reader.track, reader.isBlurred);
      return true;
    }
    const detection = reader?.conclude(this.isHurried);
    if (detection) {
      this.counter.addDetection(detection);
      return true;
    }
    if (reader && (await reader.readNext(this.options.read))) {
      this.isBlurred = reader.isBlurred;
      return (this.hasRead = true);
    }
    if (!reader?.hasText) this.counter.reach(reader?.track ?? null, this.lastUnpausedAt);
    return false;
  }

  private stateOf(reader: TrackReader | undefined, at: number): WatchState {
    const isCounted = reader?.isCounted && !this.counter.isWaiting;
    if (
      isCounted ||
      this.counter.isWaiting ||
      this.readers.some(each => each.hasText || (each.isOver && !each.isFinished))
    ) {
      this.searchingSince = undefined;
      return isCounted ? 'counted' : 'reading';
    }
    // The first reading waits for the model to load, which is no fault of the light.
    if (this.reading && !this.hasRead) this.searchingSince = at;
    this.searchingSince ??= at;
    return at - this.searchingSince >= STRUGGLE_MS ? 'struggling' : 'searching';
  }

  private report(state: WatchState) {
    const {isBlurred} = this;
    if (state === this.reported?.state && isBlurred === this.reported.isBlurred) return;
    this.reported = {state, isBlurred};
    this.options.onState(state, isBlurred);
  }
}
