import stored from '../../testing/fixtures/device-format-1.json';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {isMissingCard} from '../cards/missingCards';
import {currencySlot} from '../cards/money';
import {addCopies} from '../collection/edits';
import {holdingsOf, tallyOf} from '../collection/holdings';
import {StackIndex} from '../collection/stack';
import {sizeOf} from '../deckRules/deck';
import {readBackup, writeBackup} from '../formats/backup';
import {standingImports} from '../formats/collectionImport';
import {endGame} from '../play/history';
import {podSlot} from '../play/pod';
import {ratingsOf} from '../scoring/ratings/storedRatings';
import {markSlot} from '../sync/outbox';
import {runSlot} from '../tray/scanSettings';
import {Tray} from '../tray/tray';
import {deckNewsSlot} from '../upkeep/rescoring';
import {openRecords, TABLES} from './tables';

// The fixture is what the first release left on a phone. It must never be regenerated.
const ROW_COUNTS = {
  entries: 107,
  decks: 1,
  trades: 2,
  games: 1,
  aiJobs: 3,
  recommendations: 1,
  cards: 63,
  imports: 1,
  outbox: 117,
  tray: 2,
  slots: 18,
};
const TABLE_NAMES = Object.keys(ROW_COUNTS);

const storedDisk = () => new MemoryDisk(new Map(Object.entries(stored)));
const rowsOf = store => TABLE_NAMES.map(table => Object.fromEntries(store.all(table)));

test('a device in format 1 opens with every row, and every record is still valid', async () => {
  const store = await openRecords(storedDisk());
  const counts = Object.fromEntries(TABLE_NAMES.map(table => [table, store.all(table).size]));
  expect(counts).toEqual(ROW_COUNTS);
  expect(Object.values(await store.readDamaged())).toEqual(['[{"id":"cut short']);

  const {records} = await readBackup(TABLES, await writeBackup(store, 1));
  for (const {table, row} of records) expect(row).toEqual(store.get(table, row.id));
  expect(records).toHaveLength(116);
});

test("today's rules find what format 1 stored", async () => {
  const store = await openRecords(storedDisk());
  const [deck] = store.list('decks');
  const unresolved = store.list('entries').find(entry => !entry.scryfallId);
  const {result: game} = await store.transact(tx => endGame(tx, 0));
  const ratings = ratingsOf(store);
  expect({
    collection: tallyOf(holdingsOf(new StackIndex(store).all(), store, store.read(currencySlot))),
    isFlagged: isMissingCard(store, unresolved),
    imports: standingImports(store).map(({label, cards}) => [label, cards]),
    deck: [deck.name, sizeOf(deck), store.read(deckNewsSlot(deck.id)).bracket.to],
    lives: game.players.map(player => player.finalLife),
    rivals: store.read(podSlot).rivals.map(rival => rival.crispi),
    tray: new Tray(store, 'collection').rows().map(row => [row.reading.title, row.standing]),
    setLock: store.read(runSlot).setLock,
    ratings: [[...ratings.salt.values()], ratings.combos.size > 0],
    mark: store.read(markSlot),
  }).toEqual({
    collection: {cards: 214, cents: 152_428, unpriced: 17},
    isFlagged: true,
    imports: [['box.txt', 6]],
    deck: ['Dusk Court', 60, 3],
    lives: [40, 33, 35],
    rivals: [6.5, 4],
    tray: [
      ['Tidewater Scholar', 'waiting'],
      ['Cinder Volley', 'settled'],
    ],
    setLock: 'smp',
    ratings: [[3.5], true],
    mark: '00000000-0000-4000-8000-00000000000f:6',
  });
});

test('edits, removals and additions land in the buckets that format 1 laid out', async () => {
  const disk = storedDisk();
  const store = await openRecords(disk);
  // One at a time, so that a row looked for in the wrong bucket leaves its old self behind.
  for (const [at, entry] of store.list('entries').entries()) {
    await store.transact(tx =>
      at % 2 ? tx.remove('entries', entry.id) : tx.put('entries', {...entry, notes: 'Edited'}),
    );
  }
  const additions = store
    .list('cards')
    .flatMap(card => ['A', 'B', 'C'].map(location => ({card, quantity: 1, location})));
  await store.transact(tx => addCopies(tx, additions));

  const reopened = await openRecords(disk);
  expect(rowsOf(reopened)).toEqual(rowsOf(store));
  expect(reopened.all('entries').size).toBe(54 + 3 * ROW_COUNTS.cards);
});

test('an upgrade that is cut short leaves format 1 as it was, and is made again', async () => {
  const disk = storedDisk();
  disk.failure = new Error('Killed');
  await expect(openRecords(disk)).rejects.toMatchObject({code: 'writeFailed'});
  expect(Object.fromEntries(disk.values)).toEqual(stored);
  disk.failure = undefined;
  const upgraded = rowsOf(await openRecords(disk));
  expect([disk.values.get('format'), rowsOf(await openRecords(disk))]).toEqual(['2', upgraded]);
});
