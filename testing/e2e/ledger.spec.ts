import {readFile} from 'node:fs/promises';
import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Page} from '@playwright/test';
import {button} from './support/controls';
import {openDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, signIn, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const total = (page: Page) => page.getByTestId('collection-total').filter({visible: true});
const rows = (page: Page) => page.getByRole('button', {name: /×\d/});
const inSheet = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', {name});
const goBack = (page: Page) => page.getByRole('link', {name: 'back'}).click();
const unsent = async (page: Page) => (await savedStore(page)).all('outbox').size;

async function openFromMenu(page: Page, name: string) {
  await button(page, 'More').click();
  await inSheet(page, name).click();
}

async function choose(page: Page, label: string, name: string, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
}

async function moveOne(page: Page, location: string) {
  await button(page, 'Move some copies').click();
  await page.getByRole('dialog').getByRole('textbox', {name: 'Location'}).fill(location);
  await button(page, 'Move 1 card').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a move adds no copy, through the entry form or a restore, and History undoes it', async ({
  page,
  card,
}) => {
  await seed(page, tx => addCopies(tx, [{card: card('Harbor Sentinel'), quantity: 4}]));
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /Export all/}).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export all').last().click(),
  ]);
  const backup = await readFile(await file.path(), 'utf8');
  await goBack(page);

  await openTab(page, 'Collection');
  await rows(page).click();
  await page.getByRole('button', {name: /^More.*Quantity/i}).click();
  await page.getByRole('button', {name: /^Fewer.*Quantity/i}).click();
  await moveOne(page, 'Box');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveCount(2);
  await expect(total(page)).toContainText('4 cards');

  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /Export all/}).click();
  await choose(page, 'Choose a backup', 'backup.jsonl', backup);
  await expect(page.getByText(/Nothing was deleted, but/)).toBeVisible();
  await expect(inSheet(page, 'Restore')).toBeDisabled();
  await page.getByRole('radio', {name: 'Go back to it'}).click();
  await expect(page.getByText('1 card changes its location or details')).toBeVisible();
  await checkScreen(page, 'restore');
  await inSheet(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.reload();
  await expect(rows(page)).toHaveText([/×4/]);
  await openFromMenu(page, 'History');
  await button(page, 'Undo: Restored a backup').click();
  await expect(button(page, 'Undo: Restored a backup')).toBeHidden();
  await checkScreen(page, 'history');
  await button(page, 'Undo: Moved Harbor Sentinel to Box').click();
  await goBack(page);
  await expect(rows(page)).toHaveText([/×4/]);
});

test('a file is imported again without doubling, and undone wherever its cards went', async ({
  page,
}) => {
  await button(page, 'Import from another app').click();
  await choose(
    page,
    'Choose a file',
    'first.csv',
    'Quantity,Name\n4,Harbor Sentinel\n1,Meridian Ring',
  );
  await button(page, 'Import 5 cards').click();
  await rows(page).filter({hasText: 'Harbor Sentinel'}).click();
  await moveOne(page, 'Box');
  await goBack(page);

  await openFromMenu(page, 'Import from another app');
  await choose(
    page,
    'Choose a file',
    'second.csv',
    'Quantity,Name\n1,Cinder Volley\n4,Harbor Sentinel',
  );
  await expect(page.getByText('4 of these cards are in your collection')).toBeVisible();
  await expect(button(page, 'Import 1 card')).toBeVisible();
  await page.getByRole('radio', {name: 'Everything'}).click();
  await expect(button(page, 'Import 5 cards')).toBeVisible();
  await page.getByRole('radio', {name: 'Match file'}).click();
  await expect(page.getByText('Removes 1 card')).toBeVisible();
  await checkScreen(page, 'import-again');
  await button(page, 'Update collection').click();
  await expect(rows(page).filter({hasText: 'Cinder Volley'})).toBeVisible();
  await expect(total(page)).toContainText('5 cards');

  await openFromMenu(page, 'History');
  for (const name of ['second.csv', 'first.csv']) {
    await button(page, `Undo ${name}`).click();
    await inSheet(page, 'Undo').click();
    await expect(button(page, `Undo ${name}`)).toBeHidden();
  }
  await goBack(page);
  await expect(page.getByText('No cards yet')).toBeVisible();
});

test('a location is one place in any capitals, and a filter follows its new name', async ({
  page,
  card,
}) => {
  await seed(page, tx =>
    addCopies(tx, [
      {card: card('Harbor Sentinel'), quantity: 1, location: 'Binder'},
      {card: card('Meridian Ring'), quantity: 2, location: 'binder'},
      {card: card('Forgotten Trinket'), quantity: 4},
    ]),
  );
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Binder'}).click();
  await button(page, 'Show 3 cards').click();
  await openFromMenu(page, 'Locations');
  await button(page, 'Rename Binder').click();
  await page.getByRole('textbox', {name: 'Location'}).fill('');
  await expect(inSheet(page, 'Remove location')).toBeVisible();
  await page.getByRole('textbox', {name: 'Location'}).fill('Shelf');
  await inSheet(page, 'Rename').click();
  await goBack(page);
  await expect(rows(page)).toHaveText([/Shelf/, /Shelf/]);
});

test('two devices edit one deck while apart, and both edits stay', async ({
  page,
  card,
  subject,
  openProfile,
}) => {
  await openDeck(page, [[card('Harbor Sentinel')]]);
  await expect.poll(() => unsent(page)).toBe(0);
  const other = await openProfile(subject);
  await openTab(other, 'Decks');
  await other.getByRole('button', {name: 'Test deck'}).click();

  await other.context().setOffline(true);
  await button(page, 'Deck actions').click();
  await inSheet(page, 'import').click();
  await page.getByLabel('Or type a list').fill('60 Forest');
  await button(page, 'Preview').click();
  await button(page, 'Import 60 cards').click();
  await expect(page.getByText('61/100').filter({visible: true})).toBeVisible();
  await expect.poll(() => unsent(page)).toBe(0);

  await button(other, 'Deck actions').click();
  await inSheet(other, 'Name and theme').click();
  await other.getByRole('textbox', {name: 'Name'}).fill('Renamed');
  await button(other, 'Save').click();
  await other.context().setOffline(false);
  await expect(other.getByText('61/100').filter({visible: true})).toBeVisible();
  await expect.poll(() => unsent(other)).toBe(0);

  await page.reload();
  await openTab(page, 'Decks');
  await expect(page.getByRole('button', {name: /Renamed/})).toContainText('61');
});

test.describe(() => {
  test.use({signedIn: false});

  test('a first sync that fails shows an error, not an empty account', async ({page}) => {
    await page.route('**/sync*', route => route.abort());
    await signIn(page);
    await expect(page.getByText('Your account could not be fetched')).toBeVisible();
    await expect(page.getByText('No cards yet')).toBeHidden();
    await checkScreen(page, 'first-sync-failed');
    await page.unroute('**/sync*');
    await expect(page.getByText('No cards yet')).toBeVisible({timeout: 30_000});
  });
});
