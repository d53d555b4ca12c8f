import {hasType} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {allOf, anyOf, says, sieve} from '../says';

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
  says('all permanents they own into', /into their library, then draws seven/),
  says(' lands', pattern(`(?:destroys?|exiles?) (?:four|five|six|seven) ${LANDS}`)),
  says(' each ', /(?:destroy|exile) each (?:nonbasic )?land\b(?! card| you)/),
  says('for each land, destroy'),
  allOf(says('overload'), says('destroy target land')),
);

const forcesSacrifice = anyOf(
  says('sacrifices', pattern(`${PLAYERS}[^.]* sacrifices ${MANY} (?:${LANDS}|permanents of)`)),
  says('sacrifices a land', /each player sacrifices a land[^.]* for each/),
  says(
    'sacrifices the rest',
    /each player (?:who [^.]*)?chooses(?! (?:six|seven))(?![^.]*nonland)[^.]*\b(?:lands?|permanents they control)\b[^.]* sacrifices the rest/,
  ),
  says(
    'beginning of each',
    /beginning of each [^,]*, (?:that|each) player [^.]*sacrifices an? (?:nonbasic |untapped )?land of/,
  ),
  says('then sacrifices a land', /would put a land onto the battlefield/),
  says('separates all', /separates all (?:nontoken )?lands/),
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
  says('players skip their untap step'),
  says(
    'phase out',
    /each player chooses[^.]* permanents they control\. all permanents[^.]* phase out/,
  ),
  says(
    'taps a land for mana',
    /(?:a player|an opponent) taps a land for mana, (?:return|sacrifice|that land doesn't untap)/,
  ),
  says('land is tapped for mana, return'),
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

const waysOfDenial = sieve(
  [sweepsLands, forcesSacrifice, keepsLandsTapped, changesMana],
  way => way,
);

/**
 * Wizards' definition: regularly takes away, keeps tapped or changes four lands a player or more.
 * A planeswalker does so only with an ultimate, which is too rare to count.
 */
export const isMassLandDenial = perCard(
  card => !hasType(card, 'Planeswalker') && waysOfDenial(card).length > 0,
);
