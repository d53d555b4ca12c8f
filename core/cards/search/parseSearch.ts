import {Refusal} from '../../shared/refusal';
import {foldText, nameKey} from '../names';
import {allOf, anyOf, type Condition, contains, not} from './condition';
import {type Field, listed} from './fields';
import {CARD_TERMS, type Terms} from './terms';
import {badSearch, isDisplayTerm, isOpening, strayBracket, termOf, tokensOf} from './tokens';

export interface Order {
  fields: Field[];
  descending: boolean;
}

export interface Search<Item = never> {
  condition: Condition<Item>;
  /** `nameKey` of all the bare words, "or" included. Cards with such a name come first. */
  phrase: string;
  /** Nothing but bare words was typed. */
  isName: boolean;
  /** Absent unless asked for. */
  order?: Order;
  everyPrinting: boolean;
  withExtras: boolean;
}

const ORDER_FIELDS = new Map<string, Field[]>([
  ['name', ['name']],
  ['mv', ['manaValue']],
  ['cmc', ['manaValue']],
  ['power', ['power']],
  ['toughness', ['toughness']],
  ['edhrec', ['edhrecRank']],
  ['set', ['setCode', 'numberValue']],
  ['released', ['released']],
  ['rarity', ['rarity']],
  ['usd', ['usd']],
  ['eur', ['eur']],
]);
const HIGHEST_FIRST = ['released', 'rarity', 'usd', 'eur'];
const MAX_DEPTH = 20;

/** Scryfall may know it. */
export const unknownTerm = (term: string) =>
  new Refusal('unknownTerm', `The search does not know “${term}”.`, {term});

function readDisplay(tokens: string[]) {
  const display: Pick<Search, 'order' | 'everyPrinting' | 'withExtras'> = {
    everyPrinting: false,
    withExtras: false,
  };
  let direction: string | undefined;
  for (const token of tokens) {
    const {keyword = '', value = ''} = termOf(token.toLowerCase()) ?? {};
    const fields = /^(order|sort)$/.test(keyword) && ORDER_FIELDS.get(value);
    if (fields) display.order = {fields, descending: HIGHEST_FIRST.includes(value)};
    else if (keyword.startsWith('dir') && /^(asc|desc)/.test(value)) direction = value;
    else if (keyword === 'include' && value === 'extras') display.withExtras = true;
    else if (keyword === 'unique' && /^(cards|prints)$/.test(value)) {
      display.everyPrinting = value === 'prints';
    } else throw unknownTerm(token);
  }
  if (direction) {
    display.order = {fields: ['name'], ...display.order, descending: direction.startsWith('desc')};
  }
  return display;
}

class Parser<Item> {
  phrase = '';
  isName = true;

  constructor(
    private readonly tokens: string[],
    private readonly ownTerms: Terms<Item>,
  ) {}

  /** Reads to the closing bracket. One that is still to be typed counts as being at the end. */
  group(depth: number, isNegated: boolean): Condition<Item> | undefined {
    if (depth > MAX_DEPTH) throw badSearch('The search has too many brackets.');
    const choices: Condition<Item>[][] = [[]];
    let afterWord = false;
    for (let token; (token = this.tokens.shift()) !== undefined;) {
      if (token === ')') {
        if (depth > 0) break;
        throw strayBracket();
      }
      const {length} = this.phrase;
      if (/^(or|and)$/i.test(token)) {
        if (afterWord) this.phrase += token.toLowerCase();
        if (/^or$/i.test(token)) choices.push([]);
      } else {
        const part = this.part(token, depth, isNegated);
        if (part) choices.at(-1)?.push(part);
      }
      afterWord = this.phrase.length > length;
    }
    const usable = choices.filter(parts => parts.length > 0).map(parts => allOf(...parts));
    return usable.length > 0 ? anyOf(...usable) : undefined;
  }

  private part(token: string, depth: number, isNegated: boolean): Condition<Item> | undefined {
    const negates = /^-./.test(token);
    const part = isOpening(token)
      ? this.group(depth + 1, isNegated || negates)
      : this.term(negates ? token.slice(1) : token, isNegated || negates);
    if (negates) this.isName = false;
    return part && negates ? not(part) : part;
  }

  private term(token: string, isNegated: boolean): Condition<Item> | undefined {
    const term = termOf(token);
    if (!term) return this.word(token, isNegated);
    const readers = [this.ownTerms, CARD_TERMS]
      .filter(terms => Object.hasOwn(terms, term.keyword))
      .map(terms => terms[term.keyword]!);
    if (!term.value) {
      // As in "Circle of Protection: Red".
      if (readers.length === 0) return this.word(token, isNegated);
      throw badSearch(`“${token}” needs something after it.`);
    }
    this.isName = false;
    const isPattern = term.value.startsWith('/');
    for (const read of isPattern ? [] : readers) {
      const condition = read(foldText(term.value), term.operator);
      if (condition) return condition;
    }
    throw unknownTerm(token);
  }

  private word(token: string, isNegated: boolean): Condition<Item> | undefined {
    const key = nameKey(token);
    if (!key) return undefined;
    if (!isNegated) this.phrase += key;
    if (!token.startsWith('!')) return {...contains('titles', key), isWord: !isNegated};
    this.isName = false;
    return contains('titles', listed([key]));
  }
}

/**
 * Reads a search in Scryfall's syntax. `ownTerms` are tried before the card terms of the same
 * keyword. A term that neither reads is refused as `unknownTerm`, and other faults as `badSearch`.
 */
export function parseSearch<Item = never>(text: string, ownTerms: Terms<Item> = {}): Search<Item> {
  const tokens = tokensOf(text);
  const display = readDisplay(tokens.filter(isDisplayTerm));
  const parser = new Parser(
    tokens.filter(token => !isDisplayTerm(token)),
    ownTerms,
  );
  const condition = parser.group(0, false) ?? allOf();
  return {condition, phrase: parser.phrase, isName: parser.isName, ...display};
}

/** Lets cards with one of these `nameKey`s stand in for the bare words, which may be mistyped. */
export function orTitled<Item>(condition: Condition<Item>, keys: string[]): Condition<Item> {
  if ('parts' in condition) {
    return {...condition, parts: condition.parts.map(part => orTitled(part, keys))};
  }
  if (!('isWord' in condition && condition.isWord)) return condition;
  return anyOf<Item>(condition, ...keys.map(key => contains('titles', listed([key]))));
}
