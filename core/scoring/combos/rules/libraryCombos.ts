import {anyOf, says} from '../../says';
import {aided, family, unaided} from '../comboRule';
import {copiesCreature, isCreature} from '../sharedParts';

const winsOnEmptyLibrary = family(
  says(
    'you win the game',
    /library has no cards in it, you win|number of cards in your library, you win/,
  ),
);
export const emptiesLibrary = family(
  anyOf(
    says('exile all cards from your library', /all cards from your library(?! face down)/),
    says('exile the top card of your library:'),
  ),
).and('Demonic Consultation; Tainted Pact; Divining Witch; Mirror of Fate');
const millsHalf = family(says('mills half', /(?:player|opponent) mills half/));
const millsAsMuchAgain = family(
  says(
    ' mill',
    /opponent would mill[^.]*twice that many|mills? (?:[^.]*number of cards in (?:their|that player's) graveyard)/,
  ),
).and('Fraying Sanity');
const exilesTheirGraveyard = family(
  says(
    'from anywhere',
    /a card (?:or token )?would be put into (?:an opponent's|a) graveyard from/,
  ),
);
const millsWhenTargeted = family(says('becomes the target of a spell or ability, mill'));
const targetsForFree = family(
  says('{0}', /equip \{0\}|\{0\}: [^.]*target (?:attacking )?creature(?![^\n]*only once)/),
);
const activatesForFree = family(
  says('{0}', /equip \{0\}|\{0\}: (?![^\n]*(?:only once|activate only))/),
).and('Basalt Monolith');
const untapsItself = family(
  says(
    '{t}: untap target',
    /(?:^|\n)\{t\}: untap target (?:artifact or )?(?:creature|permanent)\./,
  ),
  isCreature,
).and('Basalt Monolith');
const paysOffTapping = family(
  says(
    'tapped, ',
    /whenever (?:a permanent(?: you control)? becomes untapped|equipped creature becomes tapped),/,
  ),
).and("Illusionist's Bracers");
const tapsToDraw = family(
  says(
    '{t}: ',
    /(?:^|\n|— )\{t\}: (?:[^\n]*(?:each player|each|then) draws?|draw) (?:a|two|three) cards?(?![^\n]*(?:discard|activate only))/,
  ),
).and('Azami, Lady of Scrolls; Kwain, Itinerant Meddler');
const locksLife = family(
  anyOf(says("your life total can't change"), says("you can't lose the game")),
).and('Phyrexian Unlife');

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
    'Helm of Obedience',
    exilesTheirGraveyard,
    'No card reaches the graveyard, so the Helm exiles a whole library.',
    1,
  ),
  unaided(millsAsMuchAgain, millsHalf, 'Half a library, milled twice, is all of it.'),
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
];
