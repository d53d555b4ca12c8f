import {ratingFiles} from '@deckbuilder/server/ratings/schema';
import type {Page} from '@playwright/test';
import {EARLY_PAIR} from '../support/scoringCards';
import {button} from './support/controls';
import {openDeck} from './support/decks';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});
const choose = (page: Page, name: string) => page.getByRole('radio', {name}).click();

async function openReasons(page: Page) {
  await choose(page, 'Power');
  await button(page, 'Reasons, combos and cuts').click();
}

test('acceptance 7: a deck with two Game Changers shows bracket 3', async ({page, card}) => {
  await openDeck(page, [[card('Tollkeeper Study')], [card('Midnight Bargain')], [card('Forest')]]);
  await expect(page.getByRole('group', {name: 'Bracket 3'})).toBeVisible();
  await openReasons(page);
  await expect(heading(page, 'Bracket 3')).toBeVisible();
  await expect(page.getByText('Tollkeeper Study · Midnight Bargain').last()).toBeVisible();
});

test('mass land denial leaves the bracket at 2, and plays like 4', async ({page, card}) => {
  await openDeck(page, [[card('Salt the Earth')]]);
  await choose(page, 'Power');
  await expect(heading(page, 'Bracket 2, plays like 4')).toBeVisible();
  await expect(page.getByText('Mass land denial: Salt the Earth')).toBeVisible();
  await button(page, 'Reasons, combos and cuts').click();
  await choose(page, 'Casual');
  await expect(heading(page, 'Bracket 1, plays like 4')).toBeVisible();
  await choose(page, 'cEDH');
  await expect(heading(page, 'Bracket 5')).toBeVisible();
});

test('a lower bracket shows the fewest cuts, which can be made and undone', async ({
  page,
  card,
}) => {
  const names = ['Tollkeeper Study', 'Midnight Bargain', 'Salt the Earth', 'Stolen Tomorrow'];
  const cards = [
    ...names.map(name => card(name)),
    ...EARLY_PAIR.map(piece => ({...piece, fetchedAt: Date.now()})),
  ];
  await openDeck(page, [
    [card('Orrin, Prism Sovereign'), 1, 'commander'],
    ...cards.map((each): [typeof each] => [each]),
  ]);
  await openReasons(page);
  await expect(page.getByText('Each hasty copy untaps the copier').first()).toBeVisible();
  await checkScreen(page, 'power');

  await button(page, 'Table summary').click();
  await expect(page.getByText('Mirror Tinker + Waking Sprite (early)')).toBeInViewport();
  await checkScreen(page, 'power-summary');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /Bracket 3, plays like 4\n[^]*Game Changers: Tollkeeper Study · Midnight Bargain\n[^]*CRISPI/,
    );
  await page.getByLabel(/back/i).filter({visible: true}).click();

  await choose(page, 'Bracket 2');
  await expect(page.getByText('4 cuts reach bracket 2.')).toBeVisible();
  await button(page, 'Move 4 cards to Maybe').scrollIntoViewIfNeeded();
  await checkScreen(page, 'power-cuts');
  await button(page, 'Move 4 cards to Maybe').click();
  await expect(heading(page, 'Bracket 2')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(heading(page, 'Bracket 3, plays like 4')).toBeVisible();
});

test('adding a card that would raise the bracket says so first', async ({page, card}) => {
  await openDeck(page, [[card('Orrin, Prism Sovereign'), 1, 'commander']]);
  await button(page, 'Add cards').click();
  await page.getByRole('searchbox').fill('Tollkeeper');
  await button(page, 'Add Tollkeeper Study').click();
  await expect(heading(page, 'This raises the deck from bracket 2 to 3')).toBeVisible();
  await checkScreen(page, 'power-rise');
  await button(page, 'Cancel').click();
  await expect(page.getByText(/^1\/100 ·/)).toBeVisible();
  await button(page, /^Tollkeeper Study/).click();
  await checkScreen(page, 'deck-candidate');
  await button(page, 'Add to deck').click();
  await button(page, 'Add anyway').click();
  await expect(page.getByText(/^2\/100 ·/)).toBeVisible();
});

test('a refresh that makes a card a Game Changer rescores its deck, and says so', async ({
  page,
  card,
}) => {
  await openDeck(page, [[{...card('Tollkeeper Study'), gameChanger: false, fetchedAt: 1}]]);
  const news = page.getByText(
    'Tollkeeper Study is now a Game Changer. The bracket went from 2 to 3.',
  );
  await expect(news).toBeVisible();
  await expect(page.getByRole('group', {name: 'Bracket 3'})).toBeVisible();
  await checkScreen(page, 'power-news');
  await button(page, 'Dismiss').click();
  await expect(news).toBeHidden();
});

test("the operator's ratings are preferred, also once the server is out of reach", async ({
  page,
  card,
  product,
}) => {
  const {db} = product.app.context;
  const combos = ['Cinder Volley', 'Mossback Colossus'].map(name => ({
    cards: ['Meridian Ring', name],
    does: 'Infinite mana',
    pace: 'late',
  }));
  await db.insert(ratingFiles).values([
    {kind: 'salt', version: '1', body: JSON.stringify([['meridianring', 3.25]])},
    {kind: 'combos', version: '1', body: JSON.stringify(combos)},
  ]);
  try {
    await openDeck(page, [[card('Maelis, Grove Warden'), 1, 'commander'], [card('Meridian Ring')]]);
    await openReasons(page);
    await expect(page.getByText('3.25')).toBeVisible();
  } finally {
    await db.delete(ratingFiles);
  }
  await page.route('**/ratings*', route => route.abort());
  await page.reload();
  await openTab(page, 'Decks');
  await page.getByRole('button', {name: 'Test deck'}).click();
  await openReasons(page);
  await expect(page.getByText('A player survey rates 1 of these 2 cards')).toBeVisible();
  await expect(page.getByText('Mossback Colossus')).toBeVisible();
  await expect(page.getByText('Cinder Volley')).toBeHidden();
  await page.getByText('A player survey rates').scrollIntoViewIfNeeded();
  await checkScreen(page, 'power-salt');
});
