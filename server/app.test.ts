import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {configSchema} from '@deckbuilder/core/api/config';
import {startTestServer} from '../testing/support/testServer';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

test('local mode says so, and gives the same account for the same subject', async () => {
  assert.equal(configSchema.parse((await server.call('GET', '/config')).json()).localMode, true);
  const first = await server.signIn({subject: 'same'});
  const second = await server.signIn({subject: 'same'});
  assert.equal((await second.call('GET', '/account')).json().id, first.id);
  assert.notEqual((await server.signIn()).id, first.id);
  assert.equal((await server.call('GET', '/account')).statusCode, 401);
});
