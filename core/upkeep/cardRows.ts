import type {Card} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, refKey, refOf} from '../cards/cardRef';
import {nearestFinish} from '../cards/money';
import {changeRows} from '../decks/edits';
import type {LocalStore} from '../store/localStore';
import type {Tables} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {valueLateCards} from '../trades/lateCards';

/** The small tables come first, so that a new device has their cards soon. */
export const TABLES_WITH_CARDS = ['decks', 'trades', 'wishes', 'entries'] as const;

type RecordWithCards = Tables[(typeof TABLES_WITH_CARDS)[number]];

export const rowsIn = (record: RecordWithCards): readonly CardRef[] =>
  'items' in record ? record.items : 'cards' in record ? record.cards : [record];

/** The ids that records name, past trades included. */
export function cardIdsIn(
  store: LocalStore,
  tables: readonly (typeof TABLES_WITH_CARDS)[number][] = TABLES_WITH_CARDS,
): Set<string> {
  const ids = new Set<string>();
  for (const table of tables) {
    for (const record of store.all(table).values()) {
      for (const {scryfallId} of rowsIn(record)) if (scryfallId) ids.add(scryfallId);
    }
  }
  return ids;
}

export function dropUnusedCards(tx: Transaction, store: LocalStore) {
  const used = cardIdsIn(store);
  for (const id of store.all('cards').keys()) if (!used.has(id)) tx.remove('cards', id);
}

/** Each card that the user's records name, by `refKey`. */
export function namedCards(store: LocalStore): Map<string, CardRef> {
  const refs = new Map<string, CardRef>();
  for (const table of TABLES_WITH_CARDS) {
    for (const record of store.all(table).values()) {
      for (const ref of rowsIn(record)) refs.set(refKey(ref), ref);
    }
  }
  return refs;
}

/** Points every row whose `refKey` is in `found` at its card. No row is dropped. */
export function repointRows(tx: Transaction, store: LocalStore, found: Map<string, Card>) {
  const isFound = (ref: CardRef) => found.has(refKey(ref));
  function repointed<Row extends CardRef>(row: Row): Row {
    const card = found.get(refKey(row));
    if (!card) return row;
    // "Plain" is also what a row says when nobody chose, and some printings exist only in foil.
    const finish = 'finish' in row &&
      row.finish === 'plain' && {finish: nearestFinish(card, 'plain')};
    return {...row, ...refOf(card), ...finish};
  }

  for (const card of found.values()) keepCard(tx, card);
  tx.asUpkeep(() => {
    for (const trade of store.all('trades').values()) {
      if (!trade.items.some(isFound)) continue;
      const valued = valueLateCards(tx, trade, ref => found.get(refKey(ref)));
      tx.put('trades', {...valued, items: valued.items.map(repointed)});
    }
    for (const entry of store.all('entries').values()) {
      if (isFound(entry)) tx.put('entries', repointed(tx.get('entries', entry.id) ?? entry));
    }
    for (const wish of store.all('wishes').values()) {
      if (isFound(wish)) tx.put('wishes', repointed(wish));
    }
    for (const deck of store.all('decks').values()) {
      if (deck.cards.some(isFound)) changeRows(tx, deck.id, rows => rows.map(repointed));
    }
  });
}
