import {sumBy} from 'es-toolkit/math';
import {amountText, type Budget} from '../../request';
import type {PoolCard} from '../cardPool';
import type {PricedLine} from '../pricedDeck';
import {categoryOf} from '../categories';
import {budgetNote} from '../notes';
import {highestFirst} from '../ranking';
import type {Swap, SwapList} from '../swapList';
import {CATEGORY_WORDS, type Mode} from './mode';

/** Replaces the dearest cards first, which reaches the target in the fewest swaps. */
export function budgetCut(list: SwapList, budget: Budget, unknownCents: number): Mode {
  const costOf = (lines: PricedLine[]) => sumBy(lines, line => line.cents * line.qty);
  const total = () => unknownCents + costOf(list.lines);
  // If every card that can go cost no more than this, the deck would be within its budget.
  const fixed = total() - sumBy(list.cuttable, line => line.cents);
  const share = Math.max((budget.cents - fixed) / list.cuttable.length, 0);
  const priceOf = (entry: PoolCard) => list.priceOf(entry) ?? Infinity;
  const priced = list.ranking.best().filter(entry => priceOf(entry) < Infinity);
  const ranked = priced.filter(entry => priceOf(entry) <= share);
  const accepts = (swap: Swap) =>
    total() > budget.cents && priceOf(swap.add) <= swap.cut.cents / 2 && list.keepsBracket(swap);
  const money = (cents: number) => amountText(cents, budget.currency);

  function addSwaps() {
    const cheapest = highestFirst(priced, entry => -priceOf(entry));
    for (const cut of highestFirst(list.cuttable, line => line.cents)) {
      if (total() <= budget.cents) return;
      const swap =
        list.replacement(cut, ranked, accepts) ?? list.replacement(cut, cheapest, accepts);
      if (!swap) continue;
      const role = `${swap.add.card.name} also serves as ${CATEGORY_WORDS[categoryOf(cut.entry.card)]}`;
      list.make(swap, `${role}, and saves ${money(cut.cents - priceOf(swap.add))}.`);
    }
  }

  return {ranked, accepts, addSwaps, notes: () => budgetNote(total(), budget)};
}
