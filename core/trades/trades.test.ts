import {sampleCard} from '@deckbuilder/server/localCards/sample/sampleCards';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {refKey} from '../cards/cardRef';
import {currencySlot} from '../cards/money';
import {addCopies} from '../collection/edits';
import {StackIndex} from '../collection/stack';
import {openRecords} from '../records/tables';
import {repointRows} from '../upkeep/cardRows';
import {completeTrade} from './complete';
import {addToTrade, changeItem, markTrade, offerStack, setCash, startTrade} from './edits';
import {planGiving} from './giving';
import {acceptProposal, proposalOf} from './proposal';
import {tradeSchema} from './trade';
import {receivedCash, tradeCodes, withPage} from './tradeCode';
import {atCurrentPrices, fairnessOf, tradeValue} from './value';

const sentinel = sampleCard('Harbor Sentinel');
const scholar = sampleCard('Tidewater Scholar');
let disk, store, stacks, id;

const run = async action => (await store.transact(action)).result;
const add = (side, card, more = {}) =>
  run(tx => addToTrade(tx, id, side, [{card, quantity: 1, ...more}]));
const own = (card, more = {}) => run(tx => addCopies(tx, [{card, quantity: 1, ...more}]));
const complete = () => run(tx => completeTrade(tx, stacks, id));
const owned = () =>
  stacks
    .all()
    .map(({quantity, name, location}) => `${quantity} ${name} ${location}`.trim())
    .sort();

beforeEach(async () => {
  disk = new MemoryDisk();
  store = await openRecords(disk);
  stacks = new StackIndex(store);
  ({id} = await run(tx => startTrade(tx)));
});

test.each([
  [0, 0, 'empty'],
  [1000, 1050, 'fair'],
  [1000, 900, 'fair'],
  [1000, 899, 'slightlyUneven'],
  [110, 99, 'fair'],
  [750, 1000, 'slightlyUneven'],
  [749, 1000, 'uneven'],
  [0, 1, 'uneven'],
])('giving %d cents for %d is %s', (give, get, verdict) => {
  const items = [
    {side: 'give', qty: 1, unitValue: give},
    {side: 'get', qty: 1, unitValue: get},
  ];
  expect(fairnessOf({items})).toEqual({give, get, verdict, unpriced: 0});
});

test('condition scales the value', () => {
  const values = ['NM', 'LP', 'MP', 'HP', 'DMG'].map(condition =>
    tradeValue(sentinel, {finish: 'plain', condition}, 'usd'),
  );
  expect(values).toEqual([1000, 900, 750, 500, 300]);
});

test('a foil-only card enters a trade as a foil, at the foil price', async () => {
  const trade = await add('get', sampleCard('Gilded Phoenix'));
  expect(trade.items).toMatchObject([{finish: 'foil', unitValue: 4000}]);
  expect(tradeSchema.parse(trade)).toEqual(trade);
});

test('a missing price is not borrowed from another currency, and leaves the verdict incomplete', async () => {
  await run(tx => tx.write(currencySlot, 'eur'));
  const {items} = await add('get', sampleCard('Etched Reliquary'), {quantity: 2});
  expect(items[0].unitValue).toBeNull();
  expect(fairnessOf({items})).toMatchObject({get: 0, unpriced: 2});
});

test('equal lines merge, and an edit makes a shared trade a draft again', async () => {
  await add('get', scholar);
  const {items} = await add('get', scholar, {condition: 'LP'});
  await run(tx => markTrade(tx, id, 'shared'));
  const trade = await run(tx => changeItem(tx, id, items[1], {condition: 'NM'}));
  expect(trade).toMatchObject({status: 'draft', items: [{qty: 2, condition: 'NM'}]});
});

test('completing moves the cards once, and keeps the values of that day', async () => {
  await own(sentinel, {quantity: 3});
  await add('give', sentinel, {quantity: 2});
  await add('get', scholar, {language: 'ja', condition: 'LP'});
  const open = store.get('trades', id);
  const [first, second] = await Promise.allSettled([complete(), complete()]);
  expect([first.status, second.reason.code]).toEqual(['fulfilled', 'tradeClosed']);
  expect(owned()).toEqual(['1 Harbor Sentinel', '1 Tidewater Scholar']);
  expect(stacks.all().find(({name}) => name === scholar.name)).toMatchObject({
    language: 'ja',
    condition: 'LP',
  });

  await run(tx => tx.put('cards', {...sentinel, prices: {usd: {plain: 1}, eur: {}}}));
  expect(atCurrentPrices(store, open).items[0].unitValue).toBe(1);
  expect(store.get('trades', id).items[0].unitValue).toBe(1000);
  await expect(add('get', scholar)).rejects.toMatchObject({code: 'tradeClosed'});
});

