import {type Database, PRAGMAS} from '@deckbuilder/core/catalogue/database';
import {DocumentDirectoryPath, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {type DB, open} from '@op-engineering/op-sqlite';

/** Not among the caches, which the system may clear just before a visit to a shop with no signal. */
async function openFile(name: string) {
  const location = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/catalogue`;
  await mkdir(location, {NSURLIsExcludedFromBackupKey: true});
  return open({name, location});
}

export function catalogueDatabase(name: string): Database {
  let connection: DB | undefined;
  let last: Promise<unknown> = Promise.resolve();

  /** op-sqlite starts a batch on a later tick than a query, so calls take turns here. */
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  }

  async function connect() {
    if (connection) return connection;
    connection = await openFile(name);
    for (const pragma of PRAGMAS) await connection.execute(pragma);
    return connection;
  }

  return {
    text: (sql, values) =>
      inTurn(async () => {
        const [row = {}] = (await (await connect()).execute(sql, values)).rows;
        return (Object.values(row)[0] as string | undefined) ?? null;
      }),
    transact: statements =>
      inTurn(async () => {
        const batch = statements.map(([sql, values]): [string] | [string, string[]] =>
          values ? [sql, values] : [sql],
        );
        await (await connect()).executeBatch(batch);
      }),
    erase: () =>
      inTurn(async () => {
        const closing = connection ?? (await openFile(name));
        connection = undefined;
        closing.delete();
      }),
  };
}
