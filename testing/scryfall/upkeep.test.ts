import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {refOf} from '@deckbuilder/core/cards/cardRef';
import {isMissingCard} from '@deckbuilder/core/cards/missingCards';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {startDeck} from '@deckbuilder/core/decks/edits';
import {openRecords} from '@deckbuilder/core/records/tables';
import {addToTrade, markTrade, startTrade} from '@deckbuilder/core/trades/edits';
import {keepCardsCurrent, needsUpkeep} from '@deckbuilder/core/upkeep/cardUpkeep';
import {uuidFor} from '@deckbuilder/server/localCards/sample/design';
import {SAMPLE_CARDS, sampleCard} from '@deckbuilder/server/localCards/sample/sampleCards';
import {MemoryDisk} from '../support/memoryDisk';
import {startStandIn} from './standIn';

const YESTERDAY = Date.now() - 25 * 3_600_000;
let service,
  store,
  launches = 0;

/** A new gateway each time, as after a restart. */
const upkeep = (report?) =>
  keepCardsCurrent(
    store,
    new ScryfallGateway({
      baseUrl: service.url,
      userAgent: `Tests/${launches++}`,
      cache: new MemoryDisk(),
    }),
    undefined,
    report,
  );
const own = (...cards) =>
  store.transact(tx =>
    addCopies(
      tx,
      cards.map(card => ({card, quantity: 2})),
    ),
  );
const entries = () => [...store.all('entries').values()];
const scanned = (name, setCode = '', collectorNumber = '') => ({
  scryfallId: null,
  name,
  setCode,
  collectorNumber,
});
const withdrawn = (name, fields = {}) => ({
  ...sampleCard(name),
  scryfallId: uuidFor(`old ${name}`),
  fetchedAt: YESTERDAY,
  ...fields,
});

before(async () => (service = await startStandIn(SAMPLE_CARDS)));
after(() => service.close());
beforeEach(async () => {
  service.standIn.reset();
  store = await openRecords(new MemoryDisk());
});

test('day-old prices are renewed 75 at a time, and fresh ones are left alone', async () => {
  const cards = SAMPLE_CARDS.slice(0, 100).map(raw => sampleCard(raw.name, raw.set));
  await own(
    ...cards.map((card, at) =>
      at < 80 ? {...card, prices: {usd: {}, eur: {}}, fetchedAt: YESTERDAY} : card,
    ),
  );
  const rows = entries();
  await upkeep();
  await upkeep();
  assert.equal(service.standIn.visits.length, 2);
  assert.equal(store.get('cards', cards[0].scryfallId).prices.usd.plain, 120);
  assert.deepEqual(entries(), rows);
});

test('a new device fetches the cards that its rows name', async () => {
  const ring = sampleCard('Meridian Ring');
  assert.equal(needsUpkeep(store, (await own(sampleCard('Plains'))).changes), false);
  assert.equal(needsUpkeep(store, (await own(refOf(ring))).changes), true);
  await upkeep();
  assert.equal(store.get('cards', ring.scryfallId).name, ring.name);
});

test('a row whose id was merged is repointed, and one whose card was deleted stays, flagged', async () => {
  const merged = withdrawn('Meridian Ring', {collectorNumber: '900'});
  const renumbered = withdrawn('Harbor Sentinel');
  const deleted = withdrawn('Cinder Volley', {collectorNumber: '901'});
  const target = sampleCard('Meridian Ring', 'old');
  service.standIn.migrations = [
    {
      migration_strategy: 'merge',
      old_scryfall_id: uuidFor('between'),
      new_scryfall_id: target.scryfallId,
    },
    ...Array.from({length: 200}, (_, at) => ({
      migration_strategy: 'delete',
      old_scryfall_id: uuidFor(`${at}`),
    })),
    {
      migration_strategy: 'merge',
      old_scryfall_id: merged.scryfallId,
      new_scryfall_id: uuidFor('between'),
    },
    {migration_strategy: 'delete', old_scryfall_id: deleted.scryfallId},
  ];
  await own(merged, renumbered, deleted);
  const {result: deck} = await store.transact(tx =>
    startDeck(tx, {name: 'Deck'}, [{card: merged, qty: 1, section: 'main'}]),
  );
  await upkeep();

  const rowOf = ({name}) => entries().find(entry => entry.name === name);
  assert.deepEqual(refOf(rowOf(merged)), refOf(target));
  assert.equal(store.get('decks', deck.id).cards[0].scryfallId, target.scryfallId);
  assert.equal(rowOf(renumbered).scryfallId, sampleCard('Harbor Sentinel').scryfallId);
  assert.deepEqual(refOf(rowOf(deleted)), refOf(deleted));
  assert.deepEqual(
    [merged, renumbered, deleted].map(card => isMissingCard(store, rowOf(card))),
    [false, false, true],
  );
  assert.deepEqual(
    entries().map(entry => entry.quantity),
    [2, 2, 2],
  );
});

test('names scanned offline wait out a failure, then resolve, but never to a guess', async () => {
  await own(
    scanned('Cinder Volley', 'old', '1'),
    scanned('Gilded Phoenix'),
    scanned('Tidewater Scho1ar'),
    scanned('Mossback'),
  );
  service.standIn.fault = 'drop';
  await assert.rejects(upkeep(), {code: 'offline'});
  assert.ok(entries().every(entry => !entry.scryfallId && !isMissingCard(store, entry)));

  service.standIn.fault = undefined;
  await upkeep();
  assert.deepEqual(
    entries()
      .map(({name, setCode, finish}) => `${name}/${setCode}/${finish}`)
      .sort(),
    [
      'Cinder Volley/old/plain',
      'Gilded Phoenix/smp/foil',
      'Mossback//plain',
      'Tidewater Scholar/smp/plain',
    ],
  );

  service.standIn.reset();
  await upkeep();
  assert.deepEqual(service.standIn.visits, []);
});

test('a trade received and closed offline gets its names and values later', async () => {
  const {
    result: {id},
  } = await store.transact(tx => startTrade(tx));
  await store.transact(tx =>
    addToTrade(tx, id, 'get', [{card: scanned('', 'smp', '1'), quantity: 1}]),
  );
  await store.transact(tx => markTrade(tx, id, 'cancelled'));
  await upkeep();
  const [{name, unitValue}] = store.get('trades', id).items;
  assert.deepEqual([name, unitValue], ['Cinder Volley', 120]);
});

test('a new device hears of a long fetch of its cards, and of its end', async () => {
  const synced = Array.from({length: 100}, (_, at) => ({
    ...scanned(SAMPLE_CARDS[at].name),
    scryfallId: SAMPLE_CARDS[at].id,
  }));
  await own(...synced);
  const reports = [];
  await upkeep(progress => reports.push(progress));
  assert.deepEqual(reports, [{done: 0, total: 100}, null]);
});
