import {perCard} from '../perCard';
import {allOf, anyOf, says} from '../says';

const BASIC_TYPES = 'plains|islands|swamps|mountains|forests';
const LANDS = `(?:(?:nonbasic )?lands|${BASIC_TYPES})`;
const PLAYERS = '(?:each|target) (?:player|opponent)';
const MANY = '(?:x|three|four|five|six|seven|all|half the|that many)';
const pattern = (source: string) => new RegExp(source, 'm');

const sweepsLands = anyOf(
  says(
    ' all ',
    pattern(
      `(?:destroy|exile|return|gain control of) all (?:\\w+, )*(?:\\w+ and |and )?${LANDS}\\b(?! you)`,
    ),
  ),
  says(
    ' all ',
    /(?:destroy|exile|return) all (?:other |nonartifact )?permanents(?:\.| at | to their| other than| except)/,
  ),
  says('all permanents they own into'),
  says('for each land, destroy'),
  allOf(says('overload'), says('destroy target land')),
);

const forcesSacrifice = anyOf(
  says('sacrifices', pattern(`${PLAYERS}[^.]* sacrifices ${MANY} (?:lands|permanents of)`)),
  says('sacrifices a land', /each player sacrifices a land[^.]* for each/),
  says(
    'sacrifices the rest',
    /each player (?:who [^.]*)?chooses[^.]*\b(?:lands?|permanents they control)\b(?! permanents)[^.]* sacrifices the rest/,
  ),
  says('then sacrifices a land', /would put a land onto the battlefield/),
  says('separates all', /separates all (?:nontoken )?lands/),
);

const keepsLandsTapped = anyOf(
  says("don't untap", pattern(`(?:^|\\. )(?:${LANDS}|permanents) don't untap during their`)),
  says("can't untap more than", /can't untap more than \w+ (?:nonbasic )?(?:land|permanent)/),
  says('players skip their untap step'),
  says('taps a land for mana', /a player taps a land for mana, (?:return|sacrifice)/),
  says('land is tapped for mana, return'),
);

const changesMana = anyOf(
  says(' are ', pattern(`^(?:nonbasic lands|all (?:${BASIC_TYPES})) are (?:${BASIC_TYPES})\\.`)),
  says(
    'tapped for mana',
    /(?:if a land is|if|lands) tapped for mana,? [^.]*produces? [^.]*instead of any other/,
  ),
);

/** Wizards' definition: takes away, keeps tapped or changes about four lands a player or more. */
export const isMassLandDenial = perCard(
  anyOf(sweepsLands, forcesSacrifice, keepsLandsTapped, changesMana),
);
