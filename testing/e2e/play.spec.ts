import {startDeck} from '@deckbuilder/core/decks/edits';
import {startGame} from '@deckbuilder/core/play/liveGame';
import {drawShot} from '../support/cameraClip';
import {button, doubleTap, tap} from './support/controls';
import {openDeck} from './support/decks';
import {savedStore, seed} from './support/deviceStore';
import {expect, openTab, test} from './support/fixtures';
import {checkScreen} from './support/looks';

test.use({viewport: {width: 360, height: 640}});

async function resumeGameOf(page, count) {
  const seats = Array.from({length: count}, (_, at) => ({label: `Player ${at + 1}`}));
  await seed(page, tx => startGame(tx, seats, 40));
  await openTab(page, 'Play');
  await tap(page, 'Resume game');
}

test('acceptance 12: a finished game is in History with its winner and life totals', async ({
  page,
}) => {
  await openTab(page, 'Play');
  await checkScreen(page, 'play-empty');
  await tap(page, 'Add a game');
  await page.getByRole('textbox', {name: 'Player 2'}).fill('Robin');
  await checkScreen(page, 'new-game');
  await tap(page, 'Start game');
  await expect(page.getByTestId('life')).toHaveText(['40', '40', '40', '40']);
  await page.getByRole('button', {name: 'Player 1 loses 1 life'}).click({clickCount: 3});
  await tap(page, 'Robin gains 1 life');
  await tap(page, 'Commander damage and poison of Player 3');
  await page.getByRole('button', {name: 'More: From Robin'}).click({clickCount: 5});
  await checkScreen(page, 'counters');
  await tap(page, 'Close');
  await expect(page.getByTestId('life')).toHaveText(['37', '41', '35', '40']);
  await checkScreen(page, 'life-4');

  await page.reload();
  await openTab(page, 'Play');
  await tap(page, 'Resume game');
  await doubleTap(button(page, 'End game'));
  await checkScreen(page, 'end-game');
  await expect(page.getByRole('dialog', {name: 'Who won?'})).toBeVisible();
  await page.getByRole('button', {name: 'Robin 41 life'}).click();
  await expect(page.getByRole('heading', {name: 'Robin won'})).toBeVisible();
  await expect(page.getByTestId('past-player')).toHaveText([
    /Player 137$/,
    /Robin41$/,
    /Player 335$/,
    /Player 440$/,
  ]);
  await checkScreen(page, 'history');
});

test('an ended game is undone, says who went out, has its winner corrected, and is played again', async ({
  page,
}) => {
  await resumeGameOf(page, 3);
  await tap(page, 'Commander damage and poison of Player 1');
  await page.getByRole('button', {name: 'More: Poison'}).click({clickCount: 10});
  const [title, rule] = await Promise.all(
    [/Player 1 · 40 life/, /puts a player out/].map(text => page.getByText(text).boundingBox()),
  );
  expect(title.y, 'the sheet faces the far side').toBeGreaterThan(rule.y);
  await tap(page, 'Close');
  const endWith = async winner => {
    await tap(page, 'End game');
    await tap(page, `${winner} 40 life`);
    await expect(page.getByRole('heading', {name: `${winner} won`})).toBeVisible();
  };
  await endWith('Player 2');
  await tap(page, 'Undo');
  await expect(page.getByTestId('seat-0')).toContainText('Out');
  await endWith('Player 3');
  await expect(page.getByTestId('past-player')).toContainText(['Out by poison', '40', '40']);

  const act = async action => {
    await button(page, /^Actions for the game/).click();
    await tap(page, action);
  };
  await act('Change the winner');
  await tap(page, 'Player 2 40 life');
  await expect(page.getByRole('heading', {name: 'Player 2 won'})).toBeVisible();
  await act('Rematch');
  await expect(page.getByRole('textbox', {name: 'Player 3'})).toHaveValue('Player 3');
  await doubleTap(button(page, 'Start game'));
  await expect(page.getByTestId('life')).toHaveText(['40', '40', '40']);
  await expect(page.getByText('First', {exact: true})).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await savedStore(page)).list('games')).toHaveLength(1);
});

