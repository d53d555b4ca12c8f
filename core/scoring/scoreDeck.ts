import type {Card} from '../cards/card';
import type {DeckLine} from '../deckRules/deck';
import {
  type Bracket,
  bracketFor,
  bracketReasons,
  type Intent,
  officialReasons,
  type Reason,
} from './brackets/bracket';
import {powerReasons} from './brackets/power';
import {type Combo, findCombos, linesByKey} from './combos/findCombos';
import {type Crispi, crispiOf} from './crispi';
import {NO_RATINGS, type Ratings} from './ratings/ratings';
import {type DeckSalt, deckSalt} from './salt/deckSalt';

export interface ScoreOptions {
  intent: Intent;
  ratings?: Ratings;
}

export interface DeckScore {
  bracket: Bracket;
  /** What sets `bracket`. Empty for a deck that is where its owner's intent puts it. */
  reasons: Reason[];
  /** Never below `bracket`. */
  playsLike: Bracket;
  /** What lifts `playsLike` above `bracket`, highest first. Empty when they are equal. */
  playsLikeReasons: Reason[];
  gameChangers: Card[];
  combos: Combo[];
  salt: DeckSalt;
  crispi: Crispi;
}

/** Every score of a deck, each with the cards that caused it. */
export function scoreDeck(
  lines: readonly DeckLine[],
  {intent, ratings = NO_RATINGS}: ScoreOptions,
): DeckScore {
  const cards = Array.from(linesByKey(lines).values(), line => line.card);
  const gameChangers = cards.filter(card => card.gameChanger);
  const combos = findCombos(lines, ratings);
  const crispi = crispiOf(lines);
  const reasons = bracketReasons(gameChangers, combos);
  const bracket = bracketFor(reasons, intent);
  const playsLikeReasons = [...officialReasons(cards, combos), ...powerReasons(cards, crispi.score)]
    .filter(reason => reason.bracket > bracket)
    .sort((a, b) => b.bracket - a.bracket);
  return {
    bracket,
    reasons,
    playsLike: playsLikeReasons[0]?.bracket ?? bracket,
    playsLikeReasons,
    gameChangers,
    combos,
    salt: deckSalt(lines, ratings),
    crispi,
  };
}
