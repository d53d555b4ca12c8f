import type {Card} from './card';

export type CardIdentifier =
  | {scryfallId: string}
  | {setCode: string; collectorNumber: string}
  | {name: string; setCode?: string}
  | {mtgoId: number}
  | {tcgplayerId: number}
  | {cardmarketId: number};

export interface CardSet {
  code: string;
  name: string;
  cardCount: number;
  releasedAt: string;
  digital: boolean;
  arenaCode?: string;
  mtgoCode?: string;
}

export interface LookupOptions {
  signal?: AbortSignal;
  /** Background work waits behind everything that a user is waiting for. */
  background?: boolean;
}

export interface BatchOptions extends LookupOptions {
  /** Prices more than a day old will not do. */
  mustBeFresh?: boolean;
  onProgress?: (done: number, total: number) => void;
}

/**
 * What scanning and importing need to know about cards. Scryfall answers it in the app, and a
 * card file in the cards command. A miss is an empty answer; only a failure to ask throws.
 */
export interface CardSource {
  /** The part of it that needs no network, for work that would rather ask the rest only once. */
  onDevice?(): Promise<CardSource | undefined>;
  /** Every playable card's full name. */
  names(options?: LookupOptions): Promise<string[]>;
  sets(options?: LookupOptions): Promise<CardSet[]>;
  /** Paper printings of the card with this full or face name, newest first. */
  printings(name: string, options?: LookupOptions): Promise<Card[]>;
  byNumber(setCode: string, collectorNumber: string, options?: LookupOptions): Promise<Card | null>;
  byTcgplayerId(id: number, options?: LookupOptions): Promise<Card | null>;
  /** One answer for each identifier, in the same order. */
  lookUp(identifiers: CardIdentifier[], options?: BatchOptions): Promise<(Card | null)[]>;
}

export type FuzzyAnswer = {kind: 'found'; card: Card} | {kind: 'ambiguous'} | {kind: 'none'};

export interface CardPage {
  cards: Card[];
  hasMore: boolean;
}

/** Scryfall's free-text endpoints. */
export interface CardFinder {
  fuzzy(text: string, options?: LookupOptions): Promise<FuzzyAnswer>;
  /** `query` is in Scryfall's search syntax. Pages start at 1. */
  search(query: string, page: number, options?: LookupOptions): Promise<CardPage>;
  suggest(text: string, options?: LookupOptions): Promise<string[]>;
}

/** Scryfall withdrew a printing's id. Without a new id, the printing is gone. */
export interface IdChange {
  oldId: string;
  newId?: string;
}

export interface Ruling {
  text: string;
  /** YYYY-MM-DD. */
  day: string;
  source: 'wotc' | 'scryfall';
}

/** Everything that the app asks about cards, whoever answers. */
export interface CardProvider extends CardSource, CardFinder {
  migrations(options?: LookupOptions): Promise<IdChange[]>;
  /** They are the same for every printing. Once fetched, they are kept for offline use. */
  rulings(card: Card, options?: LookupOptions): Promise<Ruling[]>;
  /** While a rate limit holds every request, the time at which they will go on. */
  pausedUntil(): number | null;
  /** Calls `listener` when a pause begins or ends, until the returned function is called. */
  onPause(listener: () => void): () => void;
}
