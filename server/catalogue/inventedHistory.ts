import {DAY_MS, dayOf, daysBetween} from '@deckbuilder/core/shared/days';
import {range} from 'es-toolkit/math';
import {type PricedDay, thinned} from './priceHistory';

const DAYS = 365;

/** For `--demo` alone: a past year in which each card's price drifts and wavers towards today's. */
export function inventedHistory(now: number): PricedDay[] {
  const days = range(DAYS, 0, -1).map(age => dayOf(now - age * DAY_MS));
  return thinned(days, dayOf(now)).map(day => {
    const age = daysBetween(day, dayOf(now));
    return {
      day,
      factor({scryfallId}) {
        const share = (at: number) => parseInt(scryfallId.slice(at, at + 2), 16) / 255;
        const drift = ((share(1) - 0.6) * age) / DAYS;
        const swing = (share(3) - 0.5) * Math.sin(age / (5 + 20 * share(5)));
        return Math.exp(drift + swing / 2);
      },
    };
  });
}
