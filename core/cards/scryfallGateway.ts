import {chunk} from 'es-toolkit/array';
import {LRUCache} from 'lru-cache';
import {Refusal} from '../shared/refusal';
import type {KeyValue} from '../store/keyValue';
import {
  batchIdentifier,
  CARDS_PER_BATCH,
  identifierKey,
  isSetCode,
  matchBatch,
} from './batchLookup';
import type {Card} from './card';
import {isFresh} from './cardCache';
import {CardCatalog, printingOddness, usualFirst} from './cardCatalog';
import {SCRYFALL_ID} from './cardQuery';
import type {
  BatchOptions,
  CardIdentifier,
  CardPage,
  CardProvider,
  CardSet,
  FuzzyAnswer,
  IdChange,
  LookupOptions,
  Ruling,
} from './cardSource';
import {fromScryfall, type RawCard} from './fromScryfall';
import {foldText} from './names';
import {RequestQueue} from './requestQueue';
import {SavedList} from './savedList';
import {isMiss, type Miss, ScryfallHttp, type ScryfallRequest} from './scryfallHttp';
import {
  idChangeOf,
  type RawList,
  type RawMigration,
  type RawRuling,
  type RawSet,
  rulingOf,
  setOf,
} from './scryfallLists';
import {badSearch, scryfallQuery} from './search/tokens';

const SLOW_PATHS = ['/cards/search', '/cards/named', '/cards/collection'];
const REMEMBERED_CARDS = 5_000;
const MAX_QUERY_LENGTH = 1_000;
/** As many as fit in one query. */
const ORACLE_IDS_PER_SEARCH = 18;
const NO_CARDS: CardPage = {cards: [], hasMore: false};

export interface GatewaySettings {
  baseUrl: string;
  /** Left out in a browser, which sends its own. */
  userAgent?: string;
  /** Holds the lists of names, sets and rulings between launches. */
  cache: KeyValue;
}

interface Remembered {
  answer: unknown;
  fetchedAt: number;
}

const tierOf = ({path}: ScryfallRequest) => (SLOW_PATHS.includes(path) ? 'slow' : 'fast');

const cardOf = (reply: RawCard | Miss) => ('id' in reply ? fromScryfall(reply, Date.now()) : null);

/** Scryfall's API. Failures are refusals: `offline`, `rateLimited`, `badSearch` or `cardService`. */
export class ScryfallGateway implements CardProvider {
  private readonly queue = new RequestQueue();
  private readonly http: ScryfallHttp;
  private readonly savedNames: SavedList<string>;
  private readonly savedSets: SavedList<CardSet>;
  private readonly savedRulings: (card: Card) => SavedList<Ruling>;
  private readonly memory = new LRUCache<string, Remembered>({
    maxSize: REMEMBERED_CARDS,
    sizeCalculation: ({answer}) => (answer as Partial<CardPage> | null)?.cards?.length || 1,
  });

  constructor({baseUrl, userAgent, cache}: GatewaySettings) {
    this.http = new ScryfallHttp(baseUrl, userAgent);
    this.savedNames = new SavedList(cache, `names@${baseUrl}`, options =>
      this.wholeList<string>('/catalog/card-names', options),
    );
    this.savedSets = new SavedList(cache, `sets@${baseUrl}`, async options =>
      (await this.wholeList<RawSet>('/sets', options)).map(setOf),
    );
    this.savedRulings = ({oracleId, scryfallId}) =>
      new SavedList(cache, `rulings/${oracleId || scryfallId}@${baseUrl}`, async options =>
        (await this.wholeList<RawRuling>(`/cards/${scryfallId}/rulings`, options)).map(rulingOf),
      );
  }

  /** While a 429 holds every request, the time at which they will go on. */
  readonly pausedUntil = () => this.queue.pausedUntil;

  /** Calls `listener` when a pause begins or ends. */
  readonly onPause = (listener: () => void) => this.queue.onPause(listener);

  names(options?: LookupOptions) {
    return this.savedNames.get(options);
  }

  sets(options?: LookupOptions) {
    return this.savedSets.get(options);
  }

  rulings(card: Card, options?: LookupOptions) {
    return this.savedRulings(card).get(options);
  }

