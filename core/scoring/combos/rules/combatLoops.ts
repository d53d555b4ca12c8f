import {anyOf, says} from '../../says';
import {aided, family, named, unaided} from '../comboRule';
import {hoardsTreasure, isCreature, tapsForAnyColor} from '../sharedParts';

const addsCombat = family(
  says(
    'additional combat',
    /whenever (?![^\n]*(?:you may pay|first combat phase))[^\n]*(?:attacks?|combat damage|die)\b[^\n]*untap[^\n]*additional combat/,
  ),
  isCreature,
).and('Combat Celebrant');
const addsCombatOnHit = named('Port Razer');
const addsCombatOnce = family(
  says(
    'additional combat',
    /untap (?:all|each) (?:modified )?creatures? you control[^\n]*additional combat[^\n]*only once/,
  ),
  isCreature,
).and('Aurelia, the Warleader; Port Razer');
export const copiesEachCombat = family(
  says(
    'at the beginning of combat on your turn',
    /on your turn, create [^.]*(?:a copy|copies) of (?:equipped|another target|target) creature[^\n]*haste/,
  ),
);
export const copiesAsAttacker = family(says("attacking token that's a copy of", /copy of (?!~)/));
const blinksInCombat = family(
  says(
    'exile',
    /whenever [^,]*(?:attacks|combat damage to a player), exile [^.]*target [^.]*(?:creature|permanent)s? you (?:own|control), then return/,
  ),
).and('Sword of Hearth and Home');
const buysCombat = family(
  says(
    'additional combat',
    /(?:(?:^|\n)(?:\{[^t]\})+:|you may pay (?:\{[^e]\})+\. if you do,) untap all[^\n]*additional combat/,
  ),
);
const paysForCombat = family(
  anyOf(
    says(
      'untap all lands you control',
      /(?:attacks|combat damage)[^.]*untap all lands you control/,
    ),
    says('firebending ', /firebending [x4-9]/),
  ),
).and("Savage Ventmaw; Druids' Repository; Grand Warlord Radha; Klauth, Unrivaled Ancient");
const givesCreaturesMana = family(
  anyOf(
    says('"{t}: add', /creatures you control (?:have|gain) [^.]*"\{t\}: add/),
    says('still lands', /(?:all lands|lands you control) (?:are|become) \d/),
  ),
).and('Neheb, the Eternal');
const breedsEachCombat = family(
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
    'Breath of Fury',
    breedsEachCombat,
    'Each combat makes the token that pays for the next one.',
  ),
];
