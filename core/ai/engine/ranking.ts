import {type Card, type Color, isBasicLand, isLand} from '../../cards/card';
import {fitsIdentity} from '../../deckRules/commanders';
import type {CardPool, PoolCard} from './cardPool';
import {interestsOf, isTypeTerm} from './terms';
import {matchTerms, matchTheme} from './theme';
import {type Universe, universeOf} from './universes';

/** What cards are being chosen for. */
export interface Brief {
  commanders: Card[];
  colors: readonly Color[];
  theme: string;
  /** The rest of the deck, if there is one. */
  deck?: Card[];
}

/** In the units of `standingOf`. */
const WEIGHTS = {synergy: 4, theme: 5, universe: 4};
/** A card that says "Goblin" wants Goblins more than it wants other cards that say so. */
const TYPE_EMPHASIS = 2;

function interestsIn({commanders, deck = []}: Brief): Map<string, number> {
  const weights = new Map<string, number>();
  const note = (card: Card, weight: number) => {
    for (const term of new Set(interestsOf(card))) {
      weights.set(term, (weights.get(term) ?? 0) + weight * (isTypeTerm(term) ? TYPE_EMPHASIS : 1));
    }
  };
  for (const card of commanders) note(card, 1);
  // The whole of the deck speaks about as loudly as a commander does.
  const spells = deck.filter(card => !isLand(card));
  for (const card of spells) note(card, 2 / spells.length);
  return weights;
}

/** Judges every card for one deck, by popularity, synergy and theme. */
export class Ranking {
  readonly universe: Universe | undefined;
  private readonly synergies: Map<PoolCard, number>;
  private readonly themed: Map<PoolCard, number>;
  private readonly bestSynergy: number;
  private readonly taken: Set<string>;
  private readonly allowed: PoolCard[];

  constructor(
    pool: CardPool,
    readonly brief: Brief,
  ) {
    this.taken = new Set([...brief.commanders, ...(brief.deck ?? [])].map(card => card.oracleId));
    this.allowed = pool.playable.filter(entry => this.allows(entry));
    this.universe = universeOf(brief.theme, pool);
    this.themed = matchTheme(pool, brief.theme);
    this.synergies = matchTerms(pool, interestsIn(brief));
    const best = this.allowed.reduce(
      (top, entry) => Math.max(top, this.synergies.get(entry) ?? 0),
      0,
    );
    this.bestSynergy = best || 1;
  }

  /** Legal, in the deck's colours and not in it yet. Basic lands are dealt with apart. */
  allows({card, isPlayable}: PoolCard): boolean {
    return (
      isPlayable &&
      fitsIdentity(card, this.brief.colors) &&
      !this.taken.has(card.oracleId) &&
      !isBasicLand(card)
    );
  }

  /** From 0 to 1. */
  synergyOf(entry: PoolCard): number {
    return Math.min(1, (this.synergies.get(entry) ?? 0) / this.bestSynergy);
  }

  /** Zero for a card that has nothing to do with the theme. */
  themeOf(entry: PoolCard): number {
    const isFromUniverse = this.universe?.includes(entry) ?? false;
    return WEIGHTS.theme * (this.themed.get(entry) ?? 0) + (isFromUniverse ? WEIGHTS.universe : 0);
  }

  meritOf(entry: PoolCard): number {
    return entry.standing + WEIGHTS.synergy * this.synergyOf(entry) + this.themeOf(entry);
  }

  /** The cards worth suggesting, best first. */
  best(meritOf = (entry: PoolCard) => this.meritOf(entry)): PoolCard[] {
    const isUseful = ({wantedColors}: PoolCard) =>
      wantedColors.length === 0 || wantedColors.some(color => this.brief.colors.includes(color));
    return highestFirst(this.allowed.filter(isUseful), meritOf);
  }
}

export const highestFirst = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items
    .map(item => ({item, value: valueOf(item)}))
    .sort((a, b) => b.value - a.value)
    .map(({item}) => item);
