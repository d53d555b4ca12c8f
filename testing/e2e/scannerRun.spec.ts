import {priceSignalSlot, runSlot} from '@deckbuilder/core/tray/scanSettings';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {clipOf, drawShot, emptyTable, held} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {button, doubleTap} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {choosePhoto, goHandsFree, openScanner, savedTray, trayTotal} from './support/scannerPage';

const READ = {timeout: 60_000};

const lying = async (name: string, pose = {}) => ({
  picture: await cardPng(sampleRaw(name, 'smp')),
  ...pose,
});
const entriesOf = async (page: Page) => (await savedStore(page)).list('entries');

/** Returns a way to get the vibrations so far. */
async function recordVibrations(page: Page) {
  await page.addInitScript(() => {
    navigator.vibrate = pattern =>
      Boolean((sessionStorage.felt = `${sessionStorage.felt ?? ''}[${pattern}]`));
  });
  return () => page.evaluate(() => String(sessionStorage.felt));
}

test('the sheet shows what it will save, and a card that is turned down is offered again', async ({
  page,
  showToCamera,
}) => {
  await showToCamera(
    page,
    await drawShot({pictures: [await lying('Harbor Sentinel', {width: 0.62})]}),
  );
  await seed(page, tx =>
    tx.write(runSlot, {...runSlot.initial, condition: 'HP', location: 'Shoebox'}),
  );
  await openScanner(page);
  const sheet = page.getByRole('dialog', {name: 'Harbor Sentinel'});
  await expect(sheet.getByText('HP · English · Shoebox')).toBeVisible(READ);
  await sheet.getByRole('button', {name: 'Close'}).click();
  await expect(sheet).toBeHidden();
  await sheet.getByRole('button', {name: 'Change'}).click(READ);
  await sheet.getByRole('checkbox', {name: 'German'}).click();
  await sheet.getByRole('radio', {name: 'LP'}).click();
  await checkScreen(page, 'scanner-details');
  await button(page, 'Add to collection').click();
  await expect
    .poll(() => entriesOf(page))
    .toMatchObject([{condition: 'LP', language: 'de', location: 'Shoebox'}]);

  await button(page, 'Pause scanning').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Paused')).toBeVisible();
  await button(page, 'Zoom in').click();
  await expect(page.getByText('1.5×')).toBeVisible();
  await expect(sheet).toBeHidden();
  await button(page, 'Resume scanning').click();
  await expect(sheet).toBeVisible(READ);
  await page.reload();
  await openScanner(page);
  await expect(page.getByText('1.5×')).toBeVisible();
});

test('a run takes a photo of what it was aimed at, a flip, a search and new settings, and waits over a restart', async ({
  page,
  showToCamera,
}) => {
  const felt = await recordVibrations(page);
  await showToCamera(page, await drawShot({pictures: [await lying('Harbor Sentinel')]}));
  await seed(page, tx => tx.write(priceSignalSlot, 500));
  await goHandsFree(page);
  await openScanner(page);
  await expect(trayTotal(page)).toHaveText('1 · $10.00', READ);
  await expect.poll(felt).toMatch(/^\[40\]\[.*220.*220.*220\]$/);

  const pair = [
    await lying('Harbor Sentinel', {width: 0.46, x: -0.24}),
    await lying('Cinder Volley', {width: 0.46, x: 0.24}),
  ];
  await choosePhoto(page, await drawShot({pictures: pair}));
  await button(page, 'Add 2 cards to the tray').click(READ);
  await expect(trayTotal(page)).toHaveText('2 · $11.20');
  const star = page.getByRole('switch', {name: 'Foil: Cinder Volley'});
  await star.click();
  await expect(star).toBeChecked();
  await checkScreen(page, 'scanner-star');

  await button(page, /^Scan settings/).click();
  await page.getByRole('radio', {name: 'LP'}).click();
  await page.getByLabel('Cost each (USD)').fill('0,25');
  await page.getByLabel('Acquired on').fill('2026-02-30');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('Acquired on').fill('2026-02-28');
  await button(page, 'Save').click();
  await button(page, 'Search by name').click();
  await page.getByLabel('Card name or search').fill('mossback');
  await page
    .getByRole('button', {name: /^Mossback Colossus/})
    .first()
    .click();
  await button(page, 'Add to tray').click();
  await expect
    .poll(async () => (await savedTray(page)).map(row => row.condition))
    .toEqual(['NM', 'NM', 'LP']);

  await showToCamera(page, await drawShot({pictures: []}));
  await page.reload();
  await expect(page.getByText('3 scanned cards wait in the tray.')).toBeVisible();
  await checkScreen(page, 'collection-tray-waits');
  await button(page, 'Open tray').click();
  await button(page, /^Scan settings/).click();
  await page.getByRole('switch', {name: /^Also apply/}).click();
  await button(page, 'Save').click();
  await button(page, /^Review/).click();
  await button(page, 'Empty the tray').click();
  await expect(page.getByText('Its 3 cards will not be saved.')).toBeVisible();
  await button(page, 'Cancel').click();
  await doubleTap(button(page, 'Done'));
  await expect(page.getByText('Saved 3 cards')).toBeVisible();
  const saved = (await entriesOf(page)).map(
    row => `${row.name} ${row.finish} ${row.condition} ${row.cost} ${row.acquired}`,
  );
  expect(saved.sort()).toEqual(
    ['Cinder Volley foil', 'Harbor Sentinel plain', 'Mossback Colossus plain'].map(
      card => `${card} LP 25 2026-02-28`,
    ),
  );
});

test('a card out of focus brings the hint to move back, and is counted as unread once it has gone', async ({
  page,
  showToCamera,
}) => {
  const felt = await recordVibrations(page);
  const blurred = held({pictures: [await lying('Harbor Sentinel')], blur: 12}, 3);
  await showToCamera(page, await clipOf([...blurred, ...emptyTable(1)]));
  await goHandsFree(page);
  await openScanner(page);
  await expect(page.getByText('Blurry. Move back, and zoom in')).toBeVisible(READ);
  await expect(page.getByText(/^\d+ cards? passed unread$/)).toBeVisible(READ);
  await button(page, 'Pause scanning').click();
  await checkScreen(page, 'scanner-unread');
  expect(await felt()).toMatch(/^(\[20,30,30,30,40\])+$/);
  expect(await savedTray(page)).toEqual([]);
});
