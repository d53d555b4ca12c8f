import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import type {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';

/** One printing of each Commander-legal card. */
export function legalCards(catalog: CardCatalog): Card[] {
  const cards = new Map<string, Card>();
  for (const card of catalog.cards) {
    if (card.legality !== 'legal' || isExtra(card)) continue;
    // A reversible printing repeats the name ("A // A"), so any other printing replaces it.
    const kept = cards.get(card.oracleId);
    if (!kept || kept.layout === 'reversible_card') cards.set(card.oracleId, card);
  }
  return [...cards.values()];
}
