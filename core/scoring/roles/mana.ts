import {type Card, isLand} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {faceText, rulesText} from '../../cards/rulesText';
import {mentions, union} from './pattern';

const ADDS = /\badds? (?:an additional )?((?:\{.\})+|\w+)([^.\n]*)/;
const AMOUNTS: Record<string, number> = {one: 1, a: 1, two: 2, three: 3, four: 4, five: 5};
/** What "for each" and X are taken to be worth. */
const OPEN_AMOUNT = 2;

function manaIn(symbols: string): number {
  let mana = 0;
  for (const [, symbol = ''] of symbols.matchAll(/\{([^}]+)\}/g)) {
    if (!'tqe'.includes(symbol)) mana += Number(symbol) || 1;
  }
  return mana;
}

/** The mana that one ability makes, less the mana that it costs to activate. */
function netMana(ability: string): number {
  const match = ADDS.exec(ability);
  if (!match) return 0;
  const [, amount = '', rest = ''] = match;
  const isSymbols = amount.startsWith('{');
  if (!isSymbols && !/\bmana\b|\{/.test(amount + rest)) return 0;
  const made = isSymbols ? manaIn(amount) : (AMOUNTS[amount] ?? OPEN_AMOUNT);
  const activation = /([^."]*):[^:]*$/.exec(ability.slice(0, match.index))?.[1] ?? '';
  return (rest.includes('for each') ? OPEN_AMOUNT : made) - manaIn(activation);
}

const NO_GAIN = /return an? [^.]*(?:land|plains|island|swamp|mountain|forest) you control/;

/** The most mana that one use of the card gains. A land gains what it makes beyond the usual one. */
export const manaGain = perCard((card: Card) => {
  if (!rulesText(card).includes('add')) return 0;
  const gains = card.faces.flatMap(face => {
    const text = faceText(face);
    const usual = face.typeLine.includes('Land') ? 1 : 0;
    if (usual && NO_GAIN.test(text)) return [];
    return text.split('\n').map(ability => netMana(ability) - usual);
  });
  return Math.max(0, ...gains);
});

const PUTS_LANDS = union(
  /\b(?:land|forest|plains|island|swamp|mountain|desert|gate) cards?\b[^.\n]*to the battlefield/,
  /\b(?:land|forest|plains) cards?\b[^\n]*\bput (?:it|them|that card|\w+ of \w+|those)[^.\n]* onto the battlefield/,
);
const ONLY_TRADES_LANDS = union(
  /(?:its|that land's|that \w+'s) controller (?:may )?search/,
  /sacrifice a land[^\n]*\n?[^\n]*search your library for an? /,
);

/** Puts extra lands onto the battlefield, which a land that trades itself for one does not. */
export function addsLands(card: Card): boolean {
  const text = rulesText(card);
  if (/\bplay (?:an|two|x|any number of|up to \w+) additional lands?/.test(text)) return true;
  if (isLand(card) && !/up to two basic|from your hand onto/.test(text)) return false;
  return PUTS_LANDS.test(text) && !ONLY_TRADES_LANDS.test(text);
}

const makesManaIndirectly = mentions(
  /(?<!controller )\bcreates? [^.\n]*\b(?:treasure|gold|powerstone|lander|land) tokens?/,
  /\buntap (?:all |(?:up to \w+ |another |two |x )?target )(?:basic |snow )?(?:land|forest|permanent)/,
  /\}: add \{.\} for each|\bproduces (?:twice|three times) as much|\bfirebending \w/,
);

export const isRamp = (card: Card) =>
  manaGain(card) > 0 || addsLands(card) || makesManaIndirectly(card);

export const reducesCosts = mentions(/\bspells?[^.\n]* you cast[^.\n]* costs? [^.\n]*less to cast/);

/** Can be cast, or does its work from the hand, without paying mana. */
export const isFree = perCard(
  mentions(
    /\b(?:exile|pay \d+ life|sacrifice|return|discard|reveal|tap|pay \{0\})[^.\n]* rather than pay ~'s mana cost/,
    /\byou may cast ~ without paying its mana cost/,
    /^evoke—exile|^exile ~ from your hand:/,
  ),
);

/** Always slows its player down by a turn, itself or through the land that it fetches. */
export const entersTapped = mentions(
  /^~ enters (?:the battlefield )?tapped(?:\.| with)|onto the battlefield tapped/,
);
