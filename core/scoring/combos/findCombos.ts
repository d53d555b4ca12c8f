import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {ensure} from '../../shared/collections';
import {cardKey, type ComboRow, ratingKey, type Ratings} from '../ratings/ratings';
import type {Part} from './comboRule';
import {isEarly} from './pace';
import {COMBO_RULES, partsOf} from './parts';
import {isNewerThanLists, listedWith} from './published';

export interface Combo {
  cards: [Card, Card];
  does: string;
  /** Too fast or too final for bracket 3. */
  isEarly: boolean;
  /**
   * `listed` is published, and `new` is a text match with a card that is newer than the list. Both
   * count towards the bracket. `minor` is published as too weak to count, and `possible` is a text
   * match of older cards that the list does not hold.
   */
  status: 'listed' | 'new' | 'minor' | 'possible';
}

export const countsForBracket = ({status}: Combo) => status === 'listed' || status === 'new';

/** A deck's cards, one printing of each, by `cardKey`. */
export const linesByKey = (lines: readonly DeckLine[]) =>
  new Map(lines.map(line => [cardKey(line.card), line]));

function cardsByPart(held: ReadonlyMap<string, DeckLine>): Map<Part, Card[]> {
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

/** What the text rules make of some cards, whatever the lists say. */
export function matchedCombos(
  held: ReadonlyMap<string, DeckLine>,
  ratings: Ratings,
): Map<string, Combo> {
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
          status: [first, second].some(card => isNewerThanLists(card, ratings))
            ? 'new'
            : 'possible',
        }));
      }
    }
  }
  return found;
}

/** Every pair in the deck that is a combo or may be one, early ones first. */
export function allCombos(lines: readonly DeckLine[], ratings: Ratings): Combo[] {
  const held = linesByKey(lines);
  const found = matchedCombos(held, ratings);
  for (const [key, {card}] of held) {
    listedWith(key, ratings).forEach((row, partnerKey) => {
      const partner = key < partnerKey && held.get(partnerKey)?.card;
      if (!partner) return;
      const pair = pairKey(card, partner);
      if (!hasCommandersFor(row, held)) found.delete(pair);
      else {
        const status = row.pace === 'minor' ? 'minor' : 'listed';
        found.set(pair, {
          cards: [card, partner],
          does: row.does,
          isEarly: row.pace === 'early',
          status,
        });
      }
    });
  }
  return [...found.values()].sort((a, b) => Number(b.isEarly) - Number(a.isEarly));
}

/** The two-card combos that count towards the deck's bracket. */
export const findCombos = (lines: readonly DeckLine[], ratings: Ratings) =>
  allCombos(lines, ratings).filter(countsForBracket);
