import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {makeRawCard} from '../support/makeCard';
import {MemoryDisk} from '../support/memoryDisk';
import {startStandIn} from './standIn';

const VERSION_5_ID = '11111111-1111-5111-8111-111111111111';
const REPRINTS = Array.from({length: 200}, (_, at) =>
  makeRawCard('Much Reprinted', {collector_number: `${at}`}),
);
const ODD_CARDS = [
  makeRawCard('Derived', {id: VERSION_5_ID, set: 'odd'}),
  makeRawCard('Ana, "the Quiet"', {set: 'odd', collector_number: '2★'}),
  makeRawCard('Cinder Volley', {set: 'tok', layout: 'token', oracle_id: 'another'}),
];

let service, gateway;
const connect = (settings = {}) =>
  new ScryfallGateway({
    baseUrl: service.url,
    userAgent: 'Tests/1',
    cache: new MemoryDisk(),
    ...settings,
  });
const paths = () => service.standIn.visits.map(({path}) => path.split('?')[0]);
const namesOf = cards => cards.map(card => card?.name ?? null);

before(async () => (service = await startStandIn([...SAMPLE_CARDS, ...REPRINTS, ...ODD_CARDS])));
after(() => service.close());
beforeEach(() => {
  service.standIn.reset();
  gateway = connect();
});

test('a fuzzy lookup tells a hit, an ambiguous name and a miss apart, and asks each once', async () => {
  const texts = ['cinder voley', 'signet', 'qqqqzzzz', 'Cinder Voley'];
  const answers = await Promise.all(texts.map(text => gateway.fuzzy(text)));
  assert.deepEqual(
    answers.map(({kind}) => kind),
    ['found', 'ambiguous', 'none', 'found'],
  );
  assert.equal((await gateway.fuzzy('cinder voley')).card.name, 'Cinder Volley');
  assert.equal(paths().filter(path => path === '/cards/named').length, 3);
  const [first, second] = service.standIn.visits;
  assert.ok(second.at - first.at >= 499);
});

test('printings are the paper ones of that very card, newest first, over all pages', async () => {
  assert.deepEqual(
    (await gateway.printings('cinder volley')).map(card => card.setCode),
    ['smp', 'far', 'old'],
  );
  assert.equal((await gateway.printings('Much Reprinted')).length, 200);
  assert.deepEqual(namesOf(await gateway.printings('Frost')), ['Flare // Frost']);
  assert.equal((await gateway.printings('Ana, "the Quiet"')).length, 1);
  assert.deepEqual(await gateway.printings('Nobody'), []);
});

test('search pages, and reports a query that Scryfall cannot read', async () => {
  const first = await gateway.search('set:tst unique:prints', 1);
  assert.deepEqual([first.cards.length, first.hasMore], [175, true]);
  assert.deepEqual((await gateway.search('set:tst unique:prints', 3)).cards, []);
  await assert.rejects(gateway.search('t:elf)', 1), {code: 'badSearch'});
  await assert.rejects(gateway.search('x'.repeat(1001), 1), {code: 'badSearch'});
});

test('a search never drops a term in silence, and may have its order inside brackets', async () => {
  await assert.rejects(gateway.search('ring otag:ramp', 1), {
    code: 'badSearch',
    message: /otag:ramp/,
  });
  await assert.rejects(gateway.search('qqq otag:ramp', 1), {code: 'badSearch'});
  assert.deepEqual(namesOf((await gateway.search('(meridian order:usd) id<=g', 1)).cards), [
    'Meridian Ring',
  ]);
  const headers = {'User-Agent': 'Direct/1'};
  assert.equal(
    (await fetch(`${service.url}/cards/search?q=(ring+order:usd)`, {headers})).status,
    400,
  );
});

test('a bare name means a priced paper printing, although Scryfall gives a digital one', async () => {
  const reply = await fetch(`${service.url}/cards/named?exact=Cinder+Volley`, {
    headers: {'User-Agent': 'Direct/1'},
  });
  assert.equal((await reply.json()).digital, true);
  const [named, inSet] = await gateway.lookUp([
    {name: 'Cinder Volley'},
    {name: 'Cinder Volley', setCode: 'web'},
  ]);
  const {card: guessed} = await gateway.fuzzy('cinder voley');
  const [searched] = (await gateway.search('cinder volley', 1)).cards;
  assert.deepEqual(
    [named, guessed, searched, inSet].map(card => card.prices.usd.plain),
    [120, 120, 120, undefined],
  );
});

