import {sameCard} from '../recognition/combine';
import type {Picture, Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {FrameTracker, type Stay} from './frameTracker';
import {glimpseOf} from './glimpse';
import {isPartlyCovered} from './sceneChange';
import {isComplete, Showing, type Sighting} from './showing';

const STRUGGLE_MS = 5_000;
const RESTART_GAP_MS = 1_500;
const WARM_UP_MS = 500;
/** Nothing with less contrast than this has text on it. */
const BLANK_CONTRAST = 3;
/** With this many cards waiting for the reader, each gets one frame and one reading. */
const HURRY_FROM = 6;
/** A waiting frame holds 4 MB. */
const MAX_BACKLOG = 32;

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
  private showings: Showing[] = [];
  private lastCounted?: Sighting & Stay;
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
    const view = glimpseOf(frame.thumbnail);
    const {stay, isSteady} = this.tracker.observe(view, frame.at);
    const showing = this.follow(stay);
    if (this.isPaused) return;
    const isBehind = this.showings.length > MAX_BACKLOG;
    if (isSteady && !isBehind && view.contrast >= BLANK_CONTRAST)
      showing?.offer(frame, view, this.isHurried);
    this.report(isBehind ? 'behind' : this.stateOf(showing, frame.at));
    void this.readBacklog();
  }

  /** While paused, frames are followed but not read, so a counted card stays counted. */
  setPaused(isPaused: boolean) {
    this.isPaused = isPaused;
    this.searchingSince = undefined;
  }

  /** Reads the card in the guide again, though it has been counted. */
  lookAgain() {
    this.lastCounted = undefined;
    this.showings = this.showings.map(each => (each.isOver ? each : new Showing(each.stay)));
  }

  private get isHurried() {
    return this.showings.length > HURRY_FROM;
  }

  /** A restarted camera fades in, which would look like the counted card leaving and returning. */
  private isWarmingUp(at: number) {
    if (at - (this.lastFrameAt ?? at) > RESTART_GAP_MS) this.warmAt = at + WARM_UP_MS;
    this.lastFrameAt = at;
    return at < this.warmAt;
  }

  private follow(stay: Stay | null): Showing | undefined {
    this.showings = this.showings.filter(each => !each.isSpent);
    const latest = this.showings.at(-1);
    if (latest?.stay === stay) return latest;
    if (latest) latest.isOver = true;
    if (!stay) return undefined;
    const showing = new Showing(stay);
    this.showings.push(showing);
    return showing;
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

  /** Does the next thing for the oldest showing. False when it must wait for another frame. */
  private async advance(): Promise<boolean> {
    const showing = this.showings.find(each => !each.isSpent);
    if (!showing) return false;
    const sighting = showing.conclude(this.isHurried);
    if (sighting) {
      this.count({...sighting, ...showing.stay});
      return true;
    }
    const didRead = await showing.readNext(this.options.read);
    this.hasRead ||= didRead;
    return didRead;
  }

  private count(sighting: Sighting & Stay) {
    const last = this.lastCounted;
    const {reading} = sighting;
    const isSame = last && sameCard(last.reading, reading);
    // With no swap seen, only a title that is plainly another one makes another card.
    if (last?.swaps === sighting.swaps && (isSame || !reading.nameSure)) {
      if (!isComplete(reading) || isComplete(last.reading)) return;
      this.lastCounted = sighting;
      return this.options.onBetterReading(last.reading, reading);
    }
    // The last card's title can still show while the next one is being laid on it.
    if (isSame && isPartlyCovered(last.view, sighting.view)) {
      this.lastCounted = {...last, swaps: sighting.swaps};
      return;
    }
    this.lastCounted = sighting;
    this.searchingSince = undefined;
    this.report('counted');
    this.options.onCard(reading);
  }

  private stateOf(showing: Showing | undefined, at: number): WatchState {
    if (
      showing?.isCounted ||
      this.showings.some(each => each.hasText || (each.isOver && !each.isSpent))
    ) {
      this.searchingSince = undefined;
      return showing?.isCounted ? 'counted' : 'reading';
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
