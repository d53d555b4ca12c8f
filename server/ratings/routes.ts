import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {readShelf, shelfOf, shelfVersion} from './shelf';

const querySchema = z.object({known: z.string().optional()});

export function ratingRoutes(api: FastifyInstance, context: ServerContext) {
  const shelf = shelfOf(context);
  api.get('/ratings', async (request, reply) => {
    const {known} = querySchema.parse(request.query);
    return known === (await shelfVersion(shelf)) ? reply.status(204).send() : readShelf(shelf);
  });
}
