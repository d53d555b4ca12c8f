import {sumBy} from 'es-toolkit/math';
import {hasType, isLand} from '../cards/card';
import type {DeckLine} from './deck';

/** The last bar holds this mana value and everything above it. */
export const TOP_BAR = 7;

export interface CurveBar {
  count: number;
  creatures: number;
  lines: DeckLine[];
}

export interface Curve {
  /** One bar for each mana value from 0 to 7+. */
  bars: CurveBar[];
  /** The mean mana value of the non-land cards, or null if there are none. */
  average: number | null;
}

/** Counts each non-land card once, commanders included, at the mana value that the rules give it. */
export function curveOf(lines: readonly DeckLine[]): Curve {
  const spells = lines.filter(line => !isLand(line.card));
  const bars = Array.from({length: TOP_BAR + 1}, (): CurveBar => ({
    count: 0,
    creatures: 0,
    lines: [],
  }));
  for (const line of spells) {
    const bar = bars[Math.min(Math.floor(line.card.manaValue), TOP_BAR)] as CurveBar;
    bar.count += line.qty;
    if (hasType(line.card, 'Creature')) bar.creatures += line.qty;
    bar.lines.push(line);
  }
  const count = sumBy(bars, bar => bar.count);
  const total = sumBy(spells, line => line.qty * line.card.manaValue);
  return {bars, average: count > 0 ? total / count : null};
}
