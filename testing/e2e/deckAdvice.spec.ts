import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Page} from '@playwright/test';
import {button, doubleTap} from './support/controls';
import {openDeck, seedDeck} from './support/decks';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const figure = (page: Page, name: string | RegExp) => page.getByRole('group', {name, exact: true});
const choose = (page: Page, name: string) => page.getByRole('radio', {name}).click();
const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

test('a deck is grouped and pictured, shows how it runs, and takes a suggested change', async ({
  page,
  card,
}) => {
  await openDeck(
    page,
    [
      [card('Maelis, Grove Warden'), 1, 'commander'],
      [card('Forest'), 45],
      [card('Mossback Colossus'), 53],
      [card('Cinder Volley')],
    ],
    tx => addCopies(tx, [{card: card('Meridian Ring'), quantity: 1, location: 'Box A'}]),
  );
  await checkScreen(page, 'deck-top');
  await expect(button(page, /^Ramp: \d+\. Low/)).toBeVisible();
  await choose(page, 'Mana value');
  await expect(heading(page, 'Mana value 7+ · 53')).toBeVisible();
  await choose(page, 'Role');
  await button(page, 'Show pictures').click();
  await expect(heading(page, 'Threats and synergy · 53')).toBeVisible();
  await button(page, /^53 × Mossback Colossus/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'deck-grid');
  await button(page, /^Cinder Volley/).click();
  await expect(page.getByText('The deck often lacks the mana for it')).toBeVisible();
  await checkScreen(page, 'deck-card-part');
  await button(page, 'Close').click();

  await choose(page, 'Power');
  await expect(page.getByText(/than most bracket 2 decks/)).toBeVisible();
  await checkScreen(page, 'deck-power');

  await choose(page, 'Advice');
  await expect(figure(page, /^Keepable first hands \d+%$/)).toBeVisible();
  await expect(figure(page, /^Maelis, Grove Warden Turn \d$/)).toBeVisible();
  await checkScreen(page, 'deck-runs');
  const swap = button(page, /^Swap .* for Meridian Ring$/);
  await expect(page.getByText('Own 1 · Box A')).toBeVisible();
  await expect(button(page, /^Swap /)).toHaveCount(3);
  await swap.scrollIntoViewIfNeeded();
  await checkScreen(page, 'deck-advice');
  await doubleTap(swap);
  await expect(page.getByText(/^Swapped .* for Meridian Ring$/)).toBeVisible();
  await expect(figure(page, 'Cards 100/100')).toBeVisible();
  await button(page, 'Undo last change').click();
  await expect(button(page, 'Undo last change')).toBeDisabled();
});

test("the playtester searches its library, and asks before it discards another deck's game", async ({
  page,
  card,
}) => {
  await openDeck(
    page,
    [
      [card('Forest'), 20],
      [card('Meridian Ring'), 20],
    ],
    tx => seedDeck(tx, 'Other deck', [[card('Forest'), 40]]),
  );
  await button(page, 'Playtest').click();
  await button(page, 'Keep 7').click();
  await doubleTap(button(page, /^Play /).first());
  await expect(heading(page, 'Hand · 6')).toBeVisible();
  await button(page, 'Shuffle').click();
  await expect(page.getByText('Library shuffled')).toBeVisible();

  const rings = await button(page, 'Play Meridian Ring').count();
  await button(page, 'Search the library').click();
  await checkScreen(page, 'playtest-search');
  await page.getByRole('searchbox').fill('merid');
  await button(page, /× Meridian Ring$/).click();
  await button(page, 'Top of the library').click();
  await button(page, 'Draw').click();
  await expect(button(page, 'Play Meridian Ring')).toHaveCount(rings + 1);
  await expect(heading(page, 'Hand · 7')).toBeVisible();

  await page.reload();
  await openTab(page, 'Decks');
  await button(page, /^Other deck/).click();
  await button(page, 'Playtest').click();
  await expect(heading(page, 'Discard your game with Test deck?')).toBeVisible();
  await checkScreen(page, 'playtest-rival');
  await button(page, 'Keep that game').click();
  await button(page, 'Playtest').click();
  await button(page, 'Discard it and deal').click();
  await expect(button(page, 'Keep 7')).toBeVisible();
});
