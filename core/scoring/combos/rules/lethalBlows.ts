import {anyOf, not, says} from '../../says';
import {aided, family, named, unaided} from '../comboRule';
import {grantsMyriad, hoardsTreasure, isSpell} from '../sharedParts';

const takesHalf = says(' half ', /(?:player|opponent|they) loses? half/);
const halvesLifeOutright = family(takesHalf, not(says('combat damage')));
const halvesLife = family(
  anyOf(takesHalf, says('life total becomes', /target (?:player|opponent)'s life total becomes/)),
).and('Peer into the Abyss; Heartless Hidetsugu; Tree of Perdition');
const doublesLifeLoss = family(
  says(
    'lost this turn',
    /opponent loses life equal to the (?:amount of )?life (?:they|that player)/,
  ),
).and('Bloodletter of Aclazotz');
const punishesDraws = family(
  says(
    'draws a card',
    /(?:opponent|player) draws a card, (?:~ deals \d|(?:they|that player) loses?)/,
  ),
).and('Orcish Bowmasters; Psychosis Crawler');
const multipliesDamage = family(
  says(
    ' that damage',
    /a (?:red )?source(?: you control)? would deal (?:noncombat )?damage to (?:an opponent|enchanted player|a permanent or player)[^.]*(?:double|triple) that damage/,
  ),
);
const grantsInfect = family(says('infect', /creature [^.]*(?:has|gains) infect/));
const hitsWholeTable = family(
  says(
    'it deals that much damage to each other opponent',
    /whenever (?:~|enchanted creature) deals/,
  ),
).and('Heartless Hidetsugu');
const hugePower = family(
  says('are each equal to your life total', /~'s power and toughness are/),
).and('Jumbo Cactuar; Body of Research');
const throwsCreature = family(
  says(
    "sacrificed creature's power",
    /(?:loses life|damage) equal to the sacrificed creature's power/,
  ),
).and("Chandra's Ignition");
const gainsLifeByPower = family(
  says(' life equal to', /gains? life equal to (?:its|that creature's|target creature's) power/),
  isSpell,
);
const doublesLife = family(says('double ', /double [^.]*life total/));
const drainsAsMuch = family(says('you gain life, target opponent loses that much'));
const paysAnyLife = family(says(' life: ', /(?:^|\n)pay \d life: (?![^\n]*only once)/));
const animatesAllLands = family(says('all lands ', /all lands (?:are|become) \d/));
const shrinksAndDrains = named('Massacre Wurm');
const winsWithTreasure = family(
  says('you win the game', /or more (?:treasures|artifacts with the same name)[^.]*you win/),
);
const drainsOnAnyDeath = family(
  says('creature dies, ', /(?:a|another) creature dies, (?:target|each) (?:player|opponent) loses/),
);

/** Combos that end or lock the game in one go, without a loop. */
export const LETHAL_BLOWS = [
  unaided(doublesLifeLoss, halvesLifeOutright, 'Half a life total, lost twice, is all of it.'),
  aided(doublesLifeLoss, halvesLife, 'Half a life total, lost twice, is all of it.'),
  aided(
    'Peer into the Abyss',
    punishesDraws,
    'Half a library of draws costs more life than anyone has.',
  ),
  aided(
    'Heartless Hidetsugu',
    multipliesDamage,
    'Half of each life total, doubled, finishes the table.',
  ),
  aided(hitsWholeTable, grantsInfect, 'One hit poisons every opponent at once.'),
  aided('Blightsteel Colossus', grantsMyriad, 'One Colossus attacks each opponent.'),
  aided(hugePower, throwsCreature, 'The creature is big enough to kill when it is thrown.'),
  aided(hugePower, "Mayael's Aria", 'The creature is big enough to win at your next upkeep.'),
  unaided('Jumbo Cactuar', gainsLifeByPower, 'One attack is worth ten thousand life.'),
  unaided(doublesLife, drainsAsMuch, 'Doubling your life drains an opponent of as much.'),
  unaided('Near-Death Experience', paysAnyLife, 'Pay down to exactly 1 life, and win.'),
  aided('Greven, Predator Captain', paysAnyLife, 'Life paid makes Greven lethal in one hit.'),
  aided(winsWithTreasure, hoardsTreasure, 'One attack makes enough Treasures to win.'),
  unaided('Tombstone Stairwell', drainsOnAnyDeath, 'A horde of Zombies dies in every turn.'),
  unaided(
    animatesAllLands,
    shrinksAndDrains,
    'Opposing lands become creatures and die, and each costs life.',
  ),
];
