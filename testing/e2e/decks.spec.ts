import type {Card} from '@deckbuilder/core/cards/card';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import type {Page} from '@playwright/test';
import {button} from './support/controls';
import {type Listed, openDeck, seedDeck} from './support/decks';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const figure = (page: Page, name: string) => page.getByRole('group', {name, exact: true});
const view = (page: Page, name: string) => page.getByRole('radio', {name}).click();

const allForests = (card: (name: string) => Card): Listed[] => [
  [card('Maelis, Grove Warden'), 1, 'commander'],
  [card('Forest'), 99],
];

async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'Deck actions').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

test('acceptance 6: the curve of mana values 2, 2 and 8 shows 2→2 and 7+→1', async ({
  page,
  card,
}) => {
  const names = ['Harbor Sentinel', 'Tidewater Scholar', 'Mossback Colossus', 'Forest'];
  await openDeck(
    page,
    names.map(name => [card(name)]),
  );
  const counts = ['0', '0', '2', '0', '0', '0', '0', '1'];
  await expect(button(page, /^Mana value/)).toHaveText(
    counts.map((count, value) => `${count}${value === 7 ? '7+' : value}`),
  );
  await button(page, /^Mana value 2: 2 cards/).click();
  await expect(page.getByRole('dialog')).toContainText('Harbor Sentinel');
  await expect(page.getByRole('dialog')).not.toContainText('Mossback Colossus');
  await checkScreen(page, 'deck-bar');
});

