import CRC32 from 'crc-32';
import {sumBy} from 'es-toolkit/math';
import type {Manifest, Part} from '../api/catalogue';
import {stopIfCancelled} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {type Database, readJson, type Statement} from './database';
import {CATALOGUE_FORMAT, COLUMNS, DAILY_TABLES, type Table, TABLES} from './tables';

/** Requests under way while a part is being saved. */
const PARTS_AHEAD = 3;

export type Edition = Pick<Manifest, 'format' | 'series' | 'edition' | 'fetchedAt' | 'printings'>;

/** What the database remembers about itself. */
export interface Notes {
  installed?: Edition;
  /** A download that is under way, and how many of its parts are saved. */
  staged?: {plan: string; parts: number};
  /** The user does not want the catalogue. */
  isDeclined?: boolean;
}

export interface CatalogueSource {
  manifest(signal?: AbortSignal): Promise<Manifest>;
  part(id: string, signal?: AbortSignal): Promise<string>;
}

export interface InstallOptions {
  signal?: AbortSignal;
  onProgress?(progress: {doneBytes: number; totalBytes: number}): void;
}

export const checksumOf = (text: string) => CRC32.str(text);

export async function readNotes(database: Database): Promise<Notes> {
  const exists = await database.text("select name from sqlite_schema where name = 'notes'");
  return (exists && (await readJson<Notes>(database, 'select notes from notes'))) || {};
}

export const savingNotes = (notes: Notes): Statement[] => [
  ['create table if not exists notes (id integer primary key, notes)'],
  ['replace into notes values (1, ?)', [JSON.stringify(notes)]],
];

const staging = (table: string) => `new_${table}`;
const statements = (...sql: string[]) => sql.map((text): Statement => [text]);

export const DROP_STAGING = statements(
  ...TABLES.map(table => `drop table if exists ${staging(table)}`),
);

const CREATE_STAGING = statements(
  ...TABLES.map(
    table => `create table ${staging(table)} (id integer primary key, ${COLUMNS[table].join()})`,
  ),
);

/** SQLite parses the part itself, off the JavaScript thread. */
function saving(table: Table, text: string): Statement {
  const values = ['key + (value ->> 0)', ...COLUMNS[table].map((_, at) => `value ->> ${at + 1}`)];
  return [`replace into ${staging(table)} select ${values.join()} from json_each(?)`, [text]];
}

const replacing = (table: Table) => [
  `drop table if exists ${table}`,
  `alter table ${staging(table)} rename to ${table}`,
];

/** `cards.titles` is a list such as `|fire|ice|`, of keys that hold no punctuation. */
const indexingTitles = (from: string) =>
  `insert or ignore into titles select value, c.id from ${from} c,
   json_each('["' || replace(trim(c.titles, '|'), '|', '","') || '"]')`;

/** Indexes do not compress, so they are made here and not downloaded. */
const REPLACE_ALL = statements(
  ...TABLES.flatMap(replacing),
  'create index printings_card on printings (card)',
  'create index printings_number on printings (setCode, number)',
  'create index details_id on details (scryfallId)',
  ...['mtgoId', 'mtgoFoilId', 'tcgplayerId', 'cardmarketId'].map(
    id => `create index details_${id} on details (${id}) where ${id} is not null`,
  ),
  'drop table if exists titles',
  'create table titles (title, card, primary key (title, card)) without rowid',
  indexingTitles('cards'),
);

/** The daily tables list everything that exists, so what they lack was withdrawn. */
const APPLY_CHANGES = statements(
  ...DAILY_TABLES.flatMap(replacing),
  `delete from titles where card in (select id from ${staging('cards')})`,
  indexingTitles(staging('cards')),
  ...TABLES.filter(table => !DAILY_TABLES.includes(table)).flatMap(table => [
    `replace into ${table} select * from ${staging(table)}`,
    `drop table ${staging(table)}`,
  ]),
  'delete from titles where card not in (select id from ranks)',
  ...['cards', 'rules', 'texts'].map(
    table => `delete from ${table} where id not in (select id from ranks)`,
  ),
  ...['printings', 'details'].map(
    table => `delete from ${table} where id not in (select id from prices)`,
  ),
);

/** The parts that turn `installed` into the manifest's edition, or null if none can. */
function changesSince(installed: Edition | undefined, manifest: Manifest): Part[] | null {
  if (installed?.series !== manifest.series) return null;
  const behind = manifest.edition - installed.edition;
  return behind > 0 && behind <= manifest.changes.length
    ? manifest.changes.slice(-behind).flat()
    : null;
}

async function download(source: CatalogueSource, part: Part, signal?: AbortSignal) {
  const text = await source.part(part.id, signal);
  if (checksumOf(text) === part.checksum && Object.hasOwn(COLUMNS, part.table)) return text;
  throw new Refusal('catalogueGarbled', 'Part of the catalogue arrived damaged.');
}

/**
 * Brings the database to the source's edition. Parts are saved one by one beside the tables in
 * use, so a download that is cut off goes on where it stopped, and one transaction swaps them in.
 */
export async function installCatalogue(
  database: Database,
  source: CatalogueSource,
  {signal, onProgress}: InstallOptions = {},
): Promise<Edition> {
  const manifest = await source.manifest(signal);
  const {format, series, edition, fetchedAt, printings} = manifest;
  if (format !== CATALOGUE_FORMAT) {
    throw new Refusal('catalogueFormat', `The server's catalogue is in format ${format}.`);
  }
  const {installed, staged} = await readNotes(database);
  // A cache on the way may still hold yesterday's manifest.
  if (
    installed?.series === series &&
    installed.edition >= edition &&
    installed.fetchedAt >= fetchedAt
  )
    return installed;

  const changes = changesSince(installed, manifest);
  const parts = [...(changes ?? manifest.whole), ...manifest.daily];
  const plan = String(checksumOf(parts.map(part => part.id).join()));
  const noting = (done: number) => savingNotes({installed, staged: {plan, parts: done}});
  const bytesOf = (some: Part[]) => sumBy(some, part => part.bytes);
  const first = staged?.plan === plan ? staged.parts : 0;
  if (first === 0) await database.transact([...DROP_STAGING, ...CREATE_STAGING, ...noting(0)]);

  const texts = new Map<number, Promise<string>>();
  for (let at = first; at < parts.length; at++) {
    onProgress?.({doneBytes: bytesOf(parts.slice(0, at)), totalBytes: bytesOf(parts)});
    for (let next = at + texts.size; next < parts.length && next <= at + PARTS_AHEAD; next++) {
      const text = download(source, parts[next]!, signal);
      // Its failure is heard when its turn comes.
      text.catch(() => {});
      texts.set(next, text);
    }
    const text = await texts.get(at)!;
    texts.delete(at);
    stopIfCancelled(signal);
    await database.transact([saving(parts[at]!.table as Table, text), ...noting(at + 1)]);
  }

  const newest = {format, series, edition, fetchedAt, printings};
  await database.transact([
    ...(changes ? APPLY_CHANGES : REPLACE_ALL),
    ...savingNotes({installed: newest}),
  ]);
  // Gives back the space of the replaced edition. Without room for that, it is reused later.
  if (installed && !changes) await database.text('vacuum').catch(() => {});
  return newest;
}
