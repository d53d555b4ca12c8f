import type {Note} from '../../job';
import {cardsAbove} from '../bracketTarget';
import {categoryOf} from '../categories';
import type {PricedLine} from '../pricedDeck';
import type {Swap, SwapList} from '../swapList';
import {CATEGORY_WORDS, type Mode, weakestFirst} from './mode';

const MILD_CARDS_TRIED = 1_000;

/** Brackets 1 and 5 are the owner's to declare, so cards can only take a deck to 2 or to 4. */
export function bracketTune(list: SwapList, target: number): Mode {
  const {ranking, ratings} = list;
  const aim = Math.min(4, Math.max(2, target));
  const cutsFor = (lines: PricedLine[]) => cardsAbove(target, lines, ratings);
  const isTooLow = () => list.bracketsOf().own < aim;
  const all = ranking.best();
  const strong = all.filter(entry => entry.card.gameChanger);
  const mild = all.filter(entry => !entry.card.gameChanger).slice(0, MILD_CARDS_TRIED);

  function accepts(swap: Swap) {
    const [before, after] = [cutsFor(list.lines).length, cutsFor(list.after(swap)).length];
    const strengthens = swap.add.card.gameChanger && !swap.cut.card.gameChanger && isTooLow();
    return after < before || (strengthens && after === before);
  }

  function addSwaps() {
    for (const card of cutsFor(list.lines)) {
      const cut = list.cuttable.find(line => line.card === card);
      const swap = cut && list.replacement(cut, mild, accepts);
      if (!swap) continue;
      const fault = card.gameChanger ? 'is a Game Changer' : 'combos, denies lands or chains turns';
      const role = `${swap.add.card.name} takes its place as ${CATEGORY_WORDS[categoryOf(cut.entry.card)]}`;
      list.make(
        swap,
        `${card.name} ${fault}, which keeps the deck above bracket ${target}. ${role}.`,
      );
    }
    for (const cut of weakestFirst(list, entry => ranking.scoreOf(entry))) {
      const swap = isTooLow() && list.replacement(cut, strong, accepts);
      if (!swap) continue;
      const gain = `${swap.add.card.name} is a Game Changer, a step towards bracket ${target}`;
      list.make(
        swap,
        `${gain}. It replaces ${cut.card.name} as ${CATEGORY_WORDS[categoryOf(cut.entry.card)]}.`,
      );
    }
  }

  function notes(): Note[] {
    const {own, official} = list.bracketsOf();
    if (own !== aim) return [{code: 'bracketMissed', bracket: own}];
    if (official > aim) return [{code: 'bracketMissed', bracket: official}];
    return target === aim ? [] : [{code: 'bracketByOwner', bracket: target}];
  }
  return {ranked: isTooLow() ? strong : mild, accepts, addSwaps, notes};
}
