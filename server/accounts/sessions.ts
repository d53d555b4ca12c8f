import {type Account, planAt} from '@deckbuilder/core/api/account';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {sessions, type User, users} from './schema';
import {newSecret, sha256} from './secrets';

const DAY_MS = 86_400_000;
/** A session ends after this long without use. */
const SESSION_MS = 90 * DAY_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user, on the routes that require one. */
    account: Account;
  }
}

export function accountOf({id, appleSub, email, plan, planRenewsAt}: User, now: number): Account {
  const stored = {id, owner: appleSub, email, plan, planRenewsAt: planRenewsAt?.getTime() ?? null};
  return planAt(stored, now) === 'premium' ? stored : {...stored, plan: 'free', planRenewsAt: null};
}

export async function openSession({db, now}: ServerContext, userId: string): Promise<string> {
  const token = newSecret();
  const expiresAt = new Date(now() + SESSION_MS);
  await db.insert(sessions).values({tokenHash: sha256(token), userId, expiresAt});
  return token;
}

function isSessionOf(request: FastifyRequest) {
  const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  return eq(sessions.tokenHash, sha256(token));
}

export async function closeSession({db}: ServerContext, request: FastifyRequest) {
  await db.delete(sessions).where(isSessionOf(request));
}

/** The account that the request's bearer token stands for, or the refusal to send. */
export async function identify(
  {db, now}: ServerContext,
  request: FastifyRequest,
): Promise<Account | ApiError> {
  const [found] = await db
    .select({expiresAt: sessions.expiresAt, user: users})
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(isSessionOf(request));
  if (found && !found.user) return new ApiError(401, 'accountDeleted', 'The account was deleted.');
  const timeLeft = (found?.expiresAt.getTime() ?? 0) - now();
  if (!found?.user || timeLeft <= 0) return new ApiError(401, 'signedOut', 'Sign in again.');
  if (timeLeft < SESSION_MS - DAY_MS) {
    const expiresAt = new Date(now() + SESSION_MS);
    await db.update(sessions).set({expiresAt}).where(isSessionOf(request));
  }
  return accountOf(found.user, now());
}
