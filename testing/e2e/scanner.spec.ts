import {addCopies} from '@deckbuilder/core/collection/edits';
import {seededRandom} from '@deckbuilder/core/shared/random';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {clipOf, drawShot, emptyTable} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {showCards} from '../support/handling';
import {button} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {choosePhoto, goHandsFree, openScanner, savedTray, trayTotal} from './support/scannerPage';

const pictureOf = (name: string, set?: string) => cardPng(sampleRaw(name, set));

const stillOf = async (name: string, set?: string) =>
  drawShot({pictures: [{picture: await pictureOf(name, set), degrees: 2}]});

/** The cards one after another, then a table that stays empty for the rest of the test. */
async function runOf(...names: string[]) {
  const pictures = await Promise.all(names.map(name => pictureOf(name)));
  // The clip plays in real time, so a busy machine needs each card to stay for longer than a hand would.
  return clipOf([...emptyTable(5), ...showCards(pictures, 3, seededRandom(1)), ...emptyTable(120)]);
}

const entriesOf = async (page: Page) => (await savedStore(page)).list('entries');
const trayNames = async (page: Page) => (await savedTray(page)).map(row => row.card?.name);
const poll = expect.configure({timeout: 60_000}).poll;

test('acceptance 2: a scanned and confirmed card is saved as one NM copy, with its price', async ({
  page,
  showToCamera,
}) => {
  await showToCamera(page, await stillOf('Cinder Volley', 'smp'));
  await openScanner(page);
  const sheet = page.getByRole('dialog', {name: 'Cinder Volley'});
  await expect(sheet.getByRole('radio', {name: /\$1\.20/})).toBeChecked({timeout: 60_000});
  await expect(sheet.getByRole('radio', {name: /\$3\.00/})).toBeVisible();
  await checkScreen(page, 'scanner-confirm');
  await button(page, 'Add to collection').click();
  await expect(page.getByText('Got it. Next card')).toBeVisible();
  await checkScreen(page, 'scanner-single');
  await expect(sheet).toBeHidden();

  await page.reload();
  await expect(page.getByRole('button', {name: /Cinder Volley.*\$1\.20/})).toBeVisible();
  expect(await entriesOf(page)).toMatchObject([{setCode: 'smp', quantity: 1, condition: 'NM'}]);
});

test('acceptance 3: five cards scanned in bulk are saved by Done, duplicates merged', async ({
  page,
  showToCamera,
}) => {
  const names = ['Harbor Sentinel', 'Tollkeeper Study', 'Tollkeeper Study', 'Mossback Colossus'];
  await showToCamera(page, await runOf(...names, 'Harbor Sentinel'));
  await goHandsFree(page);
  await openScanner(page);
  await expect(trayTotal(page)).toHaveText('5 · $96.25', {timeout: 90_000});
  await checkScreen(page, 'scanner-bulk');
  expect(await entriesOf(page)).toEqual([]);

  await button(page, 'Done').click();
  await expect(page.getByText('Saved 5 cards')).toBeVisible();
  const saved = (await entriesOf(page)).map(({name, quantity}) => `${quantity} ${name}`);
  expect(saved.sort()).toEqual(['1 Mossback Colossus', '2 Harbor Sentinel', '2 Tollkeeper Study']);
  expect(await savedTray(page)).toEqual([]);
});

test('acceptance 5: a refused camera is explained, with settings and manual search', async ({
  page,
}) => {
  await openScanner(page);
  await expect(page.getByRole('heading', {name: 'Camera access is off'})).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText('open the site settings')).toBeVisible();
  await checkScreen(page, 'scanner-denied');
  await button(page, 'Search manually').click();
  await expect(page.getByLabel('Card name or search')).toBeVisible();
});

test('the text model is fetched only once the scanner opens, and a failed start can be retried', async ({
  page,
  showToCamera,
}) => {
  const fetched: string[] = [];
  await page.context().route(/(\.onnx|ort-.*\.wasm)$/, route => {
    fetched.push(route.request().url());
    return route.abort();
  });
  await page.reload();
  await showToCamera(page, await stillOf('Harbor Sentinel'));
  await expect(button(page, 'Scan').first()).toBeVisible();
  expect(fetched).toEqual([]);

  await openScanner(page);
  await expect(page.getByRole('heading', {name: 'That did not work'})).toBeVisible();
  await page.context().unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('dialog', {name: 'Harbor Sentinel'})).toBeVisible({timeout: 60_000});
});

test('an empty guide brings the hint to hold steady', async ({page, showToCamera}) => {
  await showToCamera(page, await drawShot({pictures: []}));
  await openScanner(page);
  await expect(page.getByText('Hold steady / improve light')).toBeVisible({timeout: 60_000});
});

test('a confirmed card joins the tray with a tick and the settings of the run', async ({
  page,
  card,
  showToCamera,
}) => {
  await page.addInitScript(() => {
    navigator.vibrate = () => Boolean((sessionStorage.ticks = `${sessionStorage.ticks ?? ''}.`));
  });
  const study = card('Tollkeeper Study');
  await seed(page, tx => addCopies(tx, [{card: study, quantity: 2}]));
  await openScanner(page);
  await page.getByRole('radio', {name: 'Bulk'}).click();
  await button(page, /^Scan settings/).click();
  await page.getByRole('radio', {name: 'Foil'}).click();
  await page.getByRole('radio', {name: 'LP'}).click();
  await page.getByLabel('Location').fill('Blue box');
  await page.getByLabel('Set name or code').fill('smp');
  await button(page, /^SMP/).click();
  await checkScreen(page, 'scanner-settings');
  await button(page, 'Save').click();

  await showToCamera(page, await stillOf(study.name));
  await button(page, 'Try again').click();
  const sheet = page.getByRole('dialog', {name: study.name});
  await expect(sheet.getByText('Game Changer')).toBeVisible({timeout: 60_000});
  await expect(sheet.getByText('Own 2')).toBeVisible();
  await button(page, 'Add to tray').click();
  await expect(trayTotal(page)).toHaveText('1 · $70.00');
  expect(await page.evaluate(() => sessionStorage.ticks)).toBe('.');
  await button(page, 'Done').click();
  await poll(() => entriesOf(page)).toContainEqual(
    expect.objectContaining({quantity: 1, finish: 'foil', condition: 'LP', location: 'Blue box'}),
  );
});

