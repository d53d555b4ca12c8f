import {ensure} from '../../shared/collections';
import {perCard} from '../perCard';
import {cardKey} from '../ratings/cardKey';
import {ratingKey} from '../ratings/ratings';
import type {Part} from './comboRule';
import {CREATURE_LOOPS} from './creatureLoops';
import {FINISHERS} from './finishers';
import {MANA_LOOPS} from './manaLoops';
import {TRIGGER_LOOPS} from './triggerLoops';

export const COMBO_RULES = [...FINISHERS, ...CREATURE_LOOPS, ...MANA_LOOPS, ...TRIGGER_LOOPS];

const PARTS = [...new Set(COMBO_RULES.flatMap(rule => rule.parts))];
const FAMILIES = PARTS.filter(part => part.fits);

const partsByName = new Map<string, Part[]>();
for (const part of PARTS) {
  for (const name of part.names) ensure(partsByName, ratingKey(name), () => []).push(part);
}

/** The halves of combos that a card can play, by its name or by its text. */
export const partsOf = perCard((card): Part[] => {
  const named = partsByName.get(cardKey(card)) ?? [];
  return [...named, ...FAMILIES.filter(part => part.fits?.(card) && !named.includes(part))];
});
