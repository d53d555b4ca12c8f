import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {ensure} from '../../shared/collections';
import {ratingKey, type Ratings} from '../ratings/ratings';
import {hasCommandersFor, linesByKey} from './findCombos';
import {listedWith} from './published';

/** A card that the deck lacks, and that would make a published combo with each of `partners`. */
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
    for (const row of listedWith(key, ratings).values()) {
      if (row.pace === 'minor' || !hasCommandersFor(row, held)) continue;
      for (const name of row.cards) offer(name, card, row.does);
    }
  }
  return [...found.values()].sort((a, b) => b.partners.length - a.partners.length);
}
