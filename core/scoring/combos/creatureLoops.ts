import {hasType} from '../../cards/card';
import {allOf, type CardTest, says} from '../says';
import {aided, part, unaided} from './comboRule';

const isCreature: CardTest = card => hasType(card, 'Creature');
const isSpell: CardTest = card => hasType(card, 'Instant') || hasType(card, 'Sorcery');
const isPlainCreature: CardTest = card => isCreature(card) && !hasType(card, 'Legendary');

const tapsToCopy = part(
  'Kiki-Jiki, Mirror Breaker; Splinter Twin',
  says(
    "{t}: create a token that's a copy of",
    /(?:^|"|\n)\{t\}: create a token that's a copy of (?:~|(?:another )?target (?:nonlegendary )?creature)[^\n]*haste/,
  ),
);
const untapsOnEntering = part(
  'Zealous Conscripts; Pestermite; Deceiver Exarch; Village Bell-Ringer; Coercive Recruiter',
  allOf(
    isPlainCreature,
    says(
      'untap',
      /when ~ enters, [^\n]*untap (?:(?:another |up to one )?target (?:artifact or )?(?:creature|permanent)|all (?:other )?creatures|that permanent)/,
    ),
  ),
);
const blinksOnEntering = part(
  'Felidar Guardian; Restoration Angel',
  allOf(
    isPlainCreature,
    says(
      'then return',
      /when ~ enters, (?:you may )?exile [^.]*target [^.]*(?:creature|permanent) you control, then return/,
    ),
  ),
);
const copiesSpellOnEntering = part(
  'Dualcaster Mage; Naru Meha, Master Wizard',
  allOf(isCreature, says('when ~ enters, copy target instant or sorcery')),
);
const spellThatClones = part(
  'Twinflame; Heat Shimmer; Molten Duplication; Saw in Half',
  allOf(
    isSpell,
    says("token that's a copy of", /copy of target (?:artifact or )?creature(?: you control)?[.,]/),
  ),
);
const spellThatBlinks = part("Ghostly Flicker; Illusionist's Stratagem; Displace; Essence Flux");
const auraThatReanimates = part('Animate Dead; Dance of the Dead; Necromancy');
const breedsOnCounters = part(
  'Scurry Oak; Herd Baloth; Basking Broodscale',
  says(
    '+1/+1 counters are put on ~',
    /counters are put on ~, (?:you may )?create [^.]*creature token/,
  ),
);
const countersOnArrival = part(
  "Ivy Lane Denizen; Rosie Cotton of South Lane; Cathars' Crusade",
  says(
    'enters, put a +1/+1 counter on',
    /whenever (?:a|another) (?:green )?creature you control enters, put a \+1\/\+1 counter on (?:target|each) creature/,
  ),
);
const tapsForToken = part(
  'Krenko, Mob Boss; Presence of Gond; Elemental Mastery; Squirrel Nest; Imperious Perfect',
  allOf(isCreature, says('{t}: create', /(?:^|\n)\{t\}: create [^.]*creature token/)),
);
const addsCombat = part(
  'Godo, Bandit Warlord; Combat Celebrant; Aurelia, the Warleader; Port Razer',
);
const paysForCombat = part(
  "Sword of Feast and Famine; Bear Umbra; Nature's Will; Savage Ventmaw; Old Gnawbone; Neheb, the Eternal; Druids' Repository; Grand Warlord Radha; Klauth, Unrivaled Ancient; Ancient Copper Dragon; Selvala, Heart of the Wilds; Bloom Tender; Faeburrow Elder",
  says('untap all lands you control', /(?:attacks|combat damage)[^.]*untap all lands you control/),
);

/** Combos that make endless creatures, combats or turns. */
export const CREATURE_LOOPS = [
  unaided(tapsToCopy, untapsOnEntering, 'Each hasty copy untaps the copier: endless attackers.'),
  unaided(
    'Kiki-Jiki, Mirror Breaker',
    blinksOnEntering,
    'Each hasty copy blinks Kiki-Jiki, which comes back untapped: endless attackers.',
  ),
  unaided(
    tapsToCopy,
    'Combat Celebrant; Fear of Missing Out',
    'Each copy brings another combat and untaps the copier.',
  ),
  aided(tapsToCopy, 'Intruder Alarm', 'The copier is ready again after every copy.'),
  unaided('Saheeli Rai', 'Felidar Guardian', 'Each hasty Cat resets Saheeli, who makes another.'),
  unaided(
    copiesSpellOnEntering,
    spellThatClones,
    'The copied spell copies the creature, which copies the spell: endless tokens.',
  ),
  aided(
    copiesSpellOnEntering,
    spellThatBlinks,
    'The copied spell blinks the creature, which copies the spell again.',
  ),
  unaided(
    "Worldgorger Dragon; Abdel Adrian, Gorion's Ward",
    auraThatReanimates,
    'The creature exiles the Aura that raised it, dies and returns, over and over.',
  ),
  unaided(
    breedsOnCounters,
    countersOnArrival,
    'Each token adds a counter, and each counter makes a token.',
  ),
  aided(
    'Basking Broodscale',
    'Blade of the Bloodchief; Sadistic Glee; Mazirek, Kraul Death Priest; Necrosynthesis',
    'Each Spawn that dies adds a counter, which makes a Spawn: endless mana.',
  ),
  aided('Intruder Alarm', tapsForToken, 'Each token untaps the creature that made it.'),
  unaided(
    'Presence of Gond; Elemental Mastery; Splinter Twin',
    'Midnight Guard; Sunstrike Legionnaire',
    'Each token untaps the creature that made it.',
  ),
  unaided('Earthcraft', 'Squirrel Nest', 'Each Squirrel untaps the land that makes the next one.'),
  aided(
    'Sliver Queen',
    "Mana Echoes; Ashnod's Altar; Basal Sliver",
    'Each Sliver pays for the next one.',
  ),
  aided(
    'The Locust God',
    'Sage of the Falls; Kindred Discovery',
    'Each Insect draws a card, and each card makes an Insect.',
  ),
  aided(
    'Polyraptor',
    'Marauding Raptor; Forerunner of the Empire; Warstorm Surge',
    'Each Polyraptor is damaged as it arrives, and makes another.',
  ),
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
    'Acererak the Archlich',
    'Rooftop Storm; Aluren; Omniscience',
    'Cast Acererak for free again and again, draining the table through the dungeon.',
  ),
  aided(
    'Enduring Scalelord; Felidar Guardian',
    'Spark Double; Clever Impersonator',
    'The creature and its copy trigger each other without end.',
  ),
  aided(
    'Sharuum the Hegemon',
    'Phyrexian Metamorph; Sculpting Steel',
    'The two Sharuums return each other without end.',
  ),
  unaided(
    'Helm of the Host',
    addsCombat,
    'Each combat makes a copy that brings another combat.',
    5,
  ),
  unaided(
    'Rionya, Fire Dancer',
    'Combat Celebrant; Port Razer; Bloodthirster; Scourge of the Throne; Fear of Missing Out',
    'Each combat makes a copy that brings another combat.',
  ),
  aided('Aggravated Assault', paysForCombat, 'Each attack pays for another combat.'),
  aided(
    'Najeela, the Blade-Blossom',
    "Derevi, Empyrial Tactician; Druids' Repository; Nature's Will; Sword of Feast and Famine; Bear Umbra; Grim Hireling; Professional Face-Breaker",
    'Each attack pays for another combat.',
  ),
  aided(
    'Breath of Fury',
    'Loyal Apprentice; Legion Warboss; Goblin Rabblemaster; Siege-Gang Lieutenant',
    'Each combat makes the token that pays for the next one.',
  ),
  unaided(
    'Time Sieve',
    'Tivit, Seller of Secrets; Thopter Assembly',
    'Five new artifacts every turn buy every turn from now on.',
  ),
  aided(
    'Sage of Hours',
    'Ezuri, Claw of Progress; Vorel of the Hull Clade',
    'Five counters every turn buy every turn from now on.',
  ),
  aided(
    'Panoptic Mirror',
    'Time Warp; Temporal Manipulation; Capture of Jingzhou; Time Stretch; Walk the Aeons',
    'The Mirror casts an extra turn in every upkeep.',
  ),
  aided(
    'Wanderwine Prophets',
    'Deeproot Pilgrimage',
    'Each attack makes the Merfolk that buys another turn.',
  ),
  aided(
    'Hellkite Charger',
    "Bear Umbra; Sword of Feast and Famine; Nature's Will; Old Gnawbone",
    'Each attack pays for another combat.',
  ),
  unaided(
    'Marrow-Gnawer',
    'Thornbite Staff',
    'Each sacrifice untaps Marrow-Gnawer, who makes more Rats.',
  ),
  aided(
    'Lightning Runner',
    'Satya, Aetherflux Genius; Stone Idol Generator; Aetherwind Basker',
    'Each attack makes the energy for another combat.',
  ),
  aided(
    "Magistrate's Scepter",
    'Vorel of the Hull Clade; Viral Drake',
    'Three counters every turn buy every turn from now on.',
  ),
  aided(
    'Ondu Spiritdancer',
    'Secret Arcade; Enchanted Evening',
    'Each Spiritdancer is an enchantment, so it is copied as it arrives.',
  ),
  aided(
    'Flourishing Defenses',
    'Blowfly Infestation; High Perfect Morcant',
    'Each -1/-1 counter makes a token, which leads to another counter.',
  ),
  aided(
    'Ratadrabik of Urborg',
    'Boromir, Warden of the Tower',
    'The Ring makes each copy legendary, so it dies and returns without end.',
  ),
  aided(
    'Astral Dragon',
    "Cursed Mirror; Machine God's Effigy; Parallel Lives; Dance of Many",
    'The Dragon copies something that makes more Dragons.',
  ),
  aided('Goblin Sharpshooter', 'Splinter Twin', 'Each copy shoots, dies and untaps the rest.'),
  aided(
    'Timestream Navigator',
    'Helm of the Host; Kiki-Jiki, Mirror Breaker',
    'A fresh copy takes an extra turn, every turn.',
  ),
  aided(
    'Medomai the Ageless',
    'Ilharg, the Raze-Boar',
    'Medomai enters already attacking, so it connects in extra turns too.',
  ),
  aided(
    'Kodama of the East Tree',
    'Meloku the Clouded Mirror',
    'Each Illusion puts back the land that paid for it.',
  ),
];
