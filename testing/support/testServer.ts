import {randomUUID} from 'node:crypto';
import type {Nonce, Session} from '@deckbuilder/core/api/account';
import {users} from '@deckbuilder/server/accounts/schema';
import {type AppOptions, buildApp} from '@deckbuilder/server/app';
import {IN_MEMORY} from '@deckbuilder/server/db/database';
import {type Environment, readSettings} from '@deckbuilder/server/settings';
import {eq} from 'drizzle-orm';
import type {FastifyInstance, InjectOptions} from 'fastify';
import pg from 'pg';

const YEAR_MS = 365 * 86_400_000;

async function administer(connectionString: string, statement: string) {
  const client = new pg.Client({connectionString});
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the Postgres at `TEST_DATABASE_URL`, or nothing if that is not set. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(adminUrl), {pathname: name}).href,
    drop: () => administer(adminUrl, `drop database ${name} with (force)`),
  };
}

/** Sends requests to `app` with a bearer token. */
export const callerFor =
  (app: FastifyInstance, token?: string) =>
  (method: InjectOptions['method'], url: string, payload?: object) =>
    app.inject({method, url, payload, headers: token ? {authorization: `Bearer ${token}`} : {}});

/** A server on a database of its own. Starting one takes seconds, so a test file shares it. */
export async function startTestServer({env, ...options}: AppOptions & {env?: Environment} = {}) {
  const database = await createTestDatabase();
  const defaults = {DATABASE_URL: database?.url, DATA_DIR: IN_MEMORY, LOG_LEVEL: 'error'};
  const app = await buildApp(readSettings({...defaults, ...env}), options);
  const {db, now} = app.context;
  const call = callerFor(app);

  /** Signs in through local mode, as a new user unless `subject` has been seen. */
  async function signIn({subject = randomUUID() as string, premium = false} = {}) {
    const {nonce, hashedNonce} = (await call('POST', '/auth/nonce')).json<Nonce>();
    const credential = (await call('POST', '/auth/local', {hashedNonce, subject})).json();
    const reply = await call('POST', '/auth/apple', {...credential, nonce});
    const {token, account} = reply.json<Session>();
    if (premium) {
      const plan = {plan: 'premium', planRenewsAt: new Date(now() + YEAR_MS)} as const;
      await db.update(users).set(plan).where(eq(users.id, account.id));
    }
    return {id: account.id, token, call: callerFor(app, token)};
  }

  async function close() {
    await app.close();
    await database?.drop();
  }

  return {app, db, call, signIn, close};
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
