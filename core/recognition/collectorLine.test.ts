import {CHARACTERS, SYMBOLS} from './alphabet';
import {parseCopyrightLine, parseNumberLine, parseSetLine} from './collectorLine';
import {decodeStrip} from './strip';

/** What the recogniser gives when it is certain of each character. */
function stripOf(text: string) {
  const steps = [...text].flatMap(character => [character, '']);
  const costs = steps.flatMap(character => {
    const seen = Math.max(0, SYMBOLS.indexOf(character.toLowerCase()));
    return [...SYMBOLS].map((_, symbol) => (symbol === seen ? 0 : 7));
  });
  const box = {x: 0, y: 0, angle: 0, length: 100, height: 10};
  return decodeStrip(
    box,
    Int32Array.from(steps, step => CHARACTERS.indexOf(step)),
    Float32Array.from(costs),
  );
}

test.each([
  ['141/269 R', '141'],
  ['O86/249C', '86'],
  ['1417269 R', '141'],
  ['C 0048', '48'],
  ['R0o70Story', '70'],
  ['341 R', '341'],
  ['Illus.', undefined],
])('the number in %s is %s', (text, number) => {
  expect(parseNumberLine(stripOf(text))?.numbers[0]?.text).toBe(number);
});

test.each([
  ['M21·EN JOHN', 'm21 en'],
  ['0R1*EN', 'ori en'],
  ['ORI·DEALEX', 'ori de'],
  ['M21*DE  NILS', 'm21 de'],
  ['M21 JP', 'm21 ja'],
  ['NEW·EN', 'new en'],
  ['Whenever', undefined],
  ['141/269 R', undefined],
])('the set line %s says %s', (text, expected) => {
  const line = parseSetLine(stripOf(text), ['m21', 'ori', 'whe']);
  expect(line && `${line.setCodes[0]?.text} ${line.language}`).toBe(expected);
});

test.each([
  ['060/269 P FNM', 'P'],
  ['007/019T', 'T'],
  ['T 0007', 'T'],
  ['R0070 Story', 'R'],
  ['141/269', undefined],
])('the rarity in %s is %s', (text, rarity) => {
  expect(parseNumberLine(stripOf(text))?.rarity).toBe(rarity);
});

test('an old copyright line gives its last year and the number', () => {
  const {year, numbers} = parseCopyrightLine(stripOf('1993-2010 Wizards of the Coast LLC 26/248'));
  expect([year, numbers[0]?.text]).toEqual([2010, '26']);
});
