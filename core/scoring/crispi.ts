import {sumBy} from 'es-toolkit/math';
import type {Card} from '../cards/card';
import {COMMANDER_DECK_CARDS, type DeckLine} from '../deckRules/deck';
import {AXES, type Axis, byAxis, crispiPartsOf, crispiWeightOf} from './crispiWeight';

export interface AxisScore {
  /** 0 to 10, to 0.1. */
  score: number;
  /** The cards that earn the score, strongest first. `points` counts every copy. */
  cards: {card: Card; points: number}[];
}

export interface Crispi {
  /** 0 to 10, to 0.1. It lies between the weakest and the strongest axis. */
  score: number;
  axes: Record<Axis, AxisScore>;
  /** False while the deck has too few cards for the score to mean much. */
  isComplete: boolean;
}

export const CARDS_TO_JUDGE = 80;

/** A commander is there in every game, where another card has to be drawn. */
const COMMANDER_COPIES = 2;

const toTenth = (value: number) => Math.round(value * 10) / 10;

/** A typical precon's 100 points score 4.4. Each doubling adds about 1.5, up to 10. */
const scale = (points: number) => Math.min(10, 2.3 * Math.log(1 + points / 17));

/** Extra cards dilute a deck. Missing ones simply earn nothing. */
const normalised = (points: number, size: number) =>
  scale((points * COMMANDER_DECK_CARDS) / Math.max(size, COMMANDER_DECK_CARDS));

const copiesOf = (line: DeckLine) => line.qty * (line.isCommander ? COMMANDER_COPIES : 1);
const sizeOf = (lines: readonly DeckLine[]) => sumBy(lines, line => line.qty);

/** The sum of a deck's weights, before it is put on the scale. */
export const deckWeightOf = (lines: readonly DeckLine[], weightOf = crispiWeightOf) =>
  sumBy(lines, line => copiesOf(line) * weightOf(line.card));

function axisOf(lines: readonly DeckLine[], axis: Axis): AxisScore {
  const cards = lines
    .map(line => ({card: line.card, points: copiesOf(line) * crispiPartsOf(line.card)[axis]}))
    .filter(({points}) => points > 0)
    .sort((a, b) => b.points - a.points);
  // An axis scores what the deck would if every axis were as strong.
  const points = AXES.length * sumBy(cards, entry => entry.points);
  return {score: toTenth(normalised(points, sizeOf(lines))), cards};
}

export const crispiOf = (lines: readonly DeckLine[]): Crispi => ({
  score: toTenth(normalised(deckWeightOf(lines), sizeOf(lines))),
  axes: byAxis(axis => axisOf(lines, axis)),
  isComplete: sizeOf(lines) >= CARDS_TO_JUDGE,
});

/** How far one more copy of `card` would move the score, unrounded: show it to 0.01. */
export function crispiChange(lines: readonly DeckLine[], card: Card): number {
  const [points, size] = [deckWeightOf(lines), sizeOf(lines)];
  return normalised(points + crispiWeightOf(card), size + 1) - normalised(points, size);
}
