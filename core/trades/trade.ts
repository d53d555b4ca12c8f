import {z} from 'zod';
import {CURRENCIES, FINISHES} from '../cards/card';
import {cardRefSchema} from '../cards/cardRef';
import {CONDITIONS, quantitySchema} from '../collection/entry';
import {instantSchema, recordSchema} from '../shared/record';

export const SIDES = ['give', 'get'] as const;
export type Side = (typeof SIDES)[number];

export const tradeItemSchema = cardRefSchema.extend({
  side: z.enum(SIDES),
  qty: quantitySchema,
  finish: z.enum(FINISHES),
  condition: z.enum(CONDITIONS),
  /** Cents for one copy, after its condition. Null is "no price". */
  unitValue: z.number().int().nonnegative().nullable(),
});
export type TradeItem = z.infer<typeof tradeItemSchema>;

export const tradeSchema = recordSchema.extend({
  partnerLabel: z.string().max(60),
  status: z.enum(['draft', 'shared', 'completed', 'cancelled']),
  currency: z.enum(CURRENCIES),
  items: z.array(tradeItemSchema).max(1_000),
  createdAt: instantSchema,
  completedAt: instantSchema.optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

export const isOpen = ({status}: Trade) => status === 'draft' || status === 'shared';
