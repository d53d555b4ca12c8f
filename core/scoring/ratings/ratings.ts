import {z} from 'zod';
import type {Card} from '../../cards/card';
import {frontName, nameKey} from '../../cards/names';
import {perCard} from '../../cards/perCard';
import {ensure} from '../../shared/collections';

export const MAX_SALT = 4;

const cardNameSchema = z.string().min(1).max(300);

/** A card's `ratingKey` and its surveyed salt. */
export const saltRowSchema = z.tuple([cardNameSchema, z.number().min(0).max(MAX_SALT)]);
export type SaltRow = z.infer<typeof saltRowSchema>;

export const comboRowSchema = z.object({
  cards: z.tuple([cardNameSchema, cardNameSchema]),
  does: z.string().max(300),
  /** A `minor` combo is known but too weak to count towards a bracket. */
  pace: z.enum(['early', 'late', 'minor']),
  /** Those of `cards` that work only as the commander. */
  commanders: z.array(cardNameSchema).max(2).optional(),
});
export type ComboRow = z.infer<typeof comboRowSchema>;

const PACES: Record<string, ComboRow['pace']> = {R: 'early', S: 'late', P: 'late'};

/** The meaning of Commander Spellbook's bracket tag. */
export const paceOf = (tag: string) => PACES[tag] ?? 'minor';

/** Everything that an operator has loaded, as the server sends it. */
export const ratingsSchema = z.object({
  version: z.string().max(200),
  salt: z.array(saltRowSchema),
  combos: z.array(comboRowSchema),
});
export type RatingRows = z.infer<typeof ratingsSchema>;

/** Published files name a two-faced card by its front or in full, so only the front counts. */
export const ratingKey = (name: string) => nameKey(frontName(name));

/** An operator's ratings, indexed by `ratingKey`. */
export interface Ratings {
  salt: ReadonlyMap<string, number>;
  /** Each combo stands under both of its cards, and there under the other one. */
  combos: ReadonlyMap<string, ReadonlyMap<string, ComboRow>>;
}

export function indexRatings(rows: Omit<RatingRows, 'version'>): Ratings {
  const keys = new Map<string, string>();
  const keyOf = (name: string) => ensure(keys, name, () => ratingKey(name));
  const combos = new Map<string, Map<string, ComboRow>>();
  const partnersOf = (key: string) => ensure(combos, key, () => new Map<string, ComboRow>());
  for (const combo of rows.combos) {
    const [first, second] = [keyOf(combo.cards[0]), keyOf(combo.cards[1])];
    partnersOf(first).set(second, combo);
    partnersOf(second).set(first, combo);
  }
  return {salt: new Map(rows.salt), combos};
}

export const NO_RATINGS = indexRatings({salt: [], combos: []});

/** The key under which ratings and our own tables know a card, whatever its printing. */
export const cardKey = perCard(card => ratingKey(card.name));

/** Card names hold commas, so lists of them are written with semicolons. */
export const namesIn = (list: string) => list.split(';').map(name => name.trim());

/** A test for cards that are alone of their kind, which no pattern is worth writing for. */
export function isNamed(list: string): (card: Card) => boolean {
  const keys = new Set(namesIn(list).map(ratingKey));
  return card => keys.has(cardKey(card));
}
