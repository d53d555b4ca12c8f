import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {pathToFileURL} from 'node:url';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {button} from '../../testing/e2e/support/controls';
import {expect, test as base} from '../../testing/e2e/support/fixtures';
import {openScanner} from '../../testing/e2e/support/scannerPage';
import {drawShot} from '../../testing/support/cameraClip';
import {cardPng} from '../../testing/support/cardPhoto';

const NAME = 'trading-card-deck-builder';
const checkout = join(__dirname, '../..');

/** A user's shell: nothing of this checkout's npm settings or data folder. */
const usersEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([key]) =>
      !/^(npm_(config_(local_prefix|onnx)|package|lifecycle)|INIT_CWD|DATA_DIR|DATABASE_URL)/.test(
        key,
      ),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, {cwd, env: usersEnv, encoding: 'utf8', stdio: 'pipe'});

const SOURCES = {
  'the packed file': folder =>
    join(folder, npm(checkout, 'pack', '--pack-destination', folder).trim()),
  'the git URL': () => `git+${pathToFileURL(checkout)}`,
};

async function addressOf(child) {
  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('Open ')) return line.slice('Open '.length);
  }
  throw new Error('The command ended without printing its address.');
}

const test = base.extend({
  source: ['', {option: true}],
  async baseURL({source}, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'installed-'));
    const [project, data] = [join(folder, 'project'), join(folder, 'data')];
    mkdirSync(project);
    writeFileSync(join(project, 'package.json'), '{}');
    npm(project, 'install', SOURCES[source](folder));
    const child = spawn('npx', [NAME, '--demo'], {
      cwd: project,
      env: {...usersEnv, PORT: '0', XDG_DATA_HOME: data},
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    const ended = once(child, 'close');
    await provide(await addressOf(child));
    process.kill(-child.pid);
    child.stdout.resume();
    await ended;
    if (process.platform === 'linux') expect(existsSync(join(data, NAME))).toBe(true);
    rmSync(folder, {recursive: true});
  },
});

for (const source of Object.keys(SOURCES)) {
  test.describe(`installed from ${source}`, () => {
    test.use({source});

    test('the command starts the app, which scans a card', async ({page, showToCamera}) => {
      const picture = await cardPng(sampleRaw('Harbor Sentinel'));
      await showToCamera(page, await drawShot({pictures: [{picture}]}));
      await openScanner(page);
      await button(page, 'Add to collection').click({timeout: 90_000});
      await expect(page.getByText('Got it. Next card')).toBeVisible();
      await page.reload();
      await expect(button(page, /Harbor Sentinel.*\$10\.00/)).toBeVisible();
    });
  });
}
