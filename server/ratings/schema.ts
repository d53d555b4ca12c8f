import {pgTable, text} from 'drizzle-orm/pg-core';

export const ratingFiles = pgTable('rating_files', {
  kind: text({enum: ['salt', 'combos']}).primaryKey(),
  version: text().notNull(),
  /** The rows as JSON. They are only ever read and replaced whole. */
  body: text().notNull(),
});
