import {join} from 'node:path';
import type {AppOptions} from '@deckbuilder/server/app';
import {IN_MEMORY} from '@deckbuilder/server/db/database';
import {listenUntilStopped} from '@deckbuilder/server/listen';
import {DEFAULT_DATA_DIR} from '@deckbuilder/server/settings';
import {userPath} from '@deckbuilder/server/userPath';
import {Command, Option} from 'commander';
import {assembleProduct, type CardChoice} from './product';

const NAME = 'trading-card-deck-builder';

type BuiltFolders = Pick<AppOptions, 'webRoot' | 'migrationsFolder'>;

/** The sample's invented cards must never end up in a real collection. */
function dataFolder({demo}: CardChoice) {
  const chosen = process.env.DATA_DIR || DEFAULT_DATA_DIR;
  if (chosen === IN_MEMORY) return chosen;
  return join(userPath(chosen), demo ? 'sample' : '');
}

function describeCards({cards, demo}: CardChoice) {
  if (demo) return 'an invented sample, with made-up prices';
  return cards ? `${cards}, with drawn pictures` : 'live from Scryfall';
}

async function serve(choice: CardChoice, folders: BuiltFolders) {
  if (choice.demo && process.env.DATABASE_URL) {
    throw new Error('--demo keeps its data apart, so it cannot be used with DATABASE_URL.');
  }
  if (choice.cards) console.log(`Reading ${choice.cards}…`);
  const env = {LOG_LEVEL: 'warn', ...process.env, DATA_DIR: dataFolder(choice)};
  const {app} = await assembleProduct(choice, env, folders);
  const address = await listenUntilStopped(app);
  console.log(`Cards: ${describeCards(choice)}`);
  console.log(`Data:  ${process.env.DATABASE_URL ? 'the database at DATABASE_URL' : env.DATA_DIR}`);
  console.log(`Open ${address}`);
}

/** Reads the command line, and serves an app that is already built until a signal stops it. */
export async function launch(folders: BuiltFolders) {
  const command = new Command(NAME)
    .description('Serves the app. PORT sets the port, and DATA_DIR the folder for its data.')
    .option('--cards <file>', 'answer card lookups from a Scryfall JSON Lines file', userPath)
    .addOption(new Option('--demo', 'answer them from a small invented sample').conflicts('cards'))
    .parse();
  try {
    await serve(command.opts(), folders);
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    const advice = code === 'EADDRINUSE' ? ' Set PORT to use another port.' : '';
    console.error(`The app could not start: ${message || code}${advice}`);
    process.exit(1);
  }
}
