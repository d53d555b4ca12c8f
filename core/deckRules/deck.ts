import {sumBy} from 'es-toolkit/math';
import {z} from 'zod';
import {type Card, FINISHES} from '../cards/card';
import {type CardRef, cardRefSchema, refKey} from '../cards/cardRef';
import {instantSchema, recordSchema} from '../shared/record';
import type {TableRules} from '../store/tables';

export const COMMANDER_DECK_CARDS = 100;
export const OPENING_HAND = 7;
export const MAX_DECK_COPIES = 999;
export const MAX_DECK_ROWS = 1_000;
export const MAX_DECK_NAME_LENGTH = 60;
export const MAX_THEME_LENGTH = 500;

export const SECTIONS = ['commander', 'main', 'maybe'] as const;
export type Section = (typeof SECTIONS)[number];

export const deckCardSchema = cardRefSchema.extend({
  qty: z.number().int().min(1).max(MAX_DECK_COPIES),
  section: z.enum(SECTIONS),
  /** Absent when nobody chose one. */
  finish: z.enum(FINISHES).optional(),
});
export type DeckCard = z.infer<typeof deckCardSchema>;

/** Names one row of a deck. */
export type RowRef = CardRef & {section: Section; finish?: DeckCard['finish']};

/** Equal for rows that are one. It names the row's stamp, so it is part of the stored format. */
export const rowKey = (row: RowRef) =>
  `${row.section}/${refKey(row)}${row.finish && row.finish !== 'plain' ? `/${row.finish}` : ''}`;

export const deckNameSchema = z.string().trim().min(1).max(MAX_DECK_NAME_LENGTH);

export const deckSchema = recordSchema.extend({
  name: deckNameSchema,
  format: z.literal('commander'),
  theme: z.string().max(MAX_THEME_LENGTH),
  /** What only the owner can say: `casual` makes bracket 2 a 1, and `cedh` sets bracket 5. */
  intent: z.enum(['normal', 'casual', 'cedh']),
  /** The commander, then the partner, are the rows of the `commander` section. */
  cards: z.array(deckCardSchema).max(MAX_DECK_ROWS),
  /** Scores as of the last edit or card refresh, so that lists need not work them out. */
  crispi: z.number().min(0).max(10),
  bracket: z.number().int().min(1).max(5),
  saltTotal: z.number().min(0),
  createdAt: instantSchema,
});
export type Deck = z.infer<typeof deckSchema>;

/** Each field and each row is merged by itself. Scores are worked out again instead. */
export const DECK_RULES: TableRules<Deck> = {
  lists: {cards: {keyOf: rowKey}},
  derived: ['crispi', 'bracket', 'saltTotal'],
};

/** A row with its card, which is absent while the row is unresolved. */
export interface DeckItem {
  row: DeckCard;
  card: Card | undefined;
}

/** What rules and scores work on: a deck's resolved cards, without the maybe section. */
export interface DeckLine {
  card: Card;
  qty: number;
  isCommander: boolean;
}

export function linesOf(
  rows: readonly DeckCard[],
  cardOf: (scryfallId: string) => Card | undefined,
): DeckLine[] {
  return rows.flatMap(({scryfallId, qty, section}) => {
    const card = scryfallId && section !== 'maybe' ? cardOf(scryfallId) : undefined;
    return card ? [{card, qty, isCommander: section === 'commander'}] : [];
  });
}

/** The x of x/100: every copy outside the maybe section, resolved or not. */
export const sizeOf = (deck: Pick<Deck, 'cards'>) =>
  sumBy(deck.cards, row => (row.section === 'maybe' ? 0 : row.qty));

declare module '../store/tables' {
  interface SyncedTables {
    decks: Deck;
  }
}
