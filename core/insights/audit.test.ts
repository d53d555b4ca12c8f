import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {addCopies} from '../collection/edits';
import {placeOf} from '../collection/place';
import {StackIndex} from '../collection/stack';
import {startDeck} from '../decks/edits';
import {openRecords} from '../records/tables';
import {undoChanges} from '../store/undo';
import {applyAudit, auditDeck, leadsFor, scoreAudit} from './audit';

const [chief, ring, opt] = ['Chief', 'Ring', 'Opt'].map(name => makeCard(name));
const tutor = makeCard('Tutor', {game_changer: true});
const [forest, newForest] = ['tst', 'new'].map(set =>
  makeCard('Forest', {set, type_line: 'Basic Land — Forest'}),
);
const ALL = {skipsBasics: false};

let store, stacks, deck;
const scan = (...cards) => cards.map(card => ({card, quantity: 1}));
const lines = items => items.map(({row}) => `${row.qty} ${row.name} ${row.setCode}`);
const list = () =>
  store.get('decks', deck.id).cards.map(row => `${row.qty} ${row.name} ${row.section}`);
const places = () =>
  stacks
    .all()
    .map(stack => `${stack.name}: ${placeOf(store, stack)}`)
    .sort();

beforeEach(async () => {
  store = await openRecords(new MemoryDisk());
  stacks = new StackIndex(store);
  await store.transact(tx => {
    const start = (name, ...rows) =>
      startDeck(
        tx,
        {name},
        rows.map(([card, qty = 1, section = 'main']) => ({card, qty, section})),
      );
    deck = start(
      'Elves',
      [chief, 1, 'commander'],
      [ring],
      [opt],
      [forest, 2],
      [newForest],
      [tutor, 1, 'maybe'],
    );
    const other = start('Other', [ring], [tutor]);
    start('Idea', [ring]);
    addCopies(tx, [
      {card: opt, quantity: 1, location: 'Box', heldBy: deck.id},
      {card: ring, quantity: 1, heldBy: other.id},
      {card: ring, quantity: 1, location: 'Binder'},
      {card: tutor, quantity: 1, heldBy: other.id},
    ]);
  });
});

test('any printing stands for a card, and what is left over names the right printing', () => {
  const scanned = scan(chief, makeCard('Opt', {set: 'new'}), opt, newForest, forest, tutor);
  const audit = auditDeck(store, deck, scanned, ALL);
  expect(lines(audit.missing)).toEqual(['1 Ring tst', '1 Forest tst']);
  expect(lines(audit.extra)).toEqual(['1 Opt new', '1 Tutor tst']);
  expect([deck.bracket, scoreAudit(store, deck, audit).bracket]).toEqual([2, 3]);
});

test('basic lands can be left unscanned, and an unscanned commander is told apart', () => {
  const audit = auditDeck(store, deck, scan(ring, opt, forest), {skipsBasics: true});
  expect([audit.missing, audit.extra, audit.kept]).toEqual([[], [], deck.cards]);
  expect(lines(audit.missingCommanders)).toEqual(['1 Chief tst']);
});

test('a card that has not been looked up counts by name, and makes the bracket a lower bound', () => {
  const unresolved = name => ({scryfallId: null, name, setCode: '', collectorNumber: ''});
  const audit = auditDeck(store, deck, scan(unresolved('Ring'), unresolved('Bolt'), opt), {
    skipsBasics: true,
  });
  expect([audit.missing, lines(audit.extra)]).toEqual([[], ['1 Bolt ']]);
  expect(scoreAudit(store, deck, audit).isAtLeast).toBe(true);
});

test('a missing card is traced to the decks that hold or list it, and to its free copies', () => {
  expect(leadsFor(store, {stacks: stacks.all(), decks: store.list('decks')}, deck, ring)).toEqual({
    heldIn: ['Other'],
    listedIn: ['Idea'],
    locations: ['Binder'],
  });
});

test('updating makes the list and the copies agree with the scan, once, and can be undone', async () => {
  const before = [list(), places()];
  const update = () =>
    store.transact(tx => applyAudit(tx, stacks.all(), deck.id, scan(ring, tutor, forest), ALL));
  const {changes} = await update();
  expect(list()).toEqual(['1 Chief commander', '1 Ring main', '1 Forest main', '1 Tutor main']);
  expect(places()).toEqual(['Opt: Box', 'Ring: Binder', 'Ring: Other', 'Tutor: Elves']);
  expect((await update()).changes).toEqual({});
  await store.transact(tx => undoChanges(tx, changes));
  expect([list(), places()]).toEqual(before);
});
