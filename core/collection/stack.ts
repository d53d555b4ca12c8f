import {sumBy} from 'es-toolkit/math';
import {pick} from 'es-toolkit/object';
import {ensure, groupBy} from '../shared/collections';
import type {Change, LocalStore} from '../store/localStore';
import {type CollectionEntry, LATER_LABELS, stackKey, type Traits} from './entry';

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
  const isSingle = entries.length === 1;
  if (!isSingle) entries.sort(oldestFirst);
  const oldest = entries[0] as CollectionEntry;
  const stack: Stack = {
    id: oldest.id,
    scryfallId: oldest.scryfallId,
    name: oldest.name,
    setCode: oldest.setCode,
    collectorNumber: oldest.collectorNumber,
    finish: oldest.finish,
    condition: oldest.condition,
    language: oldest.language,
    proxy: oldest.proxy,
    tradeable: oldest.tradeable,
    location: oldest.location,
    notes: oldest.notes,
    heldBy: oldest.heldBy,
    quantity: isSingle ? oldest.quantity : sumBy(entries, entry => entry.quantity),
    addedAt: (entries[entries.length - 1] as CollectionEntry).addedAt,
    entries,
  };
  return LATER_LABELS.length === 0 ? stack : {...stack, ...pick(oldest, LATER_LABELS)};
}

export const stacksOf = (entries: readonly CollectionEntry[]) =>
  Array.from(groupBy(entries, stackKey).values(), stackOf);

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
