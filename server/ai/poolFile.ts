import {CardPool} from '@deckbuilder/core/ai/engine/cardPool';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {readRawCards} from '../cards/cardFile';

/** Gold-bordered and oversized printings are often the cheapest, but cannot be played. */
const isSouvenir = (raw: object) =>
  ('set_type' in raw && raw.set_type === 'memorabilia') ||
  ('oversized' in raw && raw.oversized === true);

export async function loadPool(path: string): Promise<CardPool> {
  const pool = new CardPool();
  const loadedAt = Date.now();
  for await (const raw of readRawCards(path)) {
    if (!isSouvenir(raw)) pool.add(fromScryfall(raw, loadedAt));
  }
  if (pool.playable.length === 0) throw new Error(`${path} holds no Commander-legal cards.`);
  return pool;
}
