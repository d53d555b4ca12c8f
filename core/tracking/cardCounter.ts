import {sameCard} from '../recognition/combine';
import type {Reading} from '../recognition/reading';
import {type Detection, hasMoved, hasReceded, isBetter, isPartOf, isWhole} from './detection';
import {hasDrifted} from './difference';
import type {Track} from './frameTracker';
import {isPartlyCovered} from './sceneChange';

/** The longest that a card is in motion between two rests. */
const SLIDE_MS = 1_000;
/** How long a part of a card waits for the rest before it counts as it is. */
const PART_WAIT_MS = 1_200;
/** How long it takes to go from aiming at some cards to photographing them, or back. */
const AIM_MS = 5_000;
/** How long the picture takes to settle after a change of zoom. */
const ZOOM_MS = 1_500;
const REMEMBERED_CARDS = 20;

export interface CountListener {
  /** `isRepeat` marks a card that was taken back and has not left the guide since. */
  onCard(reading: Reading, isRepeat: boolean): void;
  /** The card last reported has since been read better. */
  onBetterReading(earlier: Reading, better: Reading): void;
  /** A card came and went without being read. */
  onUnread(): void;
}

interface Counted {
  detection: Detection;
  /** As the listener last heard it. */
  reading: Reading;
  isWhole: boolean;
  /** Something as detailed as a card has lain on a part of it. */
  wasCovered?: boolean;
  /** When the zoom was last changed while it was in the guide. */
  zoomedAt?: number;
  /** The last track in which any of it showed. */
  lastSeen: Track;
}

const follows = (earlier: Track, later: Track) => later.startedAt - earlier.endedAt <= SLIDE_MS;

const countedOf = (detection: Detection, isAllThere: boolean): Counted => ({
  detection,
  reading: detection.reading,
  isWhole: isAllThere,
  lastSeen: detection.track,
});

function isSameCopy(last: Counted, detection: Detection): boolean {
  const {reading, track, view} = detection;
  const isSame = sameCard(last.reading, reading);
  if (!last.isWhole && follows(last.lastSeen, track) && isPartOf(last.detection, detection))
    return true;
  // Asked to move back and zoom in, the user changes the whole picture and not the card.
  const isZoomed = track.startedAt - (last.zoomedAt ?? -Infinity) <= ZOOM_MS;
  const isRefocused =
    last.detection.isBlurred &&
    follows(last.lastSeen, track) &&
    hasReceded(last.detection, detection);
  if (isSame && (isZoomed || isRefocused)) return true;
  if (last.isWhole && last.wasCovered && isSame && hasDrifted(last.detection.view, view))
    return false;
  // With no swap seen, only a title that is plainly another one makes another card.
  return last.detection.track.swaps === track.swaps && (isSame || !reading.nameSure);
}

/** Decides which detections are further cards. It is told about tracks in their order. */
export class CardCounter {
  /** Oldest first. */
  private counted: Counted[] = [];
  /** A card that is only partly in the guide. */
  private part?: Detection;
  /** A card that was not read, and may still be while it stays. */
  private unread?: {track: Track; isBlurred: boolean};
  private takenBack?: Track;
  private photographed?: {readings: readonly Reading[]; seen?: Pick<Track, 'endedAt'>};

  constructor(private readonly listener: CountListener) {}

  get isWaiting() {
    return this.part !== undefined;
  }

  addDetection(detection: Detection) {
    // A blur that turns into a legible card has been brought into focus.
    if (this.unread?.isBlurred && follows(this.unread.track, detection.track))
      this.unread = undefined;
    this.reach(detection.track);
    this.unread = undefined;
    const {part} = this;
    const hasArrived = part && follows(part.track, detection.track) && isPartOf(part, detection);
    if (hasArrived) this.part = undefined;
    this.countPart();
    const last = this.counted.at(-1);
    const isCovered = last && isPartlyCovered(last.detection.view, detection.view);
    if (isCovered) last.wasCovered = true;
    // A title has come in from elsewhere, while the last card's edges stayed where they were.
    const isLaidOn =
      hasArrived &&
      part.reading.nameSure &&
      last?.isWhole &&
      !hasDrifted(last.detection.view, part.view);
    if (isLaidOn && isWhole(detection)) return this.add(detection, true);
    // The last card's title can still show while the next one is being laid on it.
    if (
      isCovered &&
      sameCard(last.reading, detection.reading) &&
      !hasMoved(last.detection, detection)
    ) {
      last.detection = {...last.detection, track: detection.track};
      last.lastSeen = detection.track;
      return;
    }
    if (isWhole(detection)) this.count(detection, true);
    else this.part = detection;
  }

