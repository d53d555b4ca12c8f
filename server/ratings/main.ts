import {Command, Option} from 'commander';
import {IN_MEMORY, openDatabase} from '../db/database';
import {readSettings} from '../settings';
import {userPath} from '../userPath';
import {readRatings} from './readRatings';
import {databaseShelf, folderShelf, RATING_KINDS, type RatingKind} from './shelf';

async function load(files: string[], {clear = []}: {clear?: RatingKind[]}) {
  if (files.length + clear.length === 0) throw new Error('Name a file to load, or use --clear.');
  const settings = readSettings(process.env);
  const {DATABASE_URL, DATA_DIR} = settings;
  if (!DATABASE_URL && DATA_DIR === IN_MEMORY)
    throw new Error('A database in memory cannot be reached from here.');

  const gathered = await readRatings(files.map(userPath));
  const connection = DATABASE_URL ? await openDatabase(settings) : undefined;
  const shelf = connection ? databaseShelf(connection.db) : folderShelf(userPath(DATA_DIR));
  try {
    for (const kind of RATING_KINDS) {
      const rows = gathered[kind];
      if (rows.length === 0 && !clear.includes(kind)) continue;
      await shelf.write(kind, JSON.stringify(rows));
      console.log(
        `${kind}: ${rows.length} rows in ${connection ? 'the database' : userPath(DATA_DIR)}`,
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