  async migrations(options?: LookupOptions): Promise<IdChange[]> {
    return (await this.wholeList<RawMigration>('/migrations', options)).map(idChangeOf);
  }

  async printings(name: string, options?: LookupOptions): Promise<Card[]> {
    if (!name.trim()) return [];
    const cards = await this.allPrintings(`!"${name.replace(/["\\]/g, '')}"`, options);
    // A token, an art card or another card's second face can bear the same name.
    return new CardCatalog(cards).printingsOf(name);
  }

  async byNumber(setCode: string, collectorNumber: string, options?: LookupOptions) {
    if (!isSetCode(setCode) || !/[^.\s]/.test(collectorNumber)) return null;
    const path = `/cards/${setCode.toLowerCase()}/${encodeURIComponent(collectorNumber)}`;
    return this.ask(identifierKey({setCode, collectorNumber}), {path}, cardOf, options);
  }

  byTcgplayerId(id: number, options?: LookupOptions) {
    return this.ask(`tcgplayer ${id}`, {path: `/cards/tcgplayer/${id}`}, cardOf, options);
  }

  async lookUp(identifiers: CardIdentifier[], {onProgress, ...options}: BatchOptions = {}) {
    const keys = identifiers.map(identifierKey);
    const distinct = new Map(identifiers.map((identifier, at) => [keys[at] as string, identifier]));
    const answers = new Map<string, Card | null>();
    const batched: CardIdentifier[] = [];
    for (const [key, identifier] of distinct) {
      const known = this.recall(key);
      if (known) answers.set(key, known.answer as Card | null);
      else if (batchIdentifier(identifier)) batched.push(identifier);
      else answers.set(key, await this.alone(identifier, options));
    }
    for (const batch of chunk(batched, CARDS_PER_BATCH)) {
      onProgress?.(answers.size, distinct.size);
      const cards = await this.withUsualPrintings(batch, await this.batch(batch, options), options);
      batch
        .map(identifierKey)
        .forEach((key, at) => answers.set(key, this.remember(key, cards[at] ?? null)));
    }
    onProgress?.(distinct.size, distinct.size);
    return keys.map(key => answers.get(key) ?? null);
  }

  async fuzzy(text: string, options?: LookupOptions): Promise<FuzzyAnswer> {
    const fuzzy = text.trim().slice(0, MAX_QUERY_LENGTH);
    if (!fuzzy) return {kind: 'none'};
    const read = (reply: RawCard | Miss): FuzzyAnswer => {
      if ('id' in reply) return {kind: 'found', card: fromScryfall(reply, Date.now())};
      return {kind: reply.type === 'ambiguous' ? 'ambiguous' : 'none'};
    };
    const request = {path: '/cards/named', params: {fuzzy}};
    const answer = await this.ask(`fuzzy ${foldText(fuzzy)}`, request, read, options);
    if (answer.kind !== 'found') return answer;
    const [card] = await this.withUsualPrintings([{name: fuzzy}], [answer.card], options);
    return {kind: 'found', card: card ?? answer.card};
  }

  async search(query: string, page: number, options?: LookupOptions): Promise<CardPage> {
    if (!query.trim()) return NO_CARDS;
    const q = scryfallQuery(query);
    return this.page(`search ${page} ${q}`, {q, page}, options);
  }

  async suggest(text: string, options?: LookupOptions): Promise<string[]> {
    const q = text.trim().slice(0, MAX_QUERY_LENGTH);
    if (q.length < 2) return [];
    const read = (reply: RawList<string> | Miss) => (isMiss(reply) ? [] : reply.data);
    return this.ask(
      `suggest ${foldText(q)}`,
      {path: '/cards/autocomplete', params: {q}},
      read,
      options,
    );
  }

  /** An id of a kind that a batch would refuse is asked for by itself. */
  private async alone(identifier: CardIdentifier, options: LookupOptions) {
    if ('tcgplayerId' in identifier) return this.byTcgplayerId(identifier.tcgplayerId, options);
    if ('cardmarketId' in identifier) {
      const path = `/cards/cardmarket/${identifier.cardmarketId}`;
      return this.ask(identifierKey(identifier), {path}, cardOf, options);
    }
    if (!('scryfallId' in identifier) || !SCRYFALL_ID.test(identifier.scryfallId)) return null;
    const path = `/cards/${identifier.scryfallId.toLowerCase()}`;
    return this.ask(identifierKey(identifier), {path}, cardOf, options);
  }

