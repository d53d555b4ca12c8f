import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Card} from '@deckbuilder/core/cards/card';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {type BrowserContext, expect, type Page, test as base} from '@playwright/test';
import sharp from 'sharp';
import type {ScryfallStandIn} from '../../scryfall/standIn';
import {chromiumOptions} from './chromium';
import {type Product, startProduct} from './product';

export {expect};

interface TestFixtures {
  /** Set to false with `test.use` to start at the sign-in page. */
  signedIn: boolean;
  /** Whether devices get the catalogue, which signing in then waits for. Else they ask Scryfall. */
  catalogue: boolean;
  /** The local-mode user that `page` signs in as. New for each test. */
  subject: string;
  /** The card service, with its log and faults cleared. */
  scryfall: ScryfallStandIn;
  /** A card as the app would have fetched it just now. */
  card(name: string, setCode?: string): Card;
  /** Another device, signed in as a new user or as `subject`. */
  openProfile(subject?: string): Promise<Page>;
  /** Allows the camera and has it play an MJPEG clip, or one JPEG, from when it is next opened. */
  showToCamera(page: Page, clip: Buffer): Promise<void>;
  prepare(context: BrowserContext, subject: string): Promise<void>;
}

interface WorkerFixtures {
  product: Product;
  clipFile: string;
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', {name}).click();

export async function signIn(page: Page) {
  await page.getByRole('button', {name: 'Sign in with Apple'}).click();
  await expect(page.getByRole('tab', {name: 'Collection'})).toBeVisible();
}

/** Does what starts the catalogue's download, and waits until it is installed. */
export async function downloading(page: Page, start: () => Promise<unknown>) {
  await Promise.all([page.waitForResponse('**/catalogue/parts/*'), start()]);
  await expect(page.getByRole('progressbar', {name: /offline/i, includeHidden: true})).toHaveCount(
    0,
    {timeout: 0},
  );
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  product: [
    async ({}, provide) => {
      const product = await startProduct();
      await provide(product);
      product.app.server.closeAllConnections();
      await product.app.close();
    },
    {scope: 'worker', timeout: 180_000},
  ],
  clipFile: [
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      const file = join(folder, 'clip.mjpeg');
      const blank = sharp({create: {width: 720, height: 1280, channels: 3, background: '#555'}});
      await writeFile(file, await blank.jpeg().toBuffer());
      await provide(file);
      await rm(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],
  launchOptions: [({clipFile}, provide) => provide(chromiumOptions(clipFile)), {scope: 'worker'}],
  baseURL: ({product}, provide) => provide(product.url),
  signedIn: [true, {option: true}],
  catalogue: [false, {option: true}],
  subject: ({}, provide) => provide(randomUUID()),

  scryfall: [
    async ({product: {app, scryfall}}, provide) => {
      const {shelf} = scryfall;
      await provide(scryfall);
      Object.assign(scryfall, {shelf, migrations: []}).reset();
      await app.catalogue.renew();
    },
    {auto: true},
  ],
  card: ({product: {scryfall, cardsUrl}}, provide) =>
    provide((name, setCode) => {
      const card = scryfall.shelf.catalog.named(name, setCode);
      if (!card) throw new Error(`The stand-in has no card named ${name}.`);
      return fromScryfall(scryfall.shelf.served(card, cardsUrl) as RawCard, Date.now());
    }),

  async prepare({catalogue}, provide) {
    const faults: string[] = [];
    await provide(async (context, subject) => {
      context.on('weberror', failure => faults.push(`Uncaught: ${failure.error().stack}`));
      context.on('request', request => {
        const {protocol, hostname} = new URL(request.url());
        const isForeign = protocol.startsWith('http') && hostname !== '127.0.0.1';
        if (isForeign) faults.push(`Left this machine: ${request.url()}`);
      });
      if (!catalogue) await context.route('**/catalogue', route => route.fulfill({status: 503}));
      await context.addInitScript(name => {
        if (location.protocol === 'http:') localStorage.localSubject ??= name;
      }, subject);
    });
    expect(faults).toEqual([]);
  },
  async page({page, prepare, subject, signedIn, catalogue}, provide) {
    await prepare(page.context(), subject);
    await page.goto('/');
    if (signedIn) await (catalogue ? downloading(page, () => signIn(page)) : signIn(page));
    await provide(page);
  },
  async openProfile({browser, prepare, catalogue}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (subject = randomUUID()) => {
      // The stand-in limits each agent by itself, as Scryfall does each address.
      const context = await browser.newContext({userAgent: `Mozilla/5.0 Device/${randomUUID()}`});
      contexts.push(context);
      await prepare(context, subject);
      const page = await context.newPage();
      await page.goto('/');
      await (catalogue ? downloading(page, () => signIn(page)) : signIn(page));
      return page;
    });
    for (const context of contexts) await context.close();
  },
  showToCamera: ({clipFile}, provide) =>
    provide(async (page, clip) => {
      await writeFile(clipFile, clip);
      await page.context().grantPermissions(['camera']);
    }),
});
