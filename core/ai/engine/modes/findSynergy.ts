import {isLand} from '../../../cards/card';
import type {PoolCard} from '../cardPool';
import type {Swap, SwapList} from '../swapList';
import {CLEAR_SYNERGY_GAIN, type Mode, SUGGESTIONS, weakestFirst} from './mode';

/** Trades the spells that have least to do with the deck for those that have most. */
export function findSynergy(list: SwapList): Mode {
  const {ranking} = list;
  const scoreOf = (entry: PoolCard) => ranking.scoreOf(entry) + ranking.synergyOf(entry);
  const ranked = ranking.best(scoreOf);
  const accepts = (swap: Swap) => list.swaps.length < SUGGESTIONS && list.keepsBracket(swap);
  const isCloser = ({add, cut}: Swap) =>
    ranking.synergyOf(add) > ranking.synergyOf(cut.entry) + CLEAR_SYNERGY_GAIN &&
    scoreOf(add) > scoreOf(cut.entry);

  function addSwaps() {
    for (const cut of weakestFirst(list, scoreOf).filter(line => !isLand(line.card))) {
      if (list.swaps.length >= SUGGESTIONS) return;
      const swap = list.replacement(cut, ranked, option => isCloser(option) && accepts(option));
      if (!swap) continue;
      const shared = `works better with the commander and the rest of the deck`;
      list.make(swap, `${swap.add.card.name} ${shared} than ${cut.card.name} does.`);
    }
  }
  return {ranked, accepts, addSwaps, notes: () => []};
}
