import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, beforeEach, test} from 'node:test';
import {cardFor} from '@deckbuilder/core/cards/cardCache';
import {refOf} from '@deckbuilder/core/cards/cardRef';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {resolveRefs} from '@deckbuilder/core/cards/resolveRefs';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {CatalogueFirst} from '@deckbuilder/core/catalogue/catalogueFirst';
import {DeviceCatalogue} from '@deckbuilder/core/catalogue/deviceCatalogue';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {openRecords} from '@deckbuilder/core/records/tables';
import {CardLoader} from '@deckbuilder/core/upkeep/cardLoader';
import {keepCardsCurrent} from '@deckbuilder/core/upkeep/cardUpkeep';
import {buildEdition, sourceOf} from '@deckbuilder/server/catalogue/edition';
import {SAMPLE_CARDS, sampleCard} from '@deckbuilder/server/localCards/sample/sampleCards';
import {memoryParts, nodeDatabase} from '../../tools/cards/nodeDatabase';
import {startStandIn} from '../scryfall/standIn';
import {makeCard, makeRawCard} from '../support/makeCard';
import {MemoryDisk} from '../support/memoryDisk';
import {until} from '../support/until';

const HOUR_MS = 3_600_000;
const sample = SAMPLE_CARDS.map(raw => fromScryfall(raw, 1));
const ring = sampleCard('Meridian Ring');
const preview = makeRawCard('Fresh Preview', {prices: {usd: '9.00'}});
const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
const parts = memoryParts();
let service,
  manifest,
  path,
  asked,
  onPart,
  files = 0,
  launches = 0;

async function publish(cards = sample, hoursAgo = 0) {
  const fetchedAt = Date.now() - hoursAgo * HOUR_MS;
  manifest = await buildEdition({cards, fetchedAt, previous: manifest}, parts);
}
const pricingRing = plain =>
  sample.map(card =>
    card.scryfallId === ring.scryfallId ? {...card, prices: {usd: {plain}, eur: {}}} : card,
  );

/** The app's card services, started anew on the same file. */
async function launch(disk = new MemoryDisk()) {
  const database = nodeDatabase(path);
  const catalogue = new DeviceCatalogue(database, {
    manifest: async () => manifest,
    async part(id) {
      asked.push(id);
      return onPart(await sourceOf(manifest, parts).part(id), id);
    },
  });
  const cards = new CatalogueFirst(
    catalogue,
    new ScryfallGateway({
      baseUrl: service.url,
      userAgent: `Tests/${launches++}`,
      cache: new MemoryDisk(),
    }),
  );
  const store = await openRecords(disk);
  const loader = new CardLoader(store, catalogue);
  await Promise.all([catalogue.open(), loader.loadFirst()]);
  const upkeep = () => keepCardsCurrent(store, cards, undefined, undefined, loader);
  const ringPrice = () =>
    catalogue.read(
      async reader => (await reader.lookUp([{scryfallId: ring.scryfallId}]))[0].prices.usd.plain,
    );
  return {database, catalogue, cards, store, disk, loader, upkeep, ringPrice};
}
const savedCards = disk =>
  [...disk.values].flatMap(([key, text]) => (key.startsWith('cards:') ? JSON.parse(text) : []));
const own = (store, ...cards) =>
  store.transact(tx =>
    addCopies(
      tx,
      cards.map(card => ({card, quantity: 1})),
    ),
  );

before(async () => (service = await startStandIn([...SAMPLE_CARDS, preview])));
after(async () => {
  await service.close();
  rmSync(folder, {recursive: true});
});
beforeEach(async () => {
  service.standIn.reset();
  [manifest, asked, onPart, path] = [
    undefined,
    [],
    text => text,
    join(folder, `${files++}.sqlite`),
  ];
  await publish(sample, 2);
});

test('updates take only the changes, over missed days too, and equal a fresh download', async () => {
  const {catalogue, cards} = await launch();
  await catalogue.update();
  const [withdrawn, renamed] = ['Harbor Sentinel', 'Tidewater Scholar'].map(name =>
    sampleCard(name),
  );
  const later = pricingRing(777)
    .filter(card => card.name !== withdrawn.name)
    .map(card =>
      card.name === renamed.name
        ? {...makeCard('Renamed'), ...refOf({...card, name: 'Renamed'}), oracleId: card.oracleId}
        : card,
    );
  await publish(later, 1);
  await publish([...later, makeCard('Added', {collector_number: '2'})]);
  asked = [];
  await catalogue.update();
  const changes = [...manifest.changes.flat(), ...manifest.daily];
  assert.deepEqual(
    asked,
    changes.map(part => part.id),
  );
  assert.ok(changes.length > manifest.daily.length && !asked.includes(manifest.whole[0].id));

  const everything = async source =>
    (await source.search('unique:prints include:extras order:usd', 1)).cards;
  const found = await catalogue.read(reader =>
    reader.lookUp([withdrawn.name, renamed.name, 'Renamed', 'Added'].map(name => ({name}))),
  );
  assert.deepEqual(
    found.map(card => card?.name),
    [undefined, undefined, 'Renamed', 'Added'],
  );
  path += '-fresh';
  const fresh = await launch();
  await fresh.catalogue.update();
  assert.deepEqual(
    [await cards.names(), await everything(cards)],
    [await fresh.cards.names(), await everything(fresh.cards)],
  );
  asked = [];
  await catalogue.update();
  assert.deepEqual(asked, []);
});

