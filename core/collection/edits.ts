import type {Card} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, refOf} from '../cards/cardRef';
import {newId} from '../shared/record';
import {Refusal} from '../shared/refusal';
import type {Transaction} from '../store/transaction';
import {type CollectionEntry, DEFAULT_TRAITS, MAX_QUANTITY, type Traits} from './entry';
import {type Stack, stackKey} from './stack';

export interface Copies extends Partial<Omit<Traits, keyof CardRef>> {
  /** A bare reference adds a row whose card is looked up later. */
  card: Card | CardRef;
  quantity: number;
}

function traitsOf(copies: Copies): Traits {
  const {scryfallId, name, setCode, collectorNumber} = refOf(copies.card);
  return {
    scryfallId,
    name,
    setCode,
    collectorNumber,
    finish: copies.finish ?? DEFAULT_TRAITS.finish,
    condition: copies.condition ?? DEFAULT_TRAITS.condition,
    language: copies.language ?? DEFAULT_TRAITS.language,
    proxy: copies.proxy ?? DEFAULT_TRAITS.proxy,
    tradeable: copies.tradeable ?? DEFAULT_TRAITS.tradeable,
    location: copies.location?.trim() ?? DEFAULT_TRAITS.location,
    notes: copies.notes ?? DEFAULT_TRAITS.notes,
  };
}

/** Adds copies as new entries, one for each distinct set of traits. */
export function addCopies(
  tx: Transaction,
  additions: Iterable<Copies>,
  idFor: (position: number) => string = newId,
): CollectionEntry[] {
  const merged = new Map<string, Traits & {quantity: number}>();
  for (const copies of additions) {
    if ('fetchedAt' in copies.card) keepCard(tx, copies.card);
    const traits = traitsOf(copies);
    const key = stackKey(traits);
    const quantity = (merged.get(key)?.quantity ?? 0) + copies.quantity;
    if (quantity > MAX_QUANTITY) {
      const details = {name: traits.name, limit: MAX_QUANTITY};
      throw new Refusal('tooManyCopies', `More than ${MAX_QUANTITY} of ${traits.name}.`, details);
    }
    merged.set(key, Object.assign(traits, {quantity}));
  }
  return Array.from(merged.values(), (row, position) =>
    tx.put('entries', Object.assign(row, {id: idFor(position), addedAt: tx.now})),
  );
}

/** The stack's entries as they are now, less any that an earlier step removed or moved. */
function currentEntries(tx: Transaction, stack: Stack): CollectionEntry[] {
  const key = stackKey(stack);
  return stack.entries.flatMap(({id}) => {
    const entry = tx.get('entries', id);
    return entry && stackKey(entry) === key ? [entry] : [];
  });
}

/** Takes up to `count` copies, newest first, and returns how many were missing. */
export function takeCopies(tx: Transaction, stack: Stack, count: number): number {
  let wanted = count;
  for (const entry of currentEntries(tx, stack).reverse()) {
    if (wanted === 0) break;
    const taken = Math.min(wanted, entry.quantity);
    if (taken === entry.quantity) tx.remove('entries', entry.id);
    else tx.put('entries', {...entry, quantity: entry.quantity - taken});
    wanted -= taken;
  }
  return wanted;
}

export function removeStack(tx: Transaction, stack: Stack) {
  takeCopies(tx, stack, Infinity);
}

/** Changes every copy in a stack. If that makes it equal to another stack, the two show as one. */
export function changeStack(tx: Transaction, stack: Stack, traits: Partial<Traits>) {
  for (const entry of currentEntries(tx, stack)) {
    const changed = {...entry, ...traits};
    changed.location = changed.location.trim();
    if (stackKey(changed) !== stackKey(entry)) tx.put('entries', changed);
  }
}

/** Saves the entry form: a new quantity, new traits, and perhaps another printing. */
export function editStack(tx: Transaction, stack: Stack, edited: Copies) {
  if ('fetchedAt' in edited.card) keepCard(tx, edited.card);
  const extra = edited.quantity - stack.quantity;
  if (extra < 0) takeCopies(tx, stack, -extra);
  changeStack(tx, stack, traitsOf(edited));
  if (extra > 0) addCopies(tx, [{...edited, quantity: extra}]);
}

/** Moves some of a stack's copies to another location. */
export function splitStack(tx: Transaction, stack: Stack, count: number, location: string) {
  const quantity = count - takeCopies(tx, stack, count);
  if (quantity > 0) addCopies(tx, [{...stack, card: refOf(stack), quantity, location}]);
}