test('edits in the tray change its total, can be undone, and survive a restart', async ({page}) => {
  const names = ['Harbor Sentinel', 'Cinder Volley', 'Mossback Colossus', 'Vault of Embers'];
  const pictures = await Promise.all(
    names.map(async (name, at) => ({
      picture: await pictureOf(name, 'smp'),
      width: 0.46,
      x: at % 2 ? 0.24 : -0.24,
      y: at < 2 ? -0.24 : 0.24,
    })),
  );
  await goHandsFree(page);
  await openScanner(page);
  await choosePhoto(page, await drawShot({pictures}));
  await button(page, 'Add 4 cards to the tray').click({timeout: 60_000});
  await poll(async () => (await trayNames(page)).sort()).toEqual([...names].sort());

  await button(page, /^Review/).click();
  await button(page, /^Cinder Volley/).click();
  await page.getByRole('radio', {name: /\$6\.00/}).click();
  await page.getByRole('radio', {name: 'Foil'}).click();
  await button(page, 'Save').click();
  await button(page, 'More: Harbor Sentinel').click();
  await expect(trayTotal(page)).toHaveText('5 · $112.25');
  await checkScreen(page, 'scanner-review');
  await button(page, 'Remove Vault of Embers').click();
  await expect(trayTotal(page)).toHaveText('4 · $32.25');
  await button(page, 'Undo').click();
  await expect(trayTotal(page)).toHaveText('5 · $112.25');

  await page.reload();
  await openScanner(page);
  await expect(trayTotal(page)).toHaveText('5 · $112.25');
});

test('a corrupt, huge or card-less picture is refused by name, and the tray is kept', async ({
  page,
}) => {
  await goHandsFree(page);
  await openScanner(page);
  await choosePhoto(page, await stillOf('Harbor Sentinel'));
  await expect(trayTotal(page)).toHaveText('1 · $10.00', {timeout: 60_000});

  const huge = sharp({create: {width: 9_000, height: 9_000, channels: 3, background: '#888'}});
  const pictures = {
    'is damaged or is not a picture': Buffer.from('not a picture'),
    'picture is too large': await huge.jpeg({quality: 1}).toBuffer(),
    'No card could be read': await drawShot({pictures: []}),
  };
  for (const [message, picture] of Object.entries(pictures)) {
    await choosePhoto(page, picture);
    await expect(page.getByText(message)).toBeVisible();
  }
  expect(await trayNames(page)).toEqual(['Harbor Sentinel']);
});

test('scanning carries on while Scryfall is unreachable, and the tray catches up', async ({
  page,
  scryfall,
  showToCamera,
}) => {
  scryfall.fault = 'drop';
  await showToCamera(page, await runOf('Harbor Sentinel', 'Tidewater Scholar'));
  await goHandsFree(page);
  await openScanner(page);
  await expect(page.getByText(/^2 unresolved/)).toBeVisible({timeout: 60_000});
  await checkScreen(page, 'scanner-offline');
  scryfall.fault = undefined;
  await poll(() => trayNames(page)).toEqual(['Harbor Sentinel', 'Tidewater Scholar']);
});

test('a failed lookup can be retried, or the card kept unresolved until the network returns', async ({
  page,
  scryfall,
}) => {
  await openScanner(page);
  await poll(() => JSON.stringify(scryfall.visits)).toMatch(/card-names/);
  scryfall.fault = 500;
  await choosePhoto(page, await stillOf('Harbor Sentinel'));
  const retry = page.getByRole('dialog').getByRole('button', {name: 'Try again'});
  await expect(retry).toBeVisible({timeout: 60_000});
  await checkScreen(page, 'scanner-unresolved');
  scryfall.fault = undefined;
  await retry.click();
  await button(page, 'Add to collection').click();

  await page.context().setOffline(true);
  await choosePhoto(page, await stillOf('Tidewater Scholar'));
  await button(page, 'Keep as unresolved').click();
  const scholar = async () =>
    (await entriesOf(page)).find(({name}) => name === 'Tidewater Scholar');
  await poll(scholar).toMatchObject({scryfallId: null, setCode: 'smp'});
  await page.context().setOffline(false);
  await poll(scholar).toMatchObject({scryfallId: expect.any(String)});
});

test('a wrongly read card can be named by hand, and a save undone', async ({page}) => {
  await openScanner(page);
  await choosePhoto(page, await stillOf('Harbor Sentinel'));
  await button(page, 'Not this card').click({timeout: 60_000});
  await page.getByLabel('Card name').fill('mossback c');
  await expect(button(page, 'Mossback Colossus')).toBeVisible();
  await checkScreen(page, 'scanner-which');
  await button(page, 'Mossback Colossus').click();
  await button(page, 'Add to collection').click();
  await poll(() => entriesOf(page)).toMatchObject([{name: 'Mossback Colossus'}]);
  await button(page, 'Undo').click();
  await poll(() => entriesOf(page)).toEqual([]);
});
