import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {undoChanges} from '../store/undo';
import {acquisitionsOf, setPurchase} from './acquisitions';
import {addCopies} from './edits';
import {StackIndex} from './stack';

const spark = makeCard('Spark');
const BOUGHT = {cost: 150, costCurrency: 'usd', acquired: '2024-03-01'};

async function stackOf(...additions) {
  const disk = new MemoryDisk();
  let now = Date.parse('2025-05-05T12:00');
  const store = await openRecords(disk, () => now++);
  const stacks = new StackIndex(store);
  for (const copies of additions)
    await store.transact(tx => addCopies(tx, [{card: spark, ...copies}]));
  const listed = (index = stacks) =>
    acquisitionsOf(index.all()[0])
      .map(each => [each.quantity, each.cost, each.costCurrency, each.acquired].join(' ').trim())
      .sort();
  const edit = (cost, count, purchase) => {
    const copies = acquisitionsOf(stacks.all()[0]).find(each => each.cost === cost);
    return store.transact(tx => setPurchase(tx, copies, count, purchase));
  };
  const undo = ({changes}) => store.transact(tx => undoChanges(tx, changes));
  return {disk, stacks, listed, edit, undo};
}

test('copies with one cost and date are one acquisition, and are edited together', async () => {
  const {listed, edit, undo} = await stackOf(
    {quantity: 1},
    {quantity: 2, ...BOUGHT},
    {quantity: 3},
  );
  expect(listed()).toEqual(['2 150 usd 2024-03-01', '4']);
  const receipt = await edit(undefined, 4, {cost: 0, costCurrency: 'eur'});
  expect(listed()).toEqual(['2 150 usd 2024-03-01', '4 0 eur']);
  await undo(receipt);
  expect(listed()).toEqual(['2 150 usd 2024-03-01', '4']);
});

test('some copies get a cost of their own, and the stack stays whole', async () => {
  const {stacks, listed, edit, undo} = await stackOf({quantity: 4, ...BOUGHT});
  const receipt = await edit(150, 1, {cost: 90, costCurrency: 'usd'});
  expect(listed()).toEqual(['1 90 usd', '3 150 usd 2024-03-01']);
  expect(stacks.all()).toMatchObject([{quantity: 4}]);
  await undo(receipt);
  expect(listed()).toEqual(['4 150 usd 2024-03-01']);
});

test('a cleared cost takes its currency with it, also after a restart', async () => {
  const {disk, listed, edit} = await stackOf({quantity: 2, ...BOUGHT});
  await edit(150, 2, {costCurrency: 'usd'});
  expect(listed(new StackIndex(await openRecords(disk)))).toEqual(['2']);
});

test('an undo leaves a cost that was changed again, and an unchanged one is no change', async () => {
  const {listed, edit, undo} = await stackOf({quantity: 1});
  const first = await edit(undefined, 1, BOUGHT);
  expect((await edit(150, 1, BOUGHT)).changes).toEqual({});
  await edit(150, 1, {...BOUGHT, cost: 200});
  await expect(undo(first)).rejects.toMatchObject({code: 'changedSince'});
  expect(listed()).toEqual(['1 200 usd 2024-03-01']);
});
