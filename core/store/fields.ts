import {isEqual} from 'es-toolkit/predicate';
import type {SyncedRecord} from '../shared/record';

/** The stamp that stands for every field that has not been edited: the time of the first version. */
const UNEDITED = '*';
const BOOKKEEPING = ['id', 'updatedAt', 'stamps'];

type ItemOf<List> = List extends readonly (infer Item)[] ? Item : never;

interface ListRules<Item> {
  keyOf(item: Item): string;
  /** Fields of a row that are worked out, so that a new value is no edit. */
  derived?: readonly (keyof Item)[];
}

/** How a record divides into the parts that are stamped and merged. By default each field is one. */
export interface FieldRules<Row> {
  /** Fields that make sense only together, under the name of their shared stamp. */
  groups?: Record<string, readonly (keyof Row)[]>;
  /** Lists in which each row is a part. */
  lists?: {[Field in keyof Row]?: ListRules<ItemOf<Row[Field]>>};
  /** Fields that are worked out or merged by other rules, so that a new value is no edit. */
  derived?: readonly (keyof Row)[];
}

type Fields = Record<string, unknown>;
type Loose = SyncedRecord & Fields;
type LooseRules = FieldRules<Record<string, Fields[]>>;

const asStored = (value: object): unknown => JSON.parse(JSON.stringify(value));

/** Equal once stored: the order of fields does not count, nor do undefined ones. */
export const isSameValue = (a: unknown, b: unknown) =>
  a === b || (a instanceof Object && b instanceof Object && isEqual(asStored(a), asStored(b)));

const partOf = ({groups = {}}: LooseRules, field: string) =>
  Object.keys(groups).find(name => groups[name]?.includes(field)) ?? field;

const isEditable = (rules: LooseRules, field: string) =>
  !BOOKKEEPING.includes(field) && !rules.derived?.includes(field);

const rowsByPart = (field: string, list: ListRules<Fields>, record: Fields) =>
  new Map(((record[field] ?? []) as Fields[]).map(row => [`${field}/${list.keyOf(row)}`, row]));

/** The parts in which two versions of a record differ. */
export function editedParts<Row>(fieldRules: FieldRules<Row>, from: Row, to: Partial<Row>) {
  const [rules, before, after] = [fieldRules as LooseRules, from as Fields, to as Fields];
  const parts = new Set<string>();
  for (const field in {...before, ...after}) {
    if (before[field] === after[field] || !isEditable(rules, field)) continue;
    const list = rules.lists?.[field];
    if (!list) {
      if (!isSameValue(before[field], after[field])) parts.add(partOf(rules, field));
      continue;
    }
    const [oldRows, newRows] = [rowsByPart(field, list, before), rowsByPart(field, list, after)];
    const blanks = Object.fromEntries(list.derived?.map(name => [name, null]) ?? []);
    for (const part of new Set([...oldRows.keys(), ...newRows.keys()])) {
      const [old, now] = [oldRows.get(part), newRows.get(part)];
      if (old !== now && !isSameValue({...old, ...blanks}, {...now, ...blanks})) parts.add(part);
    }
  }
  return parts;
}

/** When a part was last edited. It is 0 for one that never was, so that any edit beats it. */
export const stampOf = (record: SyncedRecord, part: string) => record.stamps?.[part] ?? 0;

export const firstVersionAt = (record: SyncedRecord) =>
  record.stamps?.[UNEDITED] ?? record.updatedAt;

/** A record's stamps after an edit, which is always later than the one that it replaces. */
export function stampsAfter(before: SyncedRecord, parts: Iterable<string>, time: number) {
  const stamps: Record<string, number> = {[UNEDITED]: before.updatedAt, ...before.stamps};
  for (const part of parts) stamps[part] = Math.max(time, stampOf(before, part) + 1);
  return stamps;
}

/** Each part from the version that edited it last. Ties, and derived fields, go to `theirs`. */
export function mergeFields<Row extends SyncedRecord>(
  fieldRules: FieldRules<Row>,
  ourRow: Row,
  theirRow: Row,
): Row {
  const [rules, ours, theirs] = [fieldRules as LooseRules, ourRow as Loose, theirRow as Loose];
  const isOurs = (part: string) => {
    const [our, their] = [stampOf(ours, part), stampOf(theirs, part)];
    return our || their ? our > their : firstVersionAt(ours) > firstVersionAt(theirs);
  };
  const mergeList = (field: string, list: ListRules<Fields>) => {
    const [ourRows, theirRows] = [rowsByPart(field, list, ours), rowsByPart(field, list, theirs)];
    const [later, earlier] =
      ours.updatedAt > theirs.updatedAt ? [ourRows, theirRows] : [theirRows, ourRows];
    const parts = [...new Set([...later.keys(), ...earlier.keys()])];
    return parts.flatMap(part => (isOurs(part) ? ourRows : theirRows).get(part) ?? []);
  };

  const merged: Fields = {};
  for (const field in {...theirs, ...ours}) {
    const list = rules.lists?.[field];
    const source = isEditable(rules, field) && isOurs(partOf(rules, field)) ? ours : theirs;
    const value = list ? mergeList(field, list) : source[field];
    if (value !== undefined) merged[field] = value;
  }
  const stamps = {...theirs.stamps};
  for (const part in ours.stamps) stamps[part] = Math.max(stampOf(ours, part), stamps[part] ?? 0);
  stamps[UNEDITED] = Math.max(firstVersionAt(ours), firstVersionAt(theirs));
  return {...merged, stamps} as Row;
}

/** Whether two versions hold the same values, edited at the same times. */
export function isSameVersion(a: SyncedRecord, b: SyncedRecord) {
  const content = (row: SyncedRecord) => ({...row, updatedAt: 0, stamps: stampsAfter(row, [], 0)});
  return isSameValue(content(a), content(b));
}
