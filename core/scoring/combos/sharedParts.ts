import {hasType} from '../../cards/card';
import {allOf, anyOf, type CardTest, not, says} from '../says';
import {family} from './comboRule';

export const isA =
  (...types: string[]): CardTest =>
  card =>
    types.some(type => hasType(card, type));

export const isCreature = isA('Creature');
export const isSpell = isA('Instant', 'Sorcery');
export const isPlainCreature: CardTest = card => isCreature(card) && !hasType(card, 'Legendary');

/** A mana ability that grows with the board, and whose mana can pay for abilities. */
export const addsGrowingMana = says(
  '{t}: ',
  /\{t\}: (?:choose a color\. )?(?:add (?:(?:\{.\}|one mana of that color) for each|x mana|an amount of)|for each color among)(?![^\n]*only to cast)/,
);
export const tapsForAnyColor = family(
  addsGrowingMana,
  says(' color', /x mana (?:of any one color|in any combination of colors)|mana of that color/),
  isCreature,
);
export const isUnlimited = not(says('only once'));
export const blinksForMana = family(
  says('then return', /(?:^|\n)(?:\{[^t]\})+: exile another target creature[^.]*, then return/),
).and('Deadeye Navigator');
export const untapsAllOnEntering = family(
  says('untap', /when ~ enters, (?:untap all (?:other )?creatures|creatures [^\n]*\. untap them)/),
  isPlainCreature,
);
const makesCopy = says(
  "token that's a copy of target",
  /copy of target (?:(?:artifact or )?creature|permanent)(?: you control)?[.,]/,
);
export const spellThatClones = family(makesCopy, isSpell).and('Twinflame; Saw in Half');
export const copiesCreature = family(
  anyOf(
    allOf(makesCopy, isSpell),
    says('enter as a copy of', /copy of (?:any|a|another) (?:artifact or )?(?:creature|nonland)/),
  ),
);
export const copiesArrivals = family(
  says(
    'nontoken',
    /whenever (?:a|another) nontoken (?:creature|dragon) you control[^,]* enters, [^\n]*token that's a copy/,
  ),
);
export const grantsMyriad = family(
  says('myriad', /(?:creatures? (?:you control )?(?:has|have)|gains haste and) myriad/),
);
export const hoardsTreasure = family(
  says(
    'treasure token',
    /deals combat damage to a player[^\n]* create (?:that many treasure|a number of treasure|a treasure token for each)/,
  ),
);
