import {perCard} from '../../cards/perCard';
import {ensure} from '../../shared/collections';
import {cardKey, ratingKey} from '../ratings/ratings';
import {sieve} from '../says';
import type {Part} from './comboRule';
import {COMBAT_LOOPS} from './rules/combatLoops';
import {COPY_LOOPS} from './rules/copyLoops';
import {DAMAGE_LOOPS} from './rules/damageLoops';
import {LETHAL_BLOWS} from './rules/lethalBlows';
import {LIBRARY_COMBOS} from './rules/libraryCombos';
import {MANA_LOOPS} from './rules/manaLoops';
import {SPELL_LOOPS} from './rules/spellLoops';
import {TOKEN_LOOPS} from './rules/tokenLoops';
import {TURN_LOOPS} from './rules/turnLoops';

/** The first rule that fits a pair decides it, so those that need no help stand first. */
export const COMBO_RULES = [
  ...LIBRARY_COMBOS,
  ...LETHAL_BLOWS,
  ...DAMAGE_LOOPS,
  ...COPY_LOOPS,
  ...TOKEN_LOOPS,
  ...COMBAT_LOOPS,
  ...TURN_LOOPS,
  ...MANA_LOOPS,
  ...SPELL_LOOPS,
].sort((a, b) => Number(a.needsHelp ?? false) - Number(b.needsHelp ?? false));

const PARTS = [...new Set(COMBO_RULES.flatMap(rule => rule.parts))];

const partsByName = new Map<string, Part[]>();
for (const part of PARTS) {
  for (const name of part.names) ensure(partsByName, ratingKey(name), () => []).push(part);
}

const partsByText = sieve(
  PARTS.filter((part): part is Required<Part> => part.fits !== undefined),
  part => part.fits,
);

/** The halves of combos that a card can play, by its name or by its text. */
export const partsOf = perCard((card): Part[] => {
  const named = partsByName.get(cardKey(card));
  return named ? [...new Set([...named, ...partsByText(card)])] : partsByText(card);
});
