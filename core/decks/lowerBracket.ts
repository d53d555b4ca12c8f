import type {Card} from '../cards/card';
import type {Intent} from '../scoring/brackets/bracket';
import type {CutTarget} from '../scoring/brackets/cuts';
import {cardKey, ratingKey} from '../scoring/ratings/ratings';
import type {Transaction} from '../store/transaction';
import {changeDetails, changeRows} from './edits';

export const intentFor = (target: CutTarget, intent: Intent): Intent =>
  target === 1 || intent === 'casual' ? 'casual' : 'normal';

/** Moves every copy of the cut cards to the maybe section, and sets the intent that `target` needs. */
export function lowerBracket(
  tx: Transaction,
  deckId: string,
  target: CutTarget,
  cuts: readonly Card[],
) {
  const keys = new Set(cuts.map(cardKey));
  const {intent} = changeRows(tx, deckId, rows =>
    rows.map(row => (keys.has(ratingKey(row.name)) ? {...row, section: 'maybe'} : row)),
  );
  changeDetails(tx, deckId, {intent: intentFor(target, intent)});
}
