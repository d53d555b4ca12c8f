import type {CardsConfig, ServerConfig} from '@deckbuilder/core/api/config';
import fastifyStatic from '@fastify/static';
import {sql} from 'drizzle-orm';
import fastify, {type FastifyInstance} from 'fastify';
import {appleEventRoute} from './accounts/appleEvents';
import {appleGateway} from './accounts/appleGateway';
import {serveLocalIssuer} from './accounts/localIssuer';
import {accountRoutes, removeExpiredSecrets, signInRoutes} from './accounts/routes';
import {webReturnRoute} from './accounts/webReturn';
import {cataloguePool} from './ai/cataloguePool';
import {startAiQueue} from './ai/queue';
import {aiRoutes} from './ai/routes';
import {type CardFeed, scryfallFeed} from './catalogue/feed';
import {type CataloguePublisher, startPublisher} from './catalogue/publisher';
import {catalogueRoutes, priceRoutes} from './catalogue/routes';
import type {ServerContext} from './context';
import {openDatabase} from './db/database';
import {repeatJob, startJobs} from './db/jobs';
import {mountApi} from './http/access';
import {replyWithError} from './http/apiError';
import {refuseForeignRequest} from './http/localGuard';
import {recheckPurchases} from './purchases/ledger';
import {notificationRoutes, purchaseRoutes} from './purchases/routes';
import {openStores} from './purchases/stores';
import {ratingRoutes} from './ratings/routes';
import type {Settings} from './settings';
import {syncRoutes} from './sync/routes';

export interface AppOptions {
  /** Where the app is told to get cards. Without it, that is Scryfall, and no catalogue is built. */
  cards?: CardsConfig;
  /** Where the catalogue's cards come from, if not from the bulk file at `cards`. */
  cardFeed?: CardFeed;
  /** The built web app, to serve at `/`. */
  webRoot?: string;
  /** For a bundled server, which no longer sits beside its migrations. */
  migrationsFolder?: string;
  /** Stand-ins for tests. */
  now?: () => number;
  fetch?: typeof fetch;
  logStream?: {write(line: string): void};
}

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
    catalogue: CataloguePublisher;
  }
}

export const LIVE_CARDS: CardsConfig = {kind: 'live', apiUrl: 'https://api.scryfall.com'};

/** The server, not yet listening. Routes added to it afterwards are open and have no rate limit. */
export async function buildApp(settings: Settings, options: AppOptions = {}) {
  const app = fastify({
    logger: {level: settings.LOG_LEVEL, stream: options.logStream},
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 60_000,
  });
  app.setErrorHandler(replyWithError);
  app.addHook('onRequest', async (_, reply) => void reply.header('x-frame-options', 'DENY'));
  if (!settings.apple) app.addHook('onRequest', refuseForeignRequest);

  const connection = await openDatabase(settings, options.migrationsFolder);
  const jobs = await startJobs(connection, app.log);
  app.addHook('onClose', async () => {
    await jobs.stop({timeout: 5_000});
    await connection.close();
  });
  app.decorate('context', {settings, db: connection.db, jobs, now: options.now ?? Date.now});

  try {
    await addRoutes(app, options);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

async function addRoutes(app: FastifyInstance, options: AppOptions) {
  const {context} = app;
  const {apple, policies} = context.settings;
  const send = options.fetch ?? fetch;
  const stores = openStores(context, send);
  const issuer = apple ? appleGateway(apple, send) : await serveLocalIssuer(app, context);
  const config: ServerConfig = {
    localMode: !apple,
    apple: apple
      ? {servicesId: apple.APPLE_SERVICES_ID, redirectUrl: apple.APPLE_REDIRECT_URL}
      : null,
    cards: options.cards ?? LIVE_CARDS,
    policies: policies && {terms: policies.TERMS_URL, privacy: policies.PRIVACY_URL},
  };

  const feed = options.cardFeed ?? (options.cards && scryfallFeed(options.cards.apiUrl));
  const buildsCatalogue = context.settings.CATALOGUE_JOB === 'on';
  const catalogue = await startPublisher(
    app,
    config.cards.kind,
    buildsCatalogue ? feed : undefined,
  );
  app.decorate('catalogue', catalogue);
  const aiQueue = await startAiQueue(app, cataloguePool(app, catalogue));

  await mountApi(app, context, {
    async open(api) {
      api.get('/config', async () => config);
      api.get('/health', async () => {
        await context.db.execute(sql`select 1`);
        return {ok: true};
      });
      catalogueRoutes(api, catalogue);
      signInRoutes(api, context, issuer);
      if (apple) await api.register(webReturnRoute);
      if (apple) appleEventRoute(api, context, issuer);
      notificationRoutes(api, context, stores);
    },
    async signedIn(api) {
      accountRoutes(api, context, issuer);
      syncRoutes(api, context);
      aiRoutes(api, context, aiQueue);
      ratingRoutes(api, context);
      priceRoutes(api, context, catalogue);
      purchaseRoutes(api, context, stores);
    },
  });
  await repeatJob(context.jobs, 'tidy-secrets', '0 * * * *', () => removeExpiredSecrets(context));
  await repeatJob(context.jobs, 'recheck-purchases', '*/5 * * * *', () =>
    recheckPurchases(context, stores, app.log),
  );
  if (options.webRoot) await app.register(fastifyStatic, {root: options.webRoot});
}
