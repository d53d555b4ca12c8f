import {chunk} from 'es-toolkit/array';
import type {KeyValue} from '../store/keyValue';
import {isFresh} from './cardCache';
import type {LookupOptions} from './cardSource';

/** Keeps each stored value near 200 KB; Android cannot read back one of 2 MB. */
const PART_LENGTH = 200_000;

interface Saved<T> {
  fetchedAt: number;
  items: T[];
}

/** A long list that changes slowly. Once fetched it answers at once, offline too, and renews daily. */
export class SavedList<T> {
  private saved?: Promise<Saved<T> | undefined>;

  constructor(
    private readonly disk: KeyValue,
    private readonly key: string,
    private readonly download: (options?: LookupOptions) => Promise<T[]>,
  ) {}

  async get(options?: LookupOptions): Promise<T[]> {
    // An unreadable or unwritable cache costs only another download.
    const saved = await (this.saved ??= this.read().catch(() => undefined));
    if (!saved) return this.renew(options);
    if (!isFresh(saved)) this.renew({background: true}).catch(() => {});
    return saved.items;
  }

  private async renew(options?: LookupOptions) {
    const saved = {items: await this.download(options), fetchedAt: Date.now()};
    this.saved = Promise.resolve(saved);
    await this.write(saved).catch(() => {});
    return saved.items;
  }

  private async read(): Promise<Saved<T> | undefined> {
    const head = (await this.disk.getMany([this.key]))[this.key];
    if (!head) return undefined;
    const {fetchedAt, partKeys} = JSON.parse(head) as {fetchedAt: number; partKeys: string[]};
    const parts = await this.disk.getMany(partKeys);
    return {fetchedAt, items: partKeys.flatMap(key => JSON.parse(parts[key] ?? '') as T[])};
  }

  private write({fetchedAt, items}: Saved<T>) {
    const itemsPerPart = Math.ceil((items.length * PART_LENGTH) / JSON.stringify(items).length);
    const parts = Object.fromEntries(
      chunk(items, itemsPerPart || 1).map((part, at) => [
        `${this.key}/${at}`,
        JSON.stringify(part),
      ]),
    );
    const head = JSON.stringify({fetchedAt, partKeys: Object.keys(parts)});
    return this.disk.setMany({...parts, [this.key]: head});
  }
}
