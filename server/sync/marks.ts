import {randomUUID} from 'node:crypto';
import {and, eq, lt} from 'drizzle-orm';
import type {Database} from '../db/database';
import {syncGenerations, type SyncHead, syncHeads} from './schema';

/** A device that is further behind than this compares all its records with the server's. */
const REMEMBERED_CHANGES = 100_000;

export const markAt = ({generation}: SyncHead, sequence: number) => `${generation}:${sequence}`;

/** The sequence number in a mark, or undefined if the mark is from history that has been lost. */
export async function sequenceOf(db: Database, mark: string, head: SyncHead) {
  if (mark === '') return 0;
  const [generation = '', sequence] = mark.split(':');
  const isNamed = and(
    eq(syncGenerations.userId, head.userId),
    eq(syncGenerations.generation, generation),
  );
  const [known] =
    generation === head.generation
      ? [head]
      : await db.select().from(syncGenerations).where(isNamed);
  return known && Number(sequence) <= known.sequence ? Number(sequence) : undefined;
}

/** The account's head, made on first use and locked until the transaction ends. */
export async function lockHead(tx: Database, userId: string): Promise<SyncHead> {
  const [head] = await tx
    .insert(syncHeads)
    .values({userId})
    .onConflictDoUpdate({target: syncHeads.userId, set: {userId}})
    .returning();
  return head as SyncHead;
}

export async function headOf(db: Database, userId: string): Promise<SyncHead> {
  const [head] = await db.select().from(syncHeads).where(eq(syncHeads.userId, userId));
  return head ?? lockHead(db, userId);
}

/** Ends a locked head's generation, and begins the next. */
export async function advanceHead(
  tx: Database,
  {userId, generation, sequence}: SyncHead,
  change: Pick<SyncHead, 'sequence' | 'storedBytes'>,
): Promise<SyncHead> {
  const next = {userId, generation: randomUUID(), ...change};
  const isOld = lt(syncGenerations.sequence, sequence - REMEMBERED_CHANGES);
  await tx.delete(syncGenerations).where(and(eq(syncGenerations.userId, userId), isOld));
  await tx.insert(syncGenerations).values({userId, generation, sequence});
  await tx.update(syncHeads).set(next).where(eq(syncHeads.userId, userId));
  return next;
}
