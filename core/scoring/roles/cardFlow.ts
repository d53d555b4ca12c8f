import type {Card} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import {mentions} from './pattern';

const DRAWS = /\bdraws? (?:[^.,\n]{0,24} )?cards?\b/g;
/** What stands before "draw" when the card watches or replaces a draw, or gives it away. */
const NOT_OUR_DRAW =
  /(?:(?:whenever|if|when) (?:you|an? \w+|enchanted \w+)(?: would)?|would|can't|opponents?(?: may)?|controller(?: may)?) $/;

/** Draws by its own words, rather than through a keyword such as cycling. */
export function drawsOutright(card: Card): boolean {
  const text = rulesText(card);
  return [...text.matchAll(DRAWS)].some(
    ({index = 0}) => !NOT_OUR_DRAW.test(text.slice(Math.max(0, index - 40), index)),
  );
}

const drawsInLastingAbility = mentions(
  /^(?:[^.\n]* — )?(?:whenever|at the beginning)[^\n]*\bdraw\b/,
  /^(?![^:\n]*(?:sacrifice|discard|exile) ~)[^:\n]*:[^\n]*\bdraw\b/,
);

/** Draws turn after turn. */
export const drawsRepeatedly = (card: Card) => drawsInLastingAbility(card) && drawsOutright(card);

const drawsByKeyword = mentions(
  /(?:^|[ ,])cycling(?: \{|—)|\binvestigates?\b|\bconnives?\b|\blearn\.|\bblitz \{/,
  /\bcreates? [^.\n]*\b(?:clue|blood) tokens?|\byou become the monarch/,
);

export const draws = (card: Card) => drawsOutright(card) || drawsByKeyword(card);

/** Digs for cards, or plays them from the library, without drawing. */
export const selects = mentions(
  /\b(?:look at|reveal|exile) the top [^\n]*(?:into your hand|you may (?:play|cast))/,
  /\b(?:play|cast) [^.\n]* from the top of your library/,
  /\bcards from the top of your library until[^\n]*into your hand/,
);

const SEARCH =
  /\bsearch(?:es)? (?:your|their|target \w+'s) [^.\n]{0,40}?library[^.\n]{0,30}? for ([^.\n]*)/;
const SOMEBODY_ELSE = /(?:controller|opponent|that player) (?:may )?$/;
const CYCLING_SEARCH = /\b(\w+)cycling\b/;

/** The words for what the card searches its owner's library for, or null when it does not search. */
export function searchTarget(card: Card): string | null {
  const text = rulesText(card);
  const search = SEARCH.exec(text);
  if (search && !SOMEBODY_ELSE.test(text.slice(0, search.index))) return search[1] ?? '';
  if (/\btransmute \{|\btransfigure \{/.test(text)) return 'a card with the same mana value';
  if (/^partner with /m.test(text)) return 'a card named';
  if (/\blander tokens?|\btakes? the initiative/.test(text)) return 'a basic land card';
  return text.includes('cycling') ? (CYCLING_SEARCH.exec(text)?.[1] ?? null) : null;
}

export const recurs = mentions(
  /\b(?:return|put)s? [^.\n]*(?:from|in) (?:your|a|their|all) graveyards?[^.\n]* (?:to|onto|on top|into) /,
  /\b(?:cast|play) [^.\n]*(?:cards?|spells?|lands) from your graveyard/,
  /\bcards? in your graveyard (?:has|have|gains?) (?:flashback|escape|retrace|unearth)/,
  /\bin (?:a|your) graveyard[^\n]*\n?[^\n]*\b(?:return|put) [^.\n]*to the battlefield/,
  /\bdies, (?:you may )?return (?:it|that card|~) to/,
);
