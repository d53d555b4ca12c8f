import {sumBy} from 'es-toolkit/math';
import {isLand} from '../../cards/card';
import {groupBy} from '../../shared/collections';
import type {PoolCard} from './cardPool';
import {NEEDS} from './duties';
import {highestFirst} from './ranking';

export interface Candidate {
  entry: PoolCard;
  /** Its duty, or for a land its use. */
  slot: string;
  merit: number;
  cents: number;
}

interface Plan {
  /** How many cards to take for each slot. */
  quotas: Record<string, number>;
  spells: number;
  /** In cents. */
  cap: number;
}

/** Popular cards are mostly ramp, draw and removal, which would crowd out the deck's own plan. */
const MOST_OVER_QUOTA = 5;
/** What a better land is worth over a basic one, which is free. */
const LAND_MERIT = 3;
/** Thrift is the merit given up to save a cent: from hardly any, to so much that only price counts. */
const THRIFT = {least: 1e-5, most: 100, steps: 10};

export const costOf = (chosen: Candidate[]) => sumBy(chosen, candidate => candidate.cents);

/** Leaves out each card for which `room` others of its slot are both better and no dearer. */
function contenders(candidates: Candidate[], room: number): Candidate[] {
  const bestFirst = highestFirst(candidates, candidate => candidate.merit);
  return [...groupBy(bestFirst, candidate => candidate.slot).values()].flatMap(rivals => {
    const lowest: number[] = [];
    return rivals.filter(({cents}) => {
      if (cents >= (lowest[room - 1] ?? Infinity)) return false;
      lowest.push(cents);
      lowest.sort((a, b) => a - b);
      return true;
    });
  });
}

/** Fills each slot's quota with its best cards, then the remaining spells with the best left. */
function choose(candidates: Candidate[], {quotas, spells}: Plan, thrift: number): Candidate[] {
  const worthy = candidates.filter(
    ({entry, cents}) => !isLand(entry.card) || thrift * cents < LAND_MERIT,
  );
  const ordered = highestFirst(worthy, ({merit, cents}) => merit - thrift * cents);
  const bySlot = groupBy(ordered, candidate => candidate.slot);
  const chosen = new Set(
    Object.entries(quotas).flatMap(([slot, quota]) => bySlot.get(slot)?.slice(0, quota) ?? []),
  );
  const surplus = new Set(
    NEEDS.flatMap(need => bySlot.get(need)?.slice((quotas[need] ?? 0) + MOST_OVER_QUOTA) ?? []),
  );
  const isSpell = ({entry}: Candidate) => !isLand(entry.card);
  const rest = ordered.filter(candidate => isSpell(candidate) && !chosen.has(candidate));
  const fill = [...rest.filter(one => !surplus.has(one)), ...rest.filter(one => surplus.has(one))];
  return [...chosen, ...fill.slice(0, spells - [...chosen].filter(isSpell).length)];
}

/** The best spells and nonbasic lands within the cap, or the cheapest if none are within it. */
export function chooseCards(all: Candidate[], plan: Plan): Candidate[] {
  const candidates = contenders(all, plan.spells);
  const lavish = choose(candidates, plan, 0);
  if (costOf(lavish) <= plan.cap) return lavish;
  let [low, high] = [THRIFT.least, THRIFT.most];
  let best = choose(candidates, plan, high);
  for (let step = 0; step < THRIFT.steps; step++) {
    const middle = Math.sqrt(low * high);
    const chosen = choose(candidates, plan, middle);
    if (costOf(chosen) <= plan.cap) [best, high] = [chosen, middle];
    else low = middle;
  }
  return best;
}
