import type {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import type {DeckLine} from '@deckbuilder/core/deckRules/deck';
import {readJsonLines} from '@deckbuilder/server/cards/jsonLines';
import {z} from 'zod';

const listSchema = z.object({
  id: z.union([z.string(), z.number()]),
  name: z.string().nullish(),
  commanders: z.array(z.string()),
  cards: z.array(z.object({name: z.string(), qty: z.number().int().positive()})),
  /** Labels that somebody else gave the deck, which benchmarks compare with. */
  bracket: z.number().nullish(),
  crispi: z.number().nullish(),
});
type DeckList = z.infer<typeof listSchema>;

export interface FileDeck extends Omit<DeckList, 'commanders' | 'cards'> {
  lines: DeckLine[];
  /** Rows whose name is not in the card file. */
  unknown: {name: string; qty: number; isCommander: boolean}[];
}

function asList(value: unknown): DeckList {
  const {data, error} = listSchema.safeParse(value);
  if (error) throw new Error(`not a deck. ${z.prettifyError(error)}`);
  return data;
}

function resolveList({commanders, cards, ...labels}: DeckList, catalog: CardCatalog): FileDeck {
  const deck: FileDeck = {...labels, lines: [], unknown: []};
  const rows = [
    ...commanders.map(name => ({name, qty: 1, isCommander: true})),
    ...cards.map(row => ({...row, isCommander: false})),
  ];
  for (const row of rows) {
    const card = catalog.named(row.name);
    if (card) deck.lines.push({card, qty: row.qty, isCommander: row.isCommander});
    else deck.unknown.push(row);
  }
  return deck;
}

/** Reads JSON Lines of `{id, commanders: [name], cards: [{name, qty}]}`, plain or gzipped. */
export async function readDecks(path: string, catalog: CardCatalog): Promise<FileDeck[]> {
  const decks = [];
  for await (const list of readJsonLines(path, asList)) decks.push(resolveList(list, catalog));
  if (decks.length === 0) throw new Error(`${path} holds no decks.`);
  return decks;
}
