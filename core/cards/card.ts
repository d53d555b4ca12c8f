export const COLORS = ['W', 'U', 'B', 'R', 'G'] as const;
export type Color = (typeof COLORS)[number];

export const FINISHES = ['plain', 'foil', 'etched'] as const;
export type Finish = (typeof FINISHES)[number];

export const CURRENCIES = ['usd', 'eur'] as const;
export type Currency = (typeof CURRENCIES)[number];

export type Legality = 'legal' | 'banned' | 'notLegal' | 'unknown';

export interface CardFace {
  name: string;
  manaCost: string;
  typeLine: string;
  oracleText: string;
  power?: string;
  toughness?: string;
}

/** One printing. Immutable: a refresh replaces the object, so results may be cached against it. */
export interface Card {
  scryfallId: string;
  oracleId: string;
  /** The full name, `A // B` for a card with several faces. */
  name: string;
  /** Flavour and localised titles, which are what the card shows in print. */
  otherNames?: string[];
  /** Lower case. */
  setCode: string;
  setName: string;
  collectorNumber: string;
  releasedAt: string;
  rarity: string;
  language: string;
  layout: string;
  manaValue: number;
  colors: Color[];
  colorIdentity: Color[];
  keywords: string[];
  /** Front first. A card with one face has one item. */
  faces: [CardFace, ...CardFace[]];
  imageUrl?: string;
  backImageUrl?: string;
  /** Whole cents. An absent price is "no price". */
  prices: Record<Currency, Partial<Record<Finish, number>>>;
  /** Empty when Scryfall does not say. */
  finishes: Finish[];
  legality: Legality;
  gameChanger: boolean;
  isUniversesBeyond: boolean;
  digital: boolean;
  /** Absent when Scryfall does not say. */
  onArena?: boolean;
  /** Popularity in Commander; 1 is the most played card. */
  edhrecRank?: number;
  /** Milliseconds since 1970. */
  fetchedAt: number;
}

export const typeLineOf = (card: Card) => card.faces.map(face => face.typeLine).join(' // ');

export const oracleTextOf = (card: Card) => card.faces.map(face => face.oracleText).join('\n');

/** Judged by the front face, as the rules do everywhere but the battlefield and the stack. */
export const hasType = (card: Card, type: string) => card.faces[0].typeLine.includes(type);

export const isLand = (card: Card) => hasType(card, 'Land');

export const isBasicLand = (card: Card) => isLand(card) && hasType(card, 'Basic');

const EXTRA_LAYOUTS = new Set(['token', 'double_faced_token', 'emblem', 'art_series']);

/** Tokens, emblems and art cards: collectable, but not part of a deck. */
export const isExtra = (card: Card) => EXTRA_LAYOUTS.has(card.layout);
