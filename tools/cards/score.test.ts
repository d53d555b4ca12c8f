import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {makeRawCard} from '../../testing/support/makeCard';

const folder = mkdtempSync(join(tmpdir(), 'score-'));
after(() => rmSync(folder, {recursive: true}));

function fileOf(name: string, values: unknown[]) {
  const path = join(folder, name);
  writeFileSync(path, values.map(value => JSON.stringify(value)).join('\n'));
  return path;
}

const cardFile = fileOf('cards.jsonl', [
  makeRawCard('Elder', {type_line: 'Legendary Creature — Elf', cmc: 8}),
  makeRawCard('Ring', {oracle_text: '{T}: Add {C}{C}.', game_changer: true}),
  makeRawCard('Ring', {oracle_text: '{T}: Add {C}{C}.', game_changer: true, set: 'two'}),
  makeRawCard('Lotus', {legalities: {commander: 'banned'}}),
]);

function cards(...words: string[]) {
  const command = ['tools/run.mjs', 'tools/cards/main.ts', ...words, '--cards', cardFile];
  const {status, stdout, stderr} = spawnSync(process.execPath, command, {encoding: 'utf8'});
  const lines = stdout.split('\n').filter(Boolean);
  return {status, stderr, lines: lines.map(line => JSON.parse(line))};
}

test('score prints the curve, scores and warnings of each deck', () => {
  const rows = [
    {name: 'ring', qty: 2},
    {name: 'No Such Card', qty: 97},
  ];
  const {lines} = cards(
    'score',
    fileOf('d.jsonl', [{id: 'a', commanders: ['Elder'], cards: rows}]),
  );
  assert.equal(lines.length, 1);
  const [{id, curve, bracket, gameChangers, warnings, crispi}] = lines;
  assert.deepEqual(
    [id, curve, bracket, gameChangers],
    ['a', [0, 2, 0, 0, 0, 0, 0, 1], 3, ['Ring']],
  );
  assert.ok(crispi > 0);
  assert.deepEqual(warnings, [
    {rule: 'singleton', card: 'Ring', count: 2, limit: 1},
    {rule: 'unknown', card: 'No Such Card'},
  ]);
});

test('score names the line that is not a deck, and prints nothing', () => {
  const decks = fileOf('bad.jsonl', [{id: 'a', commanders: [], cards: []}, {id: 'b'}]);
  const {status, stderr, lines} = cards('score', decks);
  assert.deepEqual([status, lines], [1, []]);
  assert.match(stderr, /bad\.jsonl, line 2: not a deck/);
});

test('rate prints each legal card once', () => {
  const rated = cards('rate').lines.map(({name, roles}) => [name, roles]);
  assert.deepEqual(rated, [
    ['Elder', []],
    ['Ring', ['ramp']],
  ]);
});
