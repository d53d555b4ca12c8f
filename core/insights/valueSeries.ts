import {sumBy} from 'es-toolkit/math';
import type {PriceHistory} from '../api/catalogue';
import {DAY_MS} from '../shared/days';
import type {Point} from './series';
import type {Stock} from './stock';

/** Why a value changed, in cents. The parts add up to the whole change. */
export interface Causes {
  /** Of the copies that were held throughout. */
  prices: number;
  /** At their prices on arrival. */
  added: number;
  /** At their last prices. It is 0 or less. */
  removed: number;
  /** Copies that got a price or lost theirs, which is neither a rise nor a fall. */
  listings: number;
}
export const CAUSES = ['prices', 'added', 'removed', 'listings'] as const;

/** A day's value, and the causes of its change from the point before. */
export type ValuePoint = Point & Causes;

// These loops run a million times with no JIT, so they are as plain as can be.
function worthOf(copies: number[], prices: number[]): number {
  let cents = 0;
  for (let at = copies.length - 1; at >= 0; at--) cents += copies[at]! * prices[at]!;
  return cents;
}

/** What the copies that have no price in `lacking` are worth at `prices`. */
function worthOfUnpriced(copies: number[], lacking: number[], prices: number[]): number {
  let cents = 0;
  for (let at = lacking.indexOf(0); at >= 0; at = lacking.indexOf(0, at + 1))
    cents += copies[at]! * prices[at]!;
  return cents;
}

/** The copies held on the first day, and each later day's net change. The last takes all since. */
function changesByDay({held, movements}: Stock, days: string[]) {
  const numbers = days.map(day => Date.parse(day) / DAY_MS);
  const first = numbers[0] ?? Infinity;
  const changes = days.map(() => new Map<number, number>());
  const onOrAfter: Map<number, number>[] = [];
  numbers.forEach((day, at) => {
    while (first + onOrAfter.length <= day) onOrAfter.push(changes[at]!);
  });
  const copies = [...held];
  if (days.length < 2) return {copies, changes};
  movements.forEach(({printing, copies: moved, day}) => {
    if (day <= first) return;
    const change = onOrAfter[day - first] ?? changes[days.length - 1]!;
    change.set(printing, (change.get(printing) ?? 0) + moved);
    copies[printing]! -= moved;
  });
  return {copies, changes};
}

/** The value of what was held on each recorded day. `history` is of the stock's printings. */
export function valueSeries(stock: Stock, {days, cents}: PriceHistory): ValuePoint[] {
  const {copies, changes} = changesByDay(stock, days);
  let last: number | undefined;
  return days.map((day, at) => {
    const [now, before = now] = [cents[at]!, cents[at - 1]];
    let [added, removed] = [0, 0];
    changes[at]!.forEach((change, printing) => {
      if (change >= 0) return;
      copies[printing]! += change;
      removed += change * before[printing]!;
    });
    const listings = worthOfUnpriced(copies, before, now) - worthOfUnpriced(copies, now, before);
    changes[at]!.forEach((change, printing) => {
      if (change <= 0) return;
      copies[printing]! += change;
      added += change * now[printing]!;
    });
    const worth = worthOf(copies, now);
    const prices = worth - (last ?? worth) - added - removed - listings;
    last = worth;
    return {day, cents: worth, prices, added, removed, listings};
  });
}

/** Today's cards as if they had always been held, so that only prices change their value. */
export const unchanging = (stock: Stock): Stock => ({...stock, movements: []});

/** Why the value changed between the first and the last of some points. */
export function causesOf(points: readonly ValuePoint[]): Causes {
  const total = (cause: keyof Causes) => sumBy(points.slice(1), point => point[cause]);
  return {
    prices: total('prices'),
    added: total('added'),
    removed: total('removed'),
    listings: total('listings'),
  };
}
