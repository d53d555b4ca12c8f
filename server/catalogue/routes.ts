import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import {historyRequestSchema} from '@deckbuilder/core/api/catalogue';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {readPrices} from './priceHistory';
import type {CataloguePublisher} from './publisher';

const partSchema = z.object({id: z.string().regex(/^\w{1,64}$/)});

const takesGzip = (request: FastifyRequest) => request.headers['accept-encoding']?.includes('gzip');

/** The same for every caller, so that any cache on the way may keep them. */
export function catalogueRoutes(api: FastifyInstance, publisher: CataloguePublisher) {
  api.get('/catalogue', async (request, reply) => {
    const manifest = await publisher.manifest();
    if (!manifest) throw new ApiError(503, 'noCatalogue', 'The server has no catalogue yet.');
    const etag = `"${manifest.series}-${manifest.edition}"`;
    reply.header('cache-control', 'public, no-cache').header('etag', etag);
    return request.headers['if-none-match'] === etag ? reply.status(304).send() : manifest;
  });

  api.get('/catalogue/parts/:id', async (request, reply) => {
    const gzipped = await publisher.parts.get(partSchema.parse(request.params).id);
    if (!gzipped) throw new ApiError(404, 'notFound', 'The catalogue has no such part.');
    reply
      .type('application/json; charset=utf-8')
      .header('cache-control', 'public, max-age=172800, immutable')
      .header('vary', 'accept-encoding');
    if (!takesGzip(request)) return promisify(gunzip)(gzipped);
    return reply.header('content-encoding', 'gzip').send(Buffer.from(gzipped));
  });
}

export function priceRoutes(
  api: FastifyInstance,
  {db}: ServerContext,
  {source}: CataloguePublisher,
) {
  api.post('/prices/history', async (request, reply) => {
    const history = await readPrices(db, source, historyRequestSchema.parse(request.body));
    if (!takesGzip(request)) return history;
    const body = await promisify(gzip)(JSON.stringify(history), {level: 3});
    return reply.type('application/json').header('content-encoding', 'gzip').send(body);
  });
}
