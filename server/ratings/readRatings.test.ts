import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import Papa from 'papaparse';
import {readRatings} from './readRatings';

const folder = mkdtempSync(join(tmpdir(), 'ratings-'));
after(() => rmSync(folder, {recursive: true}));

function read(name: string, content: string | Buffer) {
  writeFileSync(join(folder, name), content);
  return readRatings([join(folder, name)]);
}

const SALT = [
  ['frostorb', 2.5],
  ['maelisgrovewarden', 0.4],
];

const variant = (names: string[], bracketTag: string, fields = {}) => ({
  uses: names.map(name => ({card: {name}, mustBeCommander: name === 'Maelis'})),
  requires: [],
  produces: [{feature: {name: 'Infinite mana'}}, {feature: {name: 'Infinite turns'}}],
  bracketTag,
  ...fields,
});

for (const [form, text] of Object.entries({
  plain: 'name,salt\nFrost Orb,2.5\n"Maelis, Grove Warden",0.4\n',
  'from a European spreadsheet':
    '\uFEFFSalt survey;\r\n\r\nSalt;Card Name\r\n2,5;FROST ORB\r\n;\r\n0,40; Maelis, Grove Warden\r\n',
  "from MTGJSON's cards.csv":
    'artist\tedhrecSaltiness\tname\nA\t2.5\tFrost Orb // Thaw\nB\t2.5\tFrost Orb\nC\t\tUnrated\nD\t.4\tMaelis, Grove Warden',
})) {
  test(`reads a salt table ${form}`, async () => {
    assert.deepEqual((await read('salt.csv', text)).salt, SALT);
  });
}

test('reads back any table that a CSV writer makes', async () => {
  const rows = fc.array(fc.tuple(fc.constantFrom('', ',', '"', ';', '\n'), fc.nat(400)), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t'), async (cells, delimiter) => {
      const data = cells.map(([mark, salt], at) => [`Card${mark} ${at}`, salt / 100]);
      const {salt} = await read(
        'any.csv',
        Papa.unparse({fields: ['name', 'salt'], data}, {delimiter}),
      );
      assert.deepEqual(
        salt,
        cells.map(([, value], at) => [`card${at}`, value / 100]),
      );
    }),
    {seed: 5, numRuns: 40},
  );
});

test("reads each shape of MTGJSON's files, plain or gzipped", async () => {
  const orb = {name: 'Frost Orb', edhrecSaltiness: 2.5};
  const maelis = {name: 'Maelis, Grove Warden', edhrecSaltiness: 0.4};
  const cards = [orb, {name: 'Unrated'}, maelis];
  for (const data of [
    {'Frost Orb': [orb], Unrated: [{name: 'Unrated'}], Maelis: [maelis]},
    {TST: {name: 'Test', cards}},
    {name: 'Test', languages: ['English'], cards},
    {a1: orb, b2: maelis},
  ]) {
    const json = JSON.stringify({meta: {version: '5'}, data});
    assert.deepEqual((await read('cards.json.gz', gzipSync(json))).salt, SALT);
  }
});

test("takes the two-card combos of Commander Spellbook's export, each at its strongest", async () => {
  const variants = [
    variant(['Maelis', 'Orb'], 'S'),
    variant(['Maelis', 'Orb'], 'R'),
    variant(['Lamp', 'Orb'], 'E'),
    variant(['Lamp', 'Orb', 'Ring'], 'R'),
    variant(['Lamp', 'Ring'], 'R', {requires: [{template: {name: 'A creature'}}]}),
  ];
  const does = 'Infinite mana, Infinite turns';
  assert.deepEqual((await read('variants.json', JSON.stringify({variants}))).combos, [
    {cards: ['Maelis', 'Orb'], does, pace: 'early', commanders: ['Maelis']},
    {cards: ['Lamp', 'Orb'], does, pace: 'minor'},
  ]);
});

test('reads combos as JSON Lines', async () => {
  const line = JSON.stringify({cards: ['Lamp', 'Orb'], produces: ['Win'], bracket_tag: 'P'});
  const {combos} = await read('combos.jsonl', `${line}\n`);
  assert.deepEqual(combos, [{cards: ['Lamp', 'Orb'], does: 'Win', pace: 'late'}]);
});

const good = JSON.stringify(variant(['Lamp', 'Orb'], 'R'));
for (const [name, text, cause] of [
  ['word.csv', 'name,salt\n"Two\nlines",1\n\nOrb,high\n', /line 5: the salt of Orb is "high"/],
  ['range.csv', 'name,salt\nOrb,4.5\n', /line 2: .*outside 0 to 4/],
  ['comma.csv', 'name,salt\nOrb,1,5\n', /line 2: more cells than the header/],
  ['nameless.csv', 'name,salt\n,1\n', /line 2: .*It has no name/],
  ['quote.csv', 'name,salt\nLamp,1\n"Orb,1\nRing,2\n', /line 3: Quoted field unterminated/],
  ['headless.csv', 'Orb,1\n', /line 1: no header/],
  ['empty.csv', 'name,salt\n', /holds no salt ratings/],
  [
    'tag.json',
    `{"variants":[\n${good},\n${good.replace('"R"', '"Z"')}]}`,
    /line 3: entry 2: .*bracketTag/,
  ],
  ['cut.json', `{"variants":[\n${good},`, /line 2: the file ends before/],
  ['syntax.json', `{"variants":[\n${good}\n${good}]}`, /line 3: Unexpected/],
  ['bad.jsonl', `${good}\n{"cards":"Orb"}\n`, /line 2: not a combo\. cards/],
] as const) {
  test(`refuses ${name} with the place and the cause`, () =>
    assert.rejects(read(name, text), cause));
}
