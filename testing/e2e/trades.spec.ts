import {addCopies} from '@deckbuilder/core/collection/edits';
import {addToTrade, startTrade} from '@deckbuilder/core/trades/edits';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import QRCode from 'qrcode';
import {drawShot} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {tap} from './support/controls';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

test.use({deviceScaleFactor: 2, viewport: {width: 360, height: 740}});

const lines = (page, side) => page.getByTestId(`${side}-line`).filter({visible: true});

/** The displayed code as a hand-held camera sees it: tilted and a little out of focus. */
async function photoOfCode(page, picture?) {
  picture ??= await page.getByRole('img', {name: 'QR code of this trade'}).screenshot();
  return drawShot({pictures: [{picture, width: 0.75, degrees: 3}], table: '#ddd', blur: 0.8});
}

async function openTradeOf(page, cards) {
  await seed(page, tx => {
    const {id} = startTrade(tx);
    cards.forEach((card, at) =>
      addToTrade(tx, id, at % 2 ? 'get' : 'give', [{card, quantity: 1 + (at % 3)}]),
    );
  });
  await openTab(page, 'Trades');
  await page.getByRole('button', {name: /Draft/}).click();
}

async function startReceiving(page) {
  await openTab(page, 'Trades');
  await tap(page, 'Receive');
}

test('acceptance 11: a fair trade is shared by QR code and arrives with its sides swapped', async ({
  page,
  card,
  openProfile,
  showToCamera,
}) => {
  await seed(page, tx =>
    addCopies(tx, [{card: card('Harbor Sentinel'), quantity: 2, tradeable: true}]),
  );
  await openTab(page, 'Trades');
  await checkScreen(page, 'trades-empty');
  await tap(page, 'Add a trade');
  await expect(page.getByText('Empty', {exact: true}).last()).toBeVisible();
  await page.getByLabel('Trading with').fill('Sam');
  await tap(page, 'Add cards I give');
  await tap(page, 'From my binder');
  await tap(page, 'More: Harbor Sentinel');
  await checkScreen(page, 'binder');
  await tap(page, 'Done');
  await tap(page, 'Add cards I get');
  await tap(page, 'Search');
  await page.getByLabel('Card name or search').fill('tidewater');
  await page.getByRole('button', {name: /Tidewater Scholar.*Merfolk/}).click();
  await tap(page, 'Add to trade');
  await expect(page.getByText('Added Tidewater Scholar')).toBeVisible();
  await page.getByLabel(/back/i).last().click();
  await expect(page.getByTestId('give-sum')).toContainText('$10.00');
  await expect(page.getByTestId('get-sum')).toContainText('$10.50');
  await expect(page.getByText('Fair', {exact: true}).last()).toBeVisible();
  await checkScreen(page, 'trade');
  await tap(page, 'Share QR');

  const partner = await openProfile();
  await showToCamera(partner, await photoOfCode(page));
  await startReceiving(partner);
  await expect(lines(partner, 'give')).toHaveText([/Tidewater Scholar.*\$10\.50/]);
  await expect(lines(partner, 'get')).toHaveText([/Harbor Sentinel.*\$10\.00/]);
  await expect(partner.getByText('Fetching')).toHaveCount(0);
  await checkScreen(partner, 'proposal');
  await tap(partner, 'Accept');
  await expect(partner.getByLabel('Trading with')).toBeVisible();
  await expect(partner.getByText('Fair', {exact: true}).last()).toBeVisible();

  await tap(partner, 'Cancel');
  await partner.reload();
  await startReceiving(partner);
  await expect(partner.getByText('You already have this trade.')).toBeVisible();
  await expect(partner.getByRole('button', {name: 'Accept'})).toBeHidden();
});

test('a trade that is short of stock names the card; put right, it completes offline', async ({
  page,
  card,
}) => {
  const [sentinel, trinket] = [card('Harbor Sentinel'), card('Forgotten Trinket')];
  await openTradeOf(page, [sentinel, trinket]);
  await seed(page, tx =>
    addCopies(tx, [{card: sentinel, quantity: 1, condition: 'LP', language: 'ja'}]),
  );
  await openTab(page, 'Trades');
  await page.getByRole('button', {name: /Draft/}).click();
  await page.context().setOffline(true);
  await expect(
    page.getByText('2 cards have no price and count as 0, so this verdict is incomplete.'),
  ).toBeVisible();
  await checkScreen(page, 'trade-short');
  const complete = async () => {
    await tap(page, 'Complete');
    await page.getByRole('dialog').getByRole('button', {name: 'Complete'}).click();
  };
  await complete();
  await expect(page.getByText('You give 1 × Harbor Sentinel (NM) but own 0')).toBeVisible();

  await lines(page, 'give').click();
  await page.getByRole('checkbox', {name: /LP · JA/}).click();
  await checkScreen(page, 'trade-item');
  await tap(page, 'Save');
  await expect(page.getByTestId('give-sum')).toContainText('$9.00');
  await expect(lines(page, 'give')).toContainText('LP · JA');
  await tap(page, 'Add cash');
  await checkScreen(page, 'trade-cash');
  await tap(page, 'Save');
  await expect(page.getByTestId('get-sum')).toContainText('$9.00');
  await complete();
  await expect(page.getByText(/^Completed on/)).toBeVisible();
  expect((await savedStore(page)).list('entries')).toMatchObject([
    {name: trinket.name, quantity: 2},
  ]);
  await expect(page.getByText('I also get $9.00 in cash')).toBeVisible();
  await tap(page, 'Share QR');
  await expect(page.getByRole('img', {name: 'QR code of this trade'})).toBeVisible();
  await tap(page, 'Done');
  await page.getByLabel(/back/i).last().click();
  await checkScreen(page, 'trades');
});

