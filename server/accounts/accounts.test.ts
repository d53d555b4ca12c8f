import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {sql} from 'drizzle-orm';
import {decodeJwt, SignJWT, UnsecuredJWT} from 'jose';
import {SERVICES_ID} from '../../testing/vendors/appleIdStandIn';
import {startProductionServer} from '../../testing/vendors/productionServer';
import {removeExpiredSecrets} from './routes';

let server;
before(async () => {
  server = await startProductionServer();
});
beforeEach(() => Object.assign(server.world, {vendorsAreDown: false, daysAhead: 0}));
after(() => server.close());

const newNonce = async () => (await server.call('POST', '/auth/nonce')).json();
const present = (credential, nonce) => server.call('POST', '/auth/apple', {...credential, nonce});

async function everyRow() {
  const tables = await server.db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  let text = '';
  for (const {schemaname, tablename} of tables.rows) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    text += JSON.stringify((await server.db.execute(sql`select t::text from ${table} t`)).rows);
  }
  return text;
}

test('while Apple is unreachable, sign-in is a 503 and not a refusal', async () => {
  const {nonce, hashedNonce} = await newNonce();
  const credential = await server.appleId.authorize({nonce: hashedNonce});
  server.world.vendorsAreDown = true;
  assert.equal((await present(credential, nonce)).statusCode, 503);
  server.world.vendorsAreDown = false;
  assert.equal((await present(credential, nonce)).statusCode, 200);
});

test('one Apple ID is one account on iOS and the web, and keeps its email', async () => {
  const phone = await server.signIn({sub: 'both', email: 'both@example.com'});
  const web = await server.signIn({sub: 'both', aud: SERVICES_ID});
  assert.deepEqual((await web.call('GET', '/account')).json(), {
    id: phone.id,
    owner: 'both',
    email: 'both@example.com',
    plan: 'free',
    planRenewsAt: null,
  });
});

test('a token with the wrong signature, algorithm, issuer, audience, expiry or nonce is refused', async () => {
  const {nonce, hashedNonce} = await newNonce();
  const token = (claims, key) => server.appleId.authorize({nonce: hashedNonce, ...claims}, key);
  const good = await token({});
  const claims = decodeJwt(good.identityToken);
  const hmac = new SignJWT(claims).setProtectedHeader({alg: 'HS256', kid: 'current'});
  const bad = [
    await token({}, generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey),
    {identityToken: new UnsecuredJWT(claims).encode()},
    {identityToken: await hmac.sign(new Uint8Array(32))},
    {identityToken: 'not a token'},
    await token({iss: 'https://example.com'}),
    await token({aud: 'com.example.other'}),
    await token({exp: Math.floor(Date.now() / 1000) - 1}),
    await token({exp: undefined}),
    await token({nonce: undefined}),
    await token({nonce: (await newNonce()).hashedNonce}),
  ];
  for (const credential of bad) {
    assert.equal((await present(credential, nonce)).json().code, 'signInRefused');
  }
  assert.equal((await present(good, hashedNonce)).statusCode, 401);
  assert.equal((await present(good, nonce)).statusCode, 200);
});

test('a nonce works once, even when raced, and only while fresh', async () => {
  const {nonce, hashedNonce} = await newNonce();
  const credential = await server.appleId.authorize({nonce: hashedNonce});
  const replies = await Promise.all([1, 2, 3].map(() => present(credential, nonce)));
  assert.deepEqual(replies.map(reply => reply.statusCode).sort(), [200, 401, 401]);

  const stale = await newNonce();
  const lasting = await server.appleId.authorize({nonce: stale.hashedNonce, exp: 9_999_999_999});
  server.world.daysAhead = 1;
  assert.equal((await present(lasting, stale.nonce)).statusCode, 401);
});

test('production has no stand-in issuer', async () => {
  assert.equal((await server.call('GET', '/config')).json().localMode, false);
  assert.equal((await server.call('POST', '/auth/local', {hashedNonce: 'x'})).statusCode, 404);
});

