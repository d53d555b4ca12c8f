import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';

test('find answers each query on a line, and fails on a term that it does not know', context => {
  const folder = mkdtempSync(join(tmpdir(), 'find-'));
  context.after(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'cards.jsonl');
  writeFileSync(file, SAMPLE_CARDS.map(raw => JSON.stringify(raw)).join('\n'));
  const queries = ['meridain ring', 'otag:ramp', '-t:instant set:old usd>10'];
  const command = ['tools/run.mjs', 'tools/cards/main.ts', 'find', '--cards', file, ...queries];
  const {stdout, stderr, status} = spawnSync(process.execPath, command, {encoding: 'utf8'});
  const lines = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line).names);
  assert.deepEqual(lines, [['Meridian Ring'], [], ['Meridian Ring']]);
  assert.match(stderr, /otag:ramp/);
  assert.equal(status, 1);
});
