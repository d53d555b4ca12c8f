import {Command} from 'commander';
import {readVerb} from './read';

const program = new Command('cards').description("Runs the app's own code without a screen.");
program.addCommand(readVerb);

program.parseAsync().catch((error: Error) => {
  console.error(`cards: ${error.message}`);
  process.exitCode = 1;
});
