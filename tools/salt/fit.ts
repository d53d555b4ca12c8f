import {writeFileSync} from 'node:fs';
import {cardKey} from '@deckbuilder/core/scoring/ratings/ratings';
import {saltFeatures} from '@deckbuilder/core/scoring/salt/features';
import {NOTORIOUS} from '@deckbuilder/core/scoring/salt/notorious';
import {loadCatalog} from '@deckbuilder/server/cards/cardFile';
import {sumBy} from 'es-toolkit/math';
import {dataPath} from '../bench/measure';
import {legalCards} from '../cards/legalCards';
import {isHeldOut, readSurvey, surveyedCards} from './survey';

const WEIGHTS_FILE = 'core/scoring/salt/weights.json';
const RIDGE = 3;
const SWEEPS = 2_000;
/** The table overrides these cards, so they count for less. They still teach what new ones will be like. */
const NOTORIOUS_SCALE = 0.4;

const catalog = await loadCatalog(dataPath('cards', 'cards.jsonl.gz'));
// Players hold old and new printings, whose prices differ or are missing, so both are examples.
const printings = legalCards(catalog).flatMap(card => [card, catalog.named(card.name) ?? card]);
const examples = surveyedCards(printings, readSurvey())
  .filter(({card}) => !isHeldOut(card.name))
  .map(({card, salt}) => {
    const scale = NOTORIOUS.has(cardKey(card)) ? NOTORIOUS_SCALE : 1;
    return {features: saltFeatures(card), scale, error: scale * salt};
  });

const columns = [...new Set(examples.flatMap(({features}) => Object.keys(features)))]
  .sort()
  .map(name => ({
    name,
    weight: 0,
    cells: examples
      .map(example => ({example, value: example.scale * (example.features[name] ?? 0)}))
      .filter(({value}) => value !== 0),
  }));

// Ridge regression by coordinate descent: each weight in turn takes its best value.
for (let sweep = 0; sweep < SWEEPS; sweep++) {
  for (const column of columns) {
    const slope =
      sumBy(column.cells, ({example, value}) => value * example.error) - RIDGE * column.weight;
    const step = slope / (sumBy(column.cells, ({value}) => value ** 2) + RIDGE);
    column.weight += step;
    for (const {example, value} of column.cells) example.error -= step * value;
  }
}

const weights = Object.fromEntries(
  columns.map(({name, weight}) => [name, Number(weight.toFixed(3))]),
);
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights, null, 2)}\n`);
console.log(`Fitted ${columns.length} weights to ${examples.length} printings: ${WEIGHTS_FILE}`);
