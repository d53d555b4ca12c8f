import {sampleCard} from '@deckbuilder/server/localCards/sample/sampleCards';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {refOf} from '../cards/cardRef';
import {addToDeck, appointCommander, startDeck, swapInDeck} from '../decks/edits';
import {DeckHistory} from '../decks/history';
import {openRecords} from '../records/tables';
import {
  acceptRecommendation,
  deckListOf,
  finishJob,
  recordJob,
  rejectRecommendation,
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
  const accept = () => store.transact(tx => acceptRecommendation(tx, 'job-0', volley));
  return {store, deckId, seen, accept};
}

test('nothing changes until a recommendation is accepted, and then only once', async () => {
  const {store, seen, accept} = await withPendingSwap();
  expect(seen()).toEqual(['pending', orrin.name, trinket.name]);
  await accept();
  await store.transact(tx => finishJob(tx, done));
  await expect(accept()).rejects.toMatchObject({code: 'aiDecided'});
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
