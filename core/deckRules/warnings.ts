import {sumBy} from 'es-toolkit/math';
import {type Card, isBasicLand, isExtra} from '../cards/card';
import {groupBy} from '../shared/collections';
import {
  canLead,
  canPair,
  commandersOf,
  deckIdentity,
  fitsIdentity,
  isBackground,
} from './commanders';
import {COMMANDER_DECK_CARDS, type DeckItem, type DeckLine} from './deck';

export type Rule =
  'size' | 'singleton' | 'identity' | 'legality' | 'commander' | 'pair' | 'unknown';

export interface RuleWarning {
  rule: Rule;
  /** The card at fault, or null when it is the deck as a whole. */
  card: string | null;
  /** For `size` and `singleton`: how many there are, and how many there may be. */
  count?: number;
  limit?: number;
  /** For `legality`: banned, as opposed to never having been legal. */
  banned?: boolean;
}

/** Every deck starts short of cards and of a commander, which is no mistake. */
export const isUnfinished = ({card, count = 0, limit = 0}: RuleWarning) =>
  card === null && count <= limit;

/** The rows without card data, as `warningsOf` takes them. */
export const unresolvedIn = (played: readonly DeckItem[]) =>
  played
    .filter(item => !item.card)
    .map(({row}) => ({name: row.name, qty: row.qty, isCommander: row.section === 'commander'}));

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const COPY_RULE = /A deck can have (?:any number of|up to (\w+)) cards named/;

/** How many copies a deck may hold. A card's own text wins over the singleton rule. */
export function copyLimit(card: Card): number {
  if (isBasicLand(card)) return Infinity;
  const match = COPY_RULE.exec(card.faces[0].oracleText);
  if (!match) return 1;
  const [, amount = ''] = match;
  return NUMBER_WORDS.includes(amount) ? NUMBER_WORDS.indexOf(amount) : Number(amount) || Infinity;
}

function commanderWarnings(commanders: Card[], hasUnknownLeader: boolean): RuleWarning[] {
  const [first, second, ...surplus] = commanders;
  if (!first) return hasUnknownLeader ? [] : [{rule: 'commander', card: null}];
  // Beside another commander, a Background stands or falls with the pair.
  const unfit = commanders.filter(
    card => !canLead(card) && !((second || hasUnknownLeader) && isBackground(card)),
  );
  const unpaired = second && !canPair(first, second) ? [second, ...surplus] : surplus;
  return [
    ...unfit.map(({name}): RuleWarning => ({rule: 'commander', card: name})),
    ...unpaired.map(({name}): RuleWarning => ({rule: 'pair', card: name})),
  ];
}

/**
 * Every Commander rule that a deck breaks. `unresolved` are its rows without card data, which
 * count towards its size and cannot be checked further.
 */
export function warningsOf(
  lines: readonly DeckLine[],
  unresolved: readonly {name: string; qty: number; isCommander?: boolean}[] = [],
): RuleWarning[] {
  const hasUnknownLeader = unresolved.some(row => row.isCommander);
  // An unknown partner may bring any colour.
  const identity = hasUnknownLeader ? null : deckIdentity(lines);
  const warnings = commanderWarnings(commandersOf(lines), hasUnknownLeader);

  const size = sumBy([...lines, ...unresolved], row => row.qty);
  if (size !== COMMANDER_DECK_CARDS) {
    warnings.unshift({rule: 'size', card: null, count: size, limit: COMMANDER_DECK_CARDS});
  }
  for (const printings of groupBy(lines, line => line.card.oracleId).values()) {
    const {card} = printings[0] as DeckLine;
    const count = sumBy(printings, line => line.qty);
    const limit = count > 1 ? copyLimit(card) : 1;
    if (count > limit) warnings.push({rule: 'singleton', card: card.name, count, limit});
    if (identity && !fitsIdentity(card, identity.colors)) {
      warnings.push({rule: 'identity', card: card.name});
    }
    if (card.legality === 'banned' || card.legality === 'notLegal' || isExtra(card)) {
      warnings.push({rule: 'legality', card: card.name, banned: card.legality === 'banned'});
    }
  }
  for (const name of new Set(unresolved.map(row => row.name))) {
    warnings.push({rule: 'unknown', card: name});
  }
  return warnings;
}
