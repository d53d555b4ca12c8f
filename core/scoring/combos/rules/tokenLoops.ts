import {anyOf, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {blinksForMana, isCreature, isUnlimited} from '../sharedParts';

const breedsOnCounters = part(
  'Scurry Oak; Herd Baloth; Basking Broodscale',
  says(
    '+1/+1 counters are put on ~',
    /counters are put on ~, (?:you may )?create [^.]*creature token/,
  ),
  isUnlimited,
);
const countersOnArrival = part(
  "Ivy Lane Denizen; Rosie Cotton of South Lane; Cathars' Crusade",
  says(
    'enters, put a +1/+1 counter on',
    /whenever (?:a|another) (?:green )?creature you control enters, put a \+1\/\+1 counter on (?:target|each) creature/,
  ),
);
const countersOnDeath = part(
  'Blade of the Bloodchief; Sadistic Glee; Mazirek, Kraul Death Priest; Necrosynthesis',
  says(
    'put a +1/+1 counter on',
    /whenever (?:a|another) creature(?: you control)?(?: or [^,]*)? (?:dies|is put into a graveyard from the battlefield), put a \+1\/\+1 counter on (?:target|each|enchanted|equipped) creature/,
  ),
);
const makesTokensAtWill = part(
  'Krenko, Mob Boss; Presence of Gond; Elemental Mastery; Imperious Perfect; Sliver Queen; Shorikai, Genesis Engine',
  says(
    ': create',
    /(?:^|\n|")(?:\{.\})+(?:, \{t\})?(?:, sacrifice an?[^:]*)?: create [^.]*(?:creature token|a copy of)/,
  ),
  isCreature,
);
const bouncesOnEntering = part(
  'Whitemane Lion; Shrieking Drake',
  says(
    "to its owner's hand",
    /when ~ enters, return (?:a|target) (?:creature|nonland permanent)(?: you control)? to/,
  ),
  isCreature,
);
const grantsTapForToken = part(
  'Presence of Gond; Elemental Mastery; Splinter Twin',
  says('enchanted creature has "{t}: create'),
);
const untapsOnArrival = part(
  'Midnight Guard; Sunstrike Legionnaire',
  says('creature enters, untap ~'),
  isCreature,
);
const breedsOnDraw = part(
  'The Locust God',
  says('whenever you draw a card', /you draw a card[^,]*, create [^.]*creature token/),
);
const drawsOnArrival = part(
  'Sage of the Falls; Kindred Discovery',
  says(
    ' you control enter',
    /whenever (?:one or more tokens|an?(?:other)? (?:creature|token)) you control enters?, (?:you may )?draw/,
  ),
  isUnlimited,
);
const breedsWhenDamaged = part(
  'Polyraptor',
  says('is dealt damage, ', /whenever ~ is dealt damage, [^.]*create [^.]*token/),
);
const pingsOnArrival = part(
  'Warstorm Surge; Blasting Station',
  says(
    'enters, ',
    /creature (?:you control )?enters, (?:it|~) deals damage equal to [^.]*power to any target/,
  ),
);
const breedsOnEnchantment = part(
  "Ajani's Chosen",
  says(
    'enchantment you control enters',
    /whenever (?:~ or another|an) enchantment you control enters[^,]*, create [^.]*creature token/,
  ),
);
const makesAllEnchantments = part('Enchanted Evening', says('are enchantments in addition'));
const breedsOnOwnKind = part(
  'Turntimber Ranger',
  says(
    'whenever ~ or another ',
    /whenever ~ or another (?!nontoken|creature|enchantment|artifact|legendary)\w+ you control enters, (?:you may )?create [^.]*creature token/,
  ),
);
const sharesCreatureTypes = part(
  'Maskwood Nexus; Arcane Adaptation',
  anyOf(
    says('creatures you control are every creature type'),
    says('creatures you control are the chosen type'),
  ),
);
const breedsForGenericMana = part(
  'Sliver Queen',
  says(': create', /(?:^|\n)\{[1-5]\}: create [^.]*creature token/),
);

/** Combos that make endless tokens, arrivals or deaths. */
export const TOKEN_LOOPS = [
  unaided(
    breedsOnCounters,
    countersOnArrival,
    'Each token adds a counter, and each counter makes a token.',
  ),
  unaided(
    'Basking Broodscale',
    countersOnDeath,
    'Each Spawn that dies adds a counter, which makes a Spawn: endless mana.',
    2,
  ),
  aided('Intruder Alarm', makesTokensAtWill, 'Each token untaps the creatures that make the next.'),
  aided(
    'Intruder Alarm',
    bouncesOnEntering,
    'Each arrival untaps the creatures that pay for the next.',
  ),
  aided(
    'Intruder Alarm',
    blinksForMana,
    'Each arrival untaps the creatures that pay for the next.',
  ),
  unaided(grantsTapForToken, untapsOnArrival, 'Each token untaps the creature that made it.'),
  unaided('Earthcraft', 'Squirrel Nest', 'Each Squirrel untaps the land that makes the next one.'),
  aided(breedsForGenericMana, 'Mana Echoes', 'Each token pays for the next one.'),
  aided('Sliver Queen', "Ashnod's Altar; Basal Sliver", 'Each Sliver pays for the next one.'),
  unaided(breedsOnDraw, drawsOnArrival, 'Each token draws a card, and each card makes a token.'),
  aided(breedsWhenDamaged, pingsOnArrival, 'Each token brings damage, which makes another token.'),
  aided(
    'Polyraptor',
    'Marauding Raptor; Forerunner of the Empire',
    'Each Polyraptor is damaged as it arrives, and makes another.',
  ),
  unaided(
    breedsOnEnchantment,
    makesAllEnchantments,
    'Each token is an enchantment, so it brings another.',
  ),
  aided(
    'Ondu Spiritdancer',
    makesAllEnchantments,
    'Each Spiritdancer is an enchantment, so it is copied as it arrives.',
  ),
  unaided(breedsOnOwnKind, sharesCreatureTypes, 'Each token has the type that brings another.'),
  aided(
    'Chatterfang, Squirrel General',
    'Pitiless Plunderer',
    'Sacrificed Squirrels come back with Treasures that pay for the next round.',
  ),
  aided(
    'Peregrin Took',
    'Experimental Confectioner; Nuka-Cola Vending Machine',
    'Three Foods draw a card and replace themselves.',
  ),
  aided(
    'Gravecrawler',
    'Phyrexian Altar; Warren Soultrader',
    'Sacrificing Gravecrawler pays for casting it again.',
  ),
  unaided(
    'Marrow-Gnawer',
    'Thornbite Staff',
    'Each sacrifice untaps Marrow-Gnawer, who makes more Rats.',
  ),
  aided(
    'Flourishing Defenses',
    'Blowfly Infestation; High Perfect Morcant',
    'Each -1/-1 counter makes a token, which leads to another counter.',
  ),
  aided(
    'Kodama of the East Tree',
    'Meloku the Clouded Mirror',
    'Each Illusion puts back the land that paid for it.',
  ),
];
