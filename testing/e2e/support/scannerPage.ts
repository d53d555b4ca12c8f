import {handsFreeSlot, scanModeSlot} from '@deckbuilder/core/tray/scanSettings';
import {expect, type Page} from '@playwright/test';
import {button} from './controls';
import {savedStore, seed} from './deviceStore';

export const trayTotal = (page: Page) => page.getByRole('status', {name: /^Tray total/});

export const goHandsFree = (page: Page) =>
  seed(page, tx => {
    tx.write(scanModeSlot, 'bulk');
    tx.write(handsFreeSlot, true);
  });

export async function openScanner(page: Page) {
  await button(page, 'Scan').first().click();
  await expect(page.getByRole('heading', {name: 'Scan to collection'})).toBeVisible();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  await button(page, 'Scan a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

/** The tray as it is on disk, oldest first. */
export async function savedTray(page: Page) {
  return [...(await savedStore(page)).list('tray')].sort((a, b) => a.position - b.position);
}
