import {join} from 'node:path';
import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Page} from '@playwright/test';
import {require as requireTypeScript} from 'tsx/cjs/api';
import {addCard, agreeTo, expectSynced, signOut} from './support/account';
import {button} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, signIn, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const entryNames = async (page: Page) =>
  (await savedStore(page))
    .list('entries')
    .map(entry => entry.name)
    .sort();

test.describe('signed out', () => {
  test.use({signedIn: false});

  test('a failed sign-in shows the cause, and a retry gets in for good', async ({page}) => {
    await expect(page.getByText(/^Local mode/)).toBeVisible();
    await page.route('**/auth/apple', route => route.abort(), {times: 1});
    await button(page, 'Sign in with Apple').click();
    await expect(page.getByRole('alert')).toContainText('Sign-in failed. There is no connection.');
    await checkScreen(page, 'sign-in');
    await button(page, 'Try again').click();
    await expect(page.getByRole('tab', {name: 'Collection'})).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab', {name: 'Collection'})).toBeVisible();
  });
});

test("Apple's web flow signs in, and refuses an answer with another state", async ({context}) => {
  const {startProductionServer} = requireTypeScript('../vendors/productionServer.ts', __filename);
  const server = await startProductionServer(join(__dirname, '../../app/dist'));
  const address = await server.app.listen({host: '127.0.0.1', port: 0});
  const states = ['forged'];
  await context.route(
    url => url.hostname !== '127.0.0.1',
    async route => {
      const url = new URL(route.request().url());
      if (url.pathname !== '/auth/authorize') return route.abort();
      const query = Object.fromEntries(url.searchParams);
      const claims = {aud: query.client_id, nonce: query.nonce, email: 'player@example.com'};
      const {identityToken, authorizationCode} = await server.appleId.authorize(claims);
      const fields = {
        state: states.pop() ?? query.state,
        id_token: identityToken,
        code: authorizationCode,
      };
      const inputs = Object.entries(fields).map(
        ([name, value]) => `<input name="${name}" value="${value}">`,
      );
      const action = address + new URL(query.redirect_uri).pathname;
      const body = `<form method="post" action="${action}">${inputs.join('')}<button>Continue</button></form>`;
      await route.fulfill({contentType: 'text/html', body});
    },
  );

  try {
    const page = await context.newPage();
    await page.goto(address);
    await button(page, 'Sign in with Apple').click();
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText('could not be verified');
    await button(page, 'Try again').click();
    await button(page, 'Continue').click();
    await openTab(page, 'Settings');
    await expect(page.getByText('player@example.com')).toBeVisible();
    expect(page.url()).toBe(`${address}/`);
    expect(server.appleId.liveRefreshTokens.size).toBe(1);
    await button(page, 'Upgrade').click();
    await expect(page.getByText(/^Subscribe in the phone app/)).toBeVisible();
  } finally {
    server.app.server.closeAllConnections();
    await server.close();
  }
});

test('a 401 returns to Sign-in, and unsent changes arrive afterwards', async ({
  page,
  card,
  subject,
  openProfile,
}) => {
  await page.route('**/sync*', route => route.abort());
  await addCard(page, card('Cinder Volley'));
  await openTab(page, 'Settings');
  await expect(page.getByText('1 change waiting')).toBeVisible();
  const {token} = await page.evaluate(() => JSON.parse(localStorage.session).session);
  await page.request.delete('/auth/session', {headers: {authorization: `Bearer ${token}`}});
  await page.unroute('**/sync*');
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();

  await signIn(page);
  await expectSynced(page);
  const second = await openProfile(subject);
  await expect.poll(() => entryNames(second)).toEqual(['Cinder Volley']);
});

