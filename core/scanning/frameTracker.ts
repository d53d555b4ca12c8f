import {changedCells, changeInPlace, changeOfHue, hasDrifted, shiftBetween} from './difference';
import {CELLS, type Glimpse} from './glimpse';
import {NEGLIGIBLE, type SceneChange, sceneChange} from './sceneChange';

const STEADY_MS = 90;
const ALIKE = 0.12;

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

const hasMoved = (before: Glimpse, after: Glimpse) =>
  changedCells(before, after, shiftBetween(before, after, 1)).length > NEGLIGIBLE * CELLS;

const isUnchanged = (before: Glimpse, after: Glimpse) =>
  changeInPlace(before, after) <= NEGLIGIBLE && !hasDrifted(before, after);

/** A card may be arriving, or it may be only a hand and its shadow. */
const isDisturbance = ({total, unexplained}: SceneChange) => total > 0.14 && unexplained > 0.075;

/** Reading again may find a look-alike card, or text that a hand was hiding. */
const looksDifferent = (before: Glimpse, after: Glimpse, {total}: SceneChange) =>
  total > 0.1 || changeOfHue(before, after) > 0.1;

const isSwap = ({total, unexplained}: SceneChange) => unexplained > Math.max(0.16, total / 2);

/**
 * Cuts a stream of frames into stays without reading any text. Shaking, refocusing and a passing
 * hand are not swaps. A card sliding in or out is one, whatever is printed on that card, which is
 * how a second copy is told from the first.
 */
export class FrameTracker {
  private stay: Stay | null = null;
  private swaps = 0;
  /** How the latest stay last looked. */
  private shown?: Glimpse;
  /** How it looked before it came to rest looking otherwise, as it does under a hand. */
  private uncovered?: Glimpse;
  private sawDisturbance = false;
  private sawSwap = false;
  private resting?: {view: Glimpse; since: number};

  observe(view: Glimpse, at: number): Observation {
    if (!this.resting || hasMoved(this.resting.view, view)) this.resting = {view, since: at};
    const isSteady = at - this.resting.since >= STEADY_MS;
    const before = this.shown ?? view;
    const change = sceneChange(before, view);
    this.sawSwap ||= isSwap(change);
    this.sawDisturbance ||= isDisturbance(change);
    if (this.sawDisturbance || (isSteady && looksDifferent(before, view, change))) this.stay = null;

    if (this.stay) {
      // Following every frame would let a second card creep in unnoticed.
      if (isSteady || change.total <= NEGLIGIBLE) this.shown = view;
      if (isSteady && change.total > ALIKE) this.uncovered = before;
    } else if (isSteady) {
      const liesElsewhere = change.total <= ALIKE && hasDrifted(before, view);
      const isBack = this.uncovered && isUnchanged(this.uncovered, view);
      if (!isBack && (this.sawSwap || (this.sawDisturbance && liesElsewhere))) this.swaps++;
      this.uncovered = !isBack && change.total > ALIKE ? before : undefined;
      this.stay = {swaps: this.swaps};
      this.shown = view;
      this.sawSwap = this.sawDisturbance = false;
    }
    return {stay: this.stay, isSteady};
  }
}
