import {makeLegend} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {deckSchema} from '../deckRules/deck';
import {openRecords} from '../records/tables';
import {undoChanges} from '../store/undo';
import {
  addToDeck,
  appointCommander,
  changeDetails,
  changePrinting,
  copyDeck,
  linesWithCommander,
  moveToSection,
  rescoreDeck,
  startDeck,
  swapInDeck,
  takeFromDeck,
} from './edits';
import {DeckHistory} from './history';
import {summaryOf} from './summary';

const [ring, stone] = [makeCard('Sol Ring'), makeCard('Mind Stone')];
const [tymna, kraum, akiri] = ['Tymna', 'Kraum', 'Akiri'].map(name => makeLegend(name, 'Partner'));
const solo = makeLegend('Solo');
const one = (card, section = 'main', qty = 1) => ({card, qty, section});

async function open(...additions) {
  const disk = new MemoryDisk();
  const store = await openRecords(disk);
  const {result} = await store.transact(tx => startDeck(tx, {name: 'Deck'}, additions));
  const deck = () => store.get('decks', result.id);
  return {
    disk,
    store,
    deck,
    edit: (rule, ...rest) => store.transact(tx => rule(tx, result.id, ...rest)),
    rows: () => deck().cards.map(row => `${row.qty} ${row.name} ${row.section}`),
  };
}

test('an edit is on disk with its card, in a record that sync accepts', async () => {
  const {disk, deck, edit} = await open();
  await edit(addToDeck, [one(ring), one(ring), one(ring, 'maybe')]);
  const reopened = await openRecords(disk);
  expect(deckSchema.parse(reopened.get('decks', deck().id)).cards).toMatchObject([
    {name: 'Sol Ring', qty: 2, section: 'main'},
    {name: 'Sol Ring', qty: 1, section: 'maybe'},
  ]);
  expect(reopened.get('cards', ring.scryfallId).name).toBe('Sol Ring');
});

test('taking, moving and reprinting keep one row for each printing and section', async () => {
  const reprint = makeCard('Sol Ring', {set: 'new'});
  const {deck, edit, rows} = await open(one(ring, 'main', 3), one(reprint, 'maybe'));
  await edit(takeFromDeck, deck().cards[0], 1);
  await edit(moveToSection, deck().cards[1], 'main');
  await edit(changePrinting, deck().cards[1], ring);
  expect(rows()).toEqual(['3 Sol Ring main']);
  await edit(takeFromDeck, deck().cards[0]);
  expect(rows()).toEqual([]);
});

test('a swap cuts any printing, takes the new card from maybe, and can be undone', async () => {
  const {store, edit, rows} = await open(one(ring), one(stone, 'maybe'));
  const {changes} = await edit(swapInDeck, {add: stone, cut: makeCard('Sol Ring', {set: 'new'})});
  expect(rows()).toEqual(['1 Mind Stone main']);
  await store.transact(tx => undoChanges(tx, changes));
  expect(rows()).toEqual(['1 Sol Ring main', '1 Mind Stone maybe']);
});

test.each([
  ['notInDeck', swapInDeck, {add: ring, cut: stone}],
  ['deckName', changeDetails, {name: '   '}],
  ['deckName', changeDetails, {name: 'x'.repeat(61)}],
  ['deckTheme', changeDetails, {theme: 'x'.repeat(501)}],
  ['tooManyCopies', addToDeck, [one(ring, 'main', 999)]],
  ['deckTooLarge', addToDeck, Array.from({length: 1_000}, (_, n) => one(makeCard(`Card ${n}`)))],
])('a refusal (%s) changes nothing', async (code, rule, argument) => {
  const {deck, edit} = await open(one(ring));
  const before = deck();
  await expect(edit(rule, argument)).rejects.toMatchObject({code});
  expect(deck()).toBe(before);
});

test('a copy is a separate deck whose name fits', async () => {
  const {deck, edit} = await open(one(ring));
  const {result} = await edit(copyDeck, 'x'.repeat(70));
  expect(result.id).not.toBe(deck().id);
  expect([result.name.length, result.cards]).toEqual([60, deck().cards]);
});

test('scores are stored with each edit, and new card data updates them without an edit', async () => {
  const {store, deck, edit} = await open(one(ring));
  await edit(changeDetails, {intent: 'casual'});
  const {bracket, updatedAt} = deck();
  await store.transact(tx => tx.put('cards', {...ring, gameChanger: true}));
  const {changes} = await edit(rescoreDeck);
  expect([bracket, deck().bracket, deck().updatedAt]).toEqual([1, 3, updatedAt]);
  expect(changes.outbox).toBeUndefined();
});

