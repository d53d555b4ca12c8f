import {addCopies} from '@deckbuilder/core/collection/edits';
import type {Card} from '@deckbuilder/core/cards/card';
import type {Page} from '@playwright/test';
import {button} from './controls';
import {seed} from './deviceStore';
import {expect, openTab} from './fixtures';

export const addCard = (page: Page, card: Card) =>
  seed(page, tx => addCopies(tx, [{card, quantity: 1}]));

export async function expectSynced(page: Page) {
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is synced', {exact: true})).toBeVisible();
}

/** Taps a row of Settings, and answers its question. */
export async function agreeTo(page: Page, row: string, answer: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: row}).click();
  await page.getByRole('dialog').getByRole('button', {name: answer, exact: true}).click();
}

export async function signOut(page: Page) {
  await agreeTo(page, 'Sign out', 'Sign out');
  await expect(button(page, 'Sign in with Apple')).toBeVisible();
}
