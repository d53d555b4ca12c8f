import {readFile} from 'node:fs/promises';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {startDeck} from '@deckbuilder/core/decks/edits';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {sumBy} from 'es-toolkit/math';
import Papa from 'papaparse';
import {button} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

test.use({viewport: {width: 360, height: 740}, permissions: ['clipboard-read', 'clipboard-write']});

const ownedCards = async (page: Page) =>
  sumBy((await savedStore(page)).list('entries'), entry => entry.quantity);

async function choose(page: Page, label: string, name: string, contents: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(contents)});
}

async function importFile(page: Page, contents: string | Buffer) {
  await button(page, 'Import from another app').click();
  await choose(page, 'Choose a file', 'binder.csv', contents);
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, label).last().click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

const BINDER = [
  'Binder Name,Binder Type,Name,Set code,Foil,Quantity,Condition',
  'Red,binder,Cinder Volley,SMP,foil,2,played',
  'Red,binder,Harbor Sentinel,,normal,1,near_mint',
  'Red,binder,Meridian Ring,,normal,several,near_mint',
  'Red,binder,Card of Tomorrow,ZZZ,normal,1,near_mint',
  'Wants,list,Tidewater Scholar,,normal,4,near_mint',
].join('\r\n');

test('an import is previewed, warns the second time, and is undone after a restart', async ({
  page,
}) => {
  await importFile(page, BINDER);
  await expect(page.getByText('From ManaBox')).toBeVisible();
  await expect(page.getByText('$19.00')).toBeVisible();
  await expect(page.getByText('Line 4 · Meridian Ring')).toBeVisible();
  await checkScreen(page, 'import-preview');
  expect(await ownedCards(page)).toBe(0);
  await button(page, 'Import 4 cards').click();
  await expect(page.getByText('Imported 4 cards')).toBeVisible();

  await page.reload();
  expect((await savedStore(page)).list('entries')).toContainEqual(
    expect.objectContaining({
      name: 'Cinder Volley',
      finish: 'foil',
      condition: 'HP',
      location: 'Red',
    }),
  );
  await button(page, 'More').click();
  await importFile(page, BINDER);
  await expect(page.getByText('4 of these cards are in your collection')).toBeVisible();
  await button(page, 'Back').last().click();
  await checkScreen(page, 'import-start');
  await button(page, 'Undo binder.csv').click();
  await button(page, 'Undo').click();
  await expect.poll(() => ownedCards(page)).toBe(0);
});

test('a file that is not UTF-8 is refused with the cause', async ({page}) => {
  await importFile(page, Buffer.from('Name\nJötun Grunt', 'latin1'));
  await expect(page.getByText(/not a UTF-8 text file/)).toBeVisible();
});

test('a lookup can be cancelled, and offline the rows wait as unresolved', async ({
  page,
  scryfall,
}) => {
  scryfall.fault = 'hang';
  await importFile(page, BINDER);
  await checkScreen(page, 'import-working');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Choose a file')).toBeVisible();

  await page.reload();
  scryfall.fault = 'drop';
  await importFile(page, BINDER);
  await expect(page.getByText(/rows could not be looked up/)).toBeVisible();
  await button(page, 'Import 4 cards').click();
  await expect.poll(() => ownedCards(page)).toBe(4);
  expect((await savedStore(page)).list('entries').map(entry => entry.scryfallId)).toEqual([
    null,
    null,
    null,
  ]);
});

test('a pasted list asks for its commander and goes out again for Arena', async ({page}) => {
  await button(page, 'Import from another app').click();
  const preview = async (text: string) => {
    await page.getByLabel('Or type a list').fill(text);
    await button(page, 'Preview').click();
  };
  await preview('https://archidekt.com/decks/1/elves');
  await expect(page.getByText(/That is a link. On Archidekt/)).toBeVisible();
  await preview('1 Orrin, Prism Sovereign\n1 Flare/Frost\n1 Maelis, Grove Warden\n30 Forest');
  await expect(page.getByRole('radio', {name: 'Collection'})).toBeChecked();
  await page.getByRole('radio', {name: 'New deck'}).click();
  await page.getByLabel('Deck name').fill('Grove');
  await checkScreen(page, 'import-deck');
  await button(page, 'Import 33 cards').click();
  await expect(page.getByText('Who is the commander?')).toBeVisible();
  await checkScreen(page, 'import-commander');
  await page.getByRole('button', {name: /Maelis, Grove Warden/}).click();

  await button(page, 'Deck actions').click();
  await button(page, 'Export').click();
  await page.getByRole('radio', {name: 'Arena'}).click();
  await expect(page.getByText('grove-arena.txt')).toBeVisible();
  await checkScreen(page, 'export-deck');
  await button(page, 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      'Commander\n1 Maelis, Grove Warden\n\nDeck\n1 Orrin, Prism Sovereign\n1 Flare // Frost\n30 Forest\n',
    );
});

