import {hasType} from '../../cards/card';
import {allOf, anyOf, says} from '../says';
import {loops, part, wins} from './comboRule';

const winsOnEmptyLibrary = part(
  "Thassa's Oracle; Laboratory Maniac; Jace, Wielder of Mysteries",
  says('you win the game', /library has no cards in it, you win|cards in your library, you win/),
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
  'Curiosity; Ophidian Eye; Tandem Lookout; Keen Sense; Snake Umbra; Niv-Mizzet, Visionary',
  says('deals damage to an opponent', /enchanted creature deals damage to an opponent, [^.]*draw/),
);
const millsHalf = part(
  'Maddening Cacophony; Traumatize; Cut Your Losses',
  says('mills half', /(?:player|opponent) mills half/),
);
const halvesLife = part(
  'Peer into the Abyss; Blood Tribute; Quietus Spike; Heartless Hidetsugu',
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
  says(' that damage', /a (?:red )?source[^.]* would deal [^.]*(?:double|triple) that damage/),
);
const paysOffCopies = part(
  'Witherbloom Apprentice; Professor Onyx; Ral, Storm Conduit; Sedgemoor Witch; Storm-Kiln Artist',
  says('cast or copy an instant or sorcery', /spell, (?:each opponent loses|~ deals|create)/),
);
const stopsOffTurnSpells = part(
  'Drannith Magistrate; Lavinia, Azorius Renegade; Teferi, Time Raveler',
  anyOf(says('each opponent can cast spells only any time they could cast a sorcery')),
);

/** Combos that win, drain or lock the table. */
export const FINISHERS = [
  wins(
    winsOnEmptyLibrary,
    'Demonic Consultation; Tainted Pact; Leveler; Thought Lash; Divining Witch',
    'Exile your whole library, then win for having none.',
  ),
  loops(
    winsOnEmptyLibrary,
    'Hermit Druid; Paradigm Shift; Inverter of Truth; Mirror of Fate; Doomsday; Enter the Infinite',
    'Get rid of your library, then win for having none.',
  ),
  loops(
    drainsOnLifeGain,
    gainsOnLifeLoss,
    'Any life gained or lost starts a drain that ends when every opponent is dead.',
  ),
  wins('Aetherflux Reservoir', gainsOnLifeLoss, 'Each 50-life shot pays for the next one.'),
  wins(
    pingsOnDraw,
    drawsOnDamage,
    'Each card drawn deals damage, and each point of damage draws a card.',
  ),
  loops(
    'Glint-Horn Buccaneer; Brallin, Skyshark Rider',
    drawsOnDamage,
    'Each discard hurts the table and draws more cards to discard.',
  ),
  wins(
    'Malcolm, Keen-Eyed Navigator',
    'Glint-Horn Buccaneer',
    'Each discard makes the Treasures that pay for the next, until the table is dead.',
    2,
  ),
  wins(
    'Heliod, Sun-Crowned; Archangel of Thune',
    'Spike Feeder',
    'Each counter spent on life comes straight back: endless life.',
  ),
  wins(
    'Heliod, Sun-Crowned',
    'Walking Ballista; Triskelion',
    'With lifelink, each shot earns back its counter: endless damage.',
    2,
  ),
  wins(
    'Mikaeus, the Unhallowed',
    'Triskelion',
    'It shoots the table, then itself, and undying reloads it: endless damage.',
  ),
  loops(
    'Mindcrank',
    'Bloodchief Ascension; Duskmantle Guildmage; Syr Konrad, the Grim',
    'Lost life mills cards, and milled cards cost life.',
  ),
  wins(
    "Painter's Servant",
    'Grindstone',
    'Every card shares a colour, so one activation mills a whole library.',
    3,
  ),
  wins(
    'Helm of Obedience',
    exilesTheirGraveyard,
    'No card reaches the graveyard, so the Helm exiles a whole library.',
    1,
  ),
  wins(
    'Bruvac the Grandiloquent; Fraying Sanity',
    millsHalf,
    'Half a library, milled twice, is all of it.',
  ),
  loops(doublesLifeLoss, halvesLife, 'Half a life total, lost twice, is all of it.'),
  loops(
    'Peer into the Abyss',
    punishesDraws,
    'Half a library of draws costs more life than anyone has.',
  ),
  loops(
    'Heartless Hidetsugu',
    multipliesDamage,
    'Half of each life total, doubled, finishes the table.',
  ),
  wins(
    'Chain of Smog',
    paysOffCopies,
    'Copy the Chain at yourself for as many triggers as you like.',
  ),
  wins(
    'Ad Nauseam',
    "Angel's Grace; Phyrexian Unlife",
    'You cannot lose to the life paid, so you draw your whole deck.',
  ),
  loops(
    'Approach of the Second Sun',
    "Narset's Reversal; Reprieve; Remand; Mystical Tutor; Demonic Tutor; Vampiric Tutor",
    'Get the Approach straight back and cast it again to win.',
  ),
  loops("Maze's End", 'Scapeshift; Reshape the Earth', 'Fetch every Gate at once, and win.'),
  wins(
    'Karn, the Great Creator',
    'Mycosynth Lattice',
    'Opposing lands become artifacts that cannot be tapped for mana.',
  ),
  loops(
    'Knowledge Pool; Possibility Storm',
    stopsOffTurnSpells,
    'Opponents can no longer resolve a spell from their hands.',
  ),
  loops(
    'Maralen of the Mornsong',
    'Opposition Agent; Ashiok, Dream Render; Stranglehold',
    'Opponents can neither draw nor search.',
  ),
  loops(
    "Teferi's Puzzle Box",
    'Narset, Parter of Veils; Notion Thief',
    'Opponents lose their hands in every draw step.',
  ),
  wins(
    'Queza, Augur of Agonies; Sheoldred, the Apocalypse',
    "Drogskol Reaver; Lich's Mastery; Marina Vendrell's Grimoire",
    'Each card gains life, and each gain draws a card.',
  ),
  loops(
    'All Will Be One',
    'The Red Terror; Quest for Pure Flame; War Elemental',
    'Counters deal damage, and damage adds counters.',
  ),
  loops(
    'Ob Nixilis, Captive Kingpin',
    'All Will Be One',
    'Each point of damage adds a counter, which deals a point of damage.',
  ),
  loops(
    'Guilty Conscience',
    'Stuffy Doll; Brash Taunter; Phyrexian Vindicator',
    'The creature and the Aura pass damage back and forth for ever.',
  ),
  loops(
    'Toralf, God of Fury; Repercussion',
    'Blasphemous Act; Star of Extinction',
    'Damage dealt to a full board lands on its owners too.',
  ),
  loops(
    'Shalai and Hallar',
    'The Red Terror; Heliod, Sun-Crowned; War Elemental',
    'Counters deal damage, and damage adds counters.',
  ),
  loops('Enter the Infinite', 'Omniscience', 'Draw your deck and cast all of it for free.'),
  loops(
    'The Gitrog Monster',
    'Dakmor Salvage',
    'With a way to discard, dredge and draw through your whole deck.',
  ),
  wins(
    'Cephalid Illusionist',
    'Shuko; Nomads en-Kor; Lightning Greaves',
    'Target it for free until your whole library is in the graveyard.',
  ),
  wins(
    'Basalt Monolith',
    'Mesmeric Orb',
    'The Monolith untaps itself until your library is in the graveyard.',
  ),
];