test('a deck is built by search within its colours, and is there after a restart', async ({
  page,
}) => {
  await openTab(page, 'Decks');
  await checkScreen(page, 'decks-empty');
  await button(page, 'Add a deck').click();
  await button(page, 'Create deck').click();
  await expect(page.getByText('Give the deck a name of 1 to 60 characters.')).toBeVisible();
  await checkScreen(page, 'deck-form');
  await page.getByLabel('Name', {exact: true}).fill('Grove');
  await button(page, 'Create deck').click();
  await checkScreen(page, 'deck-empty');

  await button(page, 'Choose a commander').click();
  await expect(button(page, /^Maelis/)).toBeVisible();
  await checkScreen(page, 'deck-commander');
  await button(page, /^Maelis/).click();
  await button(page, 'Add cards').click();
  await expect(button(page, /^Meridian Ring.*CRISPI \+/)).toBeVisible();
  await button(page, 'Add Meridian Ring').click();
  await expect(page.getByText('2/100 · CRISPI')).toBeVisible();
  await checkScreen(page, 'deck-add');

  await page.getByRole('searchbox').fill('Cinder Volley');
  await expect(page.getByText('No cards found')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Any colour'}).click();
  await button(page, 'Add Cinder Volley').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Cinder Volley is outside the commander’s colours')).toBeVisible();

  await page.reload();
  await openTab(page, 'Decks');
  await expect(button(page, /^Grove.*Maelis.*3\/100/)).toBeVisible();
});

test('undo steps back through edits', async ({page, card}) => {
  await openDeck(page, [[card('Meridian Ring')], [card('Forest'), 2]]);
  await button(page, 'More: Forest').click();
  await button(page, 'Remove Meridian Ring').click();
  await expect(button(page, /^Meridian Ring/)).toBeHidden();
  await button(page, 'Undo last change').click();
  await expect(figure(page, 'Cards 4/100')).toBeVisible();
  await button(page, 'Undo last change').click();
  await expect(figure(page, 'Cards 3/100')).toBeVisible();
  await expect(button(page, 'Undo last change')).toBeDisabled();
});

test('a partner joins, and leaves when a solo commander takes over', async ({page, card}) => {
  await openDeck(page, [
    [card('Tamsin, Tide Caller'), 1, 'commander'],
    [card('Maelis, Grove Warden')],
  ]);
  await button(page, 'Choose a partner').click();
  await button(page, /^Corvin/).click();
  await expect(button(page, /^Partner Corvin/)).toBeVisible();
  await button(page, /^Maelis/).click();
  await button(page, 'Make commander').click();
  await expect(button(page, /^Commander Maelis/)).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Maybe · 2'})).toBeVisible();
});

test('cards show where they are kept and what is free, and owned ones are added offline', async ({
  page,
  card,
}) => {
  const [ring, sentinel, scholar] = [
    card('Meridian Ring'),
    card('Harbor Sentinel'),
    card('Tidewater Scholar'),
  ];
  await openDeck(page, [[ring], [sentinel]], tx => {
    const other = seedDeck(tx, 'Other', [[ring]]);
    addCopies(tx, [
      {card: ring, quantity: 2, location: 'Red binder'},
      {card: ring, quantity: 1, location: 'Red binder', heldBy: other.id},
      {card: scholar, quantity: 1},
    ]);
  });
  await expect(page.getByText('1 not owned: $10.00')).toBeVisible();
  await button(page, /^Meridian Ring Own 3 · 2 free · Red binder/).click();
  await expect(page.getByText('Also listed in Other')).toBeVisible();
  await checkScreen(page, 'deck-card');
  await button(page, 'Change printing').click();
  await button(page, 'Use this printing').click();

  await page.context().setOffline(true);
  await button(page, 'Add cards').click();
  await view(page, 'Owned');
  await button(page, 'Add Tidewater Scholar').click();
  await expect(page.getByText('3/100 · CRISPI')).toBeVisible();
});

test('a short colour is named, and basic lands mend it', async ({page, card}) => {
  const spells = SAMPLE_CARDS.filter(
    raw =>
      ['G', 'U'].includes(raw.color_identity?.join('') ?? '') && raw.mana_cost && !raw.game_changer,
  );
  const names = [...new Set(spells.map(raw => raw.name))].slice(0, 60);
  await page.setViewportSize({width: 360, height: 780});
  await openDeck(page, [
    [card('Tamsin, Tide Caller'), 1, 'commander'],
    [card('Forest'), 18],
    ...names.map((name): Listed => [card(name)]),
  ]);
  await checkScreen(page, 'deck-editor');
  await view(page, 'Power');
  await expect(page.getByText('Too incomplete to judge')).toBeVisible();
  await view(page, 'Colours');
  await expect(page.getByRole('img', {name: /^Colour pie: Blue: \d+.*Green: \d+/})).toBeVisible();
  await expect(page.getByText(/^Blue is short/)).toBeVisible();
  await checkScreen(page, 'deck-colours');
  await button(page, /^Add \d+ basic lands/).click();
  await expect(page.getByText(/^Added \d+ × Island/)).toBeVisible();
  await expect(page.getByText(/^Blue is short/)).toBeHidden();

  await view(page, 'Power');
  await expect(page.getByText('Too incomplete to judge')).toBeHidden();
  await checkScreen(page, 'deck-power');
  await button(page, /^Interaction/).click();
  await expect(page.getByRole('dialog')).toContainText(/Counters spells\d+%/);
});

test('a deck is renamed, duplicated and deleted, and typed text is not lost unasked', async ({
  page,
  card,
}) => {
  await openDeck(page, allForests(card));
  await expect(page.getByText('Follows the Commander rules')).toBeVisible();
  await chooseFromMenu(page, 'Name and theme');
  await page.getByLabel('Name', {exact: true}).fill('Woods');
  await page.getByLabel(/back/i).last().click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await chooseFromMenu(page, 'Duplicate');
  await expect(page.getByRole('heading', {name: 'Woods (copy)'})).toBeVisible();
  await chooseFromMenu(page, 'Delete deck');
  await button(page, 'Delete').click();
  await expect(button(page, /^Woods/)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(button(page, /^Woods/)).toHaveCount(2);
  await checkScreen(page, 'decks');
});

test('the playtester mulligans, plays a turn and carries on after a restart', async ({
  page,
  card,
}) => {
  await openDeck(page, allForests(card));
  await button(page, 'Playtest').click();
  await button(page, 'Mulligan (free)').click();
  await checkScreen(page, 'playtest-hand');
  await button(page, 'Mulligan to 6').click();
  await button(page, 'Keep 6').click();
  await button(page, 'Put Forest on the bottom').first().click();
  await button(page, 'Start turn 1').click();
  await expect(button(page, 'Play Forest')).toHaveCount(7);
  await button(page, 'Play Forest').first().click();
  await button(page, 'Play Maelis, Grove Warden').click();
  await button(page, 'Tap Forest').click();
  await expect(button(page, 'Untap Forest')).toBeVisible();
  await checkScreen(page, 'playtest-turn');
  await button(page, 'Move Forest').first().click();
  await checkScreen(page, 'playtest-card');

  await page.reload();
  await openTab(page, 'Decks');
  await button(page, /^Test deck/).click();
  await button(page, 'Playtest').click();
  await button(page, 'Next turn').click();
  for (const name of ['Turn 2', 'Lands 1', 'Library 91'])
    await expect(figure(page, name)).toBeVisible();
  await expect(button(page, 'Tap Forest')).toBeVisible();
  await button(page, 'New hand').click();
  await expect(button(page, 'Keep 7')).toBeVisible();
});

test('a new deck starts from a pasted list, with the name that was typed', async ({page}) => {
  await openTab(page, 'Decks');
  await button(page, 'Add a deck').click();
  await button(page, 'Paste or import a list').click();
  await page.getByLabel(/back$/).last().click();
  await expect(page.getByText('No decks yet')).toBeVisible();

  await button(page, 'Add a deck').click();
  await page.getByLabel('Name', {exact: true}).fill('Grove');
  await button(page, 'Paste or import a list').click();
  await page
    .getByLabel('Or type a list')
    .fill('Commander\n1 Maelis, Grove Warden\n\nDeck\n99 Forest');
  await button(page, 'Preview').click();
  await button(page, 'Import 100 cards').click();
  await expect(page.getByText('Follows the Commander rules')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Grove', exact: true})).toBeVisible();
});