test('a batch finds split cards, keeps its order, and survives malformed identifiers', async () => {
  const ring = sampleRaw('Meridian Ring');
  const cards = await gateway.lookUp([
    {scryfallId: 'not-an-id'},
    {name: 'Flare // Frost'},
    {name: 'Nobody'},
    {scryfallId: ring.id.toUpperCase()},
    {setCode: 'A Set Name', collectorNumber: '1'},
    {name: ' '},
    {mtgoId: ring.mtgo_id},
    {scryfallId: VERSION_5_ID},
    {setCode: 'ODD', collectorNumber: '2★'},
  ]);
  assert.deepEqual(namesOf(cards), [
    null,
    'Flare // Frost',
    null,
    ring.name,
    null,
    null,
    ring.name,
    'Derived',
    'Ana, "the Quiet"',
  ]);
});

test('151 distinct cards take three requests, and none the second time', async () => {
  const identifiers = REPRINTS.slice(0, 151).map(({id}) => ({scryfallId: id}));
  const progress = [];
  const cards = await gateway.lookUp([...identifiers, ...identifiers], {
    onProgress: done => progress.push(done),
  });
  await gateway.lookUp(identifiers);
  assert.equal(cards.filter(Boolean).length, 302);
  assert.equal(paths().length, 3);
  assert.deepEqual(progress, [0, 75, 150, 151]);
});

test('numbers, marketplace ids and suggestions', async () => {
  assert.equal((await gateway.byNumber('ODD', '2★')).name, 'Ana, "the Quiet"');
  assert.equal(await gateway.byNumber('odd', '..'), null);
  assert.equal(await gateway.byNumber('odd', '999'), null);
  assert.equal((await gateway.byTcgplayerId(sampleRaw('Plains').tcgplayer_id)).name, 'Plains');
  assert.deepEqual(await gateway.suggest('jotun'), ["Jötun's Séance"]);
});

test('names and sets still answer offline after a restart', async () => {
  const cache = new MemoryDisk();
  await Promise.all([connect({cache}).names(), connect({cache}).sets()]);
  service.standIn.fault = 'drop';
  assert.ok((await connect({cache}).names()).includes('Flare // Frost'));
  assert.ok((await connect({cache}).sets()).some(set => set.name === 'Far Stars'));
});

test('failures are told apart and not remembered', async () => {
  service.standIn.fault = 'drop';
  await assert.rejects(gateway.byNumber('smp', '1'), {code: 'offline'});
  service.standIn.fault = 503;
  await assert.rejects(gateway.byNumber('smp', '1'), {code: 'cardService'});
  service.standIn.fault = undefined;
  assert.equal((await gateway.byNumber('smp', '1')).name, 'Cinder Volley');
});

test('after one 429 nothing is sent for the lockout, and no lookup is lost', async () => {
  service.standIn.lockOut(1);
  const first = gateway.fuzzy('Meridian Ring');
  await new Promise(resolve => gateway.onPause(resolve));
  const answers = await Promise.all([first, gateway.byNumber('smp', '1')]);
  assert.deepEqual([answers[0].card.name, answers[1].name], ['Meridian Ring', 'Cinder Volley']);
  assert.deepEqual(
    service.standIn.visits.map(({limited}) => limited),
    [true, false, false],
  );
});

test('the stand-in locks out a client that ignores the limits', async () => {
  const ask = () =>
    fetch(`${service.url}/cards/named?exact=Plains`, {headers: {'User-Agent': 'Hasty/1'}});
  const replies = await Promise.all([ask(), ask(), ask()]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 200, 429]);
});

test("the API and the picture host refuse a library's default agent", async () => {
  await assert.rejects(connect({userAgent: undefined}).search('ring', 1), {code: 'cardService'});
  const {imageUrl} = await gateway.byNumber('smp', '1');
  const statusFor = async agent => (await fetch(imageUrl, {headers: {'User-Agent': agent}})).status;
  assert.deepEqual([await statusFor('okhttp/4.12.0'), await statusFor('Tests/1')], [400, 200]);
});

test('rulings are fetched once for all printings, and kept for offline use even if none', async () => {
  const cache = new MemoryDisk();
  const [first, second] = await gateway.printings('Much Reprinted');
  const [plain] = await gateway.printings('Derived');
  const ruling = {source: 'wotc', published_at: '2021-06-18', comment: 'Pay {2} first.'};
  service.standIn.rulings.set(first.oracleId, [ruling]);
  const expected = [{source: 'wotc', day: '2021-06-18', text: 'Pay {2} first.'}];
  assert.deepEqual(await connect({cache}).rulings(first), expected);
  assert.deepEqual(await connect({cache}).rulings(plain), []);

  service.standIn.fault = 'drop';
  assert.deepEqual(await connect({cache}).rulings(second), expected);
  assert.deepEqual(await connect({cache}).rulings(plain), []);
  await assert.rejects(connect().rulings(first), {code: 'offline'});
});
