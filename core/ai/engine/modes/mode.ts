import type {Note} from '../../job';
import type {PoolCard} from '../cardPool';
import type {Category} from '../categories';
import {highestFirst} from '../ranking';
import type {Swap, SwapList} from '../swapList';

/** What one mode of analysis is after. */
export interface Mode {
  /** Cards to add, best first. */
  ranked: PoolCard[];
  /** Whether a swap is a step towards the mode. The model's swaps must pass it too. */
  accepts(swap: Swap): boolean;
  /** Makes the engine's own swaps, until the goal is met or nothing more will help. */
  addSwaps(): void;
  notes(): Note[];
}

/** How many swaps an analysis without a target offers. */
export const SUGGESTIONS = 8;

/** The points of synergy by which one card must beat another to be said to suit the deck better. */
export const CLEAR_SYNERGY_GAIN = 1;

export const CATEGORY_WORDS: Record<Category, string> = {
  ramp: 'ramp',
  draw: 'card draw',
  interaction: 'interaction',
  land: 'a land',
  plan: "part of the deck's plan",
};

export const weakestFirst = (list: SwapList, scoreOf: (entry: PoolCard) => number) =>
  highestFirst(list.cuttable, line => -scoreOf(line.entry));
