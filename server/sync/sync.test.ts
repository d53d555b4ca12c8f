import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_PAGE_CHANGES, SYNC_FORMAT} from '@deckbuilder/core/api/sync';
import {refKey} from '@deckbuilder/core/cards/cardRef';
import {editStack, removeStack} from '@deckbuilder/core/collection/edits';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {addToDeck, discardDeck, startDeck} from '@deckbuilder/core/decks/edits';
import {openRecords, TABLES} from '@deckbuilder/core/records/tables';
import {LocalStore} from '@deckbuilder/core/store/localStore';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {undoChanges} from '@deckbuilder/core/store/undo';
import {repointRows} from '@deckbuilder/core/upkeep/cardRows';
import {omit} from 'es-toolkit/object';
import {copyAccount} from '../../testing/support/accountCopy';
import {makeCard} from '../../testing/support/makeCard';
import {numberedNames, openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

const SYNC = `/sync?format=${SYNC_FORMAT}`;
const YEAR_MS = 365 * 86_400_000;

let server, address;
let aheadMs = 0;
const now = () => Date.now() + aheadMs;
const wait = seconds => (aheadMs += seconds * 1000);

before(async () => {
  server = await startTestServer({now, env: {ACCOUNT_MEGABYTES: '4'}});
  address = await server.app.listen({host: '127.0.0.1', port: 0});
});
after(() => server.close());

async function account() {
  const user = await server.signIn();
  const open = options => openDevice(address, user.token, {clock: now, ...options});
  return {user, open, a: await open(), b: await open()};
}
async function sync(...devices) {
  for (const device of devices) await device.client.sync();
}
const edit = ({store}, id, change) =>
  store.transact(tx => tx.put('entries', {...tx.get('entries', id), ...change}));
const stackOf = (store, id) => new StackIndex(store).holding(id);
const remove = ({store}, id) => store.transact(tx => removeStack(tx, stackOf(store, id)));
const count = ({store}, id, quantity) =>
  store.transact(tx => editStack(tx, stackOf(store, id), {card: tx.get('entries', id), quantity}));
const addDeck = async ({store}, name) => (await store.transact(tx => startDeck(tx, {name}))).result;
const waiting = device => device.store.all('outbox').size;
const names = device =>
  device.store
    .list('entries')
    .map(entry => entry.name)
    .sort();
const changeOf = entry => ({key: `entries/${entry.id}`, updatedAt: entry.updatedAt, record: entry});

test('the later edit wins, whichever device syncs first', async () => {
  const {a, b} = await account();
  const [{id}] = await a.add('Card');
  await sync(a, b);
  await edit(a, id, {notes: 'earlier'});
  wait(10);
  await edit(b, id, {notes: 'later'});
  await sync(b, a);
  assert.equal(a.store.get('entries', id).notes, 'later');
  await edit(b, id, {notes: 'earlier again'});
  wait(10);
  await edit(a, id, {notes: 'last'});
  await sync(b, a, b);
  assert.equal(b.store.get('entries', id).notes, 'last');
});

test('a removal beats an edit, and undoing it brings the copies back everywhere', async () => {
  const {a, b} = await account();
  const [{id}] = await a.add('Card');
  await sync(a, b);
  await edit(b, id, {notes: 'stale'});
  wait(10);
  const {changes} = await remove(a, id);
  await sync(a, b);
  assert.deepEqual([names(b), waiting(b)], [[], 0]);
  wait(2);
  await a.store.transact(tx => undoChanges(tx, changes));
  await sync(a, b);
  assert.deepEqual(names(b), ['Card']);
});

test("a background lookup on a stale copy undoes no other device's edit or deletion", async () => {
  const {a, b} = await account();
  const entries = await a.add('Edited', 'Removed', 'Untouched');
  await sync(a, b);
  wait(10);
  await count(a, entries[0].id, 4);
  await remove(a, entries[1].id);
  wait(10);
  const found = new Map(entries.map(entry => [refKey(entry), makeCard(entry.name)]));
  await b.store.transact(tx => repointRows(tx, b.store, found));
  await sync(b, a, b);
  assert.deepEqual(names(b), ['Edited', 'Untouched']);
  assert.equal(b.store.get('entries', entries[0].id).quantity, 4);
  assert.ok(a.store.get('entries', entries[2].id).scryfallId);
});

test('a clock that is a year fast does not win for ever, and a slow one hides nothing', async () => {
  const {open, a} = await account();
  const fast = await open({clock: () => now() + YEAR_MS});
  const slow = await open({clock: () => now() - YEAR_MS});
  const [{id}] = await fast.add('Fast');
  await slow.add('Slow');
  await sync(a, fast, slow, a);
  assert.deepEqual(names(a), ['Fast', 'Slow']);
  await edit(fast, id, {notes: 'fast'});
  wait(10);
  await edit(slow, id, {notes: 'slow, but later'});
  await sync(slow, fast);
  assert.equal(fast.store.get('entries', id).notes, 'slow, but later');
});

test('a repeated request changes nothing, even after a later edit', async () => {
  const {user, a, b} = await account();
  const [entry, other] = await a.add('Card', 'Other');
  const send = () => user.call('PUT', SYNC, {changes: [entry, other].map(changeOf)});
  const state = async () => ({...(await user.call('GET', SYNC)).json(), serverTime: 0});
  await send();
  await sync(b);
  await count(b, entry.id, 4);
  await sync(b);
  const settled = await state();
  wait(10);
  await send();
  assert.deepEqual(await state(), settled);
});

test('an edit made while its record is being sent is not lost', async () => {
  const {a, b} = await account();
  const [{id}] = await a.add('Card');
  const meddler = a.backend.interceptors.response.use(async reply => {
    if (reply.config.method === 'put') await count(a, id, 9);
    return reply;
  });
  await sync(a);
  a.backend.interceptors.response.eject(meddler);
  await sync(a, b);
  assert.equal(b.store.get('entries', id).quantity, 9);
});

test('a refused record blocks no other, stays on the device, and goes once mended', async () => {
  const {a, b} = await account();
  const [bad, huge] = await a.add('Bad', 'Huge', 'Good');
  await edit(a, bad.id, {condition: 'Mint'});
  await edit(a, huge.id, {notes: 'x'.repeat(1_100_000)});
  await sync(a, b);
  assert.deepEqual([names(b), waiting(a)], [['Good'], 2]);
  assert.match(a.client.refused.find(({id}) => id.endsWith(bad.id)).problem, /^condition/);
  await edit(a, bad.id, {condition: 'NM'});
  await edit(a, huge.id, {notes: ''});
  await sync(a, b);
  assert.deepEqual([names(b), waiting(a), a.client.refused], [['Bad', 'Good', 'Huge'], 0, []]);
});

test('malformed changes are refused one by one, and malformed requests as a whole', async () => {
  const {user, a} = await account();
  const [entry] = await a.add('Card');
  const good = changeOf(entry);
  const bad = [
    ...['cards/x', '__proto__/x', 'entries/', 'entries/a\nb', 'entries/\0'].map(key => ({
      key,
      updatedAt: 1,
      record: null,
    })),
    ...[-1, 0.5, 1e300].map(updatedAt => ({key: 'decks/x', updatedAt, record: null})),
    {...good, key: 'entries/another'},
    {...good, key: `decks/${entry.id}`},
    {...good, updatedAt: 5},
    {...good, record: 'null'},
  ];
  const reply = (await user.call('PUT', SYNC, {changes: [...bad, good, good]})).json();
  assert.equal(reply.refused.length, bad.length);
  assert.deepEqual((await user.call('GET', SYNC)).json().changes, [good]);

  const tooMany = Array(MAX_PAGE_CHANGES + 1).fill({key: 'decks/x', updatedAt: 1, record: null});
  assert.equal((await user.call('PUT', SYNC, {changes: tooMany})).statusCode, 400);
  assert.equal((await user.call('GET', `${SYNC}&since=yesterday`)).statusCode, 400);
  assert.equal((await user.call('PUT', SYNC, {changes: [], pad: 'x'.repeat(1e7)})).statusCode, 413);
});

test("users' text, and fields from a newer app, come back exactly", async () => {
  const {a, b} = await account();
  const [{id}] = await a.add('null');
  await edit(a, id, {
    notes: `'); drop table records; --\n\r\\N "\0 \ud83d Nazgûl 🐉 $1`,
    sleeve: {a: 1},
  });
  await sync(a, b);
  assert.deepEqual(b.records(), a.records());
});

test('a new device gets everything in bounded pages, and carries on after an interruption', async () => {
  const {a, b} = await account();
  await a.add(...numberedNames(6_000));
  await sync(a);
  const pages = [];
  b.backend.interceptors.response.use(reply => {
    pages.push(reply.data.changes.length);
    if (pages.length === 3) throw new Error('Connection lost');
    return reply;
  });
  const shares = [];
  await assert.rejects(b.client.sync(({done, total}) => shares.push(done / total)));
  assert.ok(shares[0] > 0 && shares[0] < shares[1] && shares[1] < 1);
  assert.equal(names(b).length, pages[0] + pages[1]);
  await sync(b);
  assert.deepEqual(b.records(), a.records());
  assert.equal(pages.reduce((sum, size) => sum + size) - pages[2], 6_000);
  assert.ok(Math.max(...pages) <= MAX_PAGE_CHANGES);
});

test('a full account refuses more, and takes deletions to make room', async () => {
  const {a} = await account();
  const decks = await Promise.all(numberedNames(5).map(name => addDeck(a, name)));
  const padding = 'x'.repeat(900_000);
  await a.store.transact(tx => decks.forEach(deck => tx.put('decks', {...deck, padding})));
  await sync(a);
  assert.deepEqual(
    a.client.refused.map(({problem}) => problem),
    ['The account is full (4 MB).'],
  );
  const stored = decks.find(({id}) => !a.client.refused[0].id.endsWith(id));
  await a.store.transact(tx => discardDeck(tx, stored.id));
  await sync(a);
  a.client.retryRefused();
  await sync(a);
  assert.equal(waiting(a), 0);
});

test('a device that cannot save loses nothing, and catches up once it can', async () => {
  const {a, b} = await account();
  await a.add('From A');
  await b.add('From B');
  await sync(a);
  b.disk.failure = new Error('Disk full');
  await assert.rejects(sync(b), {code: 'writeFailed'});
  b.disk.failure = undefined;
  await sync(b, a);
  assert.deepEqual([names(a), names(b)], Array(2).fill(['From A', 'From B']));
});

test('the server restores a damaged bucket, and its queued edits do not become deletions', async () => {
  const {open, a} = await account();
  const [{id}] = await a.add('Edited', 'Untouched');
  await sync(a);
  await count(a, id, 2);
  a.disk.values.set('entries:', '[{"id":');
  const reopened = await open({disk: a.disk});
  assert.deepEqual(names(reopened), []);
  await sync(reopened);
  assert.deepEqual(names(reopened), ['Edited', 'Untouched']);
});

test('a damaged queue loses no unsent record', async () => {
  const {open, a, b} = await account();
  await a.add('Unsent');
  a.disk.values.set('outbox:', 'x');
  await sync(await open({disk: a.disk}), b);
  assert.deepEqual(names(b), ['Unsent']);
});

test('devices refill a database that was put back, even after another has written past them', async () => {
  const {user, open, a, b} = await account();
  const [{id}] = await a.add('Traded away', 'In the backup');
  await sync(a, b);
  const putBack = await copyAccount(server.db, user.id);
  await a.add('Lost');
  await remove(a, id);
  await sync(a);
  await putBack();
  await b.add('New 1', 'New 2', 'New 3');
  const fresh = await open();
  await sync(b, a, b, fresh);
  assert.deepEqual(names(fresh), ['In the backup', 'Lost', 'New 1', 'New 2', 'New 3']);
  for (const device of [a, b]) assert.deepEqual(device.records(), fresh.records());
});

test('two devices that upload to a new, empty server double nothing', async () => {
  const {a, b} = await account();
  const [{id}] = await a.add('Card');
  await sync(a, b);
  await count(b, id, 3);
  const {open, a: fresh} = await account();
  await sync(await open({disk: a.disk}), await open({disk: b.disk}), fresh);
  assert.deepEqual(
    fresh.store.list('entries').map(entry => entry.quantity),
    [3],
  );
});

test('a record of an unknown kind is kept, and appears after the upgrade', async () => {
  const {a, b} = await account();
  const synced = omit(TABLES.synced, ['decks']);
  const older = await LocalStore.open(b.disk, {...TABLES, synced, rules: {}}, now);
  await addDeck(a, 'From a newer app');
  await sync(a);
  await new SyncClient(older, b.backend).sync();

  const upgraded = await openRecords(b.disk, now);
  b.backend.defaults.adapter = () => Promise.reject(new Error('Offline'));
  await assert.rejects(new SyncClient(upgraded, b.backend).sync(), /Offline/);
  assert.deepEqual(upgraded.list('decks'), a.store.list('decks'));
});

test('an app of the first release is told to update, and nothing of its is stored', async () => {
  const {user, a} = await account();
  const changes = (await a.add('Card')).map(changeOf);
  for (const reply of [
    await user.call('GET', '/sync'),
    await user.call('PUT', '/sync', {changes}),
  ]) {
    assert.deepEqual([reply.statusCode, reply.json().code], [426, 'updateApp']);
  }
  assert.deepEqual((await user.call('GET', SYNC)).json().changes, []);
});

test('of a deleted deck and an edit to it, the later stands', async () => {
  const {a, b} = await account();
  const decks = [await addDeck(a, 'Edited first'), await addDeck(a, 'Edited last')];
  await sync(a, b);
  const addTo = ({id}) =>
    b.store.transact(tx => addToDeck(tx, id, [{card: makeCard('Opt'), qty: 1, section: 'main'}]));
  await addTo(decks[0]);
  wait(1);
  await a.store.transact(tx => decks.forEach(({id}) => discardDeck(tx, id)));
  wait(1);
  await addTo(decks[1]);
  await sync(a, b, a);
  assert.deepEqual(
    a.store.list('decks').map(deck => deck.name),
    ['Edited last'],
  );
  assert.deepEqual(a.records(), b.records());
});

test("no id or mark lets one user read or overwrite another's record", async () => {
  const [owner, intruder] = [await account(), await account()];
  const [entry, second] = await owner.a.add('Mine', 'Also mine');
  await sync(owner.a);
  const {mark} = (await owner.user.call('GET', SYNC)).json();
  const since = mark.replace(/\d+$/, '0');
  assert.deepEqual((await intruder.user.call('GET', `${SYNC}&since=${since}`)).json().changes, []);
  const changes = [
    changeOf({...entry, name: 'Theirs', userId: owner.user.id, updatedAt: now() + 1}),
    {key: `entries/${second.id}`, updatedAt: now() + 1, record: null},
  ];
  await intruder.user.call('PUT', SYNC, {changes, userId: owner.user.id});
  await sync(owner.b, intruder.b);
  assert.deepEqual([names(owner.b), names(intruder.b)], [['Also mine', 'Mine'], ['Theirs']]);
});
