import type {Note} from '../../job';
import type {PoolCard} from '../cardPool';
import type {Duty} from '../duties';
import {highestFirst} from '../ranking';
import type {Swap, Workbench} from '../workbench';

/** What one mode of analysis is after. */
export interface Goal {
  /** Cards to add, best first. */
  ranked: PoolCard[];
  /** Whether a swap is a step towards the goal. The model's swaps must pass it too. */
  accepts(swap: Swap): boolean;
  /** Makes the engine's own swaps, until the goal is met or nothing more will help. */
  pursue(): void;
  notes(): Note[];
}

/** How many swaps an analysis without a target offers. */
export const SUGGESTIONS = 8;

export const DUTY_WORDS: Record<Duty, string> = {
  ramp: 'ramp',
  draw: 'card draw',
  interaction: 'interaction',
  land: 'a land',
  plan: "part of the deck's plan",
};

export const weakestFirst = (bench: Workbench, meritOf: (entry: PoolCard) => number) =>
  highestFirst(bench.spare, line => -meritOf(line.entry));

