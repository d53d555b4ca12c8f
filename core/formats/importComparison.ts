import {once} from 'es-toolkit/function';
import {sumBy} from 'es-toolkit/math';
import {frontName, nameKey} from '../cards/names';
import type {Copies} from '../collection/edits';
import {
  type CollectionEntry,
  placeKey,
  PURCHASE_FIELDS,
  purchaseOf,
  stackKey,
  type Traits,
  traitsOf,
} from '../collection/entry';
import {DECK_PREFIX, writtenLocation} from '../collection/place';
import {oldestFirst} from '../collection/stack';
import {groupBy} from '../shared/collections';
import type {StoreReader} from '../store/transaction';
import {cardOrRef, type PlannedRow} from './importPlan';

/** Add only what the collection lacks, add everything, or make the collection match the file. */
export const IMPORT_CHOICES = ['new', 'all', 'match'] as const;
export type ImportChoice = (typeof IMPORT_CHOICES)[number];

export interface ImportEffect {
  added: Copies[];
  removed: Map<CollectionEntry, number>;
  /** Copies that are there already, and lack the cost or date that the file gives. */
  filled: {entry: CollectionEntry; count: number; copies: Copies}[];
}

interface Listed {
  copies: Copies;
  traits: Traits;
  /** The file gives a name alone, so any printing is the card that it means. */
  isAnyPrinting: boolean;
}

function listedIn(rows: readonly PlannedRow[]): Listed[] {
  return rows.flatMap(row => {
    const card = cardOrRef(row);
    const isAnyPrinting = !row.scryfallId && !row.setCode && !row.setName;
    const part = (quantity: number, tradeable: boolean) => {
      const traits = traitsOf(card, row);
      traits.tradeable = tradeable;
      const copies = {...traits, ...purchaseOf(row as Partial<Copies>), card, quantity};
      return quantity > 0 ? [{copies, traits, isAnyPrinting}] : [];
    };
    return [...part(row.quantity - row.tradeQuantity, false), ...part(row.tradeQuantity, true)];
  });
}

/** One way in which copies in a file can be copies in the collection. */
interface Likeness {
  keyOf(traits: Traits): string;
  appliesTo?(listed: Listed): boolean;
  /** How the collection's copies would be written in a file. By default as they are. */
  asWritten?(entry: CollectionEntry): Traits;
}

const kindOf = ({finish, language, proxy}: Traits) => `\0${finish}${language}${proxy}`;
const byName = (traits: Traits) => nameKey(frontName(traits.name)) + kindOf(traits);
const byPrinting = (traits: Traits) =>
  traits.collectorNumber
    ? `${traits.setCode} ${traits.collectorNumber}${kindOf(traits)}`
    : byName(traits);
const CARD_LIKENESSES: Likeness[] = [
  {keyOf: byPrinting},
  {keyOf: byName, appliesTo: listed => listed.isAnyPrinting || !listed.traits.scryfallId},
];

const inSameState = ({keyOf, appliesTo}: Likeness): Likeness[] => [
  {keyOf: traits => `${keyOf(traits)}${traits.condition}${placeKey(traits.location)}`, appliesTo},
  {
    keyOf: traits => keyOf(traits) + traits.condition,
    appliesTo: listed => !listed.traits.location && (appliesTo?.(listed) ?? true),
  },
];

/** To match a file, a copy must also be in its condition and, if it names one, its location. */
const STRICT: Likeness[] = [{keyOf: stackKey}, ...CARD_LIKENESSES.flatMap(inSameState)];

/** Our own CSV names a built deck in the location of its copies. */
const inSameDeck = (reader: StoreReader): Likeness => ({
  keyOf: stackKey,
  appliesTo: listed => listed.traits.location.startsWith(DECK_PREFIX),
  asWritten: entry =>
    entry.heldBy ? {...entry, heldBy: '', location: writtenLocation(reader, entry)} : entry,
});

/** A copy that has been moved or regraded since the last import is still there. */
const LOOSE: Likeness[] = [{keyOf: stackKey}, ...CARD_LIKENESSES];

const lacks = (entry: CollectionEntry, copies: Copies) =>
  PURCHASE_FIELDS.some(field => entry[field] === undefined && copies[field] !== undefined);

/** Pairs the file's copies with the collection's, by the closest likeness first. */
function pairUp(entries: CollectionEntry[], file: Listed[], likenesses: Likeness[]): ImportEffect {
  const unpaired = new Map(entries.map(entry => [entry, entry.quantity]));
  const wanted = new Map(file.map(listed => [listed, listed.copies.quantity]));
  const filled: ImportEffect['filled'] = [];

  const hasPurchases = file.some(({copies}) => copies.cost !== undefined || copies.acquired);

  function pair(listed: Listed, candidates: CollectionEntry[] = []) {
    for (let entry = candidates.at(-1); entry && wanted.has(listed); entry = candidates.at(-1)) {
      const [held, needed] = [unpaired.get(entry) ?? 0, wanted.get(listed) ?? 0];
      const count = Math.min(held, needed);
      if (lacks(entry, listed.copies)) filled.push({entry, count, copies: listed.copies});
      if (count < needed) wanted.set(listed, needed - count);
      else wanted.delete(listed);
      if (count < held) unpaired.set(entry, held - count);
      else unpaired.delete(candidates.pop() as CollectionEntry);
    }
  }

  for (const {keyOf, appliesTo, asWritten} of likenesses) {
    for (const isSamePurchase of hasPurchases ? [true, false] : [false]) {
      const open = [...wanted.keys()].filter(listed => appliesTo?.(listed) ?? true);
      if (open.length === 0 || unpaired.size === 0) break;
      const suffix = ({cost, acquired}: Copies | CollectionEntry) =>
        isSamePurchase ? `\0${cost}${acquired}` : '';
      const groups = groupBy(
        unpaired.keys(),
        entry => keyOf(asWritten?.(entry) ?? entry) + suffix(entry),
      );
      for (const listed of open)
        pair(listed, groups.get(keyOf(listed.traits) + suffix(listed.copies)));
    }
  }
  const added = Array.from(wanted, ([{copies}, quantity]) => ({...copies, quantity}));
  return {added, removed: unpaired, filled};
}

export type ImportEffects = Record<ImportChoice, () => ImportEffect>;

/** What each way of importing `rows` would do. Each is worked out when it is first asked for. */
export function compareImport(
  entries: readonly CollectionEntry[],
  rows: readonly PlannedRow[],
  reader: StoreReader,
): ImportEffects {
  const held = entries
    .filter(entry => entry.quantity > 0)
    .sort(oldestFirst)
    .reverse();
  const file = listedIn(rows);
  return {
    all: once(() => ({added: file.map(({copies}) => copies), removed: new Map(), filled: []})),
    new: once(() => ({...pairUp(held, file, [inSameDeck(reader), ...LOOSE]), removed: new Map()})),
    match: once(() => pairUp(held, file, [inSameDeck(reader), ...STRICT])),
  };
}

export const countsOf = ({added, removed, filled}: ImportEffect) => ({
  added: sumBy(added, copies => copies.quantity),
  removed: sumBy([...removed.values()], count => count),
  filled: sumBy(filled, ({count}) => count),
});

export type ImportCounts = ReturnType<typeof countsOf>;

/** A file that is mostly there already is taken to be the same collection again. */
export const usualChoice = (effects: ImportEffects): ImportChoice =>
  2 * countsOf(effects.new()).added < countsOf(effects.all()).added ? 'new' : 'all';
