import {type Card, CURRENCIES, type Currency, isExtra} from '../../cards/card';
import {type CardRef, refOf} from '../../cards/cardRef';
import {foldText, frontName, nameKey} from '../../cards/names';
import {deckPriceOf} from '../../decks/ownership';
import {ensure} from '../../shared/collections';
import type {Budget} from '../request';

/** One card, whatever its printings. */
export interface PoolCard {
  card: Card;
  /** The paper printing with the lowest price, as a deck prices it. */
  cheapest: Partial<Record<Currency, {printing: CardRef; cents: number}>>;
  /** The names of the sets that it was printed in. */
  sets: readonly string[];
  /** Those of them in which Scryfall marks the printing as Universes Beyond. */
  crossoverSets: readonly string[];
  /** Whether it may be suggested: legal, and a card that goes in the library. */
  isPlayable: boolean;
}

const NO_SETS: readonly string[] = [];

/** Null is "no price". */
export const lowestPrice = (entry: PoolCard, currency: Currency) =>
  entry.cheapest[currency]?.cents ?? null;

/** A card with no price is within no limit. */
export const isWithin = (entry: PoolCard, {cents, currency}: Budget) =>
  (lowestPrice(entry, currency) ?? Infinity) <= cents;

export const printingOf = (entry: PoolCard, currency: Currency = 'usd') =>
  entry.cheapest[currency]?.printing ?? refOf(entry.card);

function isPlayable({legality, layout, faces: [{typeLine, manaCost}]}: Card) {
  const isMeldResult = layout === 'meld' && !manaCost && !typeLine.includes('Land');
  return legality === 'legal' && !isMeldResult && !/Attraction|Stickers/.test(typeLine);
}

const including = (sets: readonly string[], set: string) =>
  sets.includes(set) ? sets : sets.concat(set);

/** Every card that the engine knows. Adding one reads none of its rules text: jobs do, as they need it. */
export class CardPool {
  readonly playable: PoolCard[] = [];
  /** Each word of a playable card's type line, folded, with its printed form. */
  readonly typeWords = new Map<string, string>();
  /** Those of them that are creature types. */
  readonly creatureTypes = new Set<string>();
  /** From a name to itself, so that all of a set's cards share one string. */
  private readonly sets = new Map<string, string>();
  private readonly byOracleId = new Map<string, PoolCard>();
  private readonly byName = new Map<string, PoolCard>();

  get setNames() {
    return [...this.sets.keys()];
  }

  add(card: Card) {
    if (isExtra(card) || card.layout === 'reversible_card') return;
    const entry = ensure(this.byOracleId, card.oracleId, () => this.newEntry(card));
    if (!entry.isPlayable && isPlayable(card)) this.makePlayable(entry, card);
    if (card.digital) return;
    if (entry.card.digital && card.legality === entry.card.legality) entry.card = card;
    const set = ensure(this.sets, card.setName, () => card.setName);
    entry.sets = including(entry.sets, set);
    if (card.isUniversesBeyond) entry.crossoverSets = including(entry.crossoverSets, set);
    if (entry.isPlayable && card.legality !== 'legal') return;
    for (const currency of CURRENCIES) {
      const cents = deckPriceOf(card, currency) ?? Infinity;
      if (cents < (lowestPrice(entry, currency) ?? Infinity)) {
        entry.cheapest[currency] = {printing: refOf(card), cents};
      }
    }
  }

  /** By full name or front face, whatever the case and punctuation. */
  named(name: string): PoolCard | undefined {
    return this.byName.get(nameKey(name)) ?? this.byName.get(nameKey(frontName(name)));
  }

  private newEntry(card: Card): PoolCard {
    const entry = {card, cheapest: {}, sets: NO_SETS, crossoverSets: NO_SETS, isPlayable: false};
    for (const name of [card.name, frontName(card.name)]) {
      ensure(this.byName, nameKey(name), () => entry);
    }
    return entry;
  }

  private makePlayable(entry: PoolCard, card: Card) {
    Object.assign(entry, {card, cheapest: {}, isPlayable: true});
    this.playable.push(entry);
    this.byName.set(nameKey(card.name), entry);
    const [types = '', subtypes = ''] = card.faces[0].typeLine.split(' — ');
    for (const word of `${types} ${subtypes}`.split(' ').filter(Boolean)) {
      this.typeWords.set(foldText(word), word);
      if (types === 'Creature' && word !== types) this.creatureTypes.add(word);
    }
  }
}
