import {bigint, index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {ownerId} from '../accounts/schema';

/** An account's place in its own history. Writers lock this row, so numbers commit in order. */
export const syncHeads = pgTable('sync_heads', {
  userId: ownerId().primaryKey(),
  /** New with each write, so that a database that was put back never repeats a mark. */
  generation: uuid().notNull().defaultRandom(),
  sequence: bigint({mode: 'number'}).notNull().default(0),
  storedBytes: bigint({mode: 'number'}).notNull().default(0),
});
export type SyncHead = typeof syncHeads.$inferSelect;

/** The generations that the head has had. A mark from any other is from history that was lost. */
export const syncGenerations = pgTable(
  'sync_generations',
  {
    userId: ownerId(),
    generation: uuid().notNull(),
    /** The last sequence number in it. */
    sequence: bigint({mode: 'number'}).notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.generation]}),
    index().on(table.userId, table.sequence),
  ],
);

export const records = pgTable(
  'records',
  {
    userId: ownerId(),
    /** `table/recordId`. */
    key: text().notNull(),
    updatedAt: bigint({mode: 'number'}).notNull(),
    sequence: bigint({mode: 'number'}).notNull(),
    /** The record as JSON, or null for a tombstone. Not jsonb, which refuses some of users' text. */
    body: text(),
  },
  table => [
    primaryKey({columns: [table.userId, table.key]}),
    index().on(table.userId, table.sequence),
  ],
);
