import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {z} from 'zod';
import {readJsonLines} from './jsonLines';

const essentials = z.object({
  id: z.string(),
  name: z.string(),
  set: z.string(),
  collector_number: z.string(),
});

function asRawCard(value: unknown): RawCard {
  const {error} = essentials.safeParse(value);
  if (error) throw new Error(`not a Scryfall card. ${z.prettifyError(error)}`);
  return value as RawCard;
}

/** The cards of a Scryfall JSON Lines file, plain or gzipped. */
export const readRawCards = (path: string) => readJsonLines(path, asRawCard);

export async function loadCatalog(path: string): Promise<CardCatalog> {
  const loadedAt = Date.now();
  const cards = [];
  for await (const raw of readRawCards(path)) cards.push(fromScryfall(raw, loadedAt));
  if (cards.length === 0) throw new Error(`${path} holds no cards.`);
  return new CardCatalog(cards);
}
