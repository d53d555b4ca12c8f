import {
  type Deleted,
  deviceAccountsSchema,
  type Nonce,
  type Session,
  signInSchema,
} from '@deckbuilder/core/api/account';
import {and, eq, gt, lt} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {describeError} from '../http/apiError';
import {type Issuer, signInRefused, verifyIdentity} from './issuer';
import {deleteAccount, deletedAmong, openAccount} from './lifecycle';
import {nonces, sessions} from './schema';
import {newSecret, sha256} from './secrets';
import {accountOf, closeSession, openSession} from './sessions';

const NONCE_MS = 15 * 60_000;

export function signInRoutes(api: FastifyInstance, context: ServerContext, issuer: Issuer) {
  const {db, now} = context;

  async function spendNonce(hash: string) {
    const isLive = and(eq(nonces.hash, hash), gt(nonces.expiresAt, new Date(now())));
    return (await db.delete(nonces).where(isLive).returning()).length > 0;
  }

  api.post('/auth/nonce', async (): Promise<Nonce> => {
    const nonce = newSecret();
    const hash = sha256(nonce);
    await db.insert(nonces).values({hash, expiresAt: new Date(now() + NONCE_MS)});
    return {nonce, hashedNonce: hash};
  });

  api.post('/auth/apple', async ({body, log}): Promise<Session & Deleted> => {
    const {identityToken, authorizationCode, nonce} = signInSchema.parse(body);
    const device = deviceAccountsSchema.parse(body);
    const identity = await verifyIdentity(issuer, identityToken, now());
    if (identity.nonce !== sha256(nonce) || !(await spendNonce(identity.nonce))) {
      throw signInRefused('its nonce is wrong, used or expired');
    }
    // The token has proved who this is, so a failed exchange costs only the later revocation.
    const appleGrant =
      authorizationCode &&
      (await issuer.redeem(authorizationCode, identity).catch(error => {
        log.warn(describeError(error));
        return undefined;
      }));
    const details = {appleSub: identity.sub, email: identity.email, appleGrant};
    const user = await openAccount(db, details, device);
    return {
      token: await openSession(context, user.id),
      account: accountOf(user, now()),
      deletedIds: await deletedAmong(db, device.known, user.appleSub),
    };
  });

  api.post('/auth/deleted', async ({body}): Promise<Deleted> => ({
    deletedIds: await deletedAmong(db, deviceAccountsSchema.parse(body).known),
  }));
}

export function accountRoutes(api: FastifyInstance, context: ServerContext, issuer: Issuer) {
  api.get('/account', async ({account}) => account);

  api.delete('/auth/session', async (request, reply) => {
    await closeSession(context, request);
    return reply.status(204).send();
  });

  api.delete('/account', async ({account, log}) => {
    const user = await deleteAccount(context.db, account.id);
    if (!user?.appleGrant) return {appleRevoked: false};
    try {
      await issuer.revoke(user.appleGrant);
      return {appleRevoked: true};
    } catch (error) {
      log.warn(describeError(error));
      return {appleRevoked: false};
    }
  });
}

export async function removeExpiredSecrets({db, now}: ServerContext) {
  await db.delete(nonces).where(lt(nonces.expiresAt, new Date(now())));
  await db.delete(sessions).where(lt(sessions.expiresAt, new Date(now())));
}
