import type {Card} from '../cards/card';
import {COMMANDER_DECK_CARDS, type DeckLine} from '../decks/deck';
import {sumOf} from '../shared/collections';
import {AXES, type Axis, crispiPartsOf} from './crispiWeight';

export interface AxisScore {
  /** 0 to 10, to 0.1. */
  score: number;
  /** The cards that earn the score, strongest first. `points` counts every copy. */
  cards: {card: Card; points: number}[];
}

export interface Crispi {
  /** 0 to 10, to 0.1: the mean of the axes. */
  score: number;
  axes: Record<Axis, AxisScore>;
  /** False while the deck has too few cards for the score to mean much. */
  isComplete: boolean;
}

export const CARDS_TO_JUDGE = 80;

const toTenth = (value: number) => Math.round(value * 10) / 10;
const axisScore = (points: number) => 10 * (1 - Math.exp(-points / 20));
const pointsOf = ({card, qty}: DeckLine, axis: Axis) => qty * crispiPartsOf(card)[axis];

function exactScores(lines: readonly DeckLine[]): number[] {
  const size = sumOf(lines, line => line.qty);
  const share = COMMANDER_DECK_CARDS / Math.max(size, COMMANDER_DECK_CARDS);
  return AXES.map(axis => axisScore(share * sumOf(lines, line => pointsOf(line, axis))));
}

const mean = (scores: number[]) => sumOf(scores, score => score) / scores.length;

export function crispiOf(lines: readonly DeckLine[]): Crispi {
  const scores = exactScores(lines);
  const axes = AXES.map((axis, index) => {
    const cards = lines
      .map(line => ({card: line.card, points: pointsOf(line, axis)}))
      .filter(({points}) => points > 0)
      .sort((a, b) => b.points - a.points);
    return [axis, {score: toTenth(scores[index] ?? 0), cards}];
  });
  return {
    score: toTenth(mean(scores)),
    axes: Object.fromEntries(axes),
    isComplete: sumOf(lines, line => line.qty) >= CARDS_TO_JUDGE,
  };
}

/** How far one more copy of `card` would move the score, unrounded: show it to 0.01. */
export const crispiChange = (lines: readonly DeckLine[], card: Card) =>
  mean(exactScores([...lines, {card, qty: 1, isCommander: false}])) - mean(exactScores(lines));
