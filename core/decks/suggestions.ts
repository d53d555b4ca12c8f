import {chunk, maxBy, uniqBy} from 'es-toolkit/array';
import {type Card, isBasicLand, isExtra, isLand} from '../cards/card';
import {deckIdentity, fitsIdentity} from '../deckRules/commanders';
import {curveOf} from '../deckRules/curve';
import type {DeckLine} from '../deckRules/deck';
import {balanceOf} from '../deckRules/manaBalance';
import {sourcesOf} from '../deckRules/manaSources';
import {MAX_UPGRADED_GAME_CHANGERS} from '../scoring/brackets/bracket';
import {type CardWorth, faultOf, worthIn} from '../scoring/cardWorth';
import type {Job} from '../scoring/jobs';
import {cardKey} from '../scoring/ratings/ratings';
import {type CountedRole, countedRolesOf, roleCountsOf} from '../scoring/roleCounts';
import {type DeckScore, scoreDeck, type ScoreOptions} from '../scoring/scoreDeck';
import {Pacer, SHORT_SLICE_MS} from '../shared/pace';
import {landAdviceOf} from './landCount';

export const SUGGESTED_CHANGES = 3;
/** The candidates of each kind that are tried in the deck, after a first look at each card alone. */
const TRIED = 6;
/** Of a large collection only this many of the most played cards that fit are looked at. */
const MOST_CANDIDATES = 500;
const CARDS_BETWEEN_RESTS = 10;
/** A smaller rise in CRISPI is not worth a trip to the card box. */
const LEAST_GAIN = 0.01;
/** The land count may stray this far from the advised one. */
const LAND_LEEWAY = 3;
/** Filling a gap counts for as much as this rise in CRISPI. */
const GAP_BONUS = 0.05;

export interface Suggestion {
  add: Card;
  cut: Card;
  /** The collection has a free copy. Basic lands count as at hand. */
  isOwned: boolean;
  /** The rise in CRISPI, once the suggestions before it are made. */
  gain: number;
  /** The gap that the new card fills, or else its main job. */
  why: {gap: CountedRole | 'lands' | 'colors'} | {job: Job};
  whyCut: NonNullable<ReturnType<typeof faultOf>> | 'spareLand' | 'weakest';
}

export interface Candidates {
  /** Cards of the collection that no other deck holds. */
  owned: readonly Card[];
  /** Cards to fall back on, the basic lands among them. */
  others: readonly Card[];
}

/** Beyond this a rise says more about the Game Changer bonus than about the deck. */
const MOST_GAIN = 0.15;
const STAPLE_RANK = 300;
const UNRANKED = 10_000;

/** Text cannot show that a card is too narrow to play, but how few people play it does. */
const trustIn = (card: Card) =>
  isBasicLand(card) ? 1 : Math.min(Math.sqrt(STAPLE_RANK / (card.edhrecRank ?? UNRANKED)), 1);

function swapped(lines: readonly DeckLine[], add: Card, cut: Card): DeckLine[] {
  const rest = lines
    .map(line => (line.card === cut && !line.isCommander ? {...line, qty: line.qty - 1} : line))
    .filter(line => line.qty > 0);
  return [...rest, {card: add, qty: 1, isCommander: false}];
}

type Swap = Omit<Suggestion, 'gain' | 'isOwned'>;

/** The spells that the deck would miss least. Combo pieces and cards of a scarce role stay. */
function weakestSpells(lines: readonly DeckLine[], score: DeckScore, kept: ReadonlySet<Card>) {
  const scarce = roleCountsOf(lines).filter(({count, least}) => count <= least);
  const pieces = new Set(score.combos.flatMap(combo => combo.cards));
  // CRISPI cannot see why a card is played, so between near equals the less played one goes.
  const merit = ({card, points}: CardWorth) =>
    points + (card.edhrecRank ? 3 / Math.log10(card.edhrecRank + 10) : 1);
  return score.crispi.worths
    .filter((_, at) => !lines[at]?.isCommander)
    .filter(({card}) => !isLand(card) && !kept.has(card) && !pieces.has(card))
    .filter(({card}) => !scarce.some(({role}) => countedRolesOf(card).includes(role)))
    .sort((a, b) => merit(a) - merit(b));
}

/** Lands whose loss costs least: those that make no colour that is short, basics first. */
function spareLands(lines: readonly DeckLine[], short: readonly string[], kept: ReadonlySet<Card>) {
  return sourcesOf(lines)
    .filter(({line}) => isLand(line.card) && !kept.has(line.card) && !line.card.gameChanger)
    .filter(({kinds}) => !kinds.some(kind => short.includes(kind)))
    .map(({line}) => line)
    .sort((a, b) => b.qty - a.qty || Number(isBasicLand(b.card)) - Number(isBasicLand(a.card)))
    .map(line => line.card);
}

