import {hasType} from '../../cards/card';
import {allOf, type CardTest, says} from '../says';
import {loops, part, wins} from './comboRule';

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
      /when ~ enters, [^\n]*untap (?:(?:another |up to one )?target (?:artifact or )?(?:creature|permanent)|all (?:other )?creatures|that (?:creature|permanent))/,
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
  "Sword of Feast and Famine; Bear Umbra; Nature's Will; Savage Ventmaw; Old Gnawbone; Neheb, the Eternal; Druids' Repository; Grand Warlord Radha; Klauth, Unrivaled Ancient; Ancient Copper Dragon",
  says('untap all lands you control', /(?:attacks|combat damage)[^.]*untap all lands you control/),
);

/** Combos that make endless creatures, combats or turns. */
export const CREATURE_LOOPS = [
  wins(tapsToCopy, untapsOnEntering, 'Each hasty copy untaps the copier: endless attackers.'),
  wins(
    'Kiki-Jiki, Mirror Breaker',
    blinksOnEntering,
    'Each hasty copy blinks Kiki-Jiki, which comes back untapped: endless attackers.',
  ),
  wins(
    tapsToCopy,
    'Combat Celebrant; Fear of Missing Out',
    'Each copy brings another combat and untaps the copier.',
  ),
  loops(
    tapsToCopy,
    'Intruder Alarm; Thornbite Staff; Conspicuous Snoop',
    'The copier is ready again after every copy.',
  ),
  wins('Saheeli Rai', 'Felidar Guardian', 'Each hasty Cat resets Saheeli, who makes another.'),
  wins(
    copiesSpellOnEntering,
    spellThatClones,
    'The copied spell copies the creature, which copies the spell: endless tokens.',
  ),
  loops(
    copiesSpellOnEntering,
    spellThatBlinks,
    'The copied spell blinks the creature, which copies the spell again.',
  ),
  loops(
    "Worldgorger Dragon; Abdel Adrian, Gorion's Ward; Leonin Relic-Warder",
    auraThatReanimates,
    'The creature exiles the Aura that raised it, dies and returns, over and over.',
  ),
  loops(
    breedsOnCounters,
    countersOnArrival,
    'Each token adds a counter, and each counter makes a token.',
  ),
  loops(
    'Basking Broodscale',
    'Blade of the Bloodchief; Sadistic Glee; Mazirek, Kraul Death Priest; Necrosynthesis',
    'Each Spawn that dies adds a counter, which makes a Spawn: endless mana.',
  ),
  loops('Intruder Alarm', tapsForToken, 'Each token untaps the creature that made it.'),
  wins(
    'Presence of Gond; Elemental Mastery; Splinter Twin',
    'Midnight Guard; Sunstrike Legionnaire',
    'Each token untaps the creature that made it.',
  ),
  wins('Earthcraft', 'Squirrel Nest', 'Each Squirrel untaps the land that makes the next one.'),
  loops(
    'Krenko, Mob Boss; Marrow-Gnawer',
    'Thornbite Staff',
    'Every death untaps the leader, who makes more creatures.',
  ),
  loops(
    'Sliver Queen',
    "Mana Echoes; Ashnod's Altar; Basal Sliver",
    'Each Sliver pays for the next one.',
  ),
  loops(
    'The Locust God',
    'Sage of the Falls; Kindred Discovery',
    'Each Insect draws a card, and each card makes an Insect.',
  ),
  loops(
    'Polyraptor',
    'Marauding Raptor; Forerunner of the Empire; Warstorm Surge',
    'Each Polyraptor is damaged as it arrives, and makes another.',
  ),
  loops(
    'Chatterfang, Squirrel General',
    'Pitiless Plunderer',
    'Sacrificed Squirrels come back with Treasures that pay for the next round.',
  ),
  loops(
    'Peregrin Took',
    'Experimental Confectioner; Nuka-Cola Vending Machine',
    'Three Foods draw a card and replace themselves.',
  ),
  loops(
    'Gravecrawler',
    'Phyrexian Altar; Warren Soultrader',
    'Sacrificing Gravecrawler pays for casting it again.',
  ),
  wins(
    'Acererak the Archlich',
    'Rooftop Storm; Aluren; Omniscience',
    'Cast Acererak for free again and again, draining the table through the dungeon.',
  ),
  loops(
    'Nim Deathmantle',
    "Ashnod's Altar",
    'A creature that brings tokens pays for its own return.',
  ),
  loops(
    'Enduring Scalelord; Felidar Guardian',
    'Spark Double; Clever Impersonator',
    'The creature and its copy trigger each other without end.',
  ),
  loops(
    'Sharuum the Hegemon',
    'Phyrexian Metamorph; Sculpting Steel',
    'The two Sharuums return each other without end.',
  ),
  loops(
    'Springheart Nantuko',
    'Lotus Cobra; Tireless Provisioner; Dryad Arbor',
    'Each land pays for a copy that brings another landfall.',
  ),
  wins('Helm of the Host', addsCombat, 'Each combat makes a copy that brings another combat.', 5),
  wins(
    'Rionya, Fire Dancer',
    'Combat Celebrant; Port Razer; Bloodthirster; Scourge of the Throne; Fear of Missing Out',
    'Each combat makes a copy that brings another combat.',
  ),
  loops(
    'Aggravated Assault; Hellkite Charger',
    paysForCombat,
    'Each attack pays for another combat.',
  ),
  loops(
    'Najeela, the Blade-Blossom',
    "Derevi, Empyrial Tactician; Druids' Repository; Nature's Will; Sword of Feast and Famine; Bear Umbra; Grim Hireling; Professional Face-Breaker",
    'Each attack pays for another combat.',
  ),
  loops(
    'Breath of Fury',
    'Loyal Apprentice; Legion Warboss; Goblin Rabblemaster; Siege-Gang Lieutenant',
    'Each combat makes the token that pays for the next one.',
  ),
  wins(
    'Time Sieve',
    'Tivit, Seller of Secrets; Thopter Assembly',
    'Five new artifacts every turn buy every turn from now on.',
  ),
  loops(
    'Sage of Hours',
    'Ezuri, Claw of Progress; Vorel of the Hull Clade; Simic Ascendancy',
    'Five counters every turn buy every turn from now on.',
  ),
  loops(
    'Panoptic Mirror',
    'Time Warp; Temporal Manipulation; Capture of Jingzhou; Time Stretch; Walk the Aeons',
    'The Mirror casts an extra turn in every upkeep.',
  ),
  loops(
    'Wanderwine Prophets',
    'Deeproot Pilgrimage',
    'Each attack makes the Merfolk that buys another turn.',
  ),
];
