import fc from 'fast-check';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {openRecords} from '../records/tables';
import {seededRandom} from '../shared/random';
import {DICE, roll} from './dice';
import {gameSchema} from './game';
import {correctWinner, endGame, rematchSeats, reopenGame} from './history';
import {isOut, liveGameSlot, makeMove, startGame, undoMove} from './liveGame';
import {addRival, parseScore, podBalance, readScoreCode, scoreCode} from './pod';

const SEATS = [
  {label: 'A', deckName: 'Elves', crispi: 6.5},
  {label: 'B'},
  {label: 'C'},
  {label: 'D'},
];
let disk, store;

const move = (seat, counter, amount) => store.transact(tx => makeMove(tx, {seat, counter, amount}));
const players = () => store.read(liveGameSlot).players;
const lives = () => players().map(({life}) => life);
const outs = () => players().map(player => isOut(player, SEATS.length));

beforeEach(async () => {
  disk = new MemoryDisk();
  store = await openRecords(disk);
  await store.transact(tx => startGame(tx, SEATS, 40));
});

test('commander damage costs life, and only to the player who was hit', async () => {
  await move(2, 'commander1', 5);
  expect(lives()).toEqual([40, 40, 35, 40]);
});

test('partners are counted apart, and 21 from one commander is out', async () => {
  await move(0, 'commander1', 11);
  await move(0, 'partner1', 10);
  await move(3, 'partner1', 21);
  expect(lives()).toEqual([19, 40, 40, 19]);
  expect(outs()).toEqual([false, false, false, true]);
});

test('ten poison is out; life may go negative, and the other counters may not', async () => {
  await move(0, 'poison', 9);
  await move(1, 'poison', 10);
  await move(2, 'life', -45);
  await move(3, 'commander0', -1);
  expect(lives()).toEqual([40, 40, -5, 40]);
  expect(outs()).toEqual([false, true, false, false]);
});

test('undoing a lethal hit restores life, damage and the player, after a restart too', async () => {
  await move(0, 'commander1', 20);
  await move(0, 'commander1', 1);
  store = await openRecords(disk);
  expect(outs()[0]).toBe(true);
  await store.transact(undoMove);
  expect(players()[0]).toMatchObject({life: 20, commander1: 20});
  expect(outs()[0]).toBe(false);
});

test('undoing any run of moves returns to the start', async () => {
  const moves = fc.array(
    fc.tuple(
      fc.nat(3),
      fc.constantFrom('life', 'poison', 'commander0', 'partner2'),
      fc.integer({min: -25, max: 25}),
    ),
  );
  const property = fc.asyncProperty(moves, async made => {
    for (const step of made) await move(...step);
    for (let left = made.length; left > 0; left--) await store.transact(undoMove);
    for (const {life, poison, commander0 = 0, partner2 = 0} of players()) {
      expect([life, poison, commander0, partner2]).toEqual([40, 0, 0, 0]);
    }
  });
  await fc.assert(property, {seed: 5, numRuns: 40});
});

test('a game is saved once, and a new one cannot replace one in progress', async () => {
  await expect(store.transact(tx => startGame(tx, SEATS, 20))).rejects.toMatchObject({
    code: 'gameInProgress',
  });
  await move(1, 'life', -3);
  const {result} = await store.transact(tx => endGame(tx, 0));
  expect(gameSchema.parse(result).players.slice(0, 2)).toEqual([
    {...SEATS[0], finalLife: 40, winner: true},
    {label: 'B', finalLife: 37, winner: false},
  ]);
  await expect(store.transact(tx => endGame(tx, 1))).rejects.toMatchObject({code: 'noGame'});
  expect(store.all('games').size).toBe(1);
});

test('history keeps who went out and why, and its winner can be corrected', async () => {
  await move(1, 'poison', 10);
  await move(2, 'partner3', 21);
  const {result} = await store.transact(tx => endGame(tx, 3));
  await store.transact(tx => correctWinner(tx, result.id, 0));
  const saved = gameSchema.parse(store.get('games', result.id));
  expect(saved.players.map(({winner, knockout}) => [winner, knockout])).toEqual([
    [true, undefined],
    [false, {cause: 'poison'}],
    [false, {cause: 'commander', by: 3}],
    [false, undefined],
  ]);
  expect(rematchSeats(store, saved)).toEqual(SEATS);
});

test('an ended game is taken up again as it stood, but never over a new one', async () => {
  await move(0, 'commander1', 7);
  const before = store.read(liveGameSlot);
  const end = async () => (await store.transact(tx => endGame(tx, 2))).result.id;
  const first = await end();
  store = await openRecords(disk);
  await store.transact(tx => reopenGame(tx, first));
  expect([store.read(liveGameSlot), store.all('games').size]).toEqual([before, 0]);

  const second = await end();
  await store.transact(tx => startGame(tx, SEATS, 20));
  await expect(store.transact(tx => reopenGame(tx, second))).rejects.toMatchObject({
    code: 'gameInProgress',
  });
  expect(store.all('games').size).toBe(1);
});

test('a spread of exactly 2.0 is balanced wherever it lies, and 2.1 is not', () => {
  for (let low = 0; low < 80; low++) {
    expect(podBalance([low / 10, (low + 20) / 10])).toEqual({spread: 2, isBalanced: true});
    expect(podBalance([(low + 21) / 10, (low + 5) / 10, low / 10]).isBalanced).toBe(false);
  }
  expect(podBalance([5])).toBeNull();
});

test('typed scores', () => {
  expect(['7', ' 6,5 ', '10.0', '.5', '0', '6.26'].map(parseScore)).toEqual([
    7, 6.5, 10, 0.5, 0, 6.3,
  ]);
  expect(['', '10.1', '-1', '1e0', 'six', '6.5.1'].map(parseScore)).toEqual(Array(6).fill(null));
});

test('a score code carries any deck name, counts once, and a pod seats eight', async () => {
  const rival = readScoreCode(scoreCode({crispi: 7, name: 'Éowyn: 2.0 🐎'}));
  expect(rival).toEqual({crispi: 7, deckName: 'Éowyn: 2.0 🐎'});
  expect(() => readScoreCode('DKB1:SCORE:11:Elves')).toThrow('damaged');
  const add = each => store.transact(tx => addRival(tx, each));
  await add(rival);
  await expect(add(rival)).rejects.toMatchObject({code: 'alreadyInPod'});
  for (let typed = 0; typed < 6; typed++) await add({crispi: 7});
  await expect(add({crispi: 7})).rejects.toMatchObject({code: 'podFull'});
});

test.each(DICE)('a die of %d faces shows each about as often', faces => {
  const random = seededRandom(faces);
  const counts = Array(faces).fill(0);
  for (let throws = 0; throws < faces * 2000; throws++) counts[roll(faces, random) - 1]++;
  expect(counts).toHaveLength(faces);
  for (const count of counts) expect(Math.abs(count - 2000)).toBeLessThan(200);
});
