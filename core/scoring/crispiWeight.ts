import {sumBy} from 'es-toolkit/math';
import type {Card} from '../cards/card';
import {perCard} from '../cards/perCard';
import {AXES, type Axis, jobsOf} from './jobs';

export const byAxis = <T>(valueOf: (axis: Axis) => T) =>
  Object.fromEntries(AXES.map(axis => [axis, valueOf(axis)])) as Record<Axis, T>;

/** What one copy of a card adds to each axis, in a deck that can cast and use it. */
export const crispiPartsOf = (card: Card) =>
  byAxis(axis => sumBy(jobsOf(card), job => (job.axis === axis ? job.points : 0)));

export const crispiWeightOf = perCard((card: Card) => sumBy(jobsOf(card), job => job.points));
