import {addToTrade, startTrade} from '@deckbuilder/core/trades/edits';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {drawShot} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {button} from './support/controls';
import {openDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const COMMANDER = 'Orrin, Prism Sovereign';
const GAME_CHANGER = 'Tollkeeper Study';

const goBack = (page: Page) => page.getByRole('link', {name: 'back'}).click();
const bracketRise = (page: Page) => page.getByText('This raises the deck from bracket 2 to 3');

test('a Game Changer scanned into a deck asks first, and is in its export', async ({
  page,
  card,
  showToCamera,
}) => {
  await showToCamera(
    page,
    await drawShot({pictures: [{picture: await cardPng(sampleRaw(GAME_CHANGER))}]}),
  );
  await openDeck(page, [[card(COMMANDER), 1, 'commander']]);
  await button(page, 'Scan').click();
  await button(page, 'Add to deck').click({timeout: 60_000});
  await expect(bracketRise(page)).toBeVisible();
  await button(page, 'Add anyway').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Scan a photo').click();
  await checkScreen(page, 'scanner-photo');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(page.getByRole('group', {name: 'Bracket 3'})).toBeVisible();
  await button(page, 'Deck actions').click();
  await button(page, 'Export').click();
  await expect(page.getByText(`1,${GAME_CHANGER},`)).toBeVisible();
});

test('a Game Changer pasted into a deck asks first', async ({page, card}) => {
  await openDeck(page, [[card(COMMANDER), 1, 'commander'], [card('Forest')]]);
  await button(page, 'Deck actions').click();
  await button(page, 'Paste or import a list').click();
  await page.getByLabel('Or type a list').fill(`1 ${GAME_CHANGER}`);
  await button(page, 'Preview').click();
  await button(page, 'Import 1 card').click();
  await expect(bracketRise(page)).toBeVisible();
  await button(page, 'Add anyway').click();
  await expect(page.getByRole('group', {name: 'Bracket 3'})).toBeVisible();

  await expect(page.getByText('Imported 1 card')).toBeVisible();
  await page.getByText('Imported 1 card').click();
  await expect(page.getByText('Imported 1 card')).toBeHidden({timeout: 2_000});
});

test('a trade that is opened and left blank is not kept', async ({page}) => {
  await openTab(page, 'Trades');
  await button(page, 'Add a trade').click();
  await expect(page.getByLabel('Trading with')).toBeVisible();
  await goBack(page);
  await expect(page.getByText('No trades yet')).toBeVisible();
  expect((await savedStore(page)).list('trades')).toEqual([]);
});

test('a card got by its printing alone is listed by it, and named once online', async ({
  page,
  card,
  scryfall,
}) => {
  const {name, setCode, collectorNumber} = card('Harbor Sentinel');
  const printing = `${setCode.toUpperCase()} ${collectorNumber}`;
  scryfall.fault = 'drop';
  await seed(page, tx => {
    const got = {scryfallId: null, name: '', setCode, collectorNumber};
    addToTrade(tx, startTrade(tx).id, 'get', [{card: got, quantity: 1}]);
  });
  await openTab(page, 'Trades');
  await button(page, /Draft/).click();
  await expect(page.getByTestId('get-line')).toContainText('Unresolved');
  await page.context().setOffline(true);
  await button(page, 'Complete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Complete'}).click();
  await expect(page.getByText(/^Completed on/)).toBeVisible();
  await goBack(page);
  await openTab(page, 'Collection');
  await expect(button(page, new RegExp(`^${printing} .*Unresolved`))).toBeVisible();

  scryfall.reset();
  await page.context().setOffline(false);
  await expect(button(page, new RegExp(`^${name}`))).toBeVisible({timeout: 60_000});
});
