import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {MAX_UPGRADED_GAME_CHANGERS} from '../../scoring/brackets/bracket';
import {type CutTarget, fewestCuts} from '../../scoring/brackets/cuts';
import type {Ratings} from '../../scoring/ratings/ratings';
import {scoreDeck} from '../../scoring/scoreDeck';
import type {Note} from '../job';

/** How many Game Changers a deck of the target bracket holds besides its commanders. */
export function gameChangersFor(target: number, commanders: readonly Card[]) {
  const taken = commanders.filter(card => card.gameChanger).length;
  if (target < 3) return {least: 0, most: 0};
  if (target === 3)
    return {least: Math.max(0, 1 - taken), most: MAX_UPGRADED_GAME_CHANGERS - taken};
  return {least: MAX_UPGRADED_GAME_CHANGERS + 1 - taken, most: Infinity};
}

/** The cards that keep a deck above the target, by the app's rule or by "plays like". */
export const cardsAbove = (target: number, lines: readonly DeckLine[], ratings?: Ratings) =>
  target < 4 ? fewestCuts(lines, target as CutTarget, {official: true, ratings}) : [];

/** Why a built deck is not in its target bracket, if it is not. */
export function bracketNote(target: number, lines: readonly DeckLine[], ratings?: Ratings): Note[] {
  const {bracket, playsLike} = scoreDeck(lines, {
    intent: target === 1 ? 'casual' : 'normal',
    ratings,
  });
  if (playsLike > target) return [{code: 'commanderBracket', bracket: playsLike}];
  return bracket < Math.min(target, 4) ? [{code: 'fewGameChangers', bracket}] : [];
}
