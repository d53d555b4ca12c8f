import type {Manifest} from '@deckbuilder/core/api/catalogue';
import type {CardsConfig} from '@deckbuilder/core/api/config';
import {CATALOGUE_FORMAT} from '@deckbuilder/core/catalogue/tables';
import {dayOf} from '@deckbuilder/core/shared/days';
import {and, eq, notInArray, sql} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {createNanoEvents} from 'nanoevents';
import type {ServerContext} from '../context';
import {describeError} from '../http/apiError';
import {buildEdition, type PartStore} from './edition';
import type {CardFeed} from './feed';
import {inventedHistory} from './inventedHistory';
import {recordPrices} from './priceHistory';
import {bytesOf, catalogueParts, catalogues} from './schema';

/** A little under a day, so that a device always finds prices that are less than 24 hours old. */
const REBUILD_AFTER_MS = 23 * 3_600_000;
/** Scryfall never withdraws so many printings, so such a file is faulty. */
const LEAST_SHARE_KEPT = 0.9;
const PUBLISH_LOCK = 7_240_002;

const partIdsOf = (manifest?: Manifest) =>
  manifest
    ? [...manifest.whole, ...manifest.changes.flat(), ...manifest.daily].map(part => part.id)
    : [];

/** The catalogue in the database, which every process can serve and any one can renew. */
export class CataloguePublisher {
  readonly events = createNanoEvents<{published(): void}>();
  private renewing?: Promise<void>;

  constructor(
    private readonly context: ServerContext,
    readonly source: CardsConfig['kind'],
    private readonly feed: CardFeed | undefined,
    private readonly closing: AbortSignal,
  ) {}

  readonly parts: PartStore = {
    get: async id => {
      const where = and(eq(catalogueParts.source, this.source), eq(catalogueParts.id, id));
      return (
        await this.context.db
          .select({gzipped: bytesOf(catalogueParts.gzipped)})
          .from(catalogueParts)
          .where(where)
      )[0]?.gzipped;
    },
    set: async (id, gzipped) =>
      this.context.db
        .insert(catalogueParts)
        .values({source: this.source, id, gzipped})
        .onConflictDoNothing(),
  };

  async manifest(): Promise<Manifest | undefined> {
    const manifest = (await this.published())?.manifest;
    return manifest?.format === CATALOGUE_FORMAT ? manifest : undefined;
  }

  /** Builds a new edition if one is due. If that fails, the last good one stays. */
  renew(): Promise<void> {
    return (this.renewing ??= this.build().finally(() => (this.renewing = undefined)));
  }

  private async published(db = this.context.db) {
    return (await db.select().from(catalogues).where(eq(catalogues.source, this.source)))[0];
  }

  private async build() {
    const {feed, source, closing, context} = this;
    const before = await this.published();
    const previous = before?.manifest;
    const fetchedAt = context.now();
    const isUsable = previous?.format === CATALOGUE_FORMAT;
    const isRecent = isUsable && Math.abs(fetchedAt - previous.fetchedAt) < REBUILD_AFTER_MS;
    if (!feed || (isRecent && !feed.isLocal)) return;
    const delivery = await feed.latest(closing);
    // Scryfall's old file is no news about today's prices, so the day stays a gap.
    if (isUsable && delivery.version === before?.feedVersion && (isRecent || !feed.isLocal)) return;

    const {cards, sets} = await delivery.load();
    const expected = feed.isLocal ? 0 : (previous?.printings ?? 0) * LEAST_SHARE_KEPT;
    if (cards.length <= expected)
      throw new Error(`The card file holds only ${cards.length} cards.`);
    const manifest = await buildEdition(
      {cards, sets, fetchedAt, previous, signal: closing},
      this.parts,
    );
    const invented = source === 'demo' && !before ? inventedHistory(fetchedAt) : [];

    await context.db.transaction(async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(${PUBLISH_LOCK})`);
      const current = (await this.published(tx))?.manifest;
      const wasOvertaken =
        current?.series !== previous?.series || current?.edition !== previous?.edition;
      if (wasOvertaken) return;
      const row = {source, feedVersion: delivery.version, manifest};
      await tx
        .insert(catalogues)
        .values(row)
        .onConflictDoUpdate({target: catalogues.source, set: row});
      await recordPrices(tx, source, cards, [...invented, {day: dayOf(fetchedAt)}]);
      // Devices may be part of the way through the previous edition.
      const kept = [...partIdsOf(manifest), ...partIdsOf(previous)];
      await tx
        .delete(catalogueParts)
        .where(and(eq(catalogueParts.source, source), notInArray(catalogueParts.id, kept)));
    });
    this.events.emit('published');
  }
}

/** Has a job renew the catalogue, now and whenever it is due. Without a feed, it is only served. */
export async function startPublisher(
  app: FastifyInstance,
  source: CardsConfig['kind'],
  feed?: CardFeed,
) {
  const {jobs} = app.context;
  const closing = new AbortController();
  const publisher = new CataloguePublisher(app.context, source, feed, closing.signal);
  if (!feed) return publisher;
  app.addHook('preClose', async () => closing.abort());

  const queue = `catalogue-${source}`;
  await jobs.createQueue(queue);
  await jobs.schedule(queue, '*/15 * * * *');
  await jobs.send(queue, {});
  await jobs.work(queue, () =>
    publisher.renew().catch(error => {
      if (!closing.signal.aborted)
        app.log.warn(`The catalogue could not be renewed. ${describeError(error)}`);
    }),
  );
  return publisher;
}
