import {type Card, type Color, isExtra, oracleTextOf, typeLineOf} from '../cards/card';
import {cardFor} from '../cards/cardCache';
import {foldText} from '../cards/names';
import {perCard} from '../cards/perCard';
import type {Stack} from '../collection/stack';
import {canLead, canPair, fitsIdentity, partnerTerms} from '../deckRules/commanders';
import {ensure} from '../shared/collections';
import type {StoreReader} from '../store/transaction';
import {ownedByName} from './ownership';

/** Which cards to offer, said both as Scryfall search terms and as a test of a card at hand. */
export interface Scope {
  terms: string;
  admits(card: Card): boolean;
}

export const ANY_CARD: Scope = {terms: '', admits: () => true};

export const COMMANDER_SCOPE: Scope = {terms: 'is:commander', admits: canLead};

export const partnerScope = (commander: Card): Scope => ({
  terms: `(${partnerTerms(commander).join(' or ')})`,
  admits: card => canPair(commander, card),
});

const identityScopes = new Map<string, Scope>();

/** The same object for the same colours, so that lists are not filtered again after each edit. */
export function identityScope(colors: readonly Color[]): Scope {
  const terms = `id<=${colors.join('').toLowerCase() || 'c'}`;
  return ensure(identityScopes, terms, () => ({terms, admits: card => fitsIdentity(card, colors)}));
}

/** With nothing typed, the most played legal cards. Brackets keep a typed "or" inside the scope. */
export const searchQuery = ({terms}: Scope, text: string) =>
  `${text.trim() ? `(${text.trim()})` : 'f:commander order:edhrec'} ${terms}`.trim();

const searchedText = perCard(card =>
  foldText(`${card.name}\n${typeLineOf(card)}\n${oracleTextOf(card)}`),
);

/** One printing of each owned card that a deck can hold, most played first. */
export const ownedCards = (reader: StoreReader, stacks: readonly Stack[]): Card[] =>
  Array.from(ownedByName(stacks).values())
    .flatMap(held => held.flatMap(stack => cardFor(reader, stack) ?? []).slice(0, 1))
    .filter(card => !isExtra(card))
    .sort(
      (a, b) =>
        (a.edhrecRank ?? Number.MAX_SAFE_INTEGER) - (b.edhrecRank ?? Number.MAX_SAFE_INTEGER),
    );

/** The cards in scope whose name, type or text holds every typed word. Name matches come first. */
export function narrowCards(cards: readonly Card[], scope: Scope, text: string): Card[] {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  const [byName, byText]: [Card[], Card[]] = [[], []];
  for (const card of cards) {
    if (!scope.admits(card)) continue;
    const places = words.map(word => searchedText(card).indexOf(word));
    if (places.includes(-1)) continue;
    (places.every(place => place < card.name.length) ? byName : byText).push(card);
  }
  return byName.concat(byText);
}
