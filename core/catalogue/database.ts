export type Statement = [sql: string, values?: string[]];

/** One SQLite file, as each platform provides it. Calls run in the order that they were made. */
export interface Database {
  /** The first column of the first row. Answers cross to JavaScript fastest as one JSON text. */
  text(...statement: Statement): Promise<string | null>;
  /** All or nothing, also if the app is killed. */
  transact(statements: Statement[]): Promise<void>;
  /** Deletes the file, however damaged. The next call finds an empty database. */
  erase(): Promise<void>;
}

/** Run by each platform when it opens the file. A search scans about 10 MB, which stay cached. */
export const PRAGMAS = ['pragma cache_size = -24000', 'pragma temp_store = memory'];

export const readJson = async <T>(database: Database, ...statement: Statement): Promise<T> =>
  JSON.parse((await database.text(...statement)) ?? 'null');

/** Text as an SQL literal. SQLite would take a null character for the statement's end. */
export const quoted = (text: string) => `'${text.replaceAll("'", "''").replaceAll('\0', ' ')}'`;
