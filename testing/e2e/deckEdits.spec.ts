import type {Page} from '@playwright/test';
import {button, doubleTap} from './support/controls';
import {openDeck} from './support/decks';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const figure = (page: Page, name: string) => page.getByRole('group', {name, exact: true});
const goBack = (page: Page) => page.getByLabel(/back$/i).filter({visible: true}).click();

async function chooseFromMenu(page: Page, name: string) {
  await button(page, 'Deck actions').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

test('a pasted list keeps its foils and one commander, and Maybe cards move and are not counted', async ({
  page,
  card,
}) => {
  await openDeck(page, [
    [card('Maelis, Grove Warden'), 1, 'commander'],
    [card('Mossback Colossus'), 1, 'maybe'],
    [card('Cinder Volley'), 25, 'maybe'],
  ]);
  await chooseFromMenu(page, 'Paste or import a list');
  await page
    .getByLabel('Or type a list')
    .fill('Commander\n1 Maelis, Grove Warden\n\nDeck\n2 Meridian Ring *F*\n96 Forest');
  await button(page, 'Preview').click();
  await button(page, 'Import 99 cards').click();
  await expect(figure(page, 'Cards 99/100')).toBeVisible();

  await button(page, 'Add cards').click();
  await page.getByRole('searchbox').fill('Mossback');
  await expect(page.getByText('In maybe')).toBeVisible();
  await button(page, 'Add Mossback Colossus').click();
  await expect(page.getByText(/^100\/100 ·/)).toBeVisible();
  await expect(page.getByText('In maybe')).toBeHidden();
  await button(page, 'Done').click();

  await chooseFromMenu(page, 'Export');
  await expect(page.getByText('100 cards · 25 more in maybe')).toBeVisible();
  await page.getByRole('radio', {name: 'Moxfield'}).click();
  await expect(page.getByText(/^2 Meridian Ring .* \*F\*$/)).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(page.getByText('⚠ 1 warning')).toBeVisible();
  await checkScreen(page, 'decks-warned');
});

test('a double tap removes one card, a typo is replaced, and a new commander is judged fairly', async ({
  page,
  card,
}) => {
  const asChanger = (name: string) => ({...card(name), gameChanger: true, fetchedAt: Date.now()});
  const typo = {scryfallId: null, name: 'Qqq Zzz', setCode: '', collectorNumber: ''};
  await openDeck(page, [
    [asChanger('Maelis, Grove Warden'), 1, 'commander'],
    [asChanger('Orrin, Prism Sovereign'), 1, 'maybe'],
    [card('Tollkeeper Study')],
    [card('Midnight Bargain')],
    [typo],
  ]);
  await expect(figure(page, 'Bracket 3+')).toBeVisible();
  await button(page, /^Qqq Zzz/).click();
  await button(page, 'Search for this card').click();
  await page.getByRole('searchbox').fill('Meridian Ring');
  await button(page, /^Meridian Ring/).click();
  await expect(figure(page, 'Bracket 3')).toBeVisible();
  await expect(figure(page, 'Cards 4/100')).toBeVisible();

  await page.getByRole('radio', {name: 'Mana value'}).click();
  await doubleTap(button(page, 'Remove Meridian Ring'), 150);
  await expect(figure(page, 'Cards 3/100')).toBeVisible();
  await button(page, 'Undo last change').click();
  await expect(figure(page, 'Cards 4/100')).toBeVisible();
  await expect(button(page, 'Remove Meridian Ring')).toBeVisible();

  await page.mouse.wheel(0, 2_000);
  await button(page, /^Orrin, Prism Sovereign/).click();
  await button(page, 'Make commander').click();
  await expect(button(page, 'Remove Maelis, Grove Warden')).toBeVisible();
  await expect(figure(page, 'Game Changers 3')).toBeVisible();
});
