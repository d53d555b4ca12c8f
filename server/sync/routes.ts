import {
  MAX_PAGE_BYTES,
  MAX_RECORD_BYTES,
  pullQuerySchema,
  pushSchema,
  SYNC_FORMAT,
} from '@deckbuilder/core/api/sync';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {pullPage} from './pull';
import {pushPage} from './push';

/** Devices measure a page in characters, and one character can take three bytes. */
const BODY_LIMIT = 3 * (MAX_PAGE_BYTES + MAX_RECORD_BYTES) + 100_000;

/** The app shows the message as it is, and keeps its queue. */
async function requireFormat({query}: FastifyRequest) {
  const format = Number((query as {format?: string}).format ?? 1);
  if (format < SYNC_FORMAT) {
    const message = 'Update the app to sync. Your changes are kept on this device until then.';
    throw new ApiError(426, 'updateApp', message);
  }
  if (format !== SYNC_FORMAT) {
    const message = 'The server needs an update. Your changes are kept on this device until then.';
    throw new ApiError(426, 'updateServer', message);
  }
}

export function syncRoutes(api: FastifyInstance, context: ServerContext) {
  api.get('/sync', {preHandler: requireFormat}, async ({account, query}, reply) => {
    const page = await pullPage(context, account.id, pullQuerySchema.parse(query));
    return reply.type('application/json').send(page);
  });

  api.put('/sync', {preHandler: requireFormat, bodyLimit: BODY_LIMIT}, ({account, body}) =>
    pushPage(context, account.id, pushSchema.parse(body)),
  );
}
