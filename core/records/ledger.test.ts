import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {
  addCopies,
  changeStack,
  editStack,
  removeStack,
  splitStack,
  takeCopies,
} from '../collection/edits';
import {LABELS, stackKey, traitsOf} from '../collection/entry';
import {pastChanges, undoChange} from '../collection/history';
import {StackIndex} from '../collection/stack';
import {changeDetails, startDeck} from '../decks/edits';
import {readBackup, writeBackup} from '../formats/backup';
import {importToCollection, standingImports, takeBackImport} from '../formats/collectionImport';
import {plainRow} from '../formats/reading';
import {restoreBackup} from '../formats/restore';
import {undoChanges} from '../store/undo';
import {completeTrade} from '../trades/complete';
import {addToTrade, startTrade} from '../trades/edits';
import {acceptProposal, proposalOf} from '../trades/proposal';
import {receivedItems, receivedTradeId, tradeCodes, withPage} from '../trades/tradeCode';
import {openRecords, TABLES} from './tables';

const bolt = makeCard('Bolt');
const opt = makeCard('Opt', {collector_number: '2'});

let store, stacks;
const run = async action => (await store.transact(action)).result;
const stackAt = (location = '') => stacks.all().find(stack => stack.location === location);
const contents = () =>
  stacks
    .all()
    .map(({quantity, name, location, condition}) =>
      [quantity, name, location, condition !== 'NM' && condition].filter(Boolean).join(' '),
    )
    .sort();
const costs = () =>
  store
    .list('entries')
    .map(entry => `${entry.quantity} at ${entry.cost} ${entry.location}`.trim())
    .sort();
const row = (card, quantity, more = {}) => ({...plainRow(1, card.name, quantity), card, ...more});
const backUp = async () => readBackup(TABLES, await writeBackup(store, 1));

beforeEach(async () => {
  let time = 1_000;
  store = await openRecords(new MemoryDisk(), () => time++);
  stacks = new StackIndex(store);
  await run(tx => addCopies(tx, [{card: bolt, quantity: 4}]));
});

describe('the history', () => {
  test('takes back each kind of change, newest first, once', async () => {
    const states = [];
    for (const action of [
      tx => splitStack(tx, stackAt(), 1, 'Box'),
      tx => editStack(tx, stackAt(), {card: bolt, condition: 'LP', quantity: 6}),
      tx => changeStack(tx, stackAt('Box'), {location: 'Crate'}),
      tx => takeCopies(tx, stackAt(), 2),
      tx => removeStack(tx, stackAt('Crate')),
    ]) {
      states.unshift(contents());
      await run(action);
    }
    const changes = pastChanges(store);
    expect(changes.map(({kind, copies}) => `${kind} ${copies}`)).toEqual([
      'take 1',
      'take 2',
      'move 1',
      'recount 6',
      'move 1',
      'add 4',
    ]);
    for (const [at, state] of [...states, []].entries()) {
      await run(tx => undoChange(tx, changes[at].id));
      expect(contents()).toEqual(state);
    }
    await expect(run(tx => undoChange(tx, changes[1].id))).rejects.toMatchObject({
      code: 'changedSince',
    });
  });

  test('finds added copies where they went, and leaves a later edit alone', async () => {
    await run(tx => changeStack(tx, stackAt(), {condition: 'LP'}));
    await run(tx => changeStack(tx, stackAt(), {condition: 'HP'}));
    await run(tx => splitStack(tx, stackAt(), 3, 'Box'));
    const [, , regrade, addition] = pastChanges(store);
    await expect(run(tx => undoChange(tx, regrade.id))).rejects.toMatchObject({
      code: 'changedSince',
    });
    await run(tx => undoChange(tx, addition.id));
    expect(contents()).toEqual([]);
  });

  test('keeps the latest hundred changes', async () => {
    for (let count = 0; count < 120; count++)
      await run(tx => changeStack(tx, stackAt(), {notes: `${count}`}));
    expect([store.all('history').size, store.all('historySteps').size]).toEqual([100, 100]);
  });
});

test('copies keep their cost through a move, in one stack', async () => {
  await run(tx =>
    addCopies(tx, [
      {card: bolt, quantity: 2, cost: 150, costCurrency: 'eur', acquired: '2026-01-31'},
    ]),
  );
  expect(contents()).toEqual(['6 Bolt']);
  await run(tx => splitStack(tx, stackAt(), 3, 'Box'));
  expect(costs()).toEqual(['1 at undefined Box', '2 at 150 Box', '3 at undefined']);
  expect(stackAt('Box').entries.at(-1)).toMatchObject({
    costCurrency: 'eur',
    acquired: '2026-01-31',
  });
});

test('every label divides a stack', () => {
  const traits = traitsOf(bolt, {});
  for (const label of LABELS) {
    const other = typeof traits[label] === 'boolean' ? true : 'other';
    expect(stackKey({...traits, [label]: other})).not.toBe(stackKey(traits));
  }
});

