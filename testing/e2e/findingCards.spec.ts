import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Page} from '@playwright/test';
import {expectSynced} from './support/account';
import {button} from './support/controls';
import {seedDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const total = (page: Page) => page.getByTestId('collection-total').filter({visible: true});
const rows = (page: Page) => page.getByRole('button', {name: /×\d/});
const search = (page: Page, text: string) => page.getByRole('searchbox').fill(text);

const LONG_PLACE = 'Hall cupboard, second shelf from the top, white box 4, row 12';

const seedShelf = (page, card) =>
  seed(page, tx => {
    const sentinel = card('Harbor Sentinel');
    const volley = card('Cinder Volley', 'smp');
    const heldBy = seedDeck(tx, 'Harbour watch', [[sentinel]]).id;
    const bought = {cost: 100, costCurrency: 'usd'};
    addCopies(tx, [
      {card: volley, quantity: 3, language: 'de', location: LONG_PLACE, ...bought},
      {card: volley, quantity: 1, finish: 'foil', tradeable: true, ...bought},
      {card: sentinel, quantity: 1, location: 'Box', condition: 'LP', heldBy},
      {card: card('Forgotten Trinket'), quantity: 2, location: 'Box'},
    ]);
  });

test('terms and filters narrow the list, its gain and its export, and are saved for other devices', async ({
  page,
  card,
  subject,
  openProfile,
}) => {
  await seedShelf(page, card);
  await expect(page.getByText(/^Gain \+\$4\.10/)).toBeVisible();
  await expect(
    rows(page)
      .filter({hasText: 'DE'})
      .filter({hasText: /….*box 4, row 12/}),
  ).toHaveCount(1);
  await checkScreen(page, 'finding-rows');

  await search(page, 't:creature');
  await expect(rows(page)).toHaveText([/In Harbour watch/]);
  await search(page, 'is:wet');
  await expect(page.getByText('Your cards cannot be searched by “is:wet”')).toBeVisible();
  await checkScreen(page, 'finding-unknown-term');

  await search(page, 'is:free');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Instant'}).click();
  await page.getByRole('textbox', {name: /^Price up to/}).fill('2');
  await checkScreen(page, 'finding-filters');
  await button(page, 'Show 3 cards').click();
  await expect(page.getByText(/^Gain \+\$0\.60/)).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Export the 3 cards shown').click();
  await expect(page.getByText('Part of your collection')).toBeVisible();
  await expect(page.getByText(/,Cinder Volley,|^Cinder Volley,/)).toHaveCount(1);
  await page.getByRole('link', {name: 'back'}).click();

  await button(page, 'Saved searches').click();
  await page.getByRole('textbox', {name: 'Name for the current search'}).fill('Cheap tricks');
  await button(page, 'Save search').click();
  await expectSynced(page);

  const other = await openProfile(subject);
  await expect(total(other)).toContainText('7 cards');
  await button(other, 'Saved searches').click();
  await checkScreen(other, 'finding-saved');
  await button(other, /^Cheap tricks/).click();
  await expect(total(other)).toHaveText('$3.603 cards');
});

test('a row is stepped where it stands, and bulk actions spare hidden rows', async ({
  page,
  card,
}) => {
  await seedShelf(page, card);
  await expect(rows(page).last()).toContainText('Harbor Sentinel');
  await button(page, 'More: Forgotten Trinket').click();
  await button(page, 'More: Forgotten Trinket').click();
  await expect(rows(page).nth(2)).toHaveText(/Forgotten Trinket.*×4/);
  await button(page, 'Fewer: Forgotten Trinket').click();
  await expect(rows(page).nth(2)).toHaveText(/Forgotten Trinket.*×3/);

  await button(page, 'More: Harbor Sentinel').click();
  await expect(rows(page).filter({hasText: 'Harbor Sentinel'})).toHaveText([
    /Box/,
    /In Harbour watch/,
  ]);

  await button(page, /^Sort and layout/).click();
  await checkScreen(page, 'finding-sort');
  await button(page, 'Gain').click();
  await expect(rows(page).first()).toContainText('Foil');

  await button(page, 'More').click();
  await button(page, 'Select cards').click();
  await button(page, 'Select all').click();
  await search(page, 'cond:lp');
  await expect(page.getByText('2 selected')).toBeVisible();
  await button(page, 'Move').click();
  await page.getByRole('textbox', {name: 'Location'}).fill('Shelf');
  await page.getByRole('dialog').getByRole('button', {name: 'Move'}).click();
  await expect(rows(page)).toHaveText([/×2.*Shelf/]);
  const moved = (await savedStore(page))
    .list('entries')
    .filter(entry => entry.location === 'Shelf');
  expect(moved.map(entry => entry.name)).toEqual(['Harbor Sentinel', 'Harbor Sentinel']);
});
