import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {addCard, agreeTo, expectSynced, signOut} from './support/account';
import {button} from './support/controls';
import {savedStore} from './support/deviceStore';
import {expect, openTab, signIn, test as base} from './support/fixtures';
import {checkScreen} from './support/looks';
import {startProduct} from './support/product';

/** A server of the test's own, which can be replaced by an empty one at the same address. */
const test = base.extend<{server: {url: string; lose(): Promise<void>}}>({
  async server({}, provide) {
    let product = await startProduct();
    const {url} = product;
    async function stop() {
      const closed = product.app.close();
      product.app.server.closeAllConnections();
      await closed;
    }
    async function lose() {
      await stop();
      product = await startProduct({PORT: new URL(url).port});
    }
    await provide({url, lose});
    await stop();
  },
  baseURL: ({server}, provide) => provide(server.url),
});

const cardNames = async (page: Page) =>
  (await savedStore(page)).list('entries').map(({name}) => name);

/** Changes what the keystore holds while the app is closed, then starts it again. */
async function alterSession(page: Page, alter: (saved) => object) {
  await page.goto('/health');
  const saved = JSON.parse(await page.evaluate(() => localStorage.session));
  await page.evaluate(text => (localStorage.session = text), JSON.stringify(alter(saved)));
  await page.goto('/');
}

async function expectCollection(page: Page, total: RegExp) {
  await openTab(page, 'Collection');
  await expect(page.getByTestId('collection-total')).toHaveText(total);
}

test('after the server is lost, cards return to their owner alone, and a deletion holds', async ({
  page,
  card,
  subject,
  server,
  openProfile,
}) => {
  const signInAs = async (name: string) => {
    await page.evaluate(value => (localStorage.localSubject = value), name);
    await signIn(page);
  };
  await addCard(page, card('Cinder Volley'));
  await expectSynced(page);
  const tablet = await openProfile(subject);
  await expectCollection(tablet, /1 card$/);
  await signOut(tablet);

  await page.goto('/health');
  await server.lose();
  // The keystore as version 1.0.0 wrote it.
  await alterSession(page, ({session}) => ({
    session: {...session, account: {...session.account, owner: undefined}},
    deletedIds: [],
  }));
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await signInAs('guest');
  await expectSynced(page);
  await expectCollection(page, /0 cards$/);
  await signOut(page);

  await signInAs(subject);
  await expectCollection(page, /1 card$/);
  const newPhone = await openProfile(subject);
  await expect(async () => {
    await newPhone.reload();
    await expectSynced(newPhone);
    expect(await cardNames(newPhone)).toEqual(['Cinder Volley']);
  }).toPass();

  // The tablet has been signed out since before the loss, and knows only the first account.
  await agreeTo(newPhone, 'Delete account', 'Delete');
  await expect(newPhone.getByText(/^Your account was deleted/)).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByText(/^Your account was deleted/)).toBeVisible();
  expect(await cardNames(tablet)).toEqual([]);
  await signIn(tablet);
  await expectSynced(tablet);
  await expectCollection(tablet, /0 cards$/);
});

base(
  'signed out, data that version 1.0.0 left can be saved as a backup and removed',
  async ({page, card}) => {
    await addCard(page, card('Cinder Volley'));
    await alterSession(page, () => ({deletedIds: []}));
    await expect(page.getByText('An earlier account')).toBeVisible();
    await button(page, 'Remove').scrollIntoViewIfNeeded();
    await checkScreen(page, 'kept-accounts');
    const download = page.waitForEvent('download');
    await button(page, 'Save a backup').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('Cinder Volley');

    await button(page, 'Remove').click();
    await button(page.getByRole('dialog'), 'Remove').click();
    await expect(page.getByText('Data kept on this device')).toBeHidden();
    await expect.poll(() => cardNames(page)).toEqual([]);
  },
);
