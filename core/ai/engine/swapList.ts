import {type Currency, isBasicLand, isLand} from '../../cards/card';
import {refOf} from '../../cards/cardRef';
import type {DeckLine} from '../../deckRules/deck';
import type {Ratings} from '../../scoring/ratings/ratings';
import {scoreDeck} from '../../scoring/scoreDeck';
import {type AiResult, MAX_REASON_LENGTH} from '../job';
import {lowestPrice, type PoolCard, printingOf} from './cardPool';
import {type Category, categoryOf} from './categories';
import type {PricedLine} from './pricedDeck';
import type {LandClassifier} from './lands';
import type {Ranking} from './ranking';
import {isFrom} from './universes';

export interface Swap {
  add: PoolCard;
  cut: PricedLine;
}

const MOST_SWAPS = 100;

/**
 * A deck with the swaps so far made on it. Only the user's own cards are cut, and none twice, so
 * each swap can be accepted without the others.
 */
export class SwapList {
  readonly swaps: AiResult['swaps'] = [];
  lines: PricedLine[];
  private readonly uncut: Set<PricedLine>;

  constructor(
    lines: PricedLine[],
    readonly ranking: Ranking,
    private readonly landUseOf: LandClassifier,
    readonly ratings: Ratings | undefined,
    private readonly currency: Currency = 'usd',
  ) {
    this.lines = lines;
    const {universe} = ranking.context.theme;
    const isKept = ({isCommander, card, entry}: PricedLine) =>
      isCommander || isBasicLand(card) || (universe && isFrom(entry, universe));
    this.uncut = new Set(lines.filter(line => !isKept(line)));
  }

  /** The cards that may still be cut. */
  get cuttable(): PricedLine[] {
    return this.swaps.length < MOST_SWAPS ? [...this.uncut] : [];
  }

  /** Null is "no price". */
  priceOf(entry: PoolCard) {
    return lowestPrice(entry, this.currency);
  }

  canAdd(entry: PoolCard): boolean {
    return this.ranking.allows(entry) && !this.lines.some(line => line.entry === entry);
  }

  after({add, cut}: Swap): PricedLine[] {
    const cents = this.priceOf(add) ?? 0;
    const rest = this.lines.flatMap(line => {
      if (line !== cut) return [line];
      return line.qty > 1 ? [{...line, qty: line.qty - 1}] : [];
    });
    return [...rest, {entry: add, card: add.card, qty: 1, isCommander: false, cents}];
  }

  make(swap: Swap, reason: string) {
    this.lines = this.after(swap);
    this.uncut.delete(swap.cut);
    this.swaps.push({
      add: printingOf(swap.add, this.currency),
      cut: refOf(swap.cut.card),
      reason: reason.slice(0, MAX_REASON_LENGTH),
    });
  }

  /** The bracket by the app's rule, and by the official criteria too. */
  bracketsOf(lines: readonly DeckLine[] = this.lines) {
    const score = scoreDeck(lines, {intent: 'normal', ratings: this.ratings});
    return {own: score.bracket, official: score.playsLike};
  }

  /** Whether the swap leaves both brackets at or below where they are. */
  keepsBracket(swap: Swap): boolean {
    const [before, after] = [this.bracketsOf(), this.bracketsOf(this.after(swap))];
    return after.own <= before.own && after.official <= before.official;
  }

  /** The first of `ranked` that can do `category` in place of `cut` and that `suits`. */
  replacement(
    cut: PricedLine,
    ranked: readonly PoolCard[],
    suits: (swap: Swap) => boolean,
    category: Category = categoryOf(cut.entry.card),
  ): Swap | undefined {
    const use = isLand(cut.card) && this.landUseOf(cut.card);
    const isInCategory = (entry: PoolCard) =>
      categoryOf(entry.card) === category &&
      (category !== 'land' || this.landUseOf(entry.card) === (use || 'utility'));
    const add = ranked.find(
      entry => isInCategory(entry) && this.canAdd(entry) && suits({add: entry, cut}),
    );
    return add && {add, cut};
  }
}