test('short stock fails the whole trade and names the card; proxies and other conditions do not count', async () => {
  await Promise.all([
    own(scholar),
    own(sentinel),
    own(sentinel, {proxy: true}),
    own(sentinel, {condition: 'HP'}),
  ]);
  await add('give', scholar);
  const {items} = await add('give', sentinel);
  await run(tx => changeItem(tx, id, items[1], {qty: 2}));
  await add('get', sampleCard('Plains'));
  const before = new Map(disk.values);
  await expect(complete()).rejects.toMatchObject({
    code: 'stockShort',
    details: {name: sentinel.name, needed: 2, owned: 1},
  });
  expect(disk.values).toEqual(before);
});

test('copies leave the stack that was picked, and otherwise the binder before the rest', async () => {
  for (const location of ['Deck', 'Red', 'Blue'])
    await own(sentinel, {location, tradeable: location !== 'Deck'});
  await own(sentinel, {location: 'Blue', tradeable: true});
  const red = stacks.all().find(({location}) => location === 'Red');
  await run(tx => offerStack(tx, id, stacks, red, 1));
  await add('give', sentinel);
  await complete();
  expect(owned()).toEqual(['1 Harbor Sentinel Blue', '1 Harbor Sentinel Deck']);
});

test('two devices that complete the same trade write the same entries', async () => {
  await add('get', scholar);
  const other = await openRecords(new MemoryDisk(new Map(disk.values)));
  await other.transact(tx => completeTrade(tx, new StackIndex(other), id));
  await complete();
  expect([...other.all('entries').keys()]).toEqual([...store.all('entries').keys()]);
});

test("a proposal takes the receiver's prices and the printing's true name", async () => {
  const {
    items: [line],
  } = await add('get', scholar);
  const received = [
    {...line, scryfallId: null, name: 'Something Dearer', unitValue: null},
    {...line, scryfallId: null, collectorNumber: '999', unitValue: null},
  ];
  const trade = await run(tx => acceptProposal(tx, proposalOf(received, [scholar], 'usd')));
  expect(trade.items).toMatchObject([
    {name: scholar.name, unitValue: 1050},
    {scryfallId: null, unitValue: null},
  ]);
});

test('a card added by search is the owned copy, and stays that one copy when regraded', async () => {
  await own(sentinel, {condition: 'LP', language: 'ja'});
  const {items} = await add('give', sentinel);
  expect(items).toMatchObject([{condition: 'LP', language: 'ja', unitValue: 900}]);

  await run(tx => changeItem(tx, id, items[0], {condition: 'MP'}));
  const offered = await run(tx => offerStack(tx, id, stacks, stacks.all()[0], 1));
  expect(offered.items).toMatchObject([{qty: 1, condition: 'MP', unitValue: 750}]);
  const twice = await add('give', sentinel);
  expect([...planGiving(store, twice.items, stacks.all()).short.values()]).toEqual([1]);

  await run(tx => changeItem(tx, id, twice.items[1], {qty: 0}));
  await complete();
  expect(owned()).toEqual([]);
});

test('a received line never takes a copy in another language unseen', async () => {
  await own(sentinel, {language: 'ja'});
  const [line] = (await add('get', sentinel)).items;
  await run(tx => acceptProposal(tx, {items: [{...line, side: 'give'}], cards: []}, id));
  await expect(complete()).rejects.toMatchObject({code: 'stockShort'});
});

test('cash evens a trade in its own currency, and reaches the partner on the other side', async () => {
  await add('get', sentinel);
  const cash = {side: 'give', cents: 1000, currency: 'usd'};
  const trade = await run(tx => setCash(tx, id, cash));
  expect(fairnessOf(trade)).toMatchObject({give: 1000, get: 1000, verdict: 'fair'});
  expect(fairnessOf({...trade, currency: 'eur'}).give).toBe(0);
  const [code] = tradeCodes(trade.items, {withNames: false, cash});
  expect(receivedCash(withPage(undefined, code))).toEqual({...cash, side: 'get'});
});

test('a trade completed before its cards were known gets its values and costs when they are', async () => {
  const unknown = {scryfallId: null, name: scholar.name, setCode: 'x', collectorNumber: '1'};
  await add('get', unknown, {condition: 'HP'});
  await add('get', sentinel);
  await complete();
  await run(tx => repointRows(tx, store, new Map([[refKey(unknown), scholar]])));
  expect(store.get('trades', id).items).toMatchObject([
    {scryfallId: scholar.scryfallId, unitValue: 525},
    {unitValue: 1000},
  ]);
  const costs = store
    .list('entries')
    .map(entry => [entry.scryfallId, entry.cost, entry.costCurrency]);
  expect(costs).toEqual([
    [scholar.scryfallId, 525, 'usd'],
    [sentinel.scryfallId, 1000, 'usd'],
  ]);
});
