import fc from 'fast-check';
import {NameIndex} from './nameIndex';

const NAMES = [
  '_____',
  '_____ Goblin',
  'Aether Vial',
  'Counterspell',
  'Integrity // Intervention',
  'Island',
  'Island Sanctuary',
  'Lightning Bolt',
  'Lightning Blow',
  'Lightning Helix',
  "Lim-Dûl's Vault",
  'Mana Crypt',
  'Narset, Parter of Veils',
  'Borrowing 100,000 Arrows',
  'Ball Lightning',
  'Poet // Opt',
  'Opt',
  'Thaumatic Compass // Spires of Orazca',
];
const index = new NameIndex(NAMES);
const best = (text: string) => index.nearest(text, 3)[0]?.name;

test.each(['', '   ', 'I I', '____', '...'])('%j gives no candidates', text => {
  expect(index.nearest(text, 3)).toEqual([]);
});

test.each([
  ['Integrity', 'Integrity // Intervention'],
  ['Æther Vial', 'Aether Vial'],
  ['Spires or Orazca', 'Thaumatic Compass // Spires of Orazca'],
  ['Lightnmg Bolt', 'Lightning Bolt'],
  ['lim dul s vault', "Lim-Dûl's Vault"],
  ['Opt', 'Opt'],
])('%s is corrected to %s without the network', (text, name) => {
  expect(best(text)).toBe(name);
});

test('names that hold rules words, accents or digits are found like any other', () => {
  for (const name of NAMES.slice(2)) expect(best(name)).toBe(name);
});

test('one wrong letter never loses a long name', () => {
  const names = fc.constantFrom('Counterspell', 'Island Sanctuary', 'Narset, Parter of Veils');
  fc.assert(
    fc.property(names, fc.nat(11), fc.constantFrom(...'xq1 '), (name, at, letter) => {
      expect(best(name.slice(0, at) + letter + name.slice(at + 1))).toBe(name);
    }),
    {seed: 1},
  );
});

test('a title cut short gives the names and faces that begin with it', () => {
  const facesFor = (text: string) => new NameIndex(NAMES).startingWith(text).map(({face}) => face);
  expect(facesFor('Lightning B')).toEqual(['Lightning Bolt', 'Lightning Blow']);
  expect(facesFor('interv')).toEqual(['Intervention']);
  expect([facesFor('Li'), facesFor('ghtning')]).toEqual([[], []]);
});
