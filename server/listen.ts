import closeWithGrace from 'close-with-grace';
import type {FastifyInstance} from 'fastify';
import {describeError} from './http/apiError';

/** Listens until a signal comes, then finishes open requests and jobs. Returns the address. */
export async function listenUntilStopped(app: FastifyInstance): Promise<string> {
  const {HOST: host, PORT: port} = app.context.settings;
  const address = await app.listen({host, port}).catch(async error => {
    await app.close();
    throw error;
  });
  closeWithGrace({delay: 15_000, logger: false}, async ({err}) => {
    if (err) app.log.error(describeError(err));
    await app.close();
  });
  return address;
}
