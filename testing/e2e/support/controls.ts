import type {Locator, Page} from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

/** Taps the last such button, which is the one on top when a sheet repeats a page's. */
export const tap = (page: Page, name: string) => button(page, name).last().click();

/** Two taps on the place where the control is now, whatever has moved there by the second. */
export async function doubleTap(control: Locator, gapMs = 170) {
  await control.click({trial: true});
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not on the screen.');
  const place = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left' as const,
    clickCount: 1,
  };
  const input = await control.page().context().newCDPSession(control.page());
  // Stamped as a device would, so that a busy machine cannot stretch the gap.
  const start = Date.now();
  for (const delayMs of [0, gapMs]) {
    await control.page().waitForTimeout(delayMs);
    const timestamp = (start + delayMs) / 1000;
    await input.send('Input.dispatchMouseEvent', {type: 'mousePressed', ...place, timestamp});
    await input.send('Input.dispatchMouseEvent', {type: 'mouseReleased', ...place, timestamp});
  }
  await input.detach();
}
