import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {getPremium, redeem} from '@deckbuilder/core/account/billing';
import {SessionKeeper} from '@deckbuilder/core/account/sessionKeeper';
import {PREMIUM_PRODUCT_ID} from '@deckbuilder/core/api/purchases';
import {eq, sql} from 'drizzle-orm';
import {startProductionServer} from '../../testing/vendors/productionServer';
import {users} from './schema';

let server, defaultServerUrl;
before(async () => {
  server = await startProductionServer();
  defaultServerUrl = await server.app.listen({host: '127.0.0.1', port: 0});
});
after(() => server.close());

const as =
  claims =>
  async (_, {nonce, hashedNonce}) => ({
    ...(await server.appleId.authorize({nonce: hashedNonce, ...claims})),
    nonce,
  });
const asApple = as({});

const newPhone = () => ({secret: null, storeIds: [], erased: []});

async function start(phone) {
  const keeper = new SessionKeeper({
    defaultServerUrl,
    readSecret: async () => phone.secret,
    writeSecret: async text => (phone.secret = text),
    listStores: async () => phone.storeIds,
    eraseStore: async id => phone.erased.push(id),
  });
  await keeper.restore();
  return keeper;
}

async function launch(phone = newPhone()) {
  const keeper = await start(phone);
  if (!keeper.state.session && !phone.secret) await keeper.signIn(asApple);
  return {phone, keeper};
}

test('an unreadable keystore entry leads to Sign-in, and backing out of Apple is no error', async () => {
  const {keeper} = await launch({...newPhone(), secret: '{"session":'});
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
  assert.deepEqual(JSON.parse(phone.secret).stores, []);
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

describe('after the database is lost', () => {
  /** What an empty database, or a copy from before the account, holds of it. */
  const loseDatabase = () =>
    server.db.execute(sql`truncate users, sessions, account_traces cascade`);
  const person = () => ({sub: randomUUID(), email: `${randomUUID()}@example.com`});

  async function signedIn(claims, phone = newPhone()) {
    const keeper = await start(phone);
    if (keeper.state.session) await keeper.signOut();
    await keeper.signIn(as(claims));
    return {phone, keeper, storeId: keeper.store.id, accountId: keeper.state.session.account.id};
  }

  /** The keystore as version 1.0.0 left it. */
  function asFirstRelease({phone, keeper, storeId}) {
    const account = {...keeper.state.session.account, owner: undefined};
    const secret = JSON.stringify({session: {...keeper.state.session, account}, deletedIds: []});
    return {...phone, secret, storeIds: [storeId]};
  }

  for (const [version, phoneOf] of [
    ['this version', first => first.phone],
    ['version 1.0.0', asFirstRelease],
  ]) {
    test(`a store of ${version} opens for its owner, and for nobody else`, async () => {
      const owner = person();
      const first = await signedIn(owner);
      const phone = phoneOf(first);
      await loseDatabase();
      const keeper = await start(phone);
      await keeper.refresh();
      assert.equal(keeper.state.ending, 'expired');

      for (const stranger of [person(), {sub: randomUUID()}]) {
        assert.notEqual((await signedIn(stranger, phone)).storeId, first.storeId);
      }
      const again = await signedIn(owner, phone);
      assert.notEqual(again.accountId, first.accountId);
      assert.equal(again.storeId, first.storeId);
      await loseDatabase();
      assert.equal((await signedIn({sub: owner.sub}, phone)).storeId, first.storeId);
      assert.deepEqual(phone.erased, []);
    });
  }

  test('a store whose owner is unknown goes to nobody, and a shared email proves nothing', async () => {
    const phone = {...newPhone(), storeIds: [randomUUID()]};
    const first = await signedIn({sub: randomUUID()}, phone);
    assert.equal(first.storeId, first.accountId);
    assert.equal(first.keeper.state.stores.length, 2);

    const owner = person();
    const {storeId} = await signedIn(owner, phone);
    assert.notEqual((await signedIn({...owner, sub: randomUUID()}, phone)).storeId, storeId);
  });

  test('deleting the new account also clears a device that knew only the lost one', async () => {
    const owner = person();
    const [phone, tablet] = [await signedIn(owner), await signedIn(owner)];
    await loseDatabase();
    await (await signedIn(owner, phone.phone)).keeper.deleteAccount();
    const again = await signedIn(owner, tablet.phone);
    assert.equal(again.storeId, again.accountId);
    assert.ok(tablet.phone.erased.includes(tablet.storeId));
  });

  test('a device that saw a deletion repeats it to a database that has forgotten', async () => {
    const owner = person();
    const [phone, tablet] = [await signedIn(owner), await signedIn(owner)];
    const backup = await server.db.select().from(users).where(eq(users.id, phone.accountId));
    await phone.keeper.deleteAccount();
    await loseDatabase();
    await server.db.insert(users).values(backup);

    await signedIn(person(), phone.phone);
    assert.equal((await signedIn(owner)).accountId, phone.accountId);
    assert.notEqual((await signedIn(owner, phone.phone)).accountId, phone.accountId);
    assert.notEqual((await signedIn(owner, tablet.phone)).storeId, tablet.storeId);
    assert.ok(tablet.phone.erased.includes(tablet.storeId));
  });

  test("another person's word deletes nothing", async () => {
    const owner = person();
    const first = await signedIn(owner);
    await loseDatabase();
    const secret = JSON.stringify({deletedIds: [], deletedAccountIds: [first.accountId]});
    await signedIn(person(), {...newPhone(), secret});
    assert.equal((await signedIn(owner, first.phone)).storeId, first.storeId);
  });
});

test('a signed-out device clears a deleted account, and keeps the others', async () => {
  const {phone, keeper} = await launch();
  const keptId = keeper.store.id;
  await keeper.signOut();
  const leaver = {sub: randomUUID()};
  await keeper.signIn(as(leaver));
  const deletedId = keeper.store.id;
  await keeper.signOut();
  await keeper.checkForDeletions();
  assert.deepEqual(phone.erased, []);

  await (await server.signIn(leaver)).call('DELETE', '/account');
  await keeper.checkForDeletions();
  assert.deepEqual(phone.erased, [deletedId]);
  assert.deepEqual(
    keeper.state.stores.map(({id}) => id),
    [keptId],
  );
  assert.equal(keeper.state.ending, 'deleted');
});

test('a store that was removed and then signed in to again is not erased at the next start', async () => {
  const {phone, keeper} = await launch();
  const {id, owner} = keeper.store;
  await keeper.signOut();
  await keeper.removeStore(id);
  await keeper.signIn(as({sub: owner}));
  assert.deepEqual(phone.erased.splice(0), [id, id]);
  await start(phone);
  assert.deepEqual(phone.erased, []);
});

test('a plan bought elsewhere is found before the store is asked, and is not sold twice', async () => {
  const {keeper} = await launch();
  const other = await server.signIn({sub: keeper.store.owner});
  const {receipt} = server.googlePlay.sell({expiresAt: Date.now() + 1e9, accountId: other.id});
  await other.call('POST', '/purchases/verify', {store: 'google', receipt});
  assert.equal(keeper.plan, 'free');
  const billing = {store: 'apple', purchase: () => assert.fail('The store was asked.')};
  assert.equal(await getPremium(keeper, billing, PREMIUM_PRODUCT_ID), true);
  assert.equal(keeper.plan, 'premium');
});
