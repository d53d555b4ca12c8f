import type {Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {type Deck, sizeOf} from '../deckRules/deck';
import type {StoreReader} from '../store/transaction';
import {billOf} from './ownership';

/** What a list of decks shows beside the scores that each deck already stores. */
export function summaryOf(reader: StoreReader, deck: Deck, currency: Currency) {
  const played = deck.cards
    .filter(row => row.section !== 'maybe')
    .map(row => ({row, card: cardFor(reader, row)}));
  const leaders = deck.cards.filter(row => row.section === 'commander');
  const commanders = leaders.flatMap(row => cardFor(reader, row) ?? []);
  return {
    size: sizeOf(deck),
    leaders,
    commanders,
    cents: billOf(played, currency).cents,
  };
}
