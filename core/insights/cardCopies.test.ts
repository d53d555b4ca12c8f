import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {StackIndex} from '../collection/stack';
import {openRecords} from '../records/tables';
import {cardCopies} from './cardCopies';

test('a card’s copies are found in every printing, under their decks and locations', async () => {
  const store = await openRecords(new MemoryDisk());
  const ring = makeCard('Ring');
  const row = {name: 'Ring', qty: 1, section: 'main'};
  await store.transact(tx => {
    tx.put('decks', {id: 'built', name: 'Elves', cards: [row]});
    tx.put('decks', {id: 'idea', name: 'Dragons', cards: [row]});
    tx.put('decks', {id: 'other', name: 'Rats', cards: [{...row, section: 'maybe'}]});
    addCopies(tx, [
      {card: ring, quantity: 2, location: 'Box'},
      {card: makeCard('Ring', {set: 'old'}), quantity: 1, location: 'box'},
      {card: ring, quantity: 1, location: 'Box', heldBy: 'built'},
      {card: ring, quantity: 1, heldBy: 'deleted'},
      {card: makeCard('Ring of Fire'), quantity: 9},
    ]);
  });
  const copies = cardCopies(store, new StackIndex(store).all(), store.list('decks'), 'Ring');
  expect(copies.quantity).toBe(5);
  expect(copies.places.map(({name, quantity}) => `${name.toLowerCase()} ${quantity}`)).toEqual([
    'elves 1',
    'box 3',
    ' 1',
  ]);
  expect(copies.listedIn.map(deck => deck.name)).toEqual(['Dragons']);
});
