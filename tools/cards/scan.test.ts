import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {cardPng} from '../../testing/support/cardPhoto';

const folder = mkdtempSync(join(tmpdir(), 'scan-'));
after(() => rmSync(folder, {recursive: true}));

function saved(name: string, contents: string | Buffer) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

test('answers for each good photo, and names the cause for each bad one', async () => {
  const card = sampleRaw('Harbor Sentinel');
  const picture = await cardPng(card);
  const photos = [
    saved('cut.png', picture.subarray(0, 2000)),
    saved('huge.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>'),
    saved('good.png', picture),
  ];
  const words = [
    'tools/cards/main.ts',
    'scan',
    '--cards',
    saved('cards.jsonl', JSON.stringify(card)),
  ];
  const {stdout, stderr, status} = spawnSync(
    process.execPath,
    ['tools/run.mjs', ...words, ...photos],
    {encoding: 'utf8'},
  );

  const {file, ms, cards} = JSON.parse(stdout);
  assert.deepEqual([file, typeof ms], [photos[2], 'number']);
  assert.deepEqual(cards, [
    {
      name: card.name,
      set: card.set,
      number: card.collector_number,
      finish: 'plain',
      language: 'en',
      sure: true,
    },
  ]);
  assert.match(stderr, /cut\.png cannot be read as a picture/);
  assert.match(stderr, /huge\.svg .* the limit is 64 megapixels/);
  assert.equal(status, 1);
});