test('signing out ends that session and no other', async () => {
  const [first, second] = [await server.signIn({sub: 'two'}), await server.signIn({sub: 'two'})];
  assert.equal((await first.call('DELETE', '/auth/session')).statusCode, 204);
  assert.equal((await first.call('GET', '/account')).statusCode, 401);
  assert.equal((await second.call('GET', '/account')).statusCode, 200);
});

test("revoking consent at Apple ends the user's sessions, and keeps their account", async () => {
  const [user, bystander] = [await server.signIn({sub: 'revoker'}), await server.signIn()];
  const announce = async (type, key) => {
    const events = JSON.stringify({type, sub: 'revoker'});
    const {identityToken: payload} = await server.appleId.authorize({sub: undefined, events}, key);
    return (await server.call('POST', '/auth/apple/events', {payload})).statusCode;
  };
  const forgerKey = generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey;
  assert.equal(await announce('consent-revoked', forgerKey), 401);
  assert.equal(await announce('email-disabled'), 200);
  assert.equal((await user.call('GET', '/account')).statusCode, 200);
  await announce('consent-revoked');
  assert.equal((await user.call('GET', '/account')).json().code, 'signedOut');
  assert.equal((await bystander.call('GET', '/account')).statusCode, 200);
  assert.equal((await server.signIn({sub: 'revoker'})).id, user.id);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const [busy, idle] = [await server.signIn(), await server.signIn()];
  server.world.daysAhead = 60;
  await busy.call('GET', '/account');
  server.world.daysAhead = 91;
  assert.equal((await idle.call('GET', '/account')).json().code, 'signedOut');
  await removeExpiredSecrets(server.app.context);
  assert.equal((await busy.call('GET', '/account')).statusCode, 200);
});

for (const aud of [undefined, SERVICES_ID]) {
  test(`deletion leaves no row and revokes Apple's token (${aud ? 'web' : 'iOS'})`, async () => {
    const claims = {sub: `leaver-${aud}`, email: 'leaver@example.com', ...(aud && {aud})};
    const other = await server.signIn(claims);
    const user = await server.signIn(claims);
    const refreshToken = [...server.appleId.liveRefreshTokens.keys()].at(-1);
    const changes = [{key: 'decks/leaver-deck', updatedAt: 1, record: null}];
    await user.call('PUT', '/sync?format=2', {changes});
    const {receipt} = server.googlePlay.sell({expiresAt: Date.now() + 1e9, accountId: user.id});
    await user.call('POST', '/purchases/verify', {store: 'google', receipt});
    const traces = [user.id, claims.sub, claims.email, 'leaver-deck', receipt];
    const found = async texts => {
      const rows = await everyRow();
      return texts.filter(text => rows.includes(text));
    };
    assert.deepEqual(await found([...traces, refreshToken, user.token]), traces);

    assert.deepEqual((await user.call('DELETE', '/account')).json(), {appleRevoked: true});
    assert.deepEqual(await found(traces), []);
    assert.equal(server.appleId.liveRefreshTokens.has(refreshToken), false);
    assert.equal(
      (await other.call('PUT', '/sync?format=2', {changes})).json().code,
      'accountDeleted',
    );
    const again = await server.signIn({sub: claims.sub});
    assert.notEqual(again.id, user.id);
    assert.deepEqual((await again.call('GET', '/sync?format=2')).json().changes, []);
  });
}

test('deletion goes ahead when Apple cannot be reached, and says so', async () => {
  const user = await server.signIn();
  server.world.vendorsAreDown = true;
  assert.deepEqual((await user.call('DELETE', '/account')).json(), {appleRevoked: false});
  assert.equal((await user.call('GET', '/account')).statusCode, 401);
});

test('the log holds no token or email, even when a query fails', async () => {
  const user = await server.signIn({email: 'private@example.com'});
  await user.call('GET', '/sync?format=2');
  const {nonce, hashedNonce} = await newNonce();
  const unstorable = {nonce: hashedNonce, sub: 'nul\u0000', email: 'private@example.com'};
  const reply = await present(await server.appleId.authorize(unstorable), nonce);
  assert.equal(reply.json().code, 'internal');
  assert.match(server.world.log, /invalid byte sequence/);
  for (const secret of [user.token, user.credential.identityToken, '@example.com']) {
    assert.ok(!server.world.log.includes(secret));
  }
});
