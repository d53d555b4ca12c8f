import {sampleCard} from '@deckbuilder/server/localCards/sample/sampleCards';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {refOf} from '../cards/cardRef';
import {addToDeck, appointCommander, startDeck, swapInDeck} from '../decks/edits';
import {DeckHistory} from '../decks/history';
import {openRecords} from '../records/tables';
import {
  acceptAll,
  acceptRecommendation,
  addPackage,
  deckListOf,
  finishJob,
  recordJob,
  rejectRecommendation,
  saveDraft,
} from './edits';
import {budgetFrom} from './request';

const [orrin, maelis, trinket, volley] = [
  'Orrin, Prism Sovereign',
  'Maelis, Grove Warden',
  'Forgotten Trinket',
  'Cinder Volley',
].map(name => sampleCard(name));
const queued = {id: 'job', status: 'queued', result: null, error: null, createdAt: 1};
const swaps = [{add: refOf(volley), cut: refOf(trinket), reason: 'Faster.'}];
const done = {...queued, status: 'done', result: {engine: 'builtIn', cards: [], swaps, notes: []}};

async function withPendingSwap() {
  const store = await openRecords(new MemoryDisk());
  const {result: deckId} = await store.transact(tx => {
    const deck = startDeck(tx, {name: 'Deck'}, [
      {card: orrin, qty: 1, section: 'commander'},
      {card: trinket, qty: 1, section: 'main'},
    ]);
    recordJob(tx, {kind: 'optimise', input: {deck: deckListOf(tx, deck, 'usd')}}, queued);
    finishJob(tx, done);
    return deck.id;
  });
  const seen = () => [
    store.get('recommendations', 'job-0').state,
    ...store.get('decks', deckId).cards.map(row => row.name),
  ];
  const accept = () => store.transact(tx => acceptRecommendation(tx, 'job-0', () => volley));
  return {store, deckId, seen, accept};
}

test('nothing changes until a recommendation is accepted, and then only once', async () => {
  const {store, seen, accept} = await withPendingSwap();
  expect(seen()).toEqual(['pending', orrin.name, trinket.name]);
  await accept();
  await store.transact(tx => finishJob(tx, done));
  expect((await accept()).changes).toEqual({});
  await expect(store.transact(tx => rejectRecommendation(tx, 'job-0'))).rejects.toMatchObject({
    code: 'aiDecided',
  });
  expect(seen()).toEqual(['accepted', orrin.name, volley.name]);
});

test('undoing an accepted swap in the editor offers it again', async () => {
  const {store, deckId, seen, accept} = await withPendingSwap();
  const history = new DeckHistory(store, deckId);
  history.record(() => {});
  await accept();
  await history.undo();
  expect(seen()).toEqual(['pending', orrin.name, trinket.name]);
});

test('rejecting leaves the deck alone', async () => {
  const {store, seen} = await withPendingSwap();
  await store.transact(tx => rejectRecommendation(tx, 'job-0'));
  expect(seen()).toEqual(['rejected', orrin.name, trinket.name]);
});

test.each([
  ['notInDeck', (tx, id) => swapInDeck(tx, id, {cut: trinket})],
  ['aiAlreadyInDeck', (tx, id) => addToDeck(tx, id, [{card: volley, qty: 1, section: 'main'}])],
  ['aiOffColor', (tx, id) => appointCommander(tx, id, maelis, 'commander')],
])('a pair that no longer fits is refused whole: %s', async (code, change) => {
  const {store, deckId, seen, accept} = await withPendingSwap();
  await store.transact(tx => change(tx, deckId));
  const before = seen();
  await expect(accept()).rejects.toMatchObject({code});
  expect(seen()).toEqual(before);
});

const cardOf = ({name}) => sampleCard(name);
const rowOf = (card, section = 'main') => ({...refOf(card), qty: 1, section});
const doneWith = (id, answer) => ({...done, id, result: {...done.result, swaps: [], ...answer}});

test('Accept all makes the swaps that still fit, and leaves the others pending', async () => {
  const {store, deckId, seen} = await withPendingSwap();
  const gone = {add: refOf(maelis), cut: refOf(sampleCard('Meridian Ring')), reason: 'Wiser.'};
  await store.transact(tx =>
    recordJob(tx, store.get('aiJobs', 'job').request, doneWith('two', {swaps: [gone, ...swaps]})),
  );
  const run = () => store.transact(tx => acceptAll(tx, store.get('aiJobs', 'two'), cardOf));
  expect((await run()).result).toEqual({accepted: 1, skipped: 1});
  expect(seen().slice(1)).toEqual([orrin.name, volley.name]);
  expect(store.get('recommendations', 'two-0')).toMatchObject({deckId, state: 'pending'});
  await expect(run()).rejects.toMatchObject({code: 'notInDeck'});
});

test('a package adds only the cards that the deck lacks, and counts them', async () => {
  const {store, deckId, seen} = await withPendingSwap();
  const rows = [rowOf(trinket), rowOf(volley)];
  expect((await store.transact(tx => addPackage(tx, 'job', deckId, rows, cardOf))).result).toBe(1);
  expect(seen().slice(1)).toEqual([orrin.name, trinket.name, volley.name]);
});

test.each([
  [
    {name: 'Rainbow', bracket: 1},
    {name: 'Rainbow', intent: 'casual'},
  ],
  // As 1.0.0 stored its requests.
  [{}, {name: orrin.name, intent: 'normal'}],
])('a draft asked for with %j is saved once, as %j', async (asked, saved) => {
  const store = await openRecords(new MemoryDisk());
  const request = {kind: 'build', input: {commanders: [orrin.name], theme: '', ...asked}};
  await store.transact(tx =>
    recordJob(tx, request, doneWith('job', {cards: [rowOf(orrin, 'commander')]})),
  );
  await Promise.all([1, 2].map(() => store.transact(tx => saveDraft(tx, 'job', cardOf))));
  expect(store.list('decks')).toMatchObject([saved]);
});

test.each([
  ['50', 5_000],
  [' $49.99 ', 4_999],
  ['12,5 €', 1_250],
  ['1,000', 100_000],
  ['1.000', 100_000],
  ['1 000 €', 100_000],
  ['$1,250.50', 125_050],
  ['1.250,5', 125_050],
  ['0,500', undefined],
  ['1,000,50', undefined],
  ['1,00,000', undefined],
  ['-5', undefined],
  ['', undefined],
])('the budget "%s" is %p cents', (text, cents) => {
  expect(budgetFrom(text, 'usd')?.cents).toBe(cents);
});
