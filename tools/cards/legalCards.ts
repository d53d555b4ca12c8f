import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import type {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';

const isPriced = (card: Card) => card.prices.usd.plain !== undefined;

/** One printing of each Commander-legal card. */
export function legalCards(catalog: CardCatalog): Card[] {
  const cards = new Map<string, Card>();
  for (const card of catalog.cards) {
    if (card.legality !== 'legal' || isExtra(card)) continue;
    // A reversible printing repeats the name ("A // A"), so any other printing replaces it.
    const kept = cards.get(card.oracleId);
    // Salt reads the price, so a priced printing replaces one without.
    const isBetter = kept && !isPriced(kept) && isPriced(card) && card.layout !== 'reversible_card';
    if (!kept || kept.layout === 'reversible_card' || isBetter) cards.set(card.oracleId, card);
  }
  return [...cards.values()];
}
