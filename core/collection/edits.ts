import {sumBy} from 'es-toolkit/math';
import type {Card} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, refKey} from '../cards/cardRef';
import {ensure, groupBy} from '../shared/collections';
import {newId} from '../shared/record';
import {Refusal} from '../shared/refusal';
import {deviceIdOf} from '../store/deviceId';
import type {Transaction} from '../store/transaction';
import {
  type CollectionEntry,
  type Labels,
  MAX_QUANTITY,
  type Purchase,
  purchaseOf,
  stackKey,
  type Traits,
  traitsOf,
  traitsSchema,
} from './entry';
import {describeChange, noteStep} from './history';
import {changeEntry, partOf, recountEntry, requireEntry, splitEntry, takeFrom} from './ledger';
import {noteStackmates, recountKey} from './shortfalls';
import type {Stack} from './stack';

export interface Copies extends Partial<Labels>, Purchase {
  /** A bare reference adds a row whose card is looked up later. */
  card: Card | CardRef;
  quantity: number;
}

type Lot = Traits & Purchase & {quantity: number};

const TRAITS = traitsSchema.keyof().options;

/** Stores copies as new entries, with no line in the history. Equal ones make one entry. */
export function putLots(
  tx: Transaction,
  additions: Iterable<Copies>,
  idFor: (lot: Lot, key: string) => string,
): CollectionEntry[] {
  const lots = new Map<string, Lot>();
  for (const copies of additions) {
    if ('fetchedAt' in copies.card) keepCard(tx, copies.card);
    const [traits, purchase] = [traitsOf(copies.card, copies), purchaseOf(copies)];
    const key = stackKey(traits) + JSON.stringify(purchase);
    const quantity = (lots.get(key)?.quantity ?? 0) + copies.quantity;
    if (quantity > MAX_QUANTITY) {
      const details = {name: traits.name, limit: MAX_QUANTITY};
      throw new Refusal('tooManyCopies', `More than ${MAX_QUANTITY} of ${traits.name}.`, details);
    }
    lots.set(key, Object.assign(traits, purchase, {quantity}));
  }
  return Array.from(lots, ([key, lot]) =>
    tx.put('entries', Object.assign(lot, {id: idFor(lot, key), addedAt: tx.now})),
  );
}

/** Adds copies as new entries, one for each distinct set of traits, cost and date. */
export function addCopies(tx: Transaction, additions: Iterable<Copies>): CollectionEntry[] {
  const entries = putLots(tx, additions, () => newId());
  for (const entry of entries) noteStep(tx, entry, entry.quantity, {did: 'add'});
  return entries;
}

/** The stack's entries as they are now, less any that an earlier step emptied or relabelled. */
function currentEntries(tx: Transaction, stack: Stack): CollectionEntry[] {
  const key = stackKey(stack);
  return stack.entries.flatMap(({id}) => {
    const entry = tx.get('entries', id);
    return entry && stackKey(entry) === key ? [entry] : [];
  });
}

/** Has `take` remove up to `count` copies, newest first, and returns how many were missing. */
export function drawCopies(
  tx: Transaction,
  stack: Stack,
  count: number,
  take: (entry: CollectionEntry, count: number) => void,
): number {
  const entries = currentEntries(tx, stack).reverse();
  const drawn = [];
  let wanted = count;
  for (const entry of entries) {
    if (wanted === 0) break;
    const taken = Math.min(wanted, entry.quantity);
    take(entry, taken);
    drawn.push(entry);
    wanted -= taken;
  }
  noteStackmates(tx, drawn, entries);
  return wanted;
}

/** Takes up to `count` copies, and returns how many were missing. */
export const takeCopies = (tx: Transaction, stack: Stack, count: number) =>
  drawCopies(tx, stack, count, (entry, taken) => {
    takeFrom(tx, entry.id, deviceIdOf(tx), taken);
    noteStep(tx, entry, taken, {did: 'take', count: taken});
  });

export function removeStack(tx: Transaction, stack: Stack) {
  takeCopies(tx, stack, Infinity);
}

/** Gives one entry some traits, and notes those that are new to it. */
export function relabel(tx: Transaction, entry: CollectionEntry, traits: Partial<Traits>) {
  const changed = {...entry, ...traits};
  const [before, after] = [traitsOf(entry, entry), traitsOf(changed, changed)];
  const fields = TRAITS.filter(field => before[field] !== after[field]);
  if (fields.length === 0) return;
  const only = (source: Traits) => Object.fromEntries(fields.map(field => [field, source[field]]));
  if (fields.join() === 'location') describeChange(tx, {kind: 'move', location: after.location});
  const {kind} = describeChange(tx, {kind: 'label'});
  changeEntry(tx, entry.id, only(after));
  const copies = kind === 'recount' ? 0 : entry.quantity;
  noteStep(tx, entry, copies, {did: 'label', from: only(before), to: only(after)});
}

