import {COLORS, type Currency} from '../../cards/card';
import {commandersOf, deckIdentity} from '../../deckRules/commanders';
import type {DeckLine} from '../../deckRules/deck';
import type {DeckList} from '../request';
import {type CardPool, lowestPrice, type PoolCard} from './cardPool';
import type {DeckContext} from './ranking';
import type {ParsedTheme} from './theme';

export interface PricedLine extends DeckLine {
  entry: PoolCard;
  /** For one copy. */
  cents: number;
}

/** The rows of a user's deck that are in the pool, and those that are not. */
export function resolveDeck(
  pool: CardPool,
  deck: DeckList | undefined,
  currency: Currency = 'usd',
) {
  const lines: PricedLine[] = [];
  const unknown: DeckList['cards'] = [];
  for (const row of deck?.cards ?? []) {
    const entry = pool.named(row.name);
    if (entry) {
      const cents = row.cents ?? lowestPrice(entry, currency) ?? 0;
      lines.push({entry, card: entry.card, qty: row.qty, isCommander: row.isCommander, cents});
    } else {
      unknown.push(row);
    }
  }
  return {lines, unknown};
}

/** Without a commander, any colour will do. */
export const contextOf = (lines: readonly DeckLine[], theme: ParsedTheme): DeckContext => ({
  commanders: commandersOf(lines),
  colors: deckIdentity(lines)?.colors ?? COLORS,
  theme,
  deck: lines.filter(line => !line.isCommander).map(line => line.card),
});
