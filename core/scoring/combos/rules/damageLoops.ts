import {anyOf, says} from '../../says';
import {aided, family, named, unaided} from '../comboRule';
import {isCreature, isUnlimited} from '../sharedParts';

const drainsOnLifeGain = family(
  says('whenever you gain life', /you gain life(?: this turn)?, (?:target|each) opponent loses/),
);
const gainsOnLifeLoss = family(says('whenever an opponent loses life, you gain that much'));
const pingsOnDraw = family(
  says(
    'whenever you draw a card',
    /card, (?:~ deals \d damage to (?:any|each opp|target opp)|each opponent loses)/,
  ),
  says('damage'),
  isCreature,
);
const pingsOnDiscard = family(
  says('whenever you discard', /you discard [^,]*, [^.]*~ deals [^.]*damage to each opponent/),
  isCreature,
).and('Brallin, Skyshark Rider');
const drawsOnDamage = family(
  anyOf(
    says(
      'deals damage to an opponent',
      /(?:enchanted creature|"whenever ~) deals damage to an opponent, [^.]*draw/,
    ),
    says('whenever an opponent loses life', /loses life[^.]*, you draw/),
  ),
).and('Niv-Mizzet, Visionary');
const drawsWhenDamaged = family(says('is dealt damage, ', /~ is dealt damage, [^.]*draw/));
const gainsOnDraw = family(
  says('draw', /whenever (?:you draw|enchanted player draws) a card, [^.]*you gain \d life/),
);
const drawsOnLifeGain = family(
  says('gain life, draw', /you (?:would )?gain life, draw/),
  isUnlimited,
);
const countersOnLifeGain = family(
  says(
    'whenever you gain life',
    /gain life, (?:put a \+1\/\+1 counter on (?:target|each) creature|choose [^.]*\. put a \+1)|"whenever you gain life, put/,
  ),
);
const shootsCounters = family(
  says('remove a +1/+1 counter from ~: it deals', /(?:^|\n)remove a \+1/),
);
const turnsCountersToDamage = says(
  'deals that much damage',
  /counters (?:are put )?on a [^,]*, ~ deals that much damage/,
);
const pingsOnCounters = family(turnsCountersToDamage);
const creatureThatPingsOnCounters = family(turnsCountersToDamage, isCreature);
const countersOnDamage = family(
  says(
    'damage',
    /whenever (?:an opponent is dealt|a (?:red )?source you control deals) damage[^.]* put [^.]*counters? on ~/,
  ),
).and('Ob Nixilis, Captive Kingpin');
const countersOnDraw = family(says('whenever you draw a card, put a +1/+1 counter on target'));
const drawsOnCounters = family(
  says(' put on ~, ', /\+1\/\+1 counters? (?:is|are) put on ~, (?:you may )?draw/),
  isUnlimited,
);
const reflectsDamage = family(
  says(
    'is dealt damage, ',
    /whenever (?!equipped|enchanted)[^,]* is dealt damage, (?:it|~) deals (?:that much|\d) damage/,
  ),
).and('Phyrexian Vindicator');
const grantsReflection = named('Blazing Sunsteel');
const takesYourDamage = family(says('all damage that would be dealt to you', /is dealt to/));
const untapsOnLifeGain = family(says('whenever you gain life, untap ~'));
const grantsTapForLife = family(
  says(
    '"{t}: ',
    /(?:has|have) "\{t\}: (?:you gain \d life|~ deals \d damage to (?:any|target player))/,
  ),
);

/** Combos in which damage, life, cards and counters feed each other. */
export const DAMAGE_LOOPS = [
  aided(
    drainsOnLifeGain,
    gainsOnLifeLoss,
    'Any life gained or lost starts a drain that ends when every opponent is dead.',
  ),
  unaided('Aetherflux Reservoir', gainsOnLifeLoss, 'Each 50-life shot pays for the next one.'),
  unaided(
    pingsOnDraw,
    drawsOnDamage,
    'Each card drawn deals damage, and each point of damage draws a card.',
  ),
  aided(pingsOnDraw, drawsWhenDamaged, 'Each draw damages the creature, which draws a card.'),
  aided(
    pingsOnDiscard,
    drawsOnDamage,
    'Each discard hurts the table and draws more cards to discard.',
  ),
  unaided(gainsOnDraw, drawsOnLifeGain, 'Each card gains life, and each gain draws a card.'),
  unaided(
    countersOnDraw,
    drawsOnCounters,
    'Each card drawn adds a counter, and each counter draws a card.',
  ),
  unaided(
    countersOnLifeGain,
    'Spike Feeder',
    'Each counter spent on life comes straight back: endless life.',
  ),
  unaided(
    'Heliod, Sun-Crowned',
    shootsCounters,
    'With lifelink, each shot earns back its counter: endless damage.',
    2,
  ),
  aided(countersOnLifeGain, shootsCounters, 'Given lifelink, each shot earns back its counter.'),
  aided(
    countersOnLifeGain,
    creatureThatPingsOnCounters,
    'Given lifelink, counters deal damage that adds counters.',
  ),
  aided(pingsOnCounters, countersOnDamage, 'Counters deal damage, and damage adds counters.'),
  unaided(
    'Guilty Conscience',
    reflectsDamage,
    'The creature and the Aura pass damage back and forth.',
  ),
  aided(
    grantsReflection,
    reflectsDamage,
    'If it survives, the creature damages itself and the table without end.',
  ),
  aided(
    'Dawnsire, Sunstar Dreadnought',
    reflectsDamage,
    'The creature passes 100 damage on to a player.',
  ),
  aided(
    takesYourDamage,
    'Arcbond; Coalhauler Swine',
    'Damage to you lands on the creature, which spreads it again.',
  ),
  aided(untapsOnLifeGain, grantsTapForLife, 'Each point of life gained untaps it to gain another.'),
];
