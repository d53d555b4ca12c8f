import type {Currency} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {type Deck, linesOf, sizeOf} from '../deckRules/deck';
import {isUnfinished, unresolvedIn, warningsOf} from '../deckRules/warnings';
import {isLowerBound} from '../scoring/brackets/bracket';
import type {StoreReader} from '../store/transaction';
import {billOf} from './ownership';

/** What a list of decks shows beside the scores that each deck already stores. */
export function summaryOf(reader: StoreReader, deck: Deck, currency: Currency) {
  const played = deck.cards
    .filter(row => row.section !== 'maybe')
    .map(row => ({row, card: cardFor(reader, row)}));
  const leaders = deck.cards.filter(row => row.section === 'commander');
  const commanders = leaders.flatMap(row => cardFor(reader, row) ?? []);
  const unresolved = unresolvedIn(played);
  const warnings = warningsOf(
    linesOf(deck.cards, id => reader.get('cards', id)),
    unresolved,
  );
  return {
    faults: warnings.filter(warning => !isUnfinished(warning)).length,
    isAtLeast: isLowerBound(deck.bracket, unresolved.length > 0),
    size: sizeOf(deck),
    leaders,
    commanders,
    cents: billOf(played, currency).cents,
  };
}
