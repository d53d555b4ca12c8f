import {z} from 'zod';
import {type Card, COLORS, CURRENCIES, FINISHES} from '../cards/card';
import {instantSchema} from '../shared/record';

const text = z.string();
const colors = z.array(z.enum(COLORS));
const face = z.object({
  name: text,
  manaCost: text,
  typeLine: text,
  oracleText: text,
  power: text.optional(),
  toughness: text.optional(),
});

/** Checks card data that comes from a file rather than from Scryfall. */
export const cardSchema: z.ZodType<Card> = z.looseObject({
  scryfallId: text.min(1),
  oracleId: text,
  name: text,
  otherNames: z.array(text).optional(),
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
  faces: z.tuple([face], face),
  imageUrl: text.optional(),
  backImageUrl: text.optional(),
  prices: z.record(z.enum(CURRENCIES), z.partialRecord(z.enum(FINISHES), z.number().int())),
  finishes: z.array(z.enum(FINISHES)),
  legality: z.enum(['legal', 'banned', 'notLegal', 'unknown']),
  gameChanger: z.boolean(),
  isUniversesBeyond: z.boolean(),
  digital: z.boolean(),
  onArena: z.boolean().optional(),
  edhrecRank: z.number().optional(),
  fetchedAt: instantSchema,
});
