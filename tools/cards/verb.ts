import {resolve} from 'node:path';
import {loadCatalog} from '@deckbuilder/server/cards/cardFile';
import {Command} from 'commander';

/** npm runs scripts in the package's folder; a relative path means the folder that the user is in. */
export const userPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

export const defineVerb = (name: string, description: string) =>
  new Command(name)
    .description(description)
    .requiredOption('--cards <file>', 'Scryfall JSON Lines, plain or gzipped');

export const catalogFor = (options: {cards: string}) => loadCatalog(userPath(options.cards));

export function printLine(value: unknown) {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}
