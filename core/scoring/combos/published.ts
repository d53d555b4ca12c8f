import {once} from 'es-toolkit/function';
import type {Card} from '../../cards/card';
import {
  cardKey,
  type ComboRow,
  indexRatings,
  paceOf,
  ratingKey,
  type Ratings,
} from '../ratings/ratings';
import {type Outcome, OUTCOMES} from './outcomes';
import file from './published.json';

/** Commander Spellbook's two-card combos, as `npm run combos` writes them. */
export interface PublishedFile {
  /** The list covers the cards released up to this day, as YYYY-MM-DD. */
  date: string;
  pairs: [first: string, second: string, tag: string, outcome: Outcome, ...commanders: string[]][];
  /**
   * Cards of that age that are in no pair, though a text rule matches them. A card tells only its
   * printing's date, so without this a reprint would pass for a new card.
   */
  olderCards: string[];
}

const {date, pairs, olderCards} = file as PublishedFile;

export const PUBLISHED_DATE = date;
export const PUBLISHER_URL = 'https://commanderspellbook.com';

const published = once(() => {
  const combos = pairs.map(([first, second, tag, outcome, ...commanders]): ComboRow => ({
    cards: [first, second],
    does: OUTCOMES[outcome][1],
    pace: paceOf(tag),
    commanders,
  }));
  return indexRatings({salt: [], combos}).combos;
});

const olderKeys = once(() => new Set(olderCards.map(ratingKey)));

const NO_PARTNERS: ReadonlyMap<string, ComboRow> = new Map();

/** A card's published combos, by the other card's key. The operator's verdict on a pair wins. */
export function listedWith(key: string, ratings: Ratings): ReadonlyMap<string, ComboRow> {
  const [carried, loaded] = [published().get(key), ratings.combos.get(key)];
  return carried && loaded ? new Map([...carried, ...loaded]) : (loaded ?? carried ?? NO_PARTNERS);
}

export const isInPublishedCombo = (card: Card) => published().has(cardKey(card));

/** Whether the lists' editors have yet to look at the card, so that their silence means nothing. */
export const isNewerThanLists = (card: Card, ratings: Ratings) =>
  card.releasedAt > date &&
  !isInPublishedCombo(card) &&
  !ratings.combos.has(cardKey(card)) &&
  !olderKeys().has(cardKey(card));
