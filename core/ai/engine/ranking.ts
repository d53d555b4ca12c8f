import {type Card, type Color, hasType, isBasicLand, isLand} from '../../cards/card';
import {fitsIdentity} from '../../deckRules/commanders';
import type {CardTest} from '../../scoring/says';
import type {Budget} from '../request';
import {type CardPool, isWithin, type PoolCard} from './cardPool';
import {popularityOf, powerBonusOf, servesColors} from './popularity';
import {essentialsOf, synergiesOf} from './synergy';
import {type ParsedTheme, themeMatchOf} from './theme';

/** What cards are being chosen for. */
export interface DeckContext {
  commanders: Card[];
  colors: readonly Color[];
  /** The rest of the deck, if there is one. */
  deck?: Card[];
  theme: ParsedTheme;
  /** The most that one card may cost. */
  cardLimit?: Budget;
  /** If given, no other card may be chosen. */
  owned?: ReadonlySet<PoolCard | undefined>;
  /** A card's power is no merit in a casual deck. */
  isCasual?: boolean;
}

/** In the points of `popularityOf`, for a card that answers the whole theme. */
const THEME_WEIGHT = 4;
/** Players pick creatures for their plan, and cut a popular one with less synergy than this first. */
const UNRELATED_CREATURE = {synergy: 1, points: -0.65};

/**
 * Few decks play Walls, so by popularity even a commander that needs them would get none. The most played
 * `cards` essentials therefore score at least as much as a staple: fewer of each kind, if there are several.
 */
const ESSENTIALS = {cards: 15, leastScore: -3.2};

/** Scores the cards of one deck's colours, by popularity, synergy and theme. */
export class Ranking {
  private readonly scores = new Map<PoolCard, {synergy: number; theme: number; total: number}>();
  private readonly inDeck: Set<string>;

  constructor(
    pool: CardPool,
    readonly context: DeckContext,
  ) {
    const {commanders, colors, deck = [], isCasual} = context;
    this.inDeck = new Set([...commanders, ...deck].map(card => card.oracleId));
    const entries = pool.playable.filter(({card}) => fitsIdentity(card, colors));
    const synergies = synergiesOf(
      pool,
      entries.map(entry => entry.card),
      commanders,
      deck,
    );
    entries.forEach((entry, at) => {
      const [synergy, theme] = [synergies[at] ?? 0, themeMatchOf(context.theme, entry)];
      const isUnrelated =
        hasType(entry.card, 'Creature') && synergy < UNRELATED_CREATURE.synergy && theme === 0;
      const quality =
        (isUnrelated ? UNRELATED_CREATURE.points : 0) +
        popularityOf(entry.card, colors) +
        (isCasual ? 0 : powerBonusOf(entry.card));
      // The root lets a card that answers one of several topics still stand out.
      this.scores.set(entry, {
        synergy,
        theme,
        total: quality + synergy + THEME_WEIGHT * Math.sqrt(theme),
      });
    });
    this.liftEssentials(essentialsOf(pool, commanders));
  }

  private liftEssentials(kinds: CardTest[]) {
    for (const isEssential of kinds) {
      const holders = [...this.scores].filter(
        ([entry]) => isEssential(entry.card) && !isLand(entry.card) && this.isEligible(entry),
      );
      const best = highestFirst(
        holders,
        ([{card}]) => -(card.edhrecRank ?? Number.MAX_SAFE_INTEGER),
      ).slice(0, ESSENTIALS.cards / Math.sqrt(kinds.length));
      for (const [, score] of best) score.total = Math.max(score.total, ESSENTIALS.leastScore);
    }
  }

  private isEligible(entry: PoolCard): boolean {
    const {theme, cardLimit, owned} = this.context;
    return (
      (owned?.has(entry) ?? true) &&
      (!cardLimit || isWithin(entry, cardLimit)) &&
      !theme.rulesOut(entry)
    );
  }

  /** Legal, in the colours, not in the deck yet, and within every limit. Basic lands are added apart. */
  allows(entry: PoolCard): boolean {
    return (
      this.scores.has(entry) &&
      !this.inDeck.has(entry.card.oracleId) &&
      !isBasicLand(entry.card) &&
      this.isEligible(entry)
    );
  }

  synergyOf(entry: PoolCard): number {
    return this.scores.get(entry)?.synergy ?? 0;
  }

  /** Zero for a card that has nothing to do with the theme. */
  themeOf(entry: PoolCard): number {
    return this.scores.get(entry)?.theme ?? 0;
  }

  /** A card that is banned or outside the colours scores below all others. */
  scoreOf(entry: PoolCard): number {
    return this.scores.get(entry)?.total ?? -Number.MAX_SAFE_INTEGER;
  }

  /** The cards worth suggesting, best first. */
  best(scoreOf = (entry: PoolCard) => this.scoreOf(entry)): PoolCard[] {
    const isUseful = (entry: PoolCard) =>
      this.allows(entry) && servesColors(entry.card, this.context.colors);
    return highestFirst([...this.scores.keys()].filter(isUseful), scoreOf);
  }
}

export const highestFirst = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items
    .map(item => ({item, value: valueOf(item)}))
    .sort((a, b) => b.value - a.value)
    .map(({item}) => item);
