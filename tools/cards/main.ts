import {Command} from 'commander';
import {findVerb} from './find';
import {readVerb} from './read';
import {rateVerb} from './rate';
import {replayVerb} from './replay';
import {scanVerb} from './scan';
import {scoreVerb} from './score';
import {watchVerb} from './watch';

const program = new Command('cards').description("Runs the app's own code without a screen.");
program.addCommand(findVerb);
program.addCommand(readVerb);
program.addCommand(scoreVerb);
program.addCommand(rateVerb);
program.addCommand(scanVerb);
program.addCommand(watchVerb);
program.addCommand(replayVerb);

// A reader such as `head` may close the pipe once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

program.parseAsync().catch((error: Error) => {
  console.error(`cards: ${error.message}`);
  process.exitCode = 1;
});
