import type {Card} from '../../cards/card';
import {crispiWeightOf} from '../crispiWeight';
import type {Reason} from './bracket';

/** The CRISPI from which a deck plays like bracket 3, and like bracket 4. `bench:decks` fits them. */
export const POWER_FLOORS = {3: 5.6, 4: 6.5};

const CARDS_NAMED = 5;

/** A deck can outgrow its bracket without breaking a rule. The strongest cards stand for it. */
export function powerReasons(cards: readonly Card[], crispi: number): Reason[] {
  if (crispi < POWER_FLOORS[3]) return [];
  const strongest = [...cards].sort((a, b) => crispiWeightOf(b) - crispiWeightOf(a));
  const bracket = crispi < POWER_FLOORS[4] ? 3 : 4;
  return [{kind: 'power', bracket, cards: strongest.slice(0, CARDS_NAMED)}];
}
