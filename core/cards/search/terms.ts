import {range} from 'es-toolkit/math';
import {COLORS} from '../card';
import {nameKey, plainNumber} from '../names';
import {anyOf, COMPARISONS, type Condition, contains, not} from './condition';
import {CARD_TRAITS, colorCode, type Field, listed, PRINTING_TRAITS, RARITIES} from './fields';
import type {Operator} from './tokens';

/** Reads a term's value, in lower case and without accents. Undefined if it cannot. */
export type Term<Item = never> = (value: string, operator: Operator) => Condition<Item> | undefined;

/** Terms by keyword. */
export type Terms<Item = never> = Record<string, Term<Item>>;

/** A term that is only ever true or false, such as `t:elf`. */
export const plainTerm =
  <Item = never>(read: (value: string) => Condition<Item> | undefined): Term<Item> =>
  (value, operator) => {
    const condition = read(value);
    if (operator === '!=') return condition && not(condition);
    return operator === ':' || operator === '=' ? condition : undefined;
  };

/** The number in `3`, `$1.50` or `1,50`. */
export function numberIn(value: string): number | undefined {
  const [, digits] = /^[$€]?(-?(?:\d+[.,]?\d*|[.,]\d+))[$€]?$/.exec(value) ?? [];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

const compare = (field: Field, operator: Operator, value: string | number | {field: Field}) =>
  ({kind: 'compare', field, operator, value}) as const;

const lookUp = <T>(table: Record<string, T>, key: string) =>
  Object.hasOwn(table, key) ? table[key] : undefined;

const COLOR_NAMES: Record<string, string> = Object.fromEntries(
  `white:w blue:u black:b red:r green:g colorless: colourless: c: azorius:wu dimir:ub rakdos:br
   gruul:rg selesnya:gw orzhov:wb izzet:ur golgari:bg boros:rw simic:gu bant:gwu esper:wub
   grixis:ubr jund:brg naya:rgw abzan:wbg jeskai:urw sultai:bgu mardu:rwb temur:gur
   silverquill:wb prismari:ur witherbloom:bg lorehold:rw quandrix:gu rainbow:wubrg`
    .split(/\s+/)
    .map(pair => pair.split(':')),
);
const COLOR_SETS = range(2 ** COLORS.length).map(code =>
  COLORS.filter((_, at) => Math.floor(code / 2 ** at) % 2),
);

/** `c:rg` means at least those colours, and `id:rg` at most. A number counts colours. */
const colorTerm =
  (field: Field, usualOperator: Operator): Term =>
  (value, written) => {
    const where = (test: (colors: string[]) => boolean): Condition => ({
      kind: 'oneOf',
      field,
      values: COLOR_SETS.filter(test).map(colorCode),
    });
    if (/^\d$/.test(value)) return where(colors => COMPARISONS[written](colors.length, +value));
    if (/^m(ulti(colou?r(ed)?)?)?$/.test(value)) {
      return plainTerm(() => where(colors => colors.length > 1))(value, written);
    }
    const letters = lookUp(COLOR_NAMES, value) ?? value;
    if (!/^[wubrg]*$/.test(letters)) return undefined;
    const wanted = [...new Set(letters.toUpperCase())];
    const operator = written !== ':' ? written : letters ? usualOperator : '=';
    return where(colors => {
      const [few, many] = colors.length < wanted.length ? [colors, wanted] : [wanted, colors];
      const isNested = few.every(color => many.includes(color));
      return isNested ? COMPARISONS[operator](colors.length, wanted.length) : operator === '!=';
    });
  };

const NUMBER_FIELDS: Record<string, Field> = {
  mv: 'manaValue',
  cmc: 'manaValue',
  pow: 'power',
  power: 'power',
  tou: 'toughness',
  toughness: 'toughness',
};

/** Any of `fields` may match, against a number or another figure of the card, as in `pow>tou`. */
const numberTerm =
  (...fields: [Field, ...Field[]]): Term =>
  (value, operator) => {
    const other = lookUp(NUMBER_FIELDS, value);
    if (other) return compare(fields[0], operator, {field: other});
    const number = numberIn(value);
    if (number === undefined) return undefined;
    return anyOf(...fields.map(field => compare(field, operator, number)));
  };

const priceTerm =
  (field: Field): Term =>
  (value, operator) => {
    const price = numberIn(value);
    return price === undefined ? undefined : compare(field, operator, Math.round(price * 100));
  };

/** A type may be cut short, as in `t:legend`, but these are whole types that begin others. */
const WHOLE_TYPES = 'bat cow hippo land monk mount omen plan plane town'.split(' ');

const cardTrait = (trait: string) => contains('cardTraits', listed([trait]));
const printingTrait = (trait: string) => contains('printingTraits', listed([trait]));
const TRAIT_ALIASES: Record<string, string> = {ub: 'universesbeyond', gc: 'gamechanger'};

function traitNamed(written: string) {
  const trait = lookUp(TRAIT_ALIASES, written) ?? written;
  if (lookUp(CARD_TRAITS, trait)) return cardTrait(trait);
  return lookUp(PRINTING_TRAITS, trait) && printingTrait(trait);
}

const inCommander = (trait: string) =>
  plainTerm(format => (/^(commander|edh)$/.test(format) ? cardTrait(trait) : undefined));

const BY_KEYWORDS: Terms = {
  'name n': plainTerm(name => contains('titles', nameKey(name))),
  't type': plainTerm(type =>
    contains('types', WHOLE_TYPES.includes(type) ? ` ${type} ` : ` ${type}`),
  ),
  // Only Scryfall knows `~` for the card's name.
  'o oracle': plainTerm(text => (text.includes('~') ? undefined : contains('rules', text))),
  'kw keyword': plainTerm(keyword => contains('keywords', listed([keyword]))),
  'c color colour': colorTerm('colors', '>='),
  'id identity ci commander': colorTerm('identity', '<='),
  'mv cmc manavalue': numberTerm('manaValue'),
  'pow power': numberTerm('power', 'backPower'),
  'tou toughness': numberTerm('toughness', 'backToughness'),
  'loy loyalty': numberTerm('loyalty'),
  'r rarity': (value, operator) => {
    const rank = RARITIES.findIndex(rarity => rarity.startsWith(value)) + 1;
    return rank ? compare('rarity', operator, rank) : undefined;
  },
  'set s e edition': plainTerm(code =>
    /^[a-z\d]{2,6}$/.test(code) ? compare('setCode', '=', code) : undefined,
  ),
  'cn number': (value, operator) =>
    /[<>]/.test(operator)
      ? numberTerm('numberValue')(value, operator)
      : compare('number', operator, plainNumber(value)),
  'a artist': plainTerm(artist => contains('artist', artist)),
  usd: priceTerm('usd'),
  eur: priceTerm('eur'),
  'f format legal': inCommander('legal'),
  banned: inCommander('banned'),
  game: plainTerm(game => (game === 'paper' ? not(printingTrait('digital')) : undefined)),
  oracleid: plainTerm(id => compare('oracleId', '=', id)),
  is: plainTerm(traitNamed),
  not: plainTerm(trait => {
    const condition = traitNamed(trait);
    return condition && not(condition);
  }),
};

/** The part of Scryfall's syntax that works on the device. */
export const CARD_TERMS: Terms = Object.fromEntries(
  Object.entries(BY_KEYWORDS).flatMap(([keywords, term]) =>
    keywords.split(' ').map(keyword => [keyword, term]),
  ),
);
