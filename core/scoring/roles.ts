import type {Card} from '../cards/card';
import {perCard} from '../cards/perCard';
import {givesExtraTurn} from './brackets/extraTurns';
import {isMassLandDenial} from './brackets/landDenial';
import {counters, hatesGraveyards, protects, removesOne, restricts, sweeps} from './roles/answers';
import {draws, recurs, searchTarget, selects} from './roles/cardFlow';
import {isRamp, reducesCosts} from './roles/mana';
import {mentions} from './roles/pattern';

const DETECTORS = {
  ramp: isRamp,
  'cost-reducer': reducesCosts,
  draw: draws,
  selection: selects,
  tutor: (card: Card) => searchTarget(card) !== null,
  removal: (card: Card) => removesOne(card) || sweeps(card),
  sweeper: sweeps,
  counterspell: counters,
  stax: restricts,
  'graveyard-hate': hatesGraveyards,
  protection: protects,
  recursion: recurs,
  'win-condition': mentions(
    /\byou win the game|\b(?:opponent|that player|target player) loses the game/,
  ),
  'extra-turn': givesExtraTurn,
  'mass-land-denial': isMassLandDenial,
};

export type Role = keyof typeof DETECTORS;
const ROLES = Object.keys(DETECTORS) as Role[];

/** The jobs that a card does in a deck, read from its text. */
export const rolesOf = perCard((card: Card) => ROLES.filter(role => DETECTORS[role](card)));

export const hasRole = (card: Card, role: Role) => rolesOf(card).includes(role);
