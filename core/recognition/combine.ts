import {uniq} from 'es-toolkit/array';
import {nameKey} from '../cards/names';
import {ensure} from '../shared/collections';
import {similarityOf} from './nameIndex';
import {type Guess, LEGIBLE, type Reading} from './reading';

const CREDITS_KEPT = 3;

const legible = ([best]: Guess[]) => (best && best.confidence >= LEGIBLE ? best.text : undefined);

/** Two frames show the same card, as far as its text can tell. Two copies look the same too. */
export function sameCard(a: Reading, b: Reading): boolean {
  const [nameA, nameB] = [a.names[0]?.name, b.names[0]?.name];
  if (a.nameSure && b.nameSure) return nameA === nameB;
  if (
    nameA &&
    nameB &&
    (b.names.some(({name}) => name === nameA) || a.names.some(({name}) => name === nameB))
  ) {
    return true;
  }
  const number = legible(a.numbers);
  if (number && number === legible(b.numbers)) return true;
  return a.title !== '' && similarityOf(nameKey(a.title), nameKey(b.title)) >= 0.7;
}

/**
 * Frames of one card share its flaws, so agreement never lifts a guess above its best frame,
 * while disagreement lowers it.
 */
export function pooled<T extends Guess>(lists: T[][]): T[] {
  const votes = new Map<string, {best: T; sum: number}>();
  for (const guess of lists.flat()) {
    const vote = ensure(votes, guess.text, () => ({best: guess, sum: 0}));
    vote.sum += guess.confidence;
    if (guess.confidence > vote.best.confidence) vote.best = guess;
  }
  const total = [...votes.values()].reduce((all, {sum}) => all + sum * sum, 0);
  return [...votes.values()]
    .map(({best, sum}) => ({...best, confidence: Math.min(best.confidence, (sum * sum) / total)}))
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, Math.max(0, ...lists.map(list => list.length)));
}

export function commonest<T>(values: (T | undefined)[]): T | undefined {
  const known = values.filter(value => value !== undefined);
  const count = (value: T) => known.filter(other => other === value).length;
  return known.sort((a, b) => count(b) - count(a))[0];
}

function unanimous<T>(values: (T | undefined)[]): T | undefined {
  const known = new Set(values.filter(value => value !== undefined));
  return known.size === 1 ? [...known][0] : undefined;
}

/** What successive frames of one card say together. Takes at least one reading, oldest first. */
export function combineReadings(readings: readonly Reading[]): Reading {
  const latest = readings.at(-1)!;
  if (readings.length === 1) return latest;
  const sure = readings.filter(reading => reading.nameSure);
  const names = pooled((sure.length > 0 ? sure : readings).map(reading => reading.names));
  return {
    names,
    nameSure: sure.length > 0 && sure.every(reading => reading.names[0]?.name === names[0]?.name),
    title: (sure.at(-1) ?? latest).title,
    setCodes: pooled(readings.map(reading => reading.setCodes)),
    numbers: pooled(readings.map(reading => reading.numbers)),
    listMark: unanimous(readings.map(reading => reading.listMark)),
    foilMark: unanimous(readings.map(reading => reading.foilMark)),
    language: commonest(readings.map(reading => reading.language)),
    rarity: commonest(readings.map(reading => reading.rarity)),
    era: commonest(readings.map(reading => reading.era)),
    credits:
      uniq(readings.flatMap(reading => reading.credits ?? []))
        .slice(-CREDITS_KEPT)
        .join(' ') || undefined,
    year: commonest(readings.map(reading => reading.year)),
    place: latest.place,
  };
}
