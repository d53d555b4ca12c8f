import {writeFileSync} from 'node:fs';
import {saltFeatures} from '@deckbuilder/core/scoring/salt/features';
import {sumOf} from '@deckbuilder/core/shared/collections';
import {loadCatalog} from '@deckbuilder/server/cards/cardFile';
import {dataPath} from '../bench/measure';
import {legalCards} from '../cards/legalCards';
import {isHeldOut, readSurvey, surveyedCards} from './survey';

const WEIGHTS_FILE = 'core/scoring/salt/weights.json';
const RIDGE = 3;
const SWEEPS = 2_000;

const catalog = await loadCatalog(dataPath('cards', 'cards.jsonl.gz'));
const examples = surveyedCards(legalCards(catalog), readSurvey())
  .filter(({card}) => !isHeldOut(card.name))
  .map(({card, salt}) => ({features: saltFeatures(card), error: salt}));

const columns = [...new Set(examples.flatMap(({features}) => Object.keys(features)))]
  .sort()
  .map(name => ({
    name,
    weight: 0,
    cells: examples
      .map(example => ({example, value: example.features[name] ?? 0}))
      .filter(({value}) => value !== 0),
  }));

// Ridge regression by coordinate descent: each weight in turn takes its best value.
for (let sweep = 0; sweep < SWEEPS; sweep++) {
  for (const column of columns) {
    const slope =
      sumOf(column.cells, ({example, value}) => value * example.error) - RIDGE * column.weight;
    const step = slope / (sumOf(column.cells, ({value}) => value ** 2) + RIDGE);
    column.weight += step;
    for (const {example, value} of column.cells) example.error -= step * value;
  }
}

const weights = Object.fromEntries(
  columns.map(({name, weight}) => [name, Number(weight.toFixed(3))]),
);
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights, null, 2)}\n`);
console.log(`Fitted ${columns.length} weights to ${examples.length} cards: ${WEIGHTS_FILE}`);
