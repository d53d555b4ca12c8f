import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {makeRawCard} from '../../testing/support/makeCard';

const folder = mkdtempSync(join(tmpdir(), 'find-'));
after(() => rmSync(folder, {recursive: true}));

test('--in answers each query about the collection that a file imports as', () => {
  const [cards, file] = [join(folder, 'cards.jsonl'), join(folder, 'export.csv')];
  const known = [makeRawCard('Grunt'), makeRawCard('Unowned', {collector_number: '2'})];
  writeFileSync(cards, known.map(card => JSON.stringify(card)).join('\n'));
  writeFileSync(file, 'Count,Name,Foil,Binder\n2,Grunt,foil,Red\n3,Grunt,,\n1,Nobody,,Red\n');
  const queries = ['t:artifact', '-is:foil', 'is:wet', 'loc:red'];
  const words = ['tools/run.mjs', 'tools/cards/main.ts', 'find', '--cards', cards, '--in', file];
  const run = spawnSync(process.execPath, [...words, ...queries], {encoding: 'utf8'});
  const lines = run.stdout.trim().split('\n');
  assert.deepEqual(
    lines.map(line => JSON.parse(line)).map(({names, copies}) => [names, copies]),
    [
      [['Grunt'], 5],
      [['Grunt', 'Nobody'], 4],
      [[], 0],
      [['Grunt', 'Nobody'], 3],
    ],
  );
  assert.match(run.stderr, /does not know “is:wet”/);
  assert.equal(run.status, 1);
});
