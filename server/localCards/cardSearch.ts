import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import {usualFirst} from '@deckbuilder/core/cards/cardCatalog';
import {nameKey} from '@deckbuilder/core/cards/names';
import {matcherOf} from '@deckbuilder/core/cards/search/condition';
import {parseSearch} from '@deckbuilder/core/cards/search/parseSearch';
import {compareBy} from '@deckbuilder/core/cards/search/searchItems';
import {isDisplayTerm, isOpening, tokensOf} from '@deckbuilder/core/cards/search/tokens';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {uniqBy} from 'es-toolkit/array';
import {distance} from 'fastest-levenshtein';
import {ApiError, badRequest, notFound} from './apiError';
import type {CardShelf} from './cardShelf';

export type Params = Record<string, string | undefined>;

const MAX_SUGGESTIONS = 20;
const byName = compareBy({fields: ['name'], descending: false});

/** The app's own search forgives these faults, and Scryfall does not. */
function checkBrackets(tokens: string[]) {
  let depth = 0;
  for (const token of tokens) {
    depth += Number(isOpening(token)) - Number(token === ')');
    if (depth > 0 && isDisplayTerm(token)) {
      throw badRequest('Display options may not be specified inside parentheses.');
    }
  }
  if (depth !== 0) throw badRequest('Your search contains unclosed parentheses.');
}

/** Like Scryfall, it skips a term that it does not know, and warns of it. */
function readQuery({q = '', unique, order, include_extras}: Params) {
  const warnings: string[] = [];
  const display = [
    unique && `unique:${unique}`,
    order && `order:${order}`,
    include_extras === 'true' && 'include:extras',
  ];
  let tokens = [...display.filter(term => typeof term === 'string'), ...tokensOf(q)];
  checkBrackets(tokens);
  for (;;) {
    try {
      const search = parseSearch(tokens.join(' '));
      if ('parts' in search.condition && search.condition.parts.length === 0) {
        throw badRequest(['All of your terms were ignored.', ...warnings].join(' '));
      }
      return {search, warnings};
    } catch (fault) {
      if (!(fault instanceof Refusal)) throw fault;
      const {term} = fault.details;
      if (!term) throw badRequest(fault.message);
      warnings.push(`Invalid expression “${term}” was ignored.`);
      tokens = tokens.filter(token => token !== term && token !== `-${term}`);
    }
  }
}

/** `prefer` puts first the printing that stands for a card. */
export function runSearch(shelf: CardShelf, params: Params, prefer = usualFirst) {
  const {search, warnings} = readQuery(params);
  const matches = matcherOf<void>(search.condition);
  const all = shelf.catalog.cards.filter(card => matches(card));
  // Scryfall shows tokens and art cards when asked to, or when nothing else matches.
  let cards = search.withExtras || all.every(isExtra) ? all : all.filter(card => !isExtra(card));
  if (cards.length === 0) {
    throw new ApiError(404, 'not_found', 'Your query didn’t match any cards.', {
      warnings: warnings[0] ? warnings : undefined,
    });
  }
  if (!search.everyPrinting) cards = uniqBy(cards.sort(prefer), card => card.oracleId);
  const compare = search.order ? compareBy(search.order) : byName;
  return {cards: cards.sort((a, b) => compare(a, b) || byName(a, b)), warnings};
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
