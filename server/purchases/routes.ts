import type {Account} from '@deckbuilder/core/api/account';
import {receiptSchema} from '@deckbuilder/core/api/purchases';
import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {users} from '../accounts/schema';
import {accountOf} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {reconcile} from './ledger';
import type {Stores} from './stores';
import {receiptRefused} from './subscription';

const notificationSchema = z.object({signedPayload: z.string()});

export function purchaseRoutes(api: FastifyInstance, context: ServerContext, stores: Stores) {
  api.post('/purchases/verify', async ({account, body}): Promise<Account> => {
    const {store, receipt} = receiptSchema.parse(body);
    const gateway = stores[store];
    if (!gateway) throw receiptRefused(`this server takes no purchases from the ${store} store`);
    const transactionId = await gateway.transactionIdOf(receipt);
    if ((await reconcile(context, gateway, {store, transactionId}, account.id)) !== account.id) {
      throw new ApiError(409, 'ownedElsewhere', 'This subscription belongs to another account.');
    }
    const [user] = await context.db.select().from(users).where(eq(users.id, account.id));
    return user ? accountOf(user, context.now()) : account;
  });
}

export function notificationRoutes(api: FastifyInstance, context: ServerContext, {apple}: Stores) {
  if (!apple) return;
  // Notifications repeat and arrive out of order, so each one only prompts a fresh read.
  api.post('/purchases/app-store-notifications', async ({body}) => {
    const transactionId = await apple.subjectOf(notificationSchema.parse(body).signedPayload);
    if (transactionId) await reconcile(context, apple, {store: 'apple', transactionId});
    return {};
  });
}
