import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {createBackend} from '@deckbuilder/core/api/backend';
import {catalogueGateway, fetchPriceHistory} from '@deckbuilder/core/catalogue/catalogueGateway';
import {DeviceCatalogue} from '@deckbuilder/core/catalogue/deviceCatalogue';
import {DAY_MS, dayOf} from '@deckbuilder/core/shared/days';
import {range} from 'es-toolkit/math';
import {startStandIn} from '../../testing/scryfall/standIn';
import {makeRawCard} from '../../testing/support/makeCard';
import {startTestServer} from '../../testing/support/testServer';
import {until} from '../../testing/support/until';
import {nodeDatabase} from '../../tools/cards/nodeDatabase';
import {CardShelf} from '../localCards/cardShelf';
import {SAMPLE_CARDS, sampleRaw} from '../localCards/sample/sampleCards';
import {thinned} from './priceHistory';

const ring = sampleRaw('Meridian Ring');
const newcomer = makeRawCard('Newcomer', {
  id: `${ring.id[0]}0000000-0000-4000-8000-000000000000`,
  prices: {usd: '3.00'},
});
let scryfall,
  server,
  url,
  clock = Date.parse('2027-03-01T12:00:00Z');

before(async () => {
  scryfall = await startStandIn(SAMPLE_CARDS);
  server = await startTestServer({
    env: {LOG_LEVEL: 'silent'},
    cards: {kind: 'live', apiUrl: scryfall.url},
    now: () => clock,
  });
  url = await server.app.listen({host: '127.0.0.1', port: 0});
  await until(() => server.app.catalogue.manifest());
});
after(() => Promise.all([server.close(), scryfall.close()]));

const edition = async () => (await server.call('GET', '/catalogue')).json().edition;

async function nextDay(cards) {
  clock += DAY_MS;
  scryfall.standIn.reset();
  if (cards)
    Object.assign(scryfall.standIn, {shelf: await CardShelf.of(cards), updatedAt: new Date(clock)});
}
const withRingAt = usd => [
  newcomer,
  ...SAMPLE_CARDS.map(raw => (raw === ring ? {...raw, prices: {usd}} : raw)),
];

test('the job builds a catalogue that anyone may download and cache', async () => {
  const catalogue = new DeviceCatalogue(nodeDatabase(), catalogueGateway(createBackend(url)));
  await catalogue.update();
  assert.equal(
    (await catalogue.read(reader => reader.byNumber(ring.set, ring.collector_number))).name,
    ring.name,
  );

  const reply = await fetch(`${url}/catalogue`);
  const again = await server.app.inject({
    url: '/catalogue',
    headers: {'if-none-match': reply.headers.get('etag')},
  });
  const part = await fetch(`${url}/catalogue/parts/${(await reply.json()).whole[0].id}`);
  assert.deepEqual([again.statusCode, part.headers.get('content-encoding')], [304, 'gzip']);
  assert.match(part.headers.get('cache-control'), /public.*immutable/);
  await part.text();
  assert.equal((await server.call('GET', '/catalogue/parts/none')).statusCode, 404);
});

test('a failed, cut-off, shrunken or unchanged file keeps the last edition, and its day stays a gap', async () => {
  const {catalogue} = server.app;
  await nextDay();
  await catalogue.renew();
  await nextDay(withRingAt('9.99'));
  scryfall.standIn.fault = 500;
  await assert.rejects(catalogue.renew());
  Object.assign(scryfall.standIn, {
    fault: undefined,
    bulkBytes: Buffer.concat(scryfall.standIn.shelf.blocks).length - 30,
  });
  await assert.rejects(catalogue.renew(), /unexpected end/);
  await nextDay(SAMPLE_CARDS.slice(0, 50));
  await assert.rejects(catalogue.renew(), /only 50 cards/);
  assert.equal(await edition(), 1);

  await nextDay(withRingAt('2.50'));
  await Promise.all([catalogue.renew(), catalogue.renew()]);
  scryfall.standIn.updatedAt = new Date(clock + 1);
  await catalogue.renew();
  assert.equal(await edition(), 2);

  const backend = createBackend(url, (await server.signIn()).token);
  const printings = [
    [ring.id, 'plain'],
    [ring.id, 'foil'],
    [newcomer.id, 'plain'],
    ['unknown', 'plain'],
  ];
  assert.deepEqual(await fetchPriceHistory(backend, {currency: 'usd', printings}), {
    days: ['2027-03-01', '2027-03-05'],
    cents: [
      [200, 800, 0, 0],
      [250, 0, 300, 0],
    ],
  });
  const many = range(10_001).map(() => printings[0]);
  const {days, cents} = await fetchPriceHistory(backend, {
    currency: 'usd',
    printings: many,
    since: '2027-03-02',
  });
  assert.deepEqual([days, cents], [['2027-03-05'], [many.map(() => 250)]]);
  assert.equal(
    (await server.call('POST', '/prices/history', {currency: 'usd', printings})).statusCode,
    401,
  );
});

test('history keeps every recent day, then four a month, then one', () => {
  const days = range(800).map(at => dayOf(Date.parse('2025-01-01') + at * DAY_MS));
  const kept = days.reduce((so, day) => thinned([...so, day], day), []);
  assert.deepEqual(kept.slice(-36), days.slice(-36));
  assert.deepEqual(
    kept.filter(day => /^2025-03|^2026-09/.test(day)),
    ['2025-03-01', '2026-09-01', '2026-09-08', '2026-09-15', '2026-09-22'],
  );
});