describe('history', () => {
  async function recording() {
    const opened = await open();
    const history = new DeckHistory(opened.store, opened.deck().id);
    history.record(() => {});
    await opened.edit(addToDeck, [one(ring)]);
    await opened.edit(addToDeck, [one(stone)]);
    return {...opened, history};
  }

  test('quick undos step back one edit each, and stop at the start', async () => {
    const {history, rows} = await recording();
    await history.undo();
    expect(rows()).toEqual(['1 Sol Ring main']);
    await Promise.all([history.undo(), history.undo()]);
    expect([rows(), history.canUndo]).toEqual([[], false]);
  });

  test('an undo that cannot be saved can be tried again', async () => {
    const {history, disk, rows} = await recording();
    disk.failure = new Error('full');
    await expect(history.undo()).rejects.toMatchObject({code: 'writeFailed'});
    disk.failure = undefined;
    await history.undo();
    expect(rows()).toEqual(['1 Sol Ring main']);
  });

  test('a new stamp from sync is no step', async () => {
    const {history, store, deck, rows} = await recording();
    await store.transact(tx => tx.set('decks', deck().id, {...deck(), updatedAt: 1}));
    await history.undo();
    expect(rows()).toEqual(['1 Sol Ring main']);
  });

  test('never steps back over another device’s edit', async () => {
    const {history, store, deck} = await recording();
    const theirs = {...deck(), name: 'Theirs', updatedAt: deck().updatedAt + 1};
    await store.transact(tx => {
      tx.isFromSync = true;
      tx.set('decks', theirs.id, theirs);
    });
    expect(history.canUndo).toBe(false);
  });
});

describe('appointing', () => {
  const pair = [one(tymna, 'commander'), one(kraum, 'commander')];

  test('a solo commander clears the partner slot, and the old pair waits in maybe', async () => {
    const {edit, rows} = await open(...pair);
    await edit(appointCommander, solo, 'commander');
    expect(rows()).toEqual(['1 Solo commander', '1 Tymna maybe', '1 Kraum maybe']);
  });

  test.each([
    ['commander', ['1 Akiri commander', '1 Kraum commander', '1 Tymna maybe']],
    ['partner', ['1 Tymna commander', '1 Akiri commander', '1 Kraum maybe']],
  ])('a new %s from the main deck keeps the other half of a pair', async (slot, expected) => {
    const {edit, rows} = await open(...pair, one(akiri));
    await edit(appointCommander, akiri, slot);
    expect(rows()).toEqual(expected);
  });

  test('a partner made commander changes places', async () => {
    const {edit, rows} = await open(...pair);
    await edit(appointCommander, kraum, 'commander');
    expect(rows()).toEqual(['1 Kraum commander', '1 Tymna commander']);
  });
});

const rowsIn = deck => deck.cards.map(row => `${row.section} ${row.qty} ${row.name}`).sort();

test.each(['commander', 'main'])(
  'a list with the chosen commander in %s does not double it',
  async section => {
    const {deck, edit} = await open(one(solo, 'commander'));
    const foil = {...one(makeLegend('Solo', '', {set: 'new'}), section), finish: 'foil'};
    await edit(addToDeck, [foil, one(ring)]);
    expect(rowsIn(deck())).toEqual(['commander 1 Solo', 'main 1 Sol Ring']);
    expect(deck().cards).toContainEqual(expect.objectContaining({setCode: 'new', finish: 'foil'}));
  },
);

test("a list brings the commander's partner, but does not unseat another commander", async () => {
  const list = [one(tymna, 'commander'), one(kraum, 'commander')];
  const [same, other] = [await open(one(tymna, 'commander')), await open(one(solo, 'commander'))];
  for (const {edit} of [same, other]) await edit(addToDeck, list);
  expect(rowsIn(same.deck())).toEqual(['commander 1 Kraum', 'commander 1 Tymna']);
  expect(rowsIn(other.deck())).toEqual(['commander 1 Solo', 'main 1 Kraum', 'main 1 Tymna']);
});

test('a card that enters the deck leaves the maybe section, copy for copy', async () => {
  const {deck, edit} = await open(one(ring, 'maybe'), one(stone, 'maybe', 3));
  await edit(addToDeck, [one(makeCard('Sol Ring', {set: 'old'})), one(stone, 'main', 2)]);
  expect(rowsIn(deck())).toEqual(['main 1 Sol Ring', 'main 2 Mind Stone', 'maybe 1 Mind Stone']);
});

test('a new commander is judged without the one that it replaces', async () => {
  const {store, deck} = await open(one(solo, 'commander'), one(ring), one(tymna));
  const lines = linesWithCommander(store, deck(), tymna, 'commander');
  expect(lines.map(({card, isCommander}) => [card.name, isCommander])).toEqual([
    ['Tymna', true],
    ['Sol Ring', false],
  ]);
});

test('the list of decks counts broken rules, and values a foil as a foil', async () => {
  const lotus = makeCard('Lotus', {
    legalities: {commander: 'banned'},
    prices: {usd: '1.00', usd_foil: '5.00'},
  });
  const {store, deck} = await open(
    one(solo, 'commander'),
    {...one(lotus), finish: 'foil'},
    one(ring, 'main', 2),
  );
  expect(summaryOf(store, deck(), 'usd')).toMatchObject({faults: 2, cents: 500});
});
