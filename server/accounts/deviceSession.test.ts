import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {redeem} from '@deckbuilder/core/account/billing';
import {SessionKeeper} from '@deckbuilder/core/account/sessionKeeper';
import {startProductionServer} from '../../testing/vendors/productionServer';

let server, defaultServerUrl;
before(async () => {
  server = await startProductionServer();
  defaultServerUrl = await server.app.listen({host: '127.0.0.1', port: 0});
});
after(() => server.close());

const asApple = (_, {nonce, hashedNonce}) =>
  server.appleId.authorize({nonce: hashedNonce}).then(credential => ({...credential, nonce}));

async function launch(phone = {secret: null, erased: []}) {
  const keeper = new SessionKeeper({
    defaultServerUrl,
    readSecret: async () => phone.secret,
    writeSecret: async text => (phone.secret = text),
    eraseAccount: async id => phone.erased.push(id),
  });
  await keeper.restore();
  if (!keeper.state.session && !phone.secret) await keeper.signIn(asApple);
  return {phone, keeper};
}

test('an unreadable keystore entry leads to Sign-in, and backing out of Apple is no error', async () => {
  const {keeper} = await launch({secret: '{"session":', erased: []});
  await keeper.signIn(async () => undefined);
  assert.equal(keeper.state.session, undefined);
});

test('signing out revokes the token, keeps the records, and its late 401 spares the next session', async () => {
  const {phone, keeper} = await launch();
  const {backend} = keeper;
  await keeper.signOut();
  assert.equal((await launch(phone)).keeper.state.session, undefined);
  await keeper.signIn(asApple);
  await assert.rejects(backend.get('/account'), {status: 401});
  assert.ok(keeper.state.session);
  assert.deepEqual(phone.erased, []);
});

test('a deletion that Apple missed says so, and the device is erased again at the next start', async t => {
  const {phone, keeper} = await launch();
  const {id} = keeper.state.session.account;
  server.world.vendorsAreDown = true;
  t.after(() => (server.world.vendorsAreDown = false));
  await keeper.deleteAccount();
  assert.equal(keeper.state.ending, 'deletedNotRevoked');
  await launch(phone);
  await launch(phone);
  assert.deepEqual(phone.erased, [id, id]);
  assert.ok(!phone.secret.includes(id));
});

test('only receipts that the server took are finished, and the plan outlasts a restart', async () => {
  const {phone, keeper} = await launch();
  const {receipt} = await server.appStore.sell({expiresDate: Date.now() + 1e9});
  const finished = [];
  const billing = {store: 'apple', finish: async text => finished.push(text)};
  await assert.rejects(redeem(keeper, billing, ['forged', receipt]), {status: 422});
  assert.deepEqual(finished, [receipt]);
  assert.equal((await launch(phone)).keeper.state.session.account.plan, 'premium');
});
