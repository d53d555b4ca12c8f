import {addCopies} from '@deckbuilder/core/collection/edits';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {drawShot} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {button, tap} from './support/controls';
import {openDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {openScanner} from './support/scannerPage';

const bill = (page: Page) => page.getByTestId('bill').last();

async function openFromMenu(page: Page, name: string) {
  await button(page, 'More').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .click();
}

test("a deck's missing cards are priced and wished for, and the scanner points one out", async ({
  page,
  card,
  subject,
  openProfile,
  showToCamera,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openDeck(page, [[card('Meridian Ring', 'old')], [card('Harbor Sentinel')]], tx =>
    addCopies(tx, [{card: card('Cinder Volley'), quantity: 1}]),
  );
  await button(page, /2 not owned: \$25\.00/).click();
  await page.getByRole('switch', {name: 'Cheapest printings'}).click();
  await expect(bill(page)).toHaveText('$12.002 cards');
  await button(page, 'Copy the list').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^1 Meridian Ring \(SMP\) \d+\n1 Harbor Sentinel \(SMP\) \d+\n$/,
  );
  await button(page, 'Add to wishlist').click();
  await expect(page.getByText('On wishlist', {exact: true})).toHaveCount(2);
  await checkScreen(page, 'deck-missing');

  await button(page, 'Open the wishlist').click();
  await button(page, /^Meridian Ring/).click();
  await page.getByLabel('Target price (USD)').fill('soon');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('Target price (USD)').fill('2,50');
  await checkScreen(page, 'wish');
  await button(page, 'Save').click();
  await expect(button(page, /Any printing/).first()).toContainText('At or under $2.50');
  await checkScreen(page, 'wishlist');

  await expect.poll(async () => (await savedStore(page)).list('outbox')).toEqual([]);
  const other = await openProfile(subject);
  await openFromMenu(other, 'Wishlist');
  await expect(button(other, /^Meridian Ring.*At or under \$2\.50/)).toBeVisible();

  const picture = await cardPng(sampleRaw('Meridian Ring', 'smp'));
  await showToCamera(page, await drawShot({pictures: [{picture, degrees: 2}]}));
  await page.reload();
  await openScanner(page);
  await expect(page.getByText('On wishlist · $2.50')).toBeVisible({timeout: 60_000});
  await button(page, 'Add to collection').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Close');
  await openFromMenu(page, 'Wishlist');
  await expect(bill(page)).toHaveText('$10.001 card');
  await button(page, 'Clear').click();
  await expect(button(page, /Any printing/)).toHaveCount(1);
});

test('sets are searched, a set gives its missing printings, and a wish is made and changed', async ({
  page,
  card,
}) => {
  await seed(page, tx =>
    addCopies(tx, [
      {card: card('Meridian Ring', 'old'), quantity: 1},
      {card: card('Cinder Volley', 'smp'), quantity: 1},
    ]),
  );
  await openFromMenu(page, 'Sets');
  await page.getByLabel('Set name or code').fill('elder');
  await expect(button(page, / · 1 of \d+/)).toHaveCount(1);
  const set = button(page, /^Elder Samples/);
  const size = Number(/1 of (\d+)/.exec(await set.innerText())?.[1]);
  await set.click();
  await button(page, 'Price the missing cards').click();
  await expect(bill(page)).toContainText(`${size - 1} card`);
  await checkScreen(page, 'set-missing');
  await button(page, 'Add to wishlist').click();
  await expect(page.getByText(/^Added \d+ cards? to the wishlist/)).toBeVisible();
  const wishes = (await savedStore(page)).list('wishes');
  expect(wishes).toHaveLength(size - 1);
  expect(wishes.filter(wish => wish.isAnyPrinting || wish.setCode !== 'old')).toEqual([]);
  expect(wishes.map(wish => wish.name)).not.toContain('Meridian Ring');

  await button(page, 'Open the wishlist').click();
  await button(page, 'Wish for a card').click();
  await page.getByLabel('Card name or search').fill('Harbor Sentinel');
  await button(page, /^Harbor Sentinel.*\$10\.00/).click();
  await tap(page, 'Add to wishlist');
  await expect(page.getByText('Added 1 card to the wishlist')).toBeVisible();
  await page.getByRole('link', {name: 'back'}).last().click();
  await button(page, /^Harbor Sentinel/).click();
  await button(page, 'Change printing').click();
  await page.getByRole('radio', {name: 'Foil', exact: true}).click();
  await button(page, 'Use this printing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Harbor Sentinel.*Foil.*\$20\.00/)).toBeVisible();
});

test("a card's page adds it to the wishlist, and takes it off", async ({page, card}) => {
  await seed(page, tx => addCopies(tx, [{card: card('Cinder Volley'), quantity: 1}]));
  await openFromMenu(page, 'Price lookup');
  await page.getByLabel('Card name or search').fill('Harbor Sentinel');
  await button(page, /^Harbor Sentinel.*\$10\.00/).click();
  await button(page, 'Add to wishlist').click();
  await button(page, 'On your wishlist').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Add to wishlist')).toBeVisible();
  expect((await savedStore(page)).list('wishes')).toEqual([]);
});
