import {z} from 'zod';
import {instantSchema} from '../shared/record';

export const COLORS = ['W', 'U', 'B', 'R', 'G'] as const;
export type Color = (typeof COLORS)[number];

export const FINISHES = ['plain', 'foil', 'etched'] as const;
export type Finish = (typeof FINISHES)[number];

export const CURRENCIES = ['usd', 'eur'] as const;
export type Currency = (typeof CURRENCIES)[number];

const text = z.string();
const colors = z.array(z.enum(COLORS));

const faceSchema = z.object({
  name: text,
  manaCost: text,
  typeLine: text,
  oracleText: text,
  power: text.optional(),
  toughness: text.optional(),
  loyalty: text.optional(),
});
export type CardFace = z.infer<typeof faceSchema>;

export const cardSchema = z.object({
  scryfallId: text.min(1),
  oracleId: text,
  /** The full name, `A // B` for a card with several faces. */
  name: text,
  /** Flavour and localised titles, which are what the card shows in print. */
  otherNames: z.array(text).optional(),
  /** Lower case. */
  setCode: text,
  setName: text,
  collectorNumber: text,
  releasedAt: text,
  rarity: text,
  language: text,
  layout: text,
  manaValue: z.number(),
  colors,
  colorIdentity: colors,
  keywords: z.array(text),
  /** Front first. A card with one face has one item. */
  faces: z.tuple([faceSchema], faceSchema),
  imageUrl: text.optional(),
  backImageUrl: text.optional(),
  /** Whole cents. An absent price is "no price". */
  prices: z.record(z.enum(CURRENCIES), z.partialRecord(z.enum(FINISHES), z.number().int())),
  /** Empty when Scryfall does not say. */
  finishes: z.array(z.enum(FINISHES)),
  legality: z.enum(['legal', 'banned', 'notLegal', 'unknown']),
  gameChanger: z.boolean(),
  isUniversesBeyond: z.boolean(),
  digital: z.boolean(),
  /** Absent when Scryfall does not say. */
  onArena: z.boolean().optional(),
  /** Popularity in Commander; 1 is the most played card. */
  edhrecRank: z.number().optional(),
  // What tells printings apart. Each is absent when Scryfall does not say.
  artist: text.optional(),
  /** Such as `prerelease`, `promopack` and `stamped`. */
  promoTypes: z.array(text).optional(),
  /** `1993`, `1997`, `2003`, `2015` or `future`. */
  frame: text.optional(),
  /** Such as `showcase` and `extendedart`. */
  frameEffects: z.array(text).optional(),
  borderColor: text.optional(),
  /** Such as `expansion`, `promo` and `memorabilia`. */
  setType: text.optional(),
  oversized: z.literal(true).optional(),
  mtgoId: z.number().optional(),
  mtgoFoilId: z.number().optional(),
  tcgplayerId: z.number().optional(),
  cardmarketId: z.number().optional(),
  fetchedAt: instantSchema,
  /** The device's catalogue has it, so the store need not save it. */
  isCatalogued: z.literal(true).optional(),
});

/** One printing. Immutable: a refresh replaces the object, so results may be cached against it. */
export type Card = z.infer<typeof cardSchema>;
export type Legality = Card['legality'];

export const typeLineOf = (card: Card) => card.faces.map(face => face.typeLine).join(' // ');

export const oracleTextOf = (card: Card) => card.faces.map(face => face.oracleText).join('\n');

/** Judged by the front face, as the rules do everywhere but the battlefield and the stack. */
export const hasType = (card: Card, type: string) => card.faces[0].typeLine.includes(type);

export const isLand = (card: Card) => hasType(card, 'Land');

export const isBasicLand = (card: Card) => isLand(card) && hasType(card, 'Basic');

const EXTRA_LAYOUTS = new Set([
  'token',
  'double_faced_token',
  'emblem',
  'art_series',
  'front_card',
]);

/** Tokens, emblems, art cards and theme cards: collectable, but not part of a deck. */
export const isExtra = (card: Card) => EXTRA_LAYOUTS.has(card.layout);

/** Gold-bordered and oversized printings are often the cheapest, but cannot be played. */
export const isSouvenir = (card: Card) => card.setType === 'memorabilia' || card.oversized === true;
