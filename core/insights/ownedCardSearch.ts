import {uniqBy} from 'es-toolkit/array';
import {once} from 'es-toolkit/function';
import {type Card, type Currency, isExtra} from '../cards/card';
import {holdingsOf} from '../collection/holdings';
import type {Stack} from '../collection/stack';
import {narrowCards, ownedCards, type Scope} from '../decks/cardChoices';
import type {StoreReader} from '../store/transaction';
import {parseCollectionSearch, searchHoldings} from './collectionSearch';

const rankOf = (card: Card) => card.edhrecRank ?? Number.MAX_SAFE_INTEGER;

/**
 * The collection's search, for a deck: one matching printing of each card in scope, most played
 * first. Bare words are also looked for in a card's type and text.
 */
export function ownedCardSearch(
  reader: StoreReader,
  stacks: readonly Stack[],
  currency: Currency,
  scope: Scope,
) {
  const cards = once(() => ownedCards(reader, stacks));
  const holdings = once(() =>
    holdingsOf(stacks, reader, currency).filter(
      ({card, stack}) => card && !stack.proxy && !isExtra(card) && scope.admits(card),
    ),
  );
  return (text: string): Card[] => {
    const {isName, order} = parseCollectionSearch(text);
    const byWords = isName && !order ? narrowCards(cards(), scope, text) : [];
    if (byWords.length > 0) return byWords;
    const printings = searchHoldings(holdings(), text).map(({card}) => card as Card);
    const found = uniqBy(printings, card => card.name);
    return order ? found : found.sort((a, b) => rankOf(a) - rankOf(b));
  };
}
