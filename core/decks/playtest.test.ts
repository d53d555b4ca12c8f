import {makeBasic} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {seededRandom} from '../shared/random';
import {
  canMulligan,
  isDealtFrom,
  keepHand,
  landsInPlay,
  mulligan,
  newHand,
  nextTurn,
  piecesIn,
  playPiece,
  putOnBottom,
  putOnTop,
  searchLibrary,
  shuffleLibrary,
  takeFound,
  toggleTapped,
} from './playtest';

const row = (name, qty, section) => ({
  scryfallId: name,
  name,
  setCode: '',
  collectorNumber: '',
  qty,
  section,
});
const deckOf = size => ({
  id: 'deck',
  cards: [row('Boss', 1, 'commander'), row('Card', size, 'main'), row('Later', 5, 'maybe')],
});
const random = seededRandom(1);
const sizes = test => ['hand', 'library', 'command'].map(zone => piecesIn(test, zone).length);
function afterMulligans(count) {
  let test = newHand(deckOf(99), random);
  for (let taken = 0; taken < count; taken++) test = mulligan(test, random);
  return test;
}

test('deals seven, with the commander in its own zone and no maybe cards', () => {
  expect(sizes(afterMulligans(0))).toEqual([7, 92, 1]);
});

test('the first mulligan is free, and each later one puts a card on the bottom', () => {
  expect(keepHand(afterMulligans(1)).owed).toBe(0);
  const kept = keepHand(afterMulligans(2));
  expect(nextTurn(kept)).toBe(kept);
  const [{id}] = piecesIn(kept, 'hand');
  const ready = putOnBottom(kept, id);
  expect([sizes(ready), ready.owed, piecesIn(ready, 'library').at(-1).id]).toEqual([
    [6, 93, 1],
    0,
    id,
  ]);
});

test('mulligans to the limit leave an empty hand and the whole library', () => {
  const last = afterMulligans(20);
  expect([last.mulligans, canMulligan(last)]).toEqual([8, false]);
  expect(sizes(keepHand(last))).toEqual([0, 99, 1]);
});

test('a turn untaps and draws the top card, and spent spells leave the battlefield alone', () => {
  let test = keepHand(afterMulligans(0));
  const [land, instant] = piecesIn(test, 'hand');
  test = playPiece(test, land.id, makeBasic('Forest', 'G'));
  test = toggleTapped(
    playPiece(test, instant.id, makeCard('Opt', {type_line: 'Instant'})),
    land.id,
  );
  expect(piecesIn(test, 'battlefield')).toMatchObject([{id: land.id, tapped: true}]);
  const [top] = piecesIn(test, 'library');
  test = nextTurn(test);
  expect([test.turn, landsInPlay(test), piecesIn(test, 'hand').at(-1).id]).toEqual([1, 1, top.id]);
  expect(piecesIn(test, 'battlefield')[0].tapped).toBe(false);
});

test('a library that runs out deals what it has', () => {
  expect(sizes(nextTurn(keepHand(newHand(deckOf(3), random))))).toEqual([3, 0, 1]);
});

test('every card is as likely as any other to be in the opening hand', () => {
  const seen = new Map();
  for (let deal = 0; deal < 3_000; deal++) {
    for (const {id} of piecesIn(newHand(deckOf(14), random), 'hand'))
      seen.set(id, (seen.get(id) ?? 0) + 1);
  }
  expect(seen.size).toBe(14);
  for (const count of seen.values()) expect(Math.abs(count - 1_500)).toBeLessThan(110);
});

test('a playtest belongs to the deck only until its cards change', () => {
  const test = afterMulligans(1);
  expect(isDealtFrom(test, deckOf(99))).toBe(true);
  const changed = {id: 'deck', cards: [row('Boss', 1, 'commander'), row('Other', 99, 'main')]};
  expect(isDealtFrom(test, changed)).toBe(false);
});

describe('the library', () => {
  const cards = Array.from({length: 40}, (_, at) => row(`Card ${at + 10}`, 1 + (at % 2), 'main'));
  const game = keepHand(newHand({id: 'deck', cards}, seededRandom(2)));
  const order = test => piecesIn(test, 'library').map(piece => piece.id);
  const last = piecesIn(game, 'library').at(-1);

  test('is shuffled without touching the hand', () => {
    const mixed = shuffleLibrary(game, random);
    expect(order(mixed)).not.toEqual(order(game));
    expect(order(mixed).sort()).toEqual(order(game).sort());
    expect(piecesIn(mixed, 'hand')).toEqual(piecesIn(game, 'hand'));
  });

  test('takes a card on top, which is the next one drawn', () => {
    const [held] = piecesIn(game, 'hand');
    expect(order(putOnTop(game, held.id))).toEqual([held.id, ...order(game)]);
  });

  test('is searched by name, in an order that hides its own', () => {
    const names = searchLibrary(game, '').map(({piece}) => piece.name);
    expect(names).toEqual([...new Set(names)].sort());
    expect(searchLibrary(game, last.name.toUpperCase())).toMatchObject([
      {piece: {name: last.name}},
    ]);
  });

  test('is shuffled by a search, before the card goes on top', () => {
    const [top, ...rest] = order(takeFound(game, last.id, 'top', false, random));
    expect(top).toBe(last.id);
    expect(rest).not.toEqual(order(game).slice(0, -1));
  });
});
