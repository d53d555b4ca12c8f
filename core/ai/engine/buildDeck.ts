import {refOf} from '../../cards/cardRef';
import {basicsFor} from '../../deckRules/basics';
import {identityOf} from '../../deckRules/commanders';
import {COMMANDER_DECK_CARDS, type DeckCard, type Section} from '../../deckRules/deck';
import {warningsOf} from '../../deckRules/warnings';
import {Refusal} from '../../shared/refusal';
import type {Note} from '../job';
import type {Budget, RequestOf} from '../request';
import {
  advisedCards,
  type Answer,
  countNote,
  questionFor,
  type Resources,
  universeNote,
} from './adviser';
import {type CardPool, lowestPrice, type PoolCard, printingOf} from './cardPool';
import {chooseCards, costOf} from './chooseCards';
import {QUOTAS} from './duties';
import {basicNamed, LAND_QUOTAS, landJudge, type LandUse} from './lands';
import {Ranking} from './ranking';

const LANDS = 36;
/** Puts the model's picks ahead of the engine's, until a budget makes them too dear. */
const ADVISED_BONUS = 10;

function commandersNamed(pool: CardPool, names: string[]): PoolCard[] {
  const entries = names.map(name => {
    const entry = pool.named(name);
    if (!entry) throw new Refusal('aiUnknownCard', `No card is named ${name}.`, {name});
    return entry;
  });
  const lines = entries.map(({card}) => ({card, qty: 1, isCommander: true}));
  const name = warningsOf(lines).find(warning => warning.card)?.card;
  if (name) throw new Refusal('aiCommander', `${name} cannot lead this deck.`, {name});
  return entries;
}

const budgetNote = (cents: number, budget?: Budget): Note[] =>
  budget && cents > budget.cents ? [{code: 'overBudget', cents, currency: budget.currency}] : [];

export async function buildDeck(
  {input}: RequestOf<'build'>,
  resources: Resources,
): Promise<Answer> {
  const {theme, budget} = input;
  const leaders = commandersNamed(resources.pool, input.commanders);
  const commanders = leaders.map(entry => entry.card);
  const colors = identityOf(commanders);
  const ranking = new Ranking(resources.pool, {commanders, colors, theme});
  const landUseOf = landJudge(resources.pool, colors);
  const centsOf = (entry: PoolCard) => (budget ? lowestPrice(entry, budget.currency) : 0);
  const isAffordable = (entry: PoolCard) => centsOf(entry) !== null;

  const spells = COMMANDER_DECK_CARDS - LANDS - commanders.length;
  const ranked = ranking.best().filter(isAffordable);
  const {picks, dropped} = await advisedCards(
    resources,
    questionFor('build', ranking, ranked, {spells, budget}),
    entry => ranking.allows(entry) && isAffordable(entry),
  );
  const slotOf = ({card, duty}: PoolCard) => (duty === 'land' ? (landUseOf(card) ?? 'none') : duty);
  const candidates = [...new Set([...picks, ...ranked])].map(entry => ({
    entry,
    slot: slotOf(entry),
    merit: ranking.meritOf(entry) + (picks.has(entry) ? ADVISED_BONUS : 0),
    cents: centsOf(entry) ?? 0,
  }));
  const landQuota = (use: LandUse) => LAND_QUOTAS[use][colors.length] ?? 0;
  const quotas = {...QUOTAS, fixing: landQuota('fixing'), utility: landQuota('utility')};
  const chosen = chooseCards(candidates, {quotas, spells, cap: budget?.cents ?? Infinity});

  const cards = [...commanders, ...chosen.map(({entry}) => entry.card)];
  const lines = cards.map(card => ({card, qty: 1, isCommander: commanders.includes(card)}));
  const basics = basicsFor(lines, colors, COMMANDER_DECK_CARDS - cards.length);
  const row = (entry: PoolCard, section: Section, qty = 1): DeckCard => ({
    ...refOf(printingOf(entry, budget?.currency)),
    qty,
    section,
  });
  return {
    cards: [
      ...leaders.map(entry => row(entry, 'commander')),
      ...chosen.map(({entry}) => row(entry, 'main')),
      ...basics.map(({name, qty}) => row(basicNamed(resources.pool, name), 'main', qty)),
    ],
    notes: [
      ...budgetNote(costOf(chosen), budget),
      ...universeNote(ranking),
      ...countNote('dropped', dropped),
    ],
  };
}
