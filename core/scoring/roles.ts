import type {Card} from '../cards/card';
import {perCard} from './perCard';
import {isRamp} from './roles/mana';
import {rulesText} from './rulesText';

const says = (pattern: RegExp) => (card: Card) => pattern.test(rulesText(card));

const DETECTORS = {
  ramp: isRamp,
  draw: says(/\bdraws? (?:\w+ |that many )?cards?\b/),
  tutor: says(/\bsearch your library/),
  removal: says(
    /\b(?:destroy|exile) (?:up to \w+ )?(?:target|all)|damage to (?:any target|target creature|each creature)/,
  ),
  sweeper: says(/\b(?:destroy|exile) all|damage to each creature|creatures get -/),
  counterspell: says(/\bcounter target/),
  protection: says(
    /\b(?:gains?|ha(?:s|ve)) [^.]*(?:hexproof|indestructible|shroud|protection from)/,
  ),
  recursion: says(/\breturn [^.]* from your graveyard/),
};

export type Role = keyof typeof DETECTORS;
export const ROLES = Object.keys(DETECTORS) as Role[];

/** The jobs that a card does in a deck, read from its text. */
export const rolesOf = perCard((card: Card) => ROLES.filter(role => DETECTORS[role](card)));

export const hasRole = (card: Card, role: Role) => rolesOf(card).includes(role);
