import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {and, eq, lte, max, sql} from 'drizzle-orm';
import type {FastifyBaseLogger} from 'fastify';
import {z} from 'zod';
import {users} from '../accounts/schema';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {ApiError, describeError} from '../http/apiError';
import {type Purchase, purchases} from './schema';
import type {Stores} from './stores';
import {receiptRefused, type StoreGateway, type Subscription} from './subscription';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** Both stores give up on a failed renewal after this long. */
const RECOVERY_MS = 60 * DAY_MS;
const CHECKS_PER_RUN = 500;

type PurchaseKey = Pick<Purchase, 'store' | 'transactionId'>;

const isPurchase = ({store, transactionId}: PurchaseKey) =>
  and(eq(purchases.store, store), eq(purchases.transactionId, transactionId));

function nextCheck({status, expiresAt, acknowledge}: Subscription, now: number): Date | null {
  if (acknowledge) return new Date(now);
  if (status === 'pending') return new Date(now + HOUR_MS);
  if (status === 'active' && expiresAt > now) return new Date(Math.min(expiresAt, now + DAY_MS));
  if (now > expiresAt + RECOVERY_MS) return null;
  return new Date(now + (now < expiresAt + DAY_MS ? HOUR_MS : DAY_MS));
}

/** The account named at purchase while it exists, and otherwise whoever has claimed the purchase. */
async function ownerOf(tx: Database, {buyerId}: Subscription, claimantId?: string) {
  const id = z.guid().safeParse(buyerId).data;
  const [buyer] = id ? await tx.select({id: users.id}).from(users).where(eq(users.id, id)) : [];
  return buyer?.id ?? claimantId;
}

async function updatePlan(tx: Database, userId: string) {
  await tx.select({id: users.id}).from(users).where(eq(users.id, userId)).for('no key update');
  const [{planRenewsAt} = {planRenewsAt: null}] = await tx
    .select({planRenewsAt: max(purchases.expiresAt)})
    .from(purchases)
    .where(and(eq(purchases.userId, userId), eq(purchases.status, 'active')));
  const plan = planRenewsAt ? 'premium' : 'free';
  await tx.update(users).set({plan, planRenewsAt}).where(eq(users.id, userId));
}

/** Asks the store about a subscription and sets its owner's plan. Returns the owner, if it has one. */
export async function reconcile(
  {db, now}: ServerContext,
  gateway: StoreGateway,
  key: PurchaseKey,
  callerId?: string,
): Promise<string | undefined> {
  const subscription = await gateway.read(key.transactionId);
  const {productId, status, expiresAt, replaces} = subscription;
  if (productId !== PREMIUM_PRODUCT_ID) throw receiptRefused('it is for another product');

  const ownerId = await db.transaction(async tx => {
    // Two accounts that send one receipt at the same moment take turns.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${key.transactionId}))`);
    const [held] = await tx.select().from(purchases).where(isPurchase(key));
    const userId = await ownerOf(tx, subscription, held?.userId ?? callerId);
    if (!userId) return undefined;
    const checkAt = nextCheck(subscription, now());
    const state = {userId, productId, status, expiresAt: new Date(expiresAt), checkAt};
    await tx
      .insert(purchases)
      .values({...key, ...state})
      .onConflictDoUpdate({target: [purchases.store, purchases.transactionId], set: state});
    const retired = replaces
      ? await tx
          .update(purchases)
          .set({status: 'expired', checkAt: null})
          .where(isPurchase({...key, transactionId: replaces}))
          .returning()
      : [];
    const affected = new Set([userId, held?.userId ?? userId, ...retired.map(row => row.userId)]);
    for (const id of affected) await updatePlan(tx, id);
    return userId;
  });
  // The purchase is due for a check until this succeeds, so a failure is tried again.
  if (ownerId) await subscription.acknowledge?.().catch(() => {});
  return ownerId;
}

/** Hears of renewals, refunds and expiry by asking, since Google's notifications need Pub/Sub. */
export async function recheckPurchases(
  context: ServerContext,
  stores: Stores,
  log: FastifyBaseLogger,
) {
  const {db, now} = context;
  const due = await db
    .select({store: purchases.store, transactionId: purchases.transactionId})
    .from(purchases)
    .where(lte(purchases.checkAt, new Date(now())))
    .orderBy(purchases.checkAt)
    .limit(CHECKS_PER_RUN);
  for (const key of due) {
    try {
      const gateway = stores[key.store];
      if (!gateway) throw new Error(`The ${key.store} store is not set up on this server.`);
      await reconcile(context, gateway, key);
    } catch (error) {
      log.warn(describeError(error));
      const isRefused = error instanceof ApiError && error.code === 'receiptRefused';
      const checkAt = new Date(now() + (isRefused ? DAY_MS : HOUR_MS / 4));
      await db.update(purchases).set({checkAt}).where(isPurchase(key));
    }
  }
}