test('a list on the clipboard goes into an open deck', async ({page}) => {
  await seed(page, tx => startDeck(tx, {name: 'Grove'}));
  await page.evaluate(() =>
    navigator.clipboard.writeText('Commander\n1 Maelis, Grove Warden\n\n9 Forest'),
  );
  await openTab(page, 'Decks');
  await page.getByRole('button', {name: /Grove/}).click();
  await button(page, 'Paste or import a list').click();
  await button(page, 'Paste from the clipboard').click();
  await button(page, 'Import 10 cards').click();
  await expect
    .poll(async () => (await savedStore(page)).list('decks')[0]?.cards)
    .toMatchObject([
      {name: 'Maelis, Grove Warden', section: 'commander'},
      {name: 'Forest', qty: 9},
    ]);
});

test('"export all" restores on another account without a connection', async ({
  page,
  card,
  openProfile,
}) => {
  const ring = card('Meridian Ring');
  await seed(page, tx => {
    addCopies(tx, [{card: ring, quantity: 3}]);
    startDeck(tx, {name: 'Rings'}, [{card: ring, qty: 1, section: 'main'}]);
  });
  const openBackup = async (device: Page) => {
    await openTab(device, 'Settings');
    await device.getByRole('button', {name: /Export all/}).click();
  };
  await openBackup(page);
  await checkScreen(page, 'backup');
  const backup = await download(page, 'Export all');

  const other = await openProfile();
  await other.context().setOffline(true);
  await openBackup(other);
  await choose(other, 'Choose a backup', 'backup.jsonl', backup);
  await button(other, 'Restore').click();
  await expect(other.getByText('Backup restored')).toBeVisible();
  const restored = await savedStore(other);
  expect(restored.list('entries')).toMatchObject([{quantity: 3}]);
  expect(restored.list('decks')).toMatchObject([{name: 'Rings'}]);
});

function largeMoxfieldFile() {
  const rows = ['English', 'German', 'French', 'Japanese'].flatMap(language =>
    SAMPLE_CARDS.map((raw, at) => [
      1 + (at % 3),
      0,
      raw.name,
      raw.set,
      language,
      raw.collector_number,
    ]),
  );
  const header = ['Count', 'Tradelist Count', 'Name', 'Edition', 'Language', 'Collector Number'];
  return Papa.unparse([header, ...rows, [2, 0, 'Card of Tomorrow', 'zzz', 'English', '1']]);
}

function cardsInMoxfieldFile(text: string) {
  const {data} = Papa.parse<{Count: string}>(text, {header: true, skipEmptyLines: true});
  return sumBy(data, row => Number(row.Count));
}

/** Returns a function that gives the longest task, in milliseconds, since it was last called. */
async function watchMainThread(page: Page) {
  const durations = await page.evaluateHandle(() => {
    const seen: number[] = [];
    const observer = new PerformanceObserver(tasks =>
      seen.push(...tasks.getEntries().map(task => task.duration)),
    );
    observer.observe({type: 'longtask'});
    return seen;
  });
  return () => durations.evaluate(seen => Math.round(Math.max(0, ...seen.splice(0))));
}

test('a large file goes in and out whole, within the card service’s limits', async ({
  page,
  scryfall,
}) => {
  const {IMPORT_FILE} = process.env;
  const text = IMPORT_FILE ? await readFile(IMPORT_FILE, 'utf8') : largeMoxfieldFile();
  const cards = cardsInMoxfieldFile(text);
  const longestTask = await watchMainThread(page);

  await importFile(page, text);
  const confirm = button(page, `Import ${cards.toLocaleString('en-US')} cards`);
  await expect(confirm).toBeVisible({timeout: 100_000});
  const previewing = await longestTask();
  await confirm.click();
  await button(page, 'More').click();
  const saving = await longestTask();
  await button(page, 'Export').click();
  await page.getByRole('radio', {name: 'Moxfield'}).click();
  await expect(page.getByText('collection-moxfield.csv')).toBeVisible();

  expect(cardsInMoxfieldFile(await download(page, 'Share file'))).toBe(cards);
  expect(scryfall.visits.length).toBeLessThanOrEqual(100);
  expect(scryfall.visits.filter(visit => visit.limited)).toEqual([]);
  const longestMs = {previewing, saving, exporting: await longestTask()};
  if (IMPORT_FILE) console.log({cards, requests: scryfall.visits.length, longestMs});
});
