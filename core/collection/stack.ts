import {sumBy} from 'es-toolkit/math';
import {ensure} from '../shared/collections';
import type {Change, LocalStore} from '../store/localStore';
import {type CollectionEntry, PURCHASE_FIELDS, stackKey, type Traits} from './entry';

export {stackKey};

/** Equal entries, shown and edited as one row. Its id is its oldest entry's. */
export interface Stack extends Traits {
  id: string;
  quantity: number;
  /** When copies were last added. */
  addedAt: number;
  /** Oldest first. Each has its own cost and date. */
  entries: readonly CollectionEntry[];
}

export const oldestFirst = (a: CollectionEntry, b: CollectionEntry) =>
  a.addedAt - b.addedAt || (a.id < b.id ? -1 : 1);

function stackOf(entries: CollectionEntry[]): Stack {
  if (entries.length > 1) entries.sort(oldestFirst);
  const stack = {...(entries[0] as CollectionEntry), entries};
  // A stack that is spread into new copies must not give them its oldest entry's cost.
  if (stack.cost !== undefined || stack.acquired !== undefined) {
    for (const field of PURCHASE_FIELDS) stack[field] = undefined;
  }
  if (entries.length > 1) {
    stack.quantity = sumBy(entries, entry => entry.quantity);
    stack.addedAt = entries.at(-1)?.addedAt ?? 0;
  }
  return stack;
}

/** The collection as stacks. A change to the store rebuilds only the stacks that it touches. */
export class StackIndex {
  private readonly stacks = new Map<string, Stack>();
  private listed?: Stack[];

  constructor(private readonly store: LocalStore) {
    // Most stacks have one entry, and this runs at every start, so only the others are grouped.
    const shared = new Map<string, CollectionEntry[]>();
    store.all('entries').forEach(entry => {
      const key = stackKey(entry);
      const first = this.stacks.get(key);
      if (first) ensure(shared, key, () => [...first.entries]).push(entry);
      else this.stacks.set(key, stackOf([entry]));
    });
    shared.forEach((entries, key) => this.stacks.set(key, stackOf(entries)));
    store.subscribe(({entries}) => entries && this.update(entries));
  }

  /** The same array until the collection changes. */
  all(): readonly Stack[] {
    return (this.listed ??= [...this.stacks.values()]);
  }

  matching(traits: Traits): Stack | undefined {
    return this.stacks.get(stackKey(traits));
  }

  holding(entryId: string): Stack | undefined {
    const entry = this.store.stored('entries', entryId);
    return entry && this.matching(entry);
  }

  private update(changes: Change<'entries'>[]) {
    const changed = new Set(changes.map(({id}) => id));
    const touched = new Map<string, CollectionEntry[]>();
    const entriesLike = (entry: CollectionEntry) => {
      const key = stackKey(entry);
      const kept = () => this.stacks.get(key)?.entries.filter(({id}) => !changed.has(id)) ?? [];
      return ensure(touched, key, kept);
    };
    for (const {before, after} of changes) {
      if (before) entriesLike(before);
      if (after) entriesLike(after).push(after);
    }
    for (const [key, entries] of touched) {
      if (entries.length > 0) this.stacks.set(key, stackOf(entries));
      else this.stacks.delete(key);
    }
    this.listed = undefined;
  }
}
