import {refOf} from '@deckbuilder/core/cards/cardRef';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {CardShelf} from '@deckbuilder/server/localCards/cardShelf';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {drawShot} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {button} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {downloading, expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {openScanner} from './support/scannerPage';

test.use({catalogue: true});

const ringRow = (page: Page, price: string) =>
  page.getByRole('button', {name: new RegExp(`Meridian Ring.*\\$${price}`)});

test('with no card service and no server, a first scan and a mistyped search give priced cards', async ({
  page,
  showToCamera,
}) => {
  const refused: string[] = [];
  await page.route(/\/scryfall\/(?!pictures)/, route => {
    refused.push(route.request().url());
    return route.abort();
  });
  await page.route('**/catalogue{,/**}', route => route.abort());
  await page.reload();
  const picture = await cardPng(sampleRaw('Cinder Volley', 'old'));
  await showToCamera(page, await drawShot({pictures: [{picture, degrees: 2}]}));
  await openScanner(page);
  const sheet = page.getByRole('dialog', {name: 'Cinder Volley'});
  await expect(sheet.getByRole('radio', {name: /\$3\.00/})).toBeChecked({timeout: 60_000});
  await button(page, 'Add to collection').click();
  await expect(sheet).toBeHidden();
  await page.reload();
  await expect(page.getByRole('button', {name: /Cinder Volley.*\$3\.00/})).toBeVisible();
  expect((await savedStore(page)).list('cards')).toEqual([]);

  await openTab(page, 'Trades');
  for (const name of ['Add a trade', 'Add cards I get', 'Search']) {
    await page.getByRole('button', {name, exact: true}).last().click();
  }
  const field = page.getByLabel('Card name or search');
  await field.fill('meridain ring');
  await expect(ringRow(page, '2.00')).toBeVisible();
  await field.fill('t:artifact set:old usd>10');
  await expect(ringRow(page, '15.00')).toBeVisible();
  await checkScreen(page, 'catalogue-search');
  expect(refused).toEqual([]);
  await field.fill('otag:ramp');
  await expect(page.getByText('Only Scryfall can search for “otag:ramp”')).toBeVisible();
});

test("a new day's prices arrive, and Settings removes the catalogue and fetches it again", async ({
  page,
  product,
  scryfall,
  card,
}) => {
  await seed(page, tx => addCopies(tx, [{card: refOf(card('Meridian Ring')), quantity: 1}]));
  await expect(ringRow(page, '2.00')).toBeVisible();
  const ring = sampleRaw('Meridian Ring');
  scryfall.shelf = await CardShelf.of(
    SAMPLE_CARDS.map(raw => (raw === ring ? {...raw, prices: {usd: '7.77'}} : raw)),
  );
  await product.app.catalogue.renew();
  await page.reload();
  await expect(ringRow(page, '7.77')).toBeVisible();

  await openTab(page, 'Settings');
  const summary = page.getByText(/printings · prices of .* MB/);
  await summary.scrollIntoViewIfNeeded();
  await checkScreen(page, 'catalogue-settings');
  await button(page, 'Remove').click();
  await page.getByRole('button', {name: 'Remove', exact: true}).last().click();
  await expect(page.getByText('Not on this device. Download them')).toBeVisible();
  await page.reload();
  await expect(ringRow(page, '7.77')).toBeVisible();
  expect(scryfall.visits).toEqual([]);

  await openTab(page, 'Settings');
  await page.route('**/catalogue/parts/*', route => route.fulfill({body: '[]'}));
  await button(page, 'Download').click();
  await expect(page.getByText('The download did not finish.')).toBeVisible();
  await checkScreen(page, 'catalogue-failed');
  await page.unrouteAll();
  await downloading(page, () => button(page, 'Download').click());
  await expect(summary).toBeVisible();
});

test('a damaged catalogue is downloaded again, and the collection is as it was', async ({
  page,
  card,
}) => {
  await seed(page, tx => addCopies(tx, [{card: refOf(card('Meridian Ring')), quantity: 1}]));
  await expect(ringRow(page, '2.00')).toBeVisible();
  await page.goto('/health');
  // Each file of SQLite's pool starts with 4 KB of the pool's own.
  const damage = async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('.catalogue');
    for await (const handle of (await root.getDirectoryHandle('.opaque')).values()) {
      if ((await handle.getFile()).size <= 4096) continue;
      const file = await handle.createWritable({keepExistingData: true});
      await file.write({type: 'write', position: 30_000, data: new Uint8Array(200_000).fill(7)});
      await file.close();
    }
  };
  await expect(() => page.evaluate(damage)).toPass();
  await downloading(page, () => page.goto('/'));
  await expect(ringRow(page, '2.00')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText(/printings · prices of/)).toBeVisible();
});
