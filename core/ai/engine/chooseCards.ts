import sortedIndex from 'es-toolkit/compat/sortedIndex';
import {groupBy} from '../../shared/collections';
import type {PoolCard} from './cardPool';
import {NEEDS} from './categories';
import {highestFirst} from './ranking';

export interface Candidate {
  entry: PoolCard;
  /** Its category, or for a land its use. */
  slot: string;
  isLand: boolean;
  score: number;
  cents: number;
}

export interface DeckPlan {
  /** How many cards to take for each slot. */
  quotas: Record<string, number>;
  spells: number;
  gameChangers: {least: number; most: number};
  isWithinBudget(chosen: Candidate[]): boolean;
}

/** Popular cards are mostly ramp, draw and removal, which would crowd out the deck's own plan. */
const MOST_OVER_QUOTA = 7;
/** The points that a better land is worth over a basic one. */
const LAND_POINTS = 3;
/** The points that a card loses for each cent: from hardly any, to so many that only price counts. */
const PRICE_PENALTY = {least: 1e-5, most: 100, steps: 10};

/** Leaves out each item for which `depth` others are both better and no dearer. */
export function undominated<T extends {cents: number}>(
  bestFirst: readonly T[],
  depth: number,
): T[] {
  const prices: number[] = [];
  return bestFirst.filter(({cents}) => {
    if (cents >= (prices[depth - 1] ?? Infinity)) return false;
    prices.splice(sortedIndex(prices, cents), 0, cents);
    return true;
  });
}

/** Moves as many Game Changers as the plan needs to the front, and drops those beyond its limit. */
function limitGameChangers(ordered: Candidate[], {least, most}: DeckPlan['gameChangers']) {
  const all = ordered.filter(({entry}) => entry.card.gameChanger);
  const [needed, optional] = [all.slice(0, least), all.slice(least, most)];
  return [
    ...needed,
    ...ordered.filter(one => !one.entry.card.gameChanger || optional.includes(one)),
  ];
}

/** Fills each slot's quota with its best cards, then the remaining spells with the best left. */
function fillSlots(candidates: Candidate[], plan: DeckPlan, pricePenalty: number): Candidate[] {
  const {quotas, spells} = plan;
  const worthwhile = candidates.filter(
    ({isLand, cents}) => !isLand || pricePenalty * cents < LAND_POINTS,
  );
  const ordered = limitGameChangers(
    highestFirst(worthwhile, ({score, cents}) => score - pricePenalty * cents),
    plan.gameChangers,
  );
  const bySlot = groupBy(ordered, candidate => candidate.slot);
  const chosen = new Set(
    Object.entries(quotas).flatMap(([slot, quota]) => bySlot.get(slot)?.slice(0, quota) ?? []),
  );
  const surplus = new Set(
    NEEDS.flatMap(need => bySlot.get(need)?.slice((quotas[need] ?? 0) + MOST_OVER_QUOTA) ?? []),
  );
  const rest = ordered.filter(candidate => !candidate.isLand && !chosen.has(candidate));
  const fill = [...rest.filter(one => !surplus.has(one)), ...rest.filter(one => surplus.has(one))];
  return [...chosen, ...fill.slice(0, spells - [...chosen].filter(one => !one.isLand).length)];
}

/** The best spells and nonbasic lands within the budget, or the cheapest if none are within it. */
export function chooseCards(candidates: Candidate[], plan: DeckPlan): Candidate[] {
  const atAnyPrice = fillSlots(candidates, plan, 0);
  if (plan.isWithinBudget(atAnyPrice)) return atAnyPrice;
  let [low, high] = [PRICE_PENALTY.least, PRICE_PENALTY.most];
  let best = fillSlots(candidates, plan, high);
  if (!plan.isWithinBudget(best)) {
    // The budget comes before the Game Changers that the bracket would like.
    const {least, most} = plan.gameChangers;
    return least > 0
      ? chooseCards(candidates, {...plan, gameChangers: {least: least - 1, most}})
      : best;
  }
  for (let step = 0; step < PRICE_PENALTY.steps; step++) {
    const middle = Math.sqrt(low * high);
    const chosen = fillSlots(candidates, plan, middle);
    if (plan.isWithinBudget(chosen)) [best, high] = [chosen, middle];
    else low = middle;
  }
  return best;
}
