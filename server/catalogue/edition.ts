import {hash, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import type {Manifest, Part} from '@deckbuilder/core/api/catalogue';
import type {Card} from '@deckbuilder/core/cards/card';
import {setsOf} from '@deckbuilder/core/cards/cardCatalog';
import type {CardSet} from '@deckbuilder/core/cards/cardSource';
import {type CatalogueSource, checksumOf} from '@deckbuilder/core/catalogue/install';
import {
  type packText,
  PICTURE_HOST,
  type PrintingRow,
  type Style,
  unpackCard,
  unpackText,
} from '@deckbuilder/core/catalogue/rows';
import {
  CATALOGUE_FORMAT,
  DAILY_TABLES,
  type Row,
  type Table,
  TABLES,
} from '@deckbuilder/core/catalogue/tables';
import {Pacer} from '@deckbuilder/core/shared/pace';
import {Numbering, type Numberings, tableRows} from './tableRows';

/** A phone checks a part between two frames, and a lost connection wastes at most a few. */
const PART_LENGTH = 400_000;
/** A device that is further behind downloads the whole catalogue. */
const EDITIONS_OF_CHANGES = 45;

/** Gzipped parts, by id. */
export interface PartStore {
  get(id: string): Promise<Uint8Array | undefined>;
  set(id: string, gzipped: Uint8Array): Promise<unknown>;
}

async function textOf(store: PartStore, id: string) {
  const gzipped = await store.get(id);
  if (!gzipped) throw new Error(`The catalogue has no part ${id}.`);
  return (await promisify(gunzip)(gzipped)).toString();
}

/** An edition as a device would download it, for tools that need no server. */
export const sourceOf = (manifest: Manifest, store: PartStore): CatalogueSource => ({
  manifest: async () => manifest,
  part: id => textOf(store, id),
});

/** Gathers one table's rows into parts. */
class PartWriter {
  readonly parts: Part[] = [];
  private rows: string[] = [];
  private length = 0;

  constructor(
    private readonly table: Table,
    private readonly store: PartStore,
  ) {}

  /** Whether it is time to flush. */
  add([id, ...values]: Row): boolean {
    const text = JSON.stringify([id - this.rows.length, ...values]);
    this.rows.push(text);
    return (this.length += text.length) >= PART_LENGTH;
  }

  async flush() {
    if (this.rows.length === 0) return;
    const text = `[${this.rows.join()}]`;
    [this.rows, this.length] = [[], 0];
    const id = hash('sha256', text).slice(0, 32);
    const gzipped = await promisify(gzip)(text);
    await this.store.set(id, gzipped);
    this.parts.push({id, table: this.table, checksum: checksumOf(text), bytes: gzipped.length});
  }
}

async function* rowsByPart(manifest: Manifest | undefined, table: Table, store: PartStore) {
  for (const part of [...(manifest?.whole ?? []), ...(manifest?.daily ?? [])]) {
    if (part.table !== table) continue;
    const rows: Row[] = JSON.parse(await textOf(store, part.id));
    rows.forEach((row, at) => (row[0] += at));
    yield rows;
  }
}

async function mapRows<K, V>(parts: AsyncIterable<Row[]>, entryOf: (row: Row) => [K, V]) {
  const map = new Map<K, V>();
  for await (const rows of parts) for (const row of rows) map.set(...entryOf(row));
  return map;
}

async function numberingsOf(previous: Manifest | undefined, store: PartStore): Promise<Numberings> {
  const numbering = async (table: Table, keyOf: (value: unknown) => string) =>
    new Numbering(
      await mapRows(rowsByPart(previous, table, store), ([id, key]) => [keyOf(key), id]),
    );
  return {
    cards: await numbering('texts', String),
    printings: await numbering('details', String),
    styles: await numbering('styles', JSON.stringify),
  };
}

export interface EditionInput {
  cards: readonly Card[];
  /** Scryfall's list, which knows other programs' set codes. By default, the cards' own sets. */
  sets?: CardSet[];
  fetchedAt: number;
  previous?: Manifest;
  signal?: AbortSignal;
}

/** Writes an edition's parts, and those that lead to it from the previous one. */
export async function buildEdition(input: EditionInput, store: PartStore): Promise<Manifest> {
  const {cards, sets = setsOf(cards), fetchedAt} = input;
  const previous = input.previous?.format === CATALOGUE_FORMAT ? input.previous : undefined;
  const pacer = new Pacer(input.signal);
  const rows = await tableRows(cards, sets, await numberingsOf(previous, store), pacer);
  const [whole, daily, changes]: [Part[], Part[], Part[]] = [[], [], []];

  for (const table of TABLES) {
    const isDaily = DAILY_TABLES.includes(table);
    const oldRows = previous && !isDaily ? new Set<string>() : undefined;
    for await (const old of rowsByPart(oldRows && previous, table, store)) {
      for (const row of old) oldRows?.add(JSON.stringify(row));
    }
    const [all, changed] = [new PartWriter(table, store), new PartWriter(table, store)];
    for (const row of rows[table]) {
      if (all.add(row)) await all.flush().then(() => pacer.rest());
      if (oldRows?.has(JSON.stringify(row)) === false && changed.add(row)) await changed.flush();
    }
    await Promise.all([all.flush(), changed.flush()]);
    (isDaily ? daily : whole).push(...all.parts);
    changes.push(...changed.parts);
  }
  return {
    format: CATALOGUE_FORMAT,
    series: previous?.series ?? randomUUID(),
    edition: (previous?.edition ?? 0) + 1,
    fetchedAt,
    printings: cards.length,
    whole,
    changes: previous ? [...previous.changes, changes].slice(-EDITIONS_OF_CHANGES) : [],
    daily,
  };
}

/** An edition's printings, a part at a time. */
export async function* readEdition(manifest: Manifest, store: PartStore): AsyncGenerator<Card[]> {
  const byId = <V>(table: Table, valueOf: (row: Row) => V) =>
    mapRows(rowsByPart(manifest, table, store), row => [row[0], valueOf(row)]);
  const texts = await byId('texts', row =>
    unpackText(row[1] as string, row[2] as ReturnType<typeof packText>),
  );
  const styles = await byId('styles', row => row[1] as Style);
  const ranks = await byId('ranks', row => row[1]);
  const cardIds = await byId('printings', row => row[1] as number);
  const prices = await byId('prices', row => row.slice(2));
  const origin = {fetchedAt: manifest.fetchedAt, pictureHost: PICTURE_HOST};
  for await (const rows of rowsByPart(manifest, 'details', store)) {
    yield rows.map(([id, ...details]) => {
      const cardId = cardIds.get(id)!;
      const row = [...details, ...prices.get(id)!, ranks.get(cardId)] as unknown as PrintingRow;
      return unpackCard(row, texts.get(cardId)!, styles.get(row[1])!, origin);
    });
  }
}
