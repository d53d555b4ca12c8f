import {sameCard} from '../recognition/combine';
import type {Picture, Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {isPartlyCovered} from './difference';
import {FrameTracker} from './frameTracker';
import {glimpseOf} from './glimpse';
import {Showing, type Sighting} from './showing';

const STRUGGLE_MS = 5_000;
/** Nothing with less contrast than this has text on it. */
const BLANK_CONTRAST = 3;
/** Cards that may wait for a slow reader, at up to 8 MB each. */
const MAX_BACKLOG = 16;

/** `struggling` is `searching` for too long, and `behind` means that cards must wait. */
export type WatchState = 'searching' | 'struggling' | 'reading' | 'counted' | 'behind';

export interface WatcherOptions {
  read(picture: Picture): Promise<Reading | null>;
  onCard(reading: Reading): void;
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
  private lastCounted?: Sighting;
  private isReading = false;
  private isPaused = false;
  private searchingSince?: number;
  private state?: WatchState;

  constructor(private readonly options: WatcherOptions) {}

  watch(frame: CameraFrame) {
    const view = glimpseOf(frame.thumbnail);
    const {showing: id, isSteady} = this.tracker.observe(view, frame.at);
    const showing = this.follow(id);
    if (this.isPaused) return;
    const isBehind = this.showings.length > MAX_BACKLOG;
    if (isSteady && !isBehind && view.contrast >= BLANK_CONTRAST) showing?.offer(frame, view);
    void this.readBacklog();
    this.report(isBehind ? 'behind' : this.stateOf(showing, frame.at));
  }

  /** While paused, frames are followed but not read, so a counted card stays counted. */
  setPaused(isPaused: boolean) {
    this.isPaused = isPaused;
    this.searchingSince = undefined;
  }

  /** Reads the card in the guide again, though it has been counted. */
  lookAgain() {
    this.lastCounted = undefined;
    this.showings = this.showings.map(each => (each.isOver ? each : new Showing(each.id)));
  }

  private follow(id: number | null): Showing | undefined {
    const latest = this.showings.at(-1);
    if (latest?.id === id) return latest;
    if (latest) latest.isOver = true;
    if (id === null) return undefined;
    this.showings = this.showings.filter(each => !each.isSpent);
    const showing = new Showing(id);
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
    const sighting = showing.conclude();
    if (sighting) {
      this.count(sighting);
      return true;
    }
    return showing.readNext(this.options.read);
  }

  private count(sighting: Sighting) {
    const last = this.lastCounted;
    const isSame = last && sameCard(last.reading, sighting.reading);
    // The last card's title can still show while the next one is being laid on it.
    if (isSame && isPartlyCovered(last.view, sighting.view)) return;
    this.lastCounted = sighting;
    this.options.onCard(sighting.reading);
  }

  private stateOf(showing: Showing | undefined, at: number): WatchState {
    if (showing?.counted || this.showings.some(each => each.hasText)) {
      this.searchingSince = undefined;
      return showing?.counted ? 'counted' : 'reading';
    }
    this.searchingSince ??= at;
    return at - this.searchingSince >= STRUGGLE_MS ? 'struggling' : 'searching';
  }

  private report(state: WatchState) {
    if (state !== this.state) this.options.onState((this.state = state));
  }
}
