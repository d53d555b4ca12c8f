import fc from 'fast-check';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {addCopies, splitStack} from './edits';
import {gainsOf, stackGain} from './gain';
import {holdingsOf} from './holdings';
import {StackIndex} from './stack';

const spark = makeCard('Spark', {prices: {usd: '1.20', usd_foil: '4.50', eur: '0.90'}});

async function collectionOf(...additions) {
  const store = await openRecords(new MemoryDisk());
  const stacks = new StackIndex(store);
  await store.transact(tx =>
    addCopies(
      tx,
      additions.map(copies => ({card: spark, quantity: 1, costCurrency: 'usd', ...copies})),
    ),
  );
  return {store, stacks, holdings: () => holdingsOf(stacks.all(), store, 'usd')};
}

test('gain is over the copies that have a cost, and each currency has its own', async () => {
  const {holdings} = await collectionOf(
    {quantity: 2, cost: 100},
    {quantity: 3},
    {cost: 0},
    {cost: 500, finish: 'foil'},
    {cost: 100, costCurrency: 'eur'},
  );
  expect(gainsOf(holdings(), 'eur')).toEqual([
    {currency: 'eur', copies: 1, cost: 100, worth: 90, cents: -10},
    {currency: 'usd', copies: 4, cost: 700, worth: 810, cents: 110},
  ]);
  expect(holdings().map(holding => stackGain(holding, 'usd'))).toEqual([160, -50]);
});

test('a proxy, a copy with no price and a cost in another currency have no gain', async () => {
  const {holdings} = await collectionOf(
    {cost: 100, proxy: true},
    {cost: 100, finish: 'foil', costCurrency: 'eur'},
    {cost: 100, costCurrency: 'gbp'},
  );
  expect(gainsOf(holdings(), 'usd')).toEqual([]);
  expect(holdings().map(holding => stackGain(holding, 'usd'))).toEqual([null, null, null]);
});

test('the gain is each copy’s price less its cost, wherever the copies are moved', () => {
  const lots = fc.array(fc.record({quantity: fc.integer({min: 1, max: 9}), cost: fc.nat(500)}), {
    minLength: 1,
  });
  const property = fc.asyncProperty(lots, fc.integer({min: 1, max: 9}), async (bought, moved) => {
    const {store, stacks, holdings} = await collectionOf(...bought);
    await store.transact(tx => splitStack(tx, stacks.all()[0], moved, 'Box'));
    const gain = bought.reduce((sum, {quantity, cost}) => sum + quantity * (120 - cost), 0);
    expect(gainsOf(holdings(), 'usd').find(each => each.currency === 'usd')?.cents ?? 0).toBe(gain);
  });
  return fc.assert(property, {seed: 1, numRuns: 30});
});
