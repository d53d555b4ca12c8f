import type {Card} from '../card';
import {matcherOf} from './condition';
import {FIELDS} from './fields';
import {type Order, orTitled, type Search} from './parseSearch';
import {nearTitles} from './spelling';

/** Items without a value come last, in either direction. */
export function compareBy({fields, descending}: Order) {
  return (a: Card | undefined, b: Card | undefined) => {
    for (const field of fields) {
      const [first, second] = [a ? FIELDS[field](a) : null, b ? FIELDS[field](b) : null];
      if (first === second) continue;
      if (first === null || second === null) return first === null ? 1 : -1;
      return first < second === descending ? 1 : -1;
    }
    return 0;
  };
}

/**
 * Runs a search on items in memory, such as the collection's stacks. They keep their order unless
 * the search has its own. If nothing matches as typed, names that are spelled nearly so do.
 */
export function searchItems<Item>(
  items: readonly Item[],
  search: Search<Item>,
  cardOf: (item: Item) => Card | undefined,
): Item[] {
  const matching = (condition: Search<Item>['condition']) => {
    const matches = matcherOf(condition);
    return items.filter(item => matches(cardOf(item), item));
  };
  let found = matching(search.condition);
  if (found.length === 0 && search.phrase) {
    const lists = items.map(cardOf).map(card => (card ? FIELDS.titles(card) : ''));
    const {keys} = nearTitles(search.phrase, lists.join('').split('|'));
    if (keys.length > 0) found = matching(orTitled(search.condition, [...new Set(keys)]));
  }
  if (!search.order) return found;
  const compare = compareBy(search.order);
  return found.sort((a, b) => compare(cardOf(a), cardOf(b)));
}
