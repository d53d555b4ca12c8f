import {type Card, isLand} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {rulesText} from '../../cards/rulesText';
import type {CardTest} from '../../scoring/says';
import {ensure} from '../../shared/collections';
import type {CardPool} from './cardPool';
import {hasTypeWord, rewardsAnyType, typesRewardedBy} from './creatureTypes';
import {STRATEGIES, type Strategy} from './strategies';

/** What each link between a card and a deck is worth, in the points of `popularityOf`. */
const WEIGHTS = {
  /** The card supplies what the deck rewards. */
  enabler: 1.3,
  /** It rewards the same thing as the deck. */
  samePayoff: 0.8,
  /** It rewards what the deck supplies. */
  payoff: 0.45,
  creatureType: 2.25,
  typePayoff: 2.6,
  anyTypePayoff: 1.75,
  /** It shares rare wording with a commander, which catches mechanics that no strategy names. */
  wording: 0.5,
  /** It rewards only what the deck does not do, so its popularity was earned elsewhere. */
  otherStrategy: -0.55,
  otherType: -0.7,
};
type Link = keyof typeof WEIGHTS;

/** The share of a deck's spells at which they count for as much as a commander. */
const FULL_SHARE = {payoffs: 0.15, enablers: 0.5};
/** Below this strength they are a few stray cards, and no plan. */
const LEAST_STRENGTH = 0.5;
/** A deck with fewer spells is taken to have this many, so that one card is never its plan. */
const LEAST_SPELLS = 20;

const NONE: readonly Strategy[] = [];
const strategiesRewardedBy = perCard((card): readonly Strategy[] => {
  const rewarded = STRATEGIES.filter(strategy => strategy.isPayoff(card));
  return rewarded.length > 0 ? rewarded : NONE;
});

/** Words, and pairs of neighbouring words within a clause. */
const phrasesOf = (card: Card) =>
  rulesText(card)
    .split(/[.,:\n]/)
    .map(clause => clause.trim().split(' '))
    .flatMap(words => words.flatMap((word, at) => [word, words.slice(at, at + 2).join(' ')]))
    .filter(phrase => phrase.length > 4);

/** Adds up the links of each of `cards`. A second link of one kind counts for less than the first. */
class LinkTally {
  private readonly totals = new Map<Link, Float64Array>();

  constructor(private readonly cards: readonly Card[]) {}

  /** `strengthAt` is given the link's rarity, which nears 1 when few cards have it. */
  add(
    link: Link,
    has: (card: Card, at: number) => boolean,
    strengthAt: (rarity: number) => number = () => 1,
  ) {
    const holders: number[] = [];
    this.cards.forEach((card, at) => has(card, at) && holders.push(at));
    const rarity = Math.log(1 + 1 / (holders.length / this.cards.length + 0.01)) / Math.log(101);
    const totals = ensure(this.totals, link, () => new Float64Array(this.cards.length));
    for (const at of holders) totals[at] = (totals[at] ?? 0) + strengthAt(rarity);
  }

  scores(): number[] {
    const links = [...this.totals];
    return this.cards.map((_, at) =>
      links.reduce((sum, [link, totals]) => sum + WEIGHTS[link] * Math.sqrt(totals[at] ?? 0), 0),
    );
  }
}

/** How much a deck is about the cards that pass a test, from 0 to 1. */
type Strength = (test: CardTest, fullShare: number) => number;

function addStrategyLinks(
  tally: LinkTally,
  rewarded: (readonly Strategy[])[],
  strengthOf: Strength,
) {
  const played = STRATEGIES.filter(strategy => {
    const isPayoff = (_: Card, at: number) => rewarded[at]?.includes(strategy) ?? false;
    const rewards = strengthOf(strategy.isPayoff, FULL_SHARE.payoffs);
    const supplies = strategy.isBroad ? 0 : strengthOf(strategy.isEnabler, FULL_SHARE.enablers);
    if (rewards > 0) {
      tally.add('enabler', strategy.isEnabler, rarity => rewards * rarity);
      tally.add('samePayoff', isPayoff, rarity => rewards * rarity);
    } else if (supplies > 0) {
      tally.add('payoff', isPayoff, rarity => supplies * rarity);
    }
    return rewards + supplies > 0;
  });
  const isUnplayed = (strategy: Strategy) => !played.includes(strategy);
  tally.add(
    'otherStrategy',
    (_, at) => rewarded[at] !== NONE && Boolean(rewarded[at]?.every(isUnplayed)),
  );
}

function addTypeLinks(tally: LinkTally, pool: CardPool, types: string[], isTypal: boolean) {
  const rewardsOurs = (card: Card) =>
    typesRewardedBy(card, pool).some(type => types.includes(type));
  if (isTypal) {
    tally.add('creatureType', card => types.some(type => hasTypeWord(card, type)));
    tally.add('typePayoff', rewardsOurs);
    tally.add('anyTypePayoff', rewardsAnyType);
  }
  tally.add('otherType', card =>
    rewardsAnyType(card) ? !isTypal : typesRewardedBy(card, pool).length > 0 && !rewardsOurs(card),
  );
}

/** How well each of `cards` works with the commanders and the rest of the deck. Zero is neutral. */
export function synergiesOf(
  pool: CardPool,
  cards: readonly Card[],
  commanders: readonly Card[],
  deck: readonly Card[],
): number[] {
  const spells = deck.filter(card => !isLand(card));
  const strengthOf: Strength = (test, fullShare) => {
    if (commanders.some(card => test(card))) return 1;
    const share = spells.filter(card => test(card)).length / Math.max(spells.length, LEAST_SPELLS);
    return share / fullShare < LEAST_STRENGTH ? 0 : Math.min(1, share / fullShare);
  };
  const tally = new LinkTally(cards);
  addStrategyLinks(tally, cards.map(strategiesRewardedBy), strengthOf);

  const typesOf = (card: Card) => typesRewardedBy(card, pool);
  const types = [...new Set([...commanders, ...spells].flatMap(typesOf))].filter(
    type => strengthOf(card => typesOf(card).includes(type), FULL_SHARE.payoffs) > 0,
  );
  addTypeLinks(tally, pool, types, types.length > 0 || commanders.some(rewardsAnyType));

  const texts = cards.map(rulesText);
  for (const phrase of new Set(commanders.flatMap(phrasesOf))) {
    tally.add(
      'wording',
      (_, at) => texts[at]?.includes(phrase) ?? false,
      rarity => rarity ** 4,
    );
  }
  return tally.scores();
}

/** What the commanders cannot work without, such as defenders or Goblins. Each test is one kind of card. */
export const essentialsOf = (pool: CardPool, commanders: readonly Card[]): CardTest[] => [
  ...commanders
    .flatMap(strategiesRewardedBy)
    .filter(strategy => !strategy.isBroad)
    .map(strategy => strategy.isEnabler),
  ...commanders
    .flatMap(card => typesRewardedBy(card, pool))
    .map(type => (card: Card) => hasTypeWord(card, type)),
];
