import type {Page} from '@playwright/test';
import {expectSynced} from './support/account';
import {openBuilder} from './support/aiChecks';
import {button} from './support/controls';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

const premium = (page: Page) => page.getByText(/^100 AI requests a day\. Paid until/);

test('a purchase that the server missed is restored, and other devices hear of it while open', async ({
  page,
  subject,
  openProfile,
}) => {
  const [restoring, syncing] = [await openProfile(subject), await openProfile(subject)];
  for (const device of [restoring, syncing]) await expectSynced(device);
  await restoring.route('**/sync*', route => route.abort());
  await openTab(page, 'Settings');
  await checkScreen(page, 'settings');
  await button(page, 'Upgrade').click();
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  await checkScreen(page, 'upgrade');

  await page.route('**/purchases/verify', route => route.abort(), {times: 1});
  await button(page, 'Subscribe for $4.99 a month').click();
  await expect(page.getByRole('alert')).toContainText('no connection');
  await button(page, 'Restore purchase').click();
  await expect(premium(page)).toBeVisible();

  await button(restoring, 'Upgrade').click();
  await button(restoring, 'Restore purchase').click();
  await expect(premium(restoring)).toBeVisible();
  await button(syncing, 'Sync now').click();
  await expect(premium(syncing)).toBeVisible();
});

test('at the free limit, a plan bought elsewhere is found and the request is sent', async ({
  page,
  subject,
  openProfile,
}) => {
  await page.route('**/sync*', route => route.abort());
  const spent = {used: 3, resetsAt: Date.now() + 86_400_000};
  await page.route('**/ai/usage*', route => route.fulfill({json: spent}));
  await openBuilder(page);
  await expect(page.getByText(/^0 of 3 requests left/)).toBeVisible();

  const phone = await openProfile(subject);
  await openTab(phone, 'Settings');
  await button(phone, 'Upgrade').click();
  await button(phone, 'Subscribe for $4.99 a month').click();
  await expect(premium(phone)).toBeVisible();

  await button(page, 'Build deck').click();
  await expect(button(page, 'Save as deck')).toBeVisible();
});
