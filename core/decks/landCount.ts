import {sumBy} from 'es-toolkit/math';
import {isLand} from '../cards/card';
import type {DeckLine} from '../deckRules/deck';
import {hasLandBack} from '../deckRules/manaSources';
import {hasRole} from '../scoring/roles';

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
  const lands = sumBy(lines, line => (isLand(line.card) ? line.qty : 0));
  const spells = lines.filter(line => !isLand(line.card));
  if (averageManaValue === null || sumBy(spells, line => line.qty) < ENOUGH_SPELLS) {
    return {lands, suggested: null};
  }
  const relief = sumBy(spells, ({card, qty}) => {
    if (hasLandBack(card)) return 0.5 * qty;
    const isHelp = card.manaValue <= CHEAP && (hasRole(card, 'ramp') || hasRole(card, 'draw'));
    return isHelp ? 0.28 * qty : 0;
  });
  return {lands, suggested: Math.max(Math.round(31.42 + 3.13 * averageManaValue - relief), 0)};
}
