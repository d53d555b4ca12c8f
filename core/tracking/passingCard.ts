import {showsCardOutline} from './cardOutline';
import {changeInPlace} from './difference';
import type {FrameSignature} from './frameSignature';

/** A card that crosses the guide changes more of it than this, and leaves less of it changed. */
const COVERED_SHARE = 0.25;
const MAX_KEPT_FRAMES = 8;

/** Notices a card that crosses the empty guide without coming to rest, and so is never read. */
export class PassingCard {
  private resting?: FrameSignature;
  private moving: {view: FrameSignature; change: number}[] = [];

  /** True at the first steady frame after such a card. */
  observe(view: FrameSignature, isSteady: boolean): boolean {
    const {resting, moving} = this;
    const changeOf = () => (resting ? changeInPlace(resting, view) : 0);
    if (!isSteady) {
      const frames = [...moving, {view, change: changeOf()}];
      this.moving = frames
        .filter(({change}) => change > COVERED_SHARE)
        .sort((a, b) => b.change - a.change)
        .slice(0, MAX_KEPT_FRAMES);
      return false;
    }
    this.resting = view;
    this.moving = [];
    return (
      moving.length > 0 &&
      changeOf() < COVERED_SHARE &&
      ![view, resting ?? view].some(showsCardOutline) &&
      moving.some(frame => showsCardOutline(frame.view))
    );
  }
}
