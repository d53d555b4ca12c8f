import type {Database} from '@deckbuilder/server/db/database';
import {records, syncGenerations, syncHeads} from '@deckbuilder/server/sync/schema';
import {eq} from 'drizzle-orm';
import {chunk} from 'es-toolkit/array';

/** Copies an account's rows as a database backup would. The function that it returns restores them. */
export async function copyAccount(db: Database, userId: string) {
  const tables = [syncHeads, syncGenerations, records];
  const copies = await Promise.all(
    tables.map(table => db.select().from(table).where(eq(table.userId, userId))),
  );
  return async () => {
    for (const [at, table] of tables.entries()) {
      await db.delete(table).where(eq(table.userId, userId));
      for (const rows of chunk(copies[at] ?? [], 2_000)) await db.insert(table).values(rows);
    }
  };
}