/** The swaps worth trying with one pool of cards. */
async function swapsFrom(
  pool: readonly Card[],
  lines: readonly DeckLine[],
  score: DeckScore,
  kept: ReadonlySet<Card>,
  pacer: Pacer,
): Promise<Swap[]> {
  await pacer.rest();
  const roles = roleCountsOf(lines);
  const gapFilledBy = (card: Card) =>
    roles.find(({role, count, least}) => count < least && countedRolesOf(card).includes(role))
      ?.role;
  const isSurplus = (card: Card) =>
    roles.some(({role, count, most}) => count >= most && countedRolesOf(card).includes(role));
  const worthOf = worthIn(lines, score.combos);
  const worths = [];
  for (const cards of chunk(pool, CARDS_BETWEEN_RESTS)) {
    await pacer.rest();
    worths.push(...cards.map(worthOf));
  }
  const ranked = worths
    .filter(({card, lacks}) => !isLand(card) && !lacks && !isSurplus(card))
    .sort((a, b) => b.points * trustIn(b.card) - a.points * trustIn(a.card));
  const spells = [
    ...ranked.slice(0, TRIED),
    ...ranked.filter(({card}) => gapFilledBy(card)).slice(0, TRIED),
  ];

  await pacer.rest();
  const balance = balanceOf(lines);
  const short = balance.filter(color => color.shortBy > 0).map(color => color.kind);
  const wanted = short.length > 0 ? short : balance.map(color => color.kind);
  const offered = worths.filter(({card, lacks}) => isLand(card) && !lacks && !isBasicLand(card));
  const basics = pool.filter(isBasicLand);
  const colorsOf = (card: Card) =>
    sourcesOf([{card, qty: 1, isCommander: false}])[0]?.kinds.filter(kind => wanted.includes(kind))
      .length ?? 0;
  const lands = [
    ...(
      await pacer.map(offered, ({card, points}) => ({
        card,
        merit: colorsOf(card) && Math.min(colorsOf(card), 2) + points * trustIn(card),
      }))
    )
      .filter(({merit}) => merit > 0)
      .sort((a, b) => b.merit - a.merit)
      .slice(0, TRIED)
      .map(({card}) => card),
    ...basics.filter(card => colorsOf(card) > 0),
  ];

  const advice = landAdviceOf(lines, curveOf(lines).average);
  const surplus = advice.lands - (advice.suggested ?? advice.lands);
  const [weakest] = weakestSpells(lines, score, kept);
  const [spare] = spareLands(lines, short, kept);
  const cutSpell = weakest && {cut: weakest.card, whyCut: faultOf(weakest) ?? ('weakest' as const)};
  const cutLand = spare && {cut: spare, whyCut: 'spareLand' as const};
  const forSpell = surplus > LAND_LEEWAY && cutLand ? cutLand : cutSpell;
  const forLand = surplus < -LAND_LEEWAY ? cutSpell : short.length > 0 && cutLand;
  return [
    ...spells.flatMap(({card, jobs: [main]}): Swap[] => {
      const gap = gapFilledBy(card);
      return forSpell && main ? [{...forSpell, add: card, why: gap ? {gap} : {job: main.job}}] : [];
    }),
    ...lands.flatMap((add): Swap[] =>
      forLand ? [{...forLand, add, why: {gap: forLand === cutSpell ? 'lands' : 'colors'}}] : [],
    ),
  ];
}

/**
 * Up to three one-for-one swaps, each the best after those before it. A card that is not owned is
 * offered only when no owned one helps, and no swap changes the bracket or what it plays like.
 */
export async function suggestChanges(
  deck: readonly DeckLine[],
  {owned, others}: Candidates,
  {signal, ...options}: ScoreOptions & {signal?: AbortSignal},
): Promise<Suggestion[]> {
  const identity = deckIdentity(deck);
  let [lines, score] = [deck, scoreDeck(deck, options)];
  if (!identity || !score.crispi.isComplete) return [];
  const pacer = new Pacer(signal, SHORT_SLICE_MS);
  const suggestions: Suggestion[] = [];
  const added = new Set<Card>();
  const taken = new Set(deck.map(line => cardKey(line.card)));
  const fits = (card: Card) =>
    card.legality === 'legal' && !isExtra(card) && fitsIdentity(card, identity.colors);
  const basics = uniqBy([...deck.map(line => line.card), ...others].filter(isBasicLand), cardKey);
  const poolOf = async (cards: readonly Card[]) =>
    (await pacer.map(cards, card => (fits(card) && !isBasicLand(card) ? [card] : [])))
      .flat()
      .sort((a, b) => (a.edhrecRank ?? UNRANKED) - (b.edhrecRank ?? UNRANKED))
      .slice(0, MOST_CANDIDATES);
  const pools = [[...(await poolOf(owned)), ...basics.filter(fits)], await poolOf(others)];

  async function bestFrom(pool: readonly Card[]) {
    const changers = score.gameChangers.length;
    // These would raise the bracket, and being the strongest would crowd out every other card.
    const barsChangers =
      score.bracket < 3 || (score.bracket === 3 && changers >= MAX_UPGRADED_GAME_CHANGERS);
    const open = pool.filter(
      card =>
        isBasicLand(card) || !(taken.has(cardKey(card)) || (barsChangers && card.gameChanger)),
    );
    const tried = [];
    for (const swap of await swapsFrom(open, lines, score, added, pacer)) {
      await pacer.rest();
      const next = swapped(lines, swap.add, swap.cut);
      const after = scoreDeck(next, options);
      const gain = after.crispi.exact - score.crispi.exact;
      const staysPut = after.bracket === score.bracket && after.playsLike === score.playsLike;
      const helps = gain >= LEAST_GAIN || ('gap' in swap.why && gain > 0);
      if (staysPut && helps) tried.push({swap, next, after, gain});
    }
    return maxBy(
      tried,
      ({swap, gain}) =>
        trustIn(swap.add) * (Math.min(gain, MOST_GAIN) + ('gap' in swap.why ? GAP_BONUS : 0)),
    );
  }

  for (const [at, pool] of pools.entries()) {
    while (suggestions.length < SUGGESTED_CHANGES) {
      const best = await bestFrom(pool);
      if (!best) break;
      suggestions.push({...best.swap, gain: best.gain, isOwned: at === 0});
      [lines, score] = [best.next, best.after];
      added.add(best.swap.add);
      taken.add(cardKey(best.swap.add));
    }
  }
  return suggestions;
}
