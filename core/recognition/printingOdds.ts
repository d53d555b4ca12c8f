import {sumBy} from 'es-toolkit/math';
import type {Card} from '../cards/card';
import {nearestFinish} from '../cards/money';

/** What is known about a card apart from its picture. */
export interface ScanContext {
  /** Settles cards that print no set code. A legible code of another set wins over it. */
  setLock?: string;
  /** The set code of each other card of this run whose printing is settled, oldest first. */
  runSets?: readonly string[];
  /** The Scryfall ids of the printings in the deck that is being scanned into. */
  deckPrintings?: readonly string[];
}

/** How many copies a kind of set puts into players' hands, against a set sold in boosters. */
const SET_TYPE_ODDS: Record<string, number> = {
  masters: 0.7,
  duel_deck: 0.7,
  draft_innovation: 0.7,
  planechase: 0.4,
  archenemy: 0.4,
  starter: 0.4,
  box: 0.2,
  promo: 0.1,
  masterpiece: 0.1,
  from_the_vault: 0.1,
  memorabilia: 0.02,
};
/** Most cards are not foil, and a wrong guess at one would show in the price. */
const FOIL_ONLY_ODDS = 0.1;
/** A printing without a price is taken to cost this much. */
const UNPRICED_CENTS = 5000;
/** Below this, a price says nothing about how scarce a printing is. */
const BULK_CENTS = 50;

/** The odds that the card just before adds to its set. Each earlier card adds less by this share. */
const RUN_ODDS = 12;
const RUN_FADING = 0.85;
const RUN_CARDS = 30;
const DECK_ODDS = 30;

/** A playtest card, an Alchemy card or the like, whose name may be a pun on a real card's. */
export const isOddity = (card: Card) =>
  card.legality === 'notLegal' &&
  ['funny', 'memorabilia', 'alchemy', 'promo'].includes(card.setType ?? '');

/**
 * How likely a printing is to be in the player's hand, before the picture is looked at. The odds
 * order the guesses, and make none of them sure.
 */
export function printingOdds(card: Card, {runSets = [], deckPrintings = []}: ScanContext): number {
  const {usd, eur} = card.prices;
  const cents = usd.plain ?? eur.plain ?? usd.foil ?? UNPRICED_CENTS;
  const recent = runSets.slice(-RUN_CARDS).reverse();
  const run = sumBy([...recent.entries()], ([age, set]) =>
    set === card.setCode ? RUN_FADING ** age : 0,
  );
  return (
    ((SET_TYPE_ODDS[card.setType ?? ''] ?? 1) / (cents + BULK_CENTS)) *
    (nearestFinish(card, 'plain') === 'plain' ? 1 : FOIL_ONLY_ODDS) *
    (1 + RUN_ODDS * run) *
    (deckPrintings.includes(card.scryfallId) ? DECK_ODDS : 1)
  );
}
