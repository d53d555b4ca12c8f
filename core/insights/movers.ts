import type {PriceHistory} from '../api/catalogue';
import type {Finish} from '../cards/card';
import {dayBefore} from './series';
import type {Stock} from './stock';

export const MOVER_SPANS = [1, 7, 30] as const;

export interface Mover {
  scryfallId: string;
  finish: Finish;
  copies: number;
  /** Cents for one copy. */
  before: number;
  now: number;
  /** The change over all the copies. */
  cents: number;
}

export interface Movers {
  /** The days that are compared. They are further apart than was asked if a day is missing. */
  from: string;
  to: string;
  /** Largest first. */
  risers: Mover[];
  fallers: Mover[];
}

/**
 * The held printings whose prices changed the collection's value most over `span` days. One that
 * lacks a price on either day has not moved. Undefined if the history is too short.
 */
export function moversOf(
  {printings, held}: Stock,
  {days, cents}: PriceHistory,
  span: number,
  limit: number,
): Movers | undefined {
  const start = dayBefore(days, span);
  if (start < 0) return undefined;
  const [earlier, latest] = [cents[start]!, cents[days.length - 1]!];

  function largest(sign: 1 | -1) {
    const top: Mover[] = [];
    let least = 0;
    for (let at = 0; at < held.length; at++) {
      const size = sign * held[at]! * (latest[at]! - earlier[at]!);
      if (size <= least || !latest[at] || !earlier[at]) continue;
      const [scryfallId, finish] = printings[at]!;
      const prices = {before: earlier[at]!, now: latest[at]!, cents: sign * size};
      top.push({scryfallId, finish, copies: held[at]!, ...prices});
      top.sort((a, b) => sign * (b.cents - a.cents)).splice(limit);
      least = sign * (top[limit - 1]?.cents ?? 0);
    }
    return top;
  }
  return {from: days[start]!, to: days[days.length - 1]!, risers: largest(1), fallers: largest(-1)};
}
