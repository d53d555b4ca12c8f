import fc from 'fast-check';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {refOf} from '../cards/cardRef';
import {addCopies, editStack, splitStack, takeCopies} from '../collection/edits';
import {StackIndex} from '../collection/stack';
import {openRecords} from '../records/tables';
import {DAY_MS, dayOf} from '../shared/days';
import {undoChanges} from '../store/undo';
import {moversOf} from './movers';
import {gapsIn, lastDays, priceSeries} from './series';
import {stockOf} from './stock';
import {causesOf, unchanging, valueSeries} from './valueSeries';

const START = Date.parse('2026-03-01T12:00Z');
const day = number => dayOf(START + number * DAY_MS);
const [spark, ring] = [makeCard('Spark'), makeCard('Ring')];
const historyOf = rows => ({
  days: Object.keys(rows).map(Number).map(day),
  cents: Object.values(rows),
});

async function collection() {
  let now = START;
  const store = await openRecords(new MemoryDisk(), () => now);
  const stacks = new StackIndex(store);
  return {
    on(number, action) {
      now = START + number * DAY_MS;
      return store.transact(tx => action(tx, stacks.all()[0]));
    },
    stock: () => stockOf(store.storedRows('entries')),
  };
}
const add = copies => tx => addCopies(tx, [copies]);
const worths = points => points.map(point => point.cents);

describe('the value over time', () => {
  test('tells a change of prices from cards that came and went', async () => {
    const {on, stock} = await collection();
    await on(0, add({card: spark, quantity: 4}));
    await on(1, add({card: ring, quantity: 1}));
    await on(2, (tx, stack) => takeCopies(tx, stack, 3));
    const history = historyOf({0: [100, 900], 1: [110, 1000], 2: [150, 800]});
    const points = valueSeries(stock(), history);
    expect(worths(points)).toEqual([400, 1440, 950]);
    expect(causesOf(points)).toEqual({prices: -120, added: 1000, removed: -330, listings: 0});
    expect(worths(valueSeries(unchanging(stock()), history))).toEqual([1000, 1110, 950]);
  });

  test('a move, a proxy and an undone addition are no change of holdings', async () => {
    const {on, stock} = await collection();
    await on(0, add({card: spark, quantity: 4}));
    await on(1, (tx, stack) => splitStack(tx, stack, 3, 'Box'));
    await on(1, add({card: ring, quantity: 1, proxy: true}));
    const {changes} = await on(1, add({card: ring, quantity: 1}));
    await on(2, tx => undoChanges(tx, changes));
    expect(stock().printings).toEqual([[spark.scryfallId, 'plain']]);
    const points = valueSeries(stock(), historyOf({0: [100], 1: [100], 2: [100]}));
    expect(worths(points)).toEqual([400, 400, 400]);
  });

  test('copies count from their date, and until a recount finds them gone', async () => {
    const {on, stock} = await collection();
    await on(2, add({card: spark, quantity: 4, acquired: day(1)}));
    await on(3, (tx, stack) => editStack(tx, stack, {card: refOf(stack), quantity: 1}));
    const history = historyOf({0: [10], 1: [10], 2: [10], 3: [10]});
    expect(worths(valueSeries(stock(), history))).toEqual([0, 40, 40, 10]);
  });

  test('a price that goes missing is no fall, and the last day has the newest cards', async () => {
    const {on, stock} = await collection();
    await on(0, add({card: spark, quantity: 2}));
    await on(5, add({card: ring, quantity: 1}));
    expect(causesOf(valueSeries(stock(), historyOf({0: [100, 7], 1: [0, 9]})))).toEqual({
      prices: 0,
      added: 9,
      removed: 0,
      listings: -200,
    });
    expect(valueSeries(stock(), historyOf({}))).toEqual([]);
    expect(worths(valueSeries(stock(), historyOf({1: [100, 7]})))).toEqual([207]);
  });

  test('each day is worth what was then held, and prices move only copies held throughout', () => {
    const lots = fc.array(
      fc.record({printing: fc.nat(2), copies: fc.nat(5), from: fc.nat(9), stay: fc.nat(12)}),
    );
    const rows = fc.dictionary(
      fc.nat(9).map(String),
      fc.array(fc.nat(4), {minLength: 3, maxLength: 3}),
      {
        minKeys: 2,
      },
    );
    const property = fc.property(lots, rows, (bought, priced) => {
      const numbers = Object.keys(priced).map(Number);
      const heldOn = number =>
        [0, 1, 2].map(printing =>
          bought
            .filter(lot => lot.printing === printing && lot.from <= number)
            .filter(lot => lot.stay > 9 || lot.from + lot.stay > number)
            .reduce((sum, lot) => sum + lot.copies, 0),
        );
      const first = Math.floor(START / DAY_MS);
      const movements = bought.flatMap(({printing, copies, from, stay}) => [
        {printing, copies, day: first + from},
        ...(stay > 9 ? [] : [{printing, copies: -copies, day: first + from + stay}]),
      ]);
      const held = numbers.map((number, at) => heldOn(at === numbers.length - 1 ? 99 : number));
      const history = historyOf(priced);
      const sum = each => each(0) + each(1) + each(2);
      valueSeries({held: heldOn(99), movements}, history).forEach((point, at) => {
        const [now, before = now] = [history.cents[at], history.cents[at - 1]];
        const kept = i => Math.min(held[at][i], held[at - 1]?.[i] ?? 0);
        expect(point.cents).toBe(sum(i => held[at][i] * now[i]));
        expect(point.prices).toBeCloseTo(
          sum(i => now[i] && before[i] && kept(i) * (now[i] - before[i])),
        );
      });
    });
    fc.assert(property, {seed: 1, numRuns: 300});
  });
});

describe('movers', () => {
  const stock = {printings: [...'abcdef'].map(id => [id, 'plain']), held: [1, 10, 1, 1, 0, 1]};
  const history = historyOf({
    0: [100, 100, 100, 0, 100, 100],
    8: [100, 100, 500, 0, 100, 100],
    9: [150, 110, 300, 900, 900, 0],
  });
  const named = movers => movers.map(({scryfallId, cents}) => `${scryfallId} ${cents}`);

  test('rank by the change over all copies, without unpriced or departed cards', () => {
    const {risers, fallers} = moversOf(stock, history, 1, 5);
    expect([named(risers), named(fallers)]).toEqual([['b 100', 'a 50'], ['c -200']]);
  });

  test('name the days that they compare across a gap, and need a long enough history', () => {
    const movers = moversOf(stock, history, 7, 2);
    expect(movers).toMatchObject({from: day(0), to: day(9), fallers: []});
    expect(named(movers.risers)).toEqual(['c 200', 'b 100']);
    expect(moversOf(stock, history, 30, 5)).toBeUndefined();
    expect(moversOf(stock, historyOf({}), 1, 5)).toBeUndefined();
  });
});

test('a missed or unpriced day is a gap, and the weeks between old prices are not', () => {
  const recorded = {
    0: [5],
    7: [5],
    28: [5],
    38: [5],
    45: [5],
    98: [5],
    99: [0],
    100: [5],
    101: [5],
  };
  const points = priceSeries(historyOf(recorded), 0);
  expect(gapsIn(points).map(at => points[at].day)).toEqual([7, 45, 98].map(day));
  expect(lastDays(points, 3).map(point => point.day)).toEqual([98, 100, 101].map(day));
});
