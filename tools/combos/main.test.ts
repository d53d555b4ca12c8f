import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {makeRawCard} from '../../testing/support/makeCard';

const folder = mkdtempSync(join(tmpdir(), 'combos-'));
after(() => rmSync(folder, {recursive: true}));
const pathOf = (name: string) => join(folder, name);

const waker = (name: string, released_at: string) =>
  makeRawCard(name, {
    type_line: 'Creature',
    oracle_text: 'When this creature enters, untap target permanent.',
    released_at,
  });
const cards = [waker('King', '2020-01-01'), waker('Old', '2020-01-01'), waker('New', '2030-01-01')];
writeFileSync(pathOf('cards.jsonl'), cards.map(card => JSON.stringify(card)).join('\n'));

const variant = {
  uses: [{card: {name: 'King'}, mustBeCommander: true}, {card: {name: 'Chain'}}],
  produces: [{feature: {name: 'Infinite ETB'}}, {feature: {name: 'Infinite colored mana'}}],
  description: 'Their own prose.',
  bracketTag: 'R',
};
writeFileSync(pathOf('variants.json'), JSON.stringify({variants: [variant]}));

function combos(date: string, out: string) {
  const words = [
    pathOf('variants.json'),
    '--date',
    date,
    '--cards',
    pathOf('cards.jsonl'),
    '--out',
    out,
  ];
  return spawnSync(process.execPath, ['--import=tsx', 'tools/combos/main.ts', ...words], {
    encoding: 'utf8',
  });
}

test('keeps the facts of an export, and the older cards that a text rule would match', () => {
  assert.equal(combos('2026-01-31', pathOf('list.json')).status, 0);
  assert.deepEqual(JSON.parse(readFileSync(pathOf('list.json'), 'utf8')), {
    date: '2026-01-31',
    pairs: [['Chain', 'King', 'R', 'mana', 'King']],
    olderCards: ['Old'],
  });
});

test('refuses a date in another spelling, and writes nothing', () => {
  const {status, stderr} = combos('1/2/2026', pathOf('none.json'));
  assert.match(stderr, /"1\/2\/2026" is not YYYY-MM-DD/);
  assert.deepEqual([status, existsSync(pathOf('none.json'))], [1, false]);
});
