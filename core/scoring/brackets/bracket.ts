import type {Card} from '../../cards/card';
import type {Deck} from '../../deckRules/deck';
import type {Combo} from '../combos/findCombos';
import {canChainTurns, givesExtraTurn, repeatsExtraTurns} from './extraTurns';
import {isMassLandDenial} from './landDenial';

export const BRACKETS = [1, 2, 3, 4, 5] as const;
export type Bracket = (typeof BRACKETS)[number];
export type Intent = Deck['intent'];

export const MAX_UPGRADED_GAME_CHANGERS = 3;

/** Something in the deck that puts it in `bracket` or above, with the cards at fault. */
export interface Reason {
  kind:
    'gameChangers' | 'combo' | 'earlyCombo' | 'landDenial' | 'extraTurns' | 'extraTurn' | 'power';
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

/** Three extra-turn cards are more than "a few"; two are a chain if one of them repeats. */
export function chainsTurns(cards: readonly Card[]): boolean {
  return cards.length >= 3 || (cards.length === 2 && cards.some(repeatsExtraTurns));
}

/** A combo with an extra-turn card in it takes every turn, however late it comes. */
export const loopsTurns = (combo: Combo) => combo.cards.some(canChainTurns);

/** The official criteria that the app's own rule leaves out. */
export function officialReasons(cards: readonly Card[], combos: readonly Combo[]): Reason[] {
  const denial = cards.filter(isMassLandDenial);
  const turns = cards.filter(canChainTurns);
  const reasons: Reason[] = [];
  if (denial.length > 0) reasons.push({kind: 'landDenial', bracket: 4, cards: denial});
  if (chainsTurns(turns)) reasons.push({kind: 'extraTurns', bracket: 4, cards: turns});
  for (const combo of combos) {
    if (loopsTurns(combo)) reasons.push({kind: 'extraTurns', bracket: 4, cards: combo.cards});
    else if (combo.isEarly) reasons.push({kind: 'earlyCombo', bracket: 4, cards: combo.cards});
  }
  const anyTurns = cards.filter(givesExtraTurn);
  if (anyTurns.length > 0 && !chainsTurns(turns))
    reasons.push({kind: 'extraTurn', bracket: 2, cards: anyTurns});
  return reasons;
}

const LOWEST: Record<Intent, Bracket> = {casual: 1, normal: 2, cedh: 5};

export const bracketFor = (reasons: readonly Reason[], intent: Intent) =>
  reasons.reduce((high, {bracket}) => (bracket > high ? bracket : high), LOWEST[intent]);
