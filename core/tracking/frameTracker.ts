import {showsCardOutline} from './cardOutline';
import {changeInPlace, changeOfHue, hasDrifted} from './difference';
import type {FrameSignature} from './frameSignature';
import {type LandmarkMatch, Landmarks} from './landmarks';
import {DISTURBED_SHARE, isBareTable, NEGLIGIBLE_SHARE, sceneChange} from './sceneChange';

const STEADY_MS = 90;
const NOTICEABLE_SHARE = 0.1;
const ALIKE_SHARE = 0.12;
/** A hand's outline seldom replaces this share of a card's landmarks. */
const SWAPPED_SHARE = 0.43;

/** A slow slide is followed within one track, until this share of the view has changed in place. */
const SLID_SHARE = 0.15;
/** With less than this share of a card's contrast left, the guide is empty. */
const EMPTY_CONTRAST_SHARE = 0.25;

/** A run of frames in which one thing rests in the guide. */
export interface Track {
  /** Counts the times that a card has been seen to come or go. Equal for tracks of the same copy. */
  swaps: number;
  /** The times of its first and latest frame. */
  startedAt: number;
  endedAt: number;
}

export interface Observation {
  /** The same object for as long as the track lasts, and null between two tracks. */
  track: Track | null;
  isSteady: boolean;
}

const hasMoved = (before: FrameSignature, after: FrameSignature) =>
  sceneChange(before, after, 1) > NEGLIGIBLE_SHARE;

const isUnchanged = (before: FrameSignature, after: FrameSignature) =>
  changeInPlace(before, after) <= NEGLIGIBLE_SHARE && !hasDrifted(before, after);

/** With fewer landmarks left, the earlier view was of something else, such as the empty table. */
const isPartlyHidden = ({kept}: LandmarkMatch) => kept >= 0.2 && kept < 0.9;

/** Reading again may find a look-alike card, or text that a hand was hiding. */
const looksDifferent = (before: FrameSignature, after: FrameSignature, change: number) =>
  change > NOTICEABLE_SHARE || changeOfHue(before, after) > NOTICEABLE_SHARE;

/**
 * Cuts a stream of frames into tracks without reading any text. Shaking, refocusing, glare and a
 * passing hand are not swaps. A card sliding in or out is one, whatever is printed on that card,
 * which is how a second copy is told from the first.
 */
export class FrameTracker {
  private track: Track | null = null;
  private swaps = 0;
  /** How the latest track first looked. */
  private first?: FrameSignature;
  /** How the latest track last looked. */
  private shown?: FrameSignature;
  /** How it looked before it came to rest looking otherwise, as it does under a hand. */
  private uncovered?: FrameSignature;
  /** Those of `shown`, after those of an earlier view of the same copy if `shown` hides some. */
  private known: Landmarks[] = [];
  /** The most that the present copy has shown. */
  private contrast = 0;
  private sawChange = false;
  private sawDisturbance = false;
  private sawSwap = false;
  private resting?: {view: FrameSignature; since: number};

  observe(view: FrameSignature, at: number): Observation {
    if (!this.resting || hasMoved(this.resting.view, view)) this.resting = {view, since: at};
    const isSteady = at - this.resting.since >= STEADY_MS;
    const before = this.shown ?? view;
    const change = sceneChange(before, view);
    const matches = this.known.map(landmarks => landmarks.follow(view));
    const hidden = this.known.find((_, index) => isPartlyHidden(matches[index]!));
    const isEmpty = view.contrast < EMPTY_CONTRAST_SHARE * this.contrast;
    if (isEmpty) this.sawSwap = this.sawDisturbance = true;
    // A jolt of the camera loses the landmarks too, but nothing has come into view before it.
    this.sawChange ||= change > NOTICEABLE_SHARE;
    if (this.sawChange) {
      const replaced = Math.min(...matches.map(match => match.replaced));
      this.sawSwap ||= replaced > SWAPPED_SHARE || isBareTable(before, view);
      this.sawDisturbance ||= this.sawSwap || replaced > DISTURBED_SHARE;
    }
    const hasSlid = () => changeInPlace(this.first ?? view, view) > SLID_SHARE;
    if (this.sawDisturbance || (isSteady && (looksDifferent(before, view, change) || hasSlid())))
      this.track = null;

    if (this.track) {
      this.track.endedAt = at;
      // Following every frame would let a second card creep in unnoticed.
      if (isSteady || change <= NEGLIGIBLE_SHARE) this.show(view, hidden);
      if (isSteady && change > ALIKE_SHARE) this.uncovered = before;
    } else if (isSteady) {
      const liesElsewhere = change <= ALIKE_SHARE && hasDrifted(before, view);
      const isAsBefore = this.uncovered && isUnchanged(this.uncovered, view);
      // What has returned is either a card from under a hand, or the table from under a card.
      const isTable =
        isAsBefore && (isEmpty || (showsCardOutline(before) && !showsCardOutline(view)));
      const isBack = isAsBefore && !isTable;
      const isNew = !isBack && (isTable || this.sawSwap || (this.sawDisturbance && liesElsewhere));
      if (isNew) [this.swaps, this.contrast] = [this.swaps + 1, 0];
      this.uncovered = !isBack && change > ALIKE_SHARE ? before : undefined;
      this.track = {swaps: this.swaps, startedAt: at, endedAt: at};
      this.first = view;
      this.show(view, isNew ? undefined : hidden);
      this.sawSwap = this.sawDisturbance = false;
    }
    return {track: this.track, isSteady};
  }

  private show(view: FrameSignature, hidden?: Landmarks) {
    this.shown = view;
    this.contrast = Math.max(this.contrast, view.contrast);
    this.sawChange = false;
    this.known = hidden ? [hidden, new Landmarks(view)] : [new Landmarks(view)];
  }
}
