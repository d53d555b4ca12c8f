import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import {after, before, mock, test} from 'node:test';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {readBackup, writeBackup} from '@deckbuilder/core/formats/backup';
import {restoreBackup} from '@deckbuilder/core/formats/restore';
import {TABLES} from '@deckbuilder/core/records/tables';
import {seededRandom} from '@deckbuilder/core/shared/random';
import {mapValues} from 'es-toolkit/object';
import {copyAccount} from '../../testing/support/accountCopy';
import {CountingModel, countsOn} from '../../testing/support/countingModel';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

const SEED = Number(process.env.SEED ?? 8);
const ROUNDS = 100;
const ACTIONS_PER_ROUND = 100;
const HOUR_MS = 3_600_000;

// Ids break ties between entries, so they must follow from the seed for a run to be repeatable.
const randomForIds = seededRandom(SEED);
mock.method(crypto, 'randomFillSync', bytes => {
  for (let at = 0; at < bytes.length; at++) bytes[at] = randomForIds() * 256;
  return bytes;
});

let server;
let time = Date.UTC(2026, 0, 1);
before(async () => {
  server = await startTestServer({now: () => time, env: {REQUESTS_PER_MINUTE: '1000000'}});
});
after(() => server.close());

/**
 * In each round three devices first work apart, and then go on while syncing over a bad network
 * with clocks that jump. At its end they sync until they agree, and must have what the model has.
 */
async function simulate(tables) {
  const random = seededRandom(SEED);
  const pick = items => items[Math.floor(random() * items.length)];
  const model = new CountingModel(random);
  const user = await server.signIn();
  const seen = {dropped: 0, unanswered: 0, repeated: 0, sentBack: 0, restores: 0, lostDatabases: 0};
  const delayed = [];
  let faultRate = 0;
  const happens = fault => random() < faultRate && ++seen[fault];

  async function deliver({method, url, params, data}) {
    const reply = await user.call(
      method,
      `${url}?${new URLSearchParams(params)}`,
      data && JSON.parse(data),
    );
    assert.equal(reply.statusCode, 200);
    const answer = reply.json();
    assert.deepEqual(answer.refused ?? [], []);
    if (answer.isStored === false) seen.sentBack++;
    return answer;
  }

  async function boot(phone = {skew: 0, disk: new MemoryDisk()}) {
    const clock = () => time + phone.skew;
    Object.assign(phone, await openDevice('', '', {disk: phone.disk, clock, tables}));
    phone.stacks = new StackIndex(phone.store);
    phone.backend.defaults.adapter = async request => {
      if (happens('dropped')) throw new Error('Network');
      if (request.data && happens('repeated')) delayed.push(request);
      const data = await deliver(request);
      // Life goes on while the answer travels: this device is edited, and another may sync.
      if (random() < faultRate && phones.includes(phone)) await model.act(phone, false);
      if (random() < 2 * faultRate) await syncOf(pick(phones));
      if (happens('unanswered')) throw new Error('Network');
      return {data, status: 200, config: request};
    };
    return phone;
  }

  async function syncOf(phone) {
    if (phone.isSyncing) return;
    phone.isSyncing = true;
    await phone.client.sync().catch(error => assert.equal(error.message, 'Network', error));
    phone.isSyncing = false;
  }

  async function agree() {
    faultRate = 0;
    for (const request of delayed.splice(0)) await deliver(request);
    for (const phone of [...phones, ...phones.slice(0, 2)]) await syncOf(phone);
    for (const phone of phones) model.check(phone);
  }

  /** On a device that has never synced it changes nothing. On the others it stays within bounds. */
  async function restore({text, counts}) {
    const backup = await readBackup(tables, text);
    const stale = await boot();
    await stale.store.transact(tx => restoreBackup(tx, backup));
    await syncOf(stale);
    await agree();
    const phone = pick(phones);
    await phone.store.transact(tx => restoreBackup(tx, backup));
    for (const [name, count] of countsOn(phone)) {
      const now = model.counts.get(name) ?? 0;
      assert.ok(count >= now && count <= Math.max(now, counts.get(name) ?? 0), name);
    }
    model.adopt(phone);
    await agree();
    seen.restores++;
  }

  const phones = [];
  for (const skew of [0, 400 * 24 * HOUR_MS, -3 * HOUR_MS])
    phones.push(await boot({skew, disk: new MemoryDisk()}));

  let backup;
  for (let round = 0; round < ROUNDS; round++) {
    model.beginRound(phones[0]);
    const putBack = round % 20 === 9 && (await copyAccount(server.db, user.id));
    for (let step = 0; step < ACTIONS_PER_ROUND; step++) {
      const isApart = step < ACTIONS_PER_ROUND / 3;
      time += isApart ? 6_000 : pick([0, 0, 1, 50, 4_000]);
      const phone = pick(phones);
      await model.act(phone, isApart);
      if (isApart) continue;
      faultRate = 0.1;
      if (random() < 0.1) await syncOf(phone);
      if (random() < 0.01) phone.skew = Math.round((random() - 0.5) * 100 * HOUR_MS);
      if (random() < 0.004) await boot(phone);
    }
    if (putBack) await putBack().then(() => seen.lostDatabases++);
    await agree();
    if (round % 15 === 3)
      backup = {text: await writeBackup(phones[0].store, time), counts: new Map(model.counts)};
    if (round % 15 === 6) await restore(backup);
    time += 60_000;
  }

  const newcomer = await boot();
  await syncOf(newcomer);
  for (const phone of phones) {
    await boot(phone);
    assert.equal(phone.store.all('outbox').size, 0);
    assert.deepEqual(phone.records(), newcomer.records());
  }
  return {...seen, ...model.done};
}

test('three devices have the right counts through 10,000 actions on a bad network with wrong clocks', async t => {
  const seen = await simulate(TABLES);
  t.diagnostic(JSON.stringify(seen));
  assert.equal(Object.keys(seen).length, 16);
  for (const [kind, count] of Object.entries(seen)) assert.ok(count >= 5, `too few of ${kind}`);
});

test('the same run fails when the last write to a whole record wins', async () => {
  const finishMerge = (_, {ours, theirs}) => (ours.updatedAt > theirs.updatedAt ? ours : theirs);
  const rules = mapValues(TABLES.rules, own => ({...own, finishMerge, reconcile: undefined}));
  await assert.rejects(simulate({...TABLES, rules}), /The count of .* is wrong/);
});