test('a kill during an update keeps the old edition, and the download resumes', async () => {
  await (await launch()).catalogue.update();
  await publish(pricingRing(777));
  const last = manifest.daily.at(-1).id;
  onPart = (text, id) => (id === last ? new Promise(() => {}) : text);
  const killed = await launch();
  void killed.catalogue.update();
  await until(async () => {
    const {progress} = killed.catalogue.status();
    return progress && progress.totalBytes - progress.doneBytes === manifest.daily.at(-1).bytes;
  });

  [asked, onPart] = [[], text => text];
  const {catalogue, ringPrice} = await launch();
  assert.equal(await ringPrice(), 200);
  await catalogue.update();
  assert.deepEqual([asked, await ringPrice()], [[last], 777]);
});

test('a part that fails its checksum is not installed', async () => {
  const {catalogue, ringPrice} = await launch();
  onPart = text => text.replace(',200,', ',201,');
  await assert.rejects(catalogue.update(), {code: 'catalogueGarbled'});
  assert.deepEqual([catalogue.status().problem, await ringPrice()], ['unreachable', undefined]);
  onPart = text => text;
  await catalogue.update();
  assert.deepEqual([catalogue.status().problem, await ringPrice()], [undefined, 200]);
});

test('a full disk keeps a good edition, and leaves nothing of a first download', async () => {
  const {catalogue, database, ringPrice} = await launch();
  await database.text('pragma max_page_count = 20');
  await assert.rejects(catalogue.update());
  assert.equal(catalogue.status().problem, 'diskFull');
  assert.equal(statSync(path, {throwIfNoEntry: false}), undefined);
  await catalogue.update();

  await publish(pricingRing(777));
  await database.text('pragma max_page_count = 1');
  await assert.rejects(catalogue.update());
  assert.deepEqual([catalogue.status().problem, await ringPrice()], ['diskFull', 200]);
  await database.text('pragma max_page_count = 100000');
  await catalogue.update();
  assert.equal(await ringPrice(), 777);
});

for (const [place, from] of [
  ['its header', 0],
  ['its tables', 5 * 4096],
]) {
  test(`a file damaged in ${place} is thrown away, and no record is touched`, async () => {
    const first = await launch();
    await first.catalogue.update();
    await own(first.store, refOf(ring));
    const saved = new Map(first.disk.values);
    writeFileSync(path, readFileSync(path).fill(7, from));

    const {catalogue, cards, disk, ringPrice} = await launch(first.disk);
    assert.deepEqual(catalogue.status(), {isOpen: true, installed: undefined, problem: 'damaged'});
    assert.equal((await cards.byNumber(ring.setCode, ring.collectorNumber)).name, ring.name);
    await catalogue.update();
    assert.deepEqual([await ringPrice(), disk.values], [200, saved]);
  });
}

test('Scryfall is asked only for what the catalogue lacks, and offline that alone stays open', async () => {
  const {catalogue, cards} = await launch();
  await catalogue.update();
  const rows = [...sample, {...ring, name: preview.name, setCode: '', collectorNumber: ''}].map(
    card => ({...refOf(card), scryfallId: null}),
  );
  service.standIn.fault = 'drop';
  const offline = await resolveRefs(cards, rows);
  assert.deepEqual(
    offline.matches.map(match => match?.card.scryfallId),
    [...sample.map(card => card.scryfallId), undefined],
  );
  assert.equal(offline.failure.code, 'offline');
  assert.equal(await cards.byNumber('smp', '9999'), null);
  assert.equal((await cards.search('meridain ring', 1)).cards[0].name, ring.name);
  assert.deepEqual((await cards.search('fresh preview', 1)).cards, []);
  await assert.rejects(cards.search('otag:ramp', 1), {code: 'unknownTerm'});

  service.standIn.reset();
  assert.equal((await resolveRefs(cards, rows)).matches.at(-1).card.name, preview.name);
  assert.equal(service.standIn.visits.length, 1);
  assert.equal((await cards.search('fresh preview', 1)).cards[0].name, preview.name);
  await assert.rejects(cards.search('ring otag:ramp', 1), {code: 'badSearch'});
});

test('cards leave the disk for the catalogue, follow its prices, and return if it is removed', async () => {
  const {store, disk, upkeep, catalogue, loader} = await launch();
  const unlisted = fromScryfall(preview, Date.now());
  await own(store, {...ring, fetchedAt: 1}, unlisted);
  await store.transact(tx => tx.put('cards', sampleCard('Plains')));
  await upkeep();
  assert.deepEqual(
    savedCards(disk).map(card => card.name),
    [preview.name],
  );
  assert.equal(cardFor((await launch(disk)).store, ring).prices.usd.plain, 200);

  const saved = new Map(disk.values);
  const stop = loader.start();
  await publish(pricingRing(777), 1);
  await catalogue.update();
  await until(async () => cardFor(store, ring).prices.usd.plain === 777);
  assert.deepEqual([disk.values, service.standIn.visits], [saved, []]);

  await loader.removeCatalogue();
  stop();
  const restarted = await launch(disk);
  await restarted.catalogue.update();
  assert.deepEqual(restarted.catalogue.status(), {isOpen: true, isDeclined: true});
  assert.equal(cardFor(restarted.store, ring).prices.usd.plain, 777);
});

test("when the server's prices are over a day old, owned cards' come from Scryfall", async () => {
  manifest = undefined;
  await publish(pricingRing(5), 30);
  const {store, catalogue, upkeep, disk} = await launch();
  await catalogue.update();
  await own(store, refOf(ring));
  await upkeep();
  assert.equal(cardFor((await launch(disk)).store, ring).prices.usd.plain, 200);
});
