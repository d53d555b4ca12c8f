import type {Card} from '../card';
import {type Field, FIELDS, traitTest, type Value} from './fields';
import type {Operator} from './tokens';

/**
 * What a search asks. It is tested on cards in memory by `matcherOf`, and on the catalogue as SQL.
 * `Item` is what a caller's own terms are about, such as a stack in the collection.
 */
export type Condition<Item = never> =
  | {kind: 'all' | 'any'; parts: Condition<Item>[]}
  | {kind: 'not'; part: Condition<Item>}
  | {kind: 'compare'; field: Field; operator: Operator; value: string | number | {field: Field}}
  | {kind: 'contains'; field: Field; text: string; isWord?: boolean}
  | {kind: 'oneOf'; field: Field; values: number[]}
  | {kind: 'own'; test(item: Item): boolean};

export const allOf = <Item>(...parts: Condition<Item>[]): Condition<Item> =>
  parts.length === 1 ? parts[0]! : {kind: 'all', parts};

export const anyOf = <Item>(...parts: Condition<Item>[]): Condition<Item> =>
  parts.length === 1 ? parts[0]! : {kind: 'any', parts};

export const not = <Item>(part: Condition<Item>): Condition<Item> => ({kind: 'not', part});

export const contains = (field: Field, text: string) => ({kind: 'contains', field, text}) as const;

export const COMPARISONS: Record<Operator, (a: string | number, b: string | number) => boolean> = {
  ':': (a, b) => a === b,
  '=': (a, b) => a === b,
  '!=': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
};

/** The fields that a condition reads. */
export function fieldsOf<Item>(condition: Condition<Item>): Field[] {
  if ('parts' in condition) return condition.parts.flatMap(fieldsOf);
  if ('part' in condition) return fieldsOf(condition.part);
  return 'field' in condition ? [condition.field] : [];
}

/** An item without a card matches only the caller's own terms. */
export type Matcher<Item> = (card: Card | undefined, item: Item) => boolean;

export function matcherOf<Item = void>(condition: Condition<Item>): Matcher<Item> {
  if (condition.kind === 'own') return (_, item) => condition.test(item);
  if (condition.kind === 'not') {
    const matches = matcherOf(condition.part);
    return (card, item) => !matches(card, item);
  }
  if ('parts' in condition) {
    const parts = condition.parts.map(matcherOf);
    const decisive = condition.kind === 'any';
    return (card, item) => {
      for (let at = 0; at < parts.length; at++) {
        if (parts[at]!(card, item) === decisive) return decisive;
      }
      return !decisive;
    };
  }
  const read: (card: Card) => Value = FIELDS[condition.field];
  if (condition.kind === 'contains') {
    const {text} = condition;
    const hasTrait = traitTest(condition.field, text);
    if (hasTrait) return card => !!card && hasTrait(card);
    return card => !!card && ((read(card) as string | null)?.includes(text) ?? false);
  }
  if (condition.kind === 'oneOf') {
    const {values} = condition;
    return card => !!card && values.includes(read(card) as number);
  }
  const {operator, value} = condition;
  const holds = COMPARISONS[operator];
  const readOther = typeof value === 'object' ? FIELDS[value.field] : () => value;
  return card => {
    if (!card) return false;
    const own = read(card);
    const other = readOther(card);
    return own !== null && other !== null && holds(own, other);
  };
}
