import {resolve} from 'node:path';
import {Command, Option} from 'commander';
import {IN_MEMORY, openDatabase} from '../db/database';
import {readSettings} from '../settings';
import {readRatings} from './readRatings';
import {databaseShelf, folderShelf, RATING_KINDS, type RatingKind} from './shelf';

/** npm runs scripts in the package's folder; a relative path means the folder that the user is in. */
const fromUser = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

async function load(files: string[], {clear = []}: {clear?: RatingKind[]}) {
  if (files.length + clear.length === 0) throw new Error('Name a file to load, or use --clear.');
  const settings = readSettings(process.env);
  const {DATABASE_URL, DATA_DIR} = settings;
  if (!DATABASE_URL && DATA_DIR === IN_MEMORY)
    throw new Error('A database in memory cannot be reached from here.');

  const gathered = await readRatings(files.map(fromUser));
  const connection = DATABASE_URL ? await openDatabase(settings) : undefined;
  const shelf = connection ? databaseShelf(connection.db) : folderShelf(fromUser(DATA_DIR));
  try {
    for (const kind of RATING_KINDS) {
      const rows = gathered[kind];
      if (rows.length === 0 && !clear.includes(kind)) continue;
      await shelf.write(kind, JSON.stringify(rows));
      console.log(
        `${kind}: ${rows.length} rows in ${connection ? 'the database' : fromUser(DATA_DIR)}`,
      );
    }
  } finally {
    await connection?.close();
  }
}

new Command('ratings')
  .description('Replaces the salt ratings or the combos that the server gives to apps.')
  .argument(
    '[files...]',
    'salt as CSV or MTGJSON, combos from Commander Spellbook; plain or gzipped',
  )
  .addOption(
    new Option('--clear <kinds...>', "go back to the app's own estimates").choices(RATING_KINDS),
  )
  .action(load)
  .parseAsync()
  .catch(error => {
    console.error(`The ratings were not loaded. ${error.message || error.code}`);
    process.exit(1);
  });
