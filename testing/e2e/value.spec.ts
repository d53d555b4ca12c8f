import {addCopies} from '@deckbuilder/core/collection/edits';
import {startDeck} from '@deckbuilder/core/decks/edits';
import {DAY_MS, dayOf} from '@deckbuilder/core/shared/days';
import {recordPrices} from '@deckbuilder/server/catalogue/priceHistory';
import {priceDays} from '@deckbuilder/server/catalogue/schema';
import type {Page} from '@playwright/test';
import {button, tap} from './support/controls';
import {seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import type {Product} from './support/product';

const daysAgo = (age: number) => dayOf(Date.now() - age * DAY_MS);
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({visible: true});
const choose = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', {name: group}).getByRole('radio', {name, exact: true}).click();
const goBack = (page: Page) => page.getByRole('link', {name: 'back'}).click();

async function openFromMenu(page: Page, name: string) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

/** Replaces the server's history. For each age in days, it gives cards' prices as shares of today's. */
async function recordHistory(
  {app, scryfall}: Product,
  ages: Record<number, Record<string, number>>,
) {
  const days = Object.entries(ages).map(([age, shares]) => ({
    day: daysAgo(Number(age)),
    factor: ({name}: {name: string}) => shares[name] ?? 1,
  }));
  await app.context.db.delete(priceDays);
  await recordPrices(app.context.db, 'demo', scryfall.shelf.catalog.cards, days);
}

test('costs are edited for each acquisition, and give a gain in each currency', async ({
  page,
  card,
  product,
}) => {
  await recordHistory(product, {0: {}});
  await seed(page, tx =>
    addCopies(tx, [
      {card: card('Harbor Sentinel'), quantity: 3},
      {card: card('Meridian Ring', 'smp'), quantity: 1, cost: 300, costCurrency: 'eur'},
    ]),
  );
  await page.getByRole('button', {name: /^Harbor Sentinel/}).click();
  await button(page, /3 copies with no cost/).click();
  await page.getByLabel('Cost of one copy').fill('cheap');
  await expect(page.getByText('Type an amount')).toBeVisible();
  await page.getByLabel('Cost of one copy').fill('7,50');
  await page.getByLabel('Date acquired').fill('2024-03-01');
  await tap(page, 'Fewer: Copies');
  await checkScreen(page, 'purchase');
  await tap(page, 'Save');
  await expect(button(page, /2 × \$7\.50/)).toContainText('Acquired Mar 1, 2024+$5.00 (+33%)');
  await expect(button(page, /No cost/)).toBeVisible();
  await checkScreen(page, 'purchases');

  await page.reload();
  await openFromMenu(page, 'Value and gain');
  await expect(shown(page, 'gain')).toHaveText([
    '+$5.00 (+33%)Paid $15.00 for 2 cards, now worth $20.00',
    '−€1.20 (−40%)Paid €3.00 for 1 card, now worth €1.80',
  ]);
  await expect(page.getByText('Leaves out 1 card')).toBeVisible();
  await expect(page.getByText('No price history yet')).toBeVisible();
  await expect(page.getByText('What moved')).toBeHidden();
  await checkScreen(page, 'value-no-history');
});

test('the value chart tells prices from new cards, and movers lead to their charts', async ({
  page,
  card,
  product,
}) => {
  await recordHistory(product, {
    9: {'Harbor Sentinel': 0.5, 'Meridian Ring': 2},
    8: {'Harbor Sentinel': 0.625, 'Meridian Ring': 2},
    5: {'Harbor Sentinel': 0.75},
    3: {'Harbor Sentinel': 0.875},
    2: {'Harbor Sentinel': 0.625},
    1: {'Harbor Sentinel': 0.75, 'Meridian Ring': 1.5},
    0: {},
  });
  await seed(page, tx =>
    addCopies(tx, [
      {card: card('Harbor Sentinel'), quantity: 2, acquired: daysAgo(40)},
      {card: card('Meridian Ring', 'smp'), quantity: 3, acquired: daysAgo(1)},
    ]),
  );
  await page.route('**/prices/history', route => route.abort());
  await openFromMenu(page, 'Value and gain');
  await expect(page.getByText('Past prices need a connection')).toBeVisible();
  await page.unroute('**/prices/history');
  await button(page, 'Try again').click();

  await expect(shown(page, 'chart-reading')).toContainText(/\$26\.00.*\+\$16\.00 \(\+160%\)/);
  await expect(shown(page, 'causes')).toHaveText('Price changes+$7.00Cards added+$9.00');
  await expect(page.getByText('The line breaks where')).toBeVisible();
  await checkScreen(page, 'value');
  await page.getByRole('img', {name: /^Chart from \$10\.00/}).click({position: {x: 45, y: 50}});
  await expect(shown(page, 'chart-reading')).toContainText('$12.50');
  await choose(page, 'Cards to value', 'Today’s cards');
  await expect(shown(page, 'causes')).toHaveText('Price changes+$4.00');

  const movers = (name: string) => page.getByRole('group', {name}).getByRole('button');
  await expect(movers('Risers')).toContainText(['+$5.00 (+33%)$7.50 to $10.00']);
  await expect(movers('Fallers')).toContainText(['−$3.00 (−33%)$3.00 to $2.00']);
  await choose(page, 'Moved over', '30 days');
  await expect(page.getByText('does not go back that far')).toBeVisible();
  await choose(page, 'Moved over', '7 days');
  await expect(page.getByText('since no prices were recorded')).toBeVisible();
  await expect(movers('Risers')).toContainText(['+$7.50']);
  await movers('Fallers').scrollIntoViewIfNeeded();
  await checkScreen(page, 'movers');

  await movers('Fallers').click();
  await expect(shown(page, 'chart-reading')).toContainText(/\$2\.00.*−\$2\.00/);
  await choose(page, 'Finish', 'Foil');
  await expect(shown(page, 'chart-reading')).toContainText(/\$8\.00.*−\$8\.00/);
  await page.getByRole('radio', {name: /\$15\.00/}).click();
  await expect(shown(page, 'chart-reading')).toContainText(/\$15\.00.*−\$15\.00/);
  await checkScreen(page, 'card-prices');
});

test('a card’s page names its decks one tap from the search, and edits its language', async ({
  page,
  card,
}) => {
  const ring = card('Meridian Ring', 'smp');
  await seed(page, tx => {
    const {id} = startDeck(tx, {name: 'Elves'});
    addCopies(tx, [
      {card: ring, quantity: 3, location: 'Red binder', cost: 100, costCurrency: 'usd'},
      {card: card('Meridian Ring', 'old'), quantity: 1, heldBy: id, language: 'ja'},
    ]);
  });
  await page.getByRole('searchbox').fill('meridian');
  await page.getByRole('button', {name: /^Meridian Ring.*Red binder/}).click();
  await expect(shown(page, 'whereabouts')).toHaveText(
    'You own 4 copiesIn decks: Elves ×1Stored: Red binder ×3',
  );
  await checkScreen(page, 'card-entry');
  await page.getByRole('checkbox', {name: 'German'}).click();
  await choose(page, 'Show', 'Rules');
  await button(page, 'Save').click();

  await page.getByRole('button', {name: /^Meridian Ring.*Red binder/}).click();
  await choose(page, 'Show', 'Copies');
  await expect(button(page, /^Red binder ×3/)).toContainText('German');
  await expect(shown(page, 'gain')).toContainText('+$3.00');
  await shown(page, 'gain').scrollIntoViewIfNeeded();
  await checkScreen(page, 'card-copies');
  await button(page, /^In Elves ×1/).click();
  await expect(page.getByRole('checkbox', {name: 'Japanese'})).toBeChecked();
  await goBack(page);
  await button(page, /^Elves Holds 1/).click();
  await expect(page.getByRole('heading', {name: 'Elves'})).toBeVisible();
});

test('any card opens from the price lookup, with symbols and rulings that are kept', async ({
  page,
  card,
  scryfall,
}) => {
  scryfall.rulings.set(card('Vault of Embers').oracleId, [
    {
      source: 'wotc',
      published_at: '2021-06-18',
      comment: 'It cannot pay {W/U}, {2/B}, {R/P} or {G/U/P}.',
    },
  ]);
  await seed(page, tx => addCopies(tx, [{card: card('Harbor Sentinel'), quantity: 1}]));
  await openFromMenu(page, 'Price lookup');
  await page.getByLabel('Card name or search').fill('vault of emb');
  await page.getByRole('button', {name: /Vault of Embers.*Artifact/}).click();
  await expect(shown(page, 'whereabouts')).toHaveText('You do not own this card.');
  for (const name of ['tap', 'colourless', 'white or blue', 'Phyrexian red', 'Mana cost 0 generic'])
    await expect(page.getByRole('img', {name, exact: true}).first()).toBeVisible();
  await expect(page.getByText('{T}')).toBeHidden();
  expect(await page.evaluate(async () => (await document.fonts.load('12px Mana')).length)).toBe(1);
  for (const text of [/^Legal$/, /^A Game Changer/, /^Salt \d\.\d\d of 4/])
    await expect(page.getByText(text)).toBeVisible();
  await page.getByText('Wizards of the Coast').scrollIntoViewIfNeeded();
  await checkScreen(page, 'card-rules');
  await tap(page, 'Add to collection');
  await page.getByRole('dialog').getByRole('button', {name: 'Add to collection'}).click();
  await expect(shown(page, 'whereabouts')).toHaveText('You own 1 copy');

  await page.reload();
  scryfall.fault = 'drop';
  await page.getByRole('button', {name: /^Vault of Embers/}).click();
  await choose(page, 'Show', 'Rules');
  await expect(page.getByText('Wizards of the Coast · Jun 18, 2021')).toBeVisible();
  await goBack(page);
  await page.getByRole('button', {name: /^Harbor Sentinel/}).click();
  await choose(page, 'Show', 'Rules');
  await expect(page.getByText('Rulings need a connection')).toBeVisible();
});
