// Keeps a copy of the built app, so that it opens without its server. It never answers for the API.
import {clientsClaim} from 'workbox-core';
import {matchPrecache, precacheAndRoute, type PrecacheEntry} from 'workbox-precaching';
import {registerRoute} from 'workbox-routing';
import {NetworkOnly} from 'workbox-strategies';

/** Filled in by the build. */
declare const BUILT_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const PAGE_TIMEOUT_SECONDS = 3;

const keptPage = () => matchPrecache('index.html');

// The server's page comes first, so that one reload always gives the version that it runs.
registerRoute(
  ({request, url}) => request.mode === 'navigate' && ['/', '/index.html'].includes(url.pathname),
  new NetworkOnly({
    networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
    plugins: [
      {
        // A proxy answers 502 for a server that is down.
        fetchDidSucceed: async ({response}) =>
          (response.status >= 500 && (await keptPage())) || response,
        handlerDidError: keptPage,
      },
    ],
  }),
);
precacheAndRoute(BUILT_FILES);

// The page that found this version is already running it, so there is nothing to wait for.
void skipWaiting();
clientsClaim();
