import type {DeckLine} from '../../deckRules/deck';
import {scoreDeck, type ScoreOptions} from '../scoreDeck';
import {type Bracket, bracketFor, type Reason} from './bracket';

export interface BracketRise {
  /** Which figure goes up. Where both do, it is the bracket. */
  measure: 'bracket' | 'playsLike';
  from: Bracket;
  to: Bracket;
  reasons: Reason[];
}

/** What an edit would do to a deck's bracket, or null if it would not raise it. */
export function bracketRise(
  before: readonly DeckLine[],
  after: readonly DeckLine[],
  options: ScoreOptions,
): BracketRise | null {
  const [old, next] = [scoreDeck(before, options), scoreDeck(after, options)];
  const above = (from: Bracket) =>
    [...next.reasons, ...next.playsLikeReasons].filter(reason => reason.bracket > from);
  if (next.bracket > old.bracket) {
    return {measure: 'bracket', from: old.bracket, to: next.bracket, reasons: above(old.bracket)};
  }
  const reasons = above(old.playsLike);
  if (reasons.length === 0) return null;
  return {measure: 'playsLike', from: old.playsLike, to: bracketFor(reasons, 'normal'), reasons};
}
