import type {Card} from '../cards/card';
import type {Deck} from '../deckRules/deck';
import {rescoreDeck} from '../decks/edits';
import {ratingsHeaderSlot} from '../scoring/ratings/storedRatings';
import {ensure} from '../shared/collections';
import type {Change, Changes, LocalStore} from '../store/localStore';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';

export interface CardNews {
  name: string;
  status: 'gameChanger' | 'notGameChanger' | 'banned' | 'notLegal' | 'legal';
}

interface Shift {
  from: number;
  to: number;
}

/** What has changed about a deck without its owner's doing, since they last dismissed the news. */
export interface DeckNews {
  cards: CardNews[];
  hasNewRatings: boolean;
  bracket: Shift;
  salt: Shift;
}

export const deckNewsSlot = (deckId: string) => defineSlot<DeckNews | null>(`news/${deckId}`, null);

export const dismissNews = (tx: Transaction, deckId: string) =>
  tx.remove('slots', deckNewsSlot(deckId).id);

function newsOf(before: Card, {name, gameChanger, legality}: Card): CardNews[] {
  const news: CardNews[] = [];
  if (gameChanger !== before.gameChanger) {
    news.push({name, status: gameChanger ? 'gameChanger' : 'notGameChanger'});
  }
  const wasAssumed = before.legality === 'unknown' && legality === 'legal';
  if (legality !== before.legality && legality !== 'unknown' && !wasAssumed) {
    news.push({name, status: legality});
  }
  return news;
}

const topicOf = ({name, status}: CardNews) =>
  `${name}/${status === 'gameChanger' || status === 'notGameChanger'}`;

interface Causes {
  cards: CardNews[];
  isByRatings: boolean;
}

function rescore(tx: Transaction, deckId: string, {cards, isByRatings}: Causes) {
  const old = tx.get('decks', deckId);
  if (!old) return;
  // A deck from another device keeps that device's scores until its cards have arrived.
  if (old.cards.every(({scryfallId}) => !scryfallId || tx.get('cards', scryfallId))) {
    rescoreDeck(tx, deckId);
  }
  const {bracket, saltTotal} = tx.get('decks', deckId) ?? old;
  const hasNewRatings = isByRatings && (bracket !== old.bracket || saltTotal !== old.saltTotal);
  if (cards.length === 0 && !hasNewRatings) return;
  const unread = tx.read(deckNewsSlot(deckId));
  const latest = new Map([...(unread?.cards ?? []), ...cards].map(news => [topicOf(news), news]));
  tx.write(deckNewsSlot(deckId), {
    cards: [...latest.values()],
    hasNewRatings: hasNewRatings || (unread?.hasNewRatings ?? false),
    bracket: {from: unread?.bracket.from ?? old.bracket, to: bracket},
    salt: {from: unread?.salt.from ?? old.saltTotal, to: saltTotal},
  });
}

const changesIn = (deck: Deck, refreshed: ReadonlyMap<string, Change<'cards'>>) =>
  deck.cards.flatMap(
    ({scryfallId, section}) =>
      (scryfallId && section !== 'maybe' && refreshed.get(scryfallId)) || [],
  );

export interface Rescoring {
  /** Resolves once every deck that is waiting has been rescored. */
  settled(): Promise<void>;
  stop(): void;
}

/**
 * Keeps decks' stored scores in step with card refreshes and the operator's ratings, and records
 * what changed. It begins with every deck, in case the app last closed midway.
 */
export function startRescoring(store: LocalStore, onError: (error: unknown) => void): Rescoring {
  let queue = Promise.resolve();
  // Causes gather until a deck's turn comes, so that its new scores and their news go together.
  const waiting = new Map<string, Causes>();

  const takeTurn = (tx: Transaction, deckId: string) => {
    const causes = waiting.get(deckId);
    waiting.delete(deckId);
    if (causes) rescore(tx, deckId, causes);
  };

  // One deck at a time, with a turn of the event loop between, so that no frame waits for them all.
  const enqueue = (deckId: string, cards: CardNews[] = [], isByRatings = false) => {
    const causes = ensure(waiting, deckId, (): Causes => ({cards: [], isByRatings: false}));
    causes.cards.push(...cards);
    causes.isByRatings ||= isByRatings;
    queue = queue
      .then(async () => {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        await store.transact(tx => takeTurn(tx, deckId));
      })
      .catch(onError);
  };

  const unsubscribe = store.subscribe(
    ({cards = [], slots = [], decks = []}: Changes, isFromSync) => {
      // A deck that was merged has rows that neither device has scored together.
      for (const {id, before, after} of isFromSync ? decks : []) if (before && after) enqueue(id);
      const isByRatings = slots.some(({id}) => id === ratingsHeaderSlot.id);
      if (cards.length === 0 && !isByRatings) return;
      const refreshed = new Map(cards.map(change => [change.id, change]));
      for (const deck of store.all('decks').values()) {
        const changes = changesIn(deck, refreshed);
        const news = changes.flatMap(({before, after}) =>
          before && after ? newsOf(before, after) : [],
        );
        if (changes.length > 0 || isByRatings) enqueue(deck.id, news, isByRatings);
      }
    },
  );
  for (const deckId of store.all('decks').keys()) enqueue(deckId);

  return {
    settled: () => queue,
    stop() {
      waiting.clear();
      unsubscribe();
    },
  };
}
