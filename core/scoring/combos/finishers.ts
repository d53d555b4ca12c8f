import {hasType} from '../../cards/card';
import {allOf, says} from '../says';
import {aided, part, unaided} from './comboRule';

const winsOnEmptyLibrary = part(
  "Thassa's Oracle; Laboratory Maniac; Jace, Wielder of Mysteries",
  says(
    'you win the game',
    /library has no cards in it, you win|number of cards in your library, you win/,
  ),
);
const drainsOnLifeGain = part(
  'Sanguine Bond; Vito, Thorn of the Dusk Rose; Marauding Blight-Priest',
  says('whenever you gain life', /whenever you gain life, (?:target|each) opponent loses/),
);
const gainsOnLifeLoss = part(
  'Exquisite Blood; Bloodthirsty Conqueror',
  says('whenever an opponent loses life, you gain that much'),
);
const pingsOnDraw = part(
  'Niv-Mizzet, Parun; Niv-Mizzet, the Firemind',
  allOf(
    card => hasType(card, 'Creature'),
    says(
      'whenever you draw a card, ~ deals',
      /card, ~ deals \d damage to (?:any|each opp|target opp)/,
    ),
  ),
);
const drawsOnDamage = part(
  'Curiosity; Ophidian Eye; Tandem Lookout; Keen Sense; Niv-Mizzet, Visionary',
  says('deals damage to an opponent', /enchanted creature deals damage to an opponent, [^.]*draw/),
);
const millsHalf = part(
  'Maddening Cacophony; Traumatize; Cut Your Losses',
  says('mills half', /(?:player|opponent) mills half/),
);
const halvesLife = part(
  'Peer into the Abyss; Blood Tribute; Quietus Spike',
  says(' half ', /(?:that|target|each|defending) (?:player|opponent) loses half|they lose half/),
);
const doublesLifeLoss = part(
  'Bloodletter of Aclazotz; Wound Reflection; Archfiend of Despair',
  says('each opponent loses life equal to the life', /life (?:they|that player) lost this turn/),
);
const punishesDraws = part(
  'Underworld Dreams; Sheoldred, the Apocalypse; Orcish Bowmasters; Psychosis Crawler',
  says(
    'whenever an opponent draws a card',
    /draws a card, (?:~ deals \d|(?:they|that player) loses?)/,
  ),
);
const exilesTheirGraveyard = part(
  'Rest in Peace; Leyline of the Void; Dauthi Voidwalker',
  says(
    'from anywhere',
    /a card (?:or token )?would be put into (?:an opponent's|a) graveyard from/,
  ),
);
const multipliesDamage = part(
  'Furnace of Rath; Dictate of the Twin Gods; Fiery Emancipation; Solphim, Mayhem Dominus',
  says(
    ' that damage',
    /a (?:red )?source(?: you control)? would deal (?:noncombat )?damage to (?:an opponent|a permanent or player)[^.]*(?:double|triple) that damage/,
  ),
);
const paysOffCopies = part(
  'Witherbloom Apprentice; Professor Onyx; Ral, Storm Conduit; Sedgemoor Witch; Storm-Kiln Artist',
  says('cast or copy an instant or sorcery', /spell, (?:each opponent loses|~ deals|create)/),
);
const countersOnLifeGain = part(
  'Heliod, Sun-Crowned; Archangel of Thune',
  says(
    'whenever you gain life, put a +1/+1 counter on',
    /gain life, put a \+1\/\+1 counter on (?:target|each) creature/,
  ),
);
const hugePower = part('Jumbo Cactuar');
const flingsAtTable = part(
  "Jarad, Golgari Lich Lord; Chandra's Ignition",
  says('each opponent loses', /each opponent loses life equal to the sacrificed creature's power/),
);

/** Combos that win, drain or lock the table. */
export const FINISHERS = [
  unaided(
    winsOnEmptyLibrary,
    'Demonic Consultation; Tainted Pact; Leveler; Thought Lash; Divining Witch',
    'Exile your whole library, then win for having none.',
  ),
  aided(
    winsOnEmptyLibrary,
    'Hermit Druid; Paradigm Shift; Inverter of Truth; Mirror of Fate; Doomsday; Enter the Infinite',
    'Get rid of your library, then win for having none.',
  ),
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
  aided(
    'Glint-Horn Buccaneer; Brallin, Skyshark Rider',
    drawsOnDamage,
    'Each discard hurts the table and draws more cards to discard.',
  ),
  unaided(
    'Malcolm, Keen-Eyed Navigator',
    'Glint-Horn Buccaneer',
    'Each discard makes the Treasures that pay for the next, until the table is dead.',
    2,
  ),
  unaided(
    countersOnLifeGain,
    'Spike Feeder',
    'Each counter spent on life comes straight back: endless life.',
  ),
  unaided(
    'Heliod, Sun-Crowned',
    'Walking Ballista; Triskelion',
    'With lifelink, each shot earns back its counter: endless damage.',
    2,
  ),
  unaided(
    'Mikaeus, the Unhallowed',
    'Triskelion',
    'It shoots the table, then itself, and undying reloads it: endless damage.',
  ),
  aided(
    'Mindcrank',
    'Bloodchief Ascension; Duskmantle Guildmage',
    'Lost life mills cards, and milled cards cost life.',
  ),
  unaided(
    "Painter's Servant",
    'Grindstone',
    'Every card shares a colour, so one activation mills a whole library.',
    3,
  ),
  aided(
    'Helm of Obedience',
    exilesTheirGraveyard,
    'No card reaches the graveyard, so the Helm exiles a whole library.',
  ),
  unaided(
    'Bruvac the Grandiloquent; Fraying Sanity',
    millsHalf,
    'Half a library, milled twice, is all of it.',
  ),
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
  unaided(
    'Chain of Smog',
    paysOffCopies,
    'Copy the Chain at yourself for as many triggers as you like.',
  ),
  unaided(
    'Ad Nauseam',
    "Angel's Grace; Phyrexian Unlife",
    'You cannot lose to the life paid, so you draw your whole deck.',
  ),
  aided(
    'Approach of the Second Sun',
    "Narset's Reversal; Reprieve; Remand; Mystical Tutor; Demonic Tutor; Vampiric Tutor",
    'Get the Approach straight back and cast it again to win.',
  ),
  aided("Maze's End", 'Scapeshift; Reshape the Earth', 'Fetch every Gate at once, and win.'),
  unaided(
    'Karn, the Great Creator',
    'Mycosynth Lattice',
    'Opposing lands become artifacts that cannot be tapped for mana.',
  ),
  unaided(
    'Queza, Augur of Agonies; Sheoldred, the Apocalypse',
    "Drogskol Reaver; Lich's Mastery; Marina Vendrell's Grimoire",
    'Each card gains life, and each gain draws a card.',
  ),
  aided(
    'All Will Be One',
    'The Red Terror; Quest for Pure Flame; War Elemental',
    'Counters deal damage, and damage adds counters.',
  ),
  aided(
    'Ob Nixilis, Captive Kingpin',
    'All Will Be One',
    'Each point of damage adds a counter, which deals a point of damage.',
  ),
  unaided(
    'Guilty Conscience',
    'Stuffy Doll; Brash Taunter; Phyrexian Vindicator',
    'The creature and the Aura pass damage back and forth for ever.',
  ),
  aided(
    'Shalai and Hallar',
    'The Red Terror; Heliod, Sun-Crowned; War Elemental',
    'Counters deal damage, and damage adds counters.',
  ),
  aided(
    'The Gitrog Monster',
    'Dakmor Salvage',
    'With a way to discard, dredge and draw through your whole deck.',
  ),
  unaided(
    'Cephalid Illusionist',
    'Shuko; Nomads en-Kor; Lightning Greaves',
    'Target it for free until your whole library is in the graveyard.',
  ),
  unaided(
    'Basalt Monolith',
    'Mesmeric Orb',
    'The Monolith untaps itself until your library is in the graveyard.',
  ),
  unaided(hugePower, flingsAtTable, 'One attack makes it big enough to throw at the whole table.'),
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
  aided(
    'Body of Knowledge',
    pingsOnDraw,
    'Each draw damages the Body, and the damage draws a card.',
  ),
];
