import {anyOf, says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {copiesCreature, isCreature} from '../sharedParts';

const winsOnEmptyLibrary = part(
  "Thassa's Oracle; Laboratory Maniac; Jace, Wielder of Mysteries",
  says(
    'you win the game',
    /library has no cards in it, you win|number of cards in your library, you win/,
  ),
);
export const emptiesLibrary = part(
  'Demonic Consultation; Tainted Pact; Leveler; Thought Lash; Divining Witch; Mirror of Fate',
  anyOf(
    says('exile all cards from your library', /all cards from your library(?! face down)/),
    says('exile the top card of your library:'),
  ),
);
const millsHalf = part(
  'Maddening Cacophony; Traumatize; Cut Your Losses',
  says('mills half', /(?:player|opponent) mills half/),
);
const millsAsMuchAgain = part(
  'Bruvac the Grandiloquent; Fraying Sanity',
  says(
    ' mill',
    /opponent would mill[^.]*twice that many|mills? (?:[^.]*number of cards in (?:their|that player's) graveyard)/,
  ),
);
const exilesTheirGraveyard = part(
  'Rest in Peace; Leyline of the Void; Dauthi Voidwalker',
  says(
    'from anywhere',
    /a card (?:or token )?would be put into (?:an opponent's|a) graveyard from/,
  ),
);
const millsWhenTargeted = part(
  'Cephalid Illusionist',
  says('becomes the target of a spell or ability, mill'),
);
const targetsForFree = part(
  'Shuko; Nomads en-Kor; Lightning Greaves',
  says('{0}', /equip \{0\}|\{0\}: [^.]*target (?:attacking )?creature(?![^\n]*only once)/),
);
const activatesForFree = part(
  'Shuko; Basalt Monolith',
  says('{0}', /equip \{0\}|\{0\}: (?![^\n]*(?:only once|activate only))/),
);
const untapsItself = part(
  'Basalt Monolith; Aphetto Alchemist; Seeker of Skybreak',
  says(
    '{t}: untap target',
    /(?:^|\n)\{t\}: untap target (?:artifact or )?(?:creature|permanent)\./,
  ),
  isCreature,
);
const paysOffTapping = part(
  "Mesmeric Orb; Illusionist's Bracers",
  says(
    'tapped, ',
    /whenever (?:a permanent(?: you control)? becomes untapped|equipped creature becomes tapped),/,
  ),
);
const tapsToDraw = part(
  'Temple Bell; Azami, Lady of Scrolls; Arcanis the Omnipotent; The One Ring; Kwain, Itinerant Meddler',
  says(
    '{t}: ',
    /(?:^|\n|— )\{t\}: (?:[^\n]*(?:each player|each|then) draws?|draw) (?:a|two|three) cards?(?![^\n]*(?:discard|activate only))/,
  ),
);
const locksLife = part(
  "Angel's Grace; Phyrexian Unlife",
  anyOf(says("your life total can't change"), says("you can't lose the game")),
);

/** Combos that empty a library, draw one, or do something without end at no cost. */
export const LIBRARY_COMBOS = [
  unaided(
    winsOnEmptyLibrary,
    emptiesLibrary,
    'Exile your whole library, then win for having none.',
  ),
  aided(
    winsOnEmptyLibrary,
    'Hermit Druid; Paradigm Shift; Inverter of Truth; Doomsday; Enter the Infinite',
    'Get rid of your library, then win for having none.',
  ),
  unaided(
    "Painter's Servant",
    'Grindstone',
    'Every card shares a colour, so one activation mills a whole library.',
    3,
  ),
  unaided(
    'Helm of Obedience',
    exilesTheirGraveyard,
    'No card reaches the graveyard, so the Helm exiles a whole library.',
    1,
  ),
  unaided(millsAsMuchAgain, millsHalf, 'Half a library, milled twice, is all of it.'),
  aided(
    'Mindcrank',
    'Bloodchief Ascension; Duskmantle Guildmage',
    'Lost life mills cards, and milled cards cost life.',
  ),
  unaided(
    millsWhenTargeted,
    targetsForFree,
    'Target it for free until your whole library is in the graveyard.',
  ),
  unaided(
    'Mirror-Mad Phantasm',
    copiesCreature,
    'The copy looks for a Phantasm that is not there, and mills your whole library.',
    2,
  ),
  aided(
    'Crackdown Construct',
    activatesForFree,
    'Each free activation makes the Construct bigger.',
  ),
  unaided(untapsItself, paysOffTapping, 'It untaps itself without end, with an effect each time.'),
  unaided('Mind Over Matter', tapsToDraw, 'Each card drawn untaps whatever drew it.'),
  unaided(
    'Ad Nauseam',
    locksLife,
    'You cannot lose to the life paid, so you draw your whole deck.',
  ),
  aided(
    'The Gitrog Monster',
    'Dakmor Salvage',
    'With a way to discard, dredge and draw through your whole deck.',
  ),
  aided(
    'Approach of the Second Sun',
    "Narset's Reversal; Reprieve; Remand; Mystical Tutor; Demonic Tutor; Vampiric Tutor",
    'Get the Approach straight back and cast it again to win.',
  ),
  aided("Maze's End", 'Scapeshift; Reshape the Earth', 'Fetch every Gate at once, and win.'),
];
