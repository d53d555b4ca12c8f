import {COMMANDER} from '../vendors/carelessAdvice';
import {checkAi, expectAnswer, openBuilder, press} from './support/aiChecks';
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
  await page.getByLabel('Theme or need').fill('green removal');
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
  await expect(page.getByText('Package added')).toBeVisible();
  expect((await savedStore(page)).list('decks')[0]?.cards).toHaveLength(10);
});

test('a budget that cannot be met is said plainly', async ({page, card}) => {
  await openDeck(page, [[card(COMMANDER), 1, 'commander'], [card('Meridian Ring')]]);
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
