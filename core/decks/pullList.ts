import {sumBy} from 'es-toolkit/math';
import {refKey} from '../cards/cardRef';
import {foldText, frontName} from '../cards/names';
import {placeKey} from '../collection/entry';
import {deckHolding} from '../collection/place';
import type {Stack} from '../collection/stack';
import type {Deck, DeckCard} from '../deckRules/deck';
import {ensure, groupBy} from '../shared/collections';
import type {StoreReader} from '../store/transaction';
import {type Portion, stacksHeldBy} from './building';

/** What it takes to make the cards in a deck's box agree with its list. */
export interface PullList {
  /** In the deck and on its list. */
  inDeck: Portion[];
  /** In the deck, but no longer on its list. */
  toPutBack: Portion[];
  /** On the list, and free in the collection. */
  toPull: Portion[];
  /** On the list, and owned only in other built decks. */
  inOtherDecks: Portion[];
  /** On the list, and not in the collection. Each row has the number that is lacking. */
  notOwned: DeckCard[];
}

const cardKey = ({name}: {name: string}) => frontName(name);

const stacksByCard = new WeakMap<readonly Stack[], Map<string, Stack[]>>();

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Real cards before proxies, and those that are not up for trade first. */
const byPreference = (a: Stack, b: Stack) =>
  Number(a.proxy) - Number(b.proxy) ||
  Number(a.tradeable) - Number(b.tradeable) ||
  compareText(placeKey(a.location), placeKey(b.location)) ||
  compareText(a.id, b.id);

const isPrinting = (stack: Stack, row: DeckCard) => !stack.proxy && refKey(stack) === refKey(row);

/** A row takes its own printing and finish if it can, and otherwise any copy of the card. */
const FITS: ((stack: Stack, row: DeckCard) => boolean)[] = [
  (stack, row) => isPrinting(stack, row) && stack.finish === (row.finish ?? 'plain'),
  isPrinting,
  () => true,
];

/** Takes what `stacks` can supply of one card's rows, and lowers each row's `qty` by as much. */
function supply(rows: DeckCard[], stacks: Stack[]): Portion[] {
  const portions = stacks.sort(byPreference).map(stack => ({stack, count: 0}));
  for (const fits of FITS) {
    for (const row of rows) {
      for (const portion of portions) {
        if (row.qty === 0) break;
        if (!fits(portion.stack, row)) continue;
        const count = Math.min(row.qty, portion.stack.quantity - portion.count);
        portion.count += count;
        row.qty -= count;
      }
    }
  }
  return portions.filter(({count}) => count > 0);
}

export function pullListOf(reader: StoreReader, stacks: readonly Stack[], deck: Deck): PullList {
  const list: PullList = {inDeck: [], toPutBack: [], toPull: [], inOtherDecks: [], notOwned: []};
  const owned = ensure(stacksByCard, stacks, () => groupBy(stacks, cardKey));
  const played = deck.cards.filter(row => row.section !== 'maybe').map(row => ({...row}));
  for (const [card, rows] of groupBy(played, cardKey)) {
    const whereabouts = groupBy(owned.get(card) ?? [], stack =>
      stack.heldBy === deck.id ? 'inDeck' : deckHolding(reader, stack) ? 'inOtherDecks' : 'toPull',
    );
    for (const part of ['inDeck', 'toPull', 'inOtherDecks'] as const)
      list[part].push(...supply(rows, whereabouts.get(part) ?? []));
    list.notOwned.push(...rows.filter(row => row.qty > 0));
  }
  const kept = new Map(list.inDeck.map(({stack, count}) => [stack, count]));
  for (const stack of stacksHeldBy(stacks, deck.id)) {
    const count = stack.quantity - (kept.get(stack) ?? 0);
    if (count > 0) list.toPutBack.push({stack, count});
  }
  return list;
}

export const copiesIn = (portions: readonly Portion[]) => sumBy(portions, ({count}) => count);

/** "Box 2" comes before "Box 10", and copies with no location come last. */
const walkingOrder = (location: string) =>
  foldText(location).replace(/\d+/g, digits => digits.padStart(9, '0')) || '\uffff';

/** Groups copies by the location that they come from or go back to, each by name. */
export function byLocation<T extends Portion>(portions: readonly T[]): [string, T[]][] {
  const named = [...portions].sort(
    ({stack: a}, {stack: b}) =>
      compareText(foldText(a.name), foldText(b.name)) || compareText(refKey(a), refKey(b)),
  );
  return Array.from(
    groupBy(named, ({stack}) => placeKey(stack.location)).values(),
    (group): [string, T[]] => [group[0]?.stack.location ?? '', group],
  ).sort(([a], [b]) => compareText(walkingOrder(a), walkingOrder(b)));
}
