import {
  type Card,
  type Color,
  isExtra,
  oracleTextOf,
  typeLineOf,
} from '@deckbuilder/core/cards/card';
import {foldText, nameKey} from '@deckbuilder/core/cards/names';
import {canLead} from '@deckbuilder/core/deckRules/commanders';
import {ensure} from '@deckbuilder/core/shared/collections';
import {badRequest} from './apiError';

type Test = (card: Card) => boolean;

export interface Query {
  matches: Test;
  /** `unique:`, `order:` and the like, which say how to list and not what. */
  display: Record<string, string>;
  warnings: string[];
}

const TOKEN = /[()]|-(?=\()|(?:[^\s()"]|"[^"]*"?)+/g;
const TERM = /^([a-z_]+)(<=|>=|!=|[:=<>])(.+)$/i;
const DISPLAY_KEYS = ['unique', 'order', 'direction', 'include'];

const titleKeys = new Map<string, string>();
const titlesOf = (card: Card) =>
  [card.name, ...card.faces.map(face => face.name), ...(card.otherNames ?? [])].map(title =>
    ensure(titleKeys, title, () => nameKey(title)),
  );

function compare(operator: string, difference: number): boolean {
  if (operator === '!=') return difference !== 0;
  if (difference === 0) return operator === ':' || operator.includes('=');
  return operator.includes(difference < 0 ? '<' : '>');
}

function colorTest(colorsOf: (card: Card) => Color[], operator: string, value: string) {
  if (!/^([wubrg]+|c|colorless)$/.test(value)) return undefined;
  const wanted = value.startsWith('c') ? [] : [...new Set(value.toUpperCase())];
  return (card: Card) => {
    const colors: string[] = colorsOf(card);
    const [few, many] = colors.length < wanted.length ? [colors, wanted] : [wanted, colors];
    if (!few.every(color => many.includes(color))) return operator === '!=';
    return compare(operator, colors.length - wanted.length);
  };
}

const KINDS: Record<string, Test> = {
  commander: canLead,
  gamechanger: card => card.gameChanger,
  digital: card => card.digital,
  foil: card => card.finishes.includes('foil'),
  universesbeyond: card => card.isUniversesBeyond,
  extra: isExtra,
};

function keywordTest(keyword: string, operator: string, value: string): Test | undefined {
  switch (keyword) {
    case 't':
    case 'type':
      return card => foldText(typeLineOf(card)).includes(value);
    case 'o':
    case 'oracle':
      return card => foldText(oracleTextOf(card)).includes(value);
    case 'e':
    case 's':
    case 'set':
      return card => card.setCode === value;
    case 'cn':
    case 'number':
      return card => card.collectorNumber.toLowerCase() === value;
    case 'r':
    case 'rarity':
      return card => card.rarity.startsWith(value);
    case 'oracleid':
      return card => card.oracleId === value;
    case 'id':
    case 'identity':
      return colorTest(card => card.colorIdentity, operator === ':' ? '<=' : operator, value);
    case 'c':
    case 'color':
      return colorTest(card => card.colors, operator === ':' ? '>=' : operator, value);
    case 'mv':
    case 'cmc':
      return card => compare(operator, card.manaValue - Number(value));
    case 'f':
    case 'format':
    case 'legal':
      return ['commander', 'edh'].includes(value) ? card => card.legality === 'legal' : undefined;
    case 'game':
      return value === 'paper' ? card => !card.digital : undefined;
    case 'is':
      return Object.hasOwn(KINDS, value) ? KINDS[value] : undefined;
  }
}

/** The part of Scryfall's syntax that the stand-in knows. Like Scryfall, it skips other terms. */
export function parseQuery(text: string): Query {
  const tokens = text.match(TOKEN) ?? [];
  const display: Query['display'] = {};
  const warnings: string[] = [];
  const unbalanced = () => badRequest('Your search contains unclosed parentheses.');

  function term(token: string): Test | undefined {
    if (token === '(') {
      const inner = alternatives();
      if (tokens.shift() !== ')') throw unbalanced();
      return inner;
    }
    if (token.startsWith('-')) {
      const inner = term(token.slice(1) || (tokens.shift() ?? ''));
      return inner && (card => !inner(card));
    }
    const [, keyword, operator = '', value = ''] = TERM.exec(foldText(token)) ?? [];
    if (!keyword) {
      const key = nameKey(token);
      if (token.startsWith('!')) return card => titlesOf(card).includes(key);
      return key ? card => titlesOf(card).some(title => title.includes(key)) : undefined;
    }
    if (DISPLAY_KEYS.includes(keyword)) {
      display[keyword] = value;
      return undefined;
    }
    const test = keywordTest(keyword, operator, value.replaceAll('"', ''));
    if (!test) warnings.push(`Invalid expression “${token}” was ignored.`);
    return test;
  }

  function alternatives(): Test | undefined {
    const groups: Test[][] = [[]];
    while (tokens.length > 0 && tokens[0] !== ')') {
      const token = tokens.shift() ?? '';
      if (/^or$/i.test(token)) groups.push([]);
      const test = /^(or|and)$/i.test(token) ? undefined : term(token);
      if (test) groups.at(-1)?.push(test);
    }
    const usable = groups.filter(tests => tests.length > 0);
    if (usable.length === 0) return undefined;
    return card => usable.some(tests => tests.every(test => test(card)));
  }

  const matches = alternatives();
  if (tokens.length > 0) throw unbalanced();
  if (!matches) throw badRequest(['All of your terms were ignored.', ...warnings].join(' '));
  return {matches, display, warnings};
}
