import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {findClippedText} from './clipping';

const SETTLE_MS = 400;
const LARGE_TEXT = 1.5;

/** A sheet or a toast that is still coming in is faint or out of place for a moment. */
const expectNone = (message: string, findings: () => Promise<string[]>) =>
  expect.configure({soft: true}).poll(findings, {message, timeout: 10_000}).toEqual([]);

/**
 * Fails on a serious accessibility finding, in the light or the dark scheme, and on clipped text, at
 * its own size or a large one. With `SHOTS` set to a folder, it saves a picture of each scheme there.
 */
export async function checkScreen(page: Page, name: string) {
  const {SHOTS} = process.env;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    if (SHOTS) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({path: join(SHOTS, `${name}-${colorScheme}.png`)});
    }
    const findings = async () => {
      const {violations} = await new AxeBuilder({page})
        .options({resultTypes: ['violations']})
        .setLegacyMode()
        .analyze();
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
    };
    await expectNone(`${name}, ${colorScheme}`, findings);
  }
  await expectNone(`${name}, clipping`, async () => [
    ...(await page.evaluate(findClippedText, 1)),
    ...(await page.evaluate(findClippedText, LARGE_TEXT)),
  ]);
}