test('eight players fit a small phone, and undo brings back a poisoned player', async ({page}) => {
  await resumeGameOf(page, 8);
  const buttons = page.getByTestId(/^seat-/).getByRole('button');
  await expect(buttons).toHaveCount(24);
  for (const control of await buttons.all()) {
    await expect(control).toBeInViewport({ratio: 0.99});
    const {width, height} = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  await tap(page, 'Commander damage and poison of Player 8');
  await page.getByRole('button', {name: 'More: Poison'}).click({clickCount: 10});
  await tap(page, 'Close');
  await expect(page.getByTestId('seat-7')).toContainText('Out');
  await checkScreen(page, 'life-8');
  await tap(page, 'Undo');
  await expect(page.getByTestId('seat-7')).not.toContainText('Out');
});

test('the screen stays awake while a game is open, and only then', async ({page}) => {
  await page.addInitScript(() => {
    window.heldLocks = 0;
    navigator.wakeLock.request = async () => {
      window.heldLocks++;
      return {release: () => window.heldLocks--};
    };
  });
  const held = () => page.evaluate('window.heldLocks');
  await resumeGameOf(page, 2);
  await expect.poll(held).toBe(1);
  await checkScreen(page, 'life-2');
  await page.getByLabel(/back/i).last().click();
  await expect.poll(held).toBe(0);
});

test('dice and the coin', async ({page}) => {
  await openTab(page, 'Play');
  await tap(page, 'Dice');
  await tap(page, 'd4');
  await expect(page.getByTestId('dice-result')).toHaveText(/^[1-4]$/);
  await tap(page, 'Coin');
  await expect(page.getByTestId('dice-result')).toHaveText(/^(Heads|Tails)$/);
  await checkScreen(page, 'dice');
});

test('a pod is matched from typed and scanned scores, which follow the game into History', async ({
  page,
  card,
  openProfile,
  showToCamera,
}) => {
  const rival = await openProfile();
  await openDeck(rival, [
    [card('Meridian Ring')],
    [card('Midnight Bargain')],
    [card('Mistveil Denial')],
  ]);
  const score = (await savedStore(rival)).list('decks')[0].crispi;
  expect(score).toBeGreaterThan(0);
  await rival.getByRole('radio', {name: 'Power'}).click();
  await tap(rival, 'Show CRISPI code');
  await checkScreen(rival, 'score-code');
  const picture = await rival.getByRole('img', {name: /QR code/}).screenshot();
  await showToCamera(page, await drawShot({pictures: [{picture, width: 0.6}], table: '#ddd'}));

  await seed(page, tx => startDeck(tx, {name: 'Elves'}));
  await openTab(page, 'Play');
  await tap(page, 'Pod matcher');
  const type = async typed => {
    await page.getByLabel('Their CRISPI score').fill(typed);
    await tap(page, 'Add');
  };
  await type('12');
  await expect(page.getByText('Type a score from 0 to 10')).toBeVisible();
  await type('2,0');
  await type('2.1');
  await expect(page.getByText('CRISPI 2.1')).toBeVisible();
  await expect(page.getByText(/^Spread/)).toBeHidden();
  await tap(page, 'Remove Player 3');
  await tap(page, 'Choose a deck');
  await checkScreen(page, 'deck-choice');
  await page.getByRole('button', {name: /Elves/}).click();
  await expect(page.getByText(/^Balanced/)).toBeVisible();
  await type('2.1');
  await expect(page.getByText('Spread 2.1')).toBeVisible();
  await expect(page.getByText(/^Unbalanced/)).toBeVisible();
  await tap(page, 'Scan a deck’s code');
  await expect(page.getByText(`Test deck · CRISPI ${score.toFixed(1)}`)).toBeVisible();
  await expect(page.getByText(/^Unbalanced/)).toBeInViewport();
  await checkScreen(page, 'pod');

  await tap(page, 'Start a game with this pod');
  await tap(page, 'Start game');
  await tap(page, 'End game');
  await tap(page, 'Nobody: a draw');
  await expect(page.getByTestId('past-player')).toContainText([
    'Elves · CRISPI 0.0',
    'CRISPI 2.0',
    'CRISPI 2.1',
    'Test deck',
  ]);
});

test('without the camera, both QR readers say what to do', async ({page}) => {
  await openTab(page, 'Play');
  await tap(page, 'Pod matcher');
  await tap(page, 'Scan a deck’s code');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await checkScreen(page, 'score-reader');
  await page.goto('/');
  await openTab(page, 'Trades');
  await tap(page, 'Receive');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await checkScreen(page, 'trade-reader');
});
