import {sumBy} from 'es-toolkit/math';
import type {Note} from '../../job';
import type {Budget} from '../../request';
import type {PoolCard} from '../cardPool';
import type {HeldLine} from '../heldDeck';
import {highestFirst} from '../ranking';
import type {Swap, Workbench} from '../workbench';
import {DUTY_WORDS, type Goal} from './goal';

/** Replaces the dearest cards first, which reaches the target in the fewest swaps. */
export function cuttingCost(bench: Workbench, budget: Budget, unknownCents: number): Goal {
  const costOf = (lines: HeldLine[]) => sumBy(lines, line => line.cents * line.qty);
  const total = () => unknownCents + costOf(bench.lines);
  // If every card that can go cost no more than this, the deck would be within its budget.
  const fixed = total() - sumBy(bench.spare, line => line.cents);
  const share = Math.max((budget.cents - fixed) / bench.spare.length, 0);
  const priceOf = (entry: PoolCard) => bench.priceOf(entry) ?? Infinity;
  const priced = bench.ranking.best().filter(entry => priceOf(entry) < Infinity);
  const ranked = priced.filter(entry => priceOf(entry) <= share);
  const accepts = (swap: Swap) =>
    total() > budget.cents && priceOf(swap.add) <= swap.cut.cents / 2 && bench.keepsBracket(swap);
  const money = (cents: number) => `${(cents / 100).toFixed(2)} ${budget.currency.toUpperCase()}`;

  function pursue() {
    const cheapest = highestFirst(priced, entry => -priceOf(entry));
    for (const cut of highestFirst(bench.spare, line => line.cents)) {
      if (total() <= budget.cents) return;
      const swap =
        bench.replacement(cut, ranked, accepts) ?? bench.replacement(cut, cheapest, accepts);
      if (!swap) continue;
      const role = `${swap.add.card.name} also serves as ${DUTY_WORDS[cut.entry.duty]}`;
      bench.make(swap, `${role}, and saves ${money(cut.cents - priceOf(swap.add))}.`);
    }
  }

  const notes = (): Note[] =>
    total() > budget.cents ? [{code: 'overBudget', cents: total(), currency: budget.currency}] : [];
  return {ranked, accepts, pursue, notes};
}
