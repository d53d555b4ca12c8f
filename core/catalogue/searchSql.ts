import {allOf, type Condition, fieldsOf} from '../cards/search/condition';
import {CARD_FIELDS, type Field, listed, PRINTING_FIELDS} from '../cards/search/fields';
import type {Search} from '../cards/search/parseSearch';
import {quoted} from './database';
import {OBSCURITY, type Table} from './tables';

const OTHER_TABLES: Partial<Record<Field, Table>> = {
  oracleId: 'texts',
  rules: 'rules',
  edhrecRank: 'ranks',
  usd: 'prices',
  eur: 'prices',
};

const tableOf = (field: Field): Table =>
  field in CARD_FIELDS ? 'cards' : field in PRINTING_FIELDS ? 'printings' : OTHER_TABLES[field]!;

const isOfPrinting = (field: Field) => ['printings', 'prices'].includes(tableOf(field));

const columnOf = (field: Field) =>
  tableOf(field) === 'prices'
    ? `coalesce(prices.${field}, prices.${field}Foil, prices.${field}Etched)`
    : `${tableOf(field)}.${field}`;

function sqlOf(condition: Condition): string {
  switch (condition.kind) {
    case 'all':
    case 'any':
      return `(${condition.parts.map(sqlOf).join(condition.kind === 'all' ? ' and ' : ' or ') || 1})`;
    case 'not':
      return `(not coalesce(${sqlOf(condition.part)}, 0))`;
    case 'contains':
      return `instr(${columnOf(condition.field)}, ${quoted(condition.text)})`;
    case 'oneOf':
      return `${columnOf(condition.field)} in (${condition.values.join()})`;
    case 'compare': {
      const {field, operator, value} = condition;
      const other =
        typeof value === 'object'
          ? columnOf(value.field)
          : typeof value === 'string'
            ? quoted(value)
            : Math.max(-1e15, Math.min(value, 1e15));
      return `${columnOf(field)} ${operator.replace(':', '=')} ${other}`;
    }
    case 'own':
      throw new Error('The catalogue knows only terms about cards.');
  }
}

/** `base`, with the other tables that hold these fields. A cross join keeps them in this order. */
function tablesFor(base: 'cards' | 'printings', fields: Field[]) {
  const cardId = base === 'cards' ? 'cards.id' : 'printings.card';
  const joins = [...new Set(fields.map(tableOf))]
    .filter(table => table !== base)
    .map(
      table =>
        `cross join ${table} on ${table}.id = ${table === 'prices' ? 'printings.id' : cardId}`,
    );
  // A subquery that joins `cards` again can still name the outer card by `cardId`.
  const first = base === 'cards' ? '(select id as cardId, * from cards) cards' : base;
  return [first, ...joins].join(' ');
}

const conjunctsOf = (condition: Condition): Condition[] =>
  condition.kind === 'all' ? condition.parts.flatMap(conjunctsOf) : [condition];

const hasTitle = (keys: string[]) =>
  `(${keys.map(key => `instr(cards.titles, ${quoted(listed([key]))})`).join(' or ') || 0})`;

/** Lower is a closer name: the very name, a word's start, any part, a near spelling. A card's
 * own name comes before another's face. */
function closeness(phrase: string, near: string[]) {
  const within = `instr(cards.titles, ${quoted(phrase)})`;
  return `case when not ${within} then 6 - ${hasTitle(near)}
    when ${hasTitle([phrase])} then 1
    when ${hasTitle(near)} then 2
    when instr(cards.titles, ${quoted(`|${phrase}`)}) or instr(cards.name, ${quoted(` ${phrase}`)}) then 3
    else 4 end, not (${[phrase, ...near].map(key => `cards.titles glob ${quoted(`${listed([key])}*`)}`).join(' or ')})`;
}

export interface Window {
  offset: number;
  limit: number;
}

/**
 * A query for one JSON array of `[printing's row id, whether it is obscure]`, obscure ones last.
 * `near` are the titles that the search's phrase may be a mistyping of.
 */
export function searchSql(search: Search, near: string[], {offset, limit}: Window): string {
  const {condition, phrase, order} = search;
  const isNamed = hasTitle(phrase ? [phrase, ...near] : []);
  const obscure = search.withExtras
    ? 'cards.id < 0'
    : `(cards.obscurity = ${OBSCURITY.extra} or cards.obscurity and not ${isNamed})`;
  const sortedBy: Field[] = order?.fields ?? (phrase ? ['edhrecRank'] : []);
  const sorting = (column: (field: Field) => string) =>
    [
      'obscure',
      ...(phrase && !order ? [closeness(phrase, near)] : []),
      ...sortedBy.map(field => `${column(field)} ${order?.descending ? 'desc' : 'asc'} nulls last`),
      'cards.name',
    ].join();
  const window = `limit ${limit} offset ${offset}`;

  if (search.everyPrinting) {
    return `select json_group_array(json_array(id, obscure)) from (
      select printings.id, ${obscure} as obscure
      from ${tablesFor('printings', [...fieldsOf(condition), ...sortedBy, 'name'])}
      where ${sqlOf(condition)}
      order by ${sorting(columnOf)}, printings.released desc, printings.id ${window})`;
  }

  // Most terms are about the card, and testing those once for all its printings is far quicker.
  const conjuncts = conjunctsOf(condition);
  const isOfCard = (part: Condition) => !fieldsOf(part).some(isOfPrinting);
  const ofCard = allOf(...conjuncts.filter(isOfCard));
  const ofPrinting = allOf(...conjuncts.filter(part => !isOfCard(part)));
  const printingFields = fieldsOf(ofPrinting);
  const printed = `from ${tablesFor('printings', printingFields)} where ${sqlOf(ofPrinting)}`;
  // The plus drops the id's affinity, with which SQLite could not use the index.
  const ofShown = (column: string) =>
    printingFields.length === 0
      ? `(select ${column} from ranks cross join printings on printings.id = usualPrinting
          cross join prices on prices.id = usualPrinting where ranks.id = cardId)`
      : `(select ${column} from ${tablesFor('printings', [...printingFields, 'usd'])}
          where printings.card = +cardId and ${sqlOf(ofPrinting)} order by preference limit 1)`;
  const sortColumn = (field: Field) =>
    isOfPrinting(field) ? ofShown(columnOf(field)) : columnOf(field);

  return `select json_group_array(json_array(${ofShown('printings.id')}, obscure)) from (
    select cardId, ${obscure} as obscure
    from ${tablesFor('cards', [...fieldsOf(ofCard), ...sortedBy.filter(field => !isOfPrinting(field))])}
    where ${sqlOf(ofCard)} ${printingFields.length > 0 ? `and cardId in (select printings.card ${printed})` : ''}
    order by ${sorting(sortColumn)}, cardId ${window})`;
}
