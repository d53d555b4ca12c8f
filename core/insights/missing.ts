import {type Card, type Currency, type Finish, FINISHES, isSouvenir} from '../cards/card';
import {refOf} from '../cards/cardRef';
import type {CardFinder, LookupOptions} from '../cards/cardSource';
import {priceOf} from '../cards/money';
import type {Stack} from '../collection/stack';
import {type DeckItem, rowKey} from '../deckRules/deck';
import {deckPriceOf} from '../decks/ownership';

/** Every printing in a set, in the set's order. */
export async function cardsOfSet(finder: CardFinder, code: string, options?: LookupOptions) {
  const cards: Card[] = [];
  for (let page = 1, hasMore = true; hasMore; page++) {
    const found = await finder.search(`e:${code} unique:prints order:set`, page, options);
    cards.push(...found.cards);
    hasMore = found.hasMore;
  }
  return cards;
}

/** One copy of each of a set's printings that the collection has no real copy of. */
export function missingFromSet(cards: readonly Card[], stacks: readonly Stack[]): DeckItem[] {
  const code = cards[0]?.setCode;
  const owned = new Set(
    stacks.flatMap(stack => (stack.setCode === code && !stack.proxy ? stack.collectorNumber : [])),
  );
  return cards
    .filter(card => !owned.has(card.collectorNumber))
    .map(card => ({card, row: {...refOf(card), qty: 1, section: 'main'}}));
}

/** The item in the cheapest playable printing and finish. It stays as it is if none costs less. */
function cheapened(item: DeckItem, printings: readonly Card[], currency: Currency): DeckItem {
  let best: {card: Card; finish: Finish} | undefined;
  let least = deckPriceOf(item.card, currency, item.row.finish) ?? Infinity;
  for (const card of printings) {
    if (card.digital || isSouvenir(card)) continue;
    for (const finish of FINISHES) {
      const cents = priceOf(card, finish, currency) ?? Infinity;
      if (cents < least) [best, least] = [{card, finish}, cents];
    }
  }
  if (!best) return item;
  return {card: best.card, row: {...item.row, ...refOf(best.card), finish: best.finish}};
}

/** Items that come to the same printing are joined. `printings` is by card name. */
export function atCheapest(
  items: readonly DeckItem[],
  printings: ReadonlyMap<string, readonly Card[]>,
  currency: Currency,
): DeckItem[] {
  const joined = new Map<string, DeckItem>();
  for (const item of items) {
    const {card, row} = cheapened(item, printings.get(item.row.name) ?? [], currency);
    const qty = row.qty + (joined.get(rowKey(row))?.row.qty ?? 0);
    joined.set(rowKey(row), {card, row: {...row, qty}});
  }
  return [...joined.values()];
}
