import fc from 'fast-check';
import {SEARCH_CARDS, SEARCHES} from '../../../testing/catalogue/searchExamples';
import {makeCard} from '../../../testing/support/makeCard';
import {isExtra} from '../card';
import {COMPARISONS} from './condition';
import {parseSearch} from './parseSearch';
import {filterPrintings} from './printingFilter';
import {searchItems} from './searchItems';
import {nearTitles} from './spelling';
import {numberIn, plainTerm} from './terms';
import {scryfallQuery} from './tokens';

const paper = SEARCH_CARDS.filter(card => !card.digital && !isExtra(card));
const find = text => [
  ...new Set(searchItems(paper, parseSearch(text), card => card).map(card => card.name)),
];

test.each(SEARCHES)('%s', (query, names) => expect(find(query).sort()).toEqual(names));

test('an order puts cards without the value last, in both directions', () => {
  expect(find('order:usd').slice(0, 2)).toEqual(['Thunder Dart', 'Truth or Dare']);
  expect(find('(order:usd) direction:asc').slice(0, 2)).toEqual(['Truth or Dare', 'Thunder Dart']);
});

test.each([
  'otag:ramp',
  'is:shiny',
  'mv:many',
  'c:purple',
  'o:/x/',
  'order:luck',
  't<elf',
  'constructor:x',
  'is:constructor',
])('%s is refused, and not ignored', term =>
  expect(() => parseSearch(`dart ${term}`)).toThrow(
    expect.objectContaining({code: 'unknownTerm', details: {term}}),
  ),
);

test.each(['t:', 'dart)', 'x'.repeat(1001), '('.repeat(50)])('fault %# gets a message', text =>
  expect(() => parseSearch(text)).toThrow(expect.objectContaining({code: 'badSearch'})),
);

test("a caller's own terms come first, fall back to the card's, and need no card", () => {
  const terms = {
    qty: (value, operator) => ({
      kind: 'own',
      test: item => COMPARISONS[operator](item.qty, numberIn(value)),
    }),
    is: plainTerm(value =>
      value === 'foil' ? {kind: 'own', test: item => item.isFoil} : undefined,
    ),
  };
  const items = [
    {qty: 4, isFoil: false, card: paper[0]},
    {qty: 1, isFoil: true, card: paper[5]},
    {qty: 9},
  ];
  const quantities = text =>
    searchItems(items, parseSearch(text, terms), item => item.card).map(item => item.qty);
  expect(['qty>1', 'qty>1 t:instant', 'is:foil', 'is:commander'].map(quantities)).toEqual([
    [4, 9],
    [4],
    [1],
    [1],
  ]);
});

test('any one slip leads back to the title', () => {
  const letters = fc.stringMatching(/^[a-e]{4,14}$/);
  fc.assert(
    fc.property(letters, fc.nat(), fc.nat(3), (title, place, kind) => {
      const at = place % (title.length - 1);
      const middle = [
        'x' + title[at + 1],
        title[at + 1],
        title[at] + 'x' + title[at + 1],
        title[at + 1] + title[at],
      ][kind];
      const typed = title.slice(0, at) + middle + title.slice(at + 2);
      expect(nearTitles(typed, ['zzzzz', title]).keys).toEqual([title]);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('Scryfall is asked for paper cards, with orders outside closed brackets', () => {
  expect(scryfallQuery('(a or b order:usd) id<=g')).toBe(
    '( ( a or b ) id<=g ) game:paper order:usd',
  );
  expect(scryfallQuery('(order:usd) (o:"draw a')).toBe('( ( o:"draw a" ) ) game:paper order:usd');
  expect(scryfallQuery('game:arena')).toBe('( game:arena )');
});

test('the printing filter takes what the card prints, and an exact set code comes first', () => {
  const printings = [
    ['mh1', 'Modern Horizons', '254'],
    ['ori', 'Magic Origins', '271'],
    ['fdn', 'Foundations', '2800'],
    ['fdn', 'Foundations', '280'],
    ['plst', 'The List', 'FDN-280'],
  ].map(([set, set_name, collector_number]) =>
    makeCard('Forest', {set, set_name, collector_number, rarity: 'common'}),
  );
  const numbers = text => filterPrintings(printings, text).map(card => card.collectorNumber);
  expect(numbers('ORI')).toEqual(['271', '254']);
  expect(numbers('0280')).toEqual(['280', 'FDN-280', '2800']);
  expect(numbers('fdn 0280')[0]).toBe('280');
  expect(numbers('C 0280 FDN • EN')[0]).toBe('280');
  expect(numbers('271/272')).toEqual(['271']);
  expect(numbers('modern hor')).toEqual(['254']);
  expect(numbers(' ')).toHaveLength(5);
});
