import {sumBy} from 'es-toolkit/math';
import type {Card} from '../cards/card';
import {COMMANDER_DECK_CARDS, type DeckLine} from '../deckRules/deck';
import {type CardWorth, worthIn} from './cardWorth';
import {allCombos, type Combo} from './combos/findCombos';
import {byAxis} from './crispiWeight';
import {AXES, type Axis, type Job} from './jobs';
import {NO_RATINGS, type Ratings} from './ratings/ratings';

export interface AxisScore {
  /** 0 to 10, to 0.1. */
  score: number;
  /** The cards that earn the score, strongest first, and for what. `points` counts every copy. */
  cards: {card: Card; job: Job; points: number}[];
}

export interface Crispi {
  /** 0 to 10, to 0.1. It lies between the weakest and the strongest axis. */
  score: number;
  /** Before rounding, for comparing two versions of a deck. */
  exact: number;
  axes: Record<Axis, AxisScore>;
  /** Of each line, in order. */
  worths: CardWorth[];
  /** False while the deck has too few cards for the score to mean much. */
  isComplete: boolean;
}

export const CARDS_TO_JUDGE = 80;

/** A commander is there in every game, where another card has to be drawn. */
const COMMANDER_COPIES = 2;

const toTenth = (value: number) => Math.round(value * 10) / 10;

/** A typical precon's 100 points score 4.4. Each doubling adds about 1.5, up to 10. */
const scale = (points: number) => Math.min(10, 2.3 * Math.log(1 + points / 17));

export function crispiOf(
  lines: readonly DeckLine[],
  combos: readonly Combo[] = allCombos(lines, NO_RATINGS),
): Crispi {
  const size = sumBy(lines, line => line.qty);
  // Extra cards dilute a deck. Missing ones simply earn nothing.
  const normalised = (points: number) =>
    scale((points * COMMANDER_DECK_CARDS) / Math.max(size, COMMANDER_DECK_CARDS));
  const weigh = worthIn(lines, combos);
  const earners = byAxis((): AxisScore['cards'] => []);
  const worths = lines.map(({card, qty, isCommander}) => {
    const worth = weigh(card);
    const copies = qty * (isCommander ? COMMANDER_COPIES : 1);
    for (const {job, axis, points} of worth.jobs) {
      const last = earners[axis].at(-1);
      if (last?.card === card) last.points += copies * points;
      else if (points > 0) earners[axis].push({card, job, points: copies * points});
    }
    return worth;
  });
  const points = byAxis(axis => sumBy(earners[axis], earner => earner.points));
  const exact = normalised(sumBy(AXES, axis => points[axis]));
  return {
    score: toTenth(exact),
    exact,
    axes: byAxis(axis => ({
      // An axis scores what the deck would if every axis were as strong.
      score: toTenth(normalised(AXES.length * points[axis])),
      cards: earners[axis].sort((a, b) => b.points - a.points),
    })),
    worths,
    isComplete: size >= CARDS_TO_JUDGE,
  };
}

const crispiWith = (lines: readonly DeckLine[], card: Card, ratings: Ratings) => {
  const grown = [...lines, {card, qty: 1, isCommander: false}];
  return crispiOf(grown, allCombos(grown, ratings));
};

/** How far one more copy of `card` would move the score, which is now `exact`. Show it to 0.01. */
export const crispiChange = (
  lines: readonly DeckLine[],
  card: Card,
  ratings = NO_RATINGS,
  exact = crispiOf(lines, allCombos(lines, ratings)).exact,
) => crispiWith(lines, card, ratings).exact - exact;

/** A card's worth in a deck that holds it, or would. */
export function worthOf(lines: readonly DeckLine[], card: Card): CardWorth {
  const held = lines.some(line => line.card === card)
    ? lines
    : [...lines, {card, qty: 1, isCommander: false}];
  return worthIn(held, allCombos(held, NO_RATINGS))(card);
}
