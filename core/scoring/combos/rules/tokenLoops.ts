import {anyOf, says} from '../../says';
import {aided, family, unaided} from '../comboRule';
import {blinksForMana, isCreature, isUnlimited} from '../sharedParts';

const breedsOnCounters = family(
  says(
    '+1/+1 counters are put on ~',
    /counters are put on ~, (?:you may )?create [^.]*creature token/,
  ),
  isUnlimited,
);
const countersOnArrival = family(
  says(
    'enters, put a +1/+1 counter on',
    /whenever (?:a|another) (?:green )?creature you control enters, put a \+1\/\+1 counter on (?:target|each) creature/,
  ),
).and('Rosie Cotton of South Lane');
const countersOnDeath = family(
  says(
    'put a +1/+1 counter on',
    /whenever (?:a|another) creature(?: you control)?(?: or [^,]*)? (?:dies|is put into a graveyard from the battlefield), put a \+1\/\+1 counter on (?:target|each|enchanted|equipped) creature/,
  ),
).and('Mazirek, Kraul Death Priest; Necrosynthesis');
const makesTokensAtWill = family(
  says(
    ': create',
    /(?:^|\n|")(?:\{.\})+(?:, \{t\})?(?:, sacrifice an?[^:]*)?: create [^.]*(?:creature token|a copy of)/,
  ),
  isCreature,
).and('Presence of Gond; Elemental Mastery; Shorikai, Genesis Engine');
const bouncesOnEntering = family(
  says(
    "to its owner's hand",
    /when ~ enters, return (?:a|target) (?:creature|nonland permanent)(?: you control)? to/,
  ),
  isCreature,
);
const grantsTapForToken = family(says('enchanted creature has "{t}: create'));
const untapsOnArrival = family(says('creature enters, untap ~'), isCreature);
const breedsOnDraw = family(
  says('whenever you draw a card', /you draw a card[^,]*, create [^.]*creature token/),
);
const drawsOnArrival = family(
  says(
    ' you control enter',
    /whenever (?:one or more tokens|an?(?:other)? (?:creature|token)) you control enters?, (?:you may )?draw/,
  ),
  isUnlimited,
).and('Sage of the Falls; Kindred Discovery');
const breedsWhenDamaged = family(
  says('is dealt damage, ', /whenever ~ is dealt damage, [^.]*create [^.]*token/),
);
const pingsOnArrival = family(
  says(
    'enters, ',
    /creature (?:you control )?enters, (?:it|~) deals damage equal to [^.]*power to any target/,
  ),
).and('Blasting Station');
const breedsOnEnchantment = family(
  says(
    'enchantment you control enters',
    /whenever (?:~ or another|an) enchantment you control enters[^,]*, create [^.]*creature token/,
  ),
);
const makesAllEnchantments = family(says('are enchantments in addition'));
const breedsOnOwnKind = family(
  says(
    'whenever ~ or another ',
    /whenever ~ or another (?!nontoken|creature|enchantment|artifact|legendary)\w+ you control enters, (?:you may )?create [^.]*creature token/,
  ),
);
const sharesCreatureTypes = family(
  anyOf(
    says('creatures you control are every creature type'),
    says('creatures you control are the chosen type'),
  ),
);
const breedsForGenericMana = family(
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
  aided(breedsForGenericMana, 'Mana Echoes', 'Each token pays for the next one.'),
  unaided(breedsOnDraw, drawsOnArrival, 'Each token draws a card, and each card makes a token.'),
  aided(breedsWhenDamaged, pingsOnArrival, 'Each token brings damage, which makes another token.'),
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
];
