import {Refusal} from '../../shared/refusal';

const MAX_QUERY_LENGTH = 1_000;
const TOKEN = /-?\(|\)|(?:[^\s()"]|"[^"]*"?)+/g;
const TERM = /^(-?)([a-z_]+)(<=|>=|!=|[:=<>])(.*)$/is;
/** These say how to list the results, and not which. */
const DISPLAY_KEYWORDS = ['order', 'sort', 'direction', 'dir', 'unique', 'prefer', 'include'];

export type Operator = ':' | '=' | '!=' | '<' | '<=' | '>' | '>=';

export const badSearch = (cause: string) => new Refusal('badSearch', cause, {cause});

export const strayBracket = () => badSearch('A closing bracket has no opening one.');

export const isOpening = (token: string) => token === '(' || token === '-(';

/** Words, terms and brackets. Phones type curly quotes, which count as straight ones. */
export function tokensOf(text: string): string[] {
  if (text.length > MAX_QUERY_LENGTH) {
    throw badSearch(`A search can have at most ${MAX_QUERY_LENGTH} characters.`);
  }
  return text.replace(/[“”„]/g, '"').match(TOKEN) ?? [];
}

/** The parts of a token such as `-mv>=3`, or null for a word. */
export function termOf(token: string) {
  const [, minus, keyword, operator, value = ''] = TERM.exec(token) ?? [];
  if (!keyword) return null;
  return {
    isNegated: minus === '-',
    keyword: keyword.toLowerCase(),
    operator: operator as Operator,
    value: value.replace(/"/g, ''),
  };
}

export const isDisplayTerm = (token: string) =>
  DISPLAY_KEYWORDS.includes(termOf(token)?.keyword ?? '');

/**
 * A search as Scryfall must be asked it: for paper cards unless it says otherwise, with open quotes
 * and brackets closed, and with `order:` and its like outside all brackets.
 */
export function scryfallQuery(text: string): string {
  const tokens = tokensOf(text).map(token => (token.split('"').length % 2 ? token : `${token}"`));
  const filters = ['('];
  let depth = 1;
  const close = () => (isOpening(filters.at(-1) ?? '') ? filters.pop() : filters.push(')'));
  for (const token of tokens.filter(each => !isDisplayTerm(each))) {
    depth += Number(isOpening(token)) - Number(token === ')');
    if (depth === 0) throw strayBracket();
    if (token === ')') close();
    else filters.push(token);
  }
  for (; depth > 0; depth--) close();
  const namesGame = filters.some(token => /^-?(game:|is:digital)/i.test(token));
  return [...filters, !namesGame && 'game:paper', ...tokens.filter(isDisplayTerm)]
    .filter(Boolean)
    .join(' ');
}
