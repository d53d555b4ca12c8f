import {sumBy} from 'es-toolkit/math';
import {type Card, isLand} from '../cards/card';
import {perCard} from '../cards/perCard';
import type {DeckLine} from '../deckRules/deck';
import norms from './norms.json';
import {hasRole} from './roles';
import {drawsOutright} from './roles/cardFlow';

export const COUNTED_ROLES = ['ramp', 'draw', 'removal', 'sweeper'] as const;
export type CountedRole = (typeof COUNTED_ROLES)[number];

/** As players count them: no lands, no cycling as draw, and a sweeper not as removal too. */
export const countedRolesOf = perCard((card: Card): CountedRole[] => {
  if (isLand(card)) return [];
  const has = {
    ramp: hasRole(card, 'ramp'),
    draw: drawsOutright(card),
    removal: hasRole(card, 'removal') && !hasRole(card, 'sweeper'),
    sweeper: hasRole(card, 'sweeper'),
  };
  return COUNTED_ROLES.filter(role => has[role]);
});

export interface RoleCount {
  role: CountedRole;
  count: number;
  lines: DeckLine[];
  /** The usual range: what the middle three fifths of real decks hold. */
  least: number;
  most: number;
}

export const roleCountsOf = (deck: readonly DeckLine[]): RoleCount[] =>
  COUNTED_ROLES.map(role => {
    const lines = deck.filter(line => countedRolesOf(line.card).includes(role));
    const [least = 0, most = 0] = norms.roles[role];
    return {role, count: sumBy(lines, line => line.qty), lines, least, most};
  });
