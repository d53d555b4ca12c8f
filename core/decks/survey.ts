import {cardFor} from '../cards/cardCache';
import {pieOf} from '../deckRules/colorPie';
import {deckIdentity, fitsIdentity} from '../deckRules/commanders';
import {curveOf} from '../deckRules/curve';
import {type Deck, type DeckItem, linesOf, sizeOf} from '../deckRules/deck';
import {balanceOf} from '../deckRules/manaBalance';
import {unresolvedIn, warningsOf} from '../deckRules/warnings';
import {ratingsOf} from '../scoring/ratings/storedRatings';
import {roleCountsOf} from '../scoring/roleCounts';
import {scoreDeck} from '../scoring/scoreDeck';
import type {StoreReader} from '../store/transaction';
import {landAdviceOf} from './landCount';

/** Everything that the editor shows about a deck's cards, worked out afresh after each edit. */
export function surveyDeck(reader: StoreReader, deck: Deck) {
  const items = deck.cards.map((row): DeckItem => ({row, card: cardFor(reader, row)}));
  const played = items.filter(item => item.row.section !== 'maybe');
  const lines = linesOf(deck.cards, id => reader.get('cards', id));
  const unresolved = unresolvedIn(played);
  const identity = unresolved.some(row => row.isCommander) ? null : deckIdentity(lines);
  const ratings = ratingsOf(reader);
  const curve = curveOf(lines);
  return {
    deck,
    size: sizeOf(deck),
    items,
    played,
    lines,
    leaders: played.filter(item => item.row.section === 'commander'),
    identity,
    warnings: warningsOf(lines, unresolved),
    curve,
    pie: pieOf(lines),
    // More sources are no cure for a card outside the commander's colours.
    balance: balanceOf(
      lines.filter(({card}) => identity?.openChoices !== 0 || fitsIdentity(card, identity.colors)),
    ),
    roleCounts: roleCountsOf(lines),
    landAdvice: landAdviceOf(lines, curve.average),
    ratings,
    score: scoreDeck(lines, {
      intent: deck.intent,
      ratings,
      hasUnresolved: unresolved.length > 0,
    }),
  };
}

export type DeckSurvey = ReturnType<typeof surveyDeck>;
