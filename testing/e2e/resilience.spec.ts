import {addCopies} from '@deckbuilder/core/collection/edits';
import {addToTrade, startTrade} from '@deckbuilder/core/trades/edits';
import type {Page} from '@playwright/test';
import {button} from './support/controls';
import {alterDisk, savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const total = (page: Page) => page.getByTestId('collection-total').filter({visible: true});

/** Hangs the page after the first value of its next write to a table, then kills it. */
async function killWhileWriting(page: Page, table: string, act: () => Promise<void>) {
  await page.evaluate(prefix => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      if (String(key).startsWith(prefix)) {
        const holdOpen = () => (this.get(key).onsuccess = holdOpen);
        request.addEventListener('success', () => {
          holdOpen();
          console.log('half written');
        });
      }
      return request;
    };
  }, `${table}:`);
  const halfWritten = page.waitForEvent('console', message => message.text() === 'half written');
  await act();
  await halfWritten;
  await page.close();
  const restarted = await page.context().newPage();
  await restarted.goto('/');
  return restarted;
}

async function editQuantity(page: Page, quantity: string) {
  await page.getByRole('button', {name: /Harbor Sentinel.*×/}).click();
  await page.getByRole('textbox', {name: 'Quantity'}).fill(quantity);
}

test.describe('with one saved card', () => {
  test.beforeEach(({page, card}) =>
    seed(page, tx => addCopies(tx, [{card: card('Harbor Sentinel'), quantity: 1}])),
  );

  test('killed during a save, the app opens with what was saved before', async ({page}) => {
    await editQuantity(page, '7');
    const restarted = await killWhileWriting(page, 'entries', () => button(page, 'Save').click());
    await expect(total(restarted)).toHaveText('$10.001 card');
  });

  test('killed during an import, nothing of it is kept, and it can be made again', async ({
    page,
  }) => {
    async function preview(opened: Page) {
      await openTab(opened, 'Settings');
      await opened.getByRole('button', {name: /^Import/}).click();
      await opened.getByLabel('Or type a list').fill('Quantity,Name\n2,Harbor Sentinel\n3,Forest');
      await button(opened, 'Preview').click();
      return () => button(opened, 'Import 5 cards').click();
    }
    const restarted = await killWhileWriting(page, 'entries', await preview(page));
    await expect(total(restarted)).toHaveText('$10.001 card');

    const confirm = await preview(restarted);
    await expect(button(restarted, 'Import 5 cards')).toBeVisible();
    await expect(restarted.getByText('Importing again doubles them')).toBeHidden();
    await confirm();
    await openTab(restarted, 'Collection');
    await expect(total(restarted)).toContainText('6 cards');
  });

  test('killed while completing a trade, no card has moved, and it completes once', async ({
    page,
    card,
  }) => {
    await seed(page, tx => {
      const {id} = startTrade(tx);
      addToTrade(tx, id, 'give', [{card: card('Harbor Sentinel'), quantity: 1}]);
      addToTrade(tx, id, 'get', [{card: card('Meridian Ring'), quantity: 2}]);
    });
    async function complete(opened: Page) {
      await openTab(opened, 'Trades');
      await opened.getByRole('button', {name: /Draft/}).click();
      await button(opened, 'Complete').click();
      await opened.getByRole('dialog').getByRole('button', {name: 'Complete'}).click();
    }
    const owned = async (opened: Page) =>
      (await savedStore(opened)).list('entries').map(({name, quantity}) => [name, quantity]);
    const restarted = await killWhileWriting(page, 'trades', () => complete(page));
    await expect(total(restarted)).toBeVisible();
    expect(await owned(restarted)).toEqual([['Harbor Sentinel', 1]]);

    await complete(restarted);
    await expect.poll(() => owned(restarted)).toEqual([['Meridian Ring', 2]]);
  });

  test('with the storage full a save says so, and works once there is room', async ({page}) => {
    await editQuantity(page, '7');
    // A full disk accepts each value, then aborts the transaction.
    await page.evaluate(() => {
      const {put} = IDBObjectStore.prototype;
      window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
      IDBObjectStore.prototype.put = function (value, key) {
        const request = put.call(this, value, key);
        const abort = () => this.transaction.abort();
        if (String(key).startsWith('entries:'))
          request.onsuccess = () => (this.count().onsuccess = abort);
        return request;
      };
    });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('nothing was changed');
    await page.evaluate(() => window.makeRoom());
    await button(page, 'Save').click();
    await expect(total(page)).toHaveText('$70.007 cards');
  });

  test('a second tab waits, then opens with what the first one saved', async ({page}) => {
    await expect(total(page)).toBeVisible();
    const second = await page.context().newPage();
    await second.goto('/');
    await expect(second.getByText('Open in another tab')).toBeVisible();
    await checkScreen(second, 'second-tab');
    await editQuantity(page, '2');
    await button(page, 'Save').click();
    await expect(total(page)).toHaveText('$20.002 cards');
    await page.close();
    await expect(total(second)).toHaveText('$20.002 cards');
  });

  test('a damaged bucket is reported and kept, and sync brings its records back', async ({
    page,
  }) => {
    await expect.poll(async () => (await savedStore(page)).all('outbox').size).toBe(0);
    await alterDisk(page, disk => disk.values.set('entries:', '[{"id":"torn'));
    await expect(page.getByRole('alert')).toContainText('could not be read');
    await expect(total(page)).toHaveText('$10.001 card');
    await checkScreen(page, 'damage');
    expect(Object.values(await (await savedStore(page)).readDamaged())).toEqual(['[{"id":"torn']);
    await button(page, 'Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();
  });
});
