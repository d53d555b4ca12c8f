import assert from 'node:assert/strict';
import {subscribe} from 'node:diagnostics_channel';
import {after, before, test} from 'node:test';
import {configSchema} from '@deckbuilder/core/api/config';
import {callerFor, startTestServer} from '../testing/support/testServer';

const LIMIT = 200;
/** A route that is not listed here must refuse a caller who has no session. */
const OPEN_ROUTES = [
  '/config',
  '/health',
  '/auth/nonce',
  '/auth/local',
  '/auth/apple',
  '/auth/deleted',
  // Public card data, which any cache may keep.
  '/catalogue',
  '/catalogue/parts/:id',
  '/*',
];

const routes = [];
subscribe('fastify.initialization', ({fastify}) =>
  fastify.addHook('onRoute', route => routes.push(route)),
);

let server;
let daysAhead = 0;
before(async () => {
  server = await startTestServer({
    env: {REQUESTS_PER_MINUTE: String(LIMIT)},
    now: () => Date.now() + daysAhead * 86_400_000,
    webRoot: `${process.cwd()}/app/web`,
  });
});
after(() => server.close());

test('local mode says so, and gives the same account for the same subject', async () => {
  assert.equal(configSchema.parse((await server.call('GET', '/config')).json()).localMode, true);
  assert.deepEqual((await server.call('GET', '/health')).json(), {ok: true});
  const first = await server.signIn({subject: 'same'});
  assert.equal((await server.signIn({subject: 'same'})).id, first.id);
  assert.notEqual((await server.signIn()).id, first.id);
});

test('every route refuses a missing, invented, revoked, expired or deleted session', async () => {
  const expired = await server.signIn();
  daysAhead += 91;
  const [revoked, deleted] = [await server.signIn(), await server.signIn()];
  await revoked.call('DELETE', '/auth/session');
  await deleted.call('DELETE', '/account');
  const guarded = routes.filter(({url, method}) => !OPEN_ROUTES.includes(url) && method !== 'HEAD');
  assert.ok(guarded.some(({url}) => url === '/sync'));
  for (const {method, url} of guarded) {
    for (const token of [undefined, 'invented', expired.token, revoked.token, deleted.token]) {
      const {statusCode} = await callerFor(server.app, token)(method, url);
      assert.equal(statusCode, 401, `${method} ${url}`);
    }
  }
});

test('local mode refuses a foreign Host or Origin, and anything proxied', async () => {
  const statusWith = async (headers, url = '/config') =>
    (await server.app.inject({url, headers})).statusCode;
  for (const host of ['localhost:8080', '127.0.0.1:8080', '[::1]:8080']) {
    assert.equal(await statusWith({host, origin: `http://${host}`}), 200);
  }
  for (const headers of [
    {host: 'example.com'},
    {host: 'localhost.example.com:8080'},
    {host: 'localhost:8080', origin: 'https://example.com'},
    {host: 'localhost:8080', origin: 'http://localhost:3000'},
    {host: 'localhost:8080', origin: 'null'},
    {'x-forwarded-for': '203.0.113.9'},
  ]) {
    assert.deepEqual([await statusWith(headers), await statusWith(headers, '/')], [403, 403]);
  }
});

test('no other page may frame the app', async () => {
  assert.equal((await server.call('GET', '/')).headers['x-frame-options'], 'DENY');
});

test('a bad or oversized body gets a reason', async () => {
  const post = payload =>
    server.app.inject({
      method: 'POST',
      url: '/auth/apple',
      payload,
      headers: {'content-type': 'application/json'},
    });
  assert.equal((await post('{')).json().code, 'badRequest');
  assert.match((await post('{"nonce":"n"}')).json().message, /^identityToken/);
  assert.equal((await post(JSON.stringify('x'.repeat(2e6)))).json().code, 'tooLarge');
});

test("the rate limit is each user's own, counts bad tokens by address, and spares files", async () => {
  const [greedy, modest] = [await server.signIn(), await server.signIn()];
  const flood = async call => {
    for (let count = 0; count < LIMIT; count++) await call(count);
    return call(LIMIT);
  };
  const refused = await flood(() => greedy.call('GET', '/account'));
  assert.deepEqual([refused.statusCode, refused.json().code], [429, 'tooManyRequests']);
  assert.ok(Number(refused.headers['retry-after']) > 0);
  const guesser = await flood(count => callerFor(server.app, `guess${count}`)('GET', '/account'));
  assert.equal(guesser.statusCode, 429);
  assert.equal((await modest.call('GET', '/account')).statusCode, 200);
  assert.equal((await flood(() => server.call('GET', '/'))).statusCode, 200);
});
