import {changeInPlace, changeOfHue, hasDrifted} from './difference';
import type {Glimpse} from './glimpse';
import {type Fate, Landmarks} from './landmarks';
import {DISTURBED, isBareTable, NEGLIGIBLE, sceneChange} from './sceneChange';

const STEADY_MS = 90;
const NOTICEABLE = 0.1;
const ALIKE = 0.12;
/** A hand's outline seldom replaces this share of a card's landmarks. */
const SWAPPED = 0.43;

/** One stay of something in the guide. */
export interface Stay {
  /** Counts the times that a card has been seen to come or go. Equal for stays of the same copy. */
  swaps: number;
}

export interface Observation {
  /** The same object for as long as the stay lasts, and null between two stays. */
  stay: Stay | null;
  isSteady: boolean;
}

const hasMoved = (before: Glimpse, after: Glimpse) => sceneChange(before, after, 1) > NEGLIGIBLE;

const isUnchanged = (before: Glimpse, after: Glimpse) =>
  changeInPlace(before, after) <= NEGLIGIBLE && !hasDrifted(before, after);

/** With fewer landmarks left, the earlier view was of something else, such as the empty table. */
const isPartlyHidden = ({kept}: Fate) => kept >= 0.2 && kept < 0.9;

/** Reading again may find a look-alike card, or text that a hand was hiding. */
const looksDifferent = (before: Glimpse, after: Glimpse, change: number) =>
  change > NOTICEABLE || changeOfHue(before, after) > NOTICEABLE;

/**
 * Cuts a stream of frames into stays without reading any text. Shaking, refocusing, glare and a
 * passing hand are not swaps. A card sliding in or out is one, whatever is printed on that card,
 * which is how a second copy is told from the first.
 */
export class FrameTracker {
  private stay: Stay | null = null;
  private swaps = 0;
  /** How the latest stay last looked. */
  private shown?: Glimpse;
  /** How it looked before it came to rest looking otherwise, as it does under a hand. */
  private uncovered?: Glimpse;
  /** Those of `shown`, after those of an earlier view of the same copy if `shown` hides some. */
  private known: Landmarks[] = [];
  private sawChange = false;
  private sawDisturbance = false;
  private sawSwap = false;
  private resting?: {view: Glimpse; since: number};

  observe(view: Glimpse, at: number): Observation {
    if (!this.resting || hasMoved(this.resting.view, view)) this.resting = {view, since: at};
    const isSteady = at - this.resting.since >= STEADY_MS;
    const before = this.shown ?? view;
    const change = sceneChange(before, view);
    const fates = this.known.map(landmarks => landmarks.follow(view));
    const hidden = this.known.find((_, index) => isPartlyHidden(fates[index]!));
    // A jolt of the camera loses the landmarks too, but nothing has come into view before it.
    this.sawChange ||= change > NOTICEABLE;
    if (this.sawChange) {
      const replaced = Math.min(...fates.map(fate => fate.replaced));
      this.sawSwap ||= replaced > SWAPPED || isBareTable(before, view);
      this.sawDisturbance ||= this.sawSwap || replaced > DISTURBED;
    }
    if (this.sawDisturbance || (isSteady && looksDifferent(before, view, change))) this.stay = null;

    if (this.stay) {
      // Following every frame would let a second card creep in unnoticed.
      if (isSteady || change <= NEGLIGIBLE) this.show(view, hidden);
      if (isSteady && change > ALIKE) this.uncovered = before;
    } else if (isSteady) {
      const liesElsewhere = change <= ALIKE && hasDrifted(before, view);
      const isBack = this.uncovered && isUnchanged(this.uncovered, view);
      const isNew = !isBack && (this.sawSwap || (this.sawDisturbance && liesElsewhere));
      if (isNew) this.swaps++;
      this.uncovered = !isBack && change > ALIKE ? before : undefined;
      this.stay = {swaps: this.swaps};
      this.show(view, isNew ? undefined : hidden);
      this.sawSwap = this.sawDisturbance = false;
    }
    return {stay: this.stay, isSteady};
  }

  private show(view: Glimpse, hidden?: Landmarks) {
    this.shown = view;
    this.sawChange = false;
    this.known = hidden ? [hidden, new Landmarks(view)] : [new Landmarks(view)];
  }
}
