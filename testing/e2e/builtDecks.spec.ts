import {addCopies} from '@deckbuilder/core/collection/edits';
import {placeOf} from '@deckbuilder/core/collection/place';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {drawShot} from '../support/cameraClip';
import {cardPng} from '../support/cardPhoto';
import {cardScene} from '../support/cardScene';
import {button, doubleTap, tap} from './support/controls';
import {openDeck, seedDeck} from './support/decks';
import {savedStore} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {choosePhoto, trayTotal} from './support/scannerPage';

const back = (page: Page) => page.getByRole('link', {name: 'back'}).last().click();

async function placesOn(page: Page) {
  const store = await savedStore(page);
  const stacks = new StackIndex(store).all();
  return stacks.map(stack => `${stack.quantity} ${stack.name}: ${placeOf(store, stack)}`).sort();
}

test('a deck is built from its pull list, follows an edit, and is taken apart', async ({
  page,
  card,
}) => {
  const [ring, sentinel, scholar, colossus] = [
    card('Meridian Ring', 'smp'),
    card('Harbor Sentinel'),
    card('Tidewater Scholar'),
    card('Mossback Colossus'),
  ];
  await openDeck(page, [[ring], [sentinel], [scholar], [colossus]], tx =>
    addCopies(tx, [
      {card: ring, quantity: 3, location: 'Box 10'},
      {card: sentinel, quantity: 1, location: 'Box 2'},
      {card: scholar, quantity: 1, heldBy: seedDeck(tx, 'Wizards', [[scholar]]).id},
    ]),
  );
  await button(page, /^Idea/).click();
  await expect(page.getByRole('heading', {name: /^Box|other decks/})).toHaveText([
    'Box 2',
    'Box 10',
    'In other decks',
  ]);
  await expect(page.getByText('1 card is not in your collection.')).toBeVisible();
  const ringLine = page.getByRole('checkbox', {name: /Meridian Ring/});
  await doubleTap(ringLine);
  await expect(ringLine).toBeChecked();
  await checkScreen(page, 'pull-list');
  await button(page, 'Take Tidewater Scholar from Wizards').click();
  await button(page, 'Pull all').click();
  await expect(page.getByText('3 of 4 cards are in the deck')).toBeVisible();
  expect(await placesOn(page)).toEqual([
    '1 Harbor Sentinel: Test deck',
    '1 Meridian Ring: Test deck',
    '1 Tidewater Scholar: Test deck',
    '2 Meridian Ring: Box 10',
  ]);

  await back(page);
  await button(page, /^(Fewer|Remove).*Harbor Sentinel/).click();
  await button(page, 'Built 1 to put back · 1 not owned').scrollIntoViewIfNeeded();
  await checkScreen(page, 'deck-built');
  await back(page);
  await expect(button(page, /Test deck.*Built/)).toBeVisible();
  await expect(button(page, /Wizards/)).not.toContainText('Built');

  await openTab(page, 'Collection');
  await button(page, 'More').click();
  await button(page, /^Locations/).click();
  await expect(button(page, /^Box 10 2 cards/)).toBeVisible();
  await checkScreen(page, 'locations-built');
  await button(page, /^Test deck 3 cards/).click();
  await expect(page.getByRole('heading', {name: 'Put back in Box 2'})).toBeVisible();
  await page.getByRole('checkbox', {name: /Harbor Sentinel/}).click();
  await expect(page.getByText('Put back 1 card')).toBeVisible();
  await button(page, 'Take apart').click();
  await expect(page.getByText('0 of 3 cards are in the deck')).toBeVisible();
  expect(await placesOn(page)).toEqual([
    '1 Harbor Sentinel: Box 2',
    '1 Tidewater Scholar: ',
    '3 Meridian Ring: Box 10',
  ]);
});

test('a deck is checked from a photo and card by card, and one tap updates its list', async ({
  page,
  card,
  showToCamera,
}) => {
  const there = ['Harbor Sentinel', 'Mossback Colossus', 'Tollkeeper Study'];
  const photo = await cardScene(
    2400,
    1200,
    there.map((name, at) => ({card: sampleRaw(name), left: 100 + 760 * at, top: 100, height: 980})),
  );
  const scholar = card('Tidewater Scholar');
  await openDeck(page, [[card('Harbor Sentinel')], [card('Mossback Colossus')], [scholar]], tx =>
    addCopies(tx, [{card: scholar, quantity: 1, heldBy: seedDeck(tx, 'Wizards', [[scholar]]).id}]),
  );
  await button(page, 'Deck actions').click();
  await button(page, 'Check the real deck').click();
  await button(page, 'Scan the deck').click();
  await expect(page.getByRole('heading', {name: 'Scan to check'})).toBeVisible();
  await choosePhoto(page, photo);
  await button(page, 'Add 3 cards to the tray').click({timeout: 90_000});
  await expect(trayTotal(page)).toContainText('3 · ');
  await tap(page, 'Done');

  await expect(page.getByText('What is there: Bracket 3')).toBeVisible({timeout: 30_000});
  await expect(page.getByText('The list: Bracket 2')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Missing 1'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Extra 1'})).toBeVisible();
  await expect(page.getByText('In Wizards').filter({visible: true})).toBeVisible();
  await checkScreen(page, 'deck-audit');

  const picture = await cardPng(sampleRaw('Tidewater Scholar'));
  await showToCamera(page, await drawShot({pictures: [{picture, degrees: 2}]}));
  await button(page, 'Scan more').click();
  await button(page, 'Add to tray').click({timeout: 60_000});
  await expect(trayTotal(page)).toContainText('4 · ');
  await tap(page, 'Done');
  await expect(page.getByRole('group', {name: 'Missing 0'})).toBeVisible();
  await button(page, 'Update the list').click();
  await expect(page.getByText('The deck matches its list')).toBeVisible();
  await button(page, 'Finish').click();
  await expect(button(page, 'Add cards')).toBeVisible();

  const store = await savedStore(page);
  const deck = store.list('decks').find(({name}) => name === 'Test deck');
  expect(deck?.cards.map(row => row.name).sort()).toEqual([...there, scholar.name].sort());
  expect([store.list('tray').length, store.list('entries').length]).toEqual([0, 1]);
});
