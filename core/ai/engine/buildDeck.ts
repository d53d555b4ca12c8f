import {sumBy} from 'es-toolkit/math';
import {type Color, isLand} from '../../cards/card';
import {basicsFor} from '../../deckRules/basics';
import {identityOf} from '../../deckRules/commanders';
import {COMMANDER_DECK_CARDS, type DeckLine} from '../../deckRules/deck';
import {warningsOf} from '../../deckRules/warnings';
import {findCombos} from '../../scoring/combos/findCombos';
import {NO_RATINGS} from '../../scoring/ratings/ratings';
import {Refusal} from '../../shared/refusal';
import {amountText, type Budget, type PostedRequest} from '../request';
import {targetBracketOf} from '../themeText';
import {bracketNote, cardsAbove, gameChangersFor} from './bracketTarget';
import {type CardPool, lowestPrice, type PoolCard, printingOf} from './cardPool';
import {categoryOf, QUOTAS} from './categories';
import {type Candidate, chooseCards, undominated} from './chooseCards';
import {basicNamed, landClassifier, landQuotasFor} from './lands';
import {type Answer, modelPicks, questionFor, type Resources} from './languageModel';
import {budgetNote, countNote, universeNote, unknownWordsNote} from './notes';
import {Ranking} from './ranking';
import {readTheme} from './theme';

const LANDS = 36;
/** Puts the model's picks ahead of the engine's, until a budget makes them too dear. */
const MODEL_PICK_POINTS = 20;
/** Telling a card's category is slow, so only this many of the best at each price are looked at. */
const SHORTLIST_CARDS = 1_000;

interface Line extends DeckLine {
  entry: PoolCard;
}

const lineOf = (entry: PoolCard, qty = 1, isCommander = false): Line => ({
  entry,
  card: entry.card,
  qty,
  isCommander,
});

const costOf = (lines: readonly Line[], budget?: Budget) =>
  budget ? sumBy(lines, ({entry, qty}) => qty * (lowestPrice(entry, budget.currency) ?? 0)) : 0;

function commanderLines(pool: CardPool, names: string[], budget?: Budget): Line[] {
  const lines = names.map(name => {
    const entry = pool.named(name);
    if (!entry) throw new Refusal('aiUnknownCard', `No card is named ${name}.`, {name});
    return lineOf(entry, 1, true);
  });
  const name = warningsOf(lines).find(warning => warning.card)?.card;
  if (name) throw new Refusal('aiCommander', `${name} cannot lead this deck.`, {name});
  const cents = costOf(lines, budget);
  if (budget && cents > budget.cents) {
    const details = {
      name: lines.map(line => line.card.name).join(' & '),
      price: amountText(cents, budget.currency),
    };
    throw new Refusal(
      'aiCommanderOverCap',
      `The cap is below the ${details.price} that ${details.name} costs.`,
      details,
    );
  }
  return lines;
}

/** `ranked` is best first. Lands that the deck has no use for are left out. */
function shortlist(
  pool: CardPool,
  colors: readonly Color[],
  ranked: Omit<Candidate, 'slot' | 'isLand'>[],
): Candidate[] {
  const [landUseOf, quotas] = [landClassifier(pool, colors), landQuotasFor(colors)];
  const isLandOffer = ({entry}: {entry: PoolCard}) => isLand(entry.card);
  const spells = new Set(
    undominated(
      ranked.filter(one => !isLandOffer(one)),
      SHORTLIST_CARDS,
    ),
  );
  return ranked.flatMap((one): Candidate[] => {
    const {card} = one.entry;
    if (!isLand(card))
      return spells.has(one) || card.gameChanger
        ? [{...one, slot: categoryOf(card), isLand: false}]
        : [];
    const use = landUseOf(card);
    return use && quotas[use] > 0 ? [{...one, slot: use, isLand: true}] : [];
  });
}

export async function buildDeck(
  {input, owned}: PostedRequest & {kind: 'build'},
  resources: Resources,
): Promise<Answer> {
  const {pool, ratings} = resources;
  const theme = readTheme(input.theme, pool);
  const budget = input.budget ?? (theme.price?.scope === 'card' ? undefined : theme.price);
  const bracket = targetBracketOf(input);
  const commandZone = commanderLines(pool, input.commanders, budget);
  const commanders = commandZone.map(line => line.card);
  const colors = identityOf(commanders);
  const ranking = new Ranking(pool, {
    commanders,
    colors,
    theme,
    cardLimit: budget,
    owned: input.onlyOwned ? new Set(owned?.map(name => pool.named(name))) : undefined,
    isCasual: bracket < 3,
  });
  const ranked = ranking.best();
  if (ranked.length === 0) throw new Refusal('aiNoCards', 'No card is within these limits.');

  const spells = COMMANDER_DECK_CARDS - LANDS - commanders.length;
  const {picks, dropped} = await modelPicks(
    resources,
    questionFor('build', ranking, ranked, {
      theme: input.theme,
      spells,
      budget,
      bracket,
      onlyOwned: input.onlyOwned,
    }),
    entry => ranking.allows(entry),
  );
  const offers = [...new Set([...picks, ...ranked])].map(entry => ({
    entry,
    score: ranking.scoreOf(entry) + (picks.has(entry) ? MODEL_PICK_POINTS : 0),
    cents: costOf([lineOf(entry)], budget),
  }));

  const deckOf = (chosen: Candidate[]): Line[] => {
    const lines = [...commandZone, ...chosen.map(({entry}) => lineOf(entry))];
    const basics = basicsFor(lines, colors, COMMANDER_DECK_CARDS - lines.length);
    return [...lines, ...basics.map(({name, qty}) => lineOf(basicNamed(pool, name), qty))];
  };
  const plan = {
    quotas: {...QUOTAS, ...landQuotasFor(colors)},
    spells,
    gameChangers: gameChangersFor(bracket, commanders),
    isWithinBudget: (chosen: Candidate[]) =>
      !budget || costOf(deckOf(chosen), budget) <= budget.cents,
  };
  const comboPieces = (lines: Line[]) =>
    theme.rulesOutCombos
      ? findCombos(lines, ratings ?? NO_RATINGS).flatMap(
          ({cards}) => cards.find(card => !commanders.includes(card)) ?? [],
        )
      : [];
  /** Chooses again without the cards that break the bracket, until none do. */
  const build = (candidates: Candidate[]): Line[] => {
    const lines = deckOf(chooseCards(candidates, plan));
    const cuts = [...cardsAbove(bracket, lines, ratings), ...comboPieces(lines)];
    const left = candidates.filter(({entry}) => !cuts.includes(entry.card));
    return left.length < candidates.length ? build(left) : lines;
  };
  const lines = build(shortlist(pool, colors, offers));

  return {
    cards: lines.map(({entry, qty, isCommander}) => ({
      ...printingOf(entry, (budget ?? theme.price)?.currency),
      qty,
      section: isCommander ? 'commander' : 'main',
    })),
    notes: [
      ...budgetNote(costOf(lines, budget), budget),
      ...bracketNote(bracket, lines, ratings),
      ...countNote(
        'extraBasics',
        spells - lines.filter(line => !line.isCommander && !isLand(line.card)).length,
      ),
      ...unknownWordsNote(theme),
      ...universeNote(theme),
      ...countNote('dropped', dropped),
    ],
  };
}
