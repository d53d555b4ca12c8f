import type {Card} from '../cards/card';
import {cardFor, keepCard} from '../cards/cardCache';
import {type CardRef, refOf} from '../cards/cardRef';
import {nearestFinish} from '../cards/money';
import {canPair} from '../deckRules/commanders';
import {
  type Deck,
  type DeckCard,
  type DeckLine,
  deckNameSchema,
  linesOf,
  MAX_DECK_COPIES,
  MAX_DECK_NAME_LENGTH,
  MAX_DECK_ROWS,
  MAX_THEME_LENGTH,
  rowKey,
  type RowRef,
  type Section,
} from '../deckRules/deck';
import {copyLimit} from '../deckRules/warnings';
import {ratingKey} from '../scoring/ratings/ratings';
import {ratingsOf} from '../scoring/ratings/storedRatings';
import {scoreDeck} from '../scoring/scoreDeck';
import {newId} from '../shared/record';
import {Refusal} from '../shared/refusal';
import type {StoreReader, Transaction} from '../store/transaction';
import {takeApart} from './building';

export interface DeckAddition {
  /** A bare reference adds a row whose card is looked up later. */
  card: Card | CardRef;
  qty: number;
  section: Section;
  finish?: DeckCard['finish'];
}

export type DeckDetails = Pick<Deck, 'name' | 'theme' | 'intent'>;

export {rowKey, type RowRef};

export function requireDeck(reader: StoreReader, deckId: string): Deck {
  const deck = reader.get('decks', deckId);
  if (!deck) throw new Refusal('deckGone', 'The deck has been deleted.');
  return deck;
}

/** One row for each printing and section, in the order of first mention, without empty rows. */
function tidied(rows: readonly DeckCard[]): DeckCard[] {
  const merged = new Map<string, DeckCard>();
  for (const row of rows) {
    const qty = row.qty + (merged.get(rowKey(row))?.qty ?? 0);
    if (qty > MAX_DECK_COPIES) {
      const details = {name: row.name, limit: MAX_DECK_COPIES};
      throw new Refusal('tooManyCopies', `More than ${MAX_DECK_COPIES} of ${row.name}.`, details);
    }
    if (qty > 0) merged.set(rowKey(row), qty === row.qty ? row : {...row, qty});
  }
  if (merged.size > MAX_DECK_ROWS) {
    const message = `A deck holds at most ${MAX_DECK_ROWS} different cards.`;
    throw new Refusal('deckTooLarge', message, {limit: MAX_DECK_ROWS});
  }
  return [...merged.values()];
}

type StoredScores = Pick<Deck, 'crispi' | 'bracket' | 'saltTotal'>;

function scoresOf(tx: Transaction, {cards, intent}: Pick<Deck, 'cards' | 'intent'>): StoredScores {
  const lines = linesOf(cards, id => tx.get('cards', id));
  const {crispi, bracket, salt} = scoreDeck(lines, {intent, ratings: ratingsOf(tx)});
  return {crispi: crispi.score, bracket, saltTotal: salt.total};
}

/**
 * Brings a deck's stored scores in line with new card data or ratings. That is no edit, so it is
 * neither stamped nor sent, and cannot win over a real edit made on another device.
 */
export function rescoreDeck(tx: Transaction, deckId: string) {
  const deck = tx.get('decks', deckId);
  if (!deck) return;
  const scores = scoresOf(tx, deck);
  const keys = Object.keys(scores) as (keyof StoredScores)[];
  if (keys.some(key => scores[key] !== deck[key])) tx.set('decks', deckId, {...deck, ...scores});
}

/** Every edit ends here, so a stored deck is always within its limits and scored. */
export function putDeck(tx: Transaction, deck: Omit<Deck, 'updatedAt' | keyof StoredScores>): Deck {
  const name = deckNameSchema.safeParse(deck.name);
  if (!name.success) {
    const message = `A deck's name has 1 to ${MAX_DECK_NAME_LENGTH} characters.`;
    throw new Refusal('deckName', message, {limit: MAX_DECK_NAME_LENGTH});
  }
  if (deck.theme.length > MAX_THEME_LENGTH) {
    const message = `A theme has at most ${MAX_THEME_LENGTH} characters.`;
    throw new Refusal('deckTheme', message, {limit: MAX_THEME_LENGTH});
  }
  const tidy = {...deck, name: name.data, cards: tidied(deck.cards)};
  return tx.put('decks', {...tidy, ...scoresOf(tx, tidy)});
}

