import type {Card} from '../cards/card';
import {sumOf} from '../shared/collections';
import {perCard} from './perCard';
import {hasRole, type Role} from './roles';

export const AXES = ['consistency', 'resilience', 'interaction', 'speed'] as const;
export type Axis = (typeof AXES)[number];

/** What one copy of a card adds to each axis. */
export const crispiPartsOf = perCard((card: Card): Record<Axis, number> => {
  const points = (...roles: Role[]) =>
    roles.some(role => hasRole(card, role)) ? 4 / (1 + card.manaValue) : 0;
  return {
    consistency: points('tutor', 'draw'),
    resilience: points('protection', 'recursion'),
    interaction: points('removal', 'counterspell'),
    speed: points('ramp'),
  };
});

export const crispiWeightOf = (card: Card) => sumOf(AXES, axis => crispiPartsOf(card)[axis]);
