import {sumBy} from 'es-toolkit/math';
import {fitsIdentity} from '../../../deckRules/commanders';
import type {PoolCard} from '../cardPool';
import {type Category, categoryOf, NEEDS, QUOTAS} from '../categories';
import type {PricedLine} from '../pricedDeck';
import type {Swap, SwapList} from '../swapList';
import {CATEGORY_WORDS, CLEAR_SYNERGY_GAIN, type Mode, SUGGESTIONS, weakestFirst} from './mode';

/** A swap must gain this much score to be worth the trouble. */
const CLEAR_GAIN = 1;
/** Two fewer than the quota is close enough. */
const TOLERATED_SHORTFALL = 2;

/** Fixes illegal cards, then shortages, then the weakest cards, without raising the bracket. */
export function optimise(list: SwapList): Mode {
  const {ranking} = list;
  const ranked = ranking.best();
  const accepts = (swap: Swap) => list.swaps.length < SUGGESTIONS && list.keepsBracket(swap);
  const isIllegal = ({card}: PricedLine) =>
    card.legality === 'banned' || !fitsIdentity(card, ranking.context.colors);
  const scoreOf = (entry: PoolCard) => ranking.scoreOf(entry);
  const countOf = (category: Category) =>
    sumBy(list.lines, line => (categoryOf(line.entry.card) === category ? line.qty : 0));

  function improve(cut: PricedLine) {
    const category = categoryOf(cut.card);
    const short = NEEDS.find(need => countOf(need) < QUOTAS[need] - TOLERATED_SHORTFALL);
    const lacking = category === 'plan' ? short : undefined;
    const least = isIllegal(cut) || lacking ? -Infinity : scoreOf(cut.entry) + CLEAR_GAIN;
    const better = ranked.filter(entry => scoreOf(entry) >= least);
    const swap = list.replacement(cut, better, accepts, lacking);
    if (!swap) return;
    const [add, name] = [swap.add.card.name, cut.card.name];
    if (isIllegal(cut)) {
      list.make(swap, `${name} is not allowed in this deck. ${add} is.`);
    } else if (lacking) {
      const count = `${countOf(lacking)} cards for ${CATEGORY_WORDS[lacking]}`;
      list.make(
        swap,
        `The deck has ${count} and wants about ${QUOTAS[lacking]}. ${add} is one more.`,
      );
    } else {
      const why =
        ranking.synergyOf(swap.add) > ranking.synergyOf(cut.entry) + CLEAR_SYNERGY_GAIN
          ? 'suits this deck better'
          : 'is played more';
      list.make(swap, `As ${CATEGORY_WORDS[category]}, ${add} ${why} than ${name}.`);
    }
  }

  function addSwaps() {
    const cuts = weakestFirst(list, scoreOf);
    for (const cut of new Set([...cuts.filter(isIllegal), ...cuts])) {
      if (list.swaps.length < SUGGESTIONS) improve(cut);
    }
  }
  return {ranked, accepts, addSwaps, notes: () => []};
}
