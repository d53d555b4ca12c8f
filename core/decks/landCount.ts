import {isLand} from '../cards/card';
import {hasRole} from '../scoring/roles';
import {sumOf} from '../shared/collections';
import type {DeckLine} from './deck';
import {hasLandBack} from './manaSources';

const CHEAP = 2;
/** Fewer spells than this say too little about the deck's costs. */
const ENOUGH_SPELLS = 20;

export interface LandAdvice {
  lands: number;
  /** Null until the deck has enough spells to go by. */
  suggested: number | null;
}

/** Frank Karsten's regression for Commander, with a land on a spell's back as half a land. */
export function landAdviceOf(
  lines: readonly DeckLine[],
  averageManaValue: number | null,
): LandAdvice {
  const lands = sumOf(lines, line => (isLand(line.card) ? line.qty : 0));
  const spells = lines.filter(line => !isLand(line.card));
  if (averageManaValue === null || sumOf(spells, line => line.qty) < ENOUGH_SPELLS) {
    return {lands, suggested: null};
  }
  const relief = sumOf(spells, ({card, qty}) => {
    if (hasLandBack(card)) return 0.5 * qty;
    const isHelp = card.manaValue <= CHEAP && (hasRole(card, 'ramp') || hasRole(card, 'draw'));
    return isHelp ? 0.28 * qty : 0;
  });
  return {lands, suggested: Math.max(Math.round(31.42 + 3.13 * averageManaValue - relief), 0)};
}