/** Replaces a deck's rows with what `change` makes of them. Rows that become equal are merged. */
export function changeRows(
  tx: Transaction,
  deckId: string,
  change: (rows: readonly DeckCard[]) => DeckCard[],
): Deck {
  const deck = requireDeck(tx, deckId);
  return putDeck(tx, {...deck, cards: change(deck.cards)});
}

function rowOf(tx: Transaction, {card, qty, section, finish}: DeckAddition): DeckCard {
  if ('fetchedAt' in card) keepCard(tx, card);
  return {...refOf(card), qty, section, ...(finish && {finish})};
}

export function startDeck(
  tx: Transaction,
  {name, theme = '', intent = 'normal'}: Partial<DeckDetails> & {name: string},
  additions: readonly DeckAddition[] = [],
): Deck {
  const cards = additions.map(addition => rowOf(tx, addition));
  const details = {name, theme, intent, format: 'commander' as const};
  return putDeck(tx, {id: newId(), ...details, cards, createdAt: tx.now});
}

export function copyDeck(tx: Transaction, deckId: string, name: string): Deck {
  const fitted = name.slice(0, MAX_DECK_NAME_LENGTH);
  return putDeck(tx, {...requireDeck(tx, deckId), id: newId(), name: fitted, createdAt: tx.now});
}

export const changeDetails = (tx: Transaction, deckId: string, details: Partial<DeckDetails>) =>
  putDeck(tx, {...requireDeck(tx, deckId), ...details});

const nameOf = ({name}: {name: string}) => ratingKey(name);
const namesSame = (a: {name: string}, b: {name: string}) => nameOf(a) === nameOf(b);

/** The rows less one copy of the card, in any printing, from a section. Null if none is there. */
function lessOne(rows: readonly DeckCard[], card: {name: string}, section: Section) {
  const found = rows.find(row => row.section === section && namesSame(row, card));
  return found ? rows.map(row => (row === found ? {...row, qty: row.qty - 1} : row)) : null;
}

/** The rows less as many copies in the maybe section as `entering` brings into the deck. */
function lessMaybe(rows: readonly DeckCard[], entering: readonly DeckCard[]): DeckCard[] {
  const owed = new Map<string, number>();
  for (const row of entering) owed.set(nameOf(row), row.qty + (owed.get(nameOf(row)) ?? 0));
  return rows.map(row => {
    const taken = row.section === 'maybe' ? Math.min(owed.get(nameOf(row)) ?? 0, row.qty) : 0;
    if (taken === 0) return row;
    owed.set(nameOf(row), (owed.get(nameOf(row)) ?? 0) - taken);
    return {...row, qty: row.qty - taken};
  });
}

/**
 * Adds cards without doubling one that only changes place. A list that names the deck's commander
 * again gives that row its printing, and a copy that enters the deck leaves the maybe section.
 */
export function addToDeck(tx: Transaction, deckId: string, additions: readonly DeckAddition[]) {
  return changeRows(tx, deckId, rows => {
    const incoming = additions.map(addition => rowOf(tx, addition));
    const played = incoming.filter(row => row.section !== 'maybe');
    const seated = rows.filter(row => row.section === 'commander');
    const listed = incoming.filter(row => row.section === 'commander');
    // The list's commanders are seated unless the deck has chosen another.
    const isSameLead = seated.every(seat => listed.some(row => namesSame(row, seat)));
    if (!isSameLead) for (const row of listed) row.section = 'main';

    const kept = rows.map(row => {
      const again = row.section === 'commander' && played.find(other => namesSame(other, row));
      if (!again) return row;
      const card = cardFor(tx, again);
      // A few legends may be played in any number, and then only a list's commander repeats it.
      if (card && copyLimit(card) > 1 && !listed.includes(again)) return row;
      again.qty--;
      return card ? {...again, qty: row.qty, section: row.section} : row;
    });
    return [...lessMaybe(kept, played), ...incoming];
  });
}

