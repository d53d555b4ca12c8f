import fc from 'fast-check';
import {FINISHES} from '../cards/card';
import {CONDITIONS} from '../collection/entry';
import {scoreCode} from '../play/pod';
import {Refusal} from '../shared/refusal';
import {SIDES} from './trade';
import {pagesRead, receivedItems, tradeCodes, withPage} from './tradeCode';

fc.configureGlobal({seed: 11, numRuns: 100});

const text = maxLength => fc.string({unit: 'binary', maxLength});
const itemArbitrary = fc.record({
  scryfallId: fc.uuid(),
  name: text(30),
  setCode: text(5),
  collectorNumber: text(5),
  qty: fc.integer({min: 1, max: 99_999}),
  side: fc.constantFrom(...SIDES),
  finish: fc.constantFrom(...FINISHES),
  condition: fc.constantFrom(...CONDITIONS),
  language: fc.constantFrom('en', 'ja'),
  unitValue: fc.nat(),
});
const ITEMS = fc.sample(itemArbitrary, 30);

const read = codes => receivedItems(codes.reduce(withPage, undefined));
const refusalOf = codes => {
  try {
    return read(codes);
  } catch (error) {
    return error instanceof Refusal ? error.code : error;
  }
};

test('any trade arrives whole with its sides swapped, in any order and with repeats', () => {
  const trades = fc.array(itemArbitrary, {minLength: 1, maxLength: 80, size: 'max'});
  fc.assert(
    fc.property(trades, fc.boolean(), fc.nat(), (items, withNames, start) => {
      const codes = tradeCodes(items, {withNames});
      const scanned = [...codes.slice(start % codes.length), ...codes].reverse();
      expect(read(scanned)).toEqual(
        items.map(item => ({
          ...item,
          name: withNames || !item.setCode || !item.collectorNumber ? item.name : '',
          scryfallId: null,
          unitValue: null,
          side: item.side === 'give' ? 'get' : 'give',
        })),
      );
    }),
  );
});

test('a code that is cut short or has a changed character is refused', () => {
  const [code] = tradeCodes(ITEMS.slice(0, 5), {withNames: true});
  const places = fc.integer({min: 'DKB1:'.length, max: code.length - 1});
  fc.assert(
    fc.property(places, fc.constantFrom(...'AZ27:/x'), (at, character) => {
      fc.pre(code[at] !== character && code[at - 1] !== '/');
      expect(refusalOf([code.slice(0, at) + character + code.slice(at + 1)])).toEqual(
        expect.any(String),
      );
      expect(refusalOf([code.slice(0, at)])).toEqual(expect.any(String));
    }),
  );
});

test('each kind of wrong code has its own refusal', () => {
  const [code] = tradeCodes(ITEMS.slice(0, 1), {withNames: true});
  const codesFor = items => tradeCodes(items, {withNames: true});
  expect(refusalOf(['https://example.com/menu'])).toBe('foreignCode');
  expect(refusalOf([code.replace('DKB2', 'DKB3')])).toBe('newerCode');
  expect(refusalOf([scoreCode({crispi: 5, name: 'Elves'})])).toBe('notTradeCode');
  expect(refusalOf([code.replace('1/1', '1/9999')])).toBe('tradeTooLarge');
  expect(refusalOf(codesFor(Array(1001).fill(ITEMS[0])))).toBe('tradeTooLarge');
  expect(refusalOf(codesFor([{...ITEMS[0], qty: -1}]))).toBe('damagedCode');
  expect(refusalOf(codesFor([{...ITEMS[0], name: 'x'.repeat(2_000_000)}]))).toBe('damagedCode');
});

test('pages of two trades are never mixed', () => {
  const [first] = tradeCodes(ITEMS, {withNames: true});
  const [, second] = tradeCodes([...ITEMS].reverse(), {withNames: true});
  expect(pagesRead(withPage(withPage(undefined, first), second))).toBe(1);
});
