import type {Bracket} from './brackets/bracket';
import norms from './norms.json';
import type {DeckScore} from './scoreDeck';

/** Where a deck's CRISPI stands among real decks of one bracket. */
export interface Standing {
  bracket: Bracket;
  /** The share of them that score lower, to the nearest twentieth. */
  above: number;
  verdict: 'weaker' | 'typical' | 'stronger';
}

/** Too few decks call themselves bracket 1 to go by, so those stand among bracket 2. */
export function standingIn(own: Bracket, crispi: number): Standing {
  const bracket = own === 1 ? 2 : own;
  const steps = norms.crispi[bracket];
  const above = steps.filter(step => step < crispi).length / steps.length;
  return {bracket, above, verdict: above < 0.3 ? 'weaker' : above > 0.7 ? 'stronger' : 'typical'};
}

/** Null while the deck has too few known cards to compare. */
export const standingOf = ({playsLike, crispi}: DeckScore) =>
  crispi.isComplete ? standingIn(playsLike, crispi.exact) : null;
