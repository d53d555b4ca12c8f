import {Readable} from 'node:stream';
import type {Card} from '@deckbuilder/core/cards/card';
import {usualFirst} from '@deckbuilder/core/cards/cardCatalog';
import type {RawMigration, RawRuling} from '@deckbuilder/core/cards/scryfallLists';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {CardFeed} from '../catalogue/feed';
import {ApiError, notFound} from './apiError';
import {answerBatch} from './cardBatch';
import {drawCard} from './cardPicture';
import {namedCard, type Params, runSearch, suggestNames} from './cardSearch';
import type {CardShelf} from './cardShelf';

type Request = FastifyRequest<{Querystring: Params; Params: Params}>;

const PAGE_SIZE = 175;
const BULK_TYPES = ['default_cards'];

const catalogOf = (data: string[]) => ({object: 'catalog', total_values: data.length, data});

/** Scryfall's API and picture host, answering from cards in memory, for `--cards` and `--demo`. */
export class LocalCardService {
  /** What `/migrations` lists, newest first. */
  migrations: RawMigration[] = [];
  /** By oracle id. A card file has none. */
  readonly rulings = new Map<string, RawRuling[]>();
  /** What `/bulk-data` says of its file. */
  updatedAt = new Date();

  constructor(public shelf: CardShelf) {}

  /** Sees each request first, and may refuse it by throwing. */
  protected admit?(path: string, request: FastifyRequest, reply: FastifyReply): void;

  /** Puts first the printing that stands for a card in a search. */
  protected prefer = usualFirst;

  /** The printing that answers a name without a set, given the one that the shelf chose. */
  protected forBareName = (card: Card) => card;

  protected bulkFile(): Iterable<Buffer> {
    return this.shelf.blocks;
  }

  /** The shelf's cards, for the server's catalogue. */
  readonly feed: CardFeed = {
    isLocal: true,
    latest: async () => {
      const {version, catalog} = this.shelf;
      return {version, load: async () => ({cards: catalog.cards})};
    },
  };

  /** A Fastify plugin; register it under any prefix. */
  readonly routes = async (app: FastifyInstance) => {
    const baseUrl = (request: FastifyRequest) =>
      `${request.protocol}://${request.host}${app.prefix}`;
    const pathOf = (request: FastifyRequest) => request.url.slice(app.prefix.length);
    const cardRoute = (path: string, find: (params: Params) => Card | null) =>
      app.get(path, async (request: Request) => {
        const card = find({...request.query, ...request.params});
        if (!card)
          throw notFound('No card found with the given ID or set code and collector number.');
        return this.shelf.served(card, baseUrl(request));
      });
    const pageOf = <T>(request: Request, items: T[]) => {
      const page = Math.max(1, Number(request.query.page) || 1);
      const data = items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
      if (page > 1 && data.length === 0)
        throw new ApiError(422, 'validation_error', 'You have paginated beyond the end.');
      const next = new URL(baseUrl(request) + pathOf(request));
      next.searchParams.set('page', String(page + 1));
      const hasMore = page * PAGE_SIZE < items.length;
      return {object: 'list', has_more: hasMore, next_page: hasMore ? next.href : undefined, data};
    };
    const bulkItem = (request: Request, type: string) => ({
      object: 'bulk_data',
      type,
      updated_at: this.updatedAt,
      jsonl_download_uri: `${baseUrl(request)}/files/${type}.jsonl.gz`,
    });

    app.addHook('onRequest', async (request, reply) =>
      this.admit?.(pathOf(request), request, reply),
    );
    app.setErrorHandler((error: Error & {statusCode?: number}, _request, reply) => {
      const known =
        error instanceof ApiError
          ? error
          : new ApiError(
              error.statusCode ?? (error instanceof Refusal ? 400 : 500),
              'error',
              error.message,
            );
      return reply.code(known.status).send(known.toJSON());
    });

    app.get('/cards/search', async (request: Request) => {
      const {cards, warnings} = runSearch(this.shelf, request.query, this.prefer);
      const page = pageOf(request, cards);
      const data = page.data.map(card => this.shelf.served(card, baseUrl(request)));
      return {...page, total_cards: cards.length, warnings: warnings[0] && warnings, data};
    });
    app.post('/cards/collection', async request => {
      const {found, missed} = answerBatch(this.shelf, request.body, this.forBareName);
      const data = found.map(card => this.shelf.served(card, baseUrl(request)));
      return {object: 'list', not_found: missed, data};
    });
    app.get('/cards/autocomplete', async (request: Request) =>
      catalogOf(suggestNames(this.shelf, request.query.q)),
    );
    cardRoute('/cards/named', params => {
      const card = namedCard(this.shelf, params);
      return params.set ? card : this.forBareName(card);
    });
    cardRoute('/cards/tcgplayer/:id', ({id = ''}) =>
      this.shelf.catalog.find({tcgplayerId: Number(id)}),
    );
    cardRoute('/cards/cardmarket/:id', ({id}) =>
      this.shelf.catalog.find({cardmarketId: Number(id)}),
    );
    cardRoute('/cards/mtgo/:id', ({id = ''}) => this.shelf.catalog.find({mtgoId: Number(id)}));
    cardRoute('/cards/:id', ({id = ''}) => this.shelf.catalog.find({scryfallId: id}));
    app.get('/cards/:id/rulings', async ({params: {id = ''}}: Request) => {
      const card = this.shelf.catalog.find({scryfallId: id});
      if (!card) throw notFound('No card found with the given ID.');
      const data = (this.rulings.get(card.oracleId) ?? []).map(ruling => ({
        object: 'ruling',
        oracle_id: card.oracleId,
        ...ruling,
      }));
      return {object: 'list', has_more: false, data};
    });
    cardRoute('/cards/:set/:number', ({set = '', number = ''}) =>
      this.shelf.catalog.find({setCode: set, collectorNumber: number}),
    );

    app.get('/catalog/card-names', async () => catalogOf(await this.shelf.catalog.names()));
    app.get('/sets', async () => {
      const data = (await this.shelf.catalog.sets()).map(set => ({
        object: 'set',
        code: set.code,
        name: set.name,
        card_count: set.cardCount,
        released_at: set.releasedAt,
        digital: set.digital,
      }));
      return {object: 'list', has_more: false, data};
    });
    app.get('/migrations', async (request: Request) => pageOf(request, this.migrations));

    app.get('/bulk-data', async (request: Request) =>
      pageOf(
        request,
        BULK_TYPES.map(type => bulkItem(request, type)),
      ),
    );
    app.get('/bulk-data/:type', async (request: Request) => {
      const type = request.params.type?.replace('-', '_') ?? '';
      if (!BULK_TYPES.includes(type)) throw notFound('No such bulk data.');
      return bulkItem(request, type);
    });
    app.get('/files/:file', (_, reply) =>
      reply.type('application/gzip').send(Readable.from(this.bulkFile())),
    );
    app.get('/pictures/:size/:side/:a/:b/:id.jpg', async (request: Request, reply) => {
      const raw = this.shelf.raw(request.params.id ?? '');
      if (!raw) throw notFound('No such picture.');
      reply.type('image/svg+xml').header('Cache-Control', 'max-age=86400');
      return drawCard(raw, {
        back: request.params.side === 'back',
        isArtOnly: request.params.size === 'art_crop',
      });
    });
    app.all('/*', async () => {
      throw notFound('The requested object or REST method was not found.');
    });
  };
}
