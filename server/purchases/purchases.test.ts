import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, beforeEach, describe, test} from 'node:test';
import {AppStoreStandIn} from '../../testing/vendors/appStoreStandIn';
import {startProductionServer} from '../../testing/vendors/productionServer';

const inDays = days => Date.now() + days * 86_400_000;
const planOf = async who => (await who.call('GET', '/account')).json().plan;
const verify = (who, store, {receipt}) => who.call('POST', '/purchases/verify', {store, receipt});

let server, user;
before(async () => {
  server = await startProductionServer();
});
beforeEach(async () => {
  Object.assign(server.world, {vendorsAreDown: false, daysAhead: 0});
  user = await server.signIn();
});
after(() => server.close());

test('production refuses the stand-in receipt under every store name', async () => {
  for (const store of ['local', 'apple', 'google']) {
    assert.equal((await verify(user, store, {receipt: `stand-in:${user.id}`})).statusCode, 422);
  }
  assert.equal(await planOf(user), 'free');
});

describe('the App Store', () => {
  const sell = details => server.appStore.sell({expiresDate: inDays(30), ...details});
  const notify = async (type, sale) =>
    server.call(
      'POST',
      '/purchases/app-store-notifications',
      await server.appStore.notification(type, sale),
    );

  for (const environment of ['Production', 'Sandbox']) {
    test(`a ${environment} purchase gives premium until it expires`, async () => {
      const bought = await sell({environment, appAccountToken: user.id});
      const account = (await verify(user, 'apple', bought)).json();
      assert.deepEqual([account.plan, account.planRenewsAt], ['premium', bought.sale.expiresDate]);
      server.world.daysAhead = 31;
      assert.equal(await planOf(user), 'free');
    });
  }

  test('forged, tampered, unsigned-environment and foreign receipts are refused', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'forger-'));
    const forged = await new AppStoreStandIn(folder).sell({expiresDate: inDays(30)});
    rmSync(folder, {recursive: true});
    const [header, , signature] = (await sell()).receipt.split('.');
    const tampered = {receipt: [header, (await sell()).receipt.split('.')[1], signature].join('.')};
    const others = [
      {environment: 'Xcode'},
      {environment: 'LocalTesting'},
      {bundleId: 'com.example.other'},
      {productId: 'sleeves'},
    ];
    for (const bought of [forged, tampered, ...(await Promise.all(others.map(sell)))]) {
      assert.equal((await verify(user, 'apple', bought)).json().code, 'receiptRefused');
    }
    assert.equal(await planOf(user), 'free');
  });

  test('a refund ends premium, and neither the old receipt nor a late notice brings it back', async () => {
    const bought = await sell({appAccountToken: user.id});
    await verify(user, 'apple', bought);
    const beforeRefund = {...bought.sale};
    Object.assign(bought.sale, {status: 5, revocationDate: Date.now()});
    assert.equal((await notify('REFUND', bought.sale)).statusCode, 200);
    assert.equal(await planOf(user), 'free');
    await notify('DID_RENEW', beforeRefund);
    assert.equal((await verify(user, 'apple', bought)).json().plan, 'free');
  });

  test('a notification alone grants a purchase that the app never reported', async () => {
    await notify('SUBSCRIBED', (await sell({appAccountToken: user.id})).sale);
    assert.equal(await planOf(user), 'premium');
    assert.equal((await notify('TEST')).statusCode, 200);
    const unsigned = {signedPayload: 'a.b.c'};
    assert.equal(
      (await server.call('POST', '/purchases/app-store-notifications', unsigned)).statusCode,
      422,
    );
  });

  test('a grace period keeps premium, and billing retry does not', async () => {
    const bought = await sell({
      status: 4,
      expiresDate: inDays(-1),
      gracePeriodExpiresDate: inDays(5),
    });
    assert.equal((await verify(user, 'apple', bought)).json().plan, 'premium');
    bought.sale.status = 3;
    assert.equal((await verify(user, 'apple', bought)).json().plan, 'free');
  });

  test("a receipt serves only its buyer, until the buyer's account is deleted", async () => {
    const other = await server.signIn();
    const bought = await sell({appAccountToken: user.id});
    assert.equal((await verify(other, 'apple', bought)).statusCode, 409);
    assert.equal(await planOf(other), 'free');
    await user.call('DELETE', '/account');
    assert.equal((await verify(other, 'apple', bought)).json().plan, 'premium');
  });

  test('of accounts that race for one unnamed receipt, one gets it', async () => {
    const bought = await sell();
    const racers = [user, await server.signIn(), await server.signIn()];
    await Promise.all(racers.map(racer => verify(racer, 'apple', bought)));
    assert.deepEqual((await Promise.all(racers.map(planOf))).sort(), ['free', 'free', 'premium']);
  });
});

describe('Google Play', () => {
  const sell = details =>
    server.googlePlay.sell({expiresAt: inDays(30), accountId: user.id, ...details});

  test('only paid-up states give premium', async () => {
    const bought = sell();
    const plans = {};
    for (const state of [
      'PENDING',
      'ACTIVE',
      'ON_HOLD',
      'IN_GRACE_PERIOD',
      'PAUSED',
      'CANCELED',
      'EXPIRED',
    ]) {
      bought.sale.state = state;
      plans[state] = (await verify(user, 'google', bought)).json().plan;
    }
    const premium = Object.keys(plans).filter(state => plans[state] === 'premium');
    assert.deepEqual(premium, ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']);
  });

  test('a purchase is granted first, and its acknowledgement is retried', async () => {
    const bought = sell();
    server.googlePlay.failsToAcknowledge = true;
    assert.equal((await verify(user, 'google', bought)).json().plan, 'premium');
    assert.equal(bought.sale.isAcknowledged, undefined);
    server.googlePlay.failsToAcknowledge = false;
    await server.recheck();
    assert.equal(bought.sale.isAcknowledged, true);
  });

  test('checks find a renewal and then a refund', async () => {
    const bought = sell({isAcknowledged: true});
    await verify(user, 'google', bought);
    bought.sale.expiresAt = inDays(60);
    server.world.daysAhead = 31;
    await server.recheck();
    assert.equal(await planOf(user), 'premium');
    bought.sale.state = 'EXPIRED';
    server.world.daysAhead = 33;
    await server.recheck();
    assert.equal(await planOf(user), 'free');
  });

  test('a replacement retires the older token', async () => {
    const older = sell();
    await verify(user, 'google', older);
    const other = await server.signIn();
    await verify(other, 'google', sell({accountId: other.id, linkedPurchaseToken: older.receipt}));
    assert.deepEqual([await planOf(user), await planOf(other)], ['free', 'premium']);
  });

  test('an unreachable store is a 503, takes no plan away, and logs no token', async () => {
    const bought = sell();
    await verify(user, 'google', bought);
    Object.assign(server.world, {vendorsAreDown: true, daysAhead: 2});
    assert.equal((await verify(user, 'google', bought)).statusCode, 503);
    await server.recheck();
    assert.equal(await planOf(user), 'premium');
    assert.match(server.world.log, /Google Play gave no answer/);
    assert.ok(!server.world.log.includes(bought.receipt));
  });
});
