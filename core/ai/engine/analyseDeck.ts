import {sumBy} from 'es-toolkit/math';
import {Refusal} from '../../shared/refusal';
import type {AnalysisKind, RequestOf} from '../request';
import {type Answer, questionFor, type Resources} from './languageModel';
import {budgetCut} from './modes/budgetCut';
import {findSynergy} from './modes/findSynergy';
import type {Mode} from './modes/mode';
import {optimise} from './modes/optimise';
import {bracketTune} from './modes/bracketTune';
import {contextOf, resolveDeck} from './pricedDeck';
import {landClassifier} from './lands';
import {countNote, universeNote} from './notes';
import {readTheme} from './theme';
import {Ranking} from './ranking';
import {SwapList} from './swapList';

type Analysis = RequestOf<AnalysisKind>;

/** Well above a deck with its spares, and low enough that an analysis stays quick. */
const MOST_CARDS = 200;

function modeOf(request: Analysis, list: SwapList, unknownCents: number): Mode {
  switch (request.kind) {
    case 'optimise':
      return optimise(list);
    case 'synergy':
      return findSynergy(list);
    case 'bracket':
      return bracketTune(list, request.input.target);
    case 'budget':
      return budgetCut(list, request.input.budget, unknownCents);
  }
}

export async function analyseDeck(request: Analysis, resources: Resources): Promise<Answer> {
  const {pool, ratings, model} = resources;
  const {deck, ...aim} = request.input;
  const currency = request.kind === 'budget' ? request.input.budget.currency : undefined;
  const {lines, unknown} = resolveDeck(pool, deck, currency);
  const context = contextOf(lines, readTheme(deck.theme, pool));
  if (context.commanders.length === 0) {
    throw new Refusal('aiNoCommander', 'The deck needs a commander before it can be analysed.');
  }
  if (lines.length > MOST_CARDS) {
    const message = `A deck of more than ${MOST_CARDS} different cards cannot be analysed.`;
    throw new Refusal('aiDeckTooLarge', message, {limit: MOST_CARDS});
  }
  const ranking = new Ranking(pool, context);
  const list = new SwapList(
    lines,
    ranking,
    landClassifier(pool, context.colors),
    ratings,
    currency,
  );
  const unknownCents = sumBy(unknown, row => (row.cents ?? 0) * row.qty);
  const mode = modeOf(request, list, unknownCents);

  const cards = lines.map(({card: {name, gameChanger}, cents}) => ({name, gameChanger, cents}));
  const question = questionFor(request.kind, ranking, mode.ranked, {
    ...aim,
    theme: deck.theme,
    deck: cards,
  });
  const advice = (await model?.pickSwaps(question)) ?? [];
  for (const names of advice) {
    const add = pool.named(names.add);
    const cut = list.cuttable.find(line => line.entry === pool.named(names.cut));
    if (add && cut && list.canAdd(add) && mode.accepts({add, cut})) {
      list.make({add, cut}, names.reason);
    }
  }
  const dropped = advice.length - list.swaps.length;
  mode.addSwaps();
  return {
    swaps: list.swaps,
    notes: [
      ...mode.notes(),
      ...universeNote(context.theme),
      ...countNote('unknownCards', unknown.length),
      ...countNote('dropped', dropped),
    ],
  };
}