describe('importing again', () => {
  const importing = (rows, choice?) => run(tx => importToCollection(tx, rows, {label: '', choice}));

  test('fills in costs, copy by copy, and adds nothing', async () => {
    const rows = [row(bolt, 1, {cost: 10}), row(bolt, 3, {cost: 25})];
    await importing(rows);
    await importing([...rows].reverse());
    expect(costs()).toEqual(['1 at 10', '3 at 25']);
  });

  test('can match the file, and be undone', async () => {
    await importing([row(bolt, 1), row(bolt, 1, {condition: 'LP'}), row(opt, 2)], 'match');
    expect(contents()).toEqual(['1 Bolt', '1 Bolt LP', '2 Opt']);
    await run(tx => takeBackImport(tx, standingImports(store)[0]));
    expect([contents(), standingImports(store)]).toEqual([['4 Bolt'], []]);
  });

  test('can add everything twice, and a foil is no plain copy', async () => {
    await importing([row(bolt, 4)], 'all');
    await importing([row(bolt, 4)], 'all');
    await importing([row(bolt, 1, {finish: 'foil'})]);
    expect(contents()).toEqual(['1 Bolt', '12 Bolt']);
  });
});

describe('restoring', () => {
  test('does not bring back what was traded away, or reopen the trade', async () => {
    const {id} = await run(tx => startTrade(tx));
    await run(tx => addToTrade(tx, id, 'give', [{card: bolt, quantity: 4}]));
    await run(tx => addToTrade(tx, id, 'get', [{card: opt, quantity: 1}]));
    const backup = await backUp();
    await run(tx => completeTrade(tx, stacks, id));
    await run(tx => restoreBackup(tx, backup));
    expect([contents(), store.get('trades', id).status]).toEqual([['1 Opt'], 'completed']);
  });

  test('adds no copy that another account has under other ids', async () => {
    const backup = await backUp();
    store = await openRecords(new MemoryDisk());
    stacks = new StackIndex(store);
    await run(tx => addCopies(tx, [{card: bolt, quantity: 3}]));
    await run(tx => restoreBackup(tx, backup));
    await run(tx => restoreBackup(tx, backup));
    expect(contents()).toEqual(['4 Bolt']);
  });

  test('can go back to the backup, says so first, and is undone', async () => {
    const deck = await run(tx => startDeck(tx, {name: 'Then'}));
    const backup = await backUp();
    await run(tx => editStack(tx, stackAt(), {card: bolt, condition: 'LP', quantity: 2}));
    await run(tx => addCopies(tx, [{card: opt, quantity: 3}]));
    await run(tx => changeDetails(tx, deck.id, {name: 'Now'}));
    const goBack = tx => restoreBackup(tx, backup, 'everything');
    expect(store.rehearse(goBack)).toMatchObject({
      cardsAdded: 2,
      cardsRemoved: 3,
      cardsChanged: 2,
      decksChanged: 1,
      isUndoable: true,
    });
    const {changes} = await store.transact(goBack);
    expect([contents(), store.get('decks', deck.id).name]).toEqual([['4 Bolt'], 'Then']);
    await run(tx => undoChanges(tx, changes));
    expect([contents(), store.get('decks', deck.id).name]).toEqual([['2 Bolt LP', '3 Opt'], 'Now']);
  });
});

describe('a trade code', () => {
  const accept = code => {
    const pages = withPage(undefined, code);
    return run(tx =>
      acceptProposal(
        tx,
        proposalOf(receivedItems(pages), [bolt, opt], 'usd'),
        receivedTradeId(pages),
      ),
    );
  };
  const codeOf = (tradeId, withNames = true) => {
    const item = {...opt, side: 'give', qty: 1, finish: 'plain', condition: 'NM', language: 'en'};
    return tradeCodes([item], {tradeId, withNames})[0];
  };

  test('moves its cards once, while an equal trade on another day is a new one', async () => {
    const {id} = await accept(codeOf('first'));
    expect((await accept(codeOf('first', false))).id).toBe(id);
    await run(tx => completeTrade(tx, stacks, id));
    await expect(accept(codeOf('first'))).rejects.toMatchObject({code: 'tradeKnown'});
    expect((await accept(codeOf('second'))).id).not.toBe(id);
  });

  test('of format 1 is read, and moves its cards once', async () => {
    const code = 'DKB1:TRADE:Y784GD:1/1:ROHFN4RPFBIYVVMJKYVCTBWQIYQNEEGEJLGQGMINMJRQC';
    const {id} = await accept(code);
    await run(tx => completeTrade(tx, stacks, id));
    await expect(accept(code)).rejects.toMatchObject({code: 'tradeKnown'});
    expect(contents()).toEqual(['1 Opt', '4 Bolt']);
  });
});

test('16,000 equal entries are one stack', async () => {
  await run(tx => {
    for (let count = 0; count < 16_000; count++) addCopies(tx, [{card: opt, quantity: 1}]);
  });
  expect(new StackIndex(store).all()).toEqual(stacks.all());
  expect(contents()).toEqual(['16000 Opt', '4 Bolt']);
});
