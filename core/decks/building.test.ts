import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies, splitStack} from '../collection/edits';
import {renameLocation} from '../collection/locations';
import {deckHolding, placeOf, writtenLocation} from '../collection/place';
import {StackIndex} from '../collection/stack';
import {importToCollection} from '../formats/collectionImport';
import {exportCollection} from '../formats/exportCards';
import {readCards} from '../formats/readCards';
import {openRecords} from '../records/tables';
import {undoChanges} from '../store/undo';
import {copiesHeldBy, pullCopies, putBack, takeApart} from './building';
import {changeDetails, copyDeck, discardDeck, startDeck, swapInDeck} from './edits';
import {byLocation, pullListOf} from './pullList';

const ring = makeCard('Ring');
const reprint = makeCard('Ring', {set: 'new'});
const [forest, opt, bolt] = ['Forest', 'Opt', 'Bolt'].map(name => makeCard(name));

let store, stacks, deckId;
const run = async action => (await store.transact(action)).result;
const start = (name, ...rows) =>
  run(tx =>
    startDeck(
      tx,
      {name},
      rows.map(([card, qty, section = 'main']) => ({card, qty, section})),
    ),
  );
const listOf = (id = deckId) => pullListOf(store, stacks.all(), store.get('decks', id));
const build = (id = deckId, part = 'toPull') =>
  run(tx => pullCopies(tx, store.get('decks', id), listOf(id)[part]));
const lines = portions => portions.map(({stack, count}) => `${count} ${stack.name}`);
const places = () =>
  stacks
    .all()
    .map(stack => `${stack.quantity} ${stack.name} ${placeOf(store, stack)}`.trim())
    .sort();

const LOOSE = ['1 Opt', '1 Ring Box 10', '1 Ring Box 2', '9 Forest Box 2'];

beforeEach(async () => {
  store = await openRecords(new MemoryDisk());
  stacks = new StackIndex(store);
  await run(tx =>
    addCopies(tx, [
      {card: ring, quantity: 1, location: 'Box 10'},
      {card: reprint, quantity: 1, location: 'Box 2'},
      {card: forest, quantity: 9, location: 'Box 2', cost: 5},
      {card: opt, quantity: 1},
    ]),
  );
  deckId = (await start('Elves', [ring, 1], [forest, 5], [bolt, 2], [opt, 1], [opt, 1, 'maybe']))
    .id;
});

test('an idea holds nothing, and its pull list goes by location and prefers its printings', () => {
  expect(places()).toEqual(LOOSE);
  expect(copiesHeldBy(stacks.all(), deckId)).toBe(0);
  const {toPull, notOwned} = listOf();
  expect(byLocation(toPull).map(([location, group]) => [location, ...lines(group)])).toEqual([
    ['Box 2', '5 Forest'],
    ['Box 10', '1 Ring'],
    ['', '1 Opt'],
  ]);
  expect(notOwned).toMatchObject([{name: 'Bolt', qty: 2}]);
});

test('a built deck is where its copies are, and taking it apart sends them back', async () => {
  await build();
  await run(tx => changeDetails(tx, deckId, {name: 'Trees'}));
  await run(tx => renameLocation(tx, stacks.all(), 'Box 10', 'Shelf'));
  expect(places()).toEqual([
    '1 Opt Trees',
    '1 Ring Box 2',
    '1 Ring Trees',
    '4 Forest Box 2',
    '5 Forest Trees',
  ]);
  expect(listOf().toPull).toEqual([]);
  expect(copiesHeldBy(stacks.all(), (await run(tx => copyDeck(tx, deckId, 'Copy'))).id)).toBe(0);
  await run(tx => takeApart(tx, deckId));
  expect(places()).toEqual(['1 Opt', '1 Ring Box 2', '1 Ring Shelf', '9 Forest Box 2']);
  expect(store.list('entries').filter(entry => entry.cost === 5)).toHaveLength(2);
});

test('deleting a built deck sends its copies back, and Undo builds it again', async () => {
  await build();
  const built = places();
  const {changes} = await store.transact(tx => discardDeck(tx, deckId));
  expect(places()).toEqual(LOOSE);
  await run(tx => undoChanges(tx, changes));
  expect(places()).toEqual(built);
});

test('an edit moves no card, and says what to pull and to put back', async () => {
  await build();
  const built = places();
  await run(tx => swapInDeck(tx, deckId, {add: reprint, cut: forest}));
  expect(places()).toEqual(built);
  expect([lines(listOf().toPull), lines(listOf().toPutBack)]).toEqual([['1 Ring'], ['1 Forest']]);
  await run(tx => putBack(tx, listOf().toPutBack));
  expect(places()).toEqual(expect.arrayContaining(['5 Forest Box 2', '4 Forest Elves']));
});

test('another deck takes free copies first, then proxies, and names the deck that has the rest', async () => {
  await build();
  await run(tx => addCopies(tx, [{card: ring, quantity: 1, proxy: true}]));
  const {id} = await start('Other', [ring, 2], [opt, 1]);
  expect(listOf(id).toPull.map(({stack}) => [stack.setCode, stack.proxy])).toEqual([
    ['new', false],
    ['tst', true],
  ]);
  expect(listOf(id).inOtherDecks.map(({stack}) => deckHolding(store, stack).name)).toEqual([
    'Elves',
  ]);
  await build(id, 'inOtherDecks');
  expect(lines(listOf().inOtherDecks)).toEqual(['1 Opt']);
});

test('moving a copy to a location takes it out of its deck', async () => {
  await build();
  const held = stacks.all().find(stack => stack.heldBy && stack.name === 'Forest');
  await run(tx => splitStack(tx, held, 2, 'Crate'));
  expect(places()).toEqual(expect.arrayContaining(['2 Forest Crate', '3 Forest Elves']));
});

test('our CSV keeps the place of a built deck, and makes no deck and no change when imported', async () => {
  await build();
  const built = places();
  const locationOf = row => writtenLocation(store, row);
  const {text} = await exportCollection(stacks.all(), 'csv', () => undefined, 'usd', locationOf);
  const rows = (await readCards(text)).rows.map(row => ({
    ...row,
    card: store.get('cards', row.scryfallId),
  }));
  for (const choice of ['new', 'match']) {
    await run(tx => importToCollection(tx, rows, {label: '', choice}));
    expect(places()).toEqual(built);
  }
  store = await openRecords(new MemoryDisk());
  stacks = new StackIndex(store);
  await run(tx => importToCollection(tx, rows, {label: ''}));
  expect(store.list('decks')).toEqual([]);
  expect(places()).toEqual([
    '1 Opt Deck: Elves',
    '1 Ring Box 2',
    '1 Ring Deck: Elves (from Box 10)',
    '4 Forest Box 2',
    '5 Forest Deck: Elves (from Box 2)',
  ]);
});
