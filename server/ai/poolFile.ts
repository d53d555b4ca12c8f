import {CardPool} from '@deckbuilder/core/ai/engine/cardPool';
import {type Card, isSouvenir} from '@deckbuilder/core/cards/card';
import {loadCatalog} from '../cards/cardFile';

export function addPlayable(pool: CardPool, cards: readonly Card[]) {
  for (const card of cards) if (!isSouvenir(card)) pool.add(card);
}

/** The engine's cards from a card file, for tools that run it without a server. */
export async function loadPool(path: string): Promise<CardPool> {
  const pool = new CardPool();
  addPlayable(pool, (await loadCatalog(path)).cards);
  if (pool.playable.length === 0) throw new Error(`${path} holds no Commander-legal cards.`);
  return pool;
}
