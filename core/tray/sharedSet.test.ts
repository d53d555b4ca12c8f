import {makeCard} from '../../testing/support/makeCard';
import {sharedSetOf} from './sharedSet';

const RELEASED = {
  one: '2001-01-01',
  two: '2002-01-01',
  box: '2010-01-01',
  again: '2015-01-01',
  plst: '2000-01-01',
};
const printedIn = (...lists) =>
  lists.map((list, at) =>
    list.split(' ').map(set => makeCard(`Card ${at}`, {set, released_at: RELEASED[set]})),
  );

test('cards from one product point to it, and to its first release', () => {
  expect(sharedSetOf(printedIn('again box one', 'again box two', 'again box'))).toBe('box');
});

test('two cards, a mixed pile, copies of one card and The List point nowhere', () => {
  const [copy] = printedIn('one box');
  expect([
    sharedSetOf(printedIn('box one', 'box two')),
    sharedSetOf(printedIn('box', 'box', 'box', 'one', 'two')),
    sharedSetOf([copy, copy, copy]),
    sharedSetOf(printedIn('plst one', 'plst two', 'plst box')),
  ]).toEqual(Array(4).fill(undefined));
});
