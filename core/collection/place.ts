import type {StoreReader} from '../store/transaction';
import {type Labels, MAX_LOCATION_LENGTH} from './entry';

type Placed = Pick<Labels, 'heldBy' | 'location'>;

/**
 * The built deck that some copies are in. They are free if there is none, which is also so when
 * one device deleted the deck while another was building it.
 */
export const deckHolding = (reader: StoreReader, {heldBy}: Placed) =>
  heldBy ? reader.get('decks', heldBy) : undefined;

/** Where to find some copies: their deck's name, or else their location, which may be empty. */
export const placeOf = (reader: StoreReader, copies: Placed) =>
  deckHolding(reader, copies)?.name ?? copies.location;

export const DECK_PREFIX = 'Deck: ';

/** The location that a file gives some copies, which for a deck's is "Deck: Elves (from Box 2)". */
export function writtenLocation(reader: StoreReader, copies: Placed): string {
  const deck = deckHolding(reader, copies);
  if (!deck) return copies.location;
  const from = copies.location && ` (from ${copies.location})`;
  return `${DECK_PREFIX}${deck.name}${from}`.slice(0, MAX_LOCATION_LENGTH).trim();
}

/** At most `length` characters. Most are kept from the end, which says which box or page. */
export function shortPlace(place: string, length: number): string {
  if (place.length <= length) return place;
  const letters = [...place];
  const head = Math.floor(length / 4);
  const tail = letters.slice(head + 1 - length).join('');
  return `${letters.slice(0, head).join('').trim()}…${tail.trim()}`;
}
