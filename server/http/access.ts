import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {identify} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {ApiError} from './apiError';

type Routes = (api: FastifyInstance) => Promise<void>;

/** Mounts the API. A signed-in user has their own rate limit; other callers share their address's. */
export async function mountApi(
  app: FastifyInstance,
  context: ServerContext,
  routes: {open: Routes; signedIn: Routes},
) {
  await app.register(rateLimit, {
    global: false,
    max: context.settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request: FastifyRequest) => request.account?.id ?? request.ip,
    errorResponseBuilder: (_, {after}) =>
      new ApiError(429, 'tooManyRequests', `Too many requests. Try again in ${after}.`),
  });
  const limitRate = app.rateLimit();

  await app.register(async api => {
    api.addHook('onRequest', limitRate);
    await routes.open(api);
  });

  await app.register(async api => {
    api.decorateRequest('account');
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const caller = await identify(context, request);
      if (!(caller instanceof ApiError)) request.account = caller;
      await limitRate.call(api, request, reply);
      if (caller instanceof ApiError) throw caller;
    });
    await routes.signedIn(api);
  });
}
