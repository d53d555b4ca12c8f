import fc from 'fast-check';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {refOf} from '../cards/cardRef';
import {nearestFinish, toCents} from '../cards/money';
import {openRecords} from '../records/tables';
import {addCopies, changeStack, editStack, removeStack, splitStack} from './edits';
import {filterHoldings, NO_FILTER} from './filter';
import {holdingsOf, tallyOf} from './holdings';
import {locationTallies, renameLocation, suggestLocations} from './locations';
import {mostValuable, naturalOrder, sortHoldings} from './order';
import {setProgressOf} from './sets';
import {StackIndex} from './stack';

const spark = makeCard('Spark', {
  colors: ['R'],
  prices: {usd: '1.20', usd_foil: '4.50', eur: '0.90'},
});
const vault = makeCard("Lím-Dal's Æther Vault", {
  set: 'old',
  colors: ['U', 'B'],
  prices: {usd: '9.99'},
});
const trinket = makeCard('Trinket', {collector_number: '2'});

async function collectionOf(...additions) {
  const disk = new MemoryDisk();
  const store = await openRecords(disk);
  const stacks = new StackIndex(store);
  for (const copies of additions)
    await store.transact(tx => addCopies(tx, [{quantity: 1, ...copies}]));
  const holdings = (currency = 'usd') => holdingsOf(stacks.all(), store, currency);
  return {disk, store, stacks, holdings};
}
const namesOf = holdings => holdings.map(({stack}) => stack.name);

describe('stacks', () => {
  test('equal entries merge, and another condition, finish or location stays apart', async () => {
    const {stacks} = await collectionOf(
      {card: spark},
      {card: spark},
      {card: spark, condition: 'LP'},
      {card: spark, finish: 'foil'},
      {card: spark, location: 'Box'},
    );
    expect(stacks.all().map(stack => stack.quantity)).toEqual([2, 1, 1, 1]);
  });

  test('moving one copy into a location that holds two gives one row of three', async () => {
    const {store, stacks} = await collectionOf(
      {card: spark},
      {card: spark, quantity: 2, location: 'Box'},
    );
    await store.transact(tx => changeStack(tx, stacks.all()[0], {location: ' Box '}));
    expect(stacks.all()).toMatchObject([{quantity: 3, location: 'Box'}]);
  });

  test('an entry whose finish is no longer listed can still be edited', async () => {
    const {store, stacks} = await collectionOf({card: spark, finish: 'etched'});
    const [stack] = stacks.all();
    await store.transact(tx =>
      editStack(tx, stack, {...stack, card: spark, quantity: 3, location: 'Box'}),
    );
    expect(stacks.all()).toMatchObject([{quantity: 3, finish: 'etched', location: 'Box'}]);
  });

  test('choosing a printing resolves an unresolved entry', async () => {
    const unresolved = {scryfallId: null, name: 'Sparc', setCode: '', collectorNumber: ''};
    const {store, stacks, holdings} = await collectionOf({card: unresolved, quantity: 2});
    const [stack] = stacks.all();
    await store.transact(tx => editStack(tx, stack, {...stack, card: spark}));
    expect(tallyOf(holdings())).toEqual({cards: 2, cents: 240, unpriced: 0});
  });

  test('edits keep the count right, and a restart shows the same stacks', async () => {
    const step = fc.record({
      kind: fc.constantFrom('add', 'edit', 'split', 'rename', 'remove'),
      pick: fc.nat(),
      count: fc.integer({min: 1, max: 6}),
      location: fc.constantFrom('', 'A', 'B'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 40, size: 'max'}), async steps => {
        const {disk, store, stacks, holdings} = await collectionOf();
        let expected = 0;
        for (const {kind, pick, count, location} of steps) {
          const stack = stacks.all()[pick % stacks.all().length];
          await store.transact(tx => {
            if (kind === 'add' || !stack) {
              addCopies(tx, [{card: pick % 2 ? spark : vault, quantity: count, location}]);
              expected += count;
            } else if (kind === 'edit') {
              editStack(tx, stack, {...stack, card: refOf(stack), quantity: count, location});
              expected += count - stack.quantity;
            } else if (kind === 'remove') {
              removeStack(tx, stack);
              expected -= stack.quantity;
            } else if (kind === 'split') splitStack(tx, stack, count, location);
            else renameLocation(tx, stacks.all(), stack.location, location);
          });
        }
        expect(tallyOf(holdings()).cards).toBe(expected);
        expect(new Set(new StackIndex(await openRecords(disk)).all())).toEqual(
          new Set(stacks.all()),
        );
      }),
      {seed: 3, numRuns: 60},
    );
  });
});

