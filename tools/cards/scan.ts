import {userPath} from '@deckbuilder/server/userPath';
import {decodePhoto} from './photo';
import {photoScanner} from './photoScanner';
import {catalogFor, defineVerb, printLine} from './verb';

export const scanVerb = defineVerb('scan', 'Reads the cards in photos.')
  .option('--many', 'each photo shows a fan, a spread, a binder page or a deck')
  .argument('<photo...>')
  .action(async (files: string[], options: {cards: string; many?: boolean}) => {
    let scanner;
    for (const file of files) {
      const picture = await decodePhoto(userPath(file), options.many).catch((error: Error) => {
        // One bad photo does not cost the answers for the others.
        console.error(`cards: ${file} cannot be read as a picture. ${error.message}`);
        process.exitCode = 1;
      });
      if (!picture) continue;
      scanner ??= await photoScanner(await catalogFor(options));
      const start = performance.now();
      const cards = await scanner(picture, options.many);
      printLine({file, ms: Math.round((performance.now() - start) * 10) / 10, cards});
    }
  });
