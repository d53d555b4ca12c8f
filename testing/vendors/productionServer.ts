import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Nonce, Session} from '@deckbuilder/core/api/account';
import {openStores} from '@deckbuilder/server/purchases/stores';
import {recheckPurchases} from '@deckbuilder/server/purchases/ledger';
import type {JWTPayload} from 'jose';
import {callerFor, startTestServer} from '../support/testServer';
import {AppleIdStandIn} from './appleIdStandIn';
import {AppStoreStandIn} from './appStoreStandIn';
import {GooglePlayStandIn} from './googlePlayStandIn';

/** A server in production mode. Its calls to Apple and Google are answered in this process. */
export async function startProductionServer(webRoot?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'vendors-'));
  const appleId = new AppleIdStandIn();
  const appStore = new AppStoreStandIn(folder);
  const googlePlay = new GooglePlayStandIn();
  const hosts: Record<string, {answer(request: Request): Promise<Response>}> = {
    'appleid.apple.com': appleId,
    'api.storekit.apple.com': appStore,
    'api.storekit-sandbox.apple.com': appStore,
    'oauth2.googleapis.com': googlePlay,
    'androidpublisher.googleapis.com': googlePlay,
  };
  const world = {vendorsAreDown: false, daysAhead: 0, log: ''};
  const send: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const vendor = hosts[new URL(request.url).hostname];
    if (!vendor || world.vendorsAreDown) throw new TypeError('fetch failed');
    return vendor.answer(request);
  };

  const server = await startTestServer({
    env: {
      NODE_ENV: 'production',
      LOG_LEVEL: 'debug',
      ...appleId.env,
      ...appStore.env,
      ...googlePlay.env,
    },
    webRoot,
    fetch: send,
    now: () => Date.now() + world.daysAhead * 86_400_000,
    logStream: {write: line => (world.log += line)},
  });
  const {app, call} = server;
  const stores = openStores(app.context, send);
  // The tests say when purchases are checked.
  await app.context.jobs.offWork('recheck-purchases');

  async function signIn(claims: JWTPayload = {}) {
    const {nonce, hashedNonce} = (await call('POST', '/auth/nonce')).json<Nonce>();
    const credential = await appleId.authorize({nonce: hashedNonce, ...claims});
    const reply = await call('POST', '/auth/apple', {...credential, nonce});
    const {token, account} = reply.json<Session>();
    return {id: account.id, token, credential, call: callerFor(app, token)};
  }

  return {
    ...server,
    ...{appleId, appStore, googlePlay, world, signIn},
    recheck: () => recheckPurchases(app.context, stores, app.log),
    close: () => server.close().finally(() => rmSync(folder, {recursive: true})),
  };
}
