import type {Card} from '@deckbuilder/core/cards/card';
import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import type {Section} from '@deckbuilder/core/deckRules/deck';
import {startDeck} from '@deckbuilder/core/decks/edits';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import type {Page} from '@playwright/test';
import {seed} from './deviceStore';
import {openTab} from './fixtures';

export type Listed = [card: Card | CardRef, qty?: number, section?: Section];

export const seedDeck = (tx: Transaction, name: string, list: Listed[]) =>
  startDeck(
    tx,
    {name},
    list.map(([card, qty = 1, section = 'main']) => ({card, qty, section})),
  );

/** Saves a deck, and whatever `alongside` adds, then opens the deck's editor. */
export async function openDeck(
  page: Page,
  list: Listed[],
  alongside?: (tx: Transaction) => unknown,
) {
  await seed(page, tx => {
    alongside?.(tx);
    seedDeck(tx, 'Test deck', list);
  });
  await openTab(page, 'Decks');
  await page.getByRole('button', {name: 'Test deck'}).click();
}
