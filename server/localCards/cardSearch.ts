import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import {printingOddness} from '@deckbuilder/core/cards/cardCatalog';
import {nameKey} from '@deckbuilder/core/cards/names';
import {distance} from 'fastest-levenshtein';
import {ApiError, badRequest, notFound} from './apiError';
import type {CardShelf} from './cardShelf';
import {parseQuery} from './searchSyntax';

export type Params = Record<string, string | undefined>;

const MAX_QUERY_LENGTH = 1_000;
const MAX_SUGGESTIONS = 20;
const collator = new Intl.Collator('en', {numeric: true});

const byName = (a: Card, b: Card) => collator.compare(a.name, b.name);
const newestFirst = (a: Card, b: Card) => collator.compare(b.releasedAt, a.releasedAt);
const ORDERS: Record<string, typeof byName> = {
  released: newestFirst,
  set: (a, b) =>
    collator.compare(`${a.setCode} ${a.collectorNumber}`, `${b.setCode} ${b.collectorNumber}`),
  cmc: (a, b) => a.manaValue - b.manaValue,
  usd: (a, b) => (b.prices.usd.plain ?? 0) - (a.prices.usd.plain ?? 0),
  edhrec: (a, b) => (a.edhrecRank ?? 1e9) - (b.edhrecRank ?? 1e9),
};

export function runSearch(shelf: CardShelf, params: Params) {
  const text = params.q ?? '';
  if (text.length > MAX_QUERY_LENGTH) throw badRequest('Your search is too long.');
  const {matches, display, warnings} = parseQuery(text);
  const {unique, order = 'name', include, include_extras} = {...params, ...display} as Params;
  const all = shelf.catalog.cards.filter(matches);
  // Scryfall shows tokens and art cards when asked to, or when nothing else matches.
  const hidesExtras = include_extras !== 'true' && include !== 'extras' && !all.every(isExtra);
  let cards = hidesExtras ? all.filter(card => !isExtra(card)) : all;
  if (cards.length === 0) throw notFound('Your query didn’t match any cards.');
  if (unique !== 'prints') {
    cards.sort((a, b) => printingOddness(b) - printingOddness(a) || newestFirst(b, a));
    cards = [...new Map(cards.map(card => [card.oracleId, card])).values()];
  }
  return {cards: cards.sort((a, b) => ORDERS[order]?.(a, b) || byName(a, b)), warnings};
}

/** Names within a few typing errors, the nearest only. */
function nearestNames(shelf: CardShelf, key: string): string[] {
  let least = Math.min(3, Math.floor(key.length / 5));
  let names: string[] = [];
  for (const [title, name] of shelf.titles) {
    if (Math.abs(title.length - key.length) > least) continue;
    const errors = distance(title, key);
    if (errors < least) [least, names] = [errors, []];
    if (errors === least) names.push(name);
  }
  return names;
}

function namesContaining(shelf: CardShelf, parts: string[]): string[] {
  return [...shelf.titles].flatMap(([title, name]) =>
    parts.every(part => title.includes(part)) ? name : [],
  );
}

export function namedCard(shelf: CardShelf, {exact, fuzzy, set}: Params): Card {
  const text = exact ?? fuzzy;
  if (!text) throw badRequest('You must provide an `exact` or `fuzzy` parameter.');
  let card = shelf.catalog.named(text, set);
  if (!card && !exact) {
    const near = nearestNames(shelf, nameKey(text));
    const [name, ...others] = new Set(
      near.length > 0 ? near : namesContaining(shelf, text.split(' ').map(nameKey)),
    );
    if (others.length > 0) {
      throw new ApiError(404, 'not_found', `Too many cards match ambiguous name “${text}”.`, {
        type: 'ambiguous',
      });
    }
    card = name ? shelf.catalog.named(name, set) : null;
  }
  if (!card) throw notFound(`No cards found matching “${text}”`);
  return card;
}

export function suggestNames(shelf: CardShelf, text = ''): string[] {
  const key = nameKey(text);
  if (key.length < 2) return [];
  const startsElsewhere = (name: string) => Number(!nameKey(name).startsWith(key));
  return [...new Set(namesContaining(shelf, [key]))]
    .map(name => ({name, rank: startsElsewhere(name) * 1000 + name.length}))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_SUGGESTIONS)
    .map(({name}) => name);
}