function changeRow(tx: Transaction, deckId: string, ref: RowRef, to: (row: DeckCard) => DeckCard) {
  const key = rowKey(ref);
  return changeRows(tx, deckId, rows => rows.map(row => (rowKey(row) === key ? to(row) : row)));
}

/** Takes `qty` copies from a row, or by default all of them. */
export const takeFromDeck = (tx: Transaction, deckId: string, ref: RowRef, qty = Infinity) =>
  changeRow(tx, deckId, ref, row => ({...row, qty: Math.max(row.qty - qty, 0)}));

export const moveToSection = (tx: Transaction, deckId: string, ref: RowRef, section: Section) =>
  changeRow(tx, deckId, ref, row => ({...row, section}));

/** Also mends an unresolved row, which keeps its count and its section. */
export const changePrinting = (
  tx: Transaction,
  deckId: string,
  ref: RowRef,
  card: Card,
  finish = ref.finish && nearestFinish(card, ref.finish),
) => changeRow(tx, deckId, ref, row => rowOf(tx, {...row, card, finish}));

/** Cuts one card from the main deck and adds another. It refuses whole if the cut card has left. */
export function swapInDeck(
  tx: Transaction,
  deckId: string,
  {add, cut}: {add?: Card | CardRef | null; cut?: {name: string} | null},
): Deck {
  return changeRows(tx, deckId, rows => {
    const kept = cut ? lessOne(rows, cut, 'main') : [...rows];
    if (!kept) {
      const name = cut?.name ?? '';
      throw new Refusal('notInDeck', `${name} is no longer in the deck.`, {name});
    }
    if (!add) return kept;
    return [
      ...(lessOne(kept, add, 'maybe') ?? kept),
      rowOf(tx, {card: add, qty: 1, section: 'main'}),
    ];
  });
}

export type CommanderSlot = 'commander' | 'partner';

/**
 * Puts a card in a commander slot, taking it from the rest of the deck if it is there. Whoever it
 * displaces, and a partner who cannot stay beside a new commander, move to the maybe section.
 */
export function appointCommander(tx: Transaction, deckId: string, card: Card, slot: CommanderSlot) {
  keepCard(tx, card);
  return changeRows(tx, deckId, rows => withCommander(tx, rows, card, slot));
}

/** The deck as `appointCommander` would leave it. */
export const linesWithCommander = (
  reader: StoreReader,
  deck: Deck,
  card: Card,
  slot: CommanderSlot,
): DeckLine[] =>
  linesOf(withCommander(reader, deck.cards, card, slot), id =>
    id === card.scryfallId ? card : reader.get('cards', id),
  );

function withCommander(
  reader: StoreReader,
  rows: readonly DeckCard[],
  card: Card,
  slot: CommanderSlot,
) {
  const seated = rows.filter(row => row.section === 'commander');
  const leaders = seated.filter(row => !namesSame(row, card));
  const pairsWithCard = (row: DeckCard) => {
    const other = cardFor(reader, row);
    return other !== undefined && canPair(card, other);
  };
  // The last one seated is the partner, unless a lone commander is being replaced.
  const partner = seated.length > 1 ? leaders.slice(-1).find(pairsWithCard) : undefined;
  const staying = slot === 'partner' ? leaders[0] : partner;
  const finish = rows.find(row => row.scryfallId === card.scryfallId)?.finish;
  const appointed: DeckCard = {
    ...refOf(card),
    qty: 1,
    section: 'commander',
    ...(finish && {finish}),
  };
  const pair = !staying
    ? [appointed]
    : slot === 'partner'
      ? [staying, appointed]
      : [appointed, staying];
  const rest = rows.filter(row => row.section !== 'commander');
  const displaced = leaders.filter(row => row !== staying);
  return [
    ...pair,
    ...(lessOne(rest, card, 'main') ?? lessOne(rest, card, 'maybe') ?? rest),
    ...displaced.map((row): DeckCard => ({...row, section: 'maybe'})),
  ].filter(row => row.qty > 0);
}

export function discardDeck(tx: Transaction, deckId: string) {
  takeApart(tx, deckId);
  tx.remove('decks', deckId);
}
