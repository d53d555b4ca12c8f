import {linesOf, sizeOf} from '@deckbuilder/core/deckRules/deck';
import {warningsOf} from '@deckbuilder/core/deckRules/warnings';
import type {Page} from '@playwright/test';
import {COMMANDER} from '../../vendors/carelessAdvice';
import {openDeck} from './decks';
import {savedStore} from './deviceStore';
import {expect, openTab, type test as fixtures} from './fixtures';
import {checkScreen} from './looks';

/** Off-colour for the commander, so that either engine wants it cut. */
export const WEAK_CARD = 'Tidewater Scholar';

const ANSWER_WAIT = {timeout: 30_000};

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

export async function openBuilder(page: Page, name = '') {
  await openTab(page, 'Decks');
  await press(page, 'Add a deck');
  await page.getByLabel('Name', {exact: true}).fill(name);
  await press(page, 'Build with AI');
  await press(page, 'Choose a commander');
  await press(page, new RegExp(COMMANDER));
}

export const expectAnswer = (page: Page, words: RegExp) =>
  expect(page.getByText(words)).toBeVisible(ANSWER_WAIT);

/** The AI acceptance checks. `credit` is how an answer names the engine. */
export function checkAi(test: typeof fixtures, engine: string, credit: RegExp) {
  test(`acceptance 8: an AI build has 100 cards in the commander's colours (${engine})`, async ({
    page,
  }) => {
    await openTab(page, 'Settings');
    await press(page, /Upgrade/);
    await press(page, /^Subscribe/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await openBuilder(page);
    await expect(page.getByText('100 of 100 requests left today')).toBeVisible();
    await checkScreen(page, 'ai-build');
    await press(page, 'Build deck');
    await expectAnswer(page, credit);
    await expect(page.getByRole('group', {name: 'Cards 100'})).toBeVisible();
    await checkScreen(page, 'ai-draft');
    expect((await savedStore(page)).list('decks')).toEqual([]);

    await press(page, 'Save as deck');
    await expect(page.getByRole('button', {name: 'Deck actions'})).toBeVisible();
    const store = await savedStore(page);
    const rows = store.list('decks').flatMap(deck => deck.cards);
    expect(sizeOf({cards: rows})).toBe(100);
    expect(warningsOf(linesOf(rows, id => store.get('cards', id)))).toEqual([]);
  });

  test(`acceptance 9: accepting a recommendation swaps the cards (${engine})`, async ({
    page,
    card,
  }) => {
    const savedNames = async () =>
      (await savedStore(page)).list('decks').flatMap(deck => deck.cards.map(row => row.name));
    await openDeck(page, [[card(COMMANDER), 1, 'commander'], [card(WEAK_CARD)]]);
    await press(page, 'Deck actions');
    await press(page, 'Analyse with AI');
    await press(page, 'Analyse deck');
    await expectAnswer(page, credit);
    await checkScreen(page, 'ai-swaps');
    const [pending] = (await savedStore(page)).list('recommendations');
    expect(await savedNames()).toEqual([COMMANDER, WEAK_CARD]);

    await press(page, 'Accept');
    await expect(page.getByText('Accepted')).toBeVisible();
    expect(await savedNames()).toEqual([COMMANDER, pending?.add?.name]);
  });

  test(`acceptance 10: a free user's fourth request is not sent (${engine})`, async ({page}) => {
    let sent = 0;
    page.on('request', request => (sent += Number(request.url().endsWith('/ai/jobs'))));
    await openBuilder(page);
    for (let made = 0; made < 3; made++) {
      await press(page, 'Build deck');
      await expectAnswer(page, credit);
      await press(page, 'Discard');
    }
    await press(page, 'Build deck');
    await expect(page.getByRole('dialog', {name: 'Upgrade to Premium'})).toBeVisible();
    expect(sent).toBe(3);
  });
}
