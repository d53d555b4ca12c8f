import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {ensure} from '../../shared/collections';
import {cardKey, type ComboRow, ratingKey, type Ratings} from '../ratings/ratings';
import type {Part} from './comboRule';
import {isEarly} from './pace';
import {COMBO_RULES, partsOf} from './parts';

export interface Combo {
  cards: [Card, Card];
  does: string;
  isEarly: boolean;
}

/** A deck's cards, one printing of each, by `cardKey`. */
export const linesByKey = (lines: readonly DeckLine[]) =>
  new Map(lines.map(line => [cardKey(line.card), line]));

export function cardsByPart(held: ReadonlyMap<string, DeckLine>): Map<Part, Card[]> {
  const cards = new Map<Part, Card[]>();
  for (const {card} of held.values()) {
    for (const part of partsOf(card)) ensure(cards, part, () => []).push(card);
  }
  return cards;
}

/** False when the combo needs a card in the command zone that this deck has elsewhere, or lacks. */
export const hasCommandersFor = (row: ComboRow, held: ReadonlyMap<string, DeckLine>) =>
  row.commanders?.every(name => held.get(ratingKey(name))?.isCommander) ?? true;

const pairKey = (first: Card, second: Card) => [cardKey(first), cardKey(second)].sort().join('+');

function ownCombos(held: ReadonlyMap<string, DeckLine>): Map<string, Combo> {
  const found = new Map<string, Combo>();
  const cards = cardsByPart(held);
  for (const rule of COMBO_RULES) {
    for (const first of cards.get(rule.parts[0]) ?? []) {
      for (const second of cards.get(rule.parts[1]) ?? []) {
        if (first === second) continue;
        ensure(found, pairKey(first, second), (): Combo => ({
          cards: [first, second],
          does: rule.does,
          isEarly: isEarly(rule, [first, second]),
        }));
      }
    }
  }
  return found;
}

/** The deck's two-card combos, early ones first. Where the operator lists a pair, that verdict holds. */
export function findCombos(lines: readonly DeckLine[], ratings: Ratings): Combo[] {
  const held = linesByKey(lines);
  const found = ownCombos(held);
  for (const [key, {card}] of held) {
    ratings.combos.get(key)?.forEach((row, partnerKey) => {
      const partner = key < partnerKey && held.get(partnerKey)?.card;
      if (!partner) return;
      const pair = pairKey(card, partner);
      if (row.pace === 'minor' || !hasCommandersFor(row, held)) found.delete(pair);
      else found.set(pair, {cards: [card, partner], does: row.does, isEarly: row.pace === 'early'});
    });
  }
  return [...found.values()].sort((a, b) => Number(b.isEarly) - Number(a.isEarly));
}
