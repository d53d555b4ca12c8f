import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Database} from '../db/database';
import {type SyncHead, syncHeads} from './schema';

export const markAt = ({generation}: SyncHead, sequence: number) => `${generation}:${sequence}`;

/** The sequence number in a mark, or undefined if the mark is from history that has been lost. */
export function sequenceOf(mark: string, head: SyncHead): number | undefined {
  if (mark === '') return 0;
  const [generation, sequence] = mark.split(':');
  const isKnown = generation === head.generation && Number(sequence) <= head.sequence;
  return isKnown ? Number(sequence) : undefined;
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

/** The head for a device at `mark`. A mark beyond the head shows that a backup was restored. */
export async function headFor(db: Database, userId: string, mark: string): Promise<SyncHead> {
  const isOwn = eq(syncHeads.userId, userId);
  const [head = await lockHead(db, userId)] = await db.select().from(syncHeads).where(isOwn);
  if (!mark.startsWith(head.generation) || sequenceOf(mark, head) !== undefined) return head;
  const [renewed] = await db
    .update(syncHeads)
    .set({generation: randomUUID()})
    .where(isOwn)
    .returning();
  return renewed ?? head;
}
