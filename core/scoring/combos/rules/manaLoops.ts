import {anyOf, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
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

const tapsForPlenty = part(
  'Priest of Titania; Marwyn, the Nurturer; Elvish Archdruid; Metalworker',
  addsGrowingMana,
  isCreature,
);
const tapsForItsPower = part(
  'Marwyn, the Nurturer',
  says("~'s power", /\{t\}: add [^.]*~'s power/),
  addsGrowingMana,
);
const tapsAnyColorForItsPower = part(
  'Kami of Whispered Hopes',
  says("mana of any one color, where x is ~'s power"),
  addsGrowingMana,
);
const untapsForGeneric = part(
  'Umbral Mantle; Staff of Domination; Sword of the Paruns',
  says(
    '}: untap ',
    /(?:^|\n)\{[1-9]\}: untap (?:enchanted|target) creature|creature has "\{\d\}: untap ~/,
  ),
  isUnlimited,
);
const untapsForAnyMana = part(
  'Umbral Mantle; Staff of Domination; Sword of the Paruns; Freed from the Real',
  says(
    'untap ',
    /(?:^|\n)(?:\{[^tqe]\})+: (?:untap (?:enchanted|equipped|target) creature|target creature[^.]*\. untap that)|creature has "(?:\{[^t]\})+: untap ~/,
  ),
  isUnlimited,
);
const untapsForOne = part(
  "Freed from the Real; Pemmin's Aura",
  says('{u}: untap enchanted', /(?:^|\n)\{u\}: untap/),
);
const tapsForTwo = part(
  'Incubation Druid; Zaxara, the Exemplary; Gyre Engineer',
  says(
    '{t}: ',
    /(?:^|\n|— )\{t\}: (?:add (?:two mana|three mana|\{.\}\{u\})(?![^\n]*only to cast)|untap (?:two|up to \w+) target lands)/,
  ),
  isCreature,
);
const tapsForThree = part(
  'Gyre Sage; Incubation Druid; Viridian Joiner',
  says('{t}: add', /(?:^|\n)\{t\}: add (?:\{.\}\{.\}\{.\}\.|three mana)(?![^\n]*only to cast)/),
  isCreature,
);
const boostsCreatureMana = part(
  'Nyxbloom Ancient',
  anyOf(
    says('if you tap a permanent for mana, it produces'),
    says('whenever you tap a creature for mana, add'),
  ),
);
const multipliesMana = part(
  'Nyxbloom Ancient; Mana Reflection',
  says('if you tap a permanent for mana, it produces'),
);
const doublesLandMana = part(
  "High Tide; Caged Sun; Extraplanar Lens; Gauntlet of Power; Mirari's Wake; Phantasmal Image",
  says(
    'a land for mana',
    /whenever (?:you|a player) taps? a land for mana, (?:that player )?adds? /,
  ),
);
const artifactForPlenty = part('Nyx Lotus; Metalworker', addsGrowingMana, isA('Artifact'));
const untapsArtifact = part(
  'Filigree Sages',
  says('}: untap target artifact', /(?:^|\n)(?:\{[^t]\})+: untap target artifact/),
);
const landForPlenty = part("Gaea's Cradle; Nykthos, Shrine to Nyx", addsGrowingMana, isA('Land'));
const untapsLand = part(
  'Wakeroot Elemental',
  says('}: untap target land', /(?:^|\n|— )(?:\{[^t]\})+: untap target land/),
);
const untapsLandsOnEntering = part(
  'Peregrine Drake; Palinchron; Great Whale',
  says('when ~ enters, untap up to', /untap up to (?:five|six|seven) lands/),
);
const untapsLandsByTapping = part(
  'Argothian Elder; Ley Weaver',
  says('{t}: untap ', /\{t\}: untap (?:two|up to \w+) target lands/),
  isCreature,
);
const cheapensAbilities = part(
  'Power Artifact; Zirda, the Dawnwaker',
  says(
    'less to activate',
    /abilities (?:of artifacts you control|you activate that aren't mana abilities) cost/,
  ),
);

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
    'Basalt Monolith',
    'Rings of Brighthearth; Forsaken Monument; Kinnan, Bonder Prodigy',
    'The Monolith makes more than it costs to untap: endless colourless mana.',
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
  unaided(
    'Devoted Druid',
    "Vizier of Remedies; Swift Reconfiguration; Luxior, Giada's Gift; Machine God's Effigy; Hazel's Brewmaster; Quillspike",
    'The Druid untaps without ever dying of its counters.',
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
  aided('Emiel the Blessed', 'Workhorse', 'Each blink brings back the mana for the next.'),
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
  unaided(
    'Grand Architect',
    'Pili-Pala',
    'Pili-Pala taps for two and untaps for two, making a mana each time.',
  ),
  aided(
    'Ashaya, Soul of the Wild',
    'Quirion Ranger; Scryb Ranger',
    'A creature that is also a land can bounce itself without end.',
  ),
  aided(
    untapsLandsByTapping,
    'Maze of Ith; Wirewood Lodge; Ashaya, Soul of the Wild',
    'The creature is untapped in turn, with a land to spare.',
  ),
  aided(
    'Magda, Brazen Outlaw',
    'Clock of Omens',
    'An artifact Dwarf taps and untaps itself for endless Treasures.',
  ),
  unaided(
    'Vivi Ornitier',
    'Quicksilver Elemental',
    "The Elemental takes Vivi's mana ability afresh each time: endless mana.",
  ),
  aided(
    'The Chain Veil',
    'Teferi, Temporal Archmage',
    'Teferi untaps the Veil and the mana for it, and goes again.',
  ),
];
