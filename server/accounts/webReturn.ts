import formBody from '@fastify/formbody';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {APPLE_RETURN_PATH} from '../settings';

const field = z.string().max(8_000).exactOptional();
const replySchema = z.object({
  state: z.string().max(200),
  id_token: field,
  code: field,
  error: field,
});

/** Apple's web flow ends in a form post. This hands it to the page, which knows the state and nonce. */
export async function webReturnRoute(api: FastifyInstance) {
  await api.register(formBody);
  api.post(APPLE_RETURN_PATH, ({body}, reply) =>
    reply.redirect(`/#${new URLSearchParams(replySchema.parse(body))}`, 303),
  );
}
