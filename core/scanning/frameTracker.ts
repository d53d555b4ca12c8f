import {changedCells, shiftBetween} from './difference';
import {CELLS, type Glimpse} from './glimpse';
import {NEGLIGIBLE, sceneChange} from './sceneChange';

const STEADY_MS = 90;
/** More change than this, a hand aside, means that something else has come into the guide. */
const REPLACED_SHARE = 0.14;

export interface Observation {
  /** Numbers each stay of one thing in the guide. Null between two of them. */
  showing: number | null;
  isSteady: boolean;
}

const hasMoved = (before: Glimpse, after: Glimpse) =>
  changedCells(before, after, shiftBetween(before, after, 1)).length > NEGLIGIBLE * CELLS;

/**
 * Cuts a stream of frames into showings without reading any text. Shaking, refocusing and a
 * passing hand stay within one showing. A card sliding in or out ends it, whatever is printed on
 * that card, which is how a second copy is told from the first.
 */
export class FrameTracker {
  private showings = 0;
  /** How the present showing last looked. */
  private shown?: Glimpse;
  private resting?: {view: Glimpse; since: number};

  observe(view: Glimpse, at: number): Observation {
    if (!this.resting || hasMoved(this.resting.view, view)) this.resting = {view, since: at};
    const isSteady = at - this.resting.since >= STEADY_MS;
    if (this.shown) {
      const {total, unexplained} = sceneChange(this.shown, view);
      if (unexplained > REPLACED_SHARE) this.shown = undefined;
      // Following every frame would let a second card creep in unnoticed.
      else if (isSteady || total <= NEGLIGIBLE) this.shown = view;
    }
    if (!this.shown && isSteady) {
      this.shown = view;
      this.showings++;
    }
    return {showing: this.shown ? this.showings : null, isSteady};
  }
}
