import {sumBy} from 'es-toolkit/math';
import {type Card, isBasicLand} from '../../cards/card';
import type {DeckLine} from '../../deckRules/deck';
import type {Ratings} from '../ratings/ratings';
import {type CardSalt, saltOf, toHundredths} from './cardSalt';

/** The median total of the official preconstructed decks, which `bench:decks` prints. */
export const TYPICAL_PRECON_SALT = 24;

export interface SaltLine extends CardSalt {
  card: Card;
  qty: number;
}

export interface DeckSalt {
  total: number;
  /** Every card but the basic lands, saltiest first. */
  cards: SaltLine[];
}

export function deckSalt(lines: readonly DeckLine[], ratings: Ratings): DeckSalt {
  const cards = lines
    .filter(({card}) => !isBasicLand(card))
    .map(({card, qty}) => ({card, qty, ...saltOf(card, ratings)}))
    .sort((a, b) => b.salt - a.salt);
  return {total: toHundredths(sumBy(cards, ({salt, qty}) => salt * qty)), cards};
}
