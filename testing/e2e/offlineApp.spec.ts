import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import type {Page} from '@playwright/test';
import {omit} from 'es-toolkit/object';
import {addCard} from './support/account';
import {expect, signIn, test as base} from './support/fixtures';

const BUILT = readdirSync(join(__dirname, '../../app/dist/assets')).map(name => `/assets/${name}`);
const SCRIPT = BUILT.find(path => /\/index-.*\.js$/.test(path));
const NEXT_SCRIPT = '/assets/index-next.js';

/** The page, the script's name and the worker's list all change, as they do in a new build. */
const asNextVersion = (text: string) =>
  text
    .replace(SCRIPT.slice(1), NEXT_SCRIPT.slice(1))
    .replace('<title>', '<title>Next ')
    .replace(/(url:.index\.html.,revision:.)/, '$1next');

const test = base.extend({
  /** A proxy before the server, which can lose it or put the next version in its place. */
  async front({product}, provide) {
    const front = {url: '', state: 'up' as 'up' | 'down' | 'badGateway', isNextVersion: false};
    const proxy = createServer(async (request, response) => {
      if (front.state === 'down') return request.socket.destroy();
      if (front.state === 'badGateway') return response.writeHead(502).end();
      const {method, url} = request;
      if (front.isNextVersion && url === SCRIPT) return response.writeHead(404).end();
      const headers = omit(request.headers, ['if-none-match']);
      const reply = await product.app.inject({
        method,
        url: url === NEXT_SCRIPT ? SCRIPT : url,
        headers,
        payload: await buffer(request),
      });
      const isRewritten =
        front.isNextVersion && /^\/(index\.html|service-worker\.js)?(\?|$)/.test(url);
      response.writeHead(reply.statusCode, {'content-type': reply.headers['content-type'] ?? ''});
      response.end(isRewritten ? asNextVersion(reply.body) : reply.rawPayload);
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    front.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    await provide(front);
    proxy.close().closeAllConnections();
  },
  baseURL: ({front}, provide) => provide(front.url),
});
test.use({serviceWorkers: 'allow', signedIn: false});

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = name ? await (await caches.open(name)).keys() : [];
    return requests.map(({url}) => new URL(url).pathname).sort();
  });

test('the app opens with its server down, and takes a new version with one reload', async ({
  page,
  card,
  front,
}) => {
  async function expectToOpen(title: string) {
    await page.reload();
    await expect(page.getByText('Cinder Volley')).toBeVisible();
    // The app sets a title of its own once it runs.
    expect(await page.evaluate(() => fetch('/index.html').then(reply => reply.text()))).toContain(
      title,
    );
  }
  await page.evaluate(() => void (navigator.storage.persist = async () => (window.asked = true)));
  await signIn(page);
  expect(await page.evaluate(() => window.asked)).toBe(true);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(await keptPaths(page)).toEqual([...BUILT, '/index.html'].sort());
  await addCard(page, card('Cinder Volley'));

  for (const state of ['down', 'badGateway']) {
    front.state = state;
    await expectToOpen('<title>Deck');
  }

  Object.assign(front, {state: 'up', isNextVersion: true});
  await page.reload();
  await expect(page.locator('script[type=module]')).toHaveAttribute('src', NEXT_SCRIPT);
  await expect(page.getByText('Cinder Volley')).toBeVisible();
  const next = [...BUILT.filter(path => path !== SCRIPT), NEXT_SCRIPT, '/index.html'];
  await expect.poll(() => keptPaths(page)).toEqual(next.sort());
  front.state = 'down';
  await expectToOpen('<title>Next');
});
