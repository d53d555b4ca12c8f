import {PRAGMAS, type Statement} from '@deckbuilder/core/catalogue/database';
import startSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';

/** After a reload the last page's worker holds the files a moment longer, and this lock with them. */
const holdingFiles = () =>
  new Promise<void>(resolve => {
    void navigator.locks.request('catalogue-files', () => new Promise(() => resolve()));
  });

// This file system needs no cross-origin isolation, which would break Apple's sign-in window.
const pool = Promise.all([startSqlite(), holdingFiles()]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({name: 'catalogue', initialCapacity: 8}),
);
pool.catch(() => {});

const connections = new Map<string, Database>();

async function using<T>(name: string, work: (connection: Database) => T): Promise<T> {
  const {OpfsSAHPoolDb} = await pool;
  let connection = connections.get(name);
  if (!connection) {
    connection = new OpfsSAHPoolDb(`/${name}`);
    connections.set(name, connection);
    for (const pragma of PRAGMAS) connection.exec(pragma);
  }
  return work(connection);
}

const api = {
  text: (name: string, sql: string, values?: string[]) =>
    using(name, connection => (connection.selectValue(sql, values) as string | undefined) ?? null),

  transact: (name: string, statements: Statement[]) =>
    using(name, connection => {
      connection.exec('begin');
      try {
        for (const [sql, bind] of statements) connection.exec({sql, bind});
        connection.exec('commit');
      } catch (error) {
        // After some failures, such as a full disk, SQLite has rolled back by itself.
        try {
          connection.exec('rollback');
        } catch {}
        throw error;
      }
    }),

  async erase(name: string) {
    const files = await pool;
    connections.get(name)?.close();
    connections.delete(name);
    for (const file of [name, `${name}-journal`]) files.unlink(`/${file}`);
  },
};
export type WorkerDatabase = typeof api;

expose(api);
postMessage('started');