test('the app starts without its server, and copies added on two devices all survive', async ({
  page,
  card,
  subject,
  openProfile,
}) => {
  const second = await openProfile(subject);
  for (const device of [page, second]) {
    await device.route(/\/(sync|config|account)\b/, route => route.abort());
    await addCard(device, card('Cinder Volley'));
    await openTab(device, 'Settings');
    await expect(device.getByText('1 change waiting')).toBeVisible();
    await device.context().setOffline(true);
    await device.unrouteAll();
  }
  await expect(page.getByText(/^There is no connection/)).toBeVisible();
  await checkScreen(page, 'settings-offline');

  for (const device of [page, second]) {
    await device.context().setOffline(false);
    await expectSynced(device);
  }
  await button(page, 'Sync now').click();
  for (const device of [page, second]) {
    await expect.poll(() => entryNames(device)).toEqual(['Cinder Volley', 'Cinder Volley']);
  }
});

test('a new device shows progress while it fetches a large collection', async ({page, card}) => {
  const copies = Array.from({length: 3_000}, (_, box) => ({
    card: card('Cinder Volley'),
    quantity: 1,
    location: `Box ${box}`,
  }));
  await seed(page, tx => addCopies(tx, copies));
  await expectSynced(page);

  await page.goto('/health');
  await page.evaluate(async () => {
    for (const {name} of await indexedDB.databases()) indexedDB.deleteDatabase(name);
  });
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  await page.route(/\/sync\?.*since=[^&]/, route => resumed.then(() => route.continue()));
  await page.goto('/');
  await expect(page.getByRole('progressbar', {name: /^Fetching your cards/})).toBeVisible();
  await checkScreen(page, 'first-sync');
  resume();
  await expect.poll(async () => (await entryNames(page)).length).toBe(3_000);
});

test('another account on the same device sees nothing of the first', async ({
  page,
  card,
  subject,
}) => {
  const switchTo = async (name: string) => {
    await signOut(page);
    await page.evaluate(value => (localStorage.localSubject = value), name);
    await signIn(page);
  };
  await page.route('**/sync*', route => route.abort());
  await addCard(page, card('Cinder Volley'));
  await switchTo(`${subject}-guest`);
  await page.unroute('**/sync*');
  await expectSynced(page);
  await openTab(page, 'Collection');
  await expect(page.getByText('Cinder Volley')).toHaveCount(0);
  await switchTo(subject);
  await expect(page.getByText('Cinder Volley')).toBeVisible();
});

test('deleting the account clears both devices, and neither brings the data back', async ({
  page,
  card,
  subject,
  openProfile,
}) => {
  await addCard(page, card('Cinder Volley'));
  await expectSynced(page);
  const second = await openProfile(subject);
  await expectSynced(second);
  expect(await entryNames(second)).toEqual(['Cinder Volley']);

  await agreeTo(page, 'Delete account', 'Delete');
  await expect(page.getByText(/^Your account was deleted/)).toBeVisible();
  await second.reload();
  for (const device of [page, second]) {
    await expect(device.getByText(/^Your account was deleted/)).toBeVisible();
    await expect.poll(() => entryNames(device)).toEqual([]);
  }
  await signIn(second);
  await expectSynced(second);
  await openTab(second, 'Collection');
  await expect(second.getByText('Cinder Volley')).toHaveCount(0);
});

test('Settings keeps the currency and appearance, and carries the notices', async ({page}) => {
  await openTab(page, 'Settings');
  for (const name of ['EUR', 'Dark']) {
    await page.getByRole('radio', {name}).click();
    await expect(page.getByRole('radio', {name})).toBeChecked();
  }
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', {checked: true})).toHaveText(['EUR', 'Dark']);
  await expect(page.getByText(/not affiliated with or endorsed by Wizards/)).toBeVisible();
  await page.setViewportSize({width: 360, height: 740});
  const privacy = page.getByRole('link', {name: 'Privacy policy'});
  await privacy.scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-foot');
  await page.evaluate(() => void (window.open = url => void (window.opened = url)));
  await privacy.click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe('https://127.0.0.1/privacy');
});
