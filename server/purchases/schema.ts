import {STORES} from '@deckbuilder/core/api/purchases';
import {index, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {instant, ownerId} from '../accounts/schema';

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    store: text({enum: STORES}).notNull(),
    /** What names the subscription across renewals: Apple's original id, or Google's token. */
    transactionId: text().notNull(),
    productId: text().notNull(),
    status: text({enum: ['pending', 'active', 'expired', 'refunded']}).notNull(),
    expiresAt: instant().notNull(),
    /** When to ask the store again. Null once it can no longer change. */
    checkAt: instant(),
  },
  table => [
    unique().on(table.store, table.transactionId),
    index().on(table.userId),
    index().on(table.checkAt),
  ],
);
export type Purchase = typeof purchases.$inferSelect;
