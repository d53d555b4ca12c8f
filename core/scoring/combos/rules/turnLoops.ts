import {canChainTurns} from '../../brackets/extraTurns';
import {not, says} from '../../says';
import {aided, family, unaided} from '../comboRule';
import {grantsMyriad, hoardsTreasure, isA, isSpell} from '../sharedParts';
import {copiesAsAttacker, copiesEachCombat} from './combatLoops';
import {paysToCopy} from './copyLoops';
import {emptiesLibrary} from './libraryCombos';

const turnSpell = family(says('extra turn'), isSpell, canChainTurns);
const turnSpellThatStays = family(
  says('extra turn'),
  isSpell,
  canChainTurns,
  not(says('~', /exile ~|shuffle/)),
);
const turnSpellThatReturns = family(says('extra turn', /shuffle (?:it|~) into/), isSpell);
const recastsEveryTurn = family(
  says(
    'from your graveyard to your hand',
    /(?:beginning of your \w+(?: step)?,|whenever ~ (?:attacks|deals [^,]*),|\{t\}:) (?:you may )?return (?:target|an) (?:instant or sorcery )?card (?:at random )?from your graveyard to your hand/,
  ),
).and('Soulfire Grand Master');
const tutorsEveryTurn = family(
  says(
    'library for a card',
    /(?:\{t\}|boast — [^:]*): [^.]*search(?:es)? (?:your|their) library for a card(?:,| and)/,
  ),
  not(isA('Land')),
).and('Hermit Druid');
const makesArtifactsEveryTurn = family(
  says(
    ' token',
    /whenever a (?:\w+ )?\w+ you control (?:with haste )?(?:attacks|deals combat damage to a player), [^.]*create a (?:tapped )?(?:treasure|clue|food|blood) token/,
  ),
).and('Tivit, Seller of Secrets; Thopter Assembly');
const addsCountersEveryTurn = family(
  says(
    '+1/+1 counters on',
    /beginning of (?:combat on your turn|your end step), put (?:x|a number of) \+1\/\+1 counters on (?:each|another target|(?:up to one )?(?:other )?target) creature/,
  ),
).and('Vorel of the Hull Clade');
const proliferatesEveryTurn = family(
  says('}: proliferate', /(?:^|\n)(?:\{[^t]\})+: proliferate/),
).and('Vorel of the Hull Clade');
const copiesEveryUpkeep = family(
  says("your upkeep, create a token that's a copy of enchanted creature"),
).and('Kiki-Jiki, Mirror Breaker; Progenitor Mimic');

const recastsInstant = family(
  says('copy the exiled card', /exile an instant card from your hand/),
  not(says('mana value 2 or less')),
);
const turnInstant = family(says('extra turn'), isA('Instant'), canChainTurns);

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
];
