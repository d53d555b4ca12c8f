import {PLANS} from '@deckbuilder/core/api/account';
import {index, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';

export const instant = () => timestamp({withTimezone: true});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  appleSub: text().notNull().unique(),
  email: text(),
  /** Apple's refresh token and the client it was issued to, encrypted. */
  appleGrant: text(),
  plan: text({enum: PLANS}).notNull().default('free'),
  planRenewsAt: instant(),
  createdAt: instant().notNull().defaultNow(),
});
export type User = typeof users.$inferSelect;

/** The column that ties a row to its account, and deletes the row with it. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, which tells its other devices to clear themselves. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

/** The ids by which devices know an account: its own, and those it had on a database since lost. */
export const accountTraces = pgTable(
  'account_traces',
  {
    /** Of the owner and the id together, so that it names nobody and only the owner can add to it. */
    hash: text().primaryKey(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
  },
  table => [index().on(table.userId)],
);

export const nonces = pgTable('nonces', {
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
