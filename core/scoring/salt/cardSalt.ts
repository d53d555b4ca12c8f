import {type Card, isBasicLand} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {cardKey, MAX_SALT, NO_RATINGS, type Ratings} from '../ratings/ratings';
import {hasRole} from '../roles';
import {saltFeatures} from './features';
import {NOTORIOUS} from './notorious';
import {type Annoyance, TRAITS, traitsOf} from './traits';
import weights from './weights.json';

const WEIGHTS: Record<string, number> = weights;

export interface CardSalt {
  /** 0 to 4, in hundredths. */
  salt: number;
  /** True when it comes from a survey that the operator loaded, false when it is our estimate. */
  isSurveyed: boolean;
}

export const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** What the model makes of a card's text, price and popularity, before any correction. */
export function modelledSalt(card: Card): number {
  const features = saltFeatures(card);
  let sum = 0;
  for (const name in features) {
    const value = features[name];
    if (value) sum += value * (WEIGHTS[name] ?? 0);
  }
  return toHundredths(Math.min(MAX_SALT, Math.max(0, sum)));
}

const estimatedSalt = perCard(card => NOTORIOUS.get(cardKey(card))?.salt ?? modelledSalt(card));

export function saltOf(card: Card, ratings: Ratings = NO_RATINGS): CardSalt {
  if (isBasicLand(card)) return {salt: 0, isSurveyed: false};
  const surveyed = ratings.salt.get(cardKey(card));
  return {salt: surveyed ?? estimatedSalt(card), isSurveyed: surveyed !== undefined};
}

/** The main reason why a card annoys, if its text or its reputation gives one. */
export function annoyanceOf(card: Card): Annoyance | undefined {
  const [byText] = traitsOf(card).flatMap(trait => TRAITS[trait].annoyance ?? []);
  const byRole = hasRole(card, 'sweeper') ? 'sweeper' : undefined;
  return NOTORIOUS.get(cardKey(card))?.annoyance ?? byText ?? byRole;
}
