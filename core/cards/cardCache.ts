import type {TableRules} from '../store/tables';
import type {StoreReader, Transaction} from '../store/transaction';
import type {Card} from './card';
import type {CardRef} from './cardRef';

export const cardFor = (reader: StoreReader, ref: Pick<CardRef, 'scryfallId'>) =>
  ref.scryfallId ? reader.get('cards', ref.scryfallId) : undefined;

/** Keeps card data beside the rows that name it, so that they work offline. Newer data wins. */
export function keepCard(tx: Transaction, card: Card) {
  const kept = tx.get('cards', card.scryfallId);
  if (!kept || kept.fetchedAt < card.fetchedAt) tx.put('cards', card);
}

/** Only cards that the catalogue lacks take up room on disk. */
export const CARD_RULES: TableRules<Card> = {isKeptElsewhere: card => card.isCatalogued === true};

/** Scryfall's prices change once a day. */
const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

export const isFresh = ({fetchedAt}: {fetchedAt: number}, now = Date.now()) =>
  Math.abs(now - fetchedAt) < FRESH_FOR_MS;

declare module '../store/tables' {
  interface LocalTables {
    cards: Card;
  }
}
