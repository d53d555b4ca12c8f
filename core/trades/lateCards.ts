import type {Card} from '../cards/card';
import type {CardRef} from '../cards/cardRef';
import type {Transaction} from '../store/transaction';
import type {Trade} from './trade';
import {costOf, tradeValue} from './value';

/**
 * Gives values to the lines whose cards were unknown when the trade was last saved, and costs to the
 * copies that they brought. `cardFound` answers only for rows that have just been looked up.
 */
export function valueLateCards(
  tx: Transaction,
  trade: Trade,
  cardFound: (ref: CardRef) => Card | undefined,
): Trade {
  const valueOf = (row: CardRef & Parameters<typeof tradeValue>[1]) =>
    tradeValue(cardFound(row), row, trade.currency);
  for (const [id, copies] of Object.entries(trade.moved ?? {})) {
    const entry = tx.get('entries', id);
    if (copies < 0 || !entry || entry.cost !== undefined || valueOf(entry) === null) continue;
    tx.put('entries', {...entry, ...costOf(valueOf(entry), trade.currency)});
  }
  const items = trade.items.map(item => ({...item, unitValue: item.unitValue ?? valueOf(item)}));
  return {...trade, items};
}
