import {makeCard} from '../../testing/support/makeCard';
import {makeReading} from '../../testing/support/makeReading';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {openRecords} from '../records/tables';
import {notYetInTray} from './photoCards';
import {runOf, runSlot, storedRunOf} from './scanSettings';
import {totalsOf, Tray} from './tray';
import {finishOf, flippedFinishOf, scanOf} from './trayRow';

const ring = makeCard('Ring', {prices: {usd: '2.00', usd_foil: '8.00'}});
const phoenix = makeCard('Phoenix', {prices: {usd_foil: '40.00'}, finishes: ['foil']});

const scanned = (card, more = {}) => ({
  ...scanOf(makeReading(card.name), runSlot.initial),
  card,
  standing: 'settled',
  ...more,
});

async function open(disk = new MemoryDisk()) {
  const store = await openRecords(disk);
  const tray = new Tray(store, 'collection');
  const cents = () => totalsOf(tray.rows(), 'usd').cents;
  return {disk, store, tray, cents};
}

test('Done saves the tray in one write and merges duplicates', async () => {
  const {disk, store, tray} = await open();
  await tray.add([ring, phoenix, ring].map(card => scanned(card)));
  await tray.add([scanned(ring, {finish: 'foil', location: 'Box'})]);
  const writes = jest.spyOn(disk, 'setMany');
  expect(await tray.save(addCopies)).toBe(4);
  expect(writes).toHaveBeenCalledTimes(1);
  expect(tray.rows()).toEqual([]);
  const saved = store
    .list('entries')
    .map(row => `${row.quantity} ${row.finish} ${row.name} ${row.location}`);
  expect(saved.sort()).toEqual(['1 foil Phoenix ', '1 foil Ring Box', '2 plain Ring ']);
});

test('tapping Done twice saves once', async () => {
  const {store, tray} = await open();
  await tray.add([scanned(ring)]);
  expect(await Promise.all([tray.save(addCopies), tray.save(addCopies)])).toEqual([1, 0]);
  expect(store.list('entries')).toHaveLength(1);
});

test('a failed Done keeps the tray and adds nothing', async () => {
  const {disk, store, tray} = await open();
  await tray.add([scanned(ring)]);
  disk.failure = new Error('Disk full');
  await expect(tray.save(addCopies)).rejects.toMatchObject({code: 'writeFailed'});
  expect([tray.rows().length, store.list('entries').length]).toEqual([1, 0]);
});

test('edits are on disk and in the total, and leave earlier rows untouched', async () => {
  const {disk, tray, cents} = await open();
  await tray.add([scanned(ring), scanned(phoenix)]);
  const [newest, oldest] = tray.rows();
  await tray.change([oldest.id], {quantity: 3, finish: 'foil'});
  expect(cents()).toBe(6_400);
  await tray.remove([newest.id]);
  expect(cents()).toBe(2_400);
  expect(oldest).toMatchObject({quantity: 1, finish: 'auto'});
  expect((await open(disk)).cents()).toBe(2_400);
});

test('undo steps back through removals, edits and scans', async () => {
  const {tray, cents} = await open();
  await tray.add([scanned(ring)]);
  const ids = [tray.rows()[0].id];
  await tray.change(ids, {quantity: 2});
  await tray.remove(ids);
  const totals = [];
  while (tray.canUndo()) totals.push(await tray.undo().then(cents));
  expect(totals).toEqual([400, 200, 0]);
});

test('an unresolved scan is saved with the set and number that were read', async () => {
  const {store, tray} = await open();
  await tray.add([scanOf(makeReading('Ring', 'old', '12'), runSlot.initial)]);
  await tray.save(addCopies);
  expect(store.list('entries')).toMatchObject([
    {scryfallId: null, name: 'Ring', setCode: 'old', collectorNumber: '12'},
  ]);
});

test('a card known only by its collector line keeps its printed language', async () => {
  const {store, tray} = await open();
  const reading = {...makeReading('Anneau', 'tst'), names: [], nameSure: false, language: 'fr'};
  await tray.add([scanned(ring, {reading})]);
  await tray.save(addCopies);
  expect(store.list('entries')).toMatchObject([{name: 'Ring', language: 'fr'}]);
});

test('each target has its own tray, and 2,000 scans survive a restart in order', async () => {
  const {disk, store, tray} = await open();
  await new Tray(store, 'deck/1/main').add([scanned(phoenix)]);
  const quantities = Array.from({length: 2_000}, (_, index) => index + 1);
  await tray.add(quantities.map(quantity => scanned(ring, {quantity})));
  expect((await open(disk)).tray.rows().map(row => row.quantity)).toEqual(quantities.reverse());
});

test('Auto takes the printed star or the only finish, and a tap flips what has two', () => {
  const starred = {reading: {...makeReading('Ring'), foilMark: true}};
  const scans = [
    scanned(ring),
    scanned(ring, starred),
    scanned(ring, {...starred, finish: 'plain'}),
    scanned(phoenix),
  ];
  expect(scans.map(finishOf)).toEqual(['plain', 'foil', 'plain', 'foil']);
  expect(scans.map(flippedFinishOf)).toEqual(['foil', 'plain', 'foil', undefined]);
});

test("the first release's default finish becomes Auto, and a chosen finish stays", () => {
  const run = finish => ({condition: 'LP', finish, location: 'Box', setLock: 'smp'});
  expect([run('plain'), run('foil'), storedRunOf(run('plain'))].map(runOf)).toEqual(
    ['auto', 'foil', 'plain'].map(run),
  );
});

test("a run's cost and date, and a language that the user set, are saved", async () => {
  const {store, tray} = await open();
  const details = {cost: 25, costCurrency: 'eur', acquired: '2026-03-31', language: 'de'};
  await tray.add([scanned(ring, details)]);
  await tray.save(addCopies);
  expect(store.list('entries')).toMatchObject([details]);
});

test('a photo leaves out one copy for each card that was counted while aiming', async () => {
  const {tray} = await open();
  const photo = ['Ring', 'Ring', 'Phoenix'].map(name => makeReading(name));
  const titles = aimedAt => notYetInTray(photo, aimedAt, tray.rows()).map(({title}) => title);
  await tray.add([scanned(phoenix), scanned(ring)]);
  expect(titles([makeReading('Ring')])).toEqual(['Ring', 'Phoenix']);
  await tray.remove([tray.rows()[0].id]);
  expect(titles([makeReading('Ring')])).toEqual(['Ring', 'Ring', 'Phoenix']);
});
