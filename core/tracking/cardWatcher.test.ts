import {sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {partition} from 'es-toolkit/array';
import {emptyTable, held, SHOTS_A_SECOND} from '../../testing/support/cameraClip';
import {cardPng} from '../../testing/support/cardPhoto';
import {readingOf, thumbnailOf} from '../../testing/support/clipFrames';
import {COUNTING_SCENES} from '../../testing/support/countingScenes';
import {handPicture, showCards} from '../../testing/support/handling';
import {makeReading} from '../../testing/support/makeReading';
import {seededRandom} from '../shared/random';
import {CardWatcher} from './cardWatcher';

jest.setTimeout(120_000);

const [SENTINEL, STUDY, COLOSSUS] = ['Harbor Sentinel', 'Tollkeeper Study', 'Mossback Colossus'];
const pictures = new Map();
const names = new Map();
const thumbnails = new Map();

beforeAll(async () => {
  for (const name of [SENTINEL, STUDY, COLOSSUS]) {
    pictures.set(name, await cardPng(sampleRaw(name), {height: 300}));
    names.set(pictures.get(name), name);
  }
});

const lying = (name, pose = {}) => ({picture: pictures.get(name), ...pose});
const still = (name, seconds, pose = {}) => held({pictures: [lying(name, pose)]}, seconds);
const shown = (list, seed = 1) =>
  showCards(
    list.map(name => pictures.get(name)),
    1,
    seededRandom(seed),
  );
const settle = () => new Promise(resolve => setImmediate(resolve));

const topCardOf = shot => readingOf(shot, picture => names.get(picture));
const placed = (reading, shot) => ({...reading, place: topCardOf(shot).place});

function camera(read = async shot => topCardOf(shot)) {
  const seen = {
    cards: [],
    readings: [],
    better: [],
    states: [],
    errors: [],
    reads: 0,
    unread: 0,
    repeats: 0,
  };
  const shots = new Map();
  const watcher = new CardWatcher({
    read: picture => {
      seen.reads++;
      return read(shots.get(picture));
    },
    onUnread: () => seen.unread++,
    onCard: (reading, isRepeat) => {
      seen.repeats += Number(isRepeat);
      seen.readings.push(reading);
      seen.cards.push(reading.title);
    },
    onBetterReading: (earlier, better) => {
      seen.better.push(better);
      seen.cards[seen.cards.lastIndexOf(earlier.title)] = better.title;
    },
    onState: state => seen.states.push(state),
    onError: error => seen.errors.push(error),
  });
  let at = 0;
  async function play(...runs) {
    for (const shot of runs.flat()) {
      if (!thumbnails.has(shot)) thumbnails.set(shot, await thumbnailOf(shot));
      at += 1000 / SHOTS_A_SECOND;
      const thumbnail = thumbnails.get(shot);
      shots.set(thumbnail, shot);
      void watcher.watch({at, thumbnail, capture: () => thumbnail});
      await settle();
    }
    return seen;
  }
  return {watcher, seen, play, wait: ms => (at += ms)};
}

test('a card held still counts once, and is read once', async () => {
  expect(await camera().play(still(SENTINEL, 10))).toMatchObject({cards: [SENTINEL], reads: 1});
});

test('shaking, refocusing and a change of light do not count a card again', async () => {
  const shaking = Array.from({length: 30}, (_, step) => ({
    pictures: [lying(STUDY, {x: 0.06 * Math.sin(step / 2), y: 0.03 * Math.sin(step / 3)})],
  }));
  const blurred = held({pictures: [lying(STUDY)], blur: 6}, 0.5);
  const dimmed = held({pictures: [lying(STUDY)], brightness: 0.6}, 0.5);
  const {cards} = await camera().play(
    still(STUDY, 1),
    shaking,
    still(STUDY, 0.5),
    blurred,
    dimmed,
    still(STUDY, 1),
  );
  expect(cards).toEqual([STUDY]);
});

test.each(['#f1c8a8', '#c68642', '#5c3a28', '#3b6fd1'])(
  'a passing hand or glove (%s) adds nothing',
  async skin => {
    const picture = handPicture(skin);
    const handAt = y => ({pictures: [lying(COLOSSUS), {picture, x: 0.1, y, width: 0.7}]});
    const reaching = [0.9, 0.7, 0.5, 0.35].map(handAt);
    const {cards} = await camera().play(
      still(COLOSSUS, 1),
      reaching,
      held(handAt(0.25), 1),
      [...reaching].reverse(),
      still(COLOSSUS, 1),
    );
    expect(cards).toEqual([COLOSSUS]);
  },
);

test('a hand that rests on a card, shades it and leaves adds nothing', async () => {
  const hand = {picture: handPicture('#5c3a28'), width: 0.75};
  const handAt = y => ({pictures: [lying(STUDY), {...hand, y}], brightness: y < 0.5 ? 0.85 : 1});
  const resting = [handAt(0.7), handAt(0.45), ...held(handAt(0.25), 0.5), handAt(0.5), handAt(0.8)];
  expect((await camera().play(still(STUDY, 1), resting, still(STUDY, 1))).cards).toEqual([STUDY]);
});

test.each([1, 2, 3, 4])(
  'copies in a row all count, swapped or laid on top (run %i)',
  async seed => {
    const list = [SENTINEL, SENTINEL, STUDY, STUDY, STUDY, COLOSSUS, COLOSSUS];
    expect((await camera().play(emptyTable(1), shown(list, seed))).cards).toEqual(list);
  },
);

const [[SLID_ON], SCENES] = partition(COUNTING_SCENES, ({title}) =>
  /copy that hesitates/.test(title),
);

test('a second copy that hesitates on top of the first counts', async () => {
  const {cards} = await camera().play(SLID_ON.shotsOf(pictures.get(SENTINEL), seededRandom(1)));
  expect(cards).toEqual([SENTINEL, SENTINEL]);
});

test.each(SCENES)('$title counts $copies', async ({copies, shotsOf}) => {
  const random = seededRandom(1);
  for (const [name, picture] of pictures) {
    const {cards, unread} = await camera().play(shotsOf(picture, random));
    expect(cards).toEqual(Array(copies).fill(name));
    expect(unread).toBe(0);
  }
});

test('a second copy in the very same place counts once a wooden table has shown', async () => {
  const table = '#9b6a43';
  const card = held({pictures: [lying(STUDY)], table}, 1);
  expect((await camera().play(card, [{pictures: [], table}], card)).cards).toEqual([STUDY, STUDY]);
});

test('a new card in the same place counts without any movement', async () => {
  const {cards} = await camera().play(still(SENTINEL, 1), still(STUDY, 1), still(COLOSSUS, 1));
  expect(cards).toEqual([SENTINEL, STUDY, COLOSSUS]);
});

test.each([{y: 0.55}, {x: 0.5}])(
  'a card that pauses at %j does not recount the one beneath',
  async pose => {
    const halfway = held({pictures: [lying(SENTINEL), lying(STUDY, pose)]}, 1);
    const read = async shot =>
      shot === halfway[0] ? topCardOf(still(SENTINEL, 1)[0]) : topCardOf(shot);
    const {cards} = await camera(read).play(still(SENTINEL, 1), halfway, still(STUDY, 1));
    expect(cards).toEqual([SENTINEL, STUDY]);
  },
);

test('an empty table is never read, and brings the hint after five seconds', async () => {
  const {play, seen} = camera();
  await play(emptyTable(4.8));
  expect(seen.states).toEqual(['searching']);
  await play(emptyTable(0.4));
  expect(seen).toMatchObject({cards: [], reads: 0, states: ['searching', 'struggling']});
});

test('something unreadable is tried only now and then while it lies still', async () => {
  const {cards, reads} = await camera(async () => null).play(still(STUDY, 6));
  expect(cards).toEqual([]);
  expect(reads).toBeLessThan(8);
});

test('cards that leave before a slow reader gets to them still count, in order', async () => {
  let release;
  const ready = new Promise(resolve => (release = resolve));
  const {play, seen} = camera(shot => ready.then(() => topCardOf(shot)));
  const list = [SENTINEL, STUDY, STUDY, COLOSSUS];
  await play(shown(list), emptyTable(6));
  expect(seen).toMatchObject({cards: [], states: ['searching', 'reading']});
  release();
  await settle();
  expect(seen.cards).toEqual(list);
});

test('when too many cards wait, the one that is held is read once there is room', async () => {
  let release;
  const ready = new Promise(resolve => (release = resolve));
  const {play, seen} = camera(shot => ready.then(() => topCardOf(shot)));
  const pair = [still(SENTINEL, 0.3), emptyTable(0.1), still(STUDY, 0.3), emptyTable(0.1)];
  await play(...Array(16).fill(pair).flat(), still(COLOSSUS, 1));
  expect(seen.states.at(-1)).toBe('behind');
  release();
  await play(still(COLOSSUS, 1));
  expect([seen.cards.length, seen.cards.at(-1)]).toEqual([33, COLOSSUS]);
});

test('a later frame supplies the collector line that the first one lacked', async () => {
  const answers = [makeReading(STUDY), makeReading(STUDY, 'smp', '7')];
  const {readings} = await camera(async shot => placed(answers.shift(), shot)).play(
    still(STUDY, 2),
  );
  expect(readings).toMatchObject([{title: STUDY, numbers: [{text: '7'}]}]);
});

test('a collector line that a hand uncovers improves the card already counted', async () => {
  const hand = {picture: handPicture('#c68642'), x: -0.15, y: 0.4, width: 0.7};
  const covered = held({pictures: [lying(STUDY), hand]}, 1);
  const read = async shot =>
    shot === covered[0] ? placed(makeReading(STUDY), shot) : topCardOf(shot);
  const {cards, better} = await camera(read).play(covered, still(STUDY, 1));
  expect({cards, better}).toMatchObject({cards: [STUDY], better: [{setCodes: [{text: 'smp'}]}]});
});

test('a doubtful name stays doubtful however often it is read', async () => {
  const doubtful = {...makeReading(STUDY), nameSure: false};
  const {readings} = await camera(async shot => placed(doubtful, shot)).play(still(STUDY, 5));
  expect(readings).toMatchObject([{nameSure: false}]);
});

test('a pause holds back the next card, and one that is taken back is offered again', async () => {
  const {watcher, play, seen} = camera();
  await play(still(SENTINEL, 1));
  watcher.setPaused(true);
  await play(still(STUDY, 1));
  expect(seen.cards).toEqual([SENTINEL]);
  watcher.setPaused(false);
  await play(still(STUDY, 1));
  watcher.takeBack(seen.readings[0]);
  watcher.takeBack(seen.readings[1], 2_000);
  await play(still(STUDY, 1));
  expect([seen.cards, seen.states.at(-1)]).toEqual([[SENTINEL, STUDY], 'searching']);
  await play(still(STUDY, 2));
  expect(seen).toMatchObject({cards: [SENTINEL, STUDY, STUDY], repeats: 1});
});

test('a second copy counts after a dark mat has looked exactly as it did before', async () => {
  const mat = held({pictures: [], table: '#141416'}, 0.5);
  const card = x => held({pictures: [lying(STUDY, {x, width: 0.65})], table: '#141416'}, 0.5);
  const {cards} = await camera().play(mat, card(0), mat, card(0.05), mat, card(0), mat);
  expect(cards).toEqual([STUDY, STUDY, STUDY]);
});

test('zooming, or moving back from a blurred card, does not count it again', async () => {
  const zooming = camera();
  await zooming.play(still(STUDY, 0.5, {width: 0.55}));
  zooming.watcher.addZoom();
  await zooming.play(still(STUDY, 2, {width: 0.85}), still(STUDY, 0.5, {width: 0.85, x: 0.06}));
  expect(zooming.seen.cards).toEqual([STUDY]);

  const near = held({pictures: [lying(STUDY, {width: 0.95})], blur: 16}, 0.5);
  const read = async shot =>
    shot.blur ? placed(makeReading(STUDY), {...shot, blur: 0}) : topCardOf(shot);
  const {cards, better} = await camera(read).play(near, still(STUDY, 0.5, {width: 0.65}));
  expect([cards.length, better.length]).toEqual([1, 1]);
});

test('copies that slide slowly in and out all count', async () => {
  const at = step => ({pictures: [lying(STUDY, {x: step * 0.08})]});
  const steps = Array.from({length: 12}, (_, step) => step + 1);
  const visit = [...steps.map(step => at(step - 13)), ...still(STUDY, 0.5), ...steps.map(at)];
  expect((await camera().play(emptyTable(0.3), visit, emptyTable(0.2), visit)).cards).toEqual([
    STUDY,
    STUDY,
  ]);
});

test('a card that stays half in the guide counts, and is read better once it is whole', async () => {
  const half = still(STUDY, 2, {y: -0.4});
  const {cards, better} = await camera().play(emptyTable(0.3), half, still(STUDY, 1));
  expect([cards.length, better.map(({title}) => title)]).toEqual([1, [STUDY]]);
});

test('a card that rests unread, or crosses without resting, is reported when it has gone', async () => {
  const {play, seen} = camera();
  const blurred = held({pictures: [lying(STUDY)], blur: 5}, 1);
  await play(emptyTable(0.3), blurred);
  expect(seen.unread).toBe(0);
  await play(emptyTable(0.5));
  expect(seen.unread).toBe(1);
  const crossing = [-0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75].map(x => ({
    pictures: [lying(STUDY, {x})],
    blur: 5,
  }));
  await play(crossing, emptyTable(0.5));
  expect(seen).toMatchObject({cards: [], unread: 2});

  const hand = held({pictures: [{picture: handPicture('#c68642'), y: 0.3}]}, 1);
  await play(hand, emptyTable(0.5), blurred, still(STUDY, 2), emptyTable(0.5));
  expect(seen).toMatchObject({cards: [STUDY], unread: 2});
});

test('cards that were aimed at and then photographed are not counted again', async () => {
  const {watcher, play, seen, wait} = camera();
  await play(still(COLOSSUS, 0.5), emptyTable(0.3), still(STUDY, 0.5));
  watcher.setPaused(true);
  wait(30_000);
  const aimedAt = watcher.addPhoto(
    [SENTINEL, STUDY].map(name => makeReading(name)),
    true,
  );
  expect(aimedAt.map(({title}) => title)).toEqual([STUDY]);
  watcher.setPaused(false);
  await play(emptyTable(1), still(SENTINEL, 0.5), emptyTable(0.3), still(STUDY, 0.5));
  expect(seen.cards).toEqual([COLOSSUS, STUDY]);
  await play(emptyTable(6), still(STUDY, 0.5));
  expect(seen.cards).toEqual([COLOSSUS, STUDY, STUDY]);
});

test('a card still in the guide when the camera restarts is not counted again', async () => {
  const {play, wait} = camera();
  await play(still(STUDY, 1));
  wait(20_000);
  const fadingIn = [0, 0.1, 0.3, 0.6].map(brightness => ({pictures: [lying(STUDY)], brightness}));
  expect((await play(fadingIn, still(STUDY, 2))).cards).toEqual([STUDY]);
});

test('a reader that fails once is reported, and the card is still counted', async () => {
  const read = jest.fn(async shot => topCardOf(shot)).mockRejectedValueOnce(new Error('Busy'));
  const {cards, errors} = await camera(read).play(still(STUDY, 1));
  expect({cards, errors}).toEqual({cards: [STUDY], errors: [new Error('Busy')]});
});
