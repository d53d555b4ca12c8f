import type {Card} from '../../cards/card';
import {changeDetails, changeRows} from '../../decks/edits';
import type {Transaction} from '../../store/transaction';
import {cardKey} from '../ratings/cardKey';
import {ratingKey} from '../ratings/ratings';
import type {CutTarget} from './cuts';

/** Moves every copy of the cut cards to the maybe section, and sets the intent that `target` needs. */
export function lowerBracket(
  tx: Transaction,
  deckId: string,
  target: CutTarget,
  cuts: readonly Card[],
) {
  const keys = new Set(cuts.map(cardKey));
  changeRows(tx, deckId, rows =>
    rows.map(row => (keys.has(ratingKey(row.name)) ? {...row, section: 'maybe'} : row)),
  );
  changeDetails(tx, deckId, {intent: target === 1 ? 'casual' : 'normal'});
}
