import {nameOf} from '../cards/cardRef';
import {nameKey} from '../cards/names';
import {anyOf, type Condition} from '../cards/search/condition';
import {type Field, FIELDS, listed} from '../cards/search/fields';
import {parseSearch, type Search} from '../cards/search/parseSearch';
import {searchItems} from '../cards/search/searchItems';
import {copyPrice, type Holding} from '../collection/holdings';
import {sortByValues} from '../collection/order';
import {Pacer, SHORT_SLICE_MS} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {COPY_TERMS} from './copyTerms';

/** Scryfall cannot answer for a collection, so a term that is unknown here is simply a mistake. */
export function parseCollectionSearch(text: string): Search<Holding> {
  try {
    return parseSearch(text, COPY_TERMS);
  } catch (fault) {
    const isUnknown = fault instanceof Refusal && fault.code === 'unknownTerm';
    throw isUnknown ? new Refusal('unknownCollectionTerm', fault.message, fault.details) : fault;
  }
}

/** Lets a row that has no card yet be found by the name and set that it was stored with. */
function orAsStored(condition: Condition<Holding>): Condition<Holding> {
  if ('parts' in condition) return {...condition, parts: condition.parts.map(orAsStored)};
  if ('part' in condition) return {...condition, part: orAsStored(condition.part)};
  const or = (test: (stack: Holding['stack']) => boolean) =>
    anyOf<Holding>(condition, {kind: 'own', test: ({card, stack}) => !card && test(stack)});
  if (condition.kind === 'contains' && condition.field === 'titles') {
    return or(stack => listed([nameKey(nameOf(stack))]).includes(condition.text));
  }
  if (condition.kind === 'compare' && condition.field === 'setCode') {
    return or(stack => stack.setCode === condition.value);
  }
  return condition;
}

const valueOf =
  (field: Field) =>
  ({card, stack}: Holding) => {
    if (field === 'usd' || field === 'eur') return copyPrice(card, stack, field);
    return card ? FIELDS[field](card) : null;
  };

/** The holdings that match a search, in the same order unless it has an `order:` of its own. */
export function searchHoldings(holdings: readonly Holding[], text: string): readonly Holding[] {
  if (!text.trim()) return holdings;
  const {order, ...search} = parseCollectionSearch(text);
  if (holdings.some(({card}) => !card)) search.condition = orAsStored(search.condition);
  const found = searchItems(holdings, search, ({card}) => card);
  return order ? sortByValues(found, order.fields.map(valueOf), order.descending) : found;
}

const REMEMBERED_FIELDS = ['titles', 'types', 'rules'] as const;

/** Works out the cards' searchable text between frames, so that the first keystroke need not. */
export async function prepareSearch(holdings: readonly Holding[]) {
  const pacer = new Pacer(undefined, SHORT_SLICE_MS);
  for (const field of REMEMBERED_FIELDS) await pacer.map(holdings, valueOf(field));
}

/** The distinct names among a search's results. Those that are, or begin with, its words come first. */
export function namesFound(found: readonly Holding[], text: string): string[] {
  const {phrase, order} = parseCollectionSearch(text);
  const names = [...new Set(found.map(({card, stack}) => card?.name ?? nameOf(stack)))];
  if (order || !phrase) return names;
  const fitOf = (name: string) => {
    const titles = listed([name, ...name.split(' // ')].map(nameKey));
    return Number(titles.includes(`|${phrase}`)) + Number(titles.includes(listed([phrase])));
  };
  return names.sort((a, b) => fitOf(b) - fitOf(a));
}
