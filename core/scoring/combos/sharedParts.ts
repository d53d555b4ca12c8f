import {hasType} from '../../cards/card';
import {allOf, anyOf, type CardTest, not, says} from '../says';
import {part} from './comboRule';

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
export const tapsForAnyColor = part(
  'Selvala, Heart of the Wilds; Bloom Tender; Faeburrow Elder; Sanctum Weaver',
  addsGrowingMana,
  says(' color', /x mana (?:of any one color|in any combination of colors)|mana of that color/),
  isCreature,
);
export const isUnlimited = not(says('only once'));
export const blinksForMana = part(
  'Deadeye Navigator; Emiel the Blessed; Eldrazi Displacer',
  says('then return', /(?:^|\n)(?:\{[^t]\})+: exile another target creature[^.]*, then return/),
);
export const untapsAllOnEntering = part(
  'Village Bell-Ringer',
  says('untap', /when ~ enters, (?:untap all (?:other )?creatures|creatures [^\n]*\. untap them)/),
  isPlainCreature,
);
const makesCopy = says(
  "token that's a copy of target",
  /copy of target (?:(?:artifact or )?creature|permanent)(?: you control)?[.,]/,
);
export const spellThatClones = part(
  'Twinflame; Heat Shimmer; Molten Duplication; Saw in Half',
  makesCopy,
  isSpell,
);
export const copiesCreature = part(
  'Spark Double; Clever Impersonator; Phyrexian Metamorph',
  anyOf(
    allOf(makesCopy, isSpell),
    says('enter as a copy of', /copy of (?:any|a|another) (?:artifact or )?(?:creature|nonland)/),
  ),
);
export const copiesArrivals = part(
  'Molten Echoes; Flameshadow Conjuring',
  says(
    'nontoken',
    /whenever (?:a|another) nontoken (?:creature|dragon) you control[^,]* enters, [^\n]*token that's a copy/,
  ),
);
export const grantsMyriad = part(
  'Blade of Selves',
  says('myriad', /(?:creatures? (?:you control )?(?:has|have)|gains haste and) myriad/),
);
export const hoardsTreasure = part(
  'Old Gnawbone; Ancient Copper Dragon; The Reaver Cleaver',
  says(
    'treasure token',
    /deals combat damage to a player[^\n]* create (?:that many treasure|a number of treasure|a treasure token for each)/,
  ),
);
