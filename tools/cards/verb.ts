import {loadCatalog} from '@deckbuilder/server/cards/cardFile';
import {userPath} from '@deckbuilder/server/userPath';
import {Command} from 'commander';

export const defineVerb = (name: string, description: string) =>
  new Command(name)
    .description(description)
    .requiredOption('--cards <file>', 'Scryfall JSON Lines, plain or gzipped');

export const catalogFor = (options: {cards: string}) => loadCatalog(userPath(options.cards));

export function printLine(value: unknown) {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}
