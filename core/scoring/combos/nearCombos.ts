import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {ensure} from '../../shared/collections';
import {cardKey, ratingKey, type Ratings} from '../ratings/ratings';
import {cardsByPart, hasCommandersFor, linesByKey} from './findCombos';
import {COMBO_RULES} from './parts';

/** A card that the deck lacks, and that would make a combo with each of `partners`. */
export interface NearCombo {
  missing: string;
  partners: Card[];
  /** What it does with the first partner. */
  does: string;
}

/** The cards that the deck is one short of a combo by, those with most partners first. */
export function nearCombos(lines: readonly DeckLine[], ratings: Ratings): NearCombo[] {
  const held = linesByKey(lines);
  const found = new Map<string, NearCombo>();
  const offer = (missing: string, partner: Card, does: string) => {
    const key = ratingKey(missing);
    if (!held.has(key))
      ensure(found, key, () => ({missing, partners: [], does})).partners.push(partner);
  };

  for (const [key, {card}] of held) {
    for (const row of ratings.combos.get(key)?.values() ?? []) {
      if (row.pace === 'minor' || !hasCommandersFor(row, held)) continue;
      for (const name of row.cards) offer(name, card, row.does);
    }
  }

  const cards = cardsByPart(held);
  for (const {parts, does} of COMBO_RULES) {
    for (const [owned, wanted] of [parts, [parts[1], parts[0]] as const]) {
      for (const card of cards.get(owned) ?? []) {
        const listed = ratings.combos.get(cardKey(card));
        for (const name of wanted.names) if (!listed?.has(ratingKey(name))) offer(name, card, does);
      }
    }
  }
  return Array.from(found.values(), near => ({
    ...near,
    partners: [...new Set(near.partners)],
  })).sort((a, b) => b.partners.length - a.partners.length);
}
