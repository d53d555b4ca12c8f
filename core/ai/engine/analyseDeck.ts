import {sumBy} from 'es-toolkit/math';
import {Refusal} from '../../shared/refusal';
import type {AnalysisKind, RequestOf} from '../request';
import {type Answer, countNote, questionFor, type Resources, universeNote} from './adviser';
import {cuttingCost} from './goals/cuttingCost';
import {findingSynergy} from './goals/findingSynergy';
import type {Goal} from './goals/goal';
import {optimising} from './goals/optimising';
import {tuningBracket} from './goals/tuningBracket';
import {briefOf, resolveDeck} from './heldDeck';
import {landJudge} from './lands';
import {Ranking} from './ranking';
import {Workbench} from './workbench';

type Analysis = RequestOf<AnalysisKind>;

/** Well above a deck with its spares, and low enough that an analysis stays quick. */
const MOST_CARDS = 200;

function goalOf(request: Analysis, bench: Workbench, unknownCents: number): Goal {
  switch (request.kind) {
    case 'optimise':
      return optimising(bench);
    case 'synergy':
      return findingSynergy(bench);
    case 'bracket':
      return tuningBracket(bench, request.input.target);
    case 'budget':
      return cuttingCost(bench, request.input.budget, unknownCents);
  }
}

export async function analyseDeck(request: Analysis, resources: Resources): Promise<Answer> {
  const {pool, ratings, adviser} = resources;
  const {deck, ...aim} = request.input;
  const currency = request.kind === 'budget' ? request.input.budget.currency : undefined;
  const {lines, unknown} = resolveDeck(pool, deck, currency);
  const brief = briefOf(lines, deck.theme);
  if (brief.commanders.length === 0) {
    throw new Refusal('aiNoCommander', 'The deck needs a commander before it can be analysed.');
  }
  if (lines.length > MOST_CARDS) {
    const message = `A deck of more than ${MOST_CARDS} different cards cannot be analysed.`;
    throw new Refusal('aiDeckTooLarge', message, {limit: MOST_CARDS});
  }
  const ranking = new Ranking(pool, brief);
  const bench = new Workbench(lines, ranking, landJudge(pool, brief.colors), ratings, currency);
  const unknownCents = sumBy(unknown, row => (row.cents ?? 0) * row.qty);
  const goal = goalOf(request, bench, unknownCents);

  const cards = lines.map(({card: {name, gameChanger}, cents}) => ({name, gameChanger, cents}));
  const question = questionFor(request.kind, ranking, goal.ranked, {...aim, deck: cards});
  const advice = (await adviser?.pickSwaps(question)) ?? [];
  for (const names of advice) {
    const add = pool.named(names.add);
    const cut = bench.spare.find(line => line.entry === pool.named(names.cut));
    if (add && cut && bench.canAdd(add) && goal.accepts({add, cut})) {
      bench.make({add, cut}, names.reason);
    }
  }
  const dropped = advice.length - bench.swaps.length;
  goal.pursue();
  return {
    swaps: bench.swaps,
    notes: [
      ...goal.notes(),
      ...universeNote(ranking),
      ...countNote('unknownCards', unknown.length),
      ...countNote('dropped', dropped),
    ],
  };
}
