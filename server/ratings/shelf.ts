import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {RatingRows} from '@deckbuilder/core/scoring/ratings/ratings';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {type Database, IN_MEMORY} from '../db/database';
import {ratingFiles} from './schema';

export const RATING_KINDS = ratingFiles.kind.enumValues;
export type RatingKind = (typeof RATING_KINDS)[number];

/** Where the operator's ratings are kept: for each kind, its rows as JSON. */
export interface RatingShelf {
  /** Changes with every write. Undefined until the first. */
  versionOf(kind: RatingKind): Promise<string | undefined>;
  read(kind: RatingKind): Promise<string | undefined>;
  write(kind: RatingKind, body: string): Promise<void>;
}

export function databaseShelf(db: Database): RatingShelf {
  const column = (name: 'version' | 'body') => async (kind: RatingKind) => {
    const rows = await db
      .select({value: ratingFiles[name]})
      .from(ratingFiles)
      .where(eq(ratingFiles.kind, kind));
    return rows[0]?.value;
  };
  return {
    versionOf: column('version'),
    read: column('body'),
    async write(kind, body) {
      const set = {version: randomUUID(), body};
      await db
        .insert(ratingFiles)
        .values({kind, ...set})
        .onConflictDoUpdate({target: ratingFiles.kind, set});
    },
  };
}

/**
 * The embedded database admits one process, so beside it ratings are files, which the command can
 * replace while the server runs.
 */
export function folderShelf(dataDir: string): RatingShelf {
  const folder = join(dataDir, 'ratings');
  const pathOf = (kind: RatingKind) => join(folder, `${kind}.json`);
  return {
    async versionOf(kind) {
      if (!existsSync(pathOf(kind))) return undefined;
      const {mtimeNs, size} = await stat(pathOf(kind), {bigint: true});
      return `${mtimeNs}-${size}`;
    },
    read: async kind => (existsSync(pathOf(kind)) ? readFile(pathOf(kind), 'utf8') : undefined),
    async write(kind, body) {
      await mkdir(folder, {recursive: true, mode: 0o700});
      const draft = `${pathOf(kind)}.${randomUUID()}`;
      await writeFile(draft, body, {flush: true});
      await rename(draft, pathOf(kind));
    },
  };
}

export const shelfOf = ({settings: {DATABASE_URL, DATA_DIR}, db}: ServerContext) =>
  DATABASE_URL || DATA_DIR === IN_MEMORY ? databaseShelf(db) : folderShelf(DATA_DIR);

/** Empty while nothing has been loaded, which is also what a new device knows. */
export async function shelfVersion(shelf: RatingShelf): Promise<string> {
  const versions = await Promise.all(RATING_KINDS.map(shelf.versionOf));
  return versions.some(Boolean) ? versions.join('/') : '';
}

/** The rows were checked when they were loaded. */
export async function readShelf(shelf: RatingShelf): Promise<RatingRows> {
  // The version is read first: rows that arrive in between are then fetched again, never missed.
  const version = await shelfVersion(shelf);
  const rowsOf = async (kind: RatingKind) => JSON.parse((await shelf.read(kind)) ?? '[]');
  return {version, salt: await rowsOf('salt'), combos: await rowsOf('combos')};
}
