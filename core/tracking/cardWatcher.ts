import {sameCard} from '../recognition/combine';
import type {Picture, Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {FrameTracker, type Track} from './frameTracker';
import {signatureOf} from './frameSignature';
import {isPartlyCovered} from './sceneChange';
import {isComplete, TrackReader, type Detection} from './trackReader';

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

export interface WatcherOptions {
  read(picture: Picture): Promise<Reading | null>;
  onCard(reading: Reading): void;
  /** The card last reported has since been read in full. */
  onBetterReading(earlier: Reading, better: Reading): void;
  onState(state: WatchState): void;
  onError(error: unknown): void;
}

/**
 * Turns camera frames into cards, each reported once and in order. Frames are watched as they
 * arrive and read afterwards, so a card that leaves before the reader is free still counts.
 */
export class CardWatcher {
  private readonly tracker = new FrameTracker();
  /** Oldest first. The one in the guide, if any, is last. */
  private readers: TrackReader[] = [];
  private lastCounted?: Detection & Track;
  private hasRead = false;
  private isReading = false;
  private isPaused = false;
  private searchingSince?: number;
  private lastFrameAt?: number;
  private warmAt = 0;
  private state?: WatchState;

  constructor(private readonly options: WatcherOptions) {}

  watch(frame: CameraFrame) {
    if (this.isWarmingUp(frame.at)) return;
    const view = signatureOf(frame.thumbnail);
    const {track, isSteady} = this.tracker.observe(view, frame.at);
    const reader = this.follow(track);
    if (this.isPaused) return;
    const isBehind = this.readers.length > MAX_BACKLOG_CARDS;
    if (isSteady && !isBehind && view.contrast >= BLANK_CONTRAST_LEVELS)
      reader?.offer(frame, view, this.isHurried);
    this.report(isBehind ? 'behind' : this.stateOf(reader, frame.at));
    void this.readBacklog();
  }

  /** While paused, frames are followed but not read, so a counted card stays counted. */
  setPaused(isPaused: boolean) {
    this.isPaused = isPaused;
    this.searchingSince = undefined;
  }

  /** Reads the card in the guide again, though it has been counted. */
  readAgain() {
    this.lastCounted = undefined;
    this.readers = this.readers.map(each => (each.isOver ? each : new TrackReader(each.track)));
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
    this.readers = this.readers.filter(each => !each.isFinished);
    const latest = this.readers.at(-1);
    if (latest?.track === track) return latest;
    if (latest) latest.isOver = true;
    if (!track) return undefined;
    const reader = new TrackReader(track);
    this.readers.push(reader);
    return reader;
  }

  private async readBacklog() {
    if (this.isReading) return;
    this.isReading = true;
    try {
      while (!this.isPaused && (await this.advance()));
    } catch (error) {
      this.options.onError(error);
    } finally {
      this.isReading = false;
    }
  }

  /** Does the next thing for the oldest reader. False when it must wait for another frame. */
  private async advance(): Promise<boolean> {
    const reader = this.readers.find(each => !each.isFinished);
    if (!reader) return false;
    const detection = reader.conclude(this.isHurried);
    if (detection) {
      this.count({...detection, ...reader.track});
      return true;
    }
    const didRead = await reader.readNext(this.options.read);
    this.hasRead ||= didRead;
    return didRead;
  }

  private count(detection: Detection & Track) {
    const last = this.lastCounted;
    const {reading} = detection;
    const isSame = last && sameCard(last.reading, reading);
    // With no swap seen, only a title that is plainly another one makes another card.
    if (last?.swaps === detection.swaps && (isSame || !reading.nameSure)) {
      if (!isComplete(reading) || isComplete(last.reading)) return;
      this.lastCounted = detection;
      return this.options.onBetterReading(last.reading, reading);
    }
    // The last card's title can still show while the next one is being laid on it.
    if (isSame && isPartlyCovered(last.view, detection.view)) {
      this.lastCounted = {...last, swaps: detection.swaps};
      return;
    }
    this.lastCounted = detection;
    this.searchingSince = undefined;
    this.report('counted');
    this.options.onCard(reading);
  }

  private stateOf(reader: TrackReader | undefined, at: number): WatchState {
    if (
      reader?.isCounted ||
      this.readers.some(each => each.hasText || (each.isOver && !each.isFinished))
    ) {
      this.searchingSince = undefined;
      return reader?.isCounted ? 'counted' : 'reading';
    }
    // The first reading waits for the model to load, which is no fault of the light.
    if (this.isReading && !this.hasRead) this.searchingSince = at;
    this.searchingSince ??= at;
    return at - this.searchingSince >= STRUGGLE_MS ? 'struggling' : 'searching';
  }

  private report(state: WatchState) {
    if (state !== this.state) this.options.onState((this.state = state));
  }
}
