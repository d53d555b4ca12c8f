import {canChainTurns} from '../../brackets/extraTurns';
import {not, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {grantsMyriad, hoardsTreasure, isA, isSpell} from '../sharedParts';
import {copiesAsAttacker, copiesEachCombat} from './combatLoops';
import {paysToCopy} from './copyLoops';
import {emptiesLibrary} from './libraryCombos';

const turnSpell = part(
  'Time Warp; Temporal Manipulation',
  says('extra turn'),
  isSpell,
  canChainTurns,
);
const turnSpellThatStays = part(
  'Time Warp; Temporal Manipulation; Capture of Jingzhou',
  says('extra turn'),
  isSpell,
  canChainTurns,
  not(says('~', /exile ~|shuffle/)),
);
const turnSpellThatReturns = part(
  'Nexus of Fate',
  says('extra turn', /shuffle (?:it|~) into/),
  isSpell,
);
const recastsEveryTurn = part(
  'Soulfire Grand Master',
  says(
    'from your graveyard to your hand',
    /(?:beginning of your \w+(?: step)?,|whenever ~ (?:attacks|deals [^,]*),|\{t\}:) (?:you may )?return (?:target|an) (?:instant or sorcery )?card (?:at random )?from your graveyard to your hand/,
  ),
);
const tutorsEveryTurn = part(
  'Planar Portal; Hermit Druid',
  says(
    'library for a card',
    /(?:\{t\}|boast — [^:]*): [^.]*search(?:es)? (?:your|their) library for a card(?:,| and)/,
  ),
  not(isA('Land')),
);
const makesArtifactsEveryTurn = part(
  'Tivit, Seller of Secrets; Thopter Assembly',
  says(
    ' token',
    /whenever a (?:\w+ )?\w+ you control (?:with haste )?(?:attacks|deals combat damage to a player), [^.]*create a (?:tapped )?(?:treasure|clue|food|blood) token/,
  ),
);
const addsCountersEveryTurn = part(
  'Ezuri, Claw of Progress; Vorel of the Hull Clade',
  says(
    '+1/+1 counters on',
    /beginning of (?:combat on your turn|your end step), put (?:x|a number of) \+1\/\+1 counters on (?:each|another target|(?:up to one )?(?:other )?target) creature/,
  ),
);
const proliferatesEveryTurn = part(
  'Vorel of the Hull Clade; Viral Drake',
  says('}: proliferate', /(?:^|\n)(?:\{[^t]\})+: proliferate/),
);
const copiesEveryUpkeep = part(
  'Kiki-Jiki, Mirror Breaker; Progenitor Mimic',
  says("your upkeep, create a token that's a copy of enchanted creature"),
);

const recastsInstant = part(
  'Spellbinder',
  says('copy the exiled card', /exile an instant card from your hand/),
  not(says('mana value 2 or less')),
);
const turnInstant = part('Nexus of Fate', says('extra turn'), isA('Instant'), canChainTurns);

const ARTIFACTS = 'Five new artifacts every turn buy every turn from now on.';
const COPY = 'A fresh copy takes an extra turn, every turn.';
const REDRAW = 'The spell shuffles itself back, and you find it again every turn.';

/** Combos that take every turn. However late they come, they count as chained turns. */
export const TURN_LOOPS = [
  aided('Panoptic Mirror', turnSpell, 'The Mirror casts an extra turn in every upkeep.'),
  aided(recastsInstant, turnInstant, 'A copy of the spell is cast in every turn that it buys.'),
  aided(recastsEveryTurn, turnSpellThatStays, 'The spell comes back in every turn that it buys.'),
  aided(tutorsEveryTurn, turnSpellThatReturns, REDRAW),
  aided(emptiesLibrary, turnSpellThatReturns, REDRAW),
  unaided('Time Sieve', makesArtifactsEveryTurn, ARTIFACTS),
  aided('Time Sieve', hoardsTreasure, ARTIFACTS),
  aided('Time Sieve', grantsMyriad, ARTIFACTS),
  aided(
    'Sage of Hours',
    addsCountersEveryTurn,
    'Five counters every turn buy every turn from now on.',
  ),
  aided(
    "Magistrate's Scepter",
    proliferatesEveryTurn,
    'Three counters every turn buy every turn from now on.',
  ),
  aided('Timestream Navigator', copiesEachCombat, COPY),
  aided('Timestream Navigator', paysToCopy, COPY),
  aided('Timestream Navigator', copiesEveryUpkeep, COPY),
  aided(
    'Medomai the Ageless',
    copiesAsAttacker,
    'Each copy enters attacking, so it connects in extra turns too.',
  ),
  aided(
    'Medomai the Ageless',
    'Ilharg, the Raze-Boar',
    'Medomai enters already attacking, so it connects in extra turns too.',
  ),
  aided(
    'Wanderwine Prophets',
    'Deeproot Pilgrimage',
    'Each attack makes the Merfolk that buys another turn.',
  ),
];
