import {uniqBy} from 'es-toolkit/array';
import type {Card, Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {priceOf} from '../cards/money';
import {foldText} from '../cards/names';
import type {StoreReader} from '../store/transaction';
import {placeKey, type Traits} from './entry';
import {deckHolding} from './place';
import type {Stack} from './stack';

/** A stack with its card and price, ready to be searched, sorted and summed. */
export interface Holding {
  stack: Stack;
  card: Card | undefined;
  /** Every name that the card goes by, folded. The English name comes first. */
  names: string;
  /** Cents for one copy. Null is "no price". */
  unitPrice: number | null;
  currency: Currency;
  /** The built deck that the copies are in. They are free if there is none. */
  deckName: string | undefined;
}

/** Where to find the copies: in their deck, or else at their location, which may be empty. */
export const placeName = ({deckName, stack}: Holding) => deckName ?? stack.location;

/** Each place once, by name. "No location" comes last. */
export const placesOf = (holdings: readonly Holding[]) =>
  uniqBy([...new Set(holdings.map(placeName))], placeKey).sort(
    (a, b) => Number(!a) - Number(!b) || a.localeCompare(b),
  );

/** What one copy adds to the collection's value. A proxy adds nothing. */
export const copyPrice = (
  card: Card | undefined,
  {finish, proxy}: Pick<Traits, 'finish' | 'proxy'>,
  currency: Currency,
) => (proxy ? 0 : priceOf(card, finish, currency));

export function holdingsOf(
  stacks: readonly Stack[],
  reader: StoreReader,
  currency: Currency,
): Holding[] {
  return stacks.map(stack => {
    const card = cardFor(reader, stack);
    const names = foldText(
      card?.otherNames ? `${stack.name} ${card.otherNames.join(' ')}` : stack.name,
    );
    const unitPrice = copyPrice(card, stack, currency);
    return {stack, card, names, unitPrice, currency, deckName: deckHolding(reader, stack)?.name};
  });
}

export interface Tally {
  cards: number;
  cents: number;
  /** Copies that count as 0 because they have no price. */
  unpriced: number;
}

export function tallyOf(holdings: readonly Holding[]): Tally {
  const tally = {cards: 0, cents: 0, unpriced: 0};
  holdings.forEach(({stack, unitPrice}) => {
    tally.cards += stack.quantity;
    if (unitPrice === null) tally.unpriced += stack.quantity;
    else tally.cents += unitPrice * stack.quantity;
  });
  return tally;
}
