import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Page} from '@playwright/test';
import {button} from './support/controls';
import {seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const total = (page: Page) => page.getByTestId('collection-total').filter({visible: true});
const rows = (page: Page) => page.getByRole('button', {name: /×\d/});

const seedShelf = (page, card) =>
  seed(page, tx =>
    addCopies(tx, [
      {card: card('Cinder Volley', 'smp'), quantity: 3, location: 'Red binder'},
      {card: card('Cinder Volley', 'smp'), quantity: 1, finish: 'foil', tradeable: true},
      {card: card('Harbor Sentinel'), quantity: 1, location: 'Box', condition: 'LP'},
      {card: card('Forgotten Trinket'), quantity: 2, location: 'Box'},
    ]),
  );

async function openFromMenu(page: Page, name: string) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

test('acceptance 1: a new account sees the empty state, a Scan button and a total of 0', async ({
  page,
}) => {
  await expect(page.getByText('No cards yet')).toBeVisible();
  await expect(button(page, 'Scan')).toBeVisible();
  await expect(total(page)).toContainText('$0.00');
  await checkScreen(page, 'collection-empty');
});

test('acceptance 4: a foil entry counts at its foil price, also after a restart', async ({
  page,
}) => {
  await button(page, 'Add by name').click();
  await page.getByRole('searchbox').fill('cinder vol');
  await expect(page.getByRole('button', {name: /Cinder Volley Instant/})).toBeVisible();
  await checkScreen(page, 'search');
  await button(page, 'Cinder Volley').click();
  await page.getByRole('radio', {name: /\$1\.20/}).click();
  await page.getByRole('radio', {name: 'Foil'}).click();
  await checkScreen(page, 'printing-sheet');
  await button(page, 'Add to collection').click();
  await expect(page.getByText('Added Cinder Volley')).toBeVisible();
  await page.reload();
  await expect(total(page)).toContainText('$4.50');
});

test('search, filters and sorting change the list and its total', async ({page, card}) => {
  await seedShelf(page, card);
  await expect(total(page)).toHaveText('$18.107 cards · 2 unpriced');
  await button(page, /^Sort and layout/).click();
  await button(page, 'Price').click();
  await expect(rows(page)).toContainText(['$10.00', '$4.50', '$1.20', 'No price']);
  await checkScreen(page, 'collection-list');

  await page.getByRole('searchbox').fill('VOLLEY');
  await expect(total(page)).toHaveText('$8.104 cards');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Red binder'}).click();
  await checkScreen(page, 'collection-filters');
  await button(page, 'Show 3 cards').click();
  await expect(rows(page)).toHaveCount(1);

  await page.getByRole('searchbox').fill('nothing like it');
  await button(page, 'Clear filters').click();
  await button(page, /^Sort and layout/).click();
  await button(page, 'Show as grid').click();
  await expect(rows(page)).toHaveCount(4);
  await checkScreen(page, 'collection-grid');
});

test('an entry is edited, merges with its equal, and is deleted after a question', async ({
  page,
  card,
}) => {
  await seedShelf(page, card);
  await rows(page).filter({hasText: 'Foil'}).click();
  await checkScreen(page, 'entry');
  await page.getByRole('textbox', {name: 'Quantity'}).fill('0');
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await page.getByRole('textbox', {name: 'Quantity'}).fill('2');
  await page.getByRole('radio', {name: 'Normal'}).click();
  await page.getByRole('switch', {name: 'In the trade binder'}).click();
  await button(page, 'Red binder').click();

  await page.getByRole('link', {name: 'back'}).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await checkScreen(page, 'confirm');
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(rows(page).filter({hasText: 'Cinder Volley'})).toHaveText([/×5/]);

  await rows(page).filter({hasText: 'Cinder Volley'}).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(total(page)).toContainText('3 cards');
  await button(page, 'Undo').click();
  await expect(total(page)).toContainText('8 cards');
});

test('many stacks are moved at once, a stack is split, and locations merge', async ({
  page,
  card,
}) => {
  await seedShelf(page, card);
  await openFromMenu(page, 'Select cards');
  await page.getByRole('checkbox', {name: /Harbor Sentinel/}).click();
  await page.getByRole('checkbox', {name: /Forgotten Trinket/}).click();
  await checkScreen(page, 'collection-selecting');
  await button(page, 'Move').click();
  await page.getByRole('textbox', {name: 'Location'}).fill('Shelf');
  await checkScreen(page, 'move');
  await page.getByRole('dialog').getByRole('button', {name: 'Move'}).click();
  await expect(rows(page).filter({hasText: 'Shelf'})).toHaveCount(2);

  await rows(page).filter({hasText: 'Red binder'}).click();
  await button(page, 'Move some copies').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Shelf'}).click();
  await checkScreen(page, 'split');
  await button(page, 'Move 1 card').click();
  await expect(page.getByRole('textbox', {name: 'Quantity'})).toHaveValue('2');
  await page.getByRole('link', {name: 'back'}).click();

  await openFromMenu(page, 'Locations');
  await expect(page.getByRole('button', {name: 'Shelf 4 cards $11.20'})).toBeVisible();
  await checkScreen(page, 'locations');
  await button(page, 'Rename Red binder').click();
  await checkScreen(page, 'rename');
  await page.getByRole('textbox', {name: 'Location'}).fill('Shelf');
  await button(page, 'Merge into Shelf').click();
  await page.getByRole('button', {name: 'Shelf 6 cards'}).click();
  await expect(rows(page)).toHaveCount(3);
  await checkScreen(page, 'location');
});

test('sets show their completion, and the dearest cards are ranked', async ({page, card}) => {
  await seedShelf(page, card);
  await button(page, 'More').click();
  await checkScreen(page, 'collection-menu');
  await button(page, /^Most valuable/).click();
  await expect(rows(page)).toContainText(['$10.00', '$4.50', '$1.20']);
  await checkScreen(page, 'valuable');
  await page.getByRole('link', {name: 'back'}).click();

  await openFromMenu(page, 'Sets');
  const sample = page.getByRole('button', {name: /SMP · 3 of \d+/});
  await expect(sample).toBeVisible();
  await checkScreen(page, 'sets');
  await sample.click();
  await expect(page.getByRole('button', {name: /Missing/}).first()).toBeVisible();
  await checkScreen(page, 'set');
  await page.getByRole('radio', {name: 'Owned'}).click();
  await expect(page.getByRole('button', {name: /Owned/})).toHaveCount(3);
});

test('a row that Scryfall does not know is flagged, and can be matched by hand', async ({page}) => {
  const unknown = {scryfallId: null, name: 'Zzyzx Qwerty', setCode: '', collectorNumber: ''};
  await seed(page, tx => addCopies(tx, [{card: unknown, quantity: 2}]));
  await rows(page).filter({hasText: 'Not on Scryfall'}).click();
  await checkScreen(page, 'entry-unresolved');
  await button(page, 'Find the card').click();
  await page.getByRole('searchbox').fill('harbor sentinel');
  await checkScreen(page, 'find-card');
  await button(page, 'Harbor Sentinel').click();
  await button(page, 'Use this printing').click();
  await button(page, 'Save').click();
  await expect(total(page)).toContainText('$20.00');
});

test('a search that fails says why and can be tried again', async ({page, scryfall}) => {
  await button(page, 'Add by name').click();
  scryfall.fault = 'drop';
  await page.getByRole('searchbox').fill('harbor');
  await expect(page.getByText('You are offline')).toBeVisible();
  scryfall.fault = undefined;
  await button(page, 'Try again').click();
  await expect(page.getByRole('button', {name: /Harbor Sentinel Creature/})).toBeVisible();
});

test('a sheet that is sliding away takes no more taps and is not read out', async ({
  page,
  card,
}) => {
  await seedShelf(page, card);
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Red binder'}).click();
  const leaving = await button(page, 'Show 3 cards').evaluate(async show => {
    show.click();
    await Promise.resolve();
    const {x, y, width, height} = show.getBoundingClientRect();
    return {
      takesTaps: show.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
      isReadOut: show.isConnected && !show.closest('[aria-hidden=true]'),
    };
  });
  expect(leaving).toEqual({takesTaps: false, isReadOut: false});
});
