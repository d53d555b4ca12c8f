import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {drawShot} from '../../testing/support/cameraClip';
import {cardPng} from '../../testing/support/cardPhoto';

test('counts the cards of a folder in the order of its numbers, and names a bad folder', async context => {
  const root = mkdtempSync(join(tmpdir(), 'watch-'));
  context.after(() => rmSync(root, {recursive: true}));
  const [clip, empty, broken] = ['clip', 'empty', 'broken'].map(name => join(root, name));
  [clip, empty, broken].forEach(folder => mkdirSync(folder));
  writeFileSync(join(broken, '1.jpg'), 'not a picture');
  writeFileSync(join(clip, 'notes.txt'), '');

  const [first, second] = ['Harbor Sentinel', 'Mossback Colossus'].map(name => sampleRaw(name));
  const shown = async (card, pose = {}) =>
    drawShot({pictures: [{picture: await cardPng(card), ...pose}]});
  const table = await drawShot({pictures: []});
  const rests = [
    await shown(first, {y: 0.45}),
    await shown(first),
    table,
    await shown(first),
    table,
    await shown(second),
    table,
  ];
  rests
    .flatMap(frame => [frame, frame, frame])
    .forEach((frame, at) => writeFileSync(join(clip, `${at + 1}.jpg`), frame));
  const cardFile = join(root, 'cards.jsonl');
  writeFileSync(cardFile, [first, second].map(card => JSON.stringify(card)).join('\n'));

  const words = [
    'tools/cards/main.ts',
    'watch',
    '--cards',
    cardFile,
    '--fps',
    '8',
    empty,
    broken,
    clip,
  ];
  const {stdout, stderr, status} = spawnSync(process.execPath, ['tools/run.mjs', ...words], {
    encoding: 'utf8',
  });
  assert.deepEqual(
    JSON.parse(stdout).cards,
    [first, first, second].map(({name, set, collector_number: number}) => ({
      name,
      set,
      number,
      finish: 'plain',
      language: 'en',
      sure: true,
    })),
  );
  assert.match(stderr, /empty: It holds no JPEG/);
  assert.match(stderr, /1\.jpg cannot be read as a picture/);
  assert.equal(status, 1);
});
