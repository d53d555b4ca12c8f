import {rmSync} from 'node:fs';
import type {Card} from '@deckbuilder/core/cards/card';
import {CatalogueReader} from '@deckbuilder/core/catalogue/catalogueReader';
import {type Database, PRAGMAS} from '@deckbuilder/core/catalogue/database';
import {installCatalogue} from '@deckbuilder/core/catalogue/install';
import {PICTURE_HOST} from '@deckbuilder/core/catalogue/rows';
import {buildEdition, type PartStore, sourceOf} from '@deckbuilder/server/catalogue/edition';
import Sqlite from 'libsql';

const IN_MEMORY = ':memory:';

/** The device's database, in Node. */
export function nodeDatabase(path = IN_MEMORY): Database {
  let connection: Sqlite.Database | undefined;
  function connect() {
    if (!connection) {
      connection = new Sqlite(path);
      for (const pragma of PRAGMAS) connection.exec(pragma);
    }
    return connection;
  }
  const run = (sql: string, values: string[] = []) => {
    const [row] = connect().prepare(sql).all(values) as object[];
    return row ? Object.values(row)[0] : null;
  };
  return {
    text: async (sql, values) => run(sql, values),
    async transact(statements) {
      const sqlite = connect();
      sqlite.exec('begin');
      try {
        for (const [sql, values = []] of statements) sqlite.prepare(sql).run(values);
        sqlite.exec('commit');
      } finally {
        if (sqlite.inTransaction) sqlite.exec('rollback');
      }
    },
    async erase() {
      connection?.close();
      connection = undefined;
      if (path !== IN_MEMORY) rmSync(path, {force: true});
    },
  };
}

export function memoryParts(): PartStore {
  const parts = new Map<string, Uint8Array>();
  return {get: async id => parts.get(id), set: async (id, gzipped) => parts.set(id, gzipped)};
}

/** Builds a catalogue as the server does, and installs it as a device does. */
export async function catalogueOf(cards: readonly Card[], database = nodeDatabase()) {
  const parts = memoryParts();
  const manifest = await buildEdition({cards, fetchedAt: Date.now()}, parts);
  const {fetchedAt} = await installCatalogue(database, sourceOf(manifest, parts));
  return new CatalogueReader(database, {fetchedAt, pictureHost: PICTURE_HOST});
}
