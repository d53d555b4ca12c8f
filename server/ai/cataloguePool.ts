import {Session} from 'node:inspector/promises';
import {CardPool} from '@deckbuilder/core/ai/engine/cardPool';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {FastifyInstance} from 'fastify';
import {readEdition} from '../catalogue/edition';
import type {CataloguePublisher} from '../catalogue/publisher';
import {describeError} from '../http/apiError';
import {addPlayable} from './poolFile';

const MANY_PRINTINGS = 10_000;

/** Reading every card leaves hundreds of megabytes of garbage, which an idle V8 never collects. */
async function releaseMemory() {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage').finally(() => session.disconnect());
}

/**
 * Gives the engine the catalogue's cards. They are read at the start and after each new edition,
 * so no job waits for them, and the old ones keep answering meanwhile.
 */
export function cataloguePool(app: FastifyInstance, publisher: CataloguePublisher) {
  let held: {pool: CardPool; fetchedAt: number} | undefined;
  let loading = Promise.resolve();
  let isClosing = false;

  async function load() {
    const manifest = isClosing ? undefined : await publisher.manifest();
    if (!manifest || manifest.fetchedAt === held?.fetchedAt) return;
    const pool = new CardPool();
    for await (const cards of readEdition(manifest, publisher.parts)) {
      if (isClosing) return;
      addPlayable(pool, cards);
    }
    held = {pool, fetchedAt: manifest.fetchedAt};
    if (manifest.printings > MANY_PRINTINGS) await releaseMemory();
  }

  const warn = (error: unknown) =>
    app.log.warn(`The engine has no new cards. ${describeError(error)}`);
  const catchUp = () => (loading = loading.then(load).catch(warn));

  void catchUp();
  publisher.events.on('published', catchUp);
  app.addHook('preClose', async () => {
    isClosing = true;
    await loading;
  });

  return async (): Promise<CardPool> => {
    // Another process may have published an edition.
    void catchUp();
    if (!held) await loading;
    if (!held) await publisher.renew().then(catchUp, warn);
    if (held?.pool.playable.length) return held.pool;
    throw new Refusal('aiCardData', 'The server could not load the card data.');
  };
}
