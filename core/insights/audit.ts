import {type Card, isBasicLand} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {refKey, refOf} from '../cards/cardRef';
import {frontName} from '../cards/names';
import type {Copies} from '../collection/edits';
import {deckHolding} from '../collection/place';
import type {Stack} from '../collection/stack';
import {type Deck, type DeckCard, type DeckItem, linesOf, rowKey} from '../deckRules/deck';
import {type Portion, pullCopies, putBack, stacksHeldBy} from '../decks/building';
import {addToDeck, changeRows, requireDeck} from '../decks/edits';
import {copiesInDeck, ownedByName} from '../decks/ownership';
import {pullListOf} from '../decks/pullList';
import {ratingsOf} from '../scoring/ratings/storedRatings';
import {type DeckScore, scoreDeck} from '../scoring/scoreDeck';
import {groupBy} from '../shared/collections';
import type {StoreReader, Transaction} from '../store/transaction';

export interface AuditOptions {
  /** Basic lands are taken to be as the list has them, scanned or not. */
  skipsBasics: boolean;
}

/** How the cards that were scanned differ from a deck's list. Any printing stands for a card. */
export interface Audit {
  /** Rows of the main deck, each with the number that was not scanned. */
  missing: DeckItem[];
  /** Commanders that were not scanned. They are often kept apart, so they stay on the list. */
  missingCommanders: DeckItem[];
  extra: DeckItem[];
  /** The list's rows, less what is missing. */
  kept: DeckCard[];
}

const cardIn = ({card}: Copies) => ('fetchedAt' in card ? card : undefined);

const isBasic = ({card}: DeckItem) => card !== undefined && isBasicLand(card);

function itemsOf(scanned: readonly Copies[]): DeckItem[] {
  const items = new Map<string, DeckItem>();
  for (const copies of scanned) {
    const {finish, quantity} = copies;
    const row: DeckCard = {...refOf(copies.card), qty: quantity, section: 'main', finish};
    row.qty += items.get(rowKey(row))?.row.qty ?? 0;
    items.set(rowKey(row), {row, card: cardIn(copies)});
  }
  return [...items.values()];
}

export const hasBasics = (scanned: readonly Copies[]) => itemsOf(scanned).some(isBasic);

export function auditDeck(
  reader: StoreReader,
  deck: Deck,
  scanned: readonly Copies[],
  {skipsBasics}: AuditOptions,
): Audit {
  const isCounted = (item: DeckItem) => !(skipsBasics && isBasic(item));
  const found = itemsOf(scanned).filter(isCounted);
  const foundByName = groupBy(found, ({row}) => frontName(row.name));
  const listed = deck.cards.map(row => ({row: {...row}, card: cardFor(reader, row)}));
  const sought = listed.filter(item => item.row.section !== 'maybe' && isCounted(item));
  // Equal printings pair up first, so that what is left over names the right ones.
  for (const isExact of [true, false]) {
    for (const {row} of sought) {
      for (const {row: copy} of foundByName.get(frontName(row.name)) ?? []) {
        const count = isExact && refKey(copy) !== refKey(row) ? 0 : Math.min(row.qty, copy.qty);
        row.qty -= count;
        copy.qty -= count;
      }
    }
  }
  const unseen = sought.filter(({row}) => row.qty > 0);
  const missing = unseen.filter(({row}) => row.section === 'main');
  const lacking = new Map(missing.map(({row}) => [rowKey(row), row.qty]));
  return {
    missing,
    missingCommanders: unseen.filter(({row}) => row.section === 'commander'),
    extra: found.filter(({row}) => row.qty > 0),
    kept: deck.cards
      .map(row => ({...row, qty: row.qty - (lacking.get(rowKey(row)) ?? 0)}))
      .filter(row => row.qty > 0),
  };
}

/** The scores of the cards that are really there. */
export function scoreAudit(reader: StoreReader, deck: Deck, {kept, extra}: Audit): DeckScore {
  const scanned = new Map<string | null, Card | undefined>(
    extra.map(({row, card}) => [row.scryfallId, card]),
  );
  const rows = [...kept, ...extra.map(({row}) => row)].filter(row => row.section !== 'maybe');
  const lines = linesOf(rows, id => scanned.get(id) ?? reader.get('cards', id));
  const hasUnresolved = lines.length < rows.length;
  return scoreDeck(lines, {intent: deck.intent, ratings: ratingsOf(reader), hasUnresolved});
}

/** Where to look for a card that `deck` lacks, by name. */
export function leadsFor(
  reader: StoreReader,
  {stacks, decks}: {stacks: readonly Stack[]; decks: readonly Deck[]},
  deck: Deck,
  card: {name: string},
) {
  const copies = ownedByName(stacks).get(frontName(card.name)) ?? [];
  const holders = new Set(copies.map(stack => deckHolding(reader, stack)?.id));
  const others = decks.filter(({id}) => id !== deck.id);
  const free = copies.filter(stack => !deckHolding(reader, stack));
  return {
    heldIn: others.filter(({id}) => holders.has(id)).map(({name}) => name),
    listedIn: others
      .filter(other => !holders.has(other.id) && copiesInDeck(other, card) > 0)
      .map(({name}) => name),
    /** Of the free copies. One may be empty. */
    locations: [...new Set(free.map(({location}) => location))],
  };
}

/** Makes the list say what was scanned. A built deck's copies follow, since the cards have moved. */
export function applyAudit(
  tx: Transaction,
  stacks: readonly Stack[],
  deckId: string,
  scanned: readonly Copies[],
  options: AuditOptions,
) {
  const {kept, missing, extra} = auditDeck(tx, requireDeck(tx, deckId), scanned, options);
  if (missing.length + extra.length === 0) return;
  changeRows(tx, deckId, () => kept);
  const additions = extra.map(({row, card}) => ({...row, card: card ?? row}));
  const deck = addToDeck(tx, deckId, additions);
  if (stacksHeldBy(stacks, deckId).length === 0) return;

  const among = (items: DeckItem[]) => {
    const names = new Set(items.map(({row}) => frontName(row.name)));
    return ({stack}: Portion) => names.has(frontName(stack.name));
  };
  const {toPull, inOtherDecks, toPutBack} = pullListOf(tx, stacks, deck);
  pullCopies(tx, deck, [...toPull, ...inOtherDecks].filter(among(extra)));
  putBack(tx, toPutBack.filter(among(missing)));
}