describe('value', () => {
  test('every decimal price becomes exact cents', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), cents => {
        expect(toCents(`${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`)).toBe(
          cents,
        );
      }),
      {seed: 4, numRuns: 2_000},
    );
  });

  test('a foil uses the foil price, and a proxy adds nothing', async () => {
    const {holdings} = await collectionOf(
      {card: spark, finish: 'foil', quantity: 2},
      {card: spark},
      {card: vault, proxy: true},
    );
    expect(tallyOf(holdings())).toEqual({cards: 4, cents: 1020, unpriced: 0});
  });

  test('a missing price is "no price", never another finish or currency', async () => {
    const {holdings} = await collectionOf(
      {card: spark, finish: 'foil', quantity: 2},
      {card: vault},
    );
    expect(tallyOf(holdings('eur'))).toEqual({cards: 3, cents: 0, unpriced: 3});
  });

  test('foil-only and etched-only printings enter in their own finish, at its price', async () => {
    const foilOnly = makeCard('Seer', {finishes: ['foil'], prices: {usd: null, usd_foil: '40.00'}});
    const etchedOnly = makeCard('Scout', {finishes: ['etched'], prices: {usd_etched: '0.71'}});
    const {holdings} = await collectionOf(
      ...[foilOnly, etchedOnly].map(card => ({card, finish: nearestFinish(card, 'plain')})),
    );
    expect(holdings().map(({unitPrice}) => unitPrice)).toEqual([4000, 71]);
  });
});

describe('browsing', () => {
  const shelf = () =>
    collectionOf(
      {card: trinket},
      {card: spark, finish: 'foil', location: 'Box'},
      {card: vault, location: 'Binder', quantity: 2},
    );

  test.each([
    [{setCodes: ['old']}, [vault.name]],
    [{colors: ['B', 'C']}, ['Trinket', vault.name]],
    [{locations: ['']}, ['Trinket']],
    [{foil: 'foil'}, ['Spark']],
    [{foil: 'plain', setCodes: ['tst']}, ['Trinket']],
  ])('filter %j', async (filter, names) => {
    const {holdings} = await shelf();
    expect(namesOf(filterHoldings(holdings(), {...NO_FILTER, ...filter}))).toEqual(names);
  });

  test('cards with no price sort last in both directions', async () => {
    const {holdings} = await shelf();
    expect(namesOf(sortHoldings(holdings(), naturalOrder('price')))).toEqual([
      vault.name,
      'Spark',
      'Trinket',
    ]);
    expect(namesOf(sortHoldings(holdings(), {key: 'price', descending: false}))).toEqual([
      'Spark',
      vault.name,
      'Trinket',
    ]);
    expect(namesOf(mostValuable(holdings(), 5))).toEqual([vault.name, 'Spark']);
  });

  test('locations have counts and values, and suggest themselves', async () => {
    const {holdings} = await shelf();
    expect(locationTallies(holdings())).toEqual([
      {location: 'Binder', cards: 2, cents: 1998, unpriced: 0},
      {location: 'Box', cards: 1, cents: 450, unpriced: 0},
      {location: '', cards: 1, cents: 0, unpriced: 1},
    ]);
    expect(suggestLocations(['Binder', 'Box'], 'bi')).toEqual(['Binder']);
  });

  test('set completion counts each number once and leaves proxies out', async () => {
    const {holdings} = await collectionOf(
      {card: spark, quantity: 4},
      {card: spark, finish: 'foil'},
      {card: trinket, proxy: true},
    );
    expect(setProgressOf(holdings(), [{code: 'tst', cardCount: 10}])).toMatchObject([
      {owned: 1, size: 10, cards: 6},
    ]);
  });
});
