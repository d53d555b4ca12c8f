import {chunk} from 'es-toolkit/array';
import type {KeyValue} from './keyValue';

const JOURNAL_PREFIX = 'journal/';
/** Leaves room for escapes and wide characters below Android's 2 MB limit on one value. */
const JOURNAL_PAGE_CHARS = 400_000;
/** Bounds the text that the native side holds at once. */
const KEYS_PER_READ = 250;

type Entry = [key: string, value: string];

export interface Database extends KeyValue {
  removeMany(keys: string[]): Promise<void>;
}

/** A write that has been committed to the journal but may not have reached its own keys. */
interface Journal {
  pageKeys: string[];
  entries: Entry[];
}

const isJournalKey = (key: string) => key.startsWith(JOURNAL_PREFIX);

function journalPages(entries: Entry[]): Record<string, string> {
  const pages: Entry[][] = [];
  let chars = Infinity;
  for (const entry of entries) {
    chars += entry[1].length;
    if (chars > JOURNAL_PAGE_CHARS) {
      pages.push([]);
      chars = entry[1].length;
    }
    pages.at(-1)?.push(entry);
  }
  return Object.fromEntries(pages.map((page, at) => [JOURNAL_PREFIX + at, JSON.stringify(page)]));
}

/**
 * Lifts a database's limit on the keys of one call, and keeps `setMany` all-or-nothing. A write
 * with too many keys is first committed as a few large journal pages, and then copied into place.
 * Calls must not overlap a write.
 */
export class BatchedDisk implements KeyValue {
  private journal?: Journal;

  constructor(
    private readonly database: Database,
    private readonly maxKeys: number,
  ) {}

  async getAllKeys() {
    const stored = await this.database.getAllKeys();
    const {entries} = await this.openJournal(stored);
    return [
      ...new Set([...stored.filter(key => !isJournalKey(key)), ...entries.map(([key]) => key)]),
    ];
  }

  async getMany(keys: string[]) {
    const {entries} = await this.openJournal();
    const values = await this.read(keys);
    for (const [key, value] of entries) if (key in values) values[key] = value;
    return values;
  }

  async setMany(values: Record<string, string>) {
    await this.emptyJournal();
    const entries = Object.entries(values);
    if (entries.length <= this.maxKeys) return this.database.setMany(values);
    const pages = journalPages(entries);
    await this.database.setMany(pages);
    this.journal = {pageKeys: Object.keys(pages), entries};
    // The write is safe from here on. If it cannot be copied now, the next write tries again.
    await this.emptyJournal().catch(() => {});
  }

  private async read(keys: string[]) {
    const values: Record<string, string | null> = {};
    for (const batch of chunk(keys, Math.min(KEYS_PER_READ, this.maxKeys))) {
      Object.assign(values, await this.database.getMany(batch));
    }
    return values;
  }

  private async openJournal(storedKeys?: string[]): Promise<Journal> {
    if (this.journal) return this.journal;
    const pageKeys = (storedKeys ?? (await this.database.getAllKeys())).filter(isJournalKey);
    const pages = Object.values(await this.read(pageKeys));
    this.journal = {pageKeys, entries: pages.flatMap(page => JSON.parse(page ?? '[]') as Entry[])};
    return this.journal;
  }

  private async emptyJournal() {
    const {pageKeys, entries} = await this.openJournal();
    if (pageKeys.length === 0) return;
    for (const batch of chunk(entries, this.maxKeys)) {
      await this.database.setMany(Object.fromEntries(batch));
    }
    await this.database.removeMany(pageKeys);
    this.journal = {pageKeys: [], entries: []};
  }
}
