import {sumBy} from 'es-toolkit/math';
import {frontName} from '../cards/names';
import {placeKey} from '../collection/entry';
import {deckHolding, placeOf} from '../collection/place';
import type {Stack} from '../collection/stack';
import type {Deck} from '../deckRules/deck';
import {copiesInDeck} from '../decks/ownership';
import {groupBy} from '../shared/collections';
import type {StoreReader} from '../store/transaction';

export interface CardCopies {
  /** In every printing, proxies included. */
  stacks: Stack[];
  quantity: number;
  /** Built decks first, then the fullest. Copies with no place have an empty name. */
  places: {name: string; deck: Deck | undefined; quantity: number}[];
  /** The decks that list the card and hold no copy of it. */
  listedIn: Deck[];
}

const quantityOf = (stacks: Stack[]) => sumBy(stacks, stack => stack.quantity);

/** Where the user's copies of a card are. */
export function cardCopies(
  reader: StoreReader,
  allStacks: readonly Stack[],
  decks: readonly Deck[],
  name: string,
): CardCopies {
  const front = frontName(name);
  const stacks = allStacks.filter(
    stack => stack.name.startsWith(front) && frontName(stack.name) === front,
  );
  const byPlace = groupBy(stacks, stack => deckHolding(reader, stack) ?? placeKey(stack.location));
  const places = Array.from(byPlace.values(), placed => ({
    name: placeOf(reader, placed[0]!),
    deck: deckHolding(reader, placed[0]!),
    quantity: quantityOf(placed),
  })).sort((a, b) => Number(!!b.deck) - Number(!!a.deck) || b.quantity - a.quantity);
  const listedIn = decks.filter(deck => copiesInDeck(deck, {name}) > 0 && !byPlace.has(deck));
  return {stacks, quantity: quantityOf(stacks), places, listedIn};
}
