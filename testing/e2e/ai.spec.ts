import {addCopies} from '@deckbuilder/core/collection/edits';
import {linesOf} from '@deckbuilder/core/deckRules/deck';
import {warningsOf} from '@deckbuilder/core/deckRules/warnings';
import {COMMANDER} from '../vendors/carelessAdvice';
import {checkAi, expectAnswer, openBuilder, press} from './support/aiChecks';
import {button, doubleTap} from './support/controls';
import {openDeck, seedDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const CREDIT = /No language model was used/;

checkAi(test, 'built-in engine', CREDIT);

test('a package survives a restart, and its chosen cards go into a deck', async ({page, card}) => {
  await seed(page, tx => seedDeck(tx, 'Elves', [[card(COMMANDER), 1, 'commander']]));
  await openTab(page, 'Decks');
  await press(page, 'Package generator');
  await page.getByLabel('Theme or need').fill('removal');
  await checkScreen(page, 'ai-package-form');
  await press(page, 'Make package');
  await expectAnswer(page, CREDIT);
  await page.reload();
  await openTab(page, 'Decks');
  await press(page, 'Package generator');
  await page.getByRole('checkbox').first().click();
  await checkScreen(page, 'ai-package');
  await press(page, 'Add 9 selected');
  await checkScreen(page, 'ai-package-deck');
  await page.getByRole('dialog').getByRole('button', {name: 'Elves'}).click();
  await expect(page.getByText(/outside the commander's colours/)).toBeVisible();
  await checkScreen(page, 'ai-package-colours');
  await press(page, /^Add only the/);
  const toast = await page.getByText(/cards? added to Elves/).innerText();
  const store = await savedStore(page);
  const lines = linesOf(store.list('decks')[0].cards, id => store.get('cards', id));
  expect(lines).toHaveLength(1 + parseInt(toast, 10));
  expect(warningsOf(lines).map(warning => warning.rule)).toEqual(['size']);
});

test('a draft whose reply was lost is counted once, and waits on the Decks tab under its name', async ({
  page,
  card,
}) => {
  await seed(page, tx => addCopies(tx, [{card: card('Meridian Ring'), quantity: 1}]));
  await openBuilder(page, 'From the binder');
  await page.getByLabel('Theme (optional)').fill('spicy, bracket 2');
  await expect(page.getByRole('radio', {name: '2'})).toBeChecked();
  await page.getByLabel(/Budget cap/).fill('1,000');
  await page.getByRole('switch', {name: /Only cards I own/}).click();
  await page.route('**/ai/jobs', route => route.fetch().then(() => route.abort()));
  await doubleTap(button(page, 'Build deck'));
  await expectAnswer(page, /Not understood in the theme: spicy/);
  await checkScreen(page, 'ai-draft-notes');

  await page.reload();
  await openBuilder(page, 'Another deck');
  await expect(page.getByText('2 of 3 requests left today')).toBeVisible();
  await page.reload();
  await openTab(page, 'Decks');
  await checkScreen(page, 'ai-waiting-draft');
  await press(page, /From the binder/);
  await press(page, 'Save as deck');
  await expect(button(page, 'Deck actions')).toBeVisible();
  expect((await savedStore(page)).list('decks')).toMatchObject([
    {
      name: 'From the binder',
      cards: [{name: COMMANDER}, {name: 'Meridian Ring'}, {name: 'Forest'}],
    },
  ]);
});

test('a budget that cannot be met is said plainly, and its swaps are accepted together', async ({
  page,
  card,
}) => {
  await openDeck(page, [
    [card(COMMANDER), 1, 'commander'],
    [card('Meridian Ring')],
    [card('Vault of Embers')],
  ]);
  await press(page, 'Deck actions');
  await checkScreen(page, 'deck-menu');
  await press(page, 'Analyse with AI');
  await page.getByText('Budget cut').click();
  await press(page, 'Analyse deck');
  await expect(page.getByText('Type an amount such as 50')).toBeVisible();
  await checkScreen(page, 'ai-analysis');
  await page.getByLabel('Target total in USD').fill('0,05');
  await press(page, 'Analyse deck');
  await expectAnswer(page, /The budget cannot be met/);
  await checkScreen(page, 'ai-accept-all');
  await doubleTap(button(page, 'Accept all'));
  await expect(page.getByText('2 swaps made')).toBeVisible();
  await expect(page.getByText('Accepted')).toHaveCount(2);
});

test('offline, the builder says so', async ({page}) => {
  await openBuilder(page);
  await press(page, `Remove ${COMMANDER}`);
  await press(page, 'Choose a commander');
  await checkScreen(page, 'ai-commander');
  await press(page, new RegExp(COMMANDER));
  await page.context().setOffline(true);
  await expect(page.getByText('AI requests need a connection.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Build deck'})).toBeDisabled();
});
