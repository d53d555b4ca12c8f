import {sumBy} from 'es-toolkit/math';
import {refKey} from '../cards/cardRef';
import type {LocalStore} from '../store/localStore';
import type {CollectionEntry, Traits} from './entry';

/** Equal entries, shown and edited as one row. Its id is its oldest entry's. */
export interface Stack extends Traits {
  id: string;
  quantity: number;
  /** When copies were last added. */
  addedAt: number;
  entries: readonly CollectionEntry[];
}

export const stackKey = (traits: Traits) =>
  `${refKey(traits)}\0${traits.finish}${traits.condition}${+traits.proxy}${+traits.tradeable}` +
  `${traits.language}\0${traits.location}\0${traits.notes}`;

function stackOf(entries: CollectionEntry[]): Stack | undefined {
  entries.sort((a, b) => a.addedAt - b.addedAt || (a.id < b.id ? -1 : 1));
  const [oldest] = entries;
  if (!oldest) return undefined;
  const quantity = sumBy(entries, entry => entry.quantity);
  return {...oldest, quantity, addedAt: entries.at(-1)?.addedAt ?? 0, entries};
}

/** The collection as stacks, kept in step with the store at a constant cost for each change. */
export class StackIndex {
  private readonly stacks = new Map<string, Stack>();
  private listed?: Stack[];

  constructor(private readonly store: LocalStore) {
    for (const entry of store.all('entries').values()) this.insert(entry);
    store.subscribe(({entries}) => {
      if (!entries) return;
      this.listed = undefined;
      for (const {before, after} of entries) {
        if (before) this.withdraw(before);
        if (after) this.insert(after);
      }
    });
  }

  /** The same array until the collection changes. */
  all(): readonly Stack[] {
    return (this.listed ??= [...this.stacks.values()]);
  }

  matching(traits: Traits): Stack | undefined {
    return this.stacks.get(stackKey(traits));
  }

  holding(entryId: string): Stack | undefined {
    const entry = this.store.get('entries', entryId);
    return entry && this.matching(entry);
  }

  private insert(entry: CollectionEntry) {
    const key = stackKey(entry);
    const known = this.stacks.get(key);
    const stack = known && stackOf([...known.entries, entry]);
    this.stacks.set(key, stack ?? {...entry, entries: [entry]});
  }

  private withdraw(entry: CollectionEntry) {
    const key = stackKey(entry);
    const stack = stackOf((this.stacks.get(key)?.entries ?? []).filter(({id}) => id !== entry.id));
    if (stack) this.stacks.set(key, stack);
    else this.stacks.delete(key);
  }
}
