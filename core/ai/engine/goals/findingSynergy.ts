import {isLand} from '../../../cards/card';
import type {PoolCard} from '../cardPool';
import type {Swap, Workbench} from '../workbench';
import {type Goal, SUGGESTIONS, weakestFirst} from './goal';

/** Trades the spells that have least to do with the deck for those that have most. */
export function findingSynergy(bench: Workbench): Goal {
  const {ranking} = bench;
  const meritOf = (entry: PoolCard) => ranking.meritOf(entry) + 4 * ranking.synergyOf(entry);
  const ranked = ranking.best(meritOf);
  const accepts = (swap: Swap) => bench.swaps.length < SUGGESTIONS && bench.keepsBracket(swap);
  const isCloser = ({add, cut}: Swap) =>
    ranking.synergyOf(add) > ranking.synergyOf(cut.entry) + 0.2 &&
    meritOf(add) > meritOf(cut.entry);

  function pursue() {
    for (const cut of weakestFirst(bench, meritOf).filter(line => !isLand(line.card))) {
      if (bench.swaps.length >= SUGGESTIONS) return;
      const swap = bench.replacement(cut, ranked, option => isCloser(option) && accepts(option));
      if (!swap) continue;
      const shared = `has more in common with the commander and the rest of the deck`;
      bench.make(swap, `The text of ${swap.add.card.name} ${shared} than that of ${cut.card.name}.`);
    }
  }
  return {ranked, accepts, pursue, notes: () => []};
}

