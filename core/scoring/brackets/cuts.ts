import {sumBy} from 'es-toolkit/math';
import type {Card} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import {findCombos, linesByKey} from '../combos/findCombos';
import {crispiWeightOf} from '../crispiWeight';
import {NO_RATINGS, type Ratings} from '../ratings/ratings';
import {MAX_UNCHAINED_TURNS, MAX_UPGRADED_GAME_CHANGERS} from './bracket';
import {isTurnSpell, givesExtraTurn} from './extraTurns';
import {isUndisputedDenial} from './landDenial';

export type CutTarget = 1 | 2 | 3;

export interface CutOptions {
  /** Also meet the official criteria behind "plays like". */
  official?: boolean;
  ratings?: Ratings;
}

type Pair = readonly [Card, Card];

interface Problem {
  /** One card of each must go. */
  pairs: Pair[];
  /** In the order in which they are best cut. */
  gameChangers: Card[];
  gameChangersAllowed: number;
  turns: Card[];
  costOf(card: Card): number;
}

/** More than a deck has cards, so that a commander goes only when nothing else will do. */
const COMMANDER_COST = 1_000;

const surplusOf = ({gameChangers, gameChangersAllowed}: Problem, cut: readonly Card[]) => {
  const left = gameChangers.filter(card => !cut.includes(card));
  return left.slice(0, Math.max(0, left.length - gameChangersAllowed));
};

/** Each way to keep just two extra-turn cards, which is as many as do not chain. */
function turnCuts(turns: Card[]): Card[][] {
  if (turns.length <= MAX_UNCHAINED_TURNS) return [[]];
  return turns.flatMap((first, at) =>
    turns.slice(at + 1).map(second => turns.filter(card => card !== first && card !== second)),
  );
}

/** Pairs that share no card need a cut each, which bounds the search from below. */
function disjointCount(pairs: readonly Pair[]): number {
  const used = new Set<Card>();
  for (const [first, second] of pairs) {
    if (!used.has(first) && !used.has(second)) used.add(first).add(second);
  }
  return used.size / 2;
}

/** Branch and bound: a card of an open pair either goes, or stays and all its partners go. */
function cheapestCuts(problem: Problem, forced: Card[]): Card[] {
  let best = {cut: forced, cost: Infinity};
  const search = (cut: Card[]) => {
    const open = problem.pairs.filter(pair => !pair.some(card => cut.includes(card)));
    const surplus = surplusOf(problem, cut);
    const plain = open.filter(pair => !pair.some(card => card.gameChanger));
    const spent = sumBy(cut, problem.costOf);
    const stillNeeded = Math.max(disjointCount(open), disjointCount(plain) + surplus.length);
    if (spent + stillNeeded >= best.cost) return;
    if (open.length === 0) {
      const cost = spent + sumBy(surplus, problem.costOf);
      if (cost < best.cost) best = {cut: [...cut, ...surplus], cost};
      return;
    }
    const partnersOf = (card: Card) =>
      open.filter(pair => pair.includes(card)).map(([a, b]) => (a === card ? b : a));
    const urgency = (card: Card) => 2 * partnersOf(card).length + Number(card.gameChanger);
    const pivot = open.flat().reduce((a, b) => (urgency(b) > urgency(a) ? b : a));
    const branches = [[pivot], partnersOf(pivot)];
    if (problem.costOf(pivot) === COMMANDER_COST) branches.reverse();
    for (const cards of branches) search([...cut, ...cards]);
  };
  const turns = problem.turns.filter(card => !forced.includes(card));
  for (const cards of turnCuts(turns)) search([...forced, ...cards]);
  return best.cut;
}

/** The fewest cards whose removal brings a deck down to `target`. Each goes with all its copies. */
export function fewestCuts(
  lines: readonly DeckLine[],
  target: CutTarget,
  {official = false, ratings = NO_RATINGS}: CutOptions = {},
): Card[] {
  const cards = Array.from(linesByKey(lines).values(), line => line.card);
  const commanders = new Set(lines.filter(line => line.isCommander).map(line => line.card.name));
  const costOf = (card: Card) => (commanders.has(card.name) ? COMMANDER_COST : 1);
  const isForced = (card: Card) =>
    (target < 3 && card.gameChanger) ||
    (official && (isUndisputedDenial(card) || (target === 1 && givesExtraTurn(card))));
  const problem: Problem = {
    pairs: findCombos(lines, ratings)
      .filter(combo => target < 3 || (official && combo.isEarly))
      .map(combo => combo.cards),
    gameChangers: cards
      .filter(card => card.gameChanger)
      .sort((a, b) => costOf(a) - costOf(b) || crispiWeightOf(b) - crispiWeightOf(a)),
    gameChangersAllowed: target < 3 ? 0 : MAX_UPGRADED_GAME_CHANGERS,
    turns: official ? cards.filter(isTurnSpell) : [],
    costOf,
  };
  return cheapestCuts(problem, cards.filter(isForced));
}
