import {type Card, hasType} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {isNamed} from '../ratings/ratings';
import {anyOf, says, sieve} from '../says';

const BASIC_TYPES = 'plains|islands|swamps|mountains|forests';
const LANDS = `(?:(?:nonbasic )?lands|${BASIC_TYPES})`;
const PLAYERS = '(?:each|target) (?:player|opponent)';
const MANY = '(?:x|four|five|six|seven|all|half the|that many)';
const pattern = (source: string) => new RegExp(source, 'm');

const sweepsLands = anyOf(
  says(
    ' all ',
    pattern(
      `(?:destroy|exile|return|gain control of) all (?:\\w+, )*(?:\\w+ and |and )?${LANDS}\\b(?! you|\\. for each land[^.]*(?:search|reveals|onto the battlefield))`,
    ),
  ),
  says(
    ' all ',
    /(?<!lands they control\. )(?:destroy|exile|return) all (?:other |nonartifact )?permanents(?:\.| at | to their| other than| except)(?![^.]*\blands\b)/,
  ),
  says(' each ', /(?:destroy|exile) each (?:nonbasic )?land\b(?! card| you)/),
);

const forcesSacrifice = anyOf(
  says('sacrifices', pattern(`${PLAYERS}[^.]* sacrifices ${MANY} (?:${LANDS}|permanents of)`)),
  says(
    'sacrifices the rest',
    /each player (?:who [^.]*)?chooses(?! (?:six|seven))(?![^.]*nonland)[^.]*\b(?:lands?|permanents they control)\b[^.]* sacrifices the rest/,
  ),
  says(
    'beginning of each',
    /beginning of each [^,]*, (?:that|each) player [^.]*sacrifices an? (?:nonbasic |untapped )?land of/,
  ),
);

const keepsLandsTapped = anyOf(
  says(
    "don't untap",
    pattern(
      `(?:^|\\. )(?:${LANDS}|permanents)(?: your opponents control)? don't untap during their`,
    ),
  ),
  says(
    "can't untap more than",
    /(?:players|opponents) can't untap more than \w+ (?:nonbasic )?(?:land|permanent)/,
  ),
);

const changesMana = anyOf(
  says(
    ' are ',
    pattern(`^(?:all )?${LANDS}(?: your opponents control)? are (?:${BASIC_TYPES})\\.`),
  ),
  says(
    'tapped for mana',
    /(?:if a land is|if|lands) tapped for mana,? [^.]*produces? [^.]*instead of any other/,
  ),
);

/** Each of these does it in words that no other card has. */
const deniesInItsOwnWay = isNamed(
  'Bend or Break; Break the Ice; Burning of Xinye; Cleansing; Disciple of Caelus Nin; Land Equilibrium; Stasis; Storm Cauldron; Sway of the Stars; Thoughts of Ruin; Vorinclex, Voice of Hunger',
);

const waysOfDenial = sieve(
  [sweepsLands, forcesSacrifice, keepsLandsTapped, changesMana],
  way => way,
);

/**
 * Wizards' definition: regularly takes away, keeps tapped or changes four lands a player or more.
 * A planeswalker does so only with an ultimate, which is too rare to count.
 */
export const isMassLandDenial = perCard(
  card =>
    deniesInItsOwnWay(card) || (!hasType(card, 'Planeswalker') && waysOfDenial(card).length > 0),
);

/**
 * Wizards publishes no list, and the two public ones disagree on these, most of which work slowly.
 * They are pointed out and move no bracket.
 */
export const isDisputedDenial = isNamed(
  'Balancing Act; Desolation; Destructive Flow; Mana Vortex; Mist of Stagnation; Stench of Evil; Stoneshaker Shaman; Vorinclex, Voice of Hunger',
);

export const isUndisputedDenial = (card: Card) => isMassLandDenial(card) && !isDisputedDenial(card);
