import type {Card} from '../../cards/card';
import type {Deck} from '../../deckRules/deck';
import type {Combo} from '../combos/findCombos';
import {isTurnSpell, givesExtraTurn} from './extraTurns';
import {isUndisputedDenial} from './landDenial';

export const BRACKETS = [1, 2, 3, 4, 5] as const;
export type Bracket = (typeof BRACKETS)[number];
export type Intent = Deck['intent'];

export const MAX_UPGRADED_GAME_CHANGERS = 3;
/** More extra-turn spells than this are no longer "a few", and will be chained. */
export const MAX_UNCHAINED_TURNS = 2;

/** Something in the deck that puts it in `bracket` or above, with the cards at fault. */
export interface Reason {
  kind: 'gameChangers' | 'combo' | 'earlyCombo' | 'landDenial' | 'extraTurns' | 'extraTurn';
  bracket: Bracket;
  cards: Card[];
}

/** The app's own rule, which counts Game Changers and combos and nothing else. */
export function bracketReasons(gameChangers: Card[], combos: readonly Combo[]): Reason[] {
  const reasons = combos.map(({cards}): Reason => ({kind: 'combo', bracket: 3, cards}));
  if (gameChangers.length === 0) return reasons;
  const bracket = gameChangers.length > MAX_UPGRADED_GAME_CHANGERS ? 4 : 3;
  return [{kind: 'gameChangers', bracket, cards: gameChangers}, ...reasons];
}

/** The official criteria that the app's own rule leaves out. */
export function officialReasons(cards: readonly Card[], combos: readonly Combo[]): Reason[] {
  const denial = cards.filter(isUndisputedDenial);
  const turns = cards.filter(isTurnSpell);
  const reasons: Reason[] = [];
  if (denial.length > 0) reasons.push({kind: 'landDenial', bracket: 4, cards: denial});
  const isChain = turns.length > MAX_UNCHAINED_TURNS;
  if (isChain) reasons.push({kind: 'extraTurns', bracket: 4, cards: turns});
  for (const combo of combos) {
    if (combo.isEarly) reasons.push({kind: 'earlyCombo', bracket: 4, cards: combo.cards});
  }
  const anyTurns = cards.filter(givesExtraTurn);
  if (anyTurns.length > 0 && !isChain)
    reasons.push({kind: 'extraTurn', bracket: 2, cards: anyTurns});
  return reasons;
}

const LOWEST: Record<Intent, Bracket> = {casual: 1, normal: 2, cedh: 5};

export const bracketFor = (reasons: readonly Reason[], intent: Intent) =>
  reasons.reduce((high, {bracket}) => (bracket > high ? bracket : high), LOWEST[intent]);

/** A card that is not known could raise a deck, but no card takes it past bracket 4. */
export const isLowerBound = (bracket: number, hasUnresolved: boolean) =>
  hasUnresolved && bracket < 4;
