import {
  MAX_PAGE_BYTES,
  MAX_RECORD_BYTES,
  pullQuerySchema,
  pushSchema,
} from '@deckbuilder/core/api/sync';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {pullPage} from './pull';
import {pushPage} from './push';

/** Devices measure a page in characters, and one character can take three bytes. */
const BODY_LIMIT = 3 * (MAX_PAGE_BYTES + MAX_RECORD_BYTES) + 100_000;

export function syncRoutes(api: FastifyInstance, context: ServerContext) {
  api.get('/sync', async ({account, query}, reply) => {
    const page = await pullPage(context, account.id, pullQuerySchema.parse(query));
    return reply.type('application/json').send(page);
  });

  api.put('/sync', {bodyLimit: BODY_LIMIT}, ({account, body}) =>
    pushPage(context, account.id, pushSchema.parse(body)),
  );
}
