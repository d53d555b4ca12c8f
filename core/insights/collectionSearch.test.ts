import fc from 'fast-check';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {filterCount, filterHoldings, NO_FILTER} from '../collection/filter';
import {holdingsOf} from '../collection/holdings';
import {naturalOrder, sortHoldings} from '../collection/order';
import {stacksOf} from '../collection/stack';
import {ANY_CARD, identityScope} from '../decks/cardChoices';
import {startDeck} from '../decks/edits';
import {openRecords} from '../records/tables';
import {namesFound, searchHoldings} from './collectionSearch';
import {ownedCardSearch} from './ownedCardSearch';

const elf = makeCard('Wood Elf', {
  type_line: 'Creature — Elf',
  colors: ['G'],
  color_identity: ['G'],
  cmc: 2,
  rarity: 'common',
  collector_number: '10',
  prices: {usd: '0.29', usd_foil: '6.00', eur: '0.20'},
});
const vault = makeCard("Lím-Dal's Æther Vault", {
  set: 'old',
  cmc: 9,
  rarity: 'mythic',
  oracle_text: 'Destroy target Elf.',
  prices: {usd: '3.00', usd_etched: '4.00'},
});
const wood = makeCard('Wood', {type_line: 'Land', cmc: 0, collector_number: '9', rarity: 'rare'});
const unknown = {scryfallId: null, name: 'Zzyzx Road', setCode: 'zzz', collectorNumber: ''};
const paid = cost => ({cost, costCurrency: 'usd'});

let store, stacks, holdings;
beforeAll(async () => {
  store = await openRecords(new MemoryDisk());
  await store.transact(tx => {
    const heldBy = startDeck(tx, {name: 'Élan'}, []).id;
    addCopies(tx, [
      {notes: 'elves', card: elf, quantity: 4, location: 'Box 1', language: 'de', ...paid(100)},
      {
        notes: 'foil',
        card: elf,
        quantity: 1,
        finish: 'foil',
        location: 'Box 1',
        heldBy,
        ...paid(1),
      },
      {notes: 'vault', card: vault, quantity: 2, finish: 'etched', condition: 'LP', heldBy: 'gone'},
      {notes: 'wood', card: wood, quantity: 1, location: 'Box 12', condition: 'HP'},
      {notes: 'unknown', card: unknown, quantity: 3, location: 'Shelf', tradeable: true},
    ]);
  });
  stacks = stacksOf(store.list('entries'));
  holdings = holdingsOf(stacks, store, 'usd');
});

const inOrder = found => found.map(({stack}) => stack.notes).join(' ');
const among = found => inOrder(found).split(' ').sort().join(' ');

test.each([
  ['t:creature c:g mv<3', 'elves foil'],
  [' AETHER lim-dal’s', 'vault'],
  ['wodo elf is:foil', 'foil'],
  ['zzyzx', 'unknown'],
  ['set:zzz or set:old', 'unknown vault'],
  ['-zzyzx -wood', 'vault'],
  ['lang:de', 'elves'],
  ['LANG:German', 'elves'],
  ['-lang:en', 'elves'],
  ['cond:lp', 'vault'],
  ['cond<nm', 'vault wood'],
  ['cond:"heavily played"', 'wood'],
  ['loc:box', 'elves wood'],
  ['loc:"box 1"', 'elves'],
  ['loc=box', ''],
  ['loc:elan', 'foil'],
  ['loc:none', 'vault'],
  ['deck:elan', 'foil'],
  ['qty>=3', 'elves unknown'],
  ['qty:1', 'foil wood'],
  ['is:foil', 'foil vault'],
  ['is:etched', 'vault'],
  ['not:foil t:elf', 'elves'],
  ['is:free', 'elves unknown vault wood'],
  ['is:fortrade', 'unknown'],
  ['is:spell', 'elves foil vault'],
  ['usd>5', 'foil'],
  ['usd=0.29', 'elves'],
  ['usd<4', 'elves'],
  ['eur<1', 'elves'],
])('search %s', (text, expected) => {
  expect(among(searchHoldings(holdings, text))).toBe(expected);
});

test('order: goes by the price of the copies', () => {
  expect(inOrder(searchHoldings(holdings, 'usd>0 order:usd'))).toBe('foil vault elves');
});

test.each(['colour:purple', 'lang:klingon', 'cond:shiny', 'qty>many', 'is:wet', 'frame:old'])(
  '%s is refused by name',
  term => {
    expect(() => searchHoldings(holdings, `elf ${term}`)).toThrow(
      expect.objectContaining({code: 'unknownCollectionTerm', details: {term}}),
    );
  },
);

test('the name that was typed comes first', () => {
  expect(namesFound(searchHoldings(holdings, 'wood'), 'wood')).toEqual(['Wood', 'Wood Elf']);
});

test.each([
  [{types: ['Land', 'Artifact']}, 'vault wood'],
  [{manaValues: [0, 7]}, 'vault wood'],
  [{rarities: ['common'], inNoDeck: true}, 'elves'],
  [{minCents: 29, maxCents: 400}, 'elves vault'],
  [{maxCents: 0}, ''],
  [{languages: ['de']}, 'elves'],
  [{conditions: ['LP', 'HP']}, 'vault wood'],
  [{locations: ['box 1']}, 'elves'],
  [{locations: ['Élan']}, 'foil'],
])('filter %j', (part, expected) => {
  const filter = {...NO_FILTER, ...part};
  expect(among(filterHoldings(holdings, filter))).toBe(expected);
  expect(filterCount(filter)).toBe(Object.values(part).flat().length);
});

test('sorting by set and number, mana value and gain', () => {
  const sorted = (key, text = '') =>
    inOrder(sortHoldings(searchHoldings(holdings, text), naturalOrder(key)));
  expect(sorted('set', 'is:free')).toBe('vault wood elves unknown');
  expect(sorted('manaValue', 'is:free')).toBe('wood elves vault unknown');
  expect(sorted('gain')).toBe('foil elves vault wood unknown');
});

test('any prices sort as a comparator would have them', () => {
  const prices = fc.array(fc.option(fc.integer({min: 0, max: 2_000})));
  fc.assert(
    fc.property(prices, fc.boolean(), (cents, descending) => {
      const priced = cents.map(unitPrice => ({...holdings[0], unitPrice}));
      const known = cents
        .filter(each => each !== null)
        .sort((a, b) => (descending ? b - a : a - b));
      expect(sortHoldings(priced, {key: 'price', descending}).map(each => each.unitPrice)).toEqual([
        ...known,
        ...cents.filter(each => each === null),
      ]);
    }),
    {seed: 1},
  );
});

test("a deck's Owned tab takes the same terms, and lists each card once", () => {
  const found = (text, scope = ANY_CARD) =>
    ownedCardSearch(store, stacks, 'usd', scope)(text).map(card => card.name);
  expect(found('elf')).toEqual([elf.name, vault.name]);
  expect(found('t:elf')).toEqual([elf.name]);
  expect(found('is:foil is:free')).toEqual([vault.name]);
  expect(found('is:foil', identityScope([]))).toEqual([vault.name]);
});
