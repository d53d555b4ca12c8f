import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {completionOf} from '../collection/sets';
import {StackIndex} from '../collection/stack';
import {addWishes, changeWish, isAtTarget, isGranted, wishesFor} from '../collection/wishes';
import {billOf} from '../decks/ownership';
import {openRecords} from '../records/tables';
import {cardIdsIn} from '../upkeep/cardRows';
import {atCheapest, cardsOfSet, missingFromSet} from './missing';

const ring = makeCard('Ring', {prices: {usd: '4.00', eur: '1.00'}});
const opt = makeCard('Opt', {collector_number: '2', prices: {usd: '0.25'}});
const bolt = makeCard('Bolt', {collector_number: '3'});
const reprint = makeCard('Ring', {set: 'new', prices: {usd: '2.00', usd_foil: '1.50'}});

let store, stacks;
const run = action => store.transact(action);

beforeEach(async () => {
  let time = 1_000;
  store = await openRecords(new MemoryDisk(), () => time++);
  stacks = new StackIndex(store);
});

test('a set lacks the printings that have no real copy, on every page of its cards', async () => {
  await run(tx =>
    addCopies(tx, [
      {card: opt, quantity: 1},
      {card: reprint, quantity: 1},
      {card: bolt, quantity: 1, proxy: true},
    ]),
  );
  const pages = [[ring, opt], [bolt]];
  const search = async (_, page) => ({cards: pages[page - 1], hasMore: page < pages.length});
  const missing = missingFromSet(await cardsOfSet({search}, 'tst'), stacks.all());
  expect(missing.map(({card}) => card)).toEqual([ring, bolt]);
  expect(billOf(missing, 'usd')).toEqual({copies: 2, cents: 400, unpriced: 1});
});

test('the cheapest printing is a playable one with a price in the chosen currency', () => {
  const gold = makeCard('Ring', {set: 'wc1', set_type: 'memorabilia', prices: {usd: '0.10'}});
  const printings = new Map([['Ring', [gold, makeCard('Ring', {set: 'old'}), reprint, ring]]]);
  const items = missingFromSet([ring, bolt], []);
  expect(atCheapest(items, printings, 'usd').map(({row}) => row)).toMatchObject([
    {setCode: 'new', finish: 'foil', qty: 1},
    {name: 'Bolt'},
  ]);
  expect(atCheapest(items, printings, 'eur')).toEqual(items);
});

test.each([
  [239, 240, 99],
  [240, 240, 100],
  [250, 240, 100],
  [1, 400, 1],
  [29, 100, 29],
])('%i of %i is %i%%', (owned, size, percent) => expect(completionOf(owned, size)).toBe(percent));

describe('the wishlist', () => {
  const wished = card => wishesFor(store.list('wishes'), card);

  test('holds a card once, and tells a wish for a printing from a wish for a card', async () => {
    await run(tx => addWishes(tx, [{card: ring, isAnyPrinting: false}, {card: opt}], stacks.all()));
    await run(tx => addWishes(tx, [{card: opt, quantity: 3}, {card: opt}], stacks.all()));
    expect(store.list('wishes')).toHaveLength(2);
    expect(wished(makeCard('Opt', {set: 'new'}))).toMatchObject([{quantity: 3}]);
    expect([wished(ring).length, wished(reprint).length]).toEqual([1, 0]);
    expect(cardIdsIn(store)).toEqual(new Set([ring.scryfallId, opt.scryfallId]));
  });

  test('compares a target with the price in its own currency', async () => {
    await run(tx => addWishes(tx, [{card: ring}, {card: bolt}], stacks.all()));
    const meets = async (card, cents, currency) => {
      await run(tx => changeWish(tx, wished(card)[0].id, {target: {cents, currency}}));
      return isAtTarget(wished(card)[0], card);
    };
    expect(await meets(ring, 399, 'usd')).toBe(false);
    expect(await meets(ring, 400, 'usd')).toBe(true);
    expect(await meets(ring, 100, 'eur')).toBe(true);
    expect(await meets(bolt, 100, 'usd')).toBe(false);
  });

  test('counts only real copies that came after the wish', async () => {
    await run(tx => addCopies(tx, [{card: ring, quantity: 2}]));
    await run(tx => addWishes(tx, [{card: ring, quantity: 2}], stacks.all()));
    const granted = [];
    for (const copies of [{card: ring, proxy: true}, {card: ring}, {card: reprint}]) {
      await run(tx => addCopies(tx, [{...copies, quantity: 1}]));
      granted.push(isGranted(wished(ring)[0], stacks.all()));
    }
    expect(granted).toEqual([false, false, true]);
    await run(tx => addWishes(tx, [{card: ring}], stacks.all()));
    expect(isGranted(wished(ring)[0], stacks.all())).toBe(false);
  });
});
