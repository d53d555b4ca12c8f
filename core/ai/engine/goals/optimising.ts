import {sumBy} from 'es-toolkit/math';
import {fitsIdentity} from '../../../deckRules/commanders';
import type {PoolCard} from '../cardPool';
import {type Duty, NEEDS, QUOTAS} from '../duties';
import type {HeldLine} from '../heldDeck';
import type {Swap, Workbench} from '../workbench';
import {DUTY_WORDS, type Goal, SUGGESTIONS, weakestFirst} from './goal';

/** A swap must gain this much merit to be worth the trouble. */
const CLEAR_GAIN = 1;
/** Two fewer than the quota is close enough. */
const TOLERATED_SHORTFALL = 2;

/** Fixes illegal cards, then shortages, then the weakest cards, without raising the bracket. */
export function optimising(bench: Workbench): Goal {
  const {ranking} = bench;
  const ranked = ranking.best();
  const accepts = (swap: Swap) => bench.swaps.length < SUGGESTIONS && bench.keepsBracket(swap);
  const isIllegal = ({card}: HeldLine) =>
    card.legality === 'banned' || !fitsIdentity(card, ranking.brief.colors);
  const meritOf = (entry: PoolCard) => ranking.meritOf(entry);
  const countOf = (duty: Duty) =>
    sumBy(bench.lines, line => (line.entry.duty === duty ? line.qty : 0));

  function improve(cut: HeldLine) {
    const {duty} = cut.entry;
    const short = NEEDS.find(need => countOf(need) < QUOTAS[need] - TOLERATED_SHORTFALL);
    const lacking = duty === 'plan' ? short : undefined;
    const least = isIllegal(cut) || lacking ? -Infinity : meritOf(cut.entry) + CLEAR_GAIN;
    const better = ranked.filter(entry => meritOf(entry) >= least);
    const swap = bench.replacement(cut, better, accepts, lacking);
    if (!swap) return;
    const [add, name] = [swap.add.card.name, cut.card.name];
    if (isIllegal(cut)) {
      bench.make(swap, `${name} is not allowed in this deck. ${add} is.`);
    } else if (lacking) {
      const count = `${countOf(lacking)} cards for ${DUTY_WORDS[lacking]}`;
      bench.make(
        swap,
        `The deck has ${count} and wants about ${QUOTAS[lacking]}. ${add} is one more.`,
      );
    } else {
      const why =
        ranking.synergyOf(swap.add) > ranking.synergyOf(cut.entry) + 0.3
          ? 'suits this deck better'
          : 'is played more';
      bench.make(swap, `As ${DUTY_WORDS[duty]}, ${add} ${why} than ${name}.`);
    }
  }

  function pursue() {
    const cuts = weakestFirst(bench, meritOf);
    for (const cut of new Set([...cuts.filter(isIllegal), ...cuts])) {
      if (bench.swaps.length < SUGGESTIONS) improve(cut);
    }
  }
  return {ranked, accepts, pursue, notes: () => []};
}