/** Changes every copy in a stack. If that makes it equal to another stack, the two show as one. */
export function changeStack(tx: Transaction, stack: Stack, traits: Partial<Traits>) {
  for (const entry of currentEntries(tx, stack)) relabel(tx, entry, traits);
}

/** Says how many copies one entry has, and notes it if that is news. */
export function recount(tx: Transaction, entry: CollectionEntry, quantity: number) {
  recountEntry(tx, entry.id, quantity);
  if (quantity === entry.quantity) return;
  const [from, to] = [entry.recount ?? 0, requireEntry(tx, entry.id).recount ?? 0];
  const step = {did: 'recount', from, to, wasUndone: entry.undone} as const;
  noteStep(tx, entry, Math.abs(quantity - entry.quantity), step);
}

const emptiedByTransaction = new WeakMap<Transaction, Map<string, CollectionEntry[]>>();

/** By card. It is worked out once in a transaction, which may recount many stacks. */
const emptiedEntries = (tx: Transaction) =>
  ensure(emptiedByTransaction, tx, () =>
    groupBy(
      tx.storedRows('entries').filter(entry => entry.quantity === 0 && !entry.undone),
      refKey,
    ),
  );

/**
 * Every entry of the stack is stamped, emptied ones too, so that this recount replaces an earlier
 * one whole. The difference goes to the oldest entries, which other devices are surest to have.
 */
function recountStack(tx: Transaction, stack: Stack, quantity: number) {
  const entries = currentEntries(tx, stack);
  // An entry that an earlier recount emptied has missed any label that the stack has had since.
  const earlier = new Set(entries.map(recountKey).filter(Boolean));
  const emptied = (emptiedEntries(tx).get(refKey(stack)) ?? []).filter(
    entry => stackKey(entry) === stackKey(stack) || earlier.has(recountKey(entry)),
  );
  for (const {id} of emptied) {
    changeEntry(tx, id, {recount: requireEntry(tx, id).recount ?? 0}, ['recount']);
  }
  let difference = quantity - sumBy(entries, entry => entry.quantity);
  const isNews = difference !== 0;
  for (const entry of entries) {
    const counted = Math.max(0, entry.quantity + difference);
    difference -= counted - entry.quantity;
    recount(tx, entry, counted);
  }
  if (isNews) describeChange(tx, {kind: 'recount'}).copies = quantity;
  noteStackmates(tx, entries, entries);
}

/** Saves the entry form: new traits, perhaps another printing, and a quantity if one was typed. */
export function editStack(
  tx: Transaction,
  stack: Stack,
  edited: Omit<Copies, 'quantity'> & {quantity?: number},
) {
  if ('fetchedAt' in edited.card) keepCard(tx, edited.card);
  if (edited.quantity !== undefined) recountStack(tx, stack, edited.quantity);
  changeStack(tx, stack, traitsOf(edited.card, edited));
}

/**
 * Gives some of a stack's copies other labels. They stay the same copies, with the same cost. What
 * two devices change for one `errand` before they sync is changed once, and otherwise twice.
 */
export function changeSome(
  tx: Transaction,
  stack: Stack,
  count: number,
  labels: Partial<Labels>,
  errand?: string,
) {
  const changed = traitsOf(stack, {...stack, ...labels});
  if (stackKey(changed) === stackKey(stack)) return;
  const held = sumBy(currentEntries(tx, stack), entry => entry.quantity);
  if (count >= held) return changeStack(tx, stack, labels);
  const {location} = changed;
  describeChange(tx, location === stack.location ? {kind: 'label'} : {kind: 'move', location});
  drawCopies(tx, stack, count, (entry, moved) => {
    const by = errand ? `${errand}/${partOf(entry.id)}` : deviceIdOf(tx);
    const to = splitEntry(tx, entry, by, moved, labels);
    noteStep(tx, entry, moved, {did: 'move', count: moved, to});
  });
}

/** Moves some of a stack's copies to another location, and out of any deck. */
export const splitStack = (tx: Transaction, stack: Stack, count: number, location: string) =>
  changeSome(tx, stack, count, {location, heldBy: ''});
