import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const SETTLE_MS = 400;

/**
 * Fails on a serious accessibility finding, in the light or the dark scheme. With `SHOTS` set to a
 * folder, it also saves a picture of each there.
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
    // A sheet or a toast that is still fading in has too little contrast for a moment.
    await expect
      .configure({soft: true})
      .poll(findings, {message: `${name}, ${colorScheme}`, timeout: 10_000})
      .toEqual([]);
  }
}
