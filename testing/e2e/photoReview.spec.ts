import {scanModeSlot} from '@deckbuilder/core/tray/scanSettings';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {cardScene} from '../support/cardScene';
import {button} from './support/controls';
import {seed} from './support/deviceStore';
import {expect, test} from './support/fixtures';
import {checkScreen} from './support/looks';
import {choosePhoto, openScanner, savedTray} from './support/scannerPage';

const names = [...new Set(SAMPLE_CARDS.map(card => card.name))]
  .filter(name => /^\w+ \w+$/.test(name))
  .filter((_, at) => at % 7 === 0)
  .slice(0, 9);

test('a photo of many cards shows progress, can be cancelled, and outlines what it found', async ({
  page,
}) => {
  // Wider than a photo of one card is kept.
  const photo = await cardScene(
    3000,
    1900,
    names.map((name, at) => ({
      card: sampleRaw(name),
      left: 300 + 850 * Math.floor(at / 3),
      top: 200 + 200 * (at % 3),
      height: 980,
    })),
  );
  await seed(page, tx => tx.write(scanModeSlot, 'bulk'));
  await openScanner(page);

  await choosePhoto(page, photo);
  await expect(page.getByRole('progressbar', {name: 'Reading the photo'})).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  // A MutationObserver sees every step, however briefly it is shown.
  const steps = await page.evaluateHandle(() => {
    const seen = new Set<string | null>();
    new MutationObserver(changes =>
      changes.forEach(({target}) => seen.add((target as Element).getAttribute('aria-valuenow'))),
    ).observe(document.body, {subtree: true, attributeFilter: ['aria-valuenow']});
    return seen;
  });
  await choosePhoto(page, photo);
  const outlined = page.getByRole('img', {name: 'Your photo, with 9 cards outlined'});
  await expect(outlined).toBeVisible({timeout: 90_000});
  expect(await steps.evaluate(seen => seen.size)).toBeGreaterThan(3);
  await expect(outlined.locator('svg')).toHaveAttribute('viewBox', '0 0 3000 1900');
  await expect(page.getByTestId('card-outline')).toHaveCount(9);
  expect(await savedTray(page)).toEqual([]);
  await checkScreen(page, 'photo-review');

  const fitted = (await outlined.boundingBox())!.width;
  await button(page, 'Enlarge').click();
  await expect.poll(async () => (await outlined.boundingBox())!.width).toBeGreaterThan(2 * fitted);
  await button(page, 'Add 9 cards to the tray').click();
  await expect
    .poll(async () => (await savedTray(page)).map(row => row.card?.name).sort(), {timeout: 30_000})
    .toEqual([...names].sort());
});
