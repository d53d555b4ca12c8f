import {userPath} from '@deckbuilder/server/userPath';
import {z} from 'zod';
import {readTextFile} from './read';
import {replayStory, storySchema} from './replayStory';
import {catalogFor, defineVerb, printLine} from './verb';

function storiesIn(text: string) {
  return text.split('\n').flatMap((line, at) => {
    try {
      return line.trim() ? [storySchema.parse(JSON.parse(line))] : [];
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not valid JSON.';
      throw new Error(`Line ${at + 1} is not a story. ${cause}`);
    }
  });
}

export const replayVerb = defineVerb('replay', 'Plays stories of edits on several devices.')
  .argument('<stories>', 'JSON Lines of {id, steps}')
  .action(async (path: string, options: {cards: string}) => {
    const stories = storiesIn(await readTextFile(userPath(path)));
    if (stories.length === 0) throw new Error(`There are no stories in ${path}.`);
    const source = await catalogFor(options);
    // Only this verb needs the server, which is slow to load.
    const server = await (await import('./replayServer')).startReplayServer();
    try {
      for (const story of stories) printLine(await replayStory(server, source, story));
    } finally {
      await server.close();
    }
  });
