import {anyOf, not, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {grantsMyriad, hoardsTreasure, isSpell} from '../sharedParts';

const takesHalf = says(' half ', /(?:player|opponent|they) loses? half/);
const halvesLifeOutright = part('Blood Tribute', takesHalf, not(says('combat damage')));
const halvesLife = part(
  'Peer into the Abyss; Quietus Spike; Heartless Hidetsugu; Tree of Perdition',
  anyOf(takesHalf, says('life total becomes', /target (?:player|opponent)'s life total becomes/)),
);
const doublesLifeLoss = part(
  'Bloodletter of Aclazotz; Wound Reflection; Archfiend of Despair',
  says(
    'lost this turn',
    /opponent loses life equal to the (?:amount of )?life (?:they|that player)/,
  ),
);
const punishesDraws = part(
  'Underworld Dreams; Sheoldred, the Apocalypse; Orcish Bowmasters; Psychosis Crawler',
  says(
    'draws a card',
    /(?:opponent|player) draws a card, (?:~ deals \d|(?:they|that player) loses?)/,
  ),
);
const multipliesDamage = part(
  'Furnace of Rath; Dictate of the Twin Gods; Fiery Emancipation; Solphim, Mayhem Dominus',
  says(
    ' that damage',
    /a (?:red )?source(?: you control)? would deal (?:noncombat )?damage to (?:an opponent|enchanted player|a permanent or player)[^.]*(?:double|triple) that damage/,
  ),
);
const grantsInfect = part(
  'Grafted Exoskeleton',
  says('infect', /creature [^.]*(?:has|gains) infect/),
);
const hitsWholeTable = part(
  'Heartless Hidetsugu; Hydra Omnivore',
  says(
    'it deals that much damage to each other opponent',
    /whenever (?:~|enchanted creature) deals/,
  ),
);
const hugePower = part(
  'Serra Avatar; Jumbo Cactuar; Body of Research',
  says('are each equal to your life total', /~'s power and toughness are/),
);
const throwsCreature = part(
  "Jarad, Golgari Lich Lord; Chandra's Ignition; Fling",
  says(
    "sacrificed creature's power",
    /(?:loses life|damage) equal to the sacrificed creature's power/,
  ),
);
const gainsLifeByPower = part(
  'Swords to Plowshares',
  says(' life equal to', /gains? life equal to (?:its|that creature's|target creature's) power/),
  isSpell,
);
const doublesLife = part('Beacon of Immortality', says('double ', /double [^.]*life total/));
const drainsAsMuch = part('Sanguine Bond', says('you gain life, target opponent loses that much'));
const paysAnyLife = part(
  'Necropotence; Wall of Blood',
  says(' life: ', /(?:^|\n)pay \d life: (?![^\n]*only once)/),
);
const animatesAllLands = part('Living Plane', says('all lands ', /all lands (?:are|become) \d/));
const shrinksAndDrains = part(
  'Massacre Wurm',
  says(
    'creatures your opponents control get -',
    /control get -\d\/-[1-9][^]*dies, that player loses/,
  ),
);
const winsWithTreasure = part(
  'Revel in Riches; Mechanized Production',
  says('you win the game', /or more (?:treasures|artifacts with the same name)[^.]*you win/),
);
const drainsOnAnyDeath = part(
  'Blood Artist',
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
  aided(
    'Blightsteel Colossus',
    "Chandra's Ignition",
    'One Colossus poisons every opponent at once.',
  ),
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
  unaided(
    'Karn, the Great Creator',
    'Mycosynth Lattice',
    'Opposing lands become artifacts that cannot be tapped for mana.',
  ),
  aided(
    "Vraska, Betrayal's Sting",
    "Vorinclex, Monstrous Raider; Innkeeper's Talent",
    'Vraska arrives ready to give a player all the poison they can take.',
  ),
  aided(
    'Dragon Tempest; Scourge of Valkas',
    'Ancient Gold Dragon',
    'A flock of Dragons arrives at once, and each deals damage for all of them.',
  ),
  unaided(
    'Rionya, Fire Dancer',
    'Terror of the Peaks',
    'A few spells make enough Terrors to burn out the table as they arrive.',
  ),
  unaided(
    'Tree of Perdition',
    'Triskaidekaphobia',
    'Set a player to 13 life, which loses them the game.',
  ),
  unaided(
    'Phage the Untouchable',
    'Fractured Identity',
    'Every opponent gets a Phage that they did not cast, and loses.',
  ),
];
