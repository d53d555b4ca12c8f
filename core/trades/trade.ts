import {z} from 'zod';
import {CURRENCIES} from '../cards/card';
import {cardRefSchema, refKey} from '../cards/cardRef';
import {quantitySchema, traitsSchema} from '../collection/entry';
import {idSchema, instantSchema, recordSchema} from '../shared/record';

export const MAX_TRADE_LINES = 1_000;
export const MAX_PARTNER_LENGTH = 60;
export const MAX_CASH_CENTS = 100_000_000;

export const SIDES = ['give', 'get'] as const;
export type Side = (typeof SIDES)[number];

export const tradeItemSchema = cardRefSchema.extend({
  side: z.enum(SIDES),
  qty: quantitySchema,
  finish: traitsSchema.shape.finish,
  condition: traitsSchema.shape.condition,
  language: traitsSchema.shape.language,
  /** An entry of the stack whose copies are given, however the line has since been regraded. */
  stackId: idSchema.optional(),
  /** Cents for one copy, after its condition. Null is "no price". */
  unitValue: z.number().int().nonnegative().nullable(),
});
export type TradeItem = z.infer<typeof tradeItemSchema>;

/** Money that goes with one side's cards. */
export const cashSchema = z.object({
  side: z.enum(SIDES),
  cents: z.number().int().positive().max(MAX_CASH_CENTS),
  currency: z.enum(CURRENCIES),
});
export type Cash = z.infer<typeof cashSchema>;

export const tradeSchema = recordSchema.extend({
  partnerLabel: z.string().max(MAX_PARTNER_LENGTH),
  status: z.enum(['draft', 'shared', 'completed', 'cancelled']),
  currency: z.enum(CURRENCIES),
  items: z.array(tradeItemSchema).max(MAX_TRADE_LINES),
  cash: cashSchema.optional(),
  createdAt: instantSchema,
  completedAt: instantSchema.optional(),
  /** The copies that completing it put into each entry, or took out if negative. */
  moved: z.record(z.string(), z.number().int()).optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

export const isOpen = ({status}: Pick<Trade, 'status'>) =>
  status === 'draft' || status === 'shared';

export const isBlank = ({status, items, cash, partnerLabel}: Trade) =>
  status === 'draft' && items.length === 0 && !cash && !partnerLabel;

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
