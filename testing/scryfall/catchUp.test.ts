import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {openRecords} from '@deckbuilder/core/records/tables';
import {CatchUp} from '@deckbuilder/core/tray/catchUp';
import {lookUpReading, matchesOf} from '@deckbuilder/core/tray/lookUp';
import {runSlot} from '@deckbuilder/core/tray/scanSettings';
import {Tray} from '@deckbuilder/core/tray/tray';
import {scanOf, subjectOf} from '@deckbuilder/core/tray/trayRow';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {makeReading} from '../support/makeReading';
import {MemoryDisk} from '../support/memoryDisk';
import {until} from '../support/until';
import {startStandIn} from './standIn';

let service, gateway, tray;

before(async () => (service = await startStandIn(SAMPLE_CARDS)));
after(() => service.close());
beforeEach(async () => {
  service.standIn.reset();
  gateway = new ScryfallGateway({
    baseUrl: service.url,
    userAgent: 'Test/1',
    cache: new MemoryDisk(),
  });
  tray = new Tray(await openRecords(new MemoryDisk()), 'collection');
});

const legible = name => makeReading(name, sampleRaw(name).set, sampleRaw(name).collector_number);
const unknown = title => ({...makeReading(title), names: [], nameSure: false});
const scan = (reading, run = {}) => tray.add([scanOf(reading, {...runSlot.initial, ...run})]);
const summary = () =>
  tray
    .rows()
    .map(({standing, card}) => `${standing} ${card?.name} ${card?.setCode}`)
    .reverse();

function start(context) {
  const failures = [];
  const catchUp = new CatchUp(tray, gateway, failure => failures.push(failure));
  context.after(() => catchUp.stop());
  return {catchUp, failures};
}

const caughtUp = () => until(() => tray.rows().every(row => row.standing !== 'waiting'));

test('sure cards settle, doubtful ones are marked, and a set lock settles them', async context => {
  start(context);
  await scan(legible('Harbor Sentinel'));
  await scan(makeReading('Meridian Ring'));
  await scan(makeReading('Meridian Ring'), {setLock: 'old'});
  await scan(unknown('Qwzx Vbnm'));
  await caughtUp();
  const [sure, doubtful, locked, unmatched] = summary();
  assert.equal(sure, 'settled Harbor Sentinel smp');
  assert.match(doubtful, /^doubtful Meridian Ring/);
  assert.equal(locked, 'settled Meridian Ring old');
  assert.match(unmatched, /^unmatched/);
});

test('after one 429 nothing is sent for the lockout, and no scan is lost', async context => {
  const names = ['Harbor Sentinel', 'Tidewater Scholar', 'Mossback Colossus'];
  service.standIn.lockOut(1);
  start(context);
  for (const name of names) await scan(legible(name));
  await until(() => gateway.pausedUntil());
  assert.deepEqual(subjectOf(tray.rows()[0]), {
    scryfallId: null,
    name: names[2],
    setCode: 'smp',
    collectorNumber: sampleRaw(names[2]).collector_number,
  });
  await caughtUp();
  assert.deepEqual(
    summary(),
    names.map(name => `settled ${name} smp`),
  );
  assert.equal(service.standIn.visits.filter(visit => visit.limited).length, 1);
});

test('offline scans wait, and are resolved by a retry', async context => {
  service.standIn.fault = 'drop';
  const {catchUp, failures} = start(context);
  await scan(legible('Harbor Sentinel'));
  await until(() => failures.length > 0);
  assert.deepEqual([failures[0].code, tray.rows()[0].standing], ['offline', 'waiting']);
  service.standIn.fault = undefined;
  catchUp.retry();
  await until(() => failures.at(-1) === null);
  assert.deepEqual(summary(), ['settled Harbor Sentinel smp']);
});

test('a late answer does not bring back a removed row or overrule the user', async () => {
  await scan(legible('Harbor Sentinel'));
  await scan(legible('Tidewater Scholar'));
  const [kept, removed] = tray.rows();
  await tray.remove([removed.id]);
  await tray.change([kept.id], {standing: 'settled'});
  for (const row of [kept, removed]) await tray.answer(row, {standing: 'unmatched'});
  assert.deepEqual(
    tray.rows().map(row => row.standing),
    ['settled'],
  );
});

test('a better reading settles a doubtful row', async context => {
  start(context);
  const partial = makeReading('Meridian Ring');
  await scan(partial);
  await caughtUp();
  await tray.reread(partial, legible('Meridian Ring'));
  await caughtUp();
  assert.deepEqual(summary(), [`settled Meridian Ring ${sampleRaw('Meridian Ring').set}`]);
});

test('a title outside the saved names goes to the fuzzy lookup, and is never sure', async () => {
  const found = await lookUpReading(unknown('Mossback Colosus'), gateway, {});
  assert.deepEqual([found.card.name, found.sure], ['Mossback Colossus', false]);
});

test('an ambiguous title gives several matches', async () => {
  const reading = unknown('Tide');
  const names = matchesOf(reading, await lookUpReading(reading, gateway, {})).map(({name}) => name);
  assert.ok(
    names.includes('Tidewater Scholar') && names.includes('Tamsin, Tide Caller'),
    `${names}`,
  );
});

test('a collector line is not trusted against the title of another card', async () => {
  const reading = {...legible('Tidewater Scholar'), numbers: legible('Harbor Sentinel').numbers};
  assert.equal((await lookUpReading(reading, gateway, {})).card.name, 'Tidewater Scholar');
});

test('a set lock that is applied to the tray moves the cards that the set has, and no others', async context => {
  const {catchUp} = start(context);
  await scan(makeReading('Meridian Ring'));
  await scan(legible('Harbor Sentinel'));
  await scan(makeReading('Harbor Sentinel'));
  await catchUp.work();
  const corrected = await gateway.byNumber(
    'smp',
    sampleRaw('Cinder Volley', 'smp').collector_number,
  );
  await tray.change([tray.rows()[0].id], {card: corrected, standing: 'settled'});
  await tray.applyRun({setLock: 'old', condition: 'LP'});
  await catchUp.work();
  assert.deepEqual(summary(), [
    'settled Meridian Ring old',
    'settled Harbor Sentinel smp',
    'settled Cinder Volley old',
  ]);
  assert.ok(tray.rows().every(row => row.condition === 'LP'));
});

test('a card in doubt follows the set of a later card, and stays marked', async context => {
  const {catchUp} = start(context);
  await scan(makeReading('Cinder Volley'));
  await catchUp.work();
  assert.deepEqual(summary(), ['doubtful Cinder Volley smp']);
  await scan(makeReading('Meridian Ring'), {setLock: 'old'});
  await catchUp.work();
  assert.deepEqual(summary(), ['doubtful Cinder Volley old', 'settled Meridian Ring old']);
});
