import fc from 'fast-check';
import {piecesOf, symbolsOf} from './manaSymbols';

test('a cost gives its symbols in order', () => {
  expect(symbolsOf('{X}{10}{W/U}{G/P}')).toEqual(['X', '10', 'W/U', 'G/P']);
  expect(symbolsOf('')).toEqual([]);
});

test('rules text is cut into words, reminders and symbols', () => {
  expect(piecesOf('{T}: Add {C}. (Pay {2}.)').map(({kind, text}) => `${kind} ${text}`)).toEqual([
    'symbol T',
    'words : Add ',
    'symbol C',
    'words . ',
    'reminder (Pay ',
    'symbol 2',
    'reminder .)',
  ]);
});

test('no character is lost, however the brackets fall', () => {
  const text = fc.string({unit: fc.constantFrom('{', '}', '(', ')', 'W', '/', ' ', '\n')});
  const joined = written =>
    piecesOf(written)
      .map(piece => (piece.kind === 'symbol' ? `{${piece.text}}` : piece.text))
      .join('');
  fc.assert(
    fc.property(text, written => joined(written) === written),
    {seed: 1},
  );
});
