import {type Card, type Color, CURRENCIES, type Currency, isExtra} from '../../cards/card';
import {priceOf} from '../../cards/money';
import {frontName, nameKey} from '../../cards/names';
import {ensure} from '../../shared/collections';
import {type Duty, dutyOf} from './duties';
import {colorsWantedBy, standingOf} from './standing';
import {termsOf} from './terms';

/** One card, whatever its printings. */
export interface PoolCard {
  card: Card;
  /** The paper printing with the lowest plain price. */
  cheapest: Partial<Record<Currency, Card>>;
  /** The names of the sets that it was printed in. */
  sets: Set<string>;
  /** Those of them in which Scryfall marks the printing as Universes Beyond. */
  crossoverSets: Set<string>;
  /** Whether it may be suggested: legal, and a card that goes in the library. */
  isPlayable: boolean;
  termCount: number;
  standing: number;
  duty: Duty;
  wantedColors: readonly Color[];
}

/** Null is "no price". */
export const lowestPrice = (entry: PoolCard, currency: Currency) =>
  priceOf(entry.cheapest[currency], 'plain', currency);

export const printingOf = (entry: PoolCard, currency: Currency = 'usd') =>
  entry.cheapest[currency] ?? entry.card;

function isPlayable({legality, layout, faces: [{typeLine, manaCost}]}: Card) {
  const isMeldResult = layout === 'meld' && !manaCost && !typeLine.includes('Land');
  return legality === 'legal' && !isMeldResult && !/Attraction|Stickers/.test(typeLine);
}

/** Every card, indexed for the engine. The work is done card by card, as a bulk file streams in. */
export class CardPool {
  readonly playable: PoolCard[] = [];
  readonly setNames = new Set<string>();
  private readonly byOracleId = new Map<string, PoolCard>();
  private readonly byName = new Map<string, PoolCard>();
  private readonly byTerm = new Map<string, PoolCard[]>();

  add(card: Card) {
    if (isExtra(card) || card.layout === 'reversible_card') return;
    const entry = ensure(this.byOracleId, card.oracleId, () => this.enter(card));
    if (!entry.isPlayable && isPlayable(card)) this.offer(entry, card);
    if (card.digital) return;
    if (entry.card.digital && card.legality === entry.card.legality) entry.card = card;
    this.setNames.add(card.setName);
    entry.sets.add(card.setName);
    if (card.isUniversesBeyond) entry.crossoverSets.add(card.setName);
    if (entry.isPlayable && card.legality !== 'legal') return;
    for (const currency of CURRENCIES) {
      const price = priceOf(card, 'plain', currency) ?? Infinity;
      if (price < (lowestPrice(entry, currency) ?? Infinity)) entry.cheapest[currency] = card;
    }
  }

  /** By full name or front face, whatever the case and punctuation. */
  named(name: string): PoolCard | undefined {
    return this.byName.get(nameKey(name)) ?? this.byName.get(nameKey(frontName(name)));
  }

  withTerm(term: string): readonly PoolCard[] {
    return this.byTerm.get(term) ?? [];
  }

  private enter(card: Card): PoolCard {
    const entry: PoolCard = {
      card,
      cheapest: {},
      sets: new Set(),
      crossoverSets: new Set(),
      isPlayable: false,
      termCount: 0,
      standing: standingOf(card),
      duty: dutyOf(card),
      wantedColors: colorsWantedBy(card),
    };
    for (const name of [card.name, frontName(card.name)]) {
      ensure(this.byName, nameKey(name), () => entry);
    }
    return entry;
  }

  private offer(entry: PoolCard, card: Card) {
    const terms = termsOf(card);
    Object.assign(entry, {card, cheapest: {}, isPlayable: true, termCount: terms.size});
    this.playable.push(entry);
    this.byName.set(nameKey(card.name), entry);
    for (const term of terms) ensure(this.byTerm, term, () => []).push(entry);
  }
}
