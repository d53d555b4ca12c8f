import assert from 'node:assert/strict';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {makeRawCard} from '../../testing/support/makeCard';
import {assembleProduct} from './product';

const ENV = {DATA_DIR: ':memory:', LOG_LEVEL: 'silent'};
let folder;

async function fileOf(text) {
  const path = join(folder, 'cards.jsonl');
  await writeFile(path, text);
  return path;
}

before(async () => (folder = await mkdtemp(join(tmpdir(), 'cards-'))));
after(() => rm(folder, {recursive: true}));

test('a card file answers in place of Scryfall, and the configuration says so', async context => {
  const cards = await fileOf(`\uFEFF${JSON.stringify(makeRawCard('Only Card'))}\r\n\r\n`);
  const {app} = await assembleProduct({cards}, ENV, {});
  context.after(() => app.close());
  const {kind, apiUrl} = (await app.inject('/config')).json().cards;
  const names = await app.inject({url: `${apiUrl}/catalog/card-names`, headers: {accept: '*/*'}});
  assert.deepEqual([kind, names.json().data], ['file', ['Only Card']]);
});

test('a file that is empty or holds something else stops the start, and the sample does not stand in', async () => {
  await assert.rejects(assembleProduct({cards: await fileOf('')}, ENV, {}), /holds no cards/);
  await assert.rejects(
    assembleProduct({cards: await fileOf('{"name":"x"}')}, ENV, {}),
    /line 1: not a Scryfall card/,
  );
});