  /** A track that showed a card, and gave no text. */
  addUnread(track: Track, isBlurred: boolean) {
    this.reach(track);
    const known = [this.counted.at(-1)?.lastSeen, this.part?.track];
    if (!known.some(each => each?.swaps === track.swaps)) this.unread = {track, isBlurred};
  }

  /** Everything before `track` has been told, and the time is now `at`. */
  reach(track: Track | null, at = track?.startedAt ?? 0) {
    const held = this.part?.track;
    // Once it has moved on, it is given time to come to rest and be read.
    const waitedMs = held && at - (track === held ? held.startedAt : held.endedAt);
    if (waitedMs && waitedMs >= PART_WAIT_MS) this.countPart();
    if (this.unread && track && track.swaps !== this.unread.track.swaps) this.reportUnread();
    if (this.photographed) this.photographed.seen ??= {endedAt: at};
  }

  addZoom(at: number) {
    const last = this.counted.at(-1);
    if (last && at - last.lastSeen.endedAt <= ZOOM_MS) last.zoomedAt = at;
  }

  /** No more tracks will come. */
  finish() {
    this.countPart();
    if (this.unread) this.reportUnread();
  }

  /** Forgets the last card, so that it is reported again. False if `reading` is of another. */
  takeBack(reading: Reading): boolean {
    const last = this.counted.at(-1);
    if (!last || !sameCard(last.reading, reading)) return false;
    this.counted.pop();
    this.takenBack = last.lastSeen;
    return true;
  }

  /**
   * Takes note of the cards of a photo that was asked for at the time `at`, so that the camera does
   * not count them next. Returns those that it had counted while it was being aimed at them.
   */
  addPhoto(readings: readonly Reading[], at: number, isOfGuide: boolean): Reading[] {
    const aimedAt = [];
    let until = at;
    for (const {reading, detection, lastSeen} of [...this.counted].reverse()) {
      if (until - lastSeen.endedAt > AIM_MS || !readings.some(each => sameCard(each, reading)))
        break;
      aimedAt.push(reading);
      until = detection.track.startedAt;
    }
    if (isOfGuide || aimedAt.length > 0) this.photographed = {readings};
    this.counted = this.counted.slice(-1);
    return aimedAt;
  }

  private reportUnread() {
    this.unread = undefined;
    this.listener.onUnread();
  }

  private countPart() {
    const {part} = this;
    if (!part) return;
    this.part = undefined;
    const last = this.counted.at(-1);
    if (last && follows(last.lastSeen, part.track) && isPartOf(part, last.detection)) {
      last.lastSeen = part.track;
    } else {
      this.count(part, false);
    }
  }

  private isPhotographed({reading, track}: Detection) {
    const {readings = [], seen = track} = this.photographed ?? {};
    const isAmong =
      track.startedAt - seen.endedAt <= AIM_MS && readings.some(each => sameCard(each, reading));
    this.photographed = isAmong ? {readings, seen: track} : undefined;
    return isAmong;
  }

  private count(detection: Detection, isAllThere: boolean) {
    const last = this.counted.at(-1);
    if (last && isSameCopy(last, detection)) this.revise(last, countedOf(detection, isAllThere));
    else this.add(detection, isAllThere);
  }

  private add(detection: Detection, isAllThere: boolean) {
    if (this.isPhotographed(detection)) return;
    this.counted = [...this.counted.slice(1 - REMEMBERED_CARDS), countedOf(detection, isAllThere)];
    this.listener.onCard(detection.reading, this.takenBack?.swaps === detection.track.swaps);
  }

  private revise(last: Counted, next: Counted) {
    const earlier = last.reading;
    last.lastSeen = next.lastSeen;
    if (isBetter(next.reading, earlier)) {
      Object.assign(last, next);
      this.listener.onBetterReading(earlier, next.reading);
    } else if (!last.isWhole || last.detection.track.swaps !== next.lastSeen.swaps) {
      Object.assign(last, next, {reading: earlier});
    }
  }
}
