import {sumBy} from 'es-toolkit/math';
import type {Card, Currency, Finish} from '../cards/card';
import {nearestFinish, priceOf} from '../cards/money';
import {frontName} from '../cards/names';
import type {Stack} from '../collection/stack';
import type {Deck, DeckItem} from '../deckRules/deck';
import {ensure, groupBy} from '../shared/collections';

export interface Holding {
  /** Copies in the collection, in any printing. Proxies do not count. */
  owned: number;
  /** Their locations and built decks, fullest first. Copies with no place have an empty location. */
  places: {location: string; quantity: number}[];
  /** The owned copies that are in no other built deck. */
  free: number;
  /** The other decks that list the card, built or not. */
  otherDecks: Deck[];
}

const NOT_OWNED: Holding = {owned: 0, places: [], free: 0, otherDecks: []};

const stacksByName = new WeakMap<readonly Stack[], Map<string, Stack[]>>();
const copiesByName = new WeakMap<Deck, Map<string, number>>();

/** The collection's real cards under their front faces' names, which all printings share. */
export const ownedByName = (stacks: readonly Stack[]) =>
  ensure(stacksByName, stacks, () =>
    groupBy(
      stacks.filter(stack => !stack.proxy),
      stack => frontName(stack.name),
    ),
  );

function countCopies(deck: Deck) {
  const copies = new Map<string, number>();
  for (const row of deck.cards) {
    const name = frontName(row.name);
    if (row.section !== 'maybe') copies.set(name, (copies.get(name) ?? 0) + row.qty);
  }
  return copies;
}

const copiesOf = (deck: Deck) => ensure(copiesByName, deck, () => countCopies(deck));

/** Copies of a card, in any printing, outside the deck's maybe section. */
export const copiesInDeck = (deck: Deck, card: {name: string}) =>
  copiesOf(deck).get(frontName(card.name)) ?? 0;

const quantityOf = (stacks: readonly Stack[]) => sumBy(stacks, stack => stack.quantity);

type OwnDeck = Pick<Deck, 'id' | 'name'>;

function holdingOf(
  name: string,
  stacks: readonly Stack[],
  decks: readonly Deck[],
  own?: OwnDeck,
): Holding {
  const held = ownedByName(stacks).get(name);
  if (!held) return NOT_OWNED;
  const otherHolder = ({heldBy}: Stack) =>
    heldBy ? decks.find(({id}) => id === heldBy) : undefined;
  const placeOf = (stack: Stack) =>
    (own && stack.heldBy === own.id ? own : otherHolder(stack))?.name ?? stack.location;
  const places = Array.from(groupBy(held, placeOf), ([location, stored]) => ({
    location,
    quantity: quantityOf(stored),
  })).sort((a, b) => b.quantity - a.quantity);
  const free = quantityOf(held.filter(stack => !otherHolder(stack)));
  const otherDecks = decks.filter(deck => copiesOf(deck).has(name));
  return {owned: quantityOf(held), places, free, otherDecks};
}

const lastAnswers = new WeakMap<
  readonly Stack[],
  {otherDecks: readonly Deck[]; own?: OwnDeck; holdings: Map<string, Holding>}
>();

/**
 * Answers what the collection holds of a card, and how much of that is in `otherDecks`. Editing
 * a deck's rows changes neither, so the answers are kept from one edit to the next.
 */
export function holdingFinder(
  stacks: readonly Stack[],
  otherDecks: readonly Deck[],
  own?: OwnDeck,
) {
  const last = lastAnswers.get(stacks);
  const isSame =
    last?.otherDecks.length === otherDecks.length &&
    last.own?.id === own?.id &&
    last.own?.name === own?.name &&
    last.otherDecks.every((deck, index) => deck === otherDecks[index]);
  const holdings = isSame ? last.holdings : new Map<string, Holding>();
  lastAnswers.set(stacks, {otherDecks, own, holdings});
  return ({name}: {name: string}) =>
    ensure(holdings, name, () => holdingOf(frontName(name), stacks, otherDecks, own));
}

/** With no finish chosen, a card costs its plain price unless it was only printed in foil. */
export const deckPriceOf = (card: Card | undefined, currency: Currency, finish?: Finish) =>
  card ? priceOf(card, finish ?? nearestFinish(card, 'plain'), currency) : null;

export interface Bill {
  copies: number;
  cents: number;
  /** Copies that have no price, and count as 0. */
  unpriced: number;
}

export function billOf(items: readonly DeckItem[], currency: Currency): Bill {
  const bill = {copies: 0, cents: 0, unpriced: 0};
  for (const {row, card} of items) {
    const price = deckPriceOf(card, currency, row.finish);
    bill.copies += row.qty;
    if (price === null) bill.unpriced += row.qty;
    else bill.cents += price * row.qty;
  }
  return bill;
}

/** The copies that the collection cannot supply. An owned copy covers one copy of any printing. */
export function missingFrom(items: readonly DeckItem[], stacks: readonly Stack[]): DeckItem[] {
  const owned = ownedByName(stacks);
  const left = new Map<string, number>();
  return items.flatMap(({row, card}) => {
    const name = frontName(row.name);
    const stock = left.get(name) ?? quantityOf(owned.get(name) ?? []);
    left.set(name, Math.max(stock - row.qty, 0));
    return row.qty > stock ? [{row: {...row, qty: row.qty - stock}, card}] : [];
  });
}
