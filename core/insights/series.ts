import {DAILY_FOR_DAYS, type PriceHistory} from '../api/catalogue';
import {daysBetween} from '../shared/days';

export interface Point {
  /** YYYY-MM-DD. */
  day: string;
  cents: number;
}

/** Older history has a day for each week of a month, and a month's last week takes its odd days. */
const LONGEST_WEEK_DAYS = 10;

/** The days on which one of the printings that were asked for had a price. */
export const priceSeries = ({days, cents}: PriceHistory, printing: number): Point[] =>
  days
    .map((day, at) => ({day, cents: cents[at]?.[printing] ?? 0}))
    .filter(point => point.cents > 0);

/** The points of the last `span` days, counted back from the latest. */
export function lastDays<P extends Point>(points: readonly P[], span: number): P[] {
  const latest = points[points.length - 1];
  return latest ? points.filter(({day}) => daysBetween(day, latest.day) <= span) : [];
}

/** The index of each point after which recorded days are missing. No line is drawn from it. */
export function gapsIn(points: readonly Point[]): number[] {
  const latest = points[points.length - 1]?.day ?? '';
  return points.flatMap(({day}, at) => {
    const next = points[at + 1];
    const usual = daysBetween(day, latest) <= DAILY_FOR_DAYS ? 1 : LONGEST_WEEK_DAYS;
    return next && daysBetween(day, next.day) > usual ? [at] : [];
  });
}

/** The index of the last of `days` that is at least `span` days before the latest, or -1. */
export function dayBefore(days: readonly string[], span: number): number {
  const latest = days[days.length - 1] ?? '';
  return days.filter(day => daysBetween(day, latest) >= span).length - 1;
}