const manyCards = (card, count) =>
  SAMPLE_CARDS.filter((_, at) => at % 5 === 0)
    .slice(0, count)
    .map(raw => card(raw.name, raw.set));

test('a 60-line trade scans as one code, with both devices offline', async ({
  page,
  card,
  openProfile,
  showToCamera,
}) => {
  const cards = manyCards(card, 60);
  await openTradeOf(page, cards);
  const partner = await openProfile();
  for (const device of [page, partner]) await device.context().setOffline(true);
  await tap(page, 'Share QR');
  await checkScreen(page, 'share');
  await showToCamera(partner, await photoOfCode(page));
  await startReceiving(partner);
  await tap(partner, 'Accept');
  await expect(partner.getByLabel('Trading with')).toBeVisible();
  const received = async () => (await savedStore(partner)).list('trades')[0].items;
  expect((await received()).map(item => item.collectorNumber)).toEqual(
    cards.map(each => each.collectorNumber),
  );
  await checkScreen(partner, 'trade-unnamed');

  await partner.context().setOffline(false);
  await expect
    .poll(async () => (await received()).map(item => item.scryfallId))
    .toEqual(cards.map(each => each.scryfallId));
});

test('a trade in several codes is put together, and a foreign code between them changes nothing', async ({
  page,
  card,
  openProfile,
  showToCamera,
}) => {
  await openTradeOf(page, manyCards(card, 60));
  await tap(page, 'Share QR');
  await page.getByRole('switch', {name: /Include card names/}).click();
  await expect(page.getByText('Code 1 of 2')).toBeVisible();
  const first = await photoOfCode(page);
  await tap(page, 'Next code');
  await expect(page.getByText('Code 2 of 2')).toBeVisible();
  const second = await photoOfCode(page);
  const foreign = await photoOfCode(page, await QRCode.toBuffer('a restaurant menu', {width: 600}));

  const partner = await openProfile();
  await showToCamera(
    partner,
    Buffer.concat([first, foreign, second].flatMap(photo => Array(90).fill(photo))),
  );
  await partner.context().setOffline(true);
  await startReceiving(partner);
  await expect(partner.getByText('Read 1 of 2 codes')).toBeVisible();
  await expect(partner.getByText('That code was not made by this app.')).toBeVisible();
  expect((await savedStore(partner)).list('trades')).toEqual([]);
  await expect(lines(partner, 'get').first()).toContainText('Cinder Volley');
  await tap(partner, 'Accept');
  await expect
    .poll(async () => (await savedStore(partner)).list('trades')[0]?.items.length)
    .toBe(60);
});

test('a card is scanned straight into a trade, and a cancelled trade changes no collection', async ({
  page,
  showToCamera,
}) => {
  await showToCamera(
    page,
    await drawShot({pictures: [{picture: await cardPng(sampleRaw('Gilded Phoenix'))}]}),
  );
  await openTab(page, 'Trades');
  await tap(page, 'Add a trade');
  await tap(page, 'Cancel');
  await expect(page.getByText('No trades yet')).toBeVisible();
  await expect.poll(async () => (await savedStore(page)).list('trades')).toEqual([]);
  await tap(page, 'Add a trade');
  await tap(page, 'Add cards I get');
  await checkScreen(page, 'trade-source');
  await tap(page, 'Scan cards');
  await page.getByRole('button', {name: 'Add to trade'}).click({timeout: 60_000});
  await expect.poll(async () => (await savedStore(page)).list('trades')[0].items).toHaveLength(1);

  await page.reload();
  await openTab(page, 'Trades');
  await page.getByRole('button', {name: /Draft/}).click();
  await expect(lines(page, 'get')).toHaveText([/Gilded Phoenix.*Foil.*\$40\.00/]);
  await tap(page, 'Cancel');
  await expect(page.getByText(/^Cancelled on/)).toBeVisible();
  await checkScreen(page, 'trade-closed');
  expect((await savedStore(page)).list('entries')).toEqual([]);
});
