import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {splitStack, takeCopies} from '@deckbuilder/core/collection/edits';
import {DEFAULT_TRAITS} from '@deckbuilder/core/collection/entry';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {changeDetails} from '@deckbuilder/core/decks/edits';
import {readBackup} from '@deckbuilder/core/formats/backup';
import {restoreBackup} from '@deckbuilder/core/formats/restore';
import {TABLES} from '@deckbuilder/core/records/tables';
import {completeTrade} from '@deckbuilder/core/trades/complete';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

let server, address;
before(async () => {
  server = await startTestServer();
  address = await server.app.listen({host: '127.0.0.1', port: 0});
});
after(() => server.close());

// Records as format 1 wrote them, by key. Null is a deletion.
const ref = name => ({scryfallId: null, name, setCode: '', collectorNumber: ''});
const entry = (quantity, more = {}) => ({
  ...ref('Bolt'),
  ...DEFAULT_TRAITS,
  quantity,
  addedAt: 1,
  ...more,
});
const line = (side, name) => ({
  ...ref(name),
  side,
  qty: 1,
  finish: 'plain',
  condition: 'NM',
  language: 'en',
  unitValue: null,
});
const trade = status => ({
  partnerLabel: '',
  status,
  currency: 'usd',
  items: [line('give', 'Bolt'), line('get', 'Opt')],
  createdAt: 1,
});
const deck = (...names) => ({
  name: 'Deck',
  format: 'commander',
  theme: '',
  intent: 'normal',
  cards: names.map(name => ({...ref(name), qty: 1, section: 'main'})),
  ...{crispi: 0, bracket: 2, saltTotal: 0, createdAt: 1},
});
const SHARED = {'entries/x': entry(4), 'trades/t': trade('draft'), 'decks/d': deck('Ring')};
const MOVED = {'entries/x': entry(1), 'entries/y': entry(3, {location: 'Box'})};
const COMPLETED = {
  'entries/x': entry(3),
  'entries/t-0': entry(1, ref('Opt')),
  'trades/t': trade('completed'),
};

const changesOf = (rows, updatedAt) =>
  Object.entries(rows).map(([key, row]) => ({
    key,
    updatedAt,
    record: row && {...row, id: key.split('/')[1], updatedAt},
  }));

/** An account that had `SHARED`, and the function that upgrades a device with unsent edits. */
async function account() {
  const user = await server.signIn();
  const {mark} = (await user.call('PUT', '/sync?format=2', {changes: changesOf(SHARED, 1)})).json();
  return (unsent = {}, editedAt = 2) => {
    const held = new Map(
      [...changesOf(SHARED, 1), ...changesOf(unsent, editedAt)].map(change => [
        change.key,
        change.record,
      ]),
    );
    const tables = {
      slots: [{id: 'syncMark', value: mark}],
      outbox: Object.keys(unsent).map(id => ({id, updatedAt: editedAt})),
    };
    for (const [key, record] of held) if (record) (tables[key.split('/')[0]] ??= []).push(record);
    const buckets = Object.entries(tables).map(([table, rows]) => [
      `${table}:`,
      JSON.stringify(rows),
    ]);
    return openDevice(address, user.token, {
      disk: new MemoryDisk(new Map([['format', '1'], ...buckets])),
    });
  };
}

const onStack = ({store}, action) =>
  store.transact(tx => action(tx, new StackIndex(store).all()[0]));
const contents = ({store}) =>
  new StackIndex(store)
    .all()
    .map(({quantity, name, location}) => `${quantity} ${name} ${location}`.trim())
    .sort();

const CASES = [
  ['nothing unsent', {}, {}, ['4 Bolt']],
  [
    'a move and a later label',
    MOVED,
    {'entries/x': entry(4, {tradeable: true})},
    ['1 Bolt', '3 Bolt Box'],
  ],
  [
    'a removal and a later rename',
    {'entries/x': null},
    {'entries/x': entry(4, {location: 'Crate'})},
    [],
  ],
  ['one trade completed on both', COMPLETED, COMPLETED, ['1 Opt', '3 Bolt']],
  [
    'a completed trade and a later label',
    COMPLETED,
    {'trades/t': {...trade('draft'), partnerLabel: 'Shop'}},
    ['1 Opt', '3 Bolt'],
  ],
];

for (const [title, first, second, expected] of CASES) {
  test(`two devices upgrade in either order, with ${title}`, async () => {
    for (const isReversed of [false, true]) {
      const upgrade = await account();
      const devices = [await upgrade(first, 2), await upgrade(second, 3)];
      if (isReversed) devices.reverse();
      for (const {client} of [...devices, ...devices]) await client.sync();
      assert.deepEqual(devices.map(contents), [expected, expected]);
      assert.deepEqual(devices[0].records(), devices[1].records());
      assert.equal(
        devices[0].store.get('trades', 't').status,
        first === COMPLETED ? 'completed' : 'draft',
      );
    }
  });
}

const LATER_CASES = [
  [
    'a label',
    {'entries/x': entry(4, {notes: 'x'})},
    a => onStack(a, (tx, stack) => takeCopies(tx, stack, 1)),
    ['3 Bolt'],
  ],
  [
    'a second move of three',
    MOVED,
    a => onStack(a, (tx, stack) => splitStack(tx, stack, 3, 'Box')),
    ['4 Bolt Box'],
  ],
  [
    'a removal',
    {'entries/x': null},
    a => onStack(a, (tx, stack) => splitStack(tx, stack, 3, 'Box')),
    [],
  ],
  [
    'the same trade',
    COMPLETED,
    ({store}) => store.transact(tx => completeTrade(tx, new StackIndex(store), 't')),
    ['1 Opt', '3 Bolt'],
  ],
];

for (const [title, unsent, act, expected] of LATER_CASES) {
  test(`a device upgrades days after another has been used, with ${title} unsent`, async () => {
    const upgrade = await account();
    const a = await upgrade();
    await act(a);
    await a.store.transact(tx => changeDetails(tx, 'd', {name: 'Renamed'}));
    await a.client.sync();
    const b = await upgrade({...unsent, 'decks/d': deck('Opt')}, Date.now());
    for (const {client} of [b, a]) await client.sync();
    assert.deepEqual([a, b].map(contents), [expected, expected]);
    const {name, cards} = a.store.get('decks', 'd');
    assert.deepEqual([name, cards.map(row => row.name)], ['Renamed', ['Opt']]);
  });
}

for (const [title, unsent, expected] of [
  ['a move', {'entries/x': null, 'entries/y': entry(4, {location: 'Box'})}, ['4 Bolt Box']],
  ['deletions', {'entries/x': null, 'decks/d': null}, ['4 Bolt']],
]) {
  test(`a backup of format 1 is restored after ${title}`, async () => {
    const upgrade = await account();
    const [a, b] = [await upgrade(unsent), await upgrade()];
    await a.client.sync();
    const lines = changesOf(SHARED, 1).map(({key, record}) => [key.split('/')[0], record]);
    const text = [{backup: 1, createdAt: 1, lines: 3}, ...lines]
      .map(row => JSON.stringify(row))
      .join('\n');
    const backup = await readBackup(TABLES, text);
    await a.store.transact(tx => restoreBackup(tx, backup));
    for (const {client} of [a, b]) await client.sync();
    assert.deepEqual([contents(b), b.store.list('decks').length], [expected, 1]);
  });
}
