import {Command} from 'commander';

const program = new Command('cards').description("Runs the app's own code without a screen.");

program.parseAsync().catch((error: Error) => {
  console.error(`cards: ${error.message}`);
  process.exitCode = 1;
});
