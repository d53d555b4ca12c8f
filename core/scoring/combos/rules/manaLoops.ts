import {anyOf, says} from '../../says';
import {aided, family, unaided} from '../comboRule';
import {
  addsGrowingMana,
  blinksForMana,
  isA,
  copiesArrivals,
  isCreature,
  isUnlimited,
  tapsForAnyColor,
  untapsAllOnEntering,
} from '../sharedParts';

const tapsForPlenty = family(addsGrowingMana, isCreature).and('Metalworker');
const tapsForItsPower = family(says("~'s power", /\{t\}: add [^.]*~'s power/), addsGrowingMana);
const tapsAnyColorForItsPower = family(
  says("mana of any one color, where x is ~'s power"),
  addsGrowingMana,
);
const untapsForGeneric = family(
  says(
    '}: untap ',
    /(?:^|\n)\{[1-9]\}: untap (?:enchanted|target) creature|creature has "\{\d\}: untap ~/,
  ),
  isUnlimited,
).and('Umbral Mantle; Staff of Domination; Sword of the Paruns');
const untapsForAnyMana = family(
  says(
    'untap ',
    /(?:^|\n)(?:\{[^tqe]\})+: (?:untap (?:enchanted|equipped|target) creature|target creature[^.]*\. untap that)|creature has "(?:\{[^t]\})+: untap ~/,
  ),
  isUnlimited,
).and('Umbral Mantle; Staff of Domination; Sword of the Paruns');
const untapsForOne = family(says('{u}: untap enchanted', /(?:^|\n)\{u\}: untap/));
const tapsForTwo = family(
  says(
    '{t}: ',
    /(?:^|\n|— )\{t\}: (?:add (?:two mana|three mana|\{.\}\{u\})(?![^\n]*only to cast)|untap (?:two|up to \w+) target lands)/,
  ),
  isCreature,
).and('Incubation Druid');
const tapsForThree = family(
  says('{t}: add', /(?:^|\n)\{t\}: add (?:\{.\}\{.\}\{.\}\.|three mana)(?![^\n]*only to cast)/),
  isCreature,
).and('Gyre Sage; Incubation Druid; Viridian Joiner');
const boostsCreatureMana = family(
  anyOf(
    says('if you tap a permanent for mana, it produces'),
    says('whenever you tap a creature for mana, add'),
  ),
);
const multipliesMana = family(says('if you tap a permanent for mana, it produces'));
const doublesLandMana = family(
  says(
    'a land for mana',
    /whenever (?:you|a player) taps? a land for mana, (?:that player )?adds? /,
  ),
).and('High Tide; Caged Sun; Extraplanar Lens; Gauntlet of Power; Phantasmal Image');
const artifactForPlenty = family(addsGrowingMana, isA('Artifact')).and('Metalworker');
const untapsArtifact = family(
  says('}: untap target artifact', /(?:^|\n)(?:\{[^t]\})+: untap target artifact/),
);
const landForPlenty = family(addsGrowingMana, isA('Land'));
const untapsLand = family(
  says('}: untap target land', /(?:^|\n|— )(?:\{[^t]\})+: untap target land/),
);
const untapsLandsOnEntering = family(
  says('when ~ enters, untap up to', /untap up to (?:five|six|seven) lands/),
);
const untapsLandsByTapping = family(
  says('{t}: untap ', /\{t\}: untap (?:two|up to \w+) target lands/),
  isCreature,
);
const cheapensAbilities = family(
  says(
    'less to activate',
    /abilities (?:of artifacts you control|you activate that aren't mana abilities) cost/,
  ),
).and('Power Artifact');

const GROWN = 'Once it has grown, it taps for more than it costs to untap.';
const PROFIT = 'It taps for more than it costs to untap: endless mana.';

/** Combos that make endless mana by untapping. */
export const MANA_LOOPS = [
  unaided(tapsForItsPower, untapsForGeneric, GROWN),
  unaided(tapsAnyColorForItsPower, untapsForAnyMana, GROWN),
  aided(tapsForPlenty, untapsForGeneric, PROFIT),
  aided(tapsForAnyColor, untapsForAnyMana, PROFIT),
  aided(tapsForTwo, untapsForOne, PROFIT),
  aided(boostsCreatureMana, untapsForOne, 'A mana creature taps for more than it costs to untap.'),
  aided(artifactForPlenty, untapsArtifact, PROFIT),
  aided(landForPlenty, untapsLand, PROFIT),
  aided(
    tapsForThree,
    'Umbral Mantle',
    'The creature taps for what it costs to untap, and grows without end.',
  ),
  unaided(
    'Basalt Monolith; Grim Monolith',
    cheapensAbilities,
    'The Monolith untaps for less than it makes: endless colourless mana.',
  ),
  unaided(
    'Basalt Monolith; Grim Monolith; Palinchron',
    multipliesMana,
    'It makes more mana than it takes to use again.',
  ),
  aided(
    blinksForMana,
    untapsLandsOnEntering,
    'Each blink untaps more lands than it costs: endless mana.',
  ),
  aided(
    blinksForMana,
    untapsAllOnEntering,
    'Each blink untaps the creatures that pay for the next.',
  ),
  aided(
    'Palinchron',
    doublesLandMana,
    'Palinchron untaps more mana than it takes to bounce and recast.',
  ),
  aided(
    'Palinchron',
    copiesArrivals,
    'Each copy untaps the lands that bounce and recast Palinchron.',
  ),
  aided(
    untapsLandsByTapping,
    'Maze of Ith; Wirewood Lodge; Ashaya, Soul of the Wild',
    'The creature is untapped in turn, with a land to spare.',
  ),
];
