import {anyOf, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {hoardsTreasure, isCreature, tapsForAnyColor} from '../sharedParts';

const addsCombat = part(
  'Godo, Bandit Warlord; Combat Celebrant; Aurelia, the Warleader; Port Razer',
  says(
    'additional combat',
    /whenever (?![^\n]*(?:you may pay|first combat phase))[^\n]*(?:attacks?|combat damage|die)\b[^\n]*untap[^\n]*additional combat/,
  ),
  isCreature,
);
const addsCombatOnHit = part(
  'Port Razer',
  says(
    'additional combat',
    /whenever ~ deals combat damage[^\n]*untap (?:all|each) creature[^\n]*additional combat/,
  ),
);
const addsCombatOnce = part(
  'Aurelia, the Warleader; Port Razer',
  says(
    'additional combat',
    /untap (?:all|each) (?:modified )?creatures? you control[^\n]*additional combat[^\n]*only once/,
  ),
  isCreature,
);
export const copiesEachCombat = part(
  'Helm of the Host; Rionya, Fire Dancer',
  says(
    'at the beginning of combat on your turn',
    /on your turn, create [^.]*(?:a copy|copies) of (?:equipped|another target|target) creature[^\n]*haste/,
  ),
);
export const copiesAsAttacker = part(
  'Delina, Wild Mage',
  says("attacking token that's a copy of", /copy of (?!~)/),
);
const blinksInCombat = part(
  'Sword of Hearth and Home; Brago, King Eternal',
  says(
    'exile',
    /whenever [^,]*(?:attacks|combat damage to a player), exile [^.]*target [^.]*(?:creature|permanent)s? you (?:own|control), then return/,
  ),
);
const buysCombat = part(
  'Aggravated Assault; Hellkite Charger; Najeela, the Blade-Blossom',
  says(
    'additional combat',
    /(?:(?:^|\n)(?:\{[^t]\})+:|you may pay (?:\{[^e]\})+\. if you do,) untap all[^\n]*additional combat/,
  ),
);
const paysForCombat = part(
  "Sword of Feast and Famine; Bear Umbra; Nature's Will; Savage Ventmaw; Druids' Repository; Grand Warlord Radha; Klauth, Unrivaled Ancient",
  anyOf(
    says(
      'untap all lands you control',
      /(?:attacks|combat damage)[^.]*untap all lands you control/,
    ),
    says('firebending ', /firebending [x4-9]/),
  ),
);
const givesCreaturesMana = part(
  'Cryptolith Rite; Neheb, the Eternal',
  anyOf(
    says('"{t}: add', /creatures you control (?:have|gain) [^.]*"\{t\}: add/),
    says('still lands', /(?:all lands|lands you control) (?:are|become) \d/),
  ),
);
const breedsEachCombat = part(
  'Loyal Apprentice; Legion Warboss; Goblin Rabblemaster; Helm of the Host',
  says(
    'at the beginning of combat on your turn',
    /on your turn, [^.]*create [^.]*token[^\n]*haste/,
  ),
);

const PAYS = 'Each attack pays for another combat.';
const COPIES = 'Each combat makes a copy that brings another combat.';

/** Combos that take endless combats. */
export const COMBAT_LOOPS = [
  unaided(copiesEachCombat, addsCombat, COPIES),
  aided(copiesAsAttacker, addsCombatOnHit, COPIES),
  aided(
    blinksInCombat,
    addsCombatOnce,
    'Blinked, it is a new creature that brings another combat.',
  ),
  aided(buysCombat, paysForCombat, PAYS),
  aided(buysCombat, hoardsTreasure, PAYS),
  aided('Aggravated Assault', tapsForAnyColor, 'Each combat untaps the mana for the next.'),
  aided('Aggravated Assault', givesCreaturesMana, 'Each combat brings the mana for the next.'),
  aided(
    'Najeela, the Blade-Blossom',
    'Bloom Tender; Faeburrow Elder; Derevi, Empyrial Tactician; Grim Hireling; Professional Face-Breaker',
    PAYS,
  ),
  aided(
    'Breath of Fury',
    breedsEachCombat,
    'Each combat makes the token that pays for the next one.',
  ),
  aided(
    'Lightning Runner',
    'Satya, Aetherflux Genius; Stone Idol Generator; Aetherwind Basker',
    'Each attack makes the energy for another combat.',
  ),
];
