import {writeFileSync} from 'node:fs';
import {frontName} from '@deckbuilder/core/cards/names';
import {outcomeOf} from '@deckbuilder/core/scoring/combos/outcomes';
import {partsOf} from '@deckbuilder/core/scoring/combos/parts';
import type {PublishedFile} from '@deckbuilder/core/scoring/combos/published';
import {cardKey, ratingKey} from '@deckbuilder/core/scoring/ratings/ratings';
import {readRatings} from '@deckbuilder/server/ratings/readRatings';
import {userPath} from '@deckbuilder/server/userPath';
import {Command} from 'commander';
import {format, resolveConfig} from 'prettier';
import {z} from 'zod';
import {catalogFor} from '../cards/verb';

const PUBLISHED_FILE = 'core/scoring/combos/published.json';

async function write(path: string, options: {date: string; cards: string; out: string}) {
  const {date, out} = options;
  if (!z.iso.date().safeParse(date).success) throw new Error(`"${date}" is not YYYY-MM-DD.`);
  const {taggedCombos} = await readRatings([userPath(path)]);
  if (taggedCombos.length === 0) throw new Error(`${path} holds no two-card combos.`);
  const listed = new Set(taggedCombos.flatMap(({row}) => row.cards.map(ratingKey)));
  const older = (await catalogFor(options)).cards.filter(
    card => card.releasedAt <= date && !listed.has(cardKey(card)) && partsOf(card).length > 0,
  );
  const file: PublishedFile = {
    date,
    // Sorted, so that a new export makes a small diff.
    pairs: taggedCombos
      .map(({row, tag}): PublishedFile['pairs'][number] => [
        ...(row.cards.sort() as [string, string]),
        tag,
        outcomeOf(row.does),
        ...(row.commanders ?? []),
      ])
      .sort(),
    olderCards: [...new Set(older.map(card => frontName(card.name)))].sort(),
  };
  const style = await resolveConfig(PUBLISHED_FILE);
  writeFileSync(out, await format(JSON.stringify(file), {...style, parser: 'json'}));
  console.log(`${file.pairs.length} pairs in ${out}`);
}

new Command('combos')
  .description('Rewrites the list of published combos that the app carries.')
  .argument('<export>', "Commander Spellbook's variants, as JSON or JSON Lines, plain or gzipped")
  .requiredOption('--date <day>', 'the last release day that the export covers, as YYYY-MM-DD')
  .requiredOption('--cards <file>', 'Scryfall JSON Lines, to tell reprints from new cards')
  .option('--out <file>', 'where to write it', userPath, PUBLISHED_FILE)
  .action(write)
  .parseAsync()
  .catch(error => {
    console.error(`The list was not written. ${error.message || error.code}`);
    process.exit(1);
  });