  /** For a bare name Scryfall often gives a digital or unpriced printing, so a better one is sought. */
  private async withUsualPrintings(
    asked: CardIdentifier[],
    cards: (Card | null)[],
    options?: LookupOptions,
  ) {
    const isOdd = (card: Card | null, at: number): card is Card => {
      const identifier = asked[at]!;
      const isBareName = 'name' in identifier && !identifier.setCode;
      // A flavour name or a language belongs to the printing that bears it.
      return isBareName && !!card && !card.otherNames && printingOddness(card) > 0;
    };
    const oracleIds = [...new Set(cards.filter(isOdd).map(card => card.oracleId))];
    const others: Card[] = [];
    for (const some of chunk(oracleIds, ORACLE_IDS_PER_SEARCH)) {
      others.push(
        ...(await this.allPrintings(`(${some.map(id => `oracleid:${id}`).join(' or ')})`, options)),
      );
    }
    return cards.map((card, at) =>
      isOdd(card, at)
        ? [card, ...others.filter(other => other.oracleId === card.oracleId)].sort(usualFirst)[0]!
        : card,
    );
  }

  private async allPrintings(terms: string, options?: LookupOptions) {
    const params = {
      q: `${terms} game:paper`,
      unique: 'prints',
      order: 'released',
      include_extras: true,
      include_variations: true,
    };
    const cards: Card[] = [];
    for (let page = 1, hasMore = true; hasMore; page++) {
      const found = await this.page(
        `prints ${page} ${foldText(terms)}`,
        {...params, page},
        options,
      );
      cards.push(...found.cards);
      hasMore = found.hasMore;
    }
    return cards;
  }

  private async batch(batch: CardIdentifier[], options: LookupOptions) {
    const body = {identifiers: batch.map(batchIdentifier)};
    const {data} = await this.list<RawCard>({path: '/cards/collection', body}, options);
    return matchBatch(batch, data);
  }

  private page(key: string, params: ScryfallRequest['params'], options?: LookupOptions) {
    const read = (reply: RawList<RawCard> | Miss): CardPage => {
      // Scryfall skips a term that it does not know, and answers the rest as if that were all.
      if (reply.warnings?.length) throw badSearch(reply.warnings.join(' '));
      if (isMiss(reply)) return NO_CARDS;
      const cards = reply.data.map(raw => fromScryfall(raw, Date.now()));
      return {cards, hasMore: reply.has_more ?? false};
    };
    return this.ask(key, {path: '/cards/search', params}, read, options);
  }

  private async wholeList<T>(path: string, options?: LookupOptions): Promise<T[]> {
    let list = await this.list<T>({path}, options);
    let items = list.data;
    for (let page = 2; list.has_more; page++) {
      list = await this.list<T>({path, params: {page}}, options);
      items = items.concat(list.data);
    }
    return items;
  }

  private async list<T>(request: ScryfallRequest, options?: LookupOptions): Promise<RawList<T>> {
    const send = () => this.http.send<RawList<T>>(request);
    const reply = await this.queue.run(JSON.stringify(request), tierOf(request), send, options);
    if (!isMiss(reply)) return reply;
    const cause = `${request.path} was not found.`;
    throw new Refusal('cardService', `Scryfall: ${cause}`, {cause});
  }

  private async ask<Reply, T>(
    key: string,
    request: ScryfallRequest,
    read: (reply: Reply | Miss) => T,
    options?: LookupOptions,
  ): Promise<T> {
    const known = this.recall(key);
    if (known) return known.answer as T;
    const send = async () => this.remember(key, read(await this.http.send<Reply>(request)));
    return this.queue.run(key, tierOf(request), send, options);
  }

  private recall(key: string) {
    const known = this.memory.get(key);
    return known && isFresh(known) ? known : undefined;
  }

  private remember<T>(key: string, answer: T): T {
    this.memory.set(key, {answer, fetchedAt: Date.now()});
    return answer;
  }
}
