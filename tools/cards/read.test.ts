import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {makeRawCard} from '../../testing/support/makeCard';

const folder = mkdtempSync(join(tmpdir(), 'read-'));
after(() => rmSync(folder, {recursive: true}));

function read(contents: Buffer) {
  const [cards, file] = [join(folder, 'cards.jsonl'), join(folder, 'export.csv')];
  writeFileSync(cards, JSON.stringify(makeRawCard('Jötun Grunt')));
  writeFileSync(file, contents);
  const words = ['tools/run.mjs', 'tools/cards/main.ts', 'read', '--cards', cards, file];
  return spawnSync(process.execPath, words, {encoding: 'utf8'});
}

const FILE = 'Count,Name,Foil,Binder\n2,jötun grunt,foil,Red\nlots,Opt,,\n1,Nobody,,\n';

test('prints a line for each stack and for each row that it cannot read', () => {
  const lines = read(Buffer.from(FILE))
    .stdout.trim()
    .split('\n')
    .map(line => JSON.parse(line));
  assert.deepEqual(
    lines.map(row => [
      row.line,
      row.name,
      row.set,
      row.quantity,
      row.finish,
      row.location,
      row.resolved,
      row.problem,
    ]),
    [
      [2, 'Jötun Grunt', 'tst', 2, 'foil', 'Red', true, undefined],
      [3, 'Opt', undefined, 0, undefined, undefined, false, 'not a whole quantity: lots'],
      [4, 'Nobody', '', 1, 'plain', '', false, 'no such card'],
    ],
  );
});

test('refuses a file that is not UTF-8 rather than misread it', () => {
  const {status, stdout, stderr} = read(Buffer.from(FILE, 'latin1'));
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /not UTF-8/);
});
