import {partition} from 'es-toolkit/array';
import type {Card} from '../cards/card';
import type {DeckLine} from '../deckRules/deck';
import {
  type Bracket,
  bracketFor,
  bracketReasons,
  type Intent,
  isLowerBound,
  officialReasons,
  type Reason,
} from './brackets/bracket';
import {isDisputedDenial} from './brackets/landDenial';
import {allCombos, type Combo, countsForBracket, linesByKey} from './combos/findCombos';
import {type Crispi, crispiOf} from './crispi';
import {NO_RATINGS, type Ratings} from './ratings/ratings';
import {type DeckSalt, deckSalt} from './salt/deckSalt';

export interface ScoreOptions {
  intent: Intent;
  ratings?: Ratings;
  /** Whether the deck also has rows whose cards are not known. */
  hasUnresolved?: boolean;
}

export interface DeckScore {
  bracket: Bracket;
  /** What sets `bracket`. Empty for a deck that is where its owner's intent puts it. */
  reasons: Reason[];
  /** Never below `bracket`. */
  playsLike: Bracket;
  /** The official criteria that lift `playsLike` above `bracket`, highest first. Empty when they are equal. */
  playsLikeReasons: Reason[];
  /** A card that is not known could raise either figure, so they read "at least". */
  isAtLeast: boolean;
  gameChangers: Card[];
  combos: Combo[];
  /** Minor and possible combos, which move no bracket. */
  otherCombos: Combo[];
  /** Cards that some tables count as mass land denial. They move no bracket either. */
  disputedDenial: Card[];
  salt: DeckSalt;
  crispi: Crispi;
}

let last:
  {lines: readonly DeckLine[]; ratings: Ratings; pairs: Combo[]; crispi: Crispi} | undefined;

const isSameLine = (a: DeckLine, b?: DeckLine) =>
  a.card === b?.card && a.qty === b.qty && a.isCommander === b.isCommander;

/** An edit is scored when it is saved and again when it is shown, so the last answer is kept. */
function powerOf(lines: readonly DeckLine[], ratings: Ratings) {
  const known = last;
  const isSame = known?.lines.length === lines.length && known.ratings === ratings;
  if (isSame && lines.every((line, at) => isSameLine(line, known.lines[at]))) return known;
  const pairs = allCombos(lines, ratings);
  last = {lines: lines.map(line => ({...line})), ratings, pairs, crispi: crispiOf(lines, pairs)};
  return last;
}

/** Every score of a deck, each with the cards that caused it. */
export function scoreDeck(
  lines: readonly DeckLine[],
  {intent, ratings = NO_RATINGS, hasUnresolved = false}: ScoreOptions,
): DeckScore {
  const cards = Array.from(linesByKey(lines).values(), line => line.card);
  const gameChangers = cards.filter(card => card.gameChanger);
  const {pairs, crispi} = powerOf(lines, ratings);
  const [combos, otherCombos] = partition(pairs, countsForBracket);
  const reasons = bracketReasons(gameChangers, combos);
  const bracket = bracketFor(reasons, intent);
  const playsLikeReasons = officialReasons(cards, combos)
    .filter(reason => reason.bracket > bracket)
    .sort((a, b) => b.bracket - a.bracket);
  return {
    bracket,
    reasons,
    playsLike: playsLikeReasons[0]?.bracket ?? bracket,
    playsLikeReasons,
    isAtLeast: isLowerBound(bracket, hasUnresolved),
    gameChangers,
    combos,
    otherCombos,
    disputedDenial: cards.filter(isDisputedDenial),
    salt: deckSalt(lines, ratings),
    crispi,
  };
}
