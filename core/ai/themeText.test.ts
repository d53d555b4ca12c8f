import fc from 'fast-check';
import {readThemeText} from './themeText';

const wordsOf = text => text.match(/\w+/g)?.join(' ') ?? '';

test.each([
  ['No goblins', '', ['goblins']],
  ['tokens, no goblins, lots of ramp', 'tokens lots of ramp', ['goblins']],
  ['no elves, orcs or rats, dragons please', 'dragons please', ['elves', 'orcs', 'rats']],
  ['dragons without tutors but with ramp', 'dragons ramp', ['tutors']],
  ['no stax and no combos. Angels', 'angels', ['stax', 'combos']],
  ['non-human tokens, combo-free', 'tokens', ['human', 'combo']],
  ['I don’t want counterspells', 'i', ['want counterspells']],
  ['graveyard hate', 'graveyard hate', []],
])('"%s" asks for "%s" and rules out %j', (theme, wanted, unwanted) => {
  const text = readThemeText(theme);
  expect([wordsOf(text.wanted), text.unwanted.map(wordsOf)]).toEqual([wanted, unwanted]);
});

test.each([
  ['casual, bracket 2', 2],
  ['casual but Bracket 3', 3],
  ['cEDH', 5],
  ['not cedh', undefined],
  ['dragons', undefined],
])('"%s" names bracket %p', (theme, bracket) => {
  expect(readThemeText(theme).bracket).toBe(bracket);
});

test.each([
  ['removal under $1', {cents: 100, currency: 'usd', scope: undefined}],
  ['no cards over 2,50 €', {cents: 250, currency: 'eur', scope: 'card'}],
  ['ramp, 50 cents each', {cents: 50, currency: 'usd', scope: 'card'}],
  ['elves for $1,000 in total.', {cents: 100_000, currency: 'usd', scope: 'total'}],
  ['removal under 3 mana', undefined],
])('"%s" sets the price %j and rules nothing out', (theme, price) => {
  expect(readThemeText(theme)).toMatchObject({price, unwanted: []});
});

test('whatever stands around it, what follows "no" is ruled out and never asked for', () => {
  const part = fc.constantFrom(
    '',
    'elves',
    'no tutors',
    'under $5',
    'bracket 2',
    'ramp or draw',
    '(',
    '$',
  );
  const stop = fc.constantFrom('. ', '; ', '\n', ' but ');
  fc.assert(
    fc.property(part, stop, stop, part, (before, first, second, after) => {
      const {wanted, unwanted} = readThemeText(`${before}${first}no goblins${second}${after}`);
      expect(unwanted).toContain('goblins');
      expect(wanted).not.toContain('goblins');
    }),
    {seed: 1},
  );
});
