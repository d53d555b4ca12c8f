import {type CutTarget, fewestCuts} from '../../../scoring/brackets/cuts';
import type {Note} from '../../job';
import type {HeldLine} from '../heldDeck';
import type {Swap, Workbench} from '../workbench';
import {DUTY_WORDS, type Goal, weakestFirst} from './goal';

const MILD_CARDS_TRIED = 1_000;

/** Brackets 1 and 5 are the owner's to declare, so cards can only take a deck to 2 or to 4. */
export function tuningBracket(bench: Workbench, target: number): Goal {
  const {ranking, ratings} = bench;
  const aim = Math.min(4, Math.max(2, target));
  const cutsFor = (lines: HeldLine[]) =>
    target < 4 ? fewestCuts(lines, target as CutTarget, {official: true, ratings}) : [];
  const isTooLow = () => bench.bracketsOf().own < aim;
  const all = ranking.best();
  const strong = all.filter(entry => entry.card.gameChanger);
  const mild = all.filter(entry => !entry.card.gameChanger).slice(0, MILD_CARDS_TRIED);

  function accepts(swap: Swap) {
    const [before, after] = [cutsFor(bench.lines).length, cutsFor(bench.after(swap)).length];
    const strengthens = swap.add.card.gameChanger && !swap.cut.card.gameChanger && isTooLow();
    return after < before || (strengthens && after === before);
  }

  function pursue() {
    for (const card of cutsFor(bench.lines)) {
      const cut = bench.spare.find(line => line.card === card);
      const swap = cut && bench.replacement(cut, mild, accepts);
      if (!swap) continue;
      const fault = card.gameChanger ? 'is a Game Changer' : 'combos, denies lands or chains turns';
      const role = `${swap.add.card.name} takes its place as ${DUTY_WORDS[cut.entry.duty]}`;
      bench.make(swap, `${card.name} ${fault}, which keeps the deck above bracket ${target}. ${role}.`);
    }
    for (const cut of weakestFirst(bench, entry => ranking.meritOf(entry))) {
      const swap = isTooLow() && bench.replacement(cut, strong, accepts);
      if (!swap) continue;
      const gain = `${swap.add.card.name} is a Game Changer, a step towards bracket ${target}`;
      bench.make(swap, `${gain}. It replaces ${cut.card.name} as ${DUTY_WORDS[cut.entry.duty]}.`);
    }
  }

  function notes(): Note[] {
    const {own, official} = bench.bracketsOf();
    if (own !== aim) return [{code: 'bracketMissed', bracket: own}];
    if (official > aim) return [{code: 'bracketMissed', bracket: official}];
    return target === aim ? [] : [{code: 'bracketByOwner', bracket: target}];
  }
  return {ranked: isTooLow() ? strong : mild, accepts, pursue, notes};
}

