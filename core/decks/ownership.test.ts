import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {StackIndex} from '../collection/stack';
import {openRecords} from '../records/tables';
import {pullCopies} from './building';
import {startDeck} from './edits';
import {billOf, holdingFinder, missingFrom} from './ownership';
import {pullListOf} from './pullList';
import {surveyDeck} from './survey';

const ring = makeCard('Sol Ring', {prices: {usd: '1.50'}});
const reprint = makeCard('Sol Ring', {set: 'new', prices: {usd: '4.00'}});
const foilOnly = makeCard('Shiny', {finishes: ['foil'], prices: {usd_foil: '9.00'}});
const unpriced = makeCard('Plain', {prices: {usd_foil: '20.00'}});

async function open(copies, ...lists) {
  const store = await openRecords(new MemoryDisk());
  const {result: decks} = await store.transact(tx => {
    addCopies(tx, copies);
    return lists.map(list =>
      startDeck(
        tx,
        {name: 'Deck'},
        list.map(([card, qty, section = 'main']) => ({card, qty, section})),
      ),
    );
  });
  return {store, decks, stacks: new StackIndex(store).all()};
}

test('a holding adds up printings and places, less what built decks hold', async () => {
  const {store, stacks, decks} = await open(
    [
      {card: ring, quantity: 1, location: 'Binder'},
      {card: reprint, quantity: 2, location: 'Box'},
      {card: ring, quantity: 5, proxy: true},
    ],
    [[reprint, 1]],
    [[ring, 1]],
    [[ring, 1, 'maybe']],
  );
  expect(holdingFinder(stacks, decks)(ring).free).toBe(3);
  await store.transact(tx => pullCopies(tx, decks[0], pullListOf(store, stacks, decks[0]).toPull));
  const built = new StackIndex(store).all();
  const holdingOf = holdingFinder(built, decks);
  expect(holdingOf(ring)).toEqual({
    owned: 3,
    places: expect.arrayContaining(
      ['Box', 'Binder', 'Deck'].map(location => ({location, quantity: 1})),
    ),
    free: 2,
    otherDecks: decks.slice(0, 2),
  });
  expect(holdingOf(foilOnly).owned).toBe(0);
  expect(holdingFinder(built, decks.slice(1), decks[0])(ring).free).toBe(3);
});

test('the missing cards are priced as printed, and one copy covers one row', async () => {
  const {store, stacks, decks} = await open(
    [{card: reprint, quantity: 1}],
    [
      [ring, 1],
      [reprint, 1],
      [foilOnly, 1],
      [unpriced, 2],
      [foilOnly, 4, 'maybe'],
    ],
  );
  const {played, size} = surveyDeck(store, decks[0]);
  expect(size).toBe(5);
  expect(billOf(played, 'usd')).toEqual({copies: 5, cents: 1450, unpriced: 2});
  expect(billOf(missingFrom(played, stacks), 'usd')).toEqual({copies: 4, cents: 1300, unpriced: 2});
  expect(billOf(played, 'eur')).toEqual({copies: 5, cents: 0, unpriced: 5});
});
