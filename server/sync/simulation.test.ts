import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {seededRandom} from '@deckbuilder/core/shared/random';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

const OPERATIONS = 10_000;
const HOUR_MS = 3_600_000;

test('three devices end equal after 10,000 operations on a bad network with wrong clocks', async t => {
  const random = seededRandom(Number(process.env.SEED ?? 8));
  const pick = items => items[Math.floor(random() * items.length)];
  let time = Date.UTC(2026, 0, 1);
  const server = await startTestServer({now: () => time, env: {REQUESTS_PER_MINUTE: '1000000'}});
  t.after(() => server.close());
  const user = await server.signIn();

  const seen = {dropped: 0, unanswered: 0, repeated: 0, early: 0};
  const delayed = [];
  const acknowledged = new Map();
  const [added, removed] = [new Set(), new Set()];
  let faultRate = 0.1;
  const happens = fault => random() < faultRate && ++seen[fault];

  async function deliver({method, url, params, data}) {
    const body = data && JSON.parse(data);
    const reply = await user.call(method, `${url}?${new URLSearchParams(params)}`, body);
    assert.equal(reply.statusCode, 200);
    const answer = reply.json();
    assert.deepEqual(answer.refused ?? [], []);
    seen.early += answer.early?.length ?? 0;
    for (const {key, updatedAt} of body?.changes ?? []) {
      if (answer.early.some(change => change.key === key)) continue;
      acknowledged.set(key, Math.max(updatedAt, acknowledged.get(key) ?? 0));
    }
    return answer;
  }

  async function boot(phone) {
    Object.assign(
      phone,
      await openDevice('', '', {disk: phone.disk, clock: () => time + phone.skew}),
    );
    phone.backend.defaults.adapter = async request => {
      if (happens('dropped')) throw new Error('Network');
      if (request.data && happens('repeated')) delayed.push(request);
      const data = await deliver(request);
      // Life goes on while the answer travels: this device is edited, and another may sync.
      if (random() < faultRate) await editOn(phone);
      if (random() < faultRate) await syncOf(pick(phones));
      if (happens('unanswered')) throw new Error('Network');
      return {data, status: 200, config: request};
    };
    return phone;
  }

  async function syncOf(phone) {
    if (phone.isSyncing) return;
    phone.isSyncing = true;
    await phone.client.sync().catch(error => assert.equal(error.message, 'Network'));
    phone.isSyncing = false;
  }

  let serial = 0;
  async function editOn({store}) {
    // The newest few are fought over.
    const entry = pick(store.list('entries').slice(-12));
    const roll = random();
    if (!entry || roll < 0.35) {
      const id = `entry-${serial++}`;
      const card = {scryfallId: null, name: id, setCode: '', collectorNumber: ''};
      added.add(id);
      return store.transact(tx => addCopies(tx, [{card, quantity: 1}], () => id));
    }
    if (roll < 0.9)
      return store.transact(tx => tx.put('entries', {...entry, notes: `Edit ${serial++}`}));
    removed.add(entry.id);
    return store.transact(tx => tx.remove('entries', entry.id));
  }

  const phones = [];
  for (const skew of [0, 400 * 24 * HOUR_MS, -3 * HOUR_MS])
    phones.push(await boot({skew, disk: new MemoryDisk()}));

  for (let step = 0; step < OPERATIONS; step++) {
    time += pick([0, 0, 1, 50, 4_000]);
    const phone = pick(phones);
    await editOn(phone);
    if (random() < 0.06) await syncOf(phone);
    if (random() < 0.004 && delayed.length > 0) await deliver(delayed.shift());
    if (random() < 0.003) phone.skew = Math.round((random() - 0.5) * 100 * HOUR_MS);
    if (random() < 0.002) await boot(phone);
  }

  faultRate = 0;
  for (const request of delayed) await deliver(request);
  for (const phone of [...phones, ...phones]) await syncOf(phone);

  const newcomer = await boot({skew: 0, disk: new MemoryDisk()});
  await syncOf(newcomer);
  for (const phone of phones) {
    await boot(phone);
    assert.equal(phone.store.all('outbox').size, 0);
    assert.deepEqual(phone.records(), newcomer.records());
  }
  for (const id of added) {
    const entry = newcomer.store.get('entries', id);
    assert.ok(entry || removed.has(id), 'an entry that nobody removed is gone');
    assert.ok(
      !entry || entry.updatedAt >= acknowledged.get(`entries/${id}`),
      'an acknowledged edit is lost',
    );
    assert.ok(!entry || entry.updatedAt < time + 60_000, 'a wrong clock still wins');
  }
  const {changes, remaining} = (await user.call('GET', '/sync')).json();
  assert.equal(remaining, 0);
  assert.deepEqual(new Map(changes.map(({key, updatedAt}) => [key, updatedAt])), acknowledged);
  for (const [fault, count] of Object.entries(seen)) assert.ok(count > 20, `too few were ${fault}`);
  t.diagnostic(JSON.stringify(seen));
});
