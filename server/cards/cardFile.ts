import type {Card} from '@deckbuilder/core/cards/card';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {ensure} from '@deckbuilder/core/shared/collections';
import {z} from 'zod';
import {readJsonLines} from './jsonLines';

const essentials = z.object({
  id: z.string(),
  name: z.string(),
  set: z.string(),
  collector_number: z.string(),
});

export function asRawCard(value: unknown): RawCard {
  const {error} = essentials.safeParse(value);
  if (error) throw new Error(`not a Scryfall card. ${z.prettifyError(error)}`);
  return value as RawCard;
}

/** The cards of a Scryfall JSON Lines file, plain or gzipped. */
export const readRawCards = (path: string) => readJsonLines(path, asRawCard);

/** Fields whose values repeat from one printing to the next. */
const SHARED_FIELDS = [
  'oracleId',
  'name',
  'setName',
  'artist',
  'colors',
  'colorIdentity',
  'keywords',
  'faces',
  'finishes',
  'promoTypes',
  'frameEffects',
] as const;

/** Converts cards as they stream in. Equal values are kept once. */
export async function compactCards(rawCards: AsyncIterable<RawCard>): Promise<Card[]> {
  const loadedAt = Date.now();
  const values = new Map<string, unknown>();
  const cards = [];
  for await (const raw of rawCards) {
    const card = fromScryfall(raw, loadedAt);
    const fields: Record<string, unknown> = card;
    for (const field of SHARED_FIELDS) {
      const value = card[field];
      if (value) fields[field] = ensure(values, JSON.stringify(value), () => value);
    }
    cards.push(card);
  }
  return cards;
}

export async function loadCatalog(path: string): Promise<CardCatalog> {
  const cards = await compactCards(readRawCards(path));
  if (cards.length === 0) throw new Error(`${path} holds no cards.`);
  return new CardCatalog(cards);
}
