import {hasType} from '../../cards/card';
import {allOf, says} from '../says';
import {aided, part, unaided} from './comboRule';

const tapsForPlenty = part(
  'Priest of Titania; Selvala, Heart of the Wilds; Bloom Tender; Faeburrow Elder; Marwyn, the Nurturer; Elvish Archdruid',
  allOf(
    card => hasType(card, 'Creature'),
    says('{t}: add', /(?:^|\n)\{t\}: add (?:\{.\} for each|x mana|an amount of)/),
  ),
);
const untapsForMana = part('Umbral Mantle; Staff of Domination; Sword of the Paruns');
const untapsLandsOnEntering = part(
  'Peregrine Drake; Palinchron; Great Whale',
  says('lands', /when ~ enters, untap up to (?:five|six|seven) lands/),
);
const castFromExile = part(
  'Squee, the Immortal; Eternal Scourge; Misthollow Griffin',
  allOf(
    card => hasType(card, 'Creature'),
    says('you may cast ~ from', /you may cast ~ from (?:your graveyard or from )?exile\./),
  ),
);
const multipliesMana = part(
  'Nyxbloom Ancient; Mana Reflection',
  says('if you tap a permanent for mana, it produces'),
);

/** Combos that make endless mana or spells. */
export const MANA_LOOPS = [
  aided(
    'Isochron Scepter',
    'Dramatic Reversal',
    'Each cast untaps the Scepter and the rocks that pay for it: endless mana.',
  ),
  unaided(
    'Food Chain',
    castFromExile,
    'Exile it and cast it again at a profit: endless mana for creatures.',
  ),
  aided(
    'Food Chain',
    'Prossh, Skyraider of Kher; Etali, Primal Conqueror; The First Sliver',
    'The commander brings enough creatures to pay for its next casting.',
  ),
  unaided(
    'Basalt Monolith',
    'Rings of Brighthearth; Forsaken Monument; Kinnan, Bonder Prodigy',
    'The Monolith makes more than it costs to untap: endless colourless mana.',
  ),
  unaided(
    'Basalt Monolith; Grim Monolith',
    'Power Artifact; Zirda, the Dawnwaker',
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
    tapsForPlenty,
    untapsForMana,
    'The creature taps for more than it costs to untap: endless mana.',
  ),
  aided(
    "Freed from the Real; Pemmin's Aura",
    'Bloom Tender; Faeburrow Elder; Sanctum Weaver; Selvala, Heart of the Wilds; Incubation Druid; Kydele, Chosen of Kruphix; Zaxara, the Exemplary; Axebane Guardian; Gyre Engineer',
    'One blue mana untaps a creature that makes several: endless mana.',
  ),
  aided(
    'Deadeye Navigator; Emiel the Blessed; Eldrazi Displacer',
    untapsLandsOnEntering,
    'Each blink untaps more lands than it costs: endless mana.',
  ),
  aided(
    'Palinchron',
    'High Tide; Phantasmal Image; Caged Sun; Extraplanar Lens; Gauntlet of Power',
    'Palinchron untaps more mana than it takes to bounce and recast.',
  ),
  unaided(
    'Auriok Salvagers',
    "Lion's Eye Diamond",
    'The Diamond makes three mana and returns for two: endless mana.',
  ),
  unaided(
    'Grand Architect',
    'Pili-Pala',
    'Pili-Pala taps for two and untaps for two, making a mana each time.',
  ),
  aided(
    'Ashaya, Soul of the Wild',
    'Quirion Ranger; Scryb Ranger; Argothian Elder; Ley Weaver',
    'A creature that is also a land can untap or bounce itself without end.',
  ),
  aided(
    'Argothian Elder; Ley Weaver',
    'Maze of Ith; Wirewood Lodge',
    'The creature and the land untap each other, with a land to spare.',
  ),
  aided(
    'Reiterate',
    "Jeska's Will; Mana Geyser; Turnabout",
    'Each copy of the ritual pays for the next, with buyback.',
  ),
  aided(
    'Magda, Brazen Outlaw',
    'Clock of Omens',
    'An artifact Dwarf taps and untaps itself for endless Treasures.',
  ),
  aided(
    'Stella Lee, Wild Card',
    'Twisted Fealty; Cerulean Wisps',
    'Stella copies the spell that untaps her, as often as you like.',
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
  aided(
    'Aphetto Alchemist; Seeker of Skybreak',
    "Illusionist's Bracers; Mesmeric Orb",
    'It untaps itself without end, with an effect each time.',
  ),
  unaided(
    'Famished Paladin; Lurking Roper',
    "Resplendent Mentor; Sorcerer's Wand",
    'Each point of life gained untaps it to gain another.',
  ),
  aided(
    'Animar, Soul of Elements',
    'Ancestral Statue',
    'The Statue is free and bounces itself, so Animar grows without end.',
  ),
  unaided(
    'Sprout Swarm',
    'Witherbloom, the Balancer; Intruder Alarm',
    'Each Saproling pays for the next casting, with buyback.',
  ),
  aided(
    'Storm-Kiln Artist',
    'Haze of Rage',
    'The storm copies make the Treasures that buy it back.',
  ),
  aided(
    'Axebane Guardian; Faeburrow Elder',
    'High Alert',
    'The creature taps for more than it costs to untap: endless mana.',
  ),
  aided(
    'Birgi, God of Storytelling; Runaway Steam-Kin',
    'Grinning Ignus',
    'The Ignus returns to hand for the mana that recasts it.',
  ),
  aided(
    'Zacama, Primal Calamity',
    'Temur Sabertooth; Sanctum of Eternity',
    'Zacama untaps the lands that bounce and recast it.',
  ),
  aided(
    'Metalworker',
    'Staff of Domination; Voltaic Construct; Umbral Mantle',
    'A hand of artifacts makes more mana than it costs to untap.',
  ),
  aided(
    'Tidespout Tyrant',
    'Sol Ring; Mana Vault; Grim Monolith',
    'Each cheap artifact cast bounces the last one, at a profit.',
  ),
];
