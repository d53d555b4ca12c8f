import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addCopies, changeStack, splitStack, takeCopies} from '@deckbuilder/core/collection/edits';
import {deckHolding} from '@deckbuilder/core/collection/place';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {pullCopies, putBack, takeApart} from '@deckbuilder/core/decks/building';
import {discardDeck, startDeck} from '@deckbuilder/core/decks/edits';
import {pullListOf} from '@deckbuilder/core/decks/pullList';
import {seededRandom} from '@deckbuilder/core/shared/random';
import {sumBy} from 'es-toolkit/math';
import {makeCard} from '../../testing/support/makeCard';
import {openDevice} from '../../testing/support/syncDevice';
import {startTestServer} from '../../testing/support/testServer';

let server, address;
before(async () => {
  server = await startTestServer();
  address = await server.app.listen({host: '127.0.0.1', port: 0});
});
after(() => server.close());

const card = makeCard('Forest');

const deckNamed = (store, name) => store.list('decks').find(deck => deck.name === name);
const build =
  name =>
  (tx, {store, stacks}) => {
    const deck = deckNamed(store, name);
    pullCopies(tx, deck, pullListOf(store, stacks.all(), deck).toPull);
  };
const free = stacks => stacks.all().find(stack => !stack.heldBy);
const take =
  count =>
  (tx, {stacks}) =>
    takeCopies(tx, free(stacks), count);
const rename = (tx, {stacks}) =>
  stacks.all().forEach(stack => changeStack(tx, stack, {location: 'Crate'}));
const apart = (tx, {store}) => takeApart(tx, deckNamed(store, 'Three').id);
const remove = (tx, {store}) => discardDeck(tx, deckNamed(store, 'Three').id);

function placesOn({store, stacks}) {
  const totals = {};
  for (const stack of stacks.all()) {
    const place = [deckHolding(store, stack)?.name, stack.location].filter(Boolean).join(' from ');
    totals[place] = (totals[place] ?? 0) + stack.quantity;
  }
  return totals;
}

const run = (device, action) => device.store.transact(tx => action(tx, device));

/** The first has these lots in a box, and three decks. Nothing is synced yet. */
async function twoDevices(lots) {
  const {token} = await server.signIn();
  const devices = await Promise.all(
    [0, 1].map(async () => {
      const device = await openDevice(address, token);
      return {...device, stacks: new StackIndex(device.store)};
    }),
  );
  await run(devices[0], tx => {
    for (const quantity of lots) addCopies(tx, [{card, quantity, location: 'Box'}]);
    for (const [name, qty] of Object.entries({One: 1, Three: 3, Four: 4}))
      startDeck(tx, {name}, [{card, qty, section: 'main'}]);
  });
  return devices;
}

/** Four copies in a box, and decks that list one, three and four. `first` is done and synced. */
const STORIES = [
  ['both build one deck', build('One'), build('One'), {Box: 3, 'One from Box': 1}],
  ['both build a deck of all four', build('Four'), build('Four'), {'Four from Box': 4}],
  ['each builds a deck', build('One'), build('Three'), {'One from Box': 1, 'Three from Box': 3}],
  ['the box is renamed', build('Three'), rename, {Crate: 1, 'Three from Crate': 3}],
  ['copies are removed', build('Three'), take(2), {'Three from Box': 2}],
  ['the deck is deleted', build('Three'), remove, {Box: 4}],
  ['both take it apart', apart, apart, {Box: 4}, build('Three')],
  ['it is taken apart and the box renamed', apart, rename, {Crate: 4}, build('Three')],
  ['it is taken apart and a copy removed', apart, take(1), {Box: 3}, build('Three')],
];

for (const [title, onA, onB, expected, first] of STORIES) {
  test(`on two devices, ${title}`, async () => {
    for (const isReversed of [false, true]) {
      const [a, b] = await twoDevices([4]);
      if (first) await run(a, first);
      for (const device of [a, b]) await device.client.sync();
      await run(a, onA);
      await run(b, onB);
      for (const device of isReversed ? [b, a, b] : [a, b, a]) await device.client.sync();
      assert.deepEqual([placesOn(a), placesOn(b)], [expected, expected]);
    }
  });
}

test('no order of pulling, putting back and moving on two devices changes the total', async () => {
  for (let seed = 1; seed <= Number(process.env.RUNS ?? 10); seed++) {
    const random = seededRandom(seed);
    const pick = items => items[Math.floor(random() * items.length)];
    const [a, b] = await twoDevices([3, 2, 1]);
    for (const device of [a, b]) await device.client.sync();
    for (let step = 0; step < 30; step++) {
      const device = pick([a, b]);
      const [deck, stack] = [
        deckNamed(device.store, pick(['One', 'Three', 'Four'])),
        pick(device.stacks.all()),
      ];
      const action = pick([
        build(deck.name),
        build(deck.name),
        tx => takeApart(tx, deck.id),
        tx => putBack(tx, [{stack, count: 1}]),
        tx => pullCopies(tx, deck, [{stack, count: 1}]),
        tx => splitStack(tx, stack, 1, pick(['Box', 'Crate'])),
      ]);
      await (random() < 0.25 ? device.client.sync() : run(device, action));
    }
    for (const device of [a, b, a, b]) await device.client.sync();
    assert.deepEqual(placesOn(a), placesOn(b), `seed ${seed}`);
    assert.equal(
      sumBy(a.stacks.all(), stack => stack.quantity),
      6,
      `seed ${seed}`,
    );
  }
});
