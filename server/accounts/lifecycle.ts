import {belongsTo, type DeviceAccounts, type KnownAccount} from '@deckbuilder/core/api/account';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import type {Database} from '../db/database';
import {accountTraces, type User, users} from './schema';
import {sha256} from './secrets';

const traceOf = (owner: string, accountId: string) => sha256(`${accountId} ${owner}`);

/** The first word on an id stands. */
async function addTraces(db: Database, owner: string, ids: string[], userId: string | null) {
  if (ids.length === 0) return;
  const rows = ids.map(id => ({hash: traceOf(owner, id), userId}));
  await db.insert(accountTraces).values(rows).onConflictDoNothing();
}

/** Finds or makes a person's account, given what their device knows of earlier ones. */
export function openAccount(
  db: Database,
  details: Pick<typeof users.$inferInsert, 'appleSub' | 'email' | 'appleGrant'>,
  {known, deletedIds}: DeviceAccounts,
): Promise<User> {
  const owner = details.appleSub;
  return db.transaction(async tx => {
    // A backup from before a deletion has brought the account back.
    await tx.delete(users).where(and(eq(users.appleSub, owner), inArray(users.id, deletedIds)));
    await addTraces(tx, owner, deletedIds, null);
    const [user] = (await tx
      .insert(users)
      .values(details)
      .onConflictDoUpdate({target: users.appleSub, set: details})
      .returning()) as [User];
    const ownIds = known.filter(it => belongsTo(it, {owner, email: user.email})).map(({id}) => id);
    await addTraces(tx, owner, ownIds, user.id);
    return user;
  });
}

/** Removes the account's rows, and leaves a trace that tells its devices to do the same. */
export function deleteAccount(db: Database, id: string): Promise<User | undefined> {
  return db.transaction(async tx => {
    const [user] = await tx.delete(users).where(eq(users.id, id)).returning();
    if (user) await addTraces(tx, user.appleSub, [id], null);
    return user;
  });
}

/** `presumedOwner` stands in where the device does not know whose an account was. */
export async function deletedAmong(db: Database, known: KnownAccount[], presumedOwner = '') {
  const ids = new Map(known.map(({id, owner}) => [traceOf(owner ?? presumedOwner, id), id]));
  const found = await db
    .select({hash: accountTraces.hash})
    .from(accountTraces)
    .where(and(inArray(accountTraces.hash, [...ids.keys()]), isNull(accountTraces.userId)));
  return found.flatMap(({hash}) => ids.get(hash) ?? []);
}
