import {refOf} from '@deckbuilder/core/cards/cardRef';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {button} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

test('the page says that its cards are a sample', async ({page}) => {
  await expect(page.getByText('Demo: invented sample cards')).toBeVisible();
});

test('missing cards and day-old prices are fetched in the background', async ({page, card}) => {
  const ring = card('Meridian Ring');
  const stale = {...card('Cinder Volley'), prices: {usd: {plain: 1}, eur: {}}, fetchedAt: 1};
  await seed(page, tx =>
    addCopies(tx, [
      {card: refOf(ring), quantity: 1},
      {card: stale, quantity: 1},
    ]),
  );
  const prices = async () => {
    const store = await savedStore(page);
    return [ring, stale].map(({scryfallId}) => store.get('cards', scryfallId)?.prices.usd.plain);
  };
  await expect.poll(prices).toEqual([200, 120]);
});

test('a search during a lockout says why it waits, and then answers', async ({page, scryfall}) => {
  await openTab(page, 'Trades');
  for (const name of ['Add a trade', 'Add cards I get', 'Search']) {
    await page.getByRole('button', {name, exact: true}).last().click();
  }
  scryfall.lockOut(8);
  await page.getByLabel('Card name or search').fill('meridian');
  await expect(page.getByText('Scryfall asked the app to slow down')).toBeVisible();
  const result = page.getByRole('button', {name: /Meridian Ring.*Artifact/});
  await expect(result).toBeVisible();

  scryfall.lockOut(60);
  await result.click();
  await expect(page.getByRole('dialog').getByText('Scryfall asked the app to slow')).toBeVisible();
});

test('an import during a lockout says why it waits', async ({page, scryfall}) => {
  await button(page, 'Import from another app').click();
  await page.getByRole('textbox').fill('2 Meridian Ring');
  scryfall.lockOut(60);
  await button(page, 'Preview').click();
  await expect(page.getByText('Scryfall asked the app to slow down')).toBeVisible();
  await checkScreen(page, 'import-paused');
});
