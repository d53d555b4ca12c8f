import {z} from 'zod';
import {CURRENCIES} from '../cards/card';
import {cardRefSchema, refKey} from '../cards/cardRef';
import {quantitySchema, traitsSchema} from '../collection/entry';
import {idSchema, instantSchema, recordSchema} from '../shared/record';

export const MAX_TRADE_LINES = 1_000;
export const MAX_PARTNER_LENGTH = 60;

export const SIDES = ['give', 'get'] as const;
export type Side = (typeof SIDES)[number];

export const tradeItemSchema = cardRefSchema.extend({
  side: z.enum(SIDES),
  qty: quantitySchema,
  finish: traitsSchema.shape.finish,
  condition: traitsSchema.shape.condition,
  language: traitsSchema.shape.language,
  /** For a card picked from the binder, the stack that it is taken from first. */
  stackId: idSchema.optional(),
  /** Cents for one copy, after its condition. Null is "no price". */
  unitValue: z.number().int().nonnegative().nullable(),
});
export type TradeItem = z.infer<typeof tradeItemSchema>;

export const tradeSchema = recordSchema.extend({
  partnerLabel: z.string().max(MAX_PARTNER_LENGTH),
  status: z.enum(['draft', 'shared', 'completed', 'cancelled']),
  currency: z.enum(CURRENCIES),
  items: z.array(tradeItemSchema).max(MAX_TRADE_LINES),
  createdAt: instantSchema,
  completedAt: instantSchema.optional(),
  /** The copies that completing it put into each entry, or took out if negative. */
  moved: z.record(z.string(), z.number().int()).optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

export const isOpen = ({status}: Pick<Trade, 'status'>) =>
  status === 'draft' || status === 'shared';

/** The key under which an entry's ledger has the copies that a trade took. */
export const flowKeyOf = (tradeId: string) => `trade:${tradeId}`;

export const isTradeFlow = (key: string) => key.startsWith(flowKeyOf(''));

/** Items with the same key are one line. */
export const itemKey = (item: TradeItem) =>
  [item.side, refKey(item), item.finish, item.condition, item.language, item.stackId].join('\0');

declare module '../store/tables' {
  interface SyncedTables {
    trades: Trade;
  }
}
