import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {keepCard} from '../cards/cardCache';
import {startDeck} from '../decks/edits';
import {openRecords} from '../records/tables';
import {keepRatings, ratingsOf} from '../scoring/ratings/storedRatings';
import {deckNewsSlot, dismissNews, startRescoring} from './rescoring';

const [orb, lamp, ring] = ['Orb', 'Lamp', 'Ring'].map(name => makeCard(name));

async function open() {
  const store = await openRecords(new MemoryDisk());
  const rows = [orb, lamp, ring].map(card => ({
    card,
    qty: 1,
    section: card === ring ? 'maybe' : 'main',
  }));
  const {result: saved} = await store.transact(tx => startDeck(tx, {name: 'Deck'}, rows));
  const start = () =>
    startRescoring(store, error => {
      throw error;
    });
  const rescoring = start();
  const change = async action => {
    await store.transact(action);
    await rescoring.settled();
  };
  let fetchedAt = 1;
  return {
    store,
    saved,
    start,
    rescoring,
    change,
    refresh: (card, fields) =>
      change(tx => keepCard(tx, {...card, ...fields, fetchedAt: ++fetchedAt})),
    deck: () => store.get('decks', saved.id),
    news: () => store.read(deckNewsSlot(saved.id)),
  };
}

test('a card that becomes a Game Changer takes its deck from bracket 2 to 3, and says so', async () => {
  const {saved, refresh, deck, news} = await open();
  await refresh(orb, {gameChanger: true});
  expect(deck()).toMatchObject({bracket: 3, updatedAt: saved.updatedAt});
  expect(news()).toMatchObject({
    cards: [{name: 'Orb', status: 'gameChanger'}],
    bracket: {from: 2, to: 3},
  });
});

test('news gathers until it is dismissed', async () => {
  const {saved, refresh, change, news} = await open();
  await refresh(orb, {gameChanger: true});
  await refresh(lamp, {legality: 'banned'});
  await refresh(orb, {gameChanger: false});
  expect(news()).toMatchObject({
    cards: [
      {name: 'Orb', status: 'notGameChanger'},
      {name: 'Lamp', status: 'banned'},
    ],
    bracket: {from: 2, to: 2},
  });
  await change(tx => dismissNews(tx, saved.id));
  expect(news()).toBeNull();
});

test('a new price, or a change to a maybe card, is no news', async () => {
  const {refresh, news} = await open();
  await refresh(orb, {prices: {usd: {plain: 5_000}, eur: {}}});
  await refresh(ring, {gameChanger: true});
  expect(news()).toBeNull();
});

test('new ratings rescore decks', async () => {
  const {change, deck, news} = await open();
  const combos = [{cards: ['Orb', 'Lamp'], does: 'Wins', pace: 'late'}];
  await change(tx =>
    keepRatings(tx, {
      version: '1',
      salt: [
        ['orb', 3],
        ['lamp', 1],
      ],
      combos,
    }),
  );
  expect(deck()).toMatchObject({bracket: 3, saltTotal: 4});
  expect(news()).toMatchObject({hasNewRatings: true, salt: {to: 4}});
});

test('fewer ratings leave nothing of the longer list behind', async () => {
  const {store, change} = await open();
  const salt = Array.from({length: 9_000}, (_, at) => [`card${at}`, 1]);
  await change(tx => keepRatings(tx, {version: '1', salt, combos: []}));
  expect(ratingsOf(store).salt.size).toBe(9_000);
  await change(tx => keepRatings(tx, {version: '2', salt: salt.slice(0, 1), combos: []}));
  expect(ratingsOf(store).salt.size).toBe(1);
  expect(JSON.stringify([...store.all('slots').values()])).not.toContain('card8999');
});

test('a refresh that came just before the app closed is scored at the next start', async () => {
  const {start, rescoring, refresh, deck} = await open();
  rescoring.stop();
  await refresh(orb, {gameChanger: true});
  expect(deck().bracket).toBe(2);
  await start().settled();
  expect(deck().bracket).toBe(3);
});

test('a deck keeps its scores while one of its cards has yet to arrive', async () => {
  const {refresh, change, deck} = await open();
  await refresh(orb, {gameChanger: true});
  await change(tx => tx.remove('cards', orb.scryfallId));
  expect(deck().bracket).toBe(3);
});
